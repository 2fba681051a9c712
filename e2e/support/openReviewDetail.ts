import { expect, type Page } from '@playwright/test';

import { openTab } from './app';

/** Opens the review detail of a member's oldest waiting claim. */
export async function openReviewDetail(page: Page, memberName: string) {
  await openTab(page, 'Review');
  await page.getByRole('button', { name: memberName }).first().click();
  await expect(page.getByText('Available balance')).toBeVisible();
}
