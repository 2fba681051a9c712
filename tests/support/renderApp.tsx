import { act, render, screen } from '@testing-library/react-native';

import { App } from '~/App';

import { cannedData, network } from './cannedApi';
import { createFakeServices, type FakeServices } from './createFakeServices';
import './FakeWebSocket';
import { storeSession } from './storeSession';
import type { CannedData } from '../../dev/cannedApi/handlers';

export interface RenderOptions extends Partial<CannedData> {
  services?: FakeServices;
  isSignedIn?: boolean;
  isBiometricUnlockEnabled?: boolean;
}

// Responses arrive between a test's steps, as on a device, and tests wait for their results with
// `findBy` and `waitFor`. React's act check assumes that the test itself causes every update.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await act(async () => {});
}

/** Launches the whole app against the canned API. Await a `findBy` query for its first data. */
export async function renderApp({
  services = createFakeServices(),
  isSignedIn = true,
  isBiometricUnlockEnabled = false,
  ...data
}: RenderOptions = {}) {
  Object.assign(cannedData, data);
  if (isSignedIn) await storeSession(services, cannedData.profile, { isBiometricUnlockEnabled });
  await launchApp(services);
  return { services };
}

/** Ends the app and launches it again with only what it has stored. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

/** Changes both the network and what the device reports about it. */
export async function setOnline(services: FakeServices, isOnline: boolean) {
  network.isReachable = isOnline;
  await act(async () => services.connectivity.setState(isOnline));
}
