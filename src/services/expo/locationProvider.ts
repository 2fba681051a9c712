import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider, PositionResult } from '~/services/LocationProvider';

import { createPermissionRequester } from './createPermissionRequester';

const POSITION_TIMEOUT_MS = 12_000;
const LAST_POSITION_MAX_AGE_MS = 60_000;
// Android's accuracy dialog pauses the app, and each resume reads the position again, so a user
// who declines the dialog would get it again without end.
const POSITION_OPTIONS = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };

/** Three decimals are about 110 m: enough to sort centres, too coarse to identify a house. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

async function readPosition(): Promise<PositionResult> {
  if (!(await hasServicesEnabledAsync())) return { status: 'servicesOff' };
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS })) ??
    (await getCurrentPositionAsync(POSITION_OPTIONS));
  return {
    status: 'found',
    coordinates: { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) },
  };
}

export const locationProvider: LocationProvider = {
  ...createPermissionRequester(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),

  // getCurrentPositionAsync has no timeout of its own.
  getPosition: () =>
    new Promise((resolve) => {
      const resolveUnavailable = (): void => resolve({ status: 'unavailable' });
      const timer = setTimeout(resolveUnavailable, POSITION_TIMEOUT_MS);
      void readPosition()
        .then(resolve, resolveUnavailable)
        .finally(() => clearTimeout(timer));
    }),
};
