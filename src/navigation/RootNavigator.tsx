import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useSession } from '~/hooks/useSession';
import { PasswordResetScreen } from '~/screens/auth/PasswordResetScreen';
import { SignInScreen } from '~/screens/auth/SignInScreen';
import { CameraScreen } from '~/screens/claims/CameraScreen';
import { ClaimConfirmationScreen } from '~/screens/claims/ClaimConfirmationScreen';
import { ClaimDetailScreen } from '~/screens/claims/ClaimDetailScreen';
import { ClaimFormScreen } from '~/screens/claims/ClaimFormScreen';
import { DocumentViewerScreen } from '~/screens/documents/DocumentViewerScreen';
import { NotificationsScreen } from '~/screens/notifications/NotificationsScreen';
import { ReviewDetailScreen } from '~/screens/review/ReviewDetailScreen';
import { ChangePasswordScreen } from '~/screens/settings/ChangePasswordScreen';
import { PrivacyScreen } from '~/screens/settings/PrivacyScreen';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';
import { colors } from '~/theme';

import { AppLock } from './AppLock';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.background },
};

export function RootNavigator(): ReactNode {
  const { status } = useSession();

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <AppLock isLocked={status === 'locked'}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {status === 'signedOut' ? (
            <Stack.Group>
              <Stack.Screen
                name="SignIn"
                component={SignInScreen}
                options={{ animation: 'fade' }}
              />
              <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
            </Stack.Group>
          ) : (
            <Stack.Group>
              <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
              <Stack.Screen name="ClaimForm" component={ClaimFormScreen} />
              <Stack.Screen
                name="Camera"
                component={CameraScreen}
                options={{ animation: 'slide_from_bottom' }}
              />
              <Stack.Screen
                name="ClaimConfirmation"
                component={ClaimConfirmationScreen}
                options={{ animation: 'fade' }}
              />
              <Stack.Screen name="ClaimDetail" component={ClaimDetailScreen} />
              <Stack.Screen
                name="DocumentViewer"
                component={DocumentViewerScreen}
                options={{ animation: 'fade', gestureEnabled: false }}
              />
              <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
              <Stack.Screen name="Notifications" component={NotificationsScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </AppLock>
    </NavigationContainer>
  );
}
