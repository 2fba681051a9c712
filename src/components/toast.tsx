import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';

import { colors, pressedStyle, radii, raisedStyle, spacing } from '~/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'error' | 'info';

const VISIBLE_DURATION_MS = 5000;

const toastIcons: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
};

let visibleToast: ToastShowParams | null = null;

export function showToast(tone: ToastTone, message: string, onPress?: () => void): void {
  const toast: ToastShowParams = {
    type: 'message',
    text1: message,
    props: { tone },
    onShow: () => (visibleToast = toast),
    onHide: () => (visibleToast = null),
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  };
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

function moveVisibleToastToNextHost(): void {
  const toast = visibleToast;
  visibleToast = null;
  if (toast) Toast.show(toast);
}

function renderToast({ isVisible, text1, props, onPress }: ToastConfigParams<{ tone: ToastTone }>) {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.container}>
      <Pressable onPress={onPress} style={({ pressed }) => [styles.toast, pressed && pressedStyle]}>
        <Icon name={toastIcons[props.tone]} size={24} color={props.tone} />
        <Text variant="label" style={styles.message}>
          {text1}
        </Text>
      </Pressable>
    </View>
  );
}

const toastConfig = { message: renderToast };

/**
 * Toasts appear in the most recently mounted host. A modal covers the app's host, so each open
 * sheet mounts its own, and a toast that outlives the sheet moves to the host below.
 */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(() => moveVisibleToastToNextHost, []);
  return (
    <Toast config={toastConfig} topOffset={top + spacing.sm} visibilityTime={VISIBLE_DURATION_MS} />
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
  toast: {
    ...raisedStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
});
