import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftDetail } from '~/components/claims/DraftDetail';
import { ServerClaimDetail } from '~/components/claims/ServerClaimDetail';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { useClaim } from '~/hooks/claims/useClaim';
import { useDraft } from '~/hooks/claims/useDraft';
import type { RootStackScreenProps } from '~/navigation/types';

export function ClaimDetailScreen({ route }: RootStackScreenProps<'ClaimDetail'>): ReactNode {
  const { claimId } = route.params;
  const { t } = useTranslation();
  const draft = useDraft(claimId);
  // A device draft that was never submitted has no history to request.
  const claim = useClaim(draft?.referenceNo === null ? null : claimId);

  return (
    <Screen>
      <ScreenHeader
        title={(draft ?? claim.data)?.referenceNo ?? t('claims.detail.title')}
        hasBackButton
      />
      {draft ? (
        <DraftDetail draft={draft} serverClaim={claim.data} />
      ) : (
        <ServerClaimDetail resource={claim} />
      )}
    </Screen>
  );
}
