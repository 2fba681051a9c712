import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { DateField } from '~/components/form/DateField';
import { SelectField } from '~/components/form/SelectField';
import { TextField } from '~/components/form/TextField';
import type { ClaimFormHandle } from '~/hooks/claims/useClaimForm';
import { spacing } from '~/theme';
import { CLAIM_CATEGORIES } from '~/utils/claims/categories';
import { type ClaimFormContext, MAX_TEXT_LENGTHS } from '~/utils/claims/claimFormSchema';
import { getEarliestTreatmentDate } from '~/utils/claims/claimWindow';

import { ClaimAmountField } from './ClaimAmountField';
import { PatientField } from './PatientField';
import { ProviderSuggestions } from './ProviderSuggestions';

interface ClaimFormFieldsProps {
  form: ClaimFormHandle;
  context: ClaimFormContext;
}

/** Below this width at the default text size, the date and the category stack. */
const MIN_COLUMN_WIDTH = 156;

/** Memoized, because the form renders again for every autosave and upload progress event. */
export const ClaimFormFields = memo(function ClaimFormFields({
  form,
  context,
}: ClaimFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const addressInputRef = useRef<TextInput>(null);
  const { control } = form;
  const earliestDate = getEarliestTreatmentDate(context.today, context.firstSubmittedAt);
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];

  return (
    <>
      <ClaimAmountField form={form} allocations={context.allocations} />
      <PatientField form={form} dependants={context.dependants ?? []} earliestDate={earliestDate} />
      <View style={styles.columns}>
        <View style={columnStyle}>
          <DateField
            control={control}
            name="treatmentDate"
            label={t('claimForm.fields.treatmentDate')}
            minimumDate={earliestDate}
            maximumDate={context.today}
          />
        </View>
        <View style={columnStyle}>
          <SelectField
            control={control}
            name="category"
            label={t('claimForm.fields.category')}
            options={CLAIM_CATEGORIES.map((value) => ({
              value,
              label: t(`common.category.${value}`),
            }))}
          />
        </View>
      </View>
      <View style={styles.provider}>
        <TextField
          control={control}
          name="providerName"
          label={t('claimForm.fields.providerName')}
          placeholder={t('claimForm.placeholders.providerName')}
          maxLength={MAX_TEXT_LENGTHS.providerName}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => addressInputRef.current?.focus()}
        />
        <ProviderSuggestions form={form} />
      </View>
      <TextField
        ref={addressInputRef}
        control={control}
        name="providerAddress"
        label={t('claimForm.fields.providerAddress')}
        placeholder={t('claimForm.placeholders.providerAddress')}
        maxLength={MAX_TEXT_LENGTHS.providerAddress}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <TextField
        control={control}
        name="notes"
        label={t('claimForm.fields.notes')}
        placeholder={t('claimForm.placeholders.notes')}
        maxLength={MAX_TEXT_LENGTHS.notes}
        multiline
      />
    </>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
  provider: { gap: spacing.xs },
});
