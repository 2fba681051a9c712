import { getMalaysiaDate } from '~/utils/dates';

import devAccounts from '../../dev/accounts.json';
import { getVisibleText, openTab, signIn } from '../support/app';
import { pressButton } from '../support/claimForm';
import { definePhoneScenario } from '../support/screenshots';
import { suspendRequests } from '../support/suspendRequests';
import { expect } from '../support/test';

const SEEDED_MEMBER = { email: 'member@example.org', password: devAccounts.password };
const DETAIL_STATUSES = [
  'draft',
  'returned',
  'submitted',
  'verified',
  'approved',
  'rejected',
  'cancelled',
] as const;
const MEMBER_DATA_URL = /\/(allocations|claims)(\?|$)/;

definePhoneScenario('home, claim list and details', async ({ t, openApp, capture }) => {
  const page = await openApp();
  await signIn(page, SEEDED_MEMBER);
  await capture(page, 'home');
  await openTab(page, t('common.tabs.ClaimList'));
  await capture(page, 'claims-list');
  await pressButton(
    page,
    t('claims.list.yearFilterWithValue', { year: t('claims.list.allYears') }),
  );
  await capture(page, 'claims-year-sheet');
  await page.getByRole('radio', { name: t('claims.list.allYears') }).click();

  async function openFirstClaim(status: (typeof DETAIL_STATUSES)[number]) {
    await page.getByRole('radio', { name: t(`common.status.${status}`) }).click();
    await pressButton(page, new RegExp(`, ${t(`common.status.${status}`)},`));
  }

  for (const status of DETAIL_STATUSES) {
    await openFirstClaim(status);
    await expect(getVisibleText(page, t('claims.detail.documents'))).toBeVisible();
    await capture(page, `claim-detail-${status}`);
    await pressButton(page, t('common.back'));
  }

  await openFirstClaim('draft');
  await pressButton(page, t('claims.actions.delete.label'));
  await capture(page, 'claim-detail-delete-sheet');
  await pressButton(page, t('claims.actions.delete.dismiss'));
  await pressButton(page, t('common.back'));

  await openFirstClaim('returned');
  await pressButton(page, t('claims.actions.editAndResubmit'));
  await page.getByRole('textbox', { name: t('claimForm.fields.amount') }).fill('32.90');
  await capture(page, 'claim-form-returned');
  await pressButton(page, t('common.back'));
  await capture(page, 'claim-detail-unsent-changes');
  await pressButton(page, t('claims.actions.discard.label'));
  await capture(page, 'claim-detail-discard-sheet');

  // Only the back office can pay a claim, so the payment date is added to the responses.
  await page.route('**/claims/*', async (route) => {
    const claim = await (await route.fetch()).json();
    await route.fulfill({ json: { ...claim, paidOn: getMalaysiaDate() } });
  });
  await page.reload();
  await openTab(page, t('common.tabs.ClaimList'));
  await pressButton(page, new RegExp(`, ${t('common.status.approved')},`));
  await capture(page, 'claim-detail-paid');
});

definePhoneScenario('claim states and long text', async ({ api, locale, t, openApp, capture }) => {
  const name = 'Tengku Puteri Nur Aisyah Khadijah binti Tengku Abdul Rahman Shah Al-Haj';
  const member = await api.createAccount({ locale, name, limitSen: 1_000_000_000 });
  const page = await openApp();
  const abortHomeRequests = await suspendRequests(page, MEMBER_DATA_URL);
  await signIn(page, member);
  await capture(page, 'home-loading');

  await abortHomeRequests();
  await capture(page, 'home-error');
  await openTab(page, t('common.tabs.ClaimList'));
  await capture(page, 'claims-error');

  await openTab(page, t('common.tabs.Home'));
  await page.unroute(MEMBER_DATA_URL);
  await pressButton(page, t('common.tryAgain'));
  await capture(page, 'home-empty');
  await openTab(page, t('common.tabs.ClaimList'));
  await capture(page, 'claims-empty');

  const providerName = 'Pusat Perubatan Pakar Wanita dan Kanak-Kanak Bandar Baru Bangi Sdn Bhd';
  await api.createClaim(member, { providerName, claimedSen: 123_456_789 });
  await page.getByRole('radio', { name: t('common.status.submitted') }).click();
  await capture(page, 'claims-long-text');
  const abortDetailRequests = await suspendRequests(page, '**/claims/*');
  await pressButton(page, /^Pusat Perubatan/);
  await capture(page, 'claim-detail-loading');
  await abortDetailRequests();
  await capture(page, 'claim-detail-error');
  await page.unrouteAll();
  await pressButton(page, t('common.tryAgain'));
  await capture(page, 'claim-detail-long-text');
  await pressButton(page, t('claims.actions.cancel.label'));
  await capture(page, 'claim-detail-cancel-sheet');
});
