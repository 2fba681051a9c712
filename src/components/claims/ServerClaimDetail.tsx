import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '~/components/ActionBar';
import { toViewableDocuments } from '~/components/documents/ViewableDocument';
import { ResourceView } from '~/components/ResourceView';
import { Skeleton } from '~/components/Skeleton';
import { SkeletonGroup } from '~/components/SkeletonGroup';
import type { Resource } from '~/hooks/resource';
import type { Claim } from '~/store/api';
import { createClaimOverview } from '~/utils/claims/claimOverview';

import { CancelClaimButton } from './CancelClaimButton';
import { ClaimDetailBody } from './ClaimDetailBody';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DetailCardSkeleton } from './DetailCardSkeleton';
import { EditClaimButton } from './EditClaimButton';

const skeleton = (
  <SkeletonGroup>
    <DetailCardSkeleton rowCount={4} />
    <Skeleton width={96} height={20} />
    <DetailCardSkeleton rowCount={3} />
  </SkeletonGroup>
);

function ClaimActionBar({ claim }: { claim: Claim }): ReactNode {
  const canCancel = claim.allowedActions.includes('cancel');
  const canSubmit = claim.allowedActions.includes('submit');
  if (!canCancel && !canSubmit) return null;
  return (
    <ActionBar>
      {canCancel && <CancelClaimButton claim={claim} />}
      {claim.status === 'draft' && <DeleteDraftButton claim={claim} />}
      {canSubmit && <EditClaimButton claim={claim} />}
    </ActionBar>
  );
}

export function ServerClaimDetail({ resource }: { resource: Resource<Claim> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ResourceView
        resource={resource}
        errorTitle={t('claims.detail.errorTitle')}
        offlineMessage={t('claims.detail.offlineMessage')}
        skeleton={skeleton}
      >
        {(claim) => (
          <ClaimDetailBody
            overview={createClaimOverview(claim)}
            notes={claim.notes}
            documents={toViewableDocuments(claim.documents, { isCacheable: true })}
            serverClaim={claim}
          />
        )}
      </ResourceView>
      {resource.data && <ClaimActionBar claim={resource.data} />}
    </>
  );
}
