import { getVisibleText, pressButton, signIn } from './support/app';
import { openReviewDetail } from './support/openReviewDetail';
import { expect, test } from './support/test';

test('verifying takes two taps from the queue', async ({ api, openApp }) => {
  const member = await api.createAccount({ name: 'Lim Siew Mei' });
  const claim = await api.createClaim(member);
  const page = await openApp();
  await signIn(page, await api.createAccount({ roles: ['verifier'] }));

  await openReviewDetail(page, member.name);
  await pressButton(page, 'Verify');

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await expect(page.getByRole('button', { name: member.name })).toHaveCount(0);
  expect((await api.sendRequest(member, 'GET', `/claims/${claim.id}`)).status).toBe('verified');
});

test('approving in full takes three taps from the queue', async ({ api, openApp }) => {
  const member = await api.createAccount({ name: 'Ravi a/l Muthu' });
  const claim = await api.createClaim(member, { status: 'verified', claimedSen: 15_000 });
  const page = await openApp();
  await signIn(page, await api.createAccount({ roles: ['approver'] }));

  await openReviewDetail(page, member.name);
  await pressButton(page, 'Approve');
  await page.getByRole('button', { name: 'Approve RM150.00' }).click();

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  expect((await api.sendRequest(member, 'GET', `/claims/${claim.id}`)).approvedSen).toBe(15_000);
});

test('check 6: approving RM150 at RM120 leaves RM880 available', async ({ api, openApp }) => {
  const member = await api.createAccount({ name: 'Zulkifli bin Hamid' });
  await api.createClaim(member, { status: 'verified', claimedSen: 15_000 });
  const approverPage = await openApp();
  await signIn(approverPage, await api.createAccount({ roles: ['approver'] }));

  await openReviewDetail(approverPage, member.name);
  await pressButton(approverPage, 'Approve');
  await approverPage.getByRole('textbox', { name: 'Approved amount' }).fill('120');
  await approverPage.getByRole('button', { name: 'Approve RM120.00' }).click();
  await expect(approverPage.getByRole('heading', { name: 'Review' })).toBeVisible();

  const memberPage = await openApp();
  await signIn(memberPage, member);
  await expect(memberPage.locator('body')).toContainText(
    /RM880\.00.*Spent\s*RM120\.00\s*Pending\s*RM0\.00/,
  );
});

test("check 7: an approver's own claim has no Approve or Reject", async ({ api, openApp }) => {
  const approver = await api.createAccount({
    name: 'Grace anak Jimbun',
    roles: ['approver'],
  });
  await api.createClaim(approver, { status: 'verified' });
  const page = await openApp();
  await signIn(page, approver);

  await openReviewDetail(page, approver.name);

  await expect(page.getByText('This is your own claim')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Approve|Reject|Return)/ })).toHaveCount(0);
});

test('check 8: the second reviewer sees the conflict and the reloaded claim', async ({
  api,
  openApp,
}) => {
  const member = await api.createAccount({ name: 'Chong Kah Wai' });
  const { id, version } = await api.createClaim(member);
  const firstVerifier = await api.createAccount({ roles: ['verifier'] });
  const page = await openApp();
  await signIn(page, await api.createAccount({ roles: ['verifier'] }));
  await openReviewDetail(page, member.name);
  await api.sendRequest(firstVerifier, 'POST', `/claims/${id}/actions`, {
    action: 'verify',
    version,
  });

  await pressButton(page, 'Reject');
  await page.getByRole('checkbox', { name: 'Not covered' }).click();
  await page.getByRole('button', { name: 'Reject claim' }).click();

  await expect(getVisibleText(page, 'This claim was updated by someone else')).toBeVisible();
  await expect(getVisibleText(page, 'Verified')).toBeVisible();
});
