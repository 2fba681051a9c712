import { defineConfig } from '@playwright/test';

import { loadEnvironmentFile } from './dev/scripts/toolchain';
import { findChromium } from './e2e/support/findChromium';

loadEnvironmentFile();

export default defineConfig<object, { isSeeded: boolean }>({
  testDir: 'e2e',
  globalSetup: './e2e/support/exportPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // The timeouts only end a test that hangs, so they leave room for an overloaded machine.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: {
    actionTimeout: 60_000,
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
      use: { isSeeded: true },
    },
  ],
});
