import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '~/theme';

import { FontScaleLimit, MAX_FONT_SCALE } from './FontScaleLimit';

export const SHEET_GUTTER = 20;

/** Space kept visible below the focused input for its hint or error. */
const FIELD_MESSAGE_CLEARANCE = 32;

interface BottomSheetBodyProps {
  footer: ReactNode;
  children: ReactNode;
}

export function BottomSheetBody({ footer, children }: BottomSheetBodyProps): ReactNode {
  const bottomEdgeStyle = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the sheet, and iOS leaves the focused input wherever that puts it.
  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + FIELD_MESSAGE_CLEARANCE - layout.height;
      if (overflow > 0) {
        scrollViewRef.current?.scrollTo({ y: Math.min(overflow, top), animated: false });
      }
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !footer && bottomEdgeStyle]}
        >
          {/* A sheet that a bar's button renders would inherit the bar's limit. */}
          <FontScaleLimit maxScale={MAX_FONT_SCALE}>{children}</FontScaleLimit>
        </View>
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, bottomEdgeStyle]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingVertical: spacing.xs, paddingHorizontal: SHEET_GUTTER },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: SHEET_GUTTER },
});
