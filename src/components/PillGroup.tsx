import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~/theme';

import type { Option } from './Option';
import { Pill } from './Pill';
import { ScrollRow } from './ScrollRow';

interface PillGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  layout?: 'wrap' | 'scroll';
}

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: PillGroupProps<Value>): ReactNode {
  const group = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return layout === 'scroll' ? <ScrollRow>{group}</ScrollRow> : group;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
