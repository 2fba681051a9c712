import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import { Platform } from 'react-native';

import type { CrashReporter } from '~/services/CrashReporter';

/** Copies an allow list of fields. An error's message is omitted because it can quote user data. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));

  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: exceptions },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}

export function createCrashReporter(dsn: string | undefined, appVersion: string): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  init({
    dsn,
    release: `pulih@${appVersion}`,
    // The native SDKs attach an installation id as the user, and their events skip beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
