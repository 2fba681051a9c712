import type { Page } from '@playwright/test';

/** Uploads `lines` as a CSV file on the open Import page, in either language. */
export async function uploadCsv(page: Page, fileName: string, lines: string[]) {
  await page.locator('input[type="file"]').setInputFiles({
    name: fileName,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
  await page.getByText(fileName).waitFor();
  await page.getByRole('button', { name: /^(Check file|Semak fail)$/ }).click();
}
