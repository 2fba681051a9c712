import { getVisibleText, openTab, restartApp, signIn } from '../support/app';
import { definePhoneScenario } from '../support/screenshots';

const LONG_NAME = 'Tengku Nur Aisyah Qistina Humaira binti Tengku Abdul Rahman Al-Haj Shah';

definePhoneScenario('member card', async ({ api, t, openApp, captureScreen }) => {
  const account = await api.createAccount({
    name: 'Nur Aisyah binti Rahman',
    roles: ['verifier'],
    dependants: [
      { name: 'Hafiz bin Ismail', relation: 'spouse', birthDate: '1987-09-14' },
      { name: 'Adam bin Hafiz', relation: 'child', birthDate: '2019-03-22' },
      { name: 'Sofea binti Hafiz', relation: 'child', birthDate: '2022-11-05' },
    ],
  });
  const page = await openApp();

  async function reopenCard() {
    await restartApp(page);
    await openTab(page, t('common.tabs.MemberCard'));
  }

  await signIn(page, account);
  await openTab(page, t('common.tabs.MemberCard'));
  await captureScreen(page, 'card');

  await page.context().setOffline(true);
  await getVisibleText(page, t('common.offline')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'card-offline');
  await page.context().setOffline(false);

  await page.addInitScript(() => localStorage.removeItem('persist:readCache'));
  await page.route('**/me', () => undefined);
  await reopenCard();
  await captureScreen(page, 'card-loading');

  await page.route('**/me', (route) => route.abort());
  await reopenCard();
  await getVisibleText(page, t('card.errorTitle')).waitFor();
  await captureScreen(page, 'card-error');

  const profile = await api.sendRequest(account, 'GET', '/me');
  const member = {
    ...profile.member,
    cardValidYear: 2020,
    staffCategory: 'Pengurusan dan Profesional',
  };
  await page.route('**/me', (route) =>
    route.fulfill({ json: { ...profile, name: LONG_NAME, member } }),
  );
  await reopenCard();
  await getVisibleText(page, t('card.expiredTitle')).waitFor();
  await captureScreen(page, 'card-expired-long-name');
});
