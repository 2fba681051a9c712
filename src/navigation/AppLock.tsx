import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { IsMutedContext } from '~/hooks/useAnnouncement';
import { usePreferences } from '~/hooks/usePreferences';
import { UnlockScreen } from '~/screens/auth/UnlockScreen';
import { colors } from '~/theme';

import { AppSwitcherCover } from './AppSwitcherCover';

interface AppLockProps {
  isLocked: boolean;
  children: ReactNode;
}

function LockOverlay(): ReactNode {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses to present a second modal while a sheet is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <UnlockScreen />
      </FullWindowOverlay>
    );
  }
  return (
    <View style={styles.cover}>
      <Modal
        aria-label={t('auth.unlock.title')}
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => BackHandler.exitApp()}
      >
        <UnlockScreen />
      </Modal>
    </View>
  );
}

/** Covers the screens and any open sheet without unmounting them, so that forms survive. */
export function AppLock({ isLocked, children }: AppLockProps): ReactNode {
  const { isBiometricUnlockEnabled } = usePreferences();
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={StyleSheet.absoluteFill}>
        <IsMutedContext value={isLocked}>{children}</IsMutedContext>
      </View>
      {isLocked && <LockOverlay />}
      {isBiometricUnlockEnabled && <AppSwitcherCover />}
    </>
  );
}

const styles = StyleSheet.create({
  // Hides the screens during the frames before Android draws the modal's window.
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.brand },
});
