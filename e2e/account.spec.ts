import { getVisibleText, restartApp, signIn, submitCredentials } from './support/app';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'teh tarik kurang manis';

test('an account without a member record is told to contact HR', async ({ api, openApp }) => {
  const account = await api.createAccount({ isMember: false });
  const page = await openApp();

  await submitCredentials(page, account);

  await expect(getVisibleText(page, 'Account not registered; contact HR')).toBeVisible();
});

test('the language chosen at sign-in survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click();
  await page.waitForFunction(() => /locale\W+ms/.test(JSON.stringify(localStorage)));

  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Log masuk' })).toBeVisible();
});

test('a changed password signs in after signing out', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const page = await openApp();
  await signIn(page, account);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(account.password);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByLabel('Repeat new password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await submitCredentials(page, { email: account.email, password: NEW_PASSWORD });

  await expect(getVisibleText(page, account.name)).toBeVisible();
});
