import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import type { UploadRequest } from '~/services/FileUploader';
import { api } from '~/store/api/api';
import { sendUpload } from '~/store/api/sendUpload';
import { selectDrafts } from '~/store/slices/draftsSlice';

import { queueAndSendClaim, startSignedInRuntime } from './startRuntime';
import {
  buildClaim,
  buildErrorResponse,
  buildPage,
  cannedData,
  mockApi,
  type RecordedRequest,
} from '../support/cannedApi';
import { createDeferred } from '../support/createDeferred';
import { API_URL } from '../support/createFakeServices';
import { readStoredText } from '../support/readStoredText';

const RENEWED_TOKENS = { access_token: 'renewed', refresh_token: 'rotated', expires_in: 900 };

function requireRenewedToken({ authorization }: RecordedRequest) {
  return authorization === 'Bearer renewed' ? undefined : buildErrorResponse(401, 'invalid_token');
}

test('a JSON request times out after 15 seconds', async () => {
  const requests = mockApi('get', '/me', () => createDeferred().promise);
  const result = (await startSignedInRuntime()).fetchProfile();
  await waitFor(() => expect(requests).toHaveLength(1));

  await jest.advanceTimersByTimeAsync(15_000);

  expect((await result).error).toMatchObject({ code: 'timeout' });
});

test('the next page sends its cursor and filters, and omits null parameters', async () => {
  const requests = mockApi('get', '/claims', buildPage([], 'cursor-2'));
  const { store } = await startSignedInRuntime();
  const { initiate } = api.endpoints.listClaimPages;
  await store.dispatch(initiate({ year: 2026, status: null }));

  await store.dispatch(initiate({ year: 2026, status: null }, { direction: 'forward' }));

  expect(requests[1].query).toEqual({ year: '2026', cursor: 'cursor-2', limit: '50' });
});

describe('an upload', () => {
  function startUpload() {
    const uploadFile = jest.fn(
      ({ signal }: UploadRequest) =>
        new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const request = {
      url: `${API_URL}/claims/claim-a/documents`,
      path: 'receipt.jpg',
      mime: 'image/jpeg',
      fields: {},
      headers: {},
      signal: new AbortController().signal,
      onProgress: () => {},
    };
    const result = sendUpload({ uploadFile }, request);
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

    await queueAndSendClaim(await startSignedInRuntime());

    expect(uploads.slice(1)).toMatchObject([{ authorization: 'Bearer renewed' }]);
    expect(cannedData.claims).toMatchObject([{ status: 'submitted' }]);
  });
});

describe('a token refresh', () => {
  test('is shared by five calls that get 401 together', async () => {
    cannedData.claims = Array.from({ length: 5 }, () => buildClaim());
    const refreshes = mockApi('post', '/auth/refresh', RENEWED_TOKENS);
    mockApi('get', '/claims/:claimId', requireRenewedToken);
    const { fetchClaim } = await startSignedInRuntime();

    const results = await Promise.all(cannedData.claims.map(({ id }) => fetchClaim(id)));

    expect(results.map(({ data }) => data)).toEqual(cannedData.claims);
    expect(refreshes).toHaveLength(1);
  });

  test('stores the rotated refresh token', async () => {
    mockApi('post', '/auth/refresh', RENEWED_TOKENS);
    mockApi('get', '/me', requireRenewedToken);
    const { fetchProfile, services } = await startSignedInRuntime();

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
    const { fetchProfile, services, store } = await startSignedInRuntime();

    await fetchProfile();

    expect(store.getState().session.status).toBe('signedIn');
    expect(readStoredText(services)).toContain('refresh-token-');
  });
});

test.each([
  ['HTML', () => HttpResponse.html('<h1>Sign in to Wi-Fi</h1>')],
  ['its own JSON', () => ({ captive: true })],
])(
  'a captive portal that answers the submit with %s marks nothing sent',
  async (_name, buildResponse) => {
    mockApi('post', '/claims/:claimId/actions', buildResponse);
    const app = await startSignedInRuntime();

    await queueAndSendClaim(app);

    expect(selectDrafts(app.store.getState())).toMatchObject([{ state: 'submitting' }]);
  },
);
