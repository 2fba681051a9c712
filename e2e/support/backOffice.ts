import type { Locator, Page } from '@playwright/test';

/** Locates the fields by id, so that it works in either language. */
export async function signInToBackOffice(page: Page, account: { email: string; password: string }) {
  await page.goto('/admin/sign-in');
  await page.locator('#email').fill(account.email);
  await page.locator('#password').fill(account.password);
  await page.locator('#password').press('Enter');
  await page.waitForURL('/admin');
}

/** A control appears before its page's scripts run, and ignores any action until they have. */
export async function waitForListeners(control: Locator) {
  await control.waitFor({ state: 'attached' });
  await control.page().waitForLoadState();
}

export async function clickAndWaitForLoad(page: Page, selector: string) {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).first().click()]);
}

export async function submitForm(page: Page, valuesById: Record<string, string> = {}) {
  for (const [id, value] of Object.entries(valuesById)) await page.locator(`#${id}`).fill(value);
  await clickAndWaitForLoad(page, 'form[novalidate] [type=submit]');
}

/** Uploads `lines` as a CSV file on the open Import page, in either language. */
export async function uploadCsv(page: Page, fileName: string, lines: string[]) {
  const fileInput = page.locator('input[type="file"]');
  await waitForListeners(fileInput);
  await fileInput.setInputFiles({
    name: fileName,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
  await page.getByText(fileName).waitFor();
  await page.getByRole('button', { name: /^(Check file|Semak fail)$/ }).click();
}
