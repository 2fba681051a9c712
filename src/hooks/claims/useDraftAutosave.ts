import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '~/components/showErrorToast';
import { useServices } from '~/hooks/useServices';
import type { Claim } from '~/store/api';
import { toDraftValues } from '~/utils/claims/claimFormSchema';

import type { ClaimFormHandle } from './useClaimForm';
import { useOutbox } from './useOutbox';

const AUTOSAVE_DELAY_MS = 500;

export type SaveStatus = 'idle' | 'saved' | 'failed';

interface DraftAutosave {
  saveStatus: SaveStatus;
  /** Saves at once. On failure it shows the error and resolves to `false`. */
  saveDraft: () => Promise<boolean>;
}

/**
 * Saves after each change, when the app leaves the foreground and when the form unmounts.
 * `serverClaim` gets its device draft on the first save, so merely opening it changes nothing.
 */
export function useDraftAutosave(
  { getValues, subscribe }: ClaimFormHandle,
  claimId: string,
  serverClaim: Claim | undefined,
): DraftAutosave {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const outbox = useOutbox();
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function saveDraft() {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    try {
      if (serverClaim?.allowedActions.includes('submit')) {
        await outbox.startDraftFromClaim(serverClaim);
      }
      await outbox.saveDraft(claimId, toDraftValues(getValues()));
      setSaveStatus('saved');
      return true;
    } catch (error) {
      setSaveStatus('failed');
      showErrorToast(error, t);
      return false;
    }
  }

  const savePendingChanges = useEffectEvent(() => {
    if (timerRef.current !== undefined) void saveDraft();
  });

  useEffect(() => {
    const unsubscribeFromLifecycle = appLifecycle.subscribe(() => savePendingChanges());
    const unsubscribeFromValues = subscribe({
      formState: { values: true },
      callback: () => {
        timerRef.current ??= setTimeout(() => savePendingChanges(), AUTOSAVE_DELAY_MS);
      },
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromValues();
      savePendingChanges();
    };
  }, [appLifecycle, subscribe]);

  return { saveStatus, saveDraft };
}
