import { openTab, signIn } from '../support/app';
import { definePhoneScenario } from '../support/screenshots';
import { suspendRequests } from '../support/suspendRequests';
import { expect } from '../support/test';

const REVIEWER_ROLES = ['member', 'verifier', 'approver'];

definePhoneScenario('review queue', async ({ api, capture, locale, openApp, t }) => {
  const page = await openApp();
  const isQueueUrl = ({ pathname }: URL) => pathname === '/review-queue';
  const abortQueueRequests = await suspendRequests(page, isQueueUrl);
  await signIn(page, await api.createAccount({ roles: REVIEWER_ROLES, locale }));

  await openTab(page, t('review.title'));
  await capture(page, 'review-queue-loading');
  await abortQueueRequests();
  await expect(page.getByText(t('review.errorTitle'))).toBeVisible();
  await capture(page, 'review-queue-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await expect(page.getByText(t('review.duplicates.title')).first()).toBeVisible();
  await capture(page, 'review-queue');

  await page.getByRole('button', { name: t('review.filters.anyDate') }).click();
  await capture(page, 'review-queue-date-filter');
  await page.route(isQueueUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.getByRole('radio', { name: t('review.filters.lastDays', { dayCount: 7 }) }).click();
  await page.getByRole('button', { name: t('review.filters.allCategories') }).click();
  await capture(page, 'review-queue-category-filter');
  await page.getByRole('radio', { name: t('common.category.optical') }).click();
  await capture(page, 'review-queue-no-match');
  await page.getByRole('button', { name: t('review.filters.clear') }).click();
  await page.getByRole('tab', { name: t('review.steps.approve') }).click();
  await capture(page, 'review-queue-empty');
});

definePhoneScenario('review detail', async ({ api, capture, locale, openApp, t }) => {
  const page = await openApp();
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const openRow = (text: string) => page.getByRole('button', { name: text }).first().click();
  const name = 'Tengku Puteri Nur Syazwani Khairunnisa binti Tengku Abdul Rahman Shah';
  const reviewer = await api.createAccount({ name, roles: REVIEWER_ROLES, locale });
  await api.createClaim(reviewer, { status: 'verified' });
  await signIn(page, reviewer);
  await openTab(page, t('review.title'));

  const abortDetailRequests = await suspendRequests(page, '**/claims/*');
  await openRow(t('review.duplicates.title'));
  await capture(page, 'review-detail-loading');
  await abortDetailRequests();
  await capture(page, 'review-detail-error');
  await page.unrouteAll();
  await clickButton(t('common.tryAgain'));
  await expect(page.getByText(t('review.detail.available'), { exact: true })).toBeVisible();
  await capture(page, 'review-detail-duplicate');
  await clickButton(t('review.actions.return'));
  await page.getByRole('checkbox').first().click();
  await capture(page, 'review-return-sheet');
  await page.keyboard.press('Escape');
  await clickButton(t('review.actions.reject'));
  await clickButton(t('review.reject.confirm'));
  await capture(page, 'review-reject-sheet-error');
  await page.keyboard.press('Escape');
  await page.route('**/actions', (route) => route.abort());
  await clickButton(t('review.actions.verify'));
  await capture(page, 'review-detail-unconfirmed');
  await page.route('**/actions', (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'stale_version', message: '', fieldErrors: null, reason: null },
    }),
  );
  await clickButton(t('review.actions.verify'));
  await capture(page, 'review-detail-conflict');
  await clickButton(t('common.back'));

  await openRow(t('review.resubmitted'));
  await page
    .getByText(t('review.changes.addedDocuments'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(page, 'review-detail-resubmitted');
  await clickButton(t('common.back'));

  await page.getByRole('tab', { name: t('review.steps.approve') }).click();
  await openRow(t('review.restrictions.own_claim.label'));
  await capture(page, 'review-detail-own-claim');
  await clickButton(t('common.back'));
  await openRow('RM');
  await clickButton(t('review.actions.approve'));
  await page.getByRole('textbox', { name: t('review.approve.amount') }).fill('30.00');
  await capture(page, 'review-approve-sheet');
  await page.context().setOffline(true);
  await clickButton(t('review.approve.confirm', { amount: 'RM30.00' }));
  await capture(page, 'review-approve-offline');
});

definePhoneScenario('document viewer', async ({ api, capture, locale, openApp, t }) => {
  const page = await openApp();
  const clickButton = (name: string) => page.getByRole('button', { name }).first().click();
  await signIn(page, await api.createAccount({ roles: REVIEWER_ROLES, locale }));
  await openTab(page, t('review.title'));
  await clickButton(t('common.category.specialist'));

  await clickButton(t('review.detail.openDocuments'));
  await capture(page, 'viewer-receipt');
  await clickButton(t('documents.zoomIn'));
  await capture(page, 'viewer-zoomed');
  await clickButton(t('documents.zoomOut'));
  await clickButton(t('documents.rotate'));
  await capture(page, 'viewer-rotated');
  await clickButton(t('documents.next'));
  await capture(page, 'viewer-pdf');
  await clickButton(t('common.close'));

  await page.route('**/documents/**', (route) => route.abort());
  await clickButton(t('review.detail.openDocuments'));
  await capture(page, 'viewer-error');
});
