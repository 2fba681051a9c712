import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '~/theme';

import { PickerBox } from './PickerBox';
import type { SelectProps } from './SelectField';

const NO_SELECTION = '';

/**
 * The closed Android picker cannot be styled like the other fields, so a `PickerBox` covers it and
 * lets presses through. A transparent picker on top would not do: TalkBack skips `opacity: 0`.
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
      <View aria-hidden style={styles.cover}>
        <PickerBox
          valueText={selectedOption?.label}
          placeholder={placeholder}
          icon="chevron-down"
          isInvalid={isInvalid}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.field },
  cover: { pointerEvents: 'none' },
});
