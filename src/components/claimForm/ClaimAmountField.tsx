import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { AmountField } from '~/components/form/AmountField';
import type { ClaimFormHandle } from '~/hooks/claims/useClaimForm';
import type { Allocation } from '~/store/api';
import { spacing } from '~/theme';
import { formatAmount, formatAmountInput, parseAmountSen } from '~/utils/amount';
import { findAllocation } from '~/utils/claims/claimFormSchema';

interface ClaimAmountFieldProps {
  form: ClaimFormHandle;
  allocations: Allocation[];
}

/** Shows the treatment year's balance, and offers that balance in place of a larger amount. */
export function ClaimAmountField({
  form: { control, setValue },
  allocations,
}: ClaimAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const [amount, treatmentDate] = useWatch({ control, name: ['amount', 'treatmentDate'] });
  const { errors } = useFormState({ control, name: 'amount' });

  const allocation = findAllocation(allocations, treatmentDate);
  const availableSen = allocation?.availableSen ?? 0;
  const balance = { amount: formatAmount(availableSen), year: allocation?.year };
  const isOverBalance = Boolean(errors.amount) && (parseAmountSen(amount) ?? 0) > availableSen;

  function claimRemainingBalance() {
    setValue('amount', formatAmountInput(availableSen), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View style={styles.field}>
      <AmountField
        control={control}
        name="amount"
        label={t('claimForm.fields.amount')}
        hint={allocation && t('claimForm.availableHint', balance)}
      />
      {isOverBalance && availableSen > 0 && (
        <Button
          label={t('claimForm.claimRemainingBalance', balance)}
          variant="tonal"
          size="compact"
          onPress={claimRemainingBalance}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
