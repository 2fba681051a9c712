import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { AppServices } from '~/services/AppServices';
import type { PushGateway } from '~/services/PushGateway';

import { appLifecycle } from './appLifecycle';
import { appSwitcherProtection } from './appSwitcherProtection';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { fileUploader } from './fileUploader';
import { imageCache } from './imageCache';
import { imageEncoder } from './imageEncoder';
import { linkOpener } from './linkOpener';
import { locationProvider } from './locationProvider';
import { createScreenBrightness } from './screenBrightness';
import { secureStorage } from './secureStorage';

interface ExpoServicesOptions {
  apiUrl: string;
  sentryDsn?: string;
  pushGateway: PushGateway;
}

export function createExpoServices(options: ExpoServicesOptions): AppServices {
  const appVersion = Constants.expoConfig?.version ?? '';

  return {
    apiUrl: options.apiUrl.replace(/\/+$/, ''),
    appVersion,
    deviceLanguageCode: getLocales()[0].languageCode,
    createUuid: randomUUID,
    appLifecycle,
    appSwitcherProtection,
    biometrics,
    camera,
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(options.sentryDsn, appVersion),
    datePicker,
    filePicker,
    fileStorage,
    fileUploader,
    imageCache,
    imageEncoder,
    keyValueStorage: AsyncStorage,
    linkOpener,
    locationProvider,
    pushGateway: options.pushGateway,
    screenBrightness: createScreenBrightness(),
    secureStorage,
  };
}
