import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createMutex } from '~/utils/createMutex';
import { parseJson } from '~/utils/parseJson';

const STORAGE_KEY = 'tappedPushIds';
const MAX_TAPPED_PUSH_COUNT = 200;

const runExclusively = createMutex();

async function readTappedPushIds(): Promise<string[]> {
  const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return parseJson(text ?? '[]', z.array(z.string())) ?? [];
}

/**
 * Android restores an ended process with the intent that launched it, which expo-notifications
 * reports as a new tap. Never rejects, so a storage error drops no tap.
 */
export function recordPushTap(pushId: string): Promise<{ isReplay: boolean }> {
  return runExclusively(async () => {
    const storedIds = await readTappedPushIds();
    const recentIds = [...new Set([pushId, ...storedIds])].slice(0, MAX_TAPPED_PUSH_COUNT);
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(recentIds)).catch(() => undefined);
    return { isReplay: storedIds.includes(pushId) };
  });
}
