import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '~/services/expo/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createConnectivity('http://127.0.0.1:9');
const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

test("reachability is checked against the app's own server", () => {
  expect(configuration.reachabilityUrl).toBe('http://127.0.0.1:9/health');
});

test.each([
  ['application/json', true],
  ['text/html', false],
])('a 200 response of type %s has isReachable=%s', async (contentType, isReachable) => {
  const response = new Response('', { headers: { 'Content-Type': contentType } });

  expect(await configuration.reachabilityTest(response)).toBe(isReachable);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j has isOnline=%s', (state, isOnline) => {
  const listener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockImplementation((emitState) => emitState(state));

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
