import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '~/components/BottomSheet';
import { Button } from '~/components/Button';
import { TextField } from '~/components/form/TextField';
import { Pill } from '~/components/Pill';
import { Text } from '~/components/Text';
import { spacing } from '~/theme';
import { getShortName } from '~/utils/names';

import { DecisionError } from './DecisionError';
import { createReasonSchema, MAX_COMMENT_LENGTH } from './decisionSchemas';
import type { DecisionSheetProps } from './types';

const COMMON_REASONS = {
  return: ['unclearReceipt', 'amountMismatch', 'dateMismatch', 'missingItemisedBill'],
  reject: ['notCovered', 'duplicate', 'ineligiblePatient', 'invalidReceipt'],
} as const;

interface ReasonSheetProps extends DecisionSheetProps {
  action: 'return' | 'reject';
}

/** Adds or removes one sentence and keeps whatever else the reviewer has typed. */
function toggleSentence(comment: string, sentence: string): string {
  const parts = comment.includes(sentence) ? comment.split(sentence) : [comment, sentence];
  return parts
    .map((part) => part.trim())
    .join(' ')
    .trim();
}

export function ReasonSheet({
  action,
  claim,
  errorMessage,
  isSending,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createReasonSchema(t)),
    defaultValues: { comment: '' },
  });
  const comment = useWatch({ control, name: 'comment' });
  const name = getShortName(claim.member?.name ?? '');
  const memberLocale = claim.member?.locale ?? 'en';
  const shouldValidate = formState.isSubmitted;

  return (
    <BottomSheet
      {...sheetProps}
      title={t(`review.${action}.title`)}
      footer={
        <>
          <DecisionError message={errorMessage} />
          <Button
            label={t(`review.${action}.confirm`)}
            variant={action === 'reject' ? 'danger' : 'primary'}
            isLoading={isSending}
            onPress={handleSubmit((reason) => onConfirm({ action, ...reason }))}
          />
        </>
      }
    >
      <Text variant="small" color="textSecondary">
        {t(`review.${action}.subtitle`, { name })}
      </Text>
      <View role="group" aria-label={t('review.commonReasons')} style={styles.reasons}>
        {COMMON_REASONS[action].map((reason) => {
          const sentence = t(`review.reasons.${reason}.comment`, { lng: memberLocale });
          return (
            <Pill
              key={reason}
              role="checkbox"
              label={t(`review.reasons.${reason}.label`)}
              isSelected={comment.includes(sentence)}
              onPress={() =>
                setValue('comment', toggleSentence(comment, sentence), { shouldValidate })
              }
            />
          );
        })}
      </View>
      <TextField
        control={control}
        name="comment"
        label={t(`review.${action}.comment`)}
        hint={
          memberLocale === i18n.language
            ? undefined
            : t(`review.memberLanguage.${memberLocale}`, { name })
        }
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
