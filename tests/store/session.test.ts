import { waitFor } from '@testing-library/react-native';

import { api } from '~/store/api/api';
import { LOCK_TIMEOUT_MS } from '~/store/session/startLockTimer';
import { selectDrafts } from '~/store/slices/draftsSlice';

import {
  enableTimerControl,
  EXPIRED_TOKENS,
  getStoredText,
  startRuntime,
  startSignedIn,
} from './startRuntime';
import {
  buildClaim,
  buildErrorResponse,
  buildProfile,
  cannedData,
  FIXTURE_PASSWORD,
  mockApi,
  network,
} from '../support/cannedApi';
import { createDeferred } from '../support/createDeferred';
import { buildDraftValues, queueClaim } from '../support/drafts';

const CREDENTIALS = { username: 'S10482', password: FIXTURE_PASSWORD };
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
