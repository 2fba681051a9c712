import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '~/services/Connectivity';

/** A captive portal also answers 200, but with HTML. */
async function isApiResponse(response: Response): Promise<boolean> {
  return response.headers.get('Content-Type')?.startsWith('application/json') ?? false;
}

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    // The default URL belongs to a third party.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: isApiResponse,
    // Android's own check fails on an intranet that reaches the server but not the internet.
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      // Both fields are null until they are known.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),

    async refresh() {
      await NetInfo.refresh();
    },
  };
}
