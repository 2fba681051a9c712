import type { AppServices } from '~/services/AppServices';
import type { SecureStorage } from '~/services/KeyValueStorage';

import { BrowserCalendar } from './BrowserCalendar';
import { createBrowserFileStorage } from './createBrowserFileStorage';
import { createBrowserFileUploader } from './createBrowserFileUploader';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

/** Stand-ins for the device capabilities that a browser lacks. */
export async function createBrowserStandIns(): Promise<Partial<AppServices>> {
  const fileStorage = await createBrowserFileStorage();
  return {
    appSwitcherProtection: { enable: async () => undefined, disable: async () => undefined },
    biometrics: {
      getEnrolledKind: async () => 'fingerprint',
      authenticate: async ({ message }) => confirm(message),
    },
    datePicker: { presentation: 'inline', Calendar: BrowserCalendar },
    fileStorage,
    fileUploader: createBrowserFileUploader(fileStorage),
    screenBrightness: { maximize: async () => undefined, restore: async () => undefined },
    secureStorage,
  };
}
