import type { ReactNode } from 'react';

import { type Claim, useApplyClaimActionMutation } from '~/store/api';

import { DestructiveActionButton } from './DestructiveActionButton';

export function CancelClaimButton({ claim }: { claim: Claim }): ReactNode {
  const [applyClaimAction] = useApplyClaimActionMutation();

  function cancelClaim() {
    return applyClaimAction({
      claimId: claim.id,
      claimActionRequest: { action: 'cancel', version: claim.version },
    }).unwrap();
  }

  return <DestructiveActionButton action="cancel" applyAction={cancelClaim} />;
}
