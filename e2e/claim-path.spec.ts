import type { Browser, Page } from '@playwright/test';

import { getVisibleText, pressButton, signIn } from './support/app';
import { attachSupportingPdf, fillNewClaim } from './support/claimForm';
import { openReviewDetail } from './support/openReviewDetail';
import { expect, test } from './support/test';

async function createPdf(browser: Browser, pageCount: number) {
  const page = await browser.newPage();
  await page.setContent('<h1 style="break-after: page">Referral letter</h1>'.repeat(pageCount));
  const buffer = await page.pdf();
  await page.close();
  return { name: 'referral.pdf', mimeType: 'application/pdf', buffer };
}

/** Waits until the image in the middle of the viewer is decoded. */
async function expectViewerImage(page: Page, expectedLabel: string) {
  const getDecodedImageLabel = () => {
    const image = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    return image instanceof HTMLImageElement && image.naturalWidth > 0 ? image.alt : null;
  };
  await expect.poll(() => page.evaluate(getDecodedImageLabel)).toBe(expectedLabel);
}

test('a photo and a three-page PDF go from the picker to an approved claim', async ({
  api,
  browser,
  openApp,
}) => {
  const member = await api.createAccount({ name: 'Farah binti Osman' });
  const memberPage = await openApp();

  await test.step('the member submits', async () => {
    await signIn(memberPage, member);
    await fillNewClaim(memberPage, { amount: '43.70' });
    await attachSupportingPdf(memberPage, await createPdf(browser, 3));
    await pressButton(memberPage, 'Submit');
    await pressButton(memberPage, 'View claim');
    await expect(getVisibleText(memberPage, 'Submitted by you')).toBeVisible();
  });

  await test.step('a verifier reads every page and verifies', async () => {
    const page = await openApp();
    await signIn(page, await api.createAccount({ roles: ['verifier'] }));
    await openReviewDetail(page, member.name);
    await pressButton(page, 'View documents');
    await expectViewerImage(page, 'Receipt');
    for (const pageNumber of [1, 2, 3]) {
      await pressButton(page, 'Next');
      await expect(getVisibleText(page, `Page ${pageNumber} of 3`)).toBeVisible();
      await expectViewerImage(page, 'Supporting document');
    }
    await pressButton(page, 'Close');
    await pressButton(page, 'Verify');
    await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  });

  await test.step('an approver approves', async () => {
    const page = await openApp();
    await signIn(page, await api.createAccount({ roles: ['approver'] }));
    await openReviewDetail(page, member.name);
    await pressButton(page, 'Approve');
    await pressButton(page, 'Approve RM43.70');
  });

  await expect(getVisibleText(memberPage, 'Approved by approver')).toBeVisible();
});
