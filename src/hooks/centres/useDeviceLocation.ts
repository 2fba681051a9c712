import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';
import { useServices } from '~/hooks/useServices';
import type { PositionResult } from '~/services/LocationProvider';
import type { PermissionState } from '~/services/types';
import { MINUTE_MS } from '~/utils/dates';

export type DeviceLocation =
  PositionResult | { status: 'locating' | Exclude<PermissionState, 'granted'> };

/** Returning from a call or the maps app within this time keeps the list where it was. */
const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

/**
 * Reads the position whenever the calling screen becomes visible, without prompting; only
 * `requestLocation` prompts. The position lives in component state, so it is never persisted.
 */
export function useDeviceLocation(): { location: DeviceLocation; requestLocation: () => void } {
  const { locationProvider } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [location, setLocation] = useState<DeviceLocation>({ status: 'locating' });
  const latestAttemptRef = useRef(0);
  const positionExpiresAtRef = useRef(0);

  const updateLocation = useCallback(
    (pendingPermission: Promise<PermissionState>) => {
      const attempt = ++latestAttemptRef.current;

      function applyIfLatest(nextLocation: DeviceLocation) {
        if (attempt !== latestAttemptRef.current) return;
        positionExpiresAtRef.current =
          nextLocation.status === 'found' ? Date.now() + POSITION_MAX_AGE_MS : 0;
        setLocation(nextLocation);
      }

      async function readLocation(): Promise<DeviceLocation> {
        const permission = await pendingPermission;
        if (permission !== 'granted') return { status: permission };
        applyIfLatest({ status: 'locating' });
        return locationProvider.getPosition();
      }

      readLocation().then(applyIfLatest, () => applyIfLatest({ status: 'unavailable' }));
    },
    [locationProvider],
  );

  useEffect(() => {
    if (isScreenVisible && Date.now() >= positionExpiresAtRef.current) {
      updateLocation(locationProvider.getPermission());
    }
  }, [isScreenVisible, locationProvider, updateLocation]);

  return { location, requestLocation: () => updateLocation(locationProvider.requestPermission()) };
}
