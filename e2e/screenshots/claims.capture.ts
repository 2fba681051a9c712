import { getMalaysiaDate } from '~/utils/dates';

import testLogins from '../../dev/accounts.json';
import { getVisibleText, openTab, pressButton, restartApp, signIn } from '../support/app';
import { definePhoneScenario } from '../support/screenshots';
import { suspendRequests } from '../support/suspendRequests';
import { expect } from '../support/test';

const SEEDED_MEMBER = { email: 'member@example.org', password: testLogins.password };
const DETAIL_STATUSES = [
  'draft',
  'returned',
  'submitted',
  'verified',
  'approved',
  'rejected',
  'cancelled',
] as const;
const ALLOCATIONS_URL = /\/allocations(\?|$)/;
const MEMBER_DATA_URL = /\/(allocations|claims)(\?|$)/;

definePhoneScenario('home, claim list and details', async ({ t, openApp, captureScreen }) => {
  const page = await openApp();
  await signIn(page, SEEDED_MEMBER);
  await captureScreen(page, 'home');
  await openTab(page, t('common.tabs.ClaimList'));
  await captureScreen(page, 'claims-list');
  await pressButton(
    page,
    t('claims.list.yearFilterWithValue', { year: t('claims.list.allYears') }),
  );
  await captureScreen(page, 'claims-year-sheet');
  await page.getByRole('radio', { name: t('claims.list.allYears') }).click();

  async function openFirstClaim(status: (typeof DETAIL_STATUSES)[number]) {
    await page.getByRole('radio', { name: t(`common.status.${status}`) }).click();
    await pressButton(page, new RegExp(`, ${t(`common.status.${status}`)},`));
  }

  for (const status of DETAIL_STATUSES) {
    await openFirstClaim(status);
    await expect(getVisibleText(page, t('claims.detail.documents'))).toBeVisible();
    await captureScreen(page, `claim-detail-${status}`);
    await pressButton(page, t('common.back'));
  }

  await openFirstClaim('draft');
  await pressButton(page, t('claims.actions.delete.label'));
  await captureScreen(page, 'claim-detail-delete-sheet');
  await pressButton(page, t('claims.actions.delete.dismiss'));
  await pressButton(page, t('common.back'));

  await openFirstClaim('returned');
  await pressButton(page, t('claims.actions.editAndResubmit'));
  await page.getByRole('textbox', { name: t('claimForm.fields.amount') }).fill('32.90');
  await captureScreen(page, 'claim-form-returned');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'claim-detail-unsent-changes');
  await pressButton(page, t('claims.actions.discard.label'));
  await captureScreen(page, 'claim-detail-discard-sheet');

  // Only the back office can pay a claim, so the payment date is added to the responses.
  await page.route('**/claims/*', async (route) => {
    const claim = await (await route.fetch()).json();
    await route.fulfill({ json: { ...claim, paidOn: getMalaysiaDate() } });
  });
  await page.reload();
  await openTab(page, t('common.tabs.ClaimList'));
  await pressButton(page, new RegExp(`, ${t('common.status.approved')},`));
  await captureScreen(page, 'claim-detail-paid');
});

definePhoneScenario(
  'claim states and long text',
  async ({ api, locale, t, openApp, captureScreen }) => {
    const name = 'Tengku Puteri Nur Aisyah Khadijah binti Tengku Abdul Rahman Shah Al-Haj';
    const member = await api.createAccount({ locale, name, limitSen: 1_000_000_000 });
    const page = await openApp();
    const abortHomeRequests = await suspendRequests(page, MEMBER_DATA_URL);
    await signIn(page, member);
    await captureScreen(page, 'home-loading');

    await abortHomeRequests();
    await captureScreen(page, 'home-error');
    await openTab(page, t('common.tabs.ClaimList'));
    await captureScreen(page, 'claims-error');

    await openTab(page, t('common.tabs.Home'));
    await page.unroute(MEMBER_DATA_URL);
    await pressButton(page, t('common.tryAgain'));
    await captureScreen(page, 'home-empty');
    await openTab(page, t('common.tabs.ClaimList'));
    await captureScreen(page, 'claims-empty');

    const providerName = 'Pusat Perubatan Pakar Wanita dan Kanak-Kanak Bandar Baru Bangi Sdn Bhd';
    const notes = 'Demam tinggi sejak tiga hari lalu. Semua klinik panel tutup kerana cuti umum.';
    await api.createClaim(member, { providerName, notes, claimedSen: 123_456_789 });
    await page.getByRole('radio', { name: t('common.status.submitted') }).click();
    await captureScreen(page, 'claims-long-text');
    const abortDetailRequests = await suspendRequests(page, '**/claims/*');
    await pressButton(page, /^Pusat Perubatan/);
    await captureScreen(page, 'claim-detail-loading');
    await abortDetailRequests();
    await captureScreen(page, 'claim-detail-error');
    await page.unrouteAll();
    await pressButton(page, t('common.tryAgain'));
    await captureScreen(page, 'claim-detail-long-text');
    await pressButton(page, t('claims.actions.cancel.label'));
    await captureScreen(page, 'claim-detail-cancel-sheet');
  },
);

definePhoneScenario('balance states', async ({ api, locale, t, openApp, captureScreen }) => {
  const member = await api.createAccount({ locale });
  const comment = 'Vitamin C (RM20.00) tidak ditanggung.';
  await api.createClaim(member, { status: 'approved', approvedSen: 13_000, comment });
  const page = await openApp();
  await page.route(ALLOCATIONS_URL, (route) => route.fulfill({ json: [] }));
  await signIn(page, member);
  await getVisibleText(page, t('errors.no_allocation')).waitFor();
  await captureScreen(page, 'home-no-allocation');

  await pressButton(page, /^Klinik/);
  await getVisibleText(page, comment).waitFor();
  await captureScreen(page, 'claim-detail-partly-approved');

  await page.route(ALLOCATIONS_URL, (route) => route.fulfill({ status: 500 }));
  await restartApp(page);
  await getVisibleText(page, t('common.refreshFailed')).waitFor();
  await captureScreen(page, 'home-refresh-failed');
});
