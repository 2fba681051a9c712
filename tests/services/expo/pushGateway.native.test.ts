import { setImmediate as flushPromises } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from '~/services/expo/pushGateway';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const PUSH_DATA = { claimId: '0b0e2f6c-7c1d-4d0a-9a55-0e8d1f3b2a41', audience: 'member' };

function buildNotification(data: object, identifier = 'push-1') {
  return { request: { identifier, content: { data } } };
}

async function subscribeHandler() {
  const handler = jest.fn();
  createPushGateway().onMessage(handler);
  await flushPromises();
  return handler;
}

async function tapPush(identifier: string) {
  await native.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: buildNotification(PUSH_DATA, identifier),
  });
}

function mockUnhandledTap() {
  native.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(PUSH_DATA),
  });
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  native.getLastNotificationResponse.mockReturnValue(null);
  await AsyncStorage.clear();
});

test("register resolves to the device's native token", async () => {
  expect(await createPushGateway().register()).toBe('native-token');
});

test('the notification channel is created on Android only', async () => {
  await createPushGateway().setChannelName('Claims');

  const expectedCalls =
    Platform.OS === 'android' ? [['claims', { name: 'Claims', importance: 6 }]] : [];
  expect(native.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test('a push received in the foreground is delivered as not opened', async () => {
  const handler = await subscribeHandler();

  native.addNotificationReceivedListener.mock.lastCall[0](buildNotification(PUSH_DATA));

  expect(handler).toHaveBeenCalledWith({ ...PUSH_DATA, isOpened: false });
});

test('a tapped push is delivered as opened', async () => {
  const handler = await subscribeHandler();

  await tapPush('push-1');

  expect(handler).toHaveBeenCalledWith({ ...PUSH_DATA, isOpened: true });
});

test('the tap that launched the app reaches the first subscriber only', async () => {
  mockUnhandledTap();

  const handlers = [await subscribeHandler(), await subscribeHandler()];

  expect(handlers.map((handler) => handler.mock.calls.length)).toEqual([1, 0]);
});

test('dismissAll discards an unhandled tap', async () => {
  mockUnhandledTap();

  await createPushGateway().dismissAll();

  expect(await subscribeHandler()).not.toHaveBeenCalled();
});

test('a push without a valid claim id is ignored', async () => {
  const handler = await subscribeHandler();

  native.addNotificationReceivedListener.mock.lastCall[0](
    buildNotification({ ...PUSH_DATA, claimId: '../me' }),
  );

  expect(handler).not.toHaveBeenCalled();
});

test('a tap is delivered when its id cannot be stored', async () => {
  const handler = await subscribeHandler();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await tapPush('push-1');

  expect(handler).toHaveBeenCalledTimes(1);
});

test('taps on two pushes about one claim are both delivered', async () => {
  const handler = await subscribeHandler();
  await tapPush('push-1');

  await tapPush('push-2');

  expect(handler).toHaveBeenCalledTimes(2);
});

describe('a launch tap that the system replays is ignored', () => {
  test('after later taps', async () => {
    mockUnhandledTap();
    await subscribeHandler();
    await tapPush('push-2');

    mockUnhandledTap();

    expect(await subscribeHandler()).not.toHaveBeenCalled();
  });

  test('after dismissAll discarded it', async () => {
    mockUnhandledTap();
    await createPushGateway().dismissAll();

    mockUnhandledTap();

    expect(await subscribeHandler()).not.toHaveBeenCalled();
  });
});
