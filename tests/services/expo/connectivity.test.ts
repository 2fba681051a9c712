import { NativeModules } from 'react-native';

import { createConnectivity } from '~/services/expo/connectivity';

// NetInfo's own JavaScript, which decides what is requested, runs on jest-expo's native mock.
const nativeModule = NativeModules.RNCNetInfo;
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));

async function readIsOnline(nativeState: object) {
  nativeModule.getCurrentState.mockResolvedValue(nativeState);
  const connectivity = createConnectivity();
  await connectivity.refresh();
  return new Promise((resolve) => connectivity.subscribe(resolve));
}

test('a state without native reachability causes no request', async () => {
  await readIsOnline({ isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the native state %j has isOnline=%s', async (nativeState, isOnline) => {
  expect(await readIsOnline(nativeState)).toBe(isOnline);
});
