import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { spacing } from '~/theme';

import { fieldStyles } from './fieldStyles';

export interface PickerBoxProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
}

/** The closed appearance of a field whose value comes from a picker. */
export function PickerBox({ valueText, placeholder, icon, isInvalid }: PickerBoxProps): ReactNode {
  return (
    <View style={[fieldStyles.box, isInvalid && fieldStyles.invalid]}>
      <Text color={valueText ? 'text' : 'textMuted'} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
