import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '~/hooks/store';
import { useServices } from '~/hooks/useServices';
import type { PermissionState } from '~/services/types';
import { pushPermissionChanged } from '~/store/slices/pushSlice';

interface PushPermission {
  /** `null` until the device has been asked. */
  permission: PermissionState | null;
  /** Whether a request would show the system prompt. */
  canRequestPermission: boolean;
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermission {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const permission = useAppSelector((state) => state.push.permission);

  const requestPermission = useCallback(async () => {
    dispatch(pushPermissionChanged(await pushGateway.requestPermission()));
  }, [dispatch, pushGateway]);

  const canRequestPermission = permission === 'undetermined' || permission === 'denied';
  return { permission, canRequestPermission, requestPermission };
}
