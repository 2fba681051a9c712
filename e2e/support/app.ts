import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { PREVIEW_DIRECTORY } from './exportPreview';

/** Screens under the current one stay mounted, so a text query must skip what is hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope
    .getByText(text, { exact: true })
    .locator('visible=true')
    .and(scope.locator(':not([aria-hidden="true"] *)'));
}

export async function submitCredentials(page: Page, login: { email: string; password: string }) {
  await page.getByRole('textbox').first().fill(login.email);
  await page.locator('input[type="password"]').fill(login.password);
  await page.getByRole('button', { name: /^(Sign in|Log masuk)$/ }).click();
}

export async function signIn(page: Page, login: { email: string; password: string }) {
  await submitCredentials(page, login);
  await expect(page.getByRole('tab', { name: /Home|Utama/ })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).last().click();
}

/** Reloads the app. Its files come from disk, as on a phone, so this also works offline. */
export async function restartApp(page: Page) {
  await page.route(
    ({ pathname }) => /^\/($|_expo\/|assets\/|favicon)/.test(pathname),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, filePath) });
    },
  );
  await page.goto('/');
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** The read cache is written shortly after a response arrives, so a restart waits for the write. */
export async function waitForPersistedText(page: Page, text: string) {
  await page.waitForFunction(
    (expectedText) => localStorage.getItem('persist:readCache')?.includes(expectedText),
    text,
  );
}
