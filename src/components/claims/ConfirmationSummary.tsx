import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { IconName } from '~/components/Icon';
import { IconCircle } from '~/components/IconCircle';
import { Text } from '~/components/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { colors, radii, spacing, type Tone } from '~/theme';
import { formatAmount } from '~/utils/amount';

interface ConfirmationSummaryProps {
  icon: IconName;
  tone: Tone;
  title: string;
  claim: { claimedSen: number; providerName: string };
  highlightLabel: string;
  /** The one fact to remember; `null` omits its panel. */
  highlightValue: string | null;
}

export function ConfirmationSummary({
  icon,
  tone,
  title,
  claim: { claimedSen, providerName },
  highlightLabel,
  highlightValue,
}: ConfirmationSummaryProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <Animated.View entering={ZoomIn.duration(250)} style={styles.icon}>
        <IconCircle icon={icon} tone={tone} size={96} />
      </Animated.View>
      <Text variant="title" role="heading" isCentred>
        {title}
      </Text>
      <Text color="textSecondary" isCentred>
        {t('claimForm.confirmation.summary', { amount: formatAmount(claimedSen), providerName })}
      </Text>
      {highlightValue !== null && (
        <View accessible style={styles.highlight}>
          <Text variant="small" color="textSecondary" isCentred>
            {highlightLabel}
          </Text>
          <Text
            variant="title"
            color="brand"
            isCentred
            selectable
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {highlightValue}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  icon: { alignSelf: 'center', marginBottom: spacing.sm },
  highlight: {
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brandTint,
  },
});
