import { useCallback } from 'react';

import type { PermissionState } from '~/services/types';
import { pushPermissionChanged } from '~/store/slices/pushSlice';

import { useAppDispatch, useAppSelector } from './store';
import { useServices } from './useServices';

interface PushPermission {
  /** `null` until the device has been asked. */
  permission: PermissionState | null;
  requestPermission: () => Promise<PermissionState>;
}

export function usePushPermission(): PushPermission {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const permission = useAppSelector((state) => state.push.permission);

  const requestPermission = useCallback(async () => {
    const answer = await pushGateway.requestPermission();
    dispatch(pushPermissionChanged(answer));
    return answer;
  }, [dispatch, pushGateway]);

  return { permission, requestPermission };
}
