import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentGallery } from '~/components/documents/DocumentGallery';
import type { ViewableDocument } from '~/components/documents/ViewableDocument';
import { Text } from '~/components/Text';
import type { Claim } from '~/store/api';
import { spacing } from '~/theme';
import type { ClaimOverview } from '~/utils/claims/claimOverview';

import { ClaimOverviewCard } from './ClaimOverviewCard';
import { ClaimStatusNotice } from './ClaimStatusNotice';
import { ClaimTimeline } from './ClaimTimeline';
import { DeadlineNotice } from './DeadlineNotice';

interface ClaimDetailBodyProps {
  overview: ClaimOverview;
  notes: string | null;
  documents: ViewableDocument[];
  /** Supplies the history. `undefined` for a draft that exists only on the device. */
  serverClaim: Claim | undefined;
}

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ClaimDetailBody({
  overview,
  notes,
  documents,
  serverClaim,
}: ClaimDetailBodyProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {serverClaim && overview.status !== 'waiting' && <ClaimStatusNotice claim={serverClaim} />}
      <ClaimOverviewCard claim={overview} notes={notes} />
      <DeadlineNotice claim={overview} />
      {serverClaim && serverClaim.events.length > 0 && (
        <Section title={t('claims.detail.progress')}>
          <ClaimTimeline events={serverClaim.events} paidOn={serverClaim.paidOn} isOwner />
        </Section>
      )}
      <Section title={t('claims.detail.documents')}>
        {documents.length > 0 ? (
          <DocumentGallery documents={documents} />
        ) : (
          <Text variant="small" color="textMuted">
            {t('claims.detail.noDocuments')}
          </Text>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
