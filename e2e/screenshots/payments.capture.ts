import { clickAndWaitForLoad, signInToBackOffice, submitForm } from '../support/backOffice';
import { isolatedTest as test } from '../support/isolatedTest';
import { captureScreenshot, LOCALES } from '../support/screenshots';

const VIEWPORTS = [
  { width: 1360, height: 860 },
  { width: 320, height: 900 },
];
const MEMBER_NAMES = [
  'Tengku Puteri Nur Aisyah Humaira binti Tengku Abdul Rahman Al-Haj Shah',
  'Kavitha a/p Maniam',
  'Lim Wei Jie',
];

for (const locale of LOCALES) {
  test.describe(() => {
    test.use({ locale: `${locale}-MY` });

    test(`payments ${locale}`, async ({ api, page }) => {
      async function captureScreen(name: string) {
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          const fileName = `${locale}-${viewport.width}/admin-payments-${name}`;
          await captureScreenshot(page, fileName, { fullPage: true });
        }
      }

      for (const [index, name] of MEMBER_NAMES.entries()) {
        const member = await api.createAccount({ name });
        await api.createClaim(member, { status: 'approved', claimedSen: 8_650 * (index + 1) });
      }
      await signInToBackOffice(page, await api.createAdministrator({ locale }));

      await page.goto('/admin/payments');
      await captureScreen('empty');
      await submitForm(page);
      const exportButton = page.locator('[action$=workbook] button');
      await Promise.all([page.waitForEvent('download'), exportButton.click()]);
      await clickAndWaitForLoad(page, '[href$=discard]');
      await submitForm(page);
      await captureScreen('discard-error');
      await page.locator('#discard_reason').fill('Payroll had already closed for this month.');
      await submitForm(page);
      await clickAndWaitForLoad(page, '.row-link');
      await captureScreen('discarded');

      await page.goto('/admin/payments');
      await submitForm(page);
      const batchUrl = page.url();
      await captureScreen('unpaid');
      await clickAndWaitForLoad(page, '[href$=pay]');
      await captureScreen('pay');
      await page.locator('#payment_reference').fill('EFT-2041');
      await submitForm(page);
      await page.goto(`${batchUrl}?view=claims`);
      await captureScreen('paid');
      await page.goto(`${batchUrl}/discard`);
      await captureScreen('closed');
      await page.goto('/admin/payments');
      await submitForm(page);
      await captureScreen('list-error');
    });
  });
}
