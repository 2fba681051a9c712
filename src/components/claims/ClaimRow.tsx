import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CategoryIcon } from '~/components/CategoryIcon';
import { Text } from '~/components/Text';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { useIsNarrowWindow } from '~/hooks/useIsNarrowWindow';
import { useFormatters } from '~/i18n/useFormatters';
import { pressedStyle, spacing } from '~/theme';
import { formatAmount } from '~/utils/amount';
import type { ClaimOverview } from '~/utils/claims/claimOverview';
import { getShortName } from '~/utils/names';

import { ClaimStatusChip } from './ClaimStatusChip';

interface ClaimRowProps extends ClaimOverview {
  /** Omits the year from the date, because a heading above the row shows it. */
  isUnderMonthHeading?: boolean;
}

/** Every autosave rebuilds all overviews, so their fields are the props that `memo` compares. */
export const ClaimRow = memo(function ClaimRow({ isUnderMonthHeading, ...claim }: ClaimRowProps) {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const leadingTextStyle = [styles.leadingText, useHasLargeText() && styles.fullWidth];

  const title = claim.providerName.trim() || t('claims.untitled');
  const amountSen = claim.approvedSen ?? claim.claimedSen;
  const amount = amountSen === null ? '' : formatAmount(amountSen);
  const status = claim.isRefused ? t('claims.notSent') : t(`common.status.${claim.status}`);
  const formatDate = isUnderMonthHeading ? formatDayAndMonth : formatShortDate;
  const date = claim.treatmentDate && formatDate(claim.treatmentDate);
  const patient = claim.patientId
    ? getShortName(claim.patientName ?? '')
    : t('common.relation.self');
  // No-break spaces make the line wrap before the patient's name, not inside it.
  const subtitle = [date, patient.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={[title, amount, status, date, patient].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {!isNarrowWindow && <CategoryIcon category={claim.category} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={leadingTextStyle}>
            {title}
          </Text>
          <Text variant="bodyBold">{amount}</Text>
        </View>
        <View style={[styles.line, styles.centredLine]}>
          <Text variant="small" color="textMuted" numberOfLines={2} style={leadingTextStyle}>
            {subtitle}
          </Text>
          <ClaimStatusChip claim={claim} />
        </View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  // An amount or a chip never truncates: it wraps when the text beside it would get too narrow.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  centredLine: { alignItems: 'center' },
  leadingText: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  fullWidth: { flexBasis: '100%' },
});
