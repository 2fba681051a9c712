import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '~/theme';

import { BottomSheetPanel, type BottomSheetPanelProps } from './BottomSheetPanel';
import { ToastHost } from './toast';

interface BottomSheetProps extends BottomSheetPanelProps {
  /** Called once the sheet is gone. iOS cannot present a picker or another sheet before that. */
  onClosed?: () => void;
}

export function BottomSheet({ onClosed, ...panelProps }: BottomSheetProps): ReactNode {
  const { isOpen, title, onClose } = panelProps;
  const insets = useSafeAreaInsets();
  const wasOpenRef = useRef(false);

  useEffect(() => {
    if (isOpen === wasOpenRef.current) return;
    wasOpenRef.current = isOpen;
    // Android removes a modal immediately and never calls its `onDismiss`.
    if (!isOpen && Platform.OS === 'android') onClosed?.();
  }, [isOpen, onClosed]);

  function handleBackdropPress() {
    // The first press only hides the keyboard, so that text typed in the sheet is kept.
    // On Android, `Keyboard.isVisible` tracks the activity's window and not the modal's.
    if (KeyboardController.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
          />
          <BottomSheetPanel {...panelProps} />
        </KeyboardAvoidingView>
        {isOpen && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, overflow: 'hidden' },
  backdrop: { flexGrow: 1 },
});
