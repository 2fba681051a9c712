import type { AppServices } from '~/services/AppServices';
import type { Unsubscribe } from '~/services/types';

import { sendRequest } from './api/sendRequest';
import type { AppStore } from './createStore';
import { connectivityChanged } from './slices/connectivitySlice';

export const PROBE_INTERVAL_MS = 15_000;

/** Calls `runSync` on reconnect and whenever the app returns from the background. */
export function startSyncTriggers(
  { apiUrl, appLifecycle, connectivity }: AppServices,
  store: AppStore,
  runSync: () => void,
): Unsubscribe {
  let wasInBackground = appLifecycle.getState() === 'background';

  function isAwaitingReconnect(): boolean {
    const { isOnline, isSyncDue } = store.getState().connectivity;
    return !isOnline || isSyncDue;
  }

  function handleConnectivity(isConnected: boolean): void {
    const hasReconnected = isConnected && isAwaitingReconnect();
    store.dispatch(connectivityChanged(isConnected));
    if (hasReconnected) runSync();
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(handleConnectivity);

  const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active' || !wasInBackground) return;
    wasInBackground = false;
    void connectivity.refresh();
    runSync();
  });

  // The device reports no change when the server or a captive portal starts to answer.
  const probeTimer = setInterval(async () => {
    if (!isAwaitingReconnect() || wasInBackground) return;
    const { error } = await sendRequest(apiUrl, { url: '/health' });
    if (!error) handleConnectivity(true);
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromLifecycle();
    clearInterval(probeTimer);
  };
}
