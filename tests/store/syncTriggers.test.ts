import { waitFor } from '@testing-library/react-native';

import { PROBE_INTERVAL_MS } from '~/store/startSyncTriggers';

import { queueAndSendClaim, startSignedInRuntime, type TestRuntime } from './startRuntime';
import {
  buildClaim,
  cannedData,
  mockApi,
  network,
  type RecordedRequest,
} from '../support/cannedApi';
import { createDeferred } from '../support/createDeferred';

test.each<[string, (app: TestRuntime) => unknown]>([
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
  const submit = createDeferred<RecordedRequest>();
  mockApi('post', '/claims/:claimId/actions', submit.resolve);
  const app = await startSignedInRuntime();
  network.isReachable = false;
  app.services.connectivity.setState(false);
  await queueAndSendClaim(app);
  network.isReachable = true;

  triggerSend(app);

  expect((await submit.promise).body).toEqual({ action: 'submit', version: 1 });
});

test('the app leaves the offline state when the server answers the probe', async () => {
  const { fetchProfile, store } = await startSignedInRuntime();
  network.isReachable = false;
  await fetchProfile();
  expect(store.getState().connectivity.isOnline).toBe(false);
  network.isReachable = true;

  jest.advanceTimersByTime(PROBE_INTERVAL_MS);

  await waitFor(() => expect(store.getState().readCache.profile).not.toBeNull());
  expect(store.getState().connectivity.isOnline).toBe(true);
});

test('a failed request is repeated although a later request succeeds', async () => {
  cannedData.claims = [buildClaim({ id: 'claim-a' })];
  const { fetchClaim, fetchProfile, store } = await startSignedInRuntime();
  network.isReachable = false;
  await fetchProfile();
  network.isReachable = true;
  await fetchClaim('claim-a');

  jest.advanceTimersByTime(PROBE_INTERVAL_MS);

  await waitFor(() => expect(store.getState().readCache.profile).not.toBeNull());
});
