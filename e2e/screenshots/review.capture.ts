import { openTab, pressButton, signIn } from '../support/app';
import { definePhoneScenario } from '../support/screenshots';
import { suspendRequests } from '../support/suspendRequests';
import { expect } from '../support/test';

const REVIEWER_ROLES = ['verifier', 'approver'];

definePhoneScenario('review queue', async ({ api, captureScreen, locale, openApp, t }) => {
  const page = await openApp();
  const isQueueUrl = ({ pathname }: URL) => pathname === '/review-queue';
  const abortQueueRequests = await suspendRequests(page, isQueueUrl);
  await signIn(page, await api.createAccount({ roles: REVIEWER_ROLES, locale }));

  await openTab(page, t('review.title'));
  await captureScreen(page, 'review-queue-loading');
  await abortQueueRequests();
  await expect(page.getByText(t('review.errorTitle'))).toBeVisible();
  await captureScreen(page, 'review-queue-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await expect(page.getByText(t('review.duplicates.title')).first()).toBeVisible();
  await captureScreen(page, 'review-queue');

  await page.getByRole('button', { name: t('review.filters.anyDate') }).click();
  await captureScreen(page, 'review-queue-date-filter');
  await page.route(isQueueUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.getByRole('radio', { name: t('review.filters.lastDays', { dayCount: 7 }) }).click();
  await page.getByRole('button', { name: t('review.filters.allCategories') }).click();
  await captureScreen(page, 'review-queue-category-filter');
  await page.getByRole('radio', { name: t('common.category.optical') }).click();
  await captureScreen(page, 'review-queue-no-match');
  await page.getByRole('button', { name: t('review.filters.clear') }).click();
  await page.getByRole('tab', { name: t('review.steps.approve') }).click();
  await captureScreen(page, 'review-queue-empty');
});

definePhoneScenario('review detail', async ({ api, captureScreen, locale, openApp, t }) => {
  const page = await openApp();
  const openRow = (text: string) => page.getByRole('button', { name: text }).first().click();
  const name = 'Tengku Puteri Nur Syazwani Khairunnisa binti Tengku Abdul Rahman Shah';
  const reviewer = await api.createAccount({ name, roles: REVIEWER_ROLES, locale });
  await api.createClaim(reviewer, { status: 'verified' });
  await signIn(page, reviewer);
  await openTab(page, t('review.title'));

  const abortDetailRequests = await suspendRequests(page, '**/claims/*');
  await openRow(t('review.duplicates.title'));
  await captureScreen(page, 'review-detail-loading');
  await abortDetailRequests();
  await captureScreen(page, 'review-detail-error');
  await page.unrouteAll();
  await pressButton(page, t('common.tryAgain'));
  await expect(page.getByText(t('review.detail.available'), { exact: true })).toBeVisible();
  await captureScreen(page, 'review-detail-duplicate');
  await pressButton(page, t('review.actions.return'));
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'review-return-sheet');
  await page.keyboard.press('Escape');
  await pressButton(page, t('review.actions.reject'));
  await pressButton(page, t('review.reject.confirm'));
  await captureScreen(page, 'review-reject-sheet-error');
  await page.keyboard.press('Escape');
  await page.route('**/actions', (route) => route.abort());
  await pressButton(page, t('review.actions.verify'));
  await captureScreen(page, 'review-detail-unconfirmed');
  await page.route('**/actions', (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'stale_version', message: '', fieldErrors: null, reason: null },
    }),
  );
  await pressButton(page, t('review.actions.verify'));
  await captureScreen(page, 'review-detail-conflict');
  await pressButton(page, t('common.back'));

  await openRow(t('review.resubmitted'));
  await page
    .getByText(t('review.changes.addedDocuments'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'review-detail-resubmitted');
  await pressButton(page, t('common.back'));

  await page.getByRole('tab', { name: t('review.steps.approve') }).click();
  await openRow(t('review.restrictions.own_claim.label'));
  await captureScreen(page, 'review-detail-own-claim');
  await pressButton(page, t('common.back'));
  await openRow('RM');
  await pressButton(page, t('review.actions.approve'));
  await page.getByRole('textbox', { name: t('review.approve.amount') }).fill('30.00');
  await captureScreen(page, 'review-approve-sheet');
  await page.context().setOffline(true);
  await pressButton(page, t('review.approve.confirm', { amount: 'RM30.00' }));
  await captureScreen(page, 'review-approve-offline');
});

definePhoneScenario('document viewer', async ({ api, captureScreen, locale, openApp, t }) => {
  const page = await openApp();
  await signIn(page, await api.createAccount({ roles: REVIEWER_ROLES, locale }));
  await openTab(page, t('review.title'));
  await pressButton(page, new RegExp(t('common.category.specialist')));

  await pressButton(page, t('review.detail.openDocuments'));
  await captureScreen(page, 'viewer-receipt');
  await pressButton(page, t('documents.zoomIn'));
  await captureScreen(page, 'viewer-zoomed');
  await pressButton(page, t('documents.zoomOut'));
  await pressButton(page, t('documents.rotate'));
  await captureScreen(page, 'viewer-rotated');
  await pressButton(page, t('documents.next'));
  await captureScreen(page, 'viewer-pdf');
  await pressButton(page, t('common.close'));

  await page.route('**/documents/**', (route) => route.abort());
  await pressButton(page, t('review.detail.openDocuments'));
  await captureScreen(page, 'viewer-error');
});
