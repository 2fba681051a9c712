import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseAmountSen } from '~/utils/amount';

export const MAX_COMMENT_LENGTH = 1000;

type ApprovalSchema = z.ZodType<
  { approvedSen: number; comment?: string },
  { amount: string; comment: string }
>;

type ReasonSchema = z.ZodType<{ comment: string }, { comment: string }>;

export function createApprovalSchema(claimedSen: number, t: TFunction): ApprovalSchema {
  const outOfRangeMessage = t('errors.invalid_approved_amount');
  const approvedSen = z
    .number(t('review.approve.invalidAmount'))
    .min(1, outOfRangeMessage)
    .max(claimedSen, outOfRangeMessage);

  return z
    .object({
      amount: z.string().transform(parseAmountSen).pipe(approvedSen),
      comment: z.string().trim(),
    })
    .transform(({ amount, comment }) => ({ approvedSen: amount, comment: comment || undefined }));
}

export function createReasonSchema(t: TFunction): ReasonSchema {
  // A common reason is appended without typing, so the input's `maxLength` does not bound it.
  const tooLongMessage = t('claimForm.validation.tooLong', { maxLength: MAX_COMMENT_LENGTH });
  return z.object({
    comment: z
      .string()
      .trim()
      .min(1, t('errors.comment_required'))
      .max(MAX_COMMENT_LENGTH, tooLongMessage),
  });
}
