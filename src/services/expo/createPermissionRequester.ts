import type { PermissionResponse } from 'expo';

import type { PermissionRequester, PermissionState } from '~/services/types';

function getPermissionState({ granted, canAskAgain, status }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export function createPermissionRequester(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionRequester {
  return {
    getPermission: async () => getPermissionState(await getResponse()),
    requestPermission: async () => getPermissionState(await requestResponse()),
  };
}
