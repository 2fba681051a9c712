import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { UnlockScreen } from '~/screens/auth/UnlockScreen';
import { colors } from '~/theme';

/** Covers the signed-in screens and any open sheet without unmounting them, so forms survive. */
export function LockOverlay(): ReactNode {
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

const styles = StyleSheet.create({
  // Hides the screens during the frames before Android draws the modal's window.
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.brand },
});
