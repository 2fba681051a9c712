import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

import { LockOverlay } from './LockOverlay';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.background },
};

interface ClaimLayoutProps {
  route: { params: { claimId: string } };
  children: ReactNode;
}

/**
 * Navigating to the open route only replaces its params, so a push for another claim would inherit
 * the open sheet and typed comment. `getId` also prevents that, but reorders the native stack.
 */
function renderKeyedByClaim({ route, children }: ClaimLayoutProps): ReactElement {
  return <Fragment key={route.params.claimId}>{children}</Fragment>;
}

export function RootNavigator(): ReactNode {
  const { status } = useSession();
  const isLocked = status === 'locked';

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <View aria-hidden={isLocked} collapsable={false} style={StyleSheet.absoluteFill}>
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
              <Stack.Screen
                name="ClaimDetail"
                component={ClaimDetailScreen}
                layout={renderKeyedByClaim}
              />
              <Stack.Screen
                name="DocumentViewer"
                component={DocumentViewerScreen}
                options={{ animation: 'fade', gestureEnabled: false }}
              />
              <Stack.Screen
                name="ReviewDetail"
                component={ReviewDetailScreen}
                layout={renderKeyedByClaim}
              />
              <Stack.Screen name="Notifications" component={NotificationsScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </View>
      {isLocked && <LockOverlay />}
    </NavigationContainer>
  );
}
