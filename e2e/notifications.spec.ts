import { getVisibleText, signIn } from './support/app';
import { expect, test } from './support/test';

test('check 5: the verifier’s step appears in the member’s open timeline', async ({
  api,
  openApp,
}) => {
  const member = await api.createAccount();
  const verifier = await api.createAccount({ roles: ['verifier'] });
  const { id, version } = await api.createClaim(member, { providerName: 'Klinik Ria' });
  const page = await openApp();
  const socketReady = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await signIn(page, member);
  await socketReady;
  await getVisibleText(page, 'Klinik Ria').click();
  await expect(getVisibleText(page, 'Submitted by you')).toBeVisible();

  await api.sendRequest(verifier, 'POST', `/claims/${id}/actions`, { action: 'verify', version });

  await expect(getVisibleText(page, 'Verified by verifier')).toBeVisible();
});

test('a notification opens its claim and lowers the unread count', async ({ api, openApp }) => {
  const member = await api.createAccount();
  const claim = await api.createClaim(member, { status: 'verified' });
  const page = await openApp();
  await signIn(page, member);
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();

  await page.getByRole('button', { name: 'Claim verified' }).click();

  await expect(page.getByRole('heading', { name: claim.referenceNo })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});
