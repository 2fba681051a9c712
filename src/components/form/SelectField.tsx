import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Option } from '~/components/Option';

import { DialogSelect } from './DialogSelect';
import { type ControlledFieldProps, Field } from './Field';
import { WheelSelect } from './WheelSelect';

interface SelectFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  options: readonly Option<string>[];
}

export interface SelectProps {
  label: string;
  options: readonly Option<string>[];
  selectedOption: Option<string> | undefined;
  placeholder: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
}

const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: SelectFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <Select
        label={label}
        options={options}
        selectedOption={options.find((option) => option.value === value)}
        placeholder={t('common.choose')}
        isInvalid={fieldState.invalid}
        onChange={onChange}
      />
    </Field>
  );
}
