import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { pressedStyle } from '~/theme';

import { PickerBox, type PickerBoxProps } from './PickerBox';

interface PickerButtonProps extends PickerBoxProps {
  label: string;
  onPress: () => void;
}

export function PickerButton({ label, onPress, ...boxProps }: PickerButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${boxProps.valueText ?? boxProps.placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <PickerBox {...boxProps} />
    </Pressable>
  );
}
