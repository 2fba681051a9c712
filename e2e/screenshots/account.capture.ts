import { getVisibleText, restartApp, signIn, submitCredentials } from '../support/app';
import { definePhoneScenario } from '../support/screenshots';

definePhoneScenario('sign-in', async ({ api, t, openApp, capture }) => {
  const page = await openApp();
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await getVisibleText(page, t('auth.tagline')).waitFor();
  await capture(page, 'auth-sign-in');

  await pressButton(t('auth.signIn'));
  await capture(page, 'auth-sign-in-invalid');

  await submitCredentials(page, await api.createAccount({ isMember: false }));
  await getVisibleText(page, t('errors.not_registered')).waitFor();
  await capture(page, 'auth-sign-in-not-registered');

  await pressButton(t('auth.setUpAccount'));
  await capture(page, 'auth-set-up');

  await pressButton(t('auth.passwordReset.send'));
  await getVisibleText(page, t('auth.passwordReset.sentTitle')).waitFor();
  await capture(page, 'auth-set-up-sent');

  await pressButton(t('auth.passwordReset.backToSignIn'));
  await pressButton(t('auth.forgotPassword'));
  await page.context().setOffline(true);
  await pressButton(t('auth.passwordReset.send'));
  await capture(page, 'auth-reset-offline');
});

definePhoneScenario('settings', async ({ api, t, openApp, capture }) => {
  const account = await api.createAccount({ name: 'Nur Aisyah binti Rahman' });
  const page = await openApp();
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await signIn(page, account);
  await pressButton(t('settings.title'));
  await capture(page, 'settings');

  await pressButton(t('settings.signOut.action'));
  await capture(page, 'settings-sign-out');
  await pressButton(t('common.cancel'));

  await pressButton(t('settings.privacy.title'));
  await capture(page, 'settings-privacy');
  await pressButton(t('common.back'));

  await pressButton(t('settings.changePassword.title'));
  await capture(page, 'settings-password');
  await pressButton(t('settings.changePassword.save'));
  await capture(page, 'settings-password-invalid');
  await pressButton(t('common.back'));

  await pressButton(t('common.back'));
  await pressButton(t('claims.newClaim'));
  await page.getByLabel(t('claimForm.fields.amount')).fill('45');
  await pressButton(t('claimForm.saveDraft'));
  await pressButton(t('settings.title'));
  await pressButton(t('settings.signOut.action'));
  await capture(page, 'settings-sign-out-drafts');
  await pressButton(t('common.cancel'));

  const biometricSwitch = { name: t('settings.biometricUnlock.fingerprint') };
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', biometricSwitch).click();
  await page.getByRole('switch', { ...biometricSwitch, checked: true }).waitFor();
  await restartApp(page);
  await getVisibleText(page, t('auth.unlock.title')).waitFor();
  await capture(page, 'auth-unlock');
});
