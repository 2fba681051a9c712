import assert from 'node:assert';
import { text } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { spawnPython } from '../../dev/scripts/toolchain';
import { signInToBackOffice } from '../support/backOffice';
import { captureScreenshot, LOCALES } from '../support/screenshots';
import { expect, test } from '../support/test';

const NEW_PASSWORD = 'tiga ekor kucing oren';

async function submitStaffForm(page: Page, valuesByFieldId: Record<string, string>) {
  for (const [fieldId, value] of Object.entries(valuesByFieldId)) {
    await page.locator(`#${fieldId}`).fill(value);
  }
  await page.locator('#name').press('Enter');
  await page.waitForURL(/\/admin\/staff\/[\da-f-]+$/);
}

for (const locale of LOCALES) {
  test.describe(`public pages ${locale}`, () => {
    test.use({ locale: `${locale}-MY`, viewport: { width: 360, height: 740 } });
    const directory = `${locale}-public`;

    test('card check', async ({ api, page }) => {
      const account = await api.createAccount({
        name: 'Tengku Nur Aisyah Sofea binti Tengku Abdul Rahman',
        dependants: [
          { name: 'Muhammad Hafiz bin Osman', relation: 'spouse', birthDate: '1986-02-11' },
          { name: 'Adam Rayyan bin Muhammad Hafiz', relation: 'child', birthDate: '2017-09-04' },
        ],
      });
      const { member } = await api.sendRequest(account, 'GET', '/me');

      await page.goto(member.cardUrl);
      await captureScreenshot(page, `${directory}/card-valid`, { fullPage: true });
      await page.goto(`${member.cardUrl}X`);
      await captureScreenshot(page, `${directory}/card-not-recognised`);
      await expect.poll(async () => (await page.reload())?.status(), { intervals: [0] }).toBe(429);
      await captureScreenshot(page, `${directory}/card-rate-limited`);
    });

    test('expired card', async ({ api, page }) => {
      const account = await api.createAccount();
      const { member } = await api.sendRequest(account, 'GET', '/me');
      await signInToBackOffice(page, await api.createAdministrator());
      await page.goto(`/admin/staff/${account.userId}/edit`);
      await submitStaffForm(page, { card_valid_year: String(member.cardValidYear - 1) });

      await page.goto(member.cardUrl);
      await captureScreenshot(page, `${directory}/card-expired`, { fullPage: true });
    });

    test('first password', async ({ api, page }) => {
      await signInToBackOffice(page, await api.createAdministrator());
      await page.goto('/admin/staff/new');
      await page.locator('#locale').selectOption(locale);
      await submitStaffForm(page, {
        name: 'Kavitha a/p Subramaniam',
        email: `kavitha.${locale}@example.org`,
        member_no: `NEW-${locale}`,
        staff_category: 'Academic',
      });
      await page.locator('form[action$="/invitation-link"] button').click();

      await page.goto(await page.locator('input[readonly]').inputValue());
      await captureScreenshot(page, `${directory}/password-first-form`);
    });

    test('set password', async ({ api, page, server }) => {
      const { email } = await api.createAccount({ locale });
      const findLink = () =>
        server.output.split(`Mail to ${email}`)[1]?.match(/http\S+/)?.[0] ?? '';
      const submitPassword = async (password: string) => {
        await page.locator('#password').fill(password);
        await page.locator('#confirmation').fill(password);
        await page.getByRole('button').click();
      };
      server.startWorker();
      await api.sendRequest(null, 'POST', '/auth/password-reset', { username: email });
      await expect.poll(findLink, { timeout: 60_000 }).toBeTruthy();

      await page.goto(findLink());
      await captureScreenshot(page, `${directory}/password-form`);
      await submitPassword('short');
      await captureScreenshot(page, `${directory}/password-error`);
      await submitPassword(NEW_PASSWORD);
      await captureScreenshot(page, `${directory}/password-saved`);
      await page.goto(findLink());
      await captureScreenshot(page, `${directory}/password-invalid-link`);
    });

    for (const kind of ['invitation', 'password_reset', 'email_changed']) {
      test(`${kind} mail`, async ({ page }) => {
        const preview = spawnPython(['-m', 'dev', 'mail-preview', kind, locale], { stdio: 'pipe' });
        assert(preview.stdout);

        await page.setContent(await text(preview.stdout));
        await captureScreenshot(page, `${directory}/mail-${kind}`, { fullPage: true });
      });
    }
  });
}
