import type { Page } from '@playwright/test';

import { test } from './test';
import { TestApi } from './TestApi';
import { TestServer } from './TestServer';

/** For a test that changes organisation-wide state, and so needs a database of its own. */
export const isolatedTest = test.extend<{ hasSampleData: boolean; serverUrl: string }>({
  hasSampleData: [false, { option: true }],
  serverUrl: async ({ hasSampleData }, provide) => {
    const server = await TestServer.start({ isSeeded: hasSampleData });
    await provide(server.url);
    await server.stop();
  },
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  api: ({ serverUrl }, provide) => provide(new TestApi(serverUrl)),
});

/** Locates the fields by id, so that it works in either language. */
export async function signInToBackOffice(page: Page, account: { email: string; password: string }) {
  await page.goto('/admin/sign-in');
  await page.locator('#email').fill(account.email);
  await page.locator('#password').fill(account.password);
  await page.locator('#password').press('Enter');
  await page.waitForURL('/admin');
}

export async function clickAndWaitForLoad(page: Page, selector: string) {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).first().click()]);
}

export async function submitForm(page: Page, valuesById: Record<string, string> = {}) {
  for (const [id, value] of Object.entries(valuesById)) await page.locator(`#${id}`).fill(value);
  await clickAndWaitForLoad(page, 'form[novalidate] [type=submit]');
}
