import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmSheet } from '~/components/ConfirmSheet';
import { useConfirmSheet } from '~/hooks/useConfirmSheet';
import { useFormatters } from '~/i18n/useFormatters';
import type { ClaimFields } from '~/outbox/draft';
import { formatAmount } from '~/utils/amount';
import { mergeByRecency } from '~/utils/claims/claimOverview';
import { findDuplicateClaim } from '~/utils/claims/findDuplicateClaim';

import { useDraftOverviews } from './useDraftOverviews';
import { useRecentClaims } from './useRecentClaims';

interface DuplicateWarning {
  /** Submits at once, or after a confirmation when `fields` match another of the member's claims. */
  submitUnlessDuplicate: (fields: ClaimFields) => Promise<void>;
  sheetProps: ComponentProps<typeof ConfirmSheet>;
}

export function useDuplicateWarning(
  claimId: string,
  submitClaim: (fields: ClaimFields) => Promise<void>,
): DuplicateWarning {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const drafts = useDraftOverviews();
  const recentClaims = useRecentClaims().data ?? [];
  const { subject, openSheet, sheetProps } = useConfirmSheet<{
    fields: ClaimFields;
    message: string;
  }>(({ fields }) => submitClaim(fields));

  async function submitUnlessDuplicate(fields: ClaimFields) {
    const duplicate = findDuplicateClaim(mergeByRecency(drafts, recentClaims), claimId, fields);
    if (!duplicate) return submitClaim(fields);

    const message = t('claimForm.duplicate.message', {
      amount: formatAmount(fields.claimedSen),
      providerName: duplicate.providerName,
      date: formatDate(fields.treatmentDate),
    });
    openSheet({ fields, message });
  }

  return {
    submitUnlessDuplicate,
    sheetProps: {
      ...sheetProps,
      title: t('claimForm.duplicate.title'),
      message: subject?.message ?? '',
      confirmLabel: t('claimForm.duplicate.confirm'),
      cancelLabel: t('claimForm.duplicate.dismiss'),
    },
  };
}
