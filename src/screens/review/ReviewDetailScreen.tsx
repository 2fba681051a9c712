import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimTimeline } from '~/components/claims/ClaimTimeline';
import { DetailCardSkeleton } from '~/components/claims/DetailCardSkeleton';
import { DocumentGallery } from '~/components/documents/DocumentGallery';
import { toViewableDocuments } from '~/components/documents/ViewableDocument';
import { ResourceView } from '~/components/ResourceView';
import { DocumentPreview } from '~/components/review/DocumentPreview';
import { DuplicateNotices } from '~/components/review/DuplicateNotices';
import { ResubmissionCard } from '~/components/review/ResubmissionCard';
import { ReviewActions } from '~/components/review/ReviewActions';
import { ReviewSummary } from '~/components/review/ReviewSummary';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { Skeleton } from '~/components/Skeleton';
import { SkeletonGroup } from '~/components/SkeletonGroup';
import { StatusChip } from '~/components/StatusChip';
import { useReviewClaim } from '~/hooks/review/useReviewClaim';
import type { RootStackScreenProps } from '~/navigation/types';
import type { Claim } from '~/store/api';
import { radii } from '~/theme';

const skeleton = (
  <SkeletonGroup>
    <Skeleton height={200} radius={radii.card} />
    <DetailCardSkeleton rowCount={6} />
  </SkeletonGroup>
);

export function ReviewDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReviewDetail'>): ReactNode {
  const { t } = useTranslation();
  const resource = useReviewClaim(route.params.claimId);

  /** A claim opened from another review, or from a push over a form, returns to that work. */
  function returnToQueue(): void {
    const routesBelow = navigation.getState().routes.slice(0, -1);
    if (routesBelow.every(({ name }) => name === 'Tabs' || name === 'Notifications')) {
      navigation.popTo('Tabs', { screen: 'ReviewQueue' });
    } else {
      navigation.goBack();
    }
  }

  function renderClaim(claim: Claim): ReactNode {
    const documents = toViewableDocuments(claim.documents, { isCacheable: false });
    return (
      <>
        {/* Verify takes one tap, so a duplicate must show without scrolling. */}
        <DuplicateNotices
          duplicates={claim.possibleDuplicates}
          onOpenClaim={(claimId) => navigation.push('ReviewDetail', { claimId })}
        />
        <DocumentPreview documents={documents} />
        <ReviewSummary claim={claim} />
        {claim.resubmission && <ResubmissionCard resubmission={claim.resubmission} />}
        {documents.length > 1 && <DocumentGallery documents={documents} />}
        <ClaimTimeline
          events={claim.events}
          paidOn={claim.paidOn}
          isOwner={claim.reviewRestriction === 'own_claim'}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader hasBackButton title={resource.data?.referenceNo ?? t('review.detail.title')}>
        {resource.data && <StatusChip status={resource.data.status} />}
      </ScreenHeader>
      <ResourceView
        resource={resource}
        errorTitle={t('review.detail.errorTitle')}
        offlineMessage={t('review.offlineMessage')}
        skeleton={skeleton}
      >
        {renderClaim}
      </ResourceView>
      {resource.data && (
        <ReviewActions
          claim={resource.data}
          onConflict={resource.refresh}
          onDecided={returnToQueue}
        />
      )}
    </Screen>
  );
}
