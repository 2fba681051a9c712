import { api } from '~/store/api/api';
import { AppRuntime } from '~/store/AppRuntime';
import type { StoredSession } from '~/store/session/SessionStorage';

import { buildProfile, cannedData, FIXTURE_PASSWORD } from '../support/cannedApi';
import { createFakeServices, type FakeServices } from '../support/createFakeServices';
import { storeSession } from '../support/storeSession';

export const CREDENTIALS = { username: 'S10482', password: FIXTURE_PASSWORD };
export const OTHER_PROFILE = buildProfile({ id: 'user-ravi', name: 'Ravi a/l Muthu' });

export const EXPIRED_TOKENS = {
  accessToken: 'expired',
  refreshToken: 'old-refresh-token',
  expiresAt: 0,
};

const UNFAKED_APIS = ['nextTick', 'queueMicrotask', 'setImmediate'] as const;

let runningRuntime: AppRuntime | undefined;

afterEach(() => {
  runningRuntime?.stop();
  runningRuntime = undefined;
  jest.useRealTimers();
});

/** Timers advance with real time, which msw needs, and a test can also advance them further. */
export function enableTimerControl() {
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: [...UNFAKED_APIS] });
}

/** Requests still complete, and no timer fires unless the test advances it. */
export function freezeTimers() {
  jest.useFakeTimers({ doNotFake: [...UNFAKED_APIS] });
}

/** Launches the store without React. A second call in one test is a restart. */
export async function startRuntime(services: FakeServices = createFakeServices()) {
  runningRuntime?.stop();
  const runtime = new AppRuntime(services);
  runningRuntime = runtime;
  await runtime.start();

  const { store, sessionManager } = runtime;
  return {
    services,
    store,
    sessionManager,
    getOutbox() {
      if (!sessionManager.userSession) throw new Error('getOutbox requires a session');
      return sessionManager.userSession.outbox;
    },
    fetchProfile: () =>
      store.dispatch(api.endpoints.getProfile.initiate(undefined, { forceRefetch: true })),
    fetchClaim: (claimId: string) => store.dispatch(api.endpoints.getClaim.initiate({ claimId })),
  };
}

export async function startSignedIn(overrides: Partial<StoredSession> = {}) {
  const services = createFakeServices();
  await storeSession(services, cannedData.profile, overrides);
  return startRuntime(services);
}

export function getStoredText({ keyValueStorage, secureStorage }: FakeServices) {
  return JSON.stringify([...keyValueStorage.items, ...secureStorage.items]);
}
