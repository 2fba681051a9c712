import { en } from '~/i18n/en';
import { ms } from '~/i18n/ms';

import { getVisibleText, openTab, pressButton, signIn } from '../support/app';
import {
  attachReceipt,
  attachSupportingPdf,
  fillClaimFields,
  waitForCameraFrame,
} from '../support/claimForm';
import { definePhoneScenario } from '../support/screenshots';
import { suspendRequests } from '../support/suspendRequests';
import { expect } from '../support/test';

const DEPENDANTS = [
  { name: 'Hafiz bin Karim', relation: 'spouse', birthDate: '1987-09-14' },
  { name: 'Adam bin Hafiz', relation: 'child', birthDate: '2019-03-22' },
];
const CORRUPT_PDF = {
  name: 'bill.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};
const UPLOAD_URL = '**/claims/*/documents';

definePhoneScenario('claim form', async ({ api, locale, t, openApp, captureScreen }) => {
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
  await captureScreen(page, 'claim-form-new');
  await pressButton(page, t('claimForm.documents.addFirst'));
  await captureScreen(page, 'claim-form-add-sheet');
  await page.keyboard.press('Escape');

  await fillClaimFields(page, { amount: '1,200.00', providerName: '' }, text);
  await pressButton(page, t('claimForm.submit'));
  await captureScreen(page, 'claim-form-errors');

  await fillClaimFields(page, { amount: '150.00' }, text);
  await attachReceipt(
    page,
    { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await receipt.body() },
    text,
  );
  await attachSupportingPdf(page, CORRUPT_PDF, text);
  await captureScreen(page, 'claim-form-filled');

  const abortUploads = await suspendRequests(page, UPLOAD_URL);
  await pressButton(page, t('claimForm.submit'));
  await captureScreen(page, 'claim-form-duplicate-sheet');
  await pressButton(page, t('claimForm.duplicate.confirm'));
  await expect(getVisibleText(page, /^\d+%$/).first()).toBeVisible();
  await captureScreen(page, 'claim-form-uploading');
  await abortUploads();
  await expect(getVisibleText(page, t('claimForm.documents.uploadFailedTitle'))).toBeVisible();
  await captureScreen(page, 'claim-form-upload-failed');

  await page.unroute(UPLOAD_URL);
  await getVisibleText(page, t('claims.notices.refused')).waitFor();
  await captureScreen(page, 'claim-form-refused');
  await pressButton(page, t('documents.remove.support'));
  await captureScreen(page, 'claim-form-remove-sheet');
  await pressButton(page, t('claimForm.documents.remove'));
  await expect(getVisibleText(page, t('claims.notices.refused'))).toBeHidden();
  await pressButton(page, t('claimForm.submit'));
  await pressButton(page, t('claimForm.duplicate.confirm'));
  await expect(getVisibleText(page, t('claimForm.confirmation.submittedTitle'))).toBeVisible();
  await captureScreen(page, 'claim-confirmation');
});

definePhoneScenario(
  'camera and offline claim',
  async ({ api, locale, t, openApp, captureScreen }) => {
    const page = await openApp({ permissions: ['camera'] });
    await signIn(page, await api.createAccount({ locale }));
    await pressButton(page, t('claims.newClaim'));
    await pressButton(page, t('claimForm.documents.addFirst'));
    await page.getByRole('button', { name: t('claimForm.documents.sources.camera.title') }).click();
    await waitForCameraFrame(page);
    await captureScreen(page, 'camera');
    await pressButton(page, t('claimForm.camera.takePhoto'));
    await captureScreen(page, 'camera-review');
    await pressButton(page, t('claimForm.camera.usePhoto'));
    await fillClaimFields(page, {}, { en, ms }[locale]);

    await page.context().setOffline(true);
    await pressButton(page, t('claimForm.submit'));
    await captureScreen(page, 'claim-confirmation-waiting');
    await pressButton(page, t('claimForm.confirmation.viewClaim'));
    await captureScreen(page, 'claim-detail-waiting');
    await pressButton(page, t('common.back'));
    await captureScreen(page, 'home-offline');
    await openTab(page, t('common.tabs.ClaimList'));
    await captureScreen(page, 'claims-offline');
  },
);

definePhoneScenario('camera denied', async ({ api, locale, t, openApp, captureScreen }) => {
  const page = await openApp({ permissions: [] });
  await signIn(page, await api.createAccount({ locale }));
  await pressButton(page, t('claims.newClaim'));
  await pressButton(page, t('claimForm.documents.addFirst'));
  await page.getByRole('button', { name: t('claimForm.documents.sources.camera.title') }).click();
  await expect(getVisibleText(page, t('claimForm.camera.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'camera-denied');
});

definePhoneScenario(
  'camera and storage failure',
  async ({ api, locale, t, openApp, captureScreen }) => {
    const page = await openApp({ permissions: ['camera'] });
    await signIn(page, await api.createAccount({ locale }));
    await page.evaluate(() => {
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      // The permission request passes `video: true`, and the preview passes constraints.
      navigator.mediaDevices.getUserMedia = (constraints) =>
        constraints?.video === true
          ? getUserMedia(constraints)
          : Promise.reject(new DOMException('The camera is in use', 'NotReadableError'));
    });
    await pressButton(page, t('claims.newClaim'));
    await pressButton(page, t('claimForm.documents.addFirst'));
    await page.getByRole('button', { name: t('claimForm.documents.sources.camera.title') }).click();
    await expect(getVisibleText(page, t('claimForm.camera.failedTitle'))).toBeVisible();
    await captureScreen(page, 'camera-failed');
    await pressButton(page, t('common.back'));

    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('The storage is full', 'QuotaExceededError');
      };
    });
    await fillClaimFields(page, {}, { en, ms }[locale]);
    await expect(getVisibleText(page, t('claimForm.saveStatus.failed'))).toBeVisible();
    await captureScreen(page, 'claim-form-not-saved');
    await pressButton(page, t('common.back'));
    await expect(getVisibleText(page, t('claimForm.unsaved.title'))).toBeVisible();
    await captureScreen(page, 'claim-form-leave-sheet');
  },
);
