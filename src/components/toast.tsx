import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';

import { colors, pressedStyle, radii, raisedStyle, spacing } from '~/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'error';

const VISIBLE_DURATION_MS = 5000;

const TOAST_ICONS: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
};

let visibleToast: ToastShowParams | null = null;
/** One state setter per mounted host, in mounting order. */
let hostActivators: ((isActive: boolean) => void)[] = [];

export function showToast(tone: ToastTone, message: string): void {
  visibleToast = {
    type: 'message',
    text1: message,
    props: { tone },
    onHide: () => (visibleToast = null),
    onPress: () => Toast.hide(),
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(message);
}

function setHostActivators(activators: typeof hostActivators): void {
  hostActivators = activators;
  activators.forEach((setIsActive, index) => setIsActive(index === activators.length - 1));
  if (activators.length === 0) visibleToast = null;
}

function renderToast({ isVisible, text1, props, onPress }: ToastConfigParams<{ tone: ToastTone }>) {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.container}>
      <Pressable onPress={onPress} style={({ pressed }) => [styles.toast, pressed && pressedStyle]}>
        <Icon name={TOAST_ICONS[props.tone]} size={24} color={props.tone} />
        <Text variant="label" style={styles.message}>
          {text1}
        </Text>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG = { message: renderToast };

/**
 * A modal covers the app's host, so each open sheet mounts its own. Only the last mounted host is
 * active, because the library targets whichever instance rendered last. A visible toast moves to
 * the host that becomes active.
 */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    setHostActivators([...hostActivators, setIsActive]);
    return () => setHostActivators(hostActivators.filter((activator) => activator !== setIsActive));
  }, []);

  useEffect(() => {
    if (isActive && visibleToast) Toast.show(visibleToast);
  }, [isActive]);

  if (!isActive) return null;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + spacing.sm}
      visibilityTime={VISIBLE_DURATION_MS}
    />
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
