import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMalaysiaDate } from '~/hooks/useMalaysiaDate';
import { useProfile } from '~/hooks/useProfile';
import { getErrorMessage } from '~/i18n/getErrorMessage';
import type { ClaimFields, Draft } from '~/outbox/draft';
import {
  type ClaimFormContext,
  type ClaimFormValues,
  createClaimFormSchema,
} from '~/utils/claims/claimFormSchema';
import { getRefusedFieldName } from '~/utils/claims/getRefusedFieldName';

import { useAllocations } from './useAllocations';

export type ClaimFormHandle = UseFormReturn<ClaimFormValues, unknown, ClaimFields>;

/** Holds the form's values, which start from `draft`, and keeps each field's error current. */
export function useClaimForm(draft: Draft): { form: ClaimFormHandle; context: ClaimFormContext } {
  const { t } = useTranslation();
  const allocations = useAllocations();
  const today = useMalaysiaDate();
  const dependants = useProfile().data?.dependants;
  const areAllocationsCurrent =
    Boolean(allocations.data) && !allocations.isOffline && !allocations.error;
  const context = useMemo<ClaimFormContext>(
    () => ({
      today,
      firstSubmittedAt: draft.submittedAt,
      allocations: allocations.data ?? [],
      areAllocationsCurrent,
      dependants,
    }),
    [today, draft.submittedAt, allocations.data, areAllocationsCurrent, dependants],
  );
  const resolver = useMemo(() => zodResolver(createClaimFormSchema(context, t)), [context, t]);

  const receiptCount = draft.documents.filter(({ kind }) => kind === 'receipt').length;
  const form = useForm<ClaimFormValues, unknown, ClaimFields>({
    defaultValues: { ...draft.values, receiptCount },
    resolver,
  });
  const { getValues, setError, setValue, subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  useEffect(() => {
    if (getValues('receiptCount') === receiptCount) return;
    setValue('receiptCount', receiptCount, { shouldValidate: isSubmitted });
  }, [getValues, setValue, isSubmitted, receiptCount]);

  // The balance and a dependant's coverage both depend on the treatment date.
  const handleDateChange = useEffectEvent(() => {
    if (isSubmitted) void trigger(['amount', 'patientId']);
  });
  useEffect(
    () =>
      subscribe({
        name: 'treatmentDate',
        formState: { values: true },
        callback: () => handleDateChange(),
      }),
    [subscribe],
  );

  // The cached balance may be stale when the form opens, and a refusal suggests that it is.
  const refreshAllocations = allocations.refresh;
  useEffect(() => {
    void refreshAllocations();
  }, [refreshAllocations, draft.refusal?.code]);

  const refusedFieldName = getRefusedFieldName(draft.refusal);
  const refusalMessage = draft.refusal ? getErrorMessage(draft.refusal, t) : undefined;
  useEffect(() => {
    if (!refusedFieldName) return;
    setError(refusedFieldName, { message: refusalMessage }, { shouldFocus: true });
  }, [setError, refusedFieldName, refusalMessage]);

  return { form, context };
}
