import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { TestApi } from './TestApi';
import { TestServer } from './TestServer';

interface TestFixtures {
  api: TestApi;
  /** Opens the app on a new phone-sized device with empty storage. */
  openApp: (options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  isSeeded: boolean;
  /** Shared by the tests of one worker, so each test creates its own accounts. */
  server: TestServer;
}

/** Chromium's own line for a 4xx response or a request made offline, which tests provoke. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ isSeeded }, provide) => {
      const server = await TestServer.start({ isSeeded });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  api: ({ server }, provide) => provide(new TestApi(server.url)),

  context: async ({ context }, provide) => {
    const consoleProblems: string[] = [];
    collectConsoleProblems(context, consoleProblems);
    await provide(context);
    expect(consoleProblems).toEqual([]);
  },

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        ...options,
      });
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
