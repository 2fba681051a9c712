import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '~/components/form/TextField';

import { MAX_USERNAME_LENGTH } from './credentialSchemas';

export function UsernameField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.username')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_USERNAME_LENGTH}
      {...props}
    />
  );
}
