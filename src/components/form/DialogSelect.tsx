import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '~/theme';

import { PickerBox } from './PickerBox';
import type { SelectProps } from './SelectField';

const NO_SELECTION = '';

/**
 * The closed Android picker cannot be styled like the other fields, so it lies transparent over a
 * `PickerBox`, receives the press, and opens the native dialog.
 */
export function DialogSelect({
  label,
  options,
  selectedOption,
  placeholder,
  isInvalid,
  onChange,
}: SelectProps): ReactNode {
  return (
    <View>
      <View aria-hidden>
        <PickerBox
          valueText={selectedOption?.label}
          placeholder={placeholder}
          icon="chevron-down"
          isInvalid={isInvalid}
        />
      </View>
      <Picker
        testID="picker"
        mode="dialog"
        prompt={label}
        accessibilityLabel={label}
        selectedValue={selectedOption?.value ?? NO_SELECTION}
        onValueChange={(value) => {
          if (value !== NO_SELECTION) onChange(value);
        }}
        style={styles.picker}
      >
        {/* Without this item, Android treats the first option as selected and never reports it. */}
        <Picker.Item
          value={NO_SELECTION}
          label={placeholder}
          enabled={false}
          color={colors.textMuted}
        />
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
