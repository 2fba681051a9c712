import {
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Text } from '~/components/Text';
import { spacing } from '~/theme';

import { FieldError } from './FieldError';

export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/** The props of every field that is bound to react-hook-form. */
export interface ControlledFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  /** react-hook-form calls `focus` on the first invalid field, which scrolls it into view. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

export function Field({
  label,
  labelAccessory,
  hint,
  error,
  ref,
  children,
}: FieldProps): ReactNode {
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      if (viewRef.current) scrollToField?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
