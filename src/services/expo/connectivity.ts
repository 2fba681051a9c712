import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '~/services/Connectivity';

/**
 * Reports only whether the device has a network; the app's own requests show whether the server
 * answers. NetInfo's `isInternetReachable` polls a third party on iOS, and on Android it is false
 * on an intranet that reaches the server, whatever `useNativeReachability` is set to.
 */
export function createConnectivity(): Connectivity {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      // `isConnected` is null until it is known.
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

    async refresh() {
      await NetInfo.refresh();
    },
  };
}
