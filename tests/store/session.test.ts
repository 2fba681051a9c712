import { waitFor } from '@testing-library/react-native';

import { LOCK_TIMEOUT_MS } from '~/store/session/startLockTimer';

import {
  CREDENTIALS,
  EXPIRED_TOKENS,
  OTHER_PROFILE,
  startRuntime,
  startRuntimeWithReadRetry,
  startSignedInRuntime,
} from './startRuntime';
import { buildErrorResponse, buildProfile, cannedData, mockApi } from '../support/cannedApi';
import { queueClaim } from '../support/drafts';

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
    const { services } = await startSignedInRuntime();
    services.keyValueStorage.items.clear();

    const { store } = await startRuntime(services);

    expect(store.getState().session.status).toBe('signedOut');
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('a Keychain read that fails at launch', () => {
  const KEYCHAIN_ERROR = new Error('User interaction is not allowed');

  test('is repeated', async () => {
    const { services } = await startSignedInRuntime();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(KEYCHAIN_ERROR);

    const { store } = await startRuntimeWithReadRetry(services);

    expect(store.getState().session.status).toBe('signedIn');
  });

  test('leaves the session and the member card for the next launch', async () => {
    const { fetchProfile, services } = await startSignedInRuntime();
    await fetchProfile();
    const getItem = jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(KEYCHAIN_ERROR);
    await startRuntimeWithReadRetry(services);
    getItem.mockRestore();

    const { store } = await startRuntime(services);

    expect(store.getState()).toMatchObject({
      session: { status: 'signedIn' },
      readCache: { profile: { data: cannedData.profile } },
    });
  });
});

describe('session expiry', () => {
  async function expireSessionWithQueuedClaim() {
    mockApi('post', '/auth/refresh', buildErrorResponse(401, 'invalid_token'));
    const app = await startSignedInRuntime({ tokens: EXPIRED_TOKENS });
    await queueClaim(app.getOutbox(), app.services, 'claim-a');
    await waitFor(() => expect(app.services.secureStorage.items.size).toBe(0));
    return app;
  }

  test('signs the user out and records why', async () => {
    const { store } = await expireSessionWithQueuedClaim();

    expect(store.getState().session).toMatchObject({ status: 'signedOut', hasExpired: true });
  });

  test.each([
    { user: 'the same user', profile: buildProfile(), expectedCount: 1 },
    { user: 'another user', profile: OTHER_PROFILE, expectedCount: 0 },
  ])('delivers $expectedCount earlier push taps to $user', async ({ profile, expectedCount }) => {
    const { services, sessionManager } = await expireSessionWithQueuedClaim();
    services.pushGateway.emitMessage({ claimId: 'claim-b', audience: 'member', isOpened: true });
    cannedData.profile = profile;
    await sessionManager.signIn(CREDENTIALS);
    const handleMessage = jest.fn();

    services.pushGateway.onMessage(handleMessage);

    expect(handleMessage).toHaveBeenCalledTimes(expectedCount);
  });

  test('keeps a queued claim, which the next sign-in sends', async () => {
    const { sessionManager } = await expireSessionWithQueuedClaim();

    await sessionManager.signIn(CREDENTIALS);

    await waitFor(() => expect(cannedData.claims).toMatchObject([{ status: 'submitted' }]));
  });
});

describe('the biometric lock', () => {
  test('applies at launch once it is enabled', async () => {
    const { services, sessionManager } = await startSignedInRuntime();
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
      const { services, sessionManager, store } = await startSignedInRuntime();
      await sessionManager.setBiometricUnlockEnabled(isEnabled);
      services.appLifecycle.setState('background');
      jest.setSystemTime(Date.now() + elapsedMs);

      services.appLifecycle.setState('active');

      expect(store.getState().session.status).toBe(expectedStatus);
    },
  );
});
