import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '~/components/showErrorToast';

import { useDraft } from './useDraft';
import { useOutbox } from './useOutbox';

/** On unmount, deletes a draft that holds no input, such as one saved for a cancelled picker. */
export function useBlankDraftCleanup(claimId: string, isBlank: boolean): void {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isInOutbox = useDraft(claimId) !== undefined;

  const deleteBlankDraft = useEffectEvent(() => {
    if (!isBlank || !isInOutbox) return;
    outbox.deleteDraft(claimId).catch((error) => showErrorToast(error, t));
  });
  useEffect(() => () => deleteBlankDraft(), []);
}
