import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
// The package's index would bundle all eighteen styles.
import { Raleway_500Medium } from '@expo-google-fonts/raleway/500Medium';
import { Raleway_600SemiBold } from '@expo-google-fonts/raleway/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '~/components/ErrorBoundary';
import { ToastHost } from '~/components/toast';
import { usePreferences } from '~/hooks/usePreferences';
import { useServices } from '~/hooks/useServices';
import { useSession } from '~/hooks/useSession';
import { i18n } from '~/i18n';
import { RootNavigator } from '~/navigation/RootNavigator';
import type { AppServices } from '~/services/AppServices';
import { StoreProvider } from '~/store/StoreProvider';
import { fontFamilies } from '~/theme';

void SplashScreen.preventAutoHideAsync();

const FONTS = {
  [fontFamilies.medium]: Raleway_500Medium,
  [fontFamilies.semiBold]: Raleway_600SemiBold,
  [fontFamilies.bold]: Raleway_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

function AppContent(): ReactNode {
  const { crashReporter } = useServices();
  const { status } = useSession();
  const { locale } = usePreferences();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app still starts, in the system font.
  const isReady = status !== 'restoring' && (areFontsLoaded || fontError !== null);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <ErrorBoundary crashReporter={crashReporter}>
        <RootNavigator />
      </ErrorBoundary>
      {/* A toast can name a claim, so it must not outlive a sign-out or show over the lock. */}
      <ToastHost key={status} />
    </>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <StoreProvider services={services}>
            <AppContent />
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
