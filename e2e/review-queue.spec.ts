import { openTab, signIn } from './support/app';
import { expect, test } from './support/test';
import { TestApi } from './support/TestApi';
import { TestServer } from './support/TestServer';

// A queue of 100 would push other tests' claims off the screen, so it has its own server.
const queueTest = test.extend({
  baseURL: async ({}, provide) => {
    const server = await TestServer.start();
    await provide(server.url);
    await server.stop();
  },
  api: ({ baseURL }, provide) => provide(new TestApi(baseURL)),
});

queueTest(
  'acting on row 40 of 100 keeps the filter and the scroll position',
  async ({ api, openApp }) => {
    const member = await api.createAccount({ limitSen: 1_000_000 });
    for (let rowNumber = 1; rowNumber <= 100; rowNumber += 1) {
      await api.createClaim(member, { category: 'dental', claimedSen: rowNumber * 100 });
    }
    const page = await openApp();
    await signIn(page, await api.createAccount({ roles: ['member', 'verifier'] }));
    await openTab(page, 'Review');
    await page.getByRole('button', { name: 'All categories' }).click();
    await page.getByRole('radio', { name: 'Dental' }).click();
    const row40 = page.getByRole('button', { name: 'RM40.00' });
    await expect(async () => {
      await page.getByRole('button', { name: member.name }).last().scrollIntoViewIfNeeded();
      await expect(row40).toBeAttached({ timeout: 500 });
    }).toPass();

    await row40.click();
    await page.getByRole('button', { name: 'Verify', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Dental', exact: true })).toBeVisible();
    await expect(row40).toHaveCount(0);
    await expect(page.getByRole('button', { name: 'RM41.00' })).toBeInViewport();
  },
);
