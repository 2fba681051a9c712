import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { DetailRow } from '~/components/DetailRow';
import { Text } from '~/components/Text';
import { useFormatters } from '~/i18n/useFormatters';
import type { Claim } from '~/store/api';
import { spacing } from '~/theme';
import { formatAmount } from '~/utils/amount';
import { getAgeInYears } from '~/utils/dates';

export function ReviewSummary({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { member, patient } = claim;
  const treatment = `${t(`common.category.${claim.category}`)} · ${formatDate(claim.treatmentDate)}`;
  const patientDescription = patient
    ? t('review.detail.dependant', {
        name: patient.name,
        relation: t(`common.relation.${patient.relation}`),
        age: getAgeInYears(patient.birthDate, claim.treatmentDate),
      })
    : t('review.detail.self');

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {member && (
          <View style={styles.member}>
            <Text variant="bodyStrong">{member.name}</Text>
            <Text variant="small" color="textMuted">
              {`${member.memberNo} · ${member.staffCategory}`}
            </Text>
          </View>
        )}
        <Text variant="heading">{formatAmount(claim.claimedSen)}</Text>
      </View>
      {claim.approvedSen !== null && (
        <DetailRow label={t('review.approve.amount')} value={formatAmount(claim.approvedSen)} />
      )}
      <DetailRow label={t('review.detail.provider')} value={claim.providerName} />
      {claim.providerAddress ? (
        <DetailRow label={t('review.detail.address')} value={claim.providerAddress} />
      ) : null}
      <DetailRow label={t('review.detail.treatment')} value={treatment} />
      <DetailRow label={t('review.detail.patient')} value={patientDescription} />
      {claim.availableSen !== null && (
        <DetailRow label={t('review.detail.available')} value={formatAmount(claim.availableSen)} />
      )}
      {claim.notes ? <DetailRow label={t('review.detail.notes')} value={claim.notes} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  member: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
