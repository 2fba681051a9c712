import { getVisibleText, openTab, signIn } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(({ api }) => api.createSampleCentres());

test('check 11: with location denied, a town search lists centres by distance', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ permissions: [] });
  await signIn(page, await api.createAccount());
  await openTab(page, 'Nearby');
  await page.getByRole('heading', { name: 'Search by town or postcode' }).waitFor();

  await page.getByRole('searchbox', { name: 'Town or postcode' }).fill('Kajang');

  await expect(getVisibleText(page, /centres near Kajang, Selangor/)).toBeVisible();
  const distancesKm = (await getVisibleText(page, /^[\d.]+ km$/).allTextContents()).map(parseFloat);
  expect(distancesKm.length).toBeGreaterThan(2);
  expect(distancesKm).toEqual(distancesKm.toSorted((left, right) => left - right));
});

test('a nearby search leaves no coordinate in storage or the server log', async ({
  api,
  openApp,
  server,
}) => {
  const page = await openApp({
    permissions: ['geolocation'],
    geolocation: { latitude: 2.98712, longitude: 101.77934 },
  });
  await signIn(page, await api.createAccount());

  await openTab(page, 'Nearby');

  await expect(getVisibleText(page, /\d+ centres within 25 km/)).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText + server.output).not.toContain('101.779');
});
