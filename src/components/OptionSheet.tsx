import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import type { Option } from './Option';
import { RadioRow } from './RadioRow';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  isOpen,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <RadioRow
              label={option.label}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
