import { type ComponentRef, type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scrollContentStyle, spacing } from '~/theme';

import { ActionBar } from './ActionBar';
import { ScrollToFieldContext } from './form/Field';
import { Screen } from './Screen';

interface FormScreenProps {
  header: ReactNode;
  /** Buttons that stay above the keyboard. */
  actions: ReactNode;
  children: ReactNode;
}

/** Space kept visible below the focused input for its hint or error. */
const FIELD_MESSAGE_CLEARANCE = 48;

export function FormScreen({ header, actions, children }: FormScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.lg, 0) });
    });
  }, []);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight - bottom + FIELD_MESSAGE_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>{actions}</ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...scrollContentStyle, gap: spacing.lg, paddingBottom: spacing.xl },
});
