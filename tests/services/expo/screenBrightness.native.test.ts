import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { createScreenBrightness } from '~/services/expo/screenBrightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const SYSTEM_BRIGHTNESS = 0.3;
let brightness: number;

beforeEach(() => {
  jest.clearAllMocks();
  brightness = SYSTEM_BRIGHTNESS;
  const native = jest.mocked(Brightness);
  native.getBrightnessAsync.mockImplementation(async () => brightness);
  native.setBrightnessAsync.mockImplementation(async (value) => void (brightness = value));
  native.restoreSystemBrightnessAsync.mockImplementation(
    async () => void (brightness = SYSTEM_BRIGHTNESS),
  );
});

test('maximize sets full brightness', async () => {
  await createScreenBrightness().maximize();

  expect(brightness).toBe(1);
});

test('maximize reads the original brightness on iOS only', async () => {
  await createScreenBrightness().maximize();

  expect(Brightness.getBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('restore returns to the original brightness after overlapping calls to maximize', async () => {
  const screenBrightness = createScreenBrightness();

  await Promise.all([
    screenBrightness.maximize(),
    screenBrightness.maximize(),
    screenBrightness.restore(),
  ]);

  expect(brightness).toBe(SYSTEM_BRIGHTNESS);
});

test('restore hands control back to the system on Android only', async () => {
  const screenBrightness = createScreenBrightness();
  await screenBrightness.maximize();

  await screenBrightness.restore();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('a native failure does not block the next call', async () => {
  const screenBrightness = createScreenBrightness();
  jest.mocked(Brightness.setBrightnessAsync).mockRejectedValueOnce(new Error('No activity'));
  await screenBrightness.maximize();

  await screenBrightness.maximize();

  expect(brightness).toBe(1);
});
