import { waitFor } from '@testing-library/react-native';

import { api } from '~/store/api/api';
import { LOCK_TIMEOUT_MS } from '~/store/session/startLockTimer';
import { selectDrafts } from '~/store/slices/draftsSlice';
import { MAX_OPENED_CLAIM_COUNT } from '~/store/slices/readCacheSlice';

import { enableTimerControl, getStoredText, startRuntime, startSignedIn } from './startRuntime';
import {
  buildCentre,
  buildClaim,
  buildErrorResponse,
  buildNotification,
  buildPage,
  buildProfile,
  buildReviewQueueItem,
  cannedData,
  FIXTURE_PASSWORD,
  mockApi,
  network,
} from '../support/cannedApi';
import { createDeferred } from '../support/createDeferred';
import { buildDraftValues, queueClaim } from '../support/drafts';
import { storeSession } from '../support/storeSession';

const CREDENTIALS = { username: 'S10482', password: FIXTURE_PASSWORD };
const EXPIRED_TOKENS = { accessToken: 'expired', refreshToken: 'old-refresh-token', expiresAt: 0 };
const OTHER_PROFILE = buildProfile({ id: 'user-ravi', name: 'Ravi a/l Muthu' });

describe('sign-in', () => {
  test('sends reserved characters in the password unchanged', async () => {
    const requests = mockApi('post', '/auth/session');
    const { sessionManager } = await startRuntime();
    const credentials = { username: 'a+b@contoh.example', password: 'a&b=c +%é' };

    await expect(sessionManager.signIn(credentials)).rejects.toMatchObject({ status: 401 });

    expect(requests[0].body).toEqual(credentials);
  });

  test('puts tokens in secure storage only', async () => {
    const { services, sessionManager, store } = await startRuntime();

    await sessionManager.signIn(CREDENTIALS);

    expect(services.secureStorage.items.get('session')).toContain('refresh-token-');
    expect(JSON.stringify([store.getState(), ...services.keyValueStorage.items])).not.toMatch(
      /-token-/,
    );
  });

  test('of an earlier install is cleared from the Keychain', async () => {
    const { services } = await startSignedIn();
    services.keyValueStorage.items.clear();

    const { store } = await startRuntime(services);

    expect(store.getState().session.status).toBe('signedOut');
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('session expiry', () => {
  async function expireWithQueuedClaim() {
    mockApi('post', '/auth/refresh', buildErrorResponse(401, 'invalid_token'));
    const app = await startSignedIn({ tokens: EXPIRED_TOKENS });
    await queueClaim(app.getOutbox(), app.services, 'claim-a');
    await waitFor(() => expect(app.services.secureStorage.items.size).toBe(0));
    return app;
  }

  test('signs the user out and records why', async () => {
    const { store } = await expireWithQueuedClaim();

    expect(store.getState().session).toMatchObject({ status: 'signedOut', hasExpired: true });
  });

  test('keeps a queued claim, which the next sign-in sends', async () => {
    const { sessionManager } = await expireWithQueuedClaim();

    await sessionManager.signIn(CREDENTIALS);

    await waitFor(() => expect(cannedData.claims).toMatchObject([{ status: 'submitted' }]));
  });
});

describe('sign-out', () => {
  test('clears the tokens, the card and every cache', async () => {
    cannedData.claims = [buildClaim({ id: 'claim-a' })];
    const { fetchClaim, fetchProfile, services, sessionManager, store } = await startSignedIn();
    await fetchProfile();
    await fetchClaim('claim-a');
    services.fileStorage.createTemporaryFile('camera photo');
    const personalData = /Aisyah|K7M29QXA|Klinik|-token-/;

    await sessionManager.signOut({ deleteDrafts: false });

    await waitFor(() => expect(getStoredText(services)).not.toMatch(personalData));
    expect(JSON.stringify(store.getState())).not.toMatch(personalData);
    expect(services.imageCache.clear).toHaveBeenCalled();
    expect(services.fileStorage.temporaryFiles.size).toBe(0);
  });

  test('keeps drafts for the same user', async () => {
    const { getOutbox, sessionManager, store } = await startSignedIn();
    await getOutbox().saveDraft('claim-a', buildDraftValues());
    await sessionManager.signOut({ deleteDrafts: false });

    await sessionManager.signIn(CREDENTIALS);

    expect(selectDrafts(store.getState())).toMatchObject([{ id: 'claim-a' }]);
  });

  test('deletes queued claims and their files on request', async () => {
    const { getOutbox, services, sessionManager } = await startSignedIn();
    network.isReachable = false;
    await queueClaim(getOutbox(), services, 'claim-a');

    await sessionManager.signOut({ deleteDrafts: true });

    expect(getStoredText(services)).not.toContain('Klinik');
    expect(services.fileStorage.files.size).toBe(0);
  });

  test('offline keeps only the refresh token, and revokes it on reconnect', async () => {
    const revocations = mockApi('post', '/auth/revoke');
    const { services, sessionManager } = await startSignedIn();
    network.isReachable = false;
    services.connectivity.setState(false);
    await sessionManager.signOut({ deleteDrafts: false });
    await sessionManager.revokePendingToken();
    expect([...services.secureStorage.items.keys()]).toEqual(['pendingRevocationToken']);

    network.isReachable = true;
    services.connectivity.setState(true);

    await waitFor(() => expect(services.secureStorage.items.size).toBe(0));
    expect(revocations).toMatchObject([{ body: { refreshToken: 'refresh-token-user-aisyah' } }]);
  });
});

describe('when one user signs out mid-request and another signs in', () => {
  async function switchUser({ sessionManager }: Awaited<ReturnType<typeof startSignedIn>>) {
    await sessionManager.signOut({ deleteDrafts: false });
    cannedData.profile = OTHER_PROFILE;
    await sessionManager.signIn(CREDENTIALS);
  }

  test.each([
    ['the late response is discarded', buildProfile()],
    ['a late 401 is not retried as the new user', buildErrorResponse(401, 'invalid_token')],
  ])('%s', async (_name, lateResponse) => {
    const response = createDeferred<object>();
    const requests = mockApi('patch', '/me', () => response.promise);
    const app = await startSignedIn();
    const request = { profileUpdateRequest: { pushEnabled: false } };
    const update = app.store.dispatch(api.endpoints.updateProfile.initiate(request));
    await waitFor(() => expect(requests).toHaveLength(1));
    await switchUser(app);

    response.resolve(lateResponse);
    await Promise.all([update, app.fetchClaim('claim-a')]);

    expect(requests).toHaveLength(1);
    expect(app.store.getState().readCache.profile?.data).toEqual(OTHER_PROFILE);
  });

  test('the first user’s claim is neither shown nor sent', async () => {
    const uploadResponse = createDeferred();
    const uploads = mockApi('post', '/claims/:claimId/documents', () => uploadResponse.promise);
    const actions = mockApi('post', '/claims/:claimId/actions');
    const app = await startSignedIn();
    const firstOutbox = app.getOutbox();
    await queueClaim(firstOutbox, app.services, 'claim-a');
    await waitFor(() => expect(uploads).toHaveLength(1));
    await switchUser(app);

    uploadResponse.resolve();
    await Promise.all([firstOutbox.flush(), app.getOutbox().flush()]);

    expect(actions).toEqual([]);
    expect(JSON.stringify(app.store.getState())).not.toContain('claim-a');
  });

  test('a late token refresh does not replace the new user’s tokens', async () => {
    const response = createDeferred<object>();
    const refreshes = mockApi('post', '/auth/refresh', () => response.promise);
    const app = await startSignedIn({ tokens: EXPIRED_TOKENS });
    const refresh = app.sessionManager.getOpenClient()?.getAccessToken();
    await waitFor(() => expect(refreshes).toHaveLength(1));
    await switchUser(app);

    response.resolve({ access_token: 'late', refresh_token: 'late', expires_in: 900 });
    await refresh;

    expect(app.services.secureStorage.items.get('session')).toContain('refresh-token-user-ravi');
  });
});

describe('the biometric lock', () => {
  test('applies at launch once it is enabled', async () => {
    const { services, sessionManager } = await startSignedIn();
    await sessionManager.setBiometricUnlockEnabled(true);

    const { store } = await startRuntime(services);

    expect(store.getState().session.status).toBe('locked');
  });

  test.each([
    { isEnabled: true, elapsedMs: LOCK_TIMEOUT_MS, expectedStatus: 'locked' },
    { isEnabled: true, elapsedMs: 60_000, expectedStatus: 'signedIn' },
    { isEnabled: true, elapsedMs: -3_600_000, expectedStatus: 'locked' },
    { isEnabled: false, elapsedMs: LOCK_TIMEOUT_MS, expectedStatus: 'signedIn' },
  ])(
    'with isEnabled=$isEnabled leaves $expectedStatus after $elapsedMs ms in the background',
    async ({ isEnabled, elapsedMs, expectedStatus }) => {
      enableTimerControl();
      const { services, sessionManager, store } = await startSignedIn();
      await sessionManager.setBiometricUnlockEnabled(isEnabled);
      services.appLifecycle.setState('background');
      jest.setSystemTime(Date.now() + elapsedMs);

      services.appLifecycle.setState('active');

      expect(store.getState().session.status).toBe(expectedStatus);
    },
  );
});

describe('the read cache', () => {
  async function startWithCachedData() {
    cannedData.claims.unshift(buildClaim({ id: 'claim-a' }));
    const app = await startSignedIn();
    await app.fetchProfile();
    await app.fetchClaim('claim-a');
    await app.store.dispatch(api.endpoints.listAllocations.initiate({}));
    await app.store.dispatch(api.endpoints.listClaimPages.initiate({}));
    return app;
  }

  async function restartWithEditedCache(searchText: string, replacement: string) {
    const { services } = await startWithCachedData();
    const { items } = services.keyValueStorage;
    jest
      .spyOn(services.keyValueStorage, 'getItem')
      .mockImplementation(async (key) => items.get(key)?.replace(searchText, replacement) ?? null);
    return (await startRuntime(services)).store.getState().readCache;
  }

  test('serves an offline cold start with an expired access token', async () => {
    const { services } = await startWithCachedData();
    await storeSession(services, cannedData.profile, { tokens: EXPIRED_TOKENS });
    network.isReachable = false;

    const { fetchProfile, store } = await startRuntime(services);
    await fetchProfile();

    expect(store.getState().session.status).toBe('signedIn');
    expect(store.getState().readCache).toMatchObject({
      profile: { data: cannedData.profile, fetchedAt: expect.any(Number) },
      allocations: { data: cannedData.allocations },
      recentClaims: { data: [{ id: 'claim-a' }] },
      openedClaims: [{ data: cannedData.claims[0] }],
    });
  });

  test('holds a submitted claim by the time its draft is removed', async () => {
    const { getOutbox, services, store } = await startWithCachedData();
    mockApi('get', '/claims', buildErrorResponse(500, 'server_error'));

    await queueClaim(getOutbox(), services, 'claim-b');
    await getOutbox().flush();

    expect(store.getState().readCache.recentClaims?.data).toContainEqual(
      expect.objectContaining({ id: 'claim-b', status: 'submitted' }),
    );
  });

  test('evicts the least recently opened claim', async () => {
    const newerClaims = Array.from({ length: MAX_OPENED_CLAIM_COUNT }, () => buildClaim());
    cannedData.claims = [...newerClaims];
    const { fetchClaim, store } = await startWithCachedData();

    await Promise.all(newerClaims.map(({ id }) => fetchClaim(id)));

    const cachedIds = store.getState().readCache.openedClaims.map(({ data }) => data.id);
    expect(new Set(cachedIds)).toEqual(new Set(newerClaims.map(({ id }) => id)));
  });

  test('stores no review data and no coordinates', async () => {
    const { fetchClaim, services, store } = await startWithCachedData();
    cannedData.claims = [buildClaim({ id: 'reviewed-claim', memberId: 'member-ravi' })];
    cannedData.notifications = [
      buildNotification({ audience: 'reviewer', claimId: 'reviewed-claim' }),
    ];
    mockApi('get', '/review-queue', buildPage([buildReviewQueueItem({ id: 'reviewed-claim' })]));
    mockApi('get', '/centres', buildPage([buildCentre()]));

    await Promise.all([
      fetchClaim('reviewed-claim'),
      store.dispatch(api.endpoints.getReviewClaim.initiate({ claimId: 'reviewed-claim' })),
      store.dispatch(api.endpoints.listReviewQueuePages.initiate({})),
      store.dispatch(api.endpoints.listNotificationPages.initiate()),
      store.dispatch(api.endpoints.listCentrePages.initiate({ lat: 3.158, lng: 101.712 })),
    ]);
    await startRuntime(services);

    expect(getStoredText(services)).toContain('claim-a');
    expect(getStoredText(services)).not.toMatch(/reviewed-claim|101\.7/);
  });

  test('is discarded when it belongs to another user', async () => {
    const { services } = await startWithCachedData();
    await storeSession(services, OTHER_PROFILE);

    const { store } = await startRuntime(services);

    expect(store.getState().readCache).toMatchObject({ profile: null, openedClaims: [] });
  });

  test('is discarded when it has another version', async () => {
    const readCache = await restartWithEditedCache('{\\"version\\":1,', '{\\"version\\":99,');

    expect(readCache).toMatchObject({ profile: null, allocations: null });
  });

  test('loses only the part that fails its schema', async () => {
    const readCache = await restartWithEditedCache('limitSen', 'renamedField');

    expect(readCache).toMatchObject({ profile: { data: cannedData.profile }, allocations: null });
  });
});
