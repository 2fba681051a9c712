import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewDecision } from '~/components/review/reviewTypes';
import { showToast } from '~/components/toast';
import { type Claim, toApiError, useApplyClaimActionMutation } from '~/store/api';

import { useIsOnline } from './useIsOnline';

interface ReviewDecisionSender {
  status: 'idle' | 'sending' | 'decided';
  /** Reports the outcome in a toast, and resolves to whether the server applied the decision. */
  sendDecision: (decision: ReviewDecision) => Promise<boolean>;
}

/** Sends a decision on the version of `claim` that is on screen. Decisions are never queued. */
export function useReviewDecision(
  claim: Claim,
  onConflict: () => Promise<void>,
): ReviewDecisionSender {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [applyClaimAction] = useApplyClaimActionMutation();
  const [status, setStatus] = useState<ReviewDecisionSender['status']>('idle');

  async function sendDecision(decision: ReviewDecision): Promise<boolean> {
    if (!isOnline) {
      showToast('error', t('review.detail.offline'));
      return false;
    }
    setStatus('sending');
    try {
      const claimActionRequest = { ...decision, version: claim.version };
      await applyClaimAction({ claimId: claim.id, claimActionRequest }).unwrap();
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'stale_version') await onConflict();
      else showToast('error', t(`errors.${code}`));
      setStatus('idle');
      return false;
    }
    showToast(
      'success',
      t(`review.results.${decision.action}`, { referenceNo: claim.referenceNo }),
    );
    setStatus('decided');
    return true;
  }

  return { status, sendDecision };
}
