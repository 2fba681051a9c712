import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { DetailRow } from '~/components/DetailRow';
import { Text } from '~/components/Text';
import { useProfile } from '~/hooks/useProfile';
import { useFormatters } from '~/i18n/useFormatters';
import { spacing } from '~/theme';
import { formatAmount } from '~/utils/amount';
import type { ClaimOverview } from '~/utils/claims/claimOverview';

import { ClaimStatusChip } from './ClaimStatusChip';
import { HeadlineAmount } from './HeadlineAmount';

interface ClaimOverviewCardProps {
  claim: ClaimOverview;
  notes: string | null;
}

export function ClaimOverviewCard({ claim, notes }: ClaimOverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { category, claimedSen, approvedSen, treatmentDate } = claim;
  const dependant = useProfile().data?.dependants.find(({ id }) => id === claim.patientId);

  function describePatient() {
    if (claim.patientId === null) return t('common.relation.self');
    if (!dependant) return claim.patientName;
    const relation = t(`common.relation.${dependant.relation}`);
    return t('claims.detail.dependant', { name: dependant.name, relation });
  }

  const treatment = [
    category && t(`common.category.${category}`),
    treatmentDate && formatDate(treatmentDate),
  ];
  const rows = [
    { label: t('claims.detail.patient'), value: describePatient() },
    { label: t('claims.detail.treatment'), value: treatment.filter(Boolean).join(' · ') },
    { label: t('claims.detail.address'), value: claim.providerAddress },
    { label: t('claims.detail.notes'), value: notes },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" style={styles.title}>
          {claim.providerName.trim() || t('claims.untitled')}
        </Text>
        <ClaimStatusChip claim={claim} />
      </View>
      {claimedSen !== null && (
        <View accessible style={styles.amountRow}>
          <HeadlineAmount amountSen={approvedSen ?? claimedSen} />
          {approvedSen !== null && approvedSen < claimedSen && (
            <Text variant="small" color="textMuted">
              {t('claims.detail.ofClaimedAmount', { amount: formatAmount(claimedSen) })}
            </Text>
          )}
        </View>
      )}
      {rows.map(({ label, value }) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
