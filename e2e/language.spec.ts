import type { Page } from '@playwright/test';

import { ms } from '~/i18n/ms';

import { getVisibleText, openTab, pressButton, signIn } from './support/app';
import { attachReceipt, createPhoto, fillClaimFields } from './support/claimForm';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { findEnglishText } from './support/findEnglishText';
import { expect, test } from './support/test';

const STATUS_LABELS = {
  draft: 'Draf',
  submitted: 'Dihantar',
  returned: 'Dikembalikan',
  verified: 'Disahkan',
  approved: 'Diluluskan',
  rejected: 'Ditolak',
  cancelled: 'Dibatalkan',
};

function selectMalay(page: Page) {
  return page.getByRole('radio', { name: 'Bahasa Melayu' }).click();
}

/** Opening hours are an administrator's free text, and the sample directory's are in English. */
function replaceOpeningHours(page: Page, hours: string) {
  return page.route('**/centres?*', async (route) => {
    const body = await (await route.fetch()).json();
    const items = body.items.map((centre: object) => ({ ...centre, hours }));
    await route.fulfill({ json: { ...body, items } });
  });
}

/** `expectedText` is shown only once the screen has loaded. */
async function expectMalay(page: Page, expectedText: string | RegExp) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  expect(await findEnglishText(page)).toEqual([]);
}

async function expectAccessibleMalay(page: Page, expectedText: string | RegExp) {
  await expectMalay(page, expectedText);
  expect(await findAccessibilityViolations(page)).toEqual([]);
}

test('check 12: the signed-out screens switch to Malay', async ({ openApp }) => {
  const page = await openApp();
  await expect.poll(() => findEnglishText(page)).toContain('Sign in');

  await selectMalay(page);

  await expectAccessibleMalay(page, 'Log masuk');
  await pressButton(page, ms.auth.forgotPassword);
  await expectMalay(page, ms.auth.passwordReset.forgot.title);
});

test('check 12: every signed-in screen and status chip switches to Malay', async ({
  api,
  openApp,
}) => {
  const account = await api.createAccount({ roles: ['verifier'] });
  await Promise.all(
    Object.keys(STATUS_LABELS).map((status) =>
      api.createClaim(account, { status, claimedSen: 4_500, comment: 'Resit kabur.' }),
    ),
  );
  const colleague = await api.createAccount({ name: 'Zulaikha binti Jamil' });
  await Promise.all([api.createClaim(colleague), api.createSampleCentres()]);
  const page = await openApp({ permissions: ['camera'] });
  const goBack = () => pressButton(page, ms.common.back);
  const getClaimRow = (label: string) => page.getByRole('button', { name: `, ${label},` });
  await replaceOpeningHours(page, 'Buka 24 jam');
  await signIn(page, account);
  await pressButton(page, 'Settings');

  await selectMalay(page);

  await test.step('Settings, Privacy and Change password', async () => {
    await expectAccessibleMalay(page, 'Tetapan');
    await pressButton(page, ms.settings.privacy.title);
    await expectMalay(page, ms.settings.privacy.readers);
    await goBack();
    await pressButton(page, ms.settings.changePassword.title);
    await expectMalay(page, ms.settings.changePassword.save);
    await goBack();
    await goBack();
  });

  await test.step('Home and Notifications', async () => {
    await expectAccessibleMalay(page, ms.home.allocation.pending);
    await pressButton(page, /^Pemberitahuan/);
    await expectAccessibleMalay(page, ms.notifications.messages.approved.title);
    await goBack();
  });

  await test.step('Member card and Nearby', async () => {
    await openTab(page, ms.common.tabs.MemberCard);
    await expectAccessibleMalay(page, ms.card.verificationCode);
    await openTab(page, ms.common.tabs.Nearby);
    await page.getByRole('searchbox').fill('Kajang');
    await page.keyboard.press('Enter');
    await expectAccessibleMalay(page, ms.centres.directions);
  });

  await test.step('Review queue, Review detail and the document viewer', async () => {
    await openTab(page, ms.common.tabs.ReviewQueue);
    await expectAccessibleMalay(page, /^RM\d/);
    await pressButton(page, new RegExp(colleague.name));
    await expectAccessibleMalay(page, ms.review.detail.available);
    await pressButton(page, new RegExp(ms.review.detail.openDocuments));
    await page.getByRole('button', { name: ms.documents.rotate }).waitFor();
    await expectMalay(page, ms.documents.kind.receipt);
    await pressButton(page, ms.common.close);
    await goBack();
  });

  await test.step('Claim list, and Claim detail in each status', async () => {
    await openTab(page, ms.common.tabs.ClaimList);
    await expectAccessibleMalay(page, 'RM45.00');
    for (const label of Object.values(STATUS_LABELS)) {
      await getClaimRow(label).getByText(label, { exact: true }).click();
      await expectMalay(page, ms.claims.detail.documents);
      await expect(getVisibleText(page, label)).toBeVisible();
      await goBack();
    }
  });

  await test.step('Claim form, Camera, Confirmation and a claim waiting to send', async () => {
    await pressButton(page, ms.claims.newClaim);
    await expectAccessibleMalay(page, ms.claimForm.saveDraft);
    await pressButton(page, ms.claimForm.documents.addFirst);
    await page.getByRole('button', { name: ms.claimForm.documents.sources.camera.title }).click();
    await expectMalay(page, ms.claimForm.camera.hint);
    await pressButton(page, ms.common.close);
    await attachReceipt(page, createPhoto(), ms);
    await fillClaimFields(page, {}, ms);
    await page.context().setOffline(true);
    await pressButton(page, ms.claimForm.submit);
    await expectMalay(page, ms.claimForm.confirmation.viewClaim);
    await pressButton(page, ms.claimForm.confirmation.viewClaim);
    await expectAccessibleMalay(page, ms.claims.detail.documents);
    await expect(getVisibleText(page, 'Menunggu untuk dihantar')).toBeVisible();
  });
});
