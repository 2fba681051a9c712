import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '~/components/showErrorToast';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { ClaimFields, Draft, DraftValues } from '~/outbox/draft';

import { useDraft } from './useDraft';
import { useOutbox } from './useOutbox';
import { useSendProgress } from './useSendProgress';

export type SendStatus = 'editing' | 'sending' | 'uploadFailed' | 'waiting' | 'sent';

interface ClaimSubmission {
  sendStatus: SendStatus;
  queueClaim: (values: DraftValues, fields: ClaimFields) => Promise<void>;
  /** Returns to `editing` from a send that has not finished. */
  resumeEditing: () => void;
  openConfirmation: () => void;
}

/**
 * Follows a queued claim, and opens the confirmation once it is sent or has to wait. A claim that
 * was queued earlier is not sent while it is being edited, because that would discard the edit.
 */
export function useClaimSubmission({ id: claimId, state }: Draft): ClaimSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const outbox = useOutbox();
  const isInOutbox = useDraft(claimId) !== undefined;
  const { error: sendError, uploads } = useSendProgress(claimId);
  const [hasQueuedClaim, setHasQueuedClaim] = useState(false);

  function getSendStatus(): SendStatus {
    if (!isInOutbox) return hasQueuedClaim || state !== 'editing' ? 'sent' : 'editing';
    if (state === 'editing' || (state === 'queued' && !hasQueuedClaim)) return 'editing';
    if (!isOnline) return 'waiting';
    if (Object.values(uploads).some(({ status }) => status === 'failed')) return 'uploadFailed';
    return sendError ? 'waiting' : 'sending';
  }

  async function queueClaim(values: DraftValues, fields: ClaimFields) {
    try {
      await outbox.submitDraft(claimId, values, fields);
      setHasQueuedClaim(true);
    } catch (error) {
      showErrorToast(error, t);
    }
  }

  const openConfirmation = useCallback(
    () => navigation.dispatch(StackActions.replace('ClaimConfirmation', { claimId })),
    [navigation, claimId],
  );

  const sendStatus = getSendStatus();
  const isEditing = sendStatus === 'editing';
  useEffect(() => {
    if (!isEditing) return undefined;
    outbox.suspendSending(claimId);
    return () => outbox.resumeSending(claimId);
  }, [isEditing, outbox, claimId]);

  const isSettled = sendStatus === 'sent' || sendStatus === 'waiting';
  useEffect(() => {
    if (isSettled && isFocused) openConfirmation();
  }, [isSettled, isFocused, openConfirmation]);

  const resumeEditing = () => setHasQueuedClaim(false);
  return { sendStatus, queueClaim, resumeEditing, openConfirmation };
}
