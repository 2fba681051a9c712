import type { Locale } from '~/store/api';
import { localeChanged, pushEnabledChanged, resolveLocale } from '~/store/slices/preferencesSlice';

import { useAppRuntime, useAppSelector } from './store';

interface Preferences {
  locale: Locale;
  setLocale: (locale: Locale) => void;
  isPushEnabled: boolean;
  setPushEnabled: (isEnabled: boolean) => void;
  isBiometricUnlockEnabled: boolean;
  /** Rejects with an `ApiError` when the setting cannot be stored. */
  setBiometricUnlockEnabled: (isEnabled: boolean) => Promise<void>;
}

/** A change of locale or push setting applies at once, and reaches the server when it can. */
export function usePreferences(): Preferences {
  const { services, sessionManager, store } = useAppRuntime();
  const chosenLocale = useAppSelector((state) => state.preferences.locale);
  const isPushEnabled = useAppSelector(
    ({ preferences, readCache }) =>
      preferences.unsyncedChanges.pushEnabled ?? readCache.profile?.data.pushEnabled ?? true,
  );
  const isBiometricUnlockEnabled = useAppSelector(
    (state) => state.session.isBiometricUnlockEnabled,
  );

  return {
    locale: resolveLocale(chosenLocale, services.deviceLanguageCode),
    setLocale: (locale) => store.dispatch(localeChanged(locale)),
    isPushEnabled,
    setPushEnabled: (isEnabled) => store.dispatch(pushEnabledChanged(isEnabled)),
    isBiometricUnlockEnabled,
    setBiometricUnlockEnabled: (isEnabled) => sessionManager.setBiometricUnlockEnabled(isEnabled),
  };
}
