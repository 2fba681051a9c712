import type { Page } from '@playwright/test';

import { getVisibleText, pressButton, signIn } from './support/app';
import {
  attachReceipt,
  createPhoto,
  fillClaimFields,
  fillNewClaim,
  waitForCameraFrame,
} from './support/claimForm';
import { expect, test as baseTest } from './support/test';
import type { TestAccount } from './support/TestApi';

const REFERENCE_NO_PATTERN = /^MC-\d{4}-\d{6}$/;

const test = baseTest.extend<{ member: TestAccount; openHome: () => Promise<Page> }>({
  member: async ({ api }, provide) => provide(await api.createAccount({ limitSen: 100_000 })),
  openHome: ({ member, openApp }, provide) =>
    provide(async () => {
      const page = await openApp({ permissions: ['camera'] });
      await signIn(page, member);
      // The form checks an amount only against a balance that has loaded.
      await getBalanceFigure(page, 'Available').waitFor();
      return page;
    }),
});

function getBalanceFigure(page: Page, label: string) {
  return page.getByRole('group', { name: label });
}

test('check 1: Home shows the full limit and no claims for a new member', async ({ openHome }) => {
  const page = await openHome();

  await expect(getBalanceFigure(page, 'Available')).toContainText('RM1,000.00');
  await expect(getBalanceFigure(page, 'Spent')).toContainText('RM0.00');
  await expect(getVisibleText(page, 'No claims yet')).toBeVisible();
});

test('check 2: a submitted claim gets a reference number and reserves its amount', async ({
  openHome,
}) => {
  const page = await openHome();
  await fillNewClaim(page, { amount: '150' });

  await pressButton(page, 'Submit');

  await expect(getVisibleText(page, 'Claim submitted')).toBeVisible();
  await pressButton(page, 'View claim');
  await expect(page.getByRole('heading', { name: REFERENCE_NO_PATTERN })).toBeVisible();
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getBalanceFigure(page, 'Pending')).toContainText('RM150.00');
  await expect(getBalanceFigure(page, 'Available')).toContainText('RM850.00');
});

test('check 3: an amount over the balance shows an error and sends nothing', async ({
  api,
  member,
  openHome,
}) => {
  const earlierClaim = await api.createClaim(member, { claimedSen: 15_000 });
  const page = await openHome();
  await fillNewClaim(page, { amount: '1,200' });

  await pressButton(page, 'Submit');

  await expect(getVisibleText(page, 'That is more than your RM850.00 available.')).toBeInViewport();
  const { items } = await api.sendRequest(member, 'GET', '/claims');
  expect(items).toMatchObject([{ id: earlierClaim.id }]);
});

test('check 4: a draft without a receipt is not submitted', async ({ openHome }) => {
  const page = await openHome();
  // On a small phone the error starts above the viewport, so the form has to scroll to it.
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'New claim');
  await fillClaimFields(page);

  await pressButton(page, 'Submit');

  await expect(getVisibleText(page, 'Add at least one receipt')).toBeInViewport();
});

test('a returned claim is resubmitted at a new amount under the same reference number', async ({
  api,
  member,
  openHome,
}) => {
  const { id, referenceNo } = await api.createClaim(member, {
    status: 'returned',
    claimedSen: 15_000,
    comment: 'The receipt says RM120.',
  });
  const page = await openHome();
  await pressButton(page, '1 claim needs your correction');
  await pressButton(page, 'Edit and resubmit');
  await page.getByRole('textbox', { name: 'Amount' }).fill('120');

  await pressButton(page, 'Resubmit');

  await expect(getVisibleText(page, 'Claim submitted')).toBeVisible();
  expect(await api.sendRequest(member, 'GET', `/claims/${id}`)).toMatchObject({
    status: 'submitted',
    claimedSen: 12_000,
    referenceNo,
  });
});

test('a repeat claim with a camera photo takes at most 8 taps from Home', async ({
  api,
  member,
  openHome,
}) => {
  await api.createClaim(member, { providerName: 'Klinik Pergigian Ria', category: 'dental' });
  const page = await openHome();
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });

  await pressButton(page, 'New claim');
  await pressButton(page, 'Add your receipt');
  await pressButton(page, /^Take a photo/);
  await waitForCameraFrame(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
  await page.getByRole('textbox', { name: 'Amount' }).click();
  await page.keyboard.type('43.70');
  await pressButton(page, 'Use Klinik Pergigian Ria');
  await pressButton(page, 'Submit');

  await expect(getVisibleText(page, 'RM43.70 at Klinik Pergigian Ria')).toBeVisible();
  expect((await counter.jsonValue()).tapCount).toBeLessThanOrEqual(8);
});

test('a large photo is stored as a JPEG with a 2000 px long edge', async ({
  api,
  member,
  openHome,
}) => {
  const page = await openHome();
  await pressButton(page, 'New claim');
  await attachReceipt(page, createPhoto({ width: 600, height: 3000 }));
  await fillClaimFields(page);

  await pressButton(page, 'Submit');

  await expect(getVisibleText(page, 'Claim submitted')).toBeVisible();
  const { items } = await api.sendRequest(member, 'GET', '/claims');
  const { documents } = await api.sendRequest(member, 'GET', `/claims/${items[0].id}`);
  const storedImage = await page.evaluate(
    async ({ url, accessToken }) => {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
      const file = await response.blob();
      const { width, height } = await createImageBitmap(file);
      return { mime: file.type, width, height };
    },
    { url: `/documents/${documents[0].id}`, accessToken: member.accessToken },
  );
  expect(storedImage).toEqual({ mime: 'image/jpeg', width: 400, height: 2000 });
});
