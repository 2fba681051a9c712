import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherProtection } from '~/services/AppSwitcherProtection';

const MAX_BLUR_INTENSITY = 1;

// Android takes its snapshot before JavaScript can react, so FLAG_SECURE stays set while in use.
const androidProtection: AppSwitcherProtection = {
  enable: () => preventScreenCaptureAsync(),
  // The call rejects once the activity is destroyed, and its window's flag is then gone too.
  disable: () => allowScreenCaptureAsync().catch(() => undefined),
};

const iosProtection: AppSwitcherProtection = {
  enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  disable: () => disableAppSwitcherProtectionAsync(),
};

export const appSwitcherProtection = Platform.OS === 'android' ? androidProtection : iosProtection;
