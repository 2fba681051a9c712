import type { Page } from '@playwright/test';

/** Locates the fields by id, so that it works in either language. */
export async function signInToBackOffice(page: Page, account: { email: string; password: string }) {
  await page.goto('/admin/sign-in');
  await page.locator('#email').fill(account.email);
  await page.locator('#password').fill(account.password);
  await page.locator('#password').press('Enter');
  await page.waitForURL('/admin');
}
