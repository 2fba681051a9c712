import * as Location from 'expo-location';

import { locationProvider } from '~/services/expo/locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  hasServicesEnabledAsync: jest.fn(async () => true),
}));

const native = jest.mocked(Location);

beforeEach(() => {
  native.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 3.15791, longitude: 101.71163 },
  });
});

test('coordinates are rounded to three decimals', async () => {
  expect(await locationProvider.getPosition()).toEqual({
    status: 'found',
    coordinates: { lat: 3.158, lng: 101.712 },
  });
});

test("reading the position does not open Android's accuracy dialog", async () => {
  await locationProvider.getPosition();

  expect(native.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('disabled location services are reported', async () => {
  native.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await locationProvider.getPosition()).toEqual({ status: 'servicesOff' });
});

test('a position that never arrives times out', async () => {
  native.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = locationProvider.getPosition();
  jest.runAllTimers();

  expect(await result).toEqual({ status: 'unavailable' });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedState) => {
  native.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await locationProvider.getPermission()).toBe(expectedState);
});
