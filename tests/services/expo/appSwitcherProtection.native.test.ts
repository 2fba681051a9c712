import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcherProtection } from '~/services/expo/appSwitcherProtection';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

const isAndroid = Platform.OS === 'android';

function listNativeCalls() {
  return Object.entries(ScreenCapture).flatMap(([name, value]) =>
    jest.isMockFunction(value) ? value.mock.calls.map((args) => [name, ...args]) : [],
  );
}

beforeEach(() => jest.clearAllMocks());

test('enable secures the window on Android, and sets the strongest blur on iOS', async () => {
  await appSwitcherProtection.enable();

  expect(listNativeCalls()).toEqual([
    isAndroid ? ['preventScreenCaptureAsync'] : ['enableAppSwitcherProtectionAsync', 1],
  ]);
});

test('disable reverses the protection of the same platform', async () => {
  await appSwitcherProtection.disable();

  expect(listNativeCalls()).toEqual([
    [isAndroid ? 'allowScreenCaptureAsync' : 'disableAppSwitcherProtectionAsync'],
  ]);
});
