import testLogins from '../../dev/accounts.json';
import { getVisibleText, signIn, submitCredentials } from '../support/app';
import { definePhoneScenario } from '../support/screenshots';
import { expect } from '../support/test';

definePhoneScenario('notification list', async ({ t, openApp, captureScreen }) => {
  const page = await openApp();
  await signIn(page, { email: testLogins.accounts[0].email, password: testLogins.password });
  await page.getByRole('button', { name: t('notifications.title') }).click();
  await expect(getVisibleText(page, t('notifications.earlier'))).toBeVisible();
  await captureScreen(page, 'notifications-list');

  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

definePhoneScenario('notification states', async ({ api, t, openApp, captureScreen }) => {
  const account = await api.createAccount({ roles: ['verifier'] });
  const page = await openApp();
  const listRoute = '**/notifications?*';
  const abortListRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(listRoute, (route) => resolve(() => route.abort()));
  });
  await page.evaluate("pushGateway.permission = 'undetermined'");
  await submitCredentials(page, account);
  await expect(getVisibleText(page, t('notifications.pushPrompt.title'))).toBeVisible();
  await captureScreen(page, 'notifications-push-prompt');

  await page.getByRole('button', { name: t('notifications.pushPrompt.cancel') }).click();
  await page.getByRole('button', { name: t('notifications.title'), exact: true }).click();
  await captureScreen(page, 'notifications-loading');

  await page.route(listRoute, (route) => route.fulfill({ status: 500 }));
  await abortListRequest.then((abortRequest) => abortRequest());
  await expect(getVisibleText(page, t('errors.server_error'))).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await page.unroute(listRoute);
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await expect(getVisibleText(page, t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await api.createClaim(account, { status: 'approved', claimedSen: 15_000, approvedSen: 13_000 });
  await api.createClaim(await api.createAccount(), { status: 'cancelled' });
  await expect(
    getVisibleText(page, t('notifications.messages.toVerify.title')).first(),
  ).toBeVisible();
  await captureScreen(page, 'notifications-today');
});
