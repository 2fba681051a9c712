import { localeChanged, pushEnabledChanged } from '~/store/slices/preferencesSlice';

import {
  CREDENTIALS,
  OTHER_PROFILE,
  startRuntime,
  startRuntimeWithReadRetry,
  startSignedInRuntime,
  type TestRuntime,
} from './startRuntime';
import { buildProfile, cannedData } from '../support/cannedApi';
import { createFakeServices } from '../support/createFakeServices';

async function signInAndGetUnsyncedChanges(app: TestRuntime) {
  await app.sessionManager.signIn(CREDENTIALS);
  return app.store.getState().preferences.unsyncedChanges;
}

describe('sign-in', () => {
  test.each([
    { deviceLanguageCode: 'en', locale: 'ms', expectedChanges: {} },
    { deviceLanguageCode: 'ms', locale: 'en', expectedChanges: { locale: 'ms' } },
  ] as const)(
    'to an account in $locale on a phone in $deviceLanguageCode sends $expectedChanges',
    async ({ deviceLanguageCode, locale, expectedChanges }) => {
      cannedData.profile = buildProfile({ locale });
      const app = await startRuntime({ ...createFakeServices(), deviceLanguageCode });

      expect(await signInAndGetUnsyncedChanges(app)).toEqual(expectedChanges);
    },
  );

  test('sends a language that was chosen before a restart', async () => {
    const { services, store } = await startRuntime();
    store.dispatch(localeChanged('ms'));
    const app = await startRuntime(services);

    expect(await signInAndGetUnsyncedChanges(app)).toEqual({ locale: 'ms' });
  });

  test('does not send the previous user’s language', async () => {
    const app = await startSignedInRuntime();
    app.store.dispatch(localeChanged('ms'));
    await app.sessionManager.signOut({ deleteDrafts: false });
    cannedData.profile = OTHER_PROFILE;

    expect(await signInAndGetUnsyncedChanges(app)).toEqual({});
  });

  test('does not send the push setting of a user whose session was unreadable', async () => {
    const { services, store } = await startSignedInRuntime();
    store.dispatch(pushEnabledChanged(false));
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Keystore error'));
    const app = await startRuntimeWithReadRetry(services);
    cannedData.profile = OTHER_PROFILE;

    expect(await signInAndGetUnsyncedChanges(app)).toEqual({});
  });
});
