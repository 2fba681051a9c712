import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '~/services/expo/crashReporter';

const NAME = 'Nur Aisyah binti Rahman';
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.payload';
const QUERY_STRING = 'lat=3.158&lng=101.712';

test('Sentry does not start without a DSN', () => {
  createCrashReporter(undefined, '1.0.0').reportError(new Error('Render failed'));

  expect(Sentry.getClient()).toBeUndefined();
});

describe('a report sent by the real SDK', () => {
  let envelopes = '';

  beforeAll(async () => {
    // `Sentry.flush` polls on a timer.
    jest.useRealTimers();
    // A development build would also ask Metro to symbolicate the stack.
    jest.replaceProperty(globalThis, '__DEV__', false);
    const sentryServer = createServer(async (request, response) => {
      envelopes += await text(request);
      response.end('{}');
    }).listen(0, '127.0.0.1');
    await once(sentryServer, 'listening');
    const reporter = createCrashReporter(
      `http://key@127.0.0.1:${sentryServer.address().port}/1`,
      '1.0.0',
    );
    Sentry.setUser({ username: NAME });
    Sentry.setExtra('accessToken', TOKEN);
    Sentry.addBreadcrumb({ type: 'http', data: { url: `/centres?${QUERY_STRING}` } });

    reporter.reportError(new RangeError(`${NAME} ${TOKEN} /centres?${QUERY_STRING}`));
    reporter.reportError({ name: NAME, accessToken: TOKEN });

    await Sentry.flush();
    await Sentry.close();
    Sentry.getCurrentScope().setClient(undefined);
    sentryServer.closeAllConnections();
    sentryServer.close();
  });

  test.each(['RangeError', '"stacktrace"', 'pulih@1.0.0'])('contains %s', (expectedText) => {
    expect(envelopes).toContain(expectedText);
  });

  test.each([NAME, TOKEN, QUERY_STRING, '"user"', '"breadcrumbs"'])('omits %s', (privateText) => {
    expect(envelopes).not.toContain(privateText);
  });
});
