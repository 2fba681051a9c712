import type { Page, Route } from '@playwright/test';

/** Leaves matching requests unanswered. The returned function aborts them and every later one. */
export async function suspendRequests(page: Page, url: Parameters<Page['route']>[0]) {
  const pendingRoutes: Route[] = [];
  await page.route(url, (route) => void pendingRoutes.push(route));
  return async () => {
    await page.route(url, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}
