import { openTab, pressButton, signIn } from './support/app';
import { isolatedTest as test } from './support/isolatedTest';
import { expect } from './support/test';
import type { TestAccount, TestApi } from './support/TestApi';

const ROW_COUNT = 100;

/** The queue lists the oldest claim first, so row 40 is the claim for RM40. */
async function createDentalQueue(api: TestApi, member: TestAccount) {
  for (let rowNumber = 1; rowNumber <= ROW_COUNT; rowNumber += 1) {
    const claimedSen = rowNumber * 100;
    await api.createClaim(member, { category: 'dental', claimedSen, isReceiptBlank: true });
  }
}

test('acting on row 40 of 100 keeps the filter and the scroll position', async ({
  api,
  openApp,
}) => {
  const member = await api.createAccount({ limitSen: 1_000_000 });
  await api.createClaim(member, { category: 'optical' });
  await createDentalQueue(api, member);
  const page = await openApp();
  const rows = page.getByRole('button', { name: member.name });
  const targetRow = rows.filter({ hasText: 'RM40.00' });
  await signIn(page, await api.createAccount({ name: 'Wong Mei Fong', roles: ['verifier'] }));
  await openTab(page, 'Review');
  await pressButton(page, 'All categories');
  await page.getByRole('radio', { name: 'Dental' }).click();
  await expect(rows.first()).toContainText('Dental');
  // The list renders further rows only as it scrolls.
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await targetRow.count()).toBe(1);
  }).toPass({ intervals: [100] });

  await targetRow.click();
  await pressButton(page, 'Verify');

  await expect(page.getByRole('button', { name: 'Dental', exact: true })).toBeVisible();
  await expect(targetRow).toHaveCount(0);
  await expect(rows.filter({ hasText: 'RM41.00' })).toBeInViewport();
});
