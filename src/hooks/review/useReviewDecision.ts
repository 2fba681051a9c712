import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewDecision } from '~/components/review/types';
import { showToast } from '~/components/toast';
import { useIsOnline } from '~/hooks/useIsOnline';
import { getErrorMessage } from '~/i18n/getErrorMessage';
import {
  type ApiError,
  type Claim,
  isOfflineError,
  toApiError,
  useApplyClaimActionMutation,
} from '~/store/api';

interface ReviewDecisionSender {
  status: 'idle' | 'sending' | 'decided';
  /** Why the last decision failed. It stays until the next decision or `clearError`. */
  errorMessage: string | null;
  clearError: () => void;
  /** Resolves to whether the server confirmed the decision. */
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { id: claimId, referenceNo, version } = claim;

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function reportFailure(error: ApiError): Promise<void> {
    // Without a response, the server may or may not have applied the decision.
    const message = isOfflineError(error)
      ? t('review.failure.unconfirmed')
      : getErrorMessage(error, t);
    if (!isMountedRef.current) {
      showToast('error', t('review.failure.withReference', { referenceNo, message }));
      return;
    }
    setErrorMessage(message);
    if (error.code === 'stale_version') await onConflict();
  }

  async function sendDecision(decision: ReviewDecision): Promise<boolean> {
    setErrorMessage(isOnline ? null : t('review.failure.offline'));
    if (!isOnline) return false;

    setStatus('sending');
    try {
      await applyClaimAction({ claimId, claimActionRequest: { ...decision, version } }).unwrap();
    } catch (error) {
      await reportFailure(toApiError(error));
      setStatus('idle');
      return false;
    }
    showToast('success', t(`review.results.${decision.action}`, { referenceNo }));
    setStatus('decided');
    return true;
  }

  return { status, errorMessage, clearError: () => setErrorMessage(null), sendDecision };
}
