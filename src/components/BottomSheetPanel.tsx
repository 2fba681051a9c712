import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '~/theme';

import { BottomSheetBody, SHEET_GUTTER } from './BottomSheetBody';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface BottomSheetPanelProps {
  isOpen: boolean;
  title: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Stays above the keyboard while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

const CLOSED_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

export function BottomSheetPanel({
  isOpen,
  title,
  onClose,
  footer,
  children,
}: BottomSheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const offset = useSharedValue(CLOSED_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : CLOSED_OFFSET, SLIDE_TIMING));
  }, [isOpen, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      // The owner may ignore `onClose`, so the panel returns unless `isOpen` changes.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <Animated.View style={[styles.panel, slideStyle]} onAccessibilityEscape={onClose}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <FontScaleLimit>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
            </FontScaleLimit>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <BottomSheetBody footer={footer}>{children}</BottomSheetBody>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingLeft: SHEET_GUTTER,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
