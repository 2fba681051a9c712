import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOutbox } from '~/hooks/claims/useOutbox';
import type { Claim } from '~/store/api';

import { DestructiveActionButton } from './DestructiveActionButton';

interface DeleteDraftButtonProps {
  claim: Pick<Claim, 'id' | 'referenceNo'>;
  isDisabled?: boolean;
}

/** For a returned claim, deleting the draft discards only the member's corrections. */
export function DeleteDraftButton({ claim, isDisabled }: DeleteDraftButtonProps): ReactNode {
  const navigation = useNavigation();
  const outbox = useOutbox();

  function deleteDraft() {
    // The detail closes first, so that it does not request the deleted claim.
    navigation.goBack();
    return outbox.deleteDraft(claim.id);
  }

  return (
    <DestructiveActionButton
      action={claim.referenceNo ? 'discard' : 'delete'}
      isDisabled={isDisabled}
      applyAction={deleteDraft}
    />
  );
}
