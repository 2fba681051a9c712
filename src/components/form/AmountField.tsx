import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '~/components/Text';

import { TextField, type TextFieldProps } from './TextField';

const MAX_AMOUNT_TEXT_LENGTH = 20;

/** Holds the amount as typed; `parseAmountSen` converts it. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      variant="title"
      inputMode="decimal"
      placeholder="0.00"
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      style={styles.input}
      leading={
        <Text variant="subheading" color="textMuted">
          {t('common.currencySymbol')}
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 58 },
});
