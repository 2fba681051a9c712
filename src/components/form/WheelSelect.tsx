import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '~/components/BottomSheet';
import { Button } from '~/components/Button';
import { colors, fontFamilies } from '~/theme';

import { PickerButton } from './PickerButton';
import type { SelectProps } from './SelectField';

/** The iOS picker is an inline wheel, so it opens in a sheet and applies its value on Done. */
export function WheelSelect({
  label,
  options,
  selectedOption,
  placeholder,
  isInvalid,
  onChange,
}: SelectProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [highlightedValue, setHighlightedValue] = useState<string>();

  function openWheel() {
    setHighlightedValue((selectedOption ?? options[0])?.value);
    setIsOpen(true);
  }

  function confirmValue() {
    setIsOpen(false);
    if (highlightedValue !== undefined) onChange(highlightedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={isInvalid}
        onPress={openWheel}
      />
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Picker
          testID="picker"
          accessibilityLabel={label}
          selectedValue={highlightedValue}
          onValueChange={(value) => setHighlightedValue(value)}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
        <Button label={t('common.done')} onPress={confirmValue} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  item: { color: colors.text, fontFamily: fontFamilies.medium },
});
