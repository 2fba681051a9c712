import {
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  signIn,
  submitCredentials,
} from '../support/app';
import { definePhoneScenario } from '../support/screenshots';
import { expect } from '../support/test';

definePhoneScenario('sign-in', async ({ api, t, openApp, captureScreen }) => {
  const page = await openApp();
  await getVisibleText(page, t('auth.tagline')).waitFor();
  await captureScreen(page, 'auth-sign-in');

  await pressButton(page, t('auth.signIn'));
  await captureScreen(page, 'auth-sign-in-invalid');

  await submitCredentials(page, await api.createAccount({ isMember: false }));
  await getVisibleText(page, t('errors.not_registered')).waitFor();
  await captureScreen(page, 'auth-sign-in-not-registered');

  await pressButton(page, t('auth.setUpAccount'));
  await captureScreen(page, 'auth-set-up');

  await pressButton(page, t('auth.passwordReset.send'));
  await getVisibleText(page, t('auth.passwordReset.sentTitle')).waitFor();
  await captureScreen(page, 'auth-set-up-sent');

  await pressButton(page, t('auth.passwordReset.backToSignIn'));
  await pressButton(page, t('auth.forgotPassword'));
  await page.context().setOffline(true);
  await pressButton(page, t('auth.passwordReset.send'));
  await captureScreen(page, 'auth-reset-offline');
});

definePhoneScenario('settings', async ({ api, t, openApp, captureScreen }) => {
  const account = await api.createAccount({ name: 'Nur Aisyah binti Rahman' });
  const page = await openApp();
  await signIn(page, account);
  await pressButton(page, t('settings.title'));
  await captureScreen(page, 'settings');

  await pressButton(page, t('settings.signOut.action'));
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('settings.privacy.title'));
  await captureScreen(page, 'settings-privacy');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('settings.changePassword.title'));
  await captureScreen(page, 'settings-password');
  await pressButton(page, t('settings.changePassword.save'));
  await captureScreen(page, 'settings-password-invalid');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('common.back'));
  await pressButton(page, t('claims.newClaim'));
  await page.getByLabel(t('claimForm.fields.amount')).fill('45');
  await pressButton(page, t('claimForm.saveDraft'));
  await pressButton(page, t('settings.title'));
  await pressButton(page, t('settings.signOut.action'));
  await captureScreen(page, 'settings-sign-out-drafts');
  await pressButton(page, t('common.cancel'));

  const biometricSwitch = { name: t('settings.biometricUnlock.fingerprint') };
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', biometricSwitch).click();
  await page.getByRole('switch', { ...biometricSwitch, checked: true }).waitFor();
  await restartApp(page);
  await getVisibleText(page, t('auth.unlock.title')).waitFor();
  await captureScreen(page, 'auth-unlock');
});

definePhoneScenario('account failures', async ({ api, t, openApp, captureScreen }) => {
  const page = await openApp();
  await page.evaluate("pushGateway.permission = 'blocked'");
  await signIn(page, await api.createAccount());
  await pressButton(page, t('settings.title'));
  await getVisibleText(page, t('settings.notificationsBlocked')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications-blocked');

  await page.route(/\/(me|auth\/refresh)$/, (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'invalid_token', message: '', fieldErrors: null, reason: null },
    }),
  );
  await restartApp(page);
  await getVisibleText(page, t('auth.sessionExpired')).waitFor();
  await captureScreen(page, 'auth-session-expired');
});

definePhoneScenario('crash', async ({ api, t, openApp, captureScreen }) => {
  const page = await openApp();
  await signIn(page, await api.createAccount());
  await openTab(page, t('common.tabs.Nearby'));
  const malformedPage = { items: [{ id: '1', distanceKm: null }], nextCursor: null, totalCount: 0 };
  await page.route('**/centres?*', (route) => route.fulfill({ json: malformedPage }));
  // React logs every error that a boundary catches.
  const loggedErrors = await page.evaluateHandle(() => {
    const errors: string[] = [];
    console.error = (error) => errors.push(String(error));
    return errors;
  });

  await page.getByRole('searchbox').fill('Kajang');

  await getVisibleText(page, t('common.crash.title')).waitFor();
  await captureScreen(page, 'crash');
  expect(await loggedErrors.jsonValue()).toEqual([expect.stringContaining('toFixed')]);
});
