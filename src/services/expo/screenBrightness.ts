import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { ScreenBrightness } from '~/services/ScreenBrightness';
import { createMutex } from '~/utils/createMutex';

export function createScreenBrightness(): ScreenBrightness {
  let originalBrightness: number | null = null;
  const runExclusively = createMutex();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    // The card is usable at any brightness, so a failure is not worth showing.
    return runExclusively(operation).catch(() => undefined);
  }

  async function maximizeBrightness(): Promise<void> {
    // Android needs no saved value, and its read throws when a system setting is absent.
    if (Platform.OS !== 'android') originalBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }

  async function restoreBrightness(): Promise<void> {
    // On Android, setting a value would keep overriding the system's adaptive brightness.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else if (originalBrightness !== null) await setBrightnessAsync(originalBrightness);
    originalBrightness = null;
  }

  return {
    maximize: () => enqueueOperation(maximizeBrightness),
    restore: () => enqueueOperation(restoreBrightness),
  };
}
