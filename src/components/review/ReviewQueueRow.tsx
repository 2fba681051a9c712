import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '~/components/Avatar';
import { Card } from '~/components/Card';
import { Chip } from '~/components/Chip';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { useIsNarrowWindow } from '~/hooks/useIsNarrowWindow';
import { useFormatters } from '~/i18n/useFormatters';
import type { ReviewQueueItem } from '~/store/api';
import { spacing } from '~/theme';
import { formatAmount } from '~/utils/amount';

export const ReviewQueueRow = memo(function ReviewQueueRow({
  claim,
}: {
  claim: ReviewQueueItem;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const leadingTextStyle = [styles.leadingText, useHasLargeText() && styles.fullWidth];
  const { formatElapsedTime, formatShortDate } = useFormatters();
  const { isPossibleDuplicate, isResubmitted, reviewRestriction } = claim;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ReviewDetail', { claimId: claim.id })}
    >
      {!isNarrowWindow && <Avatar name={claim.memberName} size={44} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={leadingTextStyle}>
            {claim.memberName}
          </Text>
          <Text variant="bodyBold">{formatAmount(claim.claimedSen)}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="small" color="textMuted" style={leadingTextStyle}>
            {`${t(`common.category.${claim.category}`)} · ${formatShortDate(claim.treatmentDate)}`}
          </Text>
          <View style={styles.waitingTime}>
            <Icon name="time-outline" size={14} color="textMuted" />
            <Text variant="small" color="textMuted">
              {formatElapsedTime(claim.submittedAt)}
            </Text>
          </View>
        </View>
        {(isPossibleDuplicate || isResubmitted || reviewRestriction) && (
          <View style={styles.flags}>
            {isPossibleDuplicate && (
              <Chip tone="warning" icon="copy" label={t('review.duplicates.title')} />
            )}
            {isResubmitted && <Chip tone="info" icon="refresh" label={t('review.resubmitted')} />}
            {reviewRestriction && (
              <Chip
                tone="neutral"
                icon="person"
                label={t(`review.restrictions.${reviewRestriction}.label`)}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  content: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  leadingText: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  waitingTime: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
