import { openTab, pressButton, signIn } from './support/app';
import { expect, test } from './support/test';

const ROW_COUNT = 100;
const TARGET_ROW_NUMBER = 40;

test('acting on row 40 of 100 keeps the filter and the scroll position', async ({
  api,
  openApp,
}) => {
  const member = await api.createAccount({ name: 'Wong Mei Fong' });
  const claim = await api.createClaim(member, { category: 'dental', claimedSen: 4000 });
  const verifier = await api.createAccount({ roles: ['verifier'] });
  const findQueueItem = async () => {
    const { items } = await api.sendRequest(verifier, 'GET', '/review-queue?category=dental');
    return items.find(({ id }) => id === claim.id);
  };
  // Only row 40 is stored: 100 claims with receipts would fill the other tests' queue.
  const queueItem = await findQueueItem();
  const page = await openApp();
  await page.route(
    ({ pathname, searchParams }) =>
      pathname === '/review-queue' && searchParams.get('category') === 'dental',
    async (route) => {
      const rows = Array.from({ length: ROW_COUNT }, (_, index) => ({
        ...queueItem,
        id: `copy-${index}`,
        claimedSen: (index + 1) * 100,
      }));
      rows[TARGET_ROW_NUMBER - 1] = await findQueueItem();
      const items = rows.filter(Boolean);
      const { searchParams } = new URL(route.request().url());
      const startIndex = Number(searchParams.get('cursor'));
      const endIndex = startIndex + Number(searchParams.get('limit'));
      const nextCursor = endIndex < items.length ? String(endIndex) : null;
      await route.fulfill({ json: { items: items.slice(startIndex, endIndex), nextCursor } });
    },
  );
  await signIn(page, verifier);
  await openTab(page, 'Review');
  await page.getByRole('button', { name: 'All categories' }).click();
  await page.getByRole('radio', { name: 'Dental' }).click();
  const targetRow = page.getByRole('button', { name: 'RM40.00' });
  await expect(async () => {
    await page.getByRole('button', { name: member.name }).last().scrollIntoViewIfNeeded();
    expect(await targetRow.count()).toBe(1);
  }).toPass({ intervals: [100] });

  await targetRow.click();
  await pressButton(page, 'Verify');

  await expect(page.getByRole('button', { name: 'Dental', exact: true })).toBeVisible();
  await expect(targetRow).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'RM41.00' })).toBeInViewport();
  await page.unrouteAll({ behavior: 'wait' });
});
