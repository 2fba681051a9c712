import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createFormatters } from '~/i18n/formatters';
import type { ClaimFields, DraftValues } from '~/outbox/draft';
import type { Allocation, Dependant } from '~/store/api';
import { formatAmount, MAX_AMOUNT_SEN, parseAmountSen } from '~/utils/amount';
import { getYear } from '~/utils/dates';
import { isCoveredOn } from '~/utils/isCoveredOn';

import { CLAIM_CATEGORIES } from './categories';
import { getEarliestTreatmentDate } from './claimWindow';

export const MAX_TEXT_LENGTHS = { providerName: 200, providerAddress: 500, notes: 1000 };

/** The outbox holds the documents. The form mirrors their receipt count to validate it. */
export type ClaimFormValues = DraftValues & { receiptCount: number };

export interface ClaimFormContext {
  today: string;
  firstSubmittedAt: string | null;
  allocations: Allocation[];
  /** When `false`, a year missing from `allocations` may exist, so the server decides. */
  areAllocationsCurrent: boolean;
  /** `undefined` while the profile is unavailable, so the server decides. */
  dependants: Dependant[] | undefined;
}

export function toDraftValues({ receiptCount, ...values }: ClaimFormValues): DraftValues {
  return values;
}

export function findAllocation(allocations: Allocation[], date: string): Allocation | undefined {
  return allocations.find((allocation) => allocation.year === getYear(date));
}

type FieldRule = (values: DraftValues, context: ClaimFormContext, t: TFunction) => string | null;

const getAmountError: FieldRule = ({ amount, treatmentDate }, { allocations }, t) => {
  if (amount.trim() === '') return t('claimForm.validation.amountRequired');

  const amountSen = parseAmountSen(amount);
  if (amountSen === null) return t('claimForm.validation.amountInvalid');
  if (amountSen === 0) return t('claimForm.validation.amountZero');
  if (amountSen > MAX_AMOUNT_SEN) {
    return t('claimForm.validation.amountTooLarge', { amount: formatAmount(MAX_AMOUNT_SEN) });
  }

  const allocation = findAllocation(allocations, treatmentDate);
  if (allocation && amountSen > allocation.availableSen) {
    return t('claimForm.validation.overBalance', { amount: formatAmount(allocation.availableSen) });
  }
  return null;
};

const getTreatmentDateError: FieldRule = ({ treatmentDate }, context, t) => {
  if (treatmentDate === '') return t('claimForm.validation.dateRequired');
  if (treatmentDate > context.today) return t('errors.treatment_date_in_future');

  const earliestDate = getEarliestTreatmentDate(context.today, context.firstSubmittedAt);
  if (treatmentDate < earliestDate) {
    if (context.firstSubmittedAt === null) return t('errors.treatment_date_too_old');
    const date = createFormatters(t).formatDate(earliestDate);
    return t('claimForm.validation.dateTooOldForResubmission', { date });
  }

  if (context.areAllocationsCurrent && !findAllocation(context.allocations, treatmentDate)) {
    return t('errors.no_allocation');
  }
  return null;
};

const getPatientError: FieldRule = ({ patientId, treatmentDate }, { dependants }, t) => {
  if (patientId === null || dependants === undefined) return null;
  const dependant = dependants.find(({ id }) => id === patientId);
  return dependant && isCoveredOn(dependant, treatmentDate) ? null : t('errors.invalid_patient');
};

/** The submit rules that the phone can check offline. The server repeats all of them. */
export function createClaimFormSchema(
  context: ClaimFormContext,
  t: TFunction,
): z.ZodType<ClaimFields, ClaimFormValues> {
  const createTextSchema = (maxLength: number) =>
    z.string().trim().max(maxLength, t('claimForm.validation.tooLong', { maxLength }));

  return z
    .object({
      receiptCount: z.number().min(1, t('errors.receipt_required')),
      amount: z.string(),
      patientId: z.string().nullable(),
      treatmentDate: z.string(),
      category: z
        .enum(CLAIM_CATEGORIES)
        .nullable()
        .refine((category) => category !== null, t('claimForm.validation.categoryRequired')),
      providerName: createTextSchema(MAX_TEXT_LENGTHS.providerName).nonempty(
        t('claimForm.validation.providerNameRequired'),
      ),
      providerAddress: createTextSchema(MAX_TEXT_LENGTHS.providerAddress).nonempty(
        t('claimForm.validation.providerAddressRequired'),
      ),
      notes: createTextSchema(MAX_TEXT_LENGTHS.notes),
    })
    .superRefine((values, refinement) => {
      const messages = {
        amount: getAmountError(values, context, t),
        patientId: getPatientError(values, context, t),
        treatmentDate: getTreatmentDateError(values, context, t),
      };
      for (const [fieldName, message] of Object.entries(messages)) {
        if (message) refinement.addIssue({ code: 'custom', path: [fieldName], message });
      }
    })
    .transform(({ amount, notes, receiptCount, ...fields }) => ({
      ...fields,
      claimedSen: z.number().parse(parseAmountSen(amount)),
      notes: notes || null,
    }));
}
