import type { Page } from '@playwright/test';

/** The read cache is written shortly after a response arrives, so a restart waits for the write. */
export async function waitForPersistedText(page: Page, text: string) {
  await page.waitForFunction(
    (expectedText) => localStorage.getItem('persist:readCache')?.includes(expectedText),
    text,
  );
}
