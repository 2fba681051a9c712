import type { Route } from '@playwright/test';

import { en } from '~/i18n/en';
import { ms } from '~/i18n/ms';
import { getMalaysiaDate } from '~/utils/dates';

import devAccounts from '../../dev/accounts.json';
import { getVisibleText, openTab, signIn } from '../support/app';
import { attachReceipt, fillClaimFields, pickFiles, pressButton } from '../support/claimForm';
import { definePhoneScenario } from '../support/screenshots';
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
const DEPENDANTS = [
  { name: 'Hafiz bin Karim', relation: 'spouse', birthDate: '1987-09-14' },
  { name: 'Adam bin Hafiz', relation: 'child', birthDate: '2019-03-22' },
];
const CORRUPT_PDF = {
  name: 'bill.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};
const MEMBER_DATA_URL = /\/(allocations|claims)(\?|$)/;
const UPLOAD_URL = '**/claims/*/documents';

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

  for (const status of DETAIL_STATUSES) {
    await page.getByRole('radio', { name: t(`common.status.${status}`) }).click();
    await pressButton(page, new RegExp(`, ${t(`common.status.${status}`)},`));
    await expect(getVisibleText(page, t('claims.detail.documents'))).toBeVisible();
    await capture(page, `claim-detail-${status}`);
    await pressButton(page, t('common.back'));
  }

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
  const pendingRoutes: Route[] = [];
  await page.route(MEMBER_DATA_URL, (route) => void pendingRoutes.push(route));
  await signIn(page, member);
  await capture(page, 'home-loading');

  await page.route(MEMBER_DATA_URL, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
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
  await pressButton(page, /^Pusat Perubatan/);
  await capture(page, 'claim-detail-long-text');
  await pressButton(page, t('claims.actions.cancel.label'));
  await capture(page, 'claim-detail-cancel-sheet');
});

definePhoneScenario('claim form', async ({ api, locale, t, openApp, capture }) => {
  const text = { en, ms }[locale];
  const member = await api.createAccount({ locale, dependants: DEPENDANTS });
  const { documents } = await api.createClaim(member, {
    providerName: 'Klinik Seri Mawar',
    claimedSen: 15_000,
  });
  const page = await openApp();
  const receipt = await page.request.get(`/documents/${documents[0].id}`, {
    headers: { Authorization: `Bearer ${member.accessToken}` },
  });
  await signIn(page, member);
  await pressButton(page, t('claims.newClaim'));
  await capture(page, 'claim-form-new');
  await pressButton(page, t('claimForm.documents.addFirst'));
  await capture(page, 'claim-form-add-sheet');
  await page.keyboard.press('Escape');

  await fillClaimFields(page, { amount: '1,200.00', providerName: '' }, text);
  await pressButton(page, t('claimForm.submit'));
  await capture(page, 'claim-form-errors');

  await fillClaimFields(page, { amount: '150.00' }, text);
  await attachReceipt(
    page,
    { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await receipt.body() },
    text,
  );
  await pressButton(page, t('claimForm.documents.sheetTitle'));
  await page.getByRole('radio', { name: t('documents.kind.support') }).click();
  await pickFiles(page, t('claimForm.documents.sources.pdf.title'), CORRUPT_PDF);
  await capture(page, 'claim-form-filled');

  await page.route(UPLOAD_URL, (route) => route.fulfill({ status: 503 }));
  await pressButton(page, t('claimForm.submit'));
  await capture(page, 'claim-form-duplicate-sheet');
  await pressButton(page, t('claimForm.duplicate.confirm'));
  await expect(getVisibleText(page, t('claimForm.documents.uploadFailedTitle'))).toBeVisible();
  await capture(page, 'claim-form-upload-failed');

  await page.unroute(UPLOAD_URL);
  await getVisibleText(page, t('claims.notices.refused')).waitFor();
  await capture(page, 'claim-form-refused');
  await pressButton(page, t('documents.remove.support'));
  await capture(page, 'claim-form-remove-sheet');
  await pressButton(page, t('claimForm.documents.remove'));
  await expect(getVisibleText(page, t('claims.notices.refused'))).toBeHidden();
  await pressButton(page, t('claimForm.submit'));
  await pressButton(page, t('claimForm.duplicate.confirm'));
  await expect(getVisibleText(page, t('claimForm.confirmation.submittedTitle'))).toBeVisible();
  await capture(page, 'claim-confirmation');
});

definePhoneScenario('camera and offline claim', async ({ api, locale, t, openApp, capture }) => {
  const page = await openApp({ permissions: ['camera'] });
  await signIn(page, await api.createAccount({ locale }));
  await pressButton(page, t('claims.newClaim'));
  await pressButton(page, t('claimForm.documents.addFirst'));
  await page.getByRole('button', { name: t('claimForm.documents.sources.camera.title') }).click();
  await expect(page.getByRole('button', { name: t('claimForm.camera.takePhoto') })).toBeEnabled();
  await capture(page, 'camera');
  await pressButton(page, t('claimForm.camera.takePhoto'));
  await capture(page, 'camera-review');
  await pressButton(page, t('claimForm.camera.usePhoto'));
  await fillClaimFields(page, {}, { en, ms }[locale]);

  await page.context().setOffline(true);
  await pressButton(page, t('claimForm.submit'));
  await capture(page, 'claim-confirmation-waiting');
  await pressButton(page, t('claimForm.confirmation.viewClaim'));
  await capture(page, 'claim-detail-waiting');
  await pressButton(page, t('common.back'));
  await capture(page, 'home-offline');
  await openTab(page, t('common.tabs.ClaimList'));
  await capture(page, 'claims-offline');
});

definePhoneScenario('camera denied', async ({ api, locale, t, openApp, capture }) => {
  const page = await openApp({ permissions: [] });
  await signIn(page, await api.createAccount({ locale }));
  await pressButton(page, t('claims.newClaim'));
  await pressButton(page, t('claimForm.documents.addFirst'));
  await page.getByRole('button', { name: t('claimForm.documents.sources.camera.title') }).click();
  await expect(getVisibleText(page, t('claimForm.camera.deniedTitle'))).toBeVisible();
  await capture(page, 'camera-denied');
});
