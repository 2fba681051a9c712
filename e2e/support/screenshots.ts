import path from 'node:path';

import type { BrowserContextOptions, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '~/i18n/en';
import { ms } from '~/i18n/ms';

import { findAccessibilityViolations } from './findAccessibilityViolations';
import { expect, test } from './test';
import type { TestApi } from './TestApi';
import { ROOT_DIRECTORY } from '../../dev/scripts/toolchain';

export const LOCALES = ['en', 'ms'] as const;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Long enough for a sheet, a toast or an image to finish its transition. */
const TRANSITION_MS = 400;

interface PhoneScenario {
  api: TestApi;
  locale: (typeof LOCALES)[number];
  t: TFunction;
  openApp: (options?: BrowserContextOptions) => Promise<Page>;
  captureScreen: (page: Page, name: string) => Promise<void>;
}

/** Saves `screenshots/<name>.png` and checks the page with axe. */
export async function captureScreenshot(page: Page, name: string, { fullPage = false } = {}) {
  await page.waitForTimeout(TRANSITION_MS);
  await expect(page.getByTestId('image-loading').locator('visible=true')).toHaveCount(0);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`),
    fullPage,
  });
  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
}

/** Runs a scenario once for each language and phone size. */
export function definePhoneScenario(
  title: string,
  runScenario: (scenario: PhoneScenario) => Promise<void>,
) {
  for (const locale of LOCALES) {
    for (const viewport of VIEWPORTS) {
      const variant = `${locale}-${viewport.width}`;
      test(`${title} ${variant}`, async ({ api, openApp }) => {
        const t = await createInstance().init({
          lng: locale,
          resources: { en: { translation: en }, ms: { translation: ms } },
          interpolation: { escapeValue: false },
        });
        const device = { viewport, locale: `${locale}-MY`, deviceScaleFactor: 2 };
        await runScenario({
          api,
          locale,
          t,
          openApp: (options) => openApp({ ...device, ...options }),
          captureScreen: (page, name) => captureScreenshot(page, `${variant}/${name}`),
        });
      });
    }
  }
}
