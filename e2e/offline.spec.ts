import { getVisibleText, openTab, restartApp, signIn, waitForPersistedText } from './support/app';
import { fillNewClaim } from './support/claimForm';
import { expect, test } from './support/test';

test('check 10: a claim submitted offline survives a restart and is sent on reconnect', async ({
  api,
  openApp,
}) => {
  const member = await api.createAccount();
  const page = await openApp();
  await signIn(page, member);
  await waitForPersistedText(page, 'limitSen');
  await page.context().setOffline(true);

  await fillNewClaim(page);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await restartApp(page);
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  await expect(getVisibleText(page, 'RM850.00')).toBeVisible();
  expect((await api.sendRequest(member, 'GET', '/claims')).items).toMatchObject([
    { status: 'submitted', claimedSen: 15_000 },
  ]);
});

test('a submit whose response is lost ends as one submitted claim', async ({ api, openApp }) => {
  const member = await api.createAccount();
  const page = await openApp();
  await signIn(page, member);
  await fillNewClaim(page);
  await page.route('**/actions', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(getVisibleText(page, 'Claim submitted')).toBeVisible();
  expect(await api.sendRequest(member, 'GET', '/allocations')).toContainEqual(
    expect.objectContaining({ pendingSen: 15_000 }),
  );
});

test('an offline cold start shows the balance, the list and an opened claim', async ({
  api,
  openApp,
}) => {
  const member = await api.createAccount({ roles: ['verifier'] });
  await api.createClaim(member, { claimedSen: 15_000, providerName: 'Klinik Ria', notes: 'Demam' });
  const page = await openApp();
  await signIn(page, member);
  await getVisibleText(page, 'Klinik Ria').click();
  await waitForPersistedText(page, 'limitSen');
  await waitForPersistedText(page, 'Demam');

  await page.context().setOffline(true);
  await restartApp(page);

  await expect(getVisibleText(page, 'RM850.00')).toBeVisible();
  await openTab(page, 'Claims');
  await getVisibleText(page, 'Klinik Ria').click();
  await expect(getVisibleText(page, 'Demam')).toBeVisible();
  await expect(getVisibleText(page, /Last updated/)).toBeVisible();
});
