import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '~/App';
import type { AppServices } from '~/services/AppServices';
import { createExpoServices } from '~/services/expo/createExpoServices';

import { createBrowserStandIns } from './browser/createBrowserStandIns';
import { FakePushGateway } from './FakePushGateway';

const isBrowser = Platform.OS === 'web';

/** The API runs on the host that served this bundle; a static export shares its port too. */
function getApiUrl(): string {
  const bundleUrl = new URL(isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`);
  return `http://${bundleUrl.hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT || bundleUrl.port}`;
}

function registerApp(services: AppServices): void {
  registerRootComponent(() => createElement(App, { services }));
}

const pushGateway = new FakePushGateway();
const deviceServices = createExpoServices({ apiUrl: getApiUrl(), pushGateway });
// Lets the debugger's console and the browser tests emit a push or override a location result.
Object.assign(globalThis, { pushGateway, locationProvider: deviceServices.locationProvider });

if (isBrowser) {
  void createBrowserStandIns().then((standIns) => registerApp({ ...deviceServices, ...standIns }));
} else {
  registerApp(deviceServices);
}
