import type { BrowserContextOptions } from '@playwright/test';

import { getVisibleText, openTab, signIn } from '../support/app';
import { definePhoneScenario } from '../support/screenshots';

const KAJANG = { latitude: 2.987, longitude: 101.779 };
const TAMAN_NEGARA = { latitude: 4.7, longitude: 102.4 };
const DEVICE_ONLY_STATES = [
  { name: 'centres-blocked', status: 'blocked', permission: 'blocked' },
  { name: 'centres-services-off', status: 'servicesOff', permission: 'granted' },
  { name: 'centres-timeout', status: 'unavailable', permission: 'granted' },
] as const;

definePhoneScenario('nearby', async ({ api, t, openApp, captureScreen }) => {
  const account = await api.createAccount();

  async function openNearby(options: BrowserContextOptions) {
    const page = await openApp(options);
    await signIn(page, account);
    await openTab(page, t('common.tabs.Nearby'));
    return page;
  }

  await captureScreen(await openNearby({}), 'centres-introduction');

  const deniedPage = await openNearby({ permissions: [] });
  await captureScreen(deniedPage, 'centres-denied');
  for (const { name, status, permission } of DEVICE_ONLY_STATES) {
    await openTab(deniedPage, t('common.tabs.Home'));
    await deniedPage.evaluate(`
      locationProvider.getPermission = async () => '${permission}';
      locationProvider.getPosition = async () => ({ status: '${status}' });
    `);
    await openTab(deniedPage, t('common.tabs.Nearby'));
    await getVisibleText(deniedPage, t(`centres.location.${status}.message`)).waitFor();
    await captureScreen(deniedPage, name);
  }

  const remotePage = await openNearby({ permissions: ['geolocation'], geolocation: TAMAN_NEGARA });
  await getVisibleText(remotePage, t('centres.empty.nearbyTitle')).waitFor();
  await captureScreen(remotePage, 'centres-empty');

  const page = await openNearby({ permissions: ['geolocation'], geolocation: KAJANG });

  async function searchCentres(query: string) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
  }

  await getVisibleText(page, t('centres.directions')).first().waitFor();
  await captureScreen(page, 'centres');

  await searchCentres('Sg Buloh');
  await page.getByRole('checkbox').click();
  await getVisibleText(page, /Sg Buloh, Selangor/).waitFor();
  await captureScreen(page, 'centres-search');

  await searchCentres('Atlantis');
  await getVisibleText(page, t('centres.empty.clearFilters')).waitFor();
  await captureScreen(page, 'centres-search-empty');

  await page.route('**/centres?*', () => undefined, { times: 1 });
  await searchCentres('Ipoh');
  await captureScreen(page, 'centres-loading');

  await page.context().setOffline(true);
  await searchCentres('Kuching');
  await getVisibleText(page, t('centres.errorTitle')).waitFor();
  await captureScreen(page, 'centres-offline');
});
