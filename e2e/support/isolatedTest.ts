import { test } from './test';
import { TestApi } from './TestApi';
import { TestServer } from './TestServer';

/** For a test that changes organisation-wide state, and so needs a database of its own. */
export const isolatedTest = test.extend<{ hasSampleData: boolean; isolatedServer: TestServer }>({
  hasSampleData: [false, { option: true }],
  isolatedServer: [
    async ({ hasSampleData }, provide) => {
      const server = await TestServer.start({ isSeeded: hasSampleData });
      await provide(server);
      await server.stop();
    },
    { timeout: 240_000 },
  ],
  baseURL: ({ isolatedServer }, provide) => provide(isolatedServer.url),
  api: ({ isolatedServer }, provide) => provide(new TestApi(isolatedServer.url)),
});
