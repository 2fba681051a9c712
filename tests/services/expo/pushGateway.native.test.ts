import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from '~/services/expo/pushGateway';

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

function buildNotification(data: object) {
  return { request: { content: { data } } };
}

function subscribeHandler() {
  const handler = jest.fn();
  createPushGateway().onMessage(handler);
  return handler;
}

function mockUnhandledTap() {
  native.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(PUSH_DATA),
  });
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => jest.resetAllMocks());

test("register resolves to the device's native token", async () => {
  expect(await createPushGateway().register()).toBe('native-token');
});

test('the notification channel is created on Android only', async () => {
  await createPushGateway().setChannelName('Claims');

  const expectedCalls =
    Platform.OS === 'android' ? [['claims', { name: 'Claims', importance: 6 }]] : [];
  expect(native.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test('a push received in the foreground is delivered as not opened', () => {
  const handler = subscribeHandler();

  native.addNotificationReceivedListener.mock.lastCall[0](buildNotification(PUSH_DATA));

  expect(handler).toHaveBeenCalledWith({ ...PUSH_DATA, isOpened: false });
});

test('a tapped push is delivered as opened', () => {
  const handler = subscribeHandler();

  native.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: buildNotification(PUSH_DATA),
  });

  expect(handler).toHaveBeenCalledWith({ ...PUSH_DATA, isOpened: true });
});

test('the tap that launched the app reaches the first subscriber only', () => {
  mockUnhandledTap();

  const handlers = [subscribeHandler(), subscribeHandler()];

  expect(handlers.map((handler) => handler.mock.calls.length)).toEqual([1, 0]);
});

test('dismissAll discards an unhandled tap', async () => {
  mockUnhandledTap();

  await createPushGateway().dismissAll();

  expect(subscribeHandler()).not.toHaveBeenCalled();
});

test('a push without a valid claim id is ignored', () => {
  const handler = subscribeHandler();

  native.addNotificationReceivedListener.mock.lastCall[0](
    buildNotification({ ...PUSH_DATA, claimId: '../me' }),
  );

  expect(handler).not.toHaveBeenCalled();
});
