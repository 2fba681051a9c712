import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '~/components/BottomSheet';
import { Button } from '~/components/Button';
import { AmountField } from '~/components/form/AmountField';
import { TextField } from '~/components/form/TextField';
import { Text } from '~/components/Text';
import { formatAmount, formatAmountInput } from '~/utils/amount';
import { getShortName } from '~/utils/names';

import { DecisionError } from './DecisionError';
import { createApprovalSchema, MAX_COMMENT_LENGTH } from './decisionSchemas';
import type { DecisionSheetProps } from './types';

export function ApproveSheet({
  claim,
  errorMessage,
  isSending,
  onConfirm,
  ...sheetProps
}: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const schema = createApprovalSchema(claim.claimedSen, t);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    // `values` follows a reloaded claim, whose amount may have changed.
    values: { amount: formatAmountInput(claim.claimedSen), comment: '' },
  });
  const approvedSen = schema.safeParse(useWatch({ control })).data?.approvedSen;

  function describeDifference(amountSen: number): string {
    if (amountSen === claim.claimedSen) return t('review.approve.fullAmount');
    return t('review.approve.lowerAmount', {
      difference: formatAmount(claim.claimedSen - amountSen),
    });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('review.approve.title')}
      footer={
        <>
          <DecisionError message={errorMessage} />
          <Button
            label={
              approvedSen
                ? t('review.approve.confirm', { amount: formatAmount(approvedSen) })
                : t('review.approve.title')
            }
            isLoading={isSending}
            onPress={handleSubmit((approval) => onConfirm({ action: 'approve', ...approval }))}
          />
        </>
      }
    >
      <Text variant="small" color="textSecondary">
        {t('review.approve.subtitle', {
          name: getShortName(claim.member?.name ?? ''),
          amount: formatAmount(claim.claimedSen),
        })}
      </Text>
      <AmountField
        control={control}
        name="amount"
        label={t('review.approve.amount')}
        hint={approvedSen ? describeDifference(approvedSen) : undefined}
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="comment"
        label={t('review.approve.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}
