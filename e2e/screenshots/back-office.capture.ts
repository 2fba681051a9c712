import type { Page } from '@playwright/test';

import { clickAndWaitForLoad, signInToBackOffice, submitForm } from '../support/backOffice';
import { isolatedTest as test } from '../support/isolatedTest';
import { captureScreenshot, LOCALES } from '../support/screenshots';
import { expect } from '../support/test';

type CaptureScreen = (name: string, options?: { fullPage: boolean }) => Promise<void>;

const VIEWPORTS = [
  { width: 1360, height: 860 },
  { width: 820, height: 1180 },
  { width: 320, height: 900 },
];
const VIEWPORT_ONLY = { fullPage: false };
const LONG_NAME = 'Tengku Puteri Nur Aisyah Humaira binti Tengku Abdul Rahman Al-Haj Shah';

async function captureStaffPages(page: Page, captureScreen: CaptureScreen) {
  await page.goto('/admin/staff/new');
  await submitForm(page, { name: LONG_NAME, email: 'humaira.example.org' });
  await captureScreen('staff-form-errors');
  await submitForm(page, {
    email: 'humaira@example.org',
    member_no: '00123',
    staff_category: 'Contract',
  });
  await captureScreen('staff-created');
  await page.goto('/admin/staff');
  await captureScreen('staff-list', VIEWPORT_ONLY);
  await page.goto('/admin/staff?q=unknown');
  await captureScreen('staff-no-matches');
  await page.goto('/admin/staff?q=humaira@');
  await clickAndWaitForLoad(page, '.row-link');
  await clickAndWaitForLoad(page, '[action$=invitation-link] button');
  await captureScreen('staff-link');
  await page.locator('[data-dialog-id=deactivate]').click();
  await captureScreen('staff-deactivate', VIEWPORT_ONLY);
  await page.goto('/admin/staff?q=S10482');
  await clickAndWaitForLoad(page, '.row-link');
  await captureScreen('staff-detail');
  await clickAndWaitForLoad(page, '.row-link[href*=dependants]');
  await captureScreen('staff-dependant');
}

async function captureAllocationPages(page: Page, captureScreen: CaptureScreen) {
  await page.goto('/admin/allocations');
  await captureScreen('allocation-list', VIEWPORT_ONLY);
  await page.goto('/admin/allocations?q=S10482');
  await clickAndWaitForLoad(page, '.row-link');
  await submitForm(page, { limit_sen: '4.500' });
  await captureScreen('allocation-limit-errors');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await submitForm(otherTab, { limit_sen: '4,000', change_reason: 'Promoted to grade 44' });
  await otherTab.close();
  await submitForm(page, { limit_sen: '4,500', change_reason: 'Promoted to grade 48' });
  await captureScreen('allocation-limit-conflict');
  await submitForm(page);
  await page.goto('/admin/allocations/new-year');
  await captureScreen('allocation-new-year');
  await page.locator('[name^=limit_]:not([value])').fill('1,000');
  await submitForm(page);
  await captureScreen('allocation-year-started', VIEWPORT_ONLY);
  await page.goto('/admin/allocations/new-year');
  await captureScreen('allocation-year-complete');
}

async function captureRecordPages(page: Page, captureScreen: CaptureScreen) {
  for (const section of ['centres', 'claims']) {
    await page.goto(`/admin/${section}`);
    await captureScreen(`${section}-list`, VIEWPORT_ONLY);
    await clickAndWaitForLoad(page, 'tr:last-child .row-link');
    await captureScreen(`${section}-detail`);
  }
  await page.goto('/admin/audit');
  await captureScreen('audit', VIEWPORT_ONLY);
  await page.goto('/admin');
  await captureScreen('overview');
}

for (const locale of LOCALES) {
  for (const viewport of VIEWPORTS) {
    const variant = `${locale}-${viewport.width}`;

    const createCapture =
      (page: Page): CaptureScreen =>
      async (name, options = { fullPage: true }) => {
        await captureScreenshot(page, `${variant}/admin-${name}`, options);
        const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
        expect.soft(pageWidth, name).toBe(viewport.width);
      };

    test.describe(`back office ${variant}`, () => {
      test.use({ locale: `${locale}-MY`, viewport, hasSampleData: true });

      test('with sample data', async ({ api, page }) => {
        const captureScreen = createCapture(page);
        await signInToBackOffice(page, await api.createAdministrator());
        await captureStaffPages(page, captureScreen);
        await captureAllocationPages(page, captureScreen);
        await captureRecordPages(page, captureScreen);
      });

      test.describe(() => {
        test.use({ hasSampleData: false });

        test('with an empty database', async ({ api, page }) => {
          const captureScreen = createCapture(page);
          await page.goto('/admin');
          await submitForm(page, { email: 'hr@example.org', password: 'incorrect' });
          await captureScreen('sign-in-error');
          await signInToBackOffice(page, await api.createAdministrator());
          await captureScreen('empty-overview');
          for (const section of ['staff', 'allocations', 'centres', 'claims', 'audit']) {
            await page.goto(`/admin/${section}`);
            await captureScreen(`empty-${section}`);
          }
          await page.goto('/admin/unknown');
          await captureScreen('not-found');
        });
      });
    });
  }
}
