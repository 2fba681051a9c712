import { api } from '~/store/api/api';
import { AppRuntime } from '~/store/AppRuntime';
import type { StoredSession } from '~/store/session/SessionStorage';

import { buildProfile, cannedData, FIXTURE_PASSWORD } from '../support/cannedApi';
import { createFakeServices, type FakeServices } from '../support/createFakeServices';
import { queueClaim } from '../support/drafts';
import { storeSession } from '../support/storeSession';

export const CREDENTIALS = { username: 'S10482', password: FIXTURE_PASSWORD };
export const OTHER_PROFILE = buildProfile({ id: 'user-ravi', name: 'Ravi a/l Muthu' });

export const EXPIRED_TOKENS = {
  accessToken: 'expired',
  refreshToken: 'old-refresh-token',
  expiresAt: 0,
};

export type TestRuntime = Awaited<ReturnType<typeof startRuntime>>;

let runningRuntime: AppRuntime | undefined;

afterEach(() => {
  runningRuntime?.stop();
  runningRuntime = undefined;
});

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

/** Advances the clock during the launch, which repeats a failed Keychain read after a delay. */
export async function startRuntimeWithReadRetry(services: FakeServices) {
  const [app] = await Promise.all([startRuntime(services), jest.advanceTimersByTimeAsync(1_000)]);
  return app;
}

export async function startSignedInRuntime(overrides: Partial<StoredSession> = {}) {
  const services = createFakeServices();
  await storeSession(services, cannedData.profile, overrides);
  return startRuntime(services);
}

export async function queueAndSendClaim(app: TestRuntime) {
  await queueClaim(app.getOutbox(), app.services, 'claim-a');
  await app.getOutbox().flush();
}
