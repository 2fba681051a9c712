import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import type { UploadRequest } from '~/services/FileUploader';
import { api } from '~/store/api/api';
import { parseResponse } from '~/store/api/parseResponse';
import { sendUpload } from '~/store/api/sendUpload';
import { selectDrafts } from '~/store/slices/draftsSlice';
import { PROBE_INTERVAL_MS } from '~/store/startSyncTriggers';

import { enableTimerControl, freezeTimers, getStoredText, startSignedIn } from './startRuntime';
import {
  buildClaim,
  buildErrorResponse,
  buildPage,
  cannedData,
  mockApi,
  network,
  type RecordedRequest,
} from '../support/cannedApi';
import { createDeferred } from '../support/createDeferred';
import { queueClaim } from '../support/drafts';

const RENEWED_TOKENS = { access_token: 'renewed', refresh_token: 'rotated', expires_in: 900 };

type App = Awaited<ReturnType<typeof startSignedIn>>;

function requireRenewedToken({ authorization }: RecordedRequest) {
  return authorization === 'Bearer renewed' ? undefined : buildErrorResponse(401, 'invalid_token');
}

async function queueAndAttempt(app: App) {
  await queueClaim(app.getOutbox(), app.services, 'claim-a');
  await app.getOutbox().flush();
}

test.each([
  [200, '<html>Sign in to Wi-Fi</html>', 'network_error'],
  [200, '', 'network_error'],
  [401, '<html>Proxy login</html>', 'network_error'],
  [404, '{"detail":"Not Found"}', 'network_error'],
  [511, '', 'network_error'],
  [408, '', 'timeout'],
  [429, '', 'rate_limited'],
  [502, '<html>Bad Gateway</html>', 'server_error'],
  [503, '{"code":"service_unavailable","message":""}', 'server_error'],
  [422, '{"code":"over_balance","message":""}', 'over_balance'],
])('status %i with body %j is %s', (status, text, expectedCode) => {
  expect(parseResponse(status, text).error?.code).toBe(expectedCode);
});

test('a JSON request times out after 15 seconds', async () => {
  enableTimerControl();
  const requests = mockApi('get', '/me', () => createDeferred().promise);
  const result = (await startSignedIn()).fetchProfile();
  await waitFor(() => expect(requests).toHaveLength(1));

  await jest.advanceTimersByTimeAsync(15_000);

  expect((await result).error).toMatchObject({ code: 'timeout' });
});

test('the next page sends its cursor and filters, and omits null parameters', async () => {
  const requests = mockApi('get', '/claims', buildPage([], 'cursor-2'));
  const { store } = await startSignedIn();
  const { initiate } = api.endpoints.listClaimPages;
  await store.dispatch(initiate({ year: 2026, status: null }));

  await store.dispatch(initiate({ year: 2026, status: null }, { direction: 'forward' }));

  expect(requests[1].query).toEqual({ year: '2026', cursor: 'cursor-2', limit: '50' });
});

describe('an upload', () => {
  function startUpload() {
    jest.useFakeTimers();
    const uploadFile = jest.fn(
      ({ signal }: UploadRequest) =>
        new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const request = { signal: new AbortController().signal, onProgress: () => {} };
    const result = sendUpload({ uploadFile }, request as unknown as UploadRequest);
    return { result, request: uploadFile.mock.calls[0][0] };
  }

  test('continues for as long as it makes progress', () => {
    const { request } = startUpload();

    for (let percent = 1; percent < 100; percent += 1) {
      jest.advanceTimersByTime(30_000);
      request.onProgress(percent / 100);
    }

    expect(request.signal.aborted).toBe(false);
  });

  test('times out when it stalls', async () => {
    const { result } = startUpload();

    jest.advanceTimersByTime(45_000);

    expect((await result).error?.code).toBe('timeout');
  });

  test('whose early 401 surfaces as a network error is stored once, with a new token', async () => {
    let hasTokenExpired = false;
    mockApi('post', '/auth/refresh', RENEWED_TOKENS);
    mockApi('post', '/claims', (request) =>
      hasTokenExpired ? requireRenewedToken(request) : undefined,
    );
    const uploads = mockApi('post', '/claims/:claimId/documents', (request) => {
      hasTokenExpired = true;
      return requireRenewedToken(request) && HttpResponse.error();
    });

    await queueAndAttempt(await startSignedIn());

    expect(uploads.slice(1)).toMatchObject([{ authorization: 'Bearer renewed' }]);
    expect(cannedData.claims).toMatchObject([{ status: 'submitted' }]);
  });
});

describe('a token refresh', () => {
  test('is shared by five calls that get 401 together', async () => {
    cannedData.claims = Array.from({ length: 5 }, () => buildClaim());
    const refreshes = mockApi('post', '/auth/refresh', RENEWED_TOKENS);
    mockApi('get', '/claims/:claimId', requireRenewedToken);
    const { fetchClaim } = await startSignedIn();

    const results = await Promise.all(cannedData.claims.map(({ id }) => fetchClaim(id)));

    expect(results.map(({ data }) => data)).toEqual(cannedData.claims);
    expect(refreshes).toHaveLength(1);
  });

  test('stores the rotated refresh token', async () => {
    mockApi('post', '/auth/refresh', RENEWED_TOKENS);
    mockApi('get', '/me', requireRenewedToken);
    const { fetchProfile, services } = await startSignedIn();

    await fetchProfile();

    expect(services.secureStorage.items.get('session')).toContain('rotated');
  });

  test.each([
    ['a 500', () => buildErrorResponse(500, 'server_error')],
    ['a network error', () => HttpResponse.error()],
    ['a proxy’s 401', () => HttpResponse.html('Proxy login', { status: 401 })],
  ])('that meets %s keeps the session', async (_name, buildResponse) => {
    mockApi('post', '/auth/refresh', buildResponse);
    mockApi('get', '/me', requireRenewedToken);
    const { fetchProfile, services, store } = await startSignedIn();

    await fetchProfile();

    expect(store.getState().session.status).toBe('signedIn');
    expect(getStoredText(services)).toContain('refresh-token-');
  });
});

test.each([
  ['HTML', () => HttpResponse.html('<h1>Sign in to Wi-Fi</h1>')],
  ['its own JSON', () => ({ captive: true })],
])('a captive portal that answers the submit with %s marks nothing sent', async (_name, answer) => {
  mockApi('post', '/claims/:claimId/actions', answer);
  const app = await startSignedIn();

  await queueAndAttempt(app);

  expect(selectDrafts(app.store.getState())).toMatchObject([{ state: 'submitting' }]);
});

test.each<[string, (app: App) => unknown]>([
  ['reconnect', ({ services }) => services.connectivity.setState(true)],
  ['manual retry, while the device reports offline', (app) => app.getOutbox().flush()],
  ['a timer, while the device reports offline', () => jest.advanceTimersByTime(PROBE_INTERVAL_MS)],
  [
    'foreground, while the device reports offline',
    ({ services }) => {
      services.appLifecycle.setState('background');
      services.appLifecycle.setState('active');
    },
  ],
])('the queue is sent on %s', async (_name, triggerSend) => {
  freezeTimers();
  const submit = createDeferred<RecordedRequest>();
  mockApi('post', '/claims/:claimId/actions', submit.resolve);
  const app = await startSignedIn();
  network.isReachable = false;
  app.services.connectivity.setState(false);
  await queueAndAttempt(app);
  network.isReachable = true;

  triggerSend(app);

  expect((await submit.promise).body).toEqual({ action: 'submit', version: 1 });
});

test('the app leaves the offline state when the server answers the probe', async () => {
  enableTimerControl();
  const { fetchProfile, store } = await startSignedIn();
  network.isReachable = false;
  await fetchProfile();
  expect(store.getState().connectivity.isOnline).toBe(false);
  network.isReachable = true;

  jest.advanceTimersByTime(PROBE_INTERVAL_MS);

  await waitFor(() => expect(store.getState().readCache.profile).not.toBeNull());
  expect(store.getState().connectivity.isOnline).toBe(true);
});

test('a failed request is repeated although a later request succeeds', async () => {
  enableTimerControl();
  cannedData.claims = [buildClaim({ id: 'claim-a' })];
  const { fetchClaim, fetchProfile, store } = await startSignedIn();
  network.isReachable = false;
  await fetchProfile();
  network.isReachable = true;
  await fetchClaim('claim-a');

  jest.advanceTimersByTime(PROBE_INTERVAL_MS);

  await waitFor(() => expect(store.getState().readCache.profile).not.toBeNull());
});
