import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '~/theme';

import { FontScaleLimit, MAX_FONT_SCALE } from './FontScaleLimit';

export const SHEET_GUTTER = 20;

export function BottomSheetBody({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the sheet, and iOS leaves the focused input wherever that puts it.
  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + spacing.lg - layout.height;
      if (overflow > 0) {
        scrollViewRef.current?.scrollTo({ y: Math.min(overflow, top), animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        {/* A sheet that a bar's button renders would inherit the bar's limit. */}
        <FontScaleLimit maxScale={MAX_FONT_SCALE}>{children}</FontScaleLimit>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: SHEET_GUTTER },
});
