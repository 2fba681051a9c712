import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClaimTimeline } from '~/components/claims/ClaimTimeline';
import { DocumentGallery } from '~/components/documents/DocumentGallery';
import { toViewableDocuments } from '~/components/documents/ViewableDocument';
import { Notice } from '~/components/Notice';
import { ResourceView } from '~/components/ResourceView';
import { DocumentPreview } from '~/components/review/DocumentPreview';
import { DuplicateNotices } from '~/components/review/DuplicateNotices';
import { ResubmissionCard } from '~/components/review/ResubmissionCard';
import { ReviewActions } from '~/components/review/ReviewActions';
import { ReviewSummary } from '~/components/review/ReviewSummary';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { StatusChip } from '~/components/StatusChip';
import { useReviewClaim } from '~/hooks/useReviewClaim';
import type { RootStackScreenProps } from '~/navigation/types';
import type { Claim } from '~/store/api';
import { spacing } from '~/theme';

export function ReviewDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReviewDetail'>): ReactNode {
  const { t } = useTranslation();
  const resource = useReviewClaim(route.params.claimId);
  const [hasConflict, setHasConflict] = useState(false);

  function reloadAfterConflict(): Promise<void> {
    setHasConflict(true);
    return resource.refresh();
  }

  function renderClaim(claim: Claim): ReactNode {
    const documents = toViewableDocuments(claim.documents, { isCacheable: false });
    return (
      <>
        <DocumentPreview documents={documents} />
        <ReviewSummary claim={claim} />
        <DuplicateNotices
          duplicates={claim.possibleDuplicates}
          onOpenClaim={(claimId) => navigation.push('ReviewDetail', { claimId })}
        />
        {claim.resubmission && <ResubmissionCard resubmission={claim.resubmission} />}
        {documents.length > 1 && <DocumentGallery documents={documents} />}
        <ClaimTimeline events={claim.events} isOwner={claim.reviewRestriction === 'own_claim'} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader hasBackButton title={resource.data?.referenceNo ?? t('review.detail.title')}>
        {resource.data && <StatusChip status={resource.data.status} />}
      </ScreenHeader>
      {hasConflict && (
        <View style={styles.conflict}>
          <Notice tone="error" icon="alert-circle" title={t('errors.stale_version')} />
        </View>
      )}
      <ResourceView resource={resource} errorTitle={t('review.detail.error')}>
        {renderClaim}
      </ResourceView>
      {resource.data && (
        <ReviewActions
          claim={resource.data}
          onConflict={reloadAfterConflict}
          onDecided={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  conflict: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
