import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { type ControlledFieldProps, Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps<Values extends FieldValues, Output> = ControlledFieldProps<
  Values,
  Output
> &
  Omit<InputBoxProps, 'value' | 'onChangeText' | 'isInvalid'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ref,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref: formRef, ...field },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(formRef, () => inputRef.current);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={(event) => {
          field.onBlur();
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}
