import { defineConfig } from '@playwright/test';

import { loadEnvironmentFile } from './dev/scripts/toolchain';
import { findChromium } from './e2e/support/findChromium';

loadEnvironmentFile();

export default defineConfig<object, { isSeeded: boolean }>({
  testDir: 'e2e',
  globalSetup: './e2e/support/exportPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: {
    actionTimeout: 30_000,
    locale: 'en-MY',
    timezoneId: 'Asia/Kuala_Lumpur',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.capture.ts',
      fullyParallel: true,
      timeout: 300_000,
      use: { isSeeded: true },
    },
  ],
});
