import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '~/components/ActionBar';
import { Button } from '~/components/Button';
import { ClaimTimeline } from '~/components/claims/ClaimTimeline';
import { ConfirmationSummary } from '~/components/claims/ConfirmationSummary';
import { DraftNotice } from '~/components/claims/DraftNotice';
import { EmptyState } from '~/components/EmptyState';
import { ResourceFallback } from '~/components/ResourceFallback';
import { Screen } from '~/components/Screen';
import { ScrollBody } from '~/components/ScrollBody';
import { STATUS_APPEARANCES } from '~/components/statusAppearances';
import { useClaim } from '~/hooks/claims/useClaim';
import { useDraft } from '~/hooks/claims/useDraft';
import { getErrorMessage } from '~/i18n/getErrorMessage';
import { useFormatters } from '~/i18n/useFormatters';
import type { RootStackScreenProps } from '~/navigation/types';
import type { Draft } from '~/outbox/draft';
import { spacing } from '~/theme';
import { getSubmissionDeadline } from '~/utils/claims/claimWindow';

function SubmittedClaim({ claimId }: { claimId: string }): ReactNode {
  const { t } = useTranslation();
  const claim = useClaim(claimId);
  if (!claim.data)
    return <ResourceFallback resource={claim} errorTitle={t('claims.detail.errorTitle')} />;
  return (
    <>
      <ConfirmationSummary
        icon="checkmark-circle"
        tone="success"
        title={t('claimForm.confirmation.submittedTitle')}
        claim={claim.data}
        highlightLabel={t('claimForm.confirmation.referenceNo')}
        highlightValue={claim.data.referenceNo}
      />
      <ClaimTimeline events={claim.data.events.slice(-1)} isOwner />
    </>
  );
}

function UnsentClaim({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fields, refusal, submittedAt } = draft;

  // The connection may return while this screen is open, and the server may then refuse the claim.
  if (!fields) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="error"
        title={t('claims.notices.refused')}
        message={refusal ? getErrorMessage(refusal, t) : undefined}
      />
    );
  }

  const deadline = getSubmissionDeadline({ treatmentDate: fields.treatmentDate, submittedAt });
  return (
    <>
      <ConfirmationSummary
        {...STATUS_APPEARANCES.waiting}
        title={t('common.status.waiting')}
        claim={fields}
        highlightLabel={t('claimForm.confirmation.deadline')}
        highlightValue={deadline && formatDate(deadline)}
      />
      <DraftNotice draft={draft} />
    </>
  );
}

export function ClaimConfirmationScreen({
  navigation,
  route,
}: RootStackScreenProps<'ClaimConfirmation'>): ReactNode {
  const { claimId } = route.params;
  const { t } = useTranslation();
  const draft = useDraft(claimId);

  // `popTo` returns to the detail that opened the form, and otherwise replaces this screen.
  const openDetail = () => navigation.popTo('ClaimDetail', { claimId });

  return (
    <Screen>
      <ScrollBody tabIndex={0} contentContainerStyle={styles.content}>
        {draft ? <UnsentClaim draft={draft} /> : <SubmittedClaim claimId={claimId} />}
      </ScrollBody>
      <ActionBar>
        <Button label={t('claimForm.confirmation.viewClaim')} onPress={openDetail} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
});
