import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { getVisibleText, openTab, restartApp, signIn, waitForPersistedText } from './support/app';
import { expect, test } from './support/test';

// Each account has a random code. At this density no pattern is too blurred to decode.
const PHONE_DENSITY = { deviceScaleFactor: 2 };

/** Reads the whole screen, as a clinic's camera does. */
async function scanQrCode(page: Page) {
  await page.getByRole('img', { name: /QR code/ }).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) throw new Error(`The ${width}x${height} screenshot holds no readable QR code`);
  return qrCode.data;
}

test('check 9: the card and its QR code show offline from the cache', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const { member } = await api.sendRequest(account, 'GET', '/me');
  const page = await openApp(PHONE_DENSITY);
  await signIn(page, account);
  await waitForPersistedText(page, member.cardVerificationCode);
  await page.context().setOffline(true);
  await restartApp(page);

  await openTab(page, 'Card');

  await expect(getVisibleText(page, account.memberNo)).toBeVisible();
  await expect(getVisibleText(page, /^Offline\. Last updated .+\s[ap]m$/)).toBeVisible();
  expect(await scanQrCode(page)).toBe(member.cardUrl);
});

test('the QR code on the smallest phone opens a valid check page', async ({
  api,
  openApp,
  page,
}) => {
  const account = await api.createAccount({ name: 'Kavitha a/p Subramaniam' });
  const phone = await openApp({ ...PHONE_DENSITY, viewport: { width: 320, height: 568 } });
  await signIn(phone, account);
  await openTab(phone, 'Card');

  await page.goto(await scanQrCode(phone));

  await expect(page.getByRole('heading', { name: 'Valid card' })).toBeVisible();
  await expect(page.getByText(account.name)).toBeVisible();
});
