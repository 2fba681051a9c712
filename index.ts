import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '~/App';
import { createExpoServices } from '~/services/expo/createExpoServices';
import { createPushGateway } from '~/services/expo/pushGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set; build with the server's base URL");

const services = createExpoServices({
  apiUrl,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  pushGateway: createPushGateway(),
});

registerRootComponent(() => createElement(App, { services }));
