import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { pressedStyle, radii, sizes, spacing, type Tone, tones } from '~/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, onPress, children }: NoticeProps): ReactNode {
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'error';
  const fullText = [title, message].filter(Boolean).join(' ');
  useAnnouncement(isAlert ? fullText : undefined);

  const noticeStyle = [styles.notice, { backgroundColor: background }];
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.text}>
        {title ? (
          <Text variant="smallBold" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={foreground}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={isAlert ? 'alert' : undefined} style={noticeStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={fullText}
      onPress={() => onPress()}
      style={({ pressed }) => [noticeStyle, pressed && pressedStyle]}
    >
      {content}
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.notice,
  },
  text: { flex: 1 },
});
