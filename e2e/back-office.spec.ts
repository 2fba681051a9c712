import { signInToBackOffice, waitForListeners } from './support/backOffice';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { expect, test } from './support/test';

test.beforeEach(async ({ api, page }) => {
  const administrator = await api.createAdministrator();
  await signInToBackOffice(page, administrator);
});

test('a refused staff form keeps its values and focuses the invalid field', async ({ page }) => {
  await page.goto('/admin/staff/new');
  await page.getByLabel('Full name').fill('Devi a/p Raman');
  await page.getByLabel('Email').fill('devi.example.org');

  await page.getByRole('button', { name: 'Add staff member' }).click();

  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(
    'This is not an email address.',
  );
  await expect(page.getByLabel('Email')).toBeFocused();
  await expect(page.getByLabel('Full name')).toHaveValue('Devi a/p Raman');
});

test('the set-up link of a new staff member is copied', async ({ context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/admin/staff/new');
  await page.getByLabel('Full name').fill('Devi a/p Raman');
  await page.getByLabel('Email').fill('devi.raman@example.org');
  await page.getByLabel('Staff number').fill('00123');
  await page.getByLabel('Staff category').fill('Academic');
  await page.getByRole('button', { name: 'Add staff member' }).click();
  await page.getByRole('button', { name: 'Create set-up link' }).click();
  const copyButton = page.getByRole('button', { name: 'Copy link' });
  await waitForListeners(copyButton);

  await copyButton.click();

  await expect(page.getByRole('button', { name: 'Link copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('/set-password');
});

test('deactivation takes effect only after confirmation', async ({ api, page }) => {
  const member = await api.createAccount();
  const deactivateButton = page.getByRole('button', { name: 'Deactivate' });
  await page.goto(`/admin/staff/${member.userId}`);

  await deactivateButton.click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(api.sendRequest(member, 'GET', '/me')).resolves.toMatchObject({ id: member.userId });

  await deactivateButton.click();
  await page.getByRole('dialog').locator(deactivateButton).click();
  await expect(page.getByText('The account is deactivated.')).toBeVisible();
  await expect(api.sendRequest(member, 'GET', '/me')).rejects.toThrow('returned 401');
});

test('pages pass axe and fit a 320 px viewport', async ({ api, page }) => {
  const member = await api.createAccount();
  await api.createClaim(member, { status: 'approved' });
  await page.setViewportSize({ width: 320, height: 568 });

  for (const path of ['', '/staff', `/staff/${member.userId}`, '/centres/new', '/claims']) {
    await page.goto(`/admin${path}`);

    expect.soft(await findAccessibilityViolations(page), path).toEqual([]);
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
  }
});
