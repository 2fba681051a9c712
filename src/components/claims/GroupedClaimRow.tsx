import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCardItem } from '~/components/ListCardItem';
import { SectionLabel } from '~/components/SectionLabel';
import { useFormatters } from '~/i18n/useFormatters';
import { spacing } from '~/theme';
import { type ClaimListRow, DEVICE_GROUP } from '~/utils/claims/claimListRows';

import { ClaimRow } from './ClaimRow';

export function GroupedClaimRow({
  claim,
  group,
  isFirstInGroup,
  isLastInGroup,
}: ClaimListRow): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <View style={[styles.row, isLastInGroup && styles.lastRow]}>
      {isFirstInGroup && (
        <SectionLabel>
          {group === DEVICE_GROUP ? t('claims.list.onDevice') : formatMonth(claim.treatmentDate)}
        </SectionLabel>
      )}
      <ListCardItem isFirst={isFirstInGroup} isLast={isLastInGroup}>
        <ClaimRow {...claim} isUnderMonthHeading={group !== DEVICE_GROUP} />
      </ListCardItem>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  lastRow: { paddingBottom: spacing.lg },
});
