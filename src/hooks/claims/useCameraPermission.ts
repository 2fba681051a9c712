import { useEffect, useState } from 'react';

import { useServices } from '~/hooks/useServices';
import type { PermissionState } from '~/services/types';

interface CameraPermission {
  permission: PermissionState;
  requestPermission: () => Promise<void>;
}

/** Asks on mount, and reads the permission again when the member returns from the settings. */
export function useCameraPermission(): CameraPermission {
  const { appLifecycle, camera } = useServices();
  const [permission, setPermission] = useState<PermissionState>('undetermined');

  useEffect(() => {
    void camera.requestPermission().then(setPermission);
    return appLifecycle.subscribe((state) => {
      if (state === 'active') void camera.getPermission().then(setPermission);
    });
  }, [appLifecycle, camera]);

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
