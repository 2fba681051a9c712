import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LogoWatermark } from '~/components/LogoWatermark';
import { Text } from '~/components/Text';
import { Wordmark } from '~/components/Wordmark';
import { useIsShortWindow } from '~/hooks/useIsShortWindow';
import type { Profile } from '~/store/api';
import { colors, radii, spacing } from '~/theme';

/** A longer name uses smaller type, so that it does not push the QR code off the screen. */
const MAX_LARGE_NAME_LENGTH = 28;

interface CardIdentityProps {
  profile: Profile;
  isExpired: boolean;
}

export function CardIdentity({ profile, isExpired }: CardIdentityProps): ReactNode {
  const { t } = useTranslation();
  const { name, organisationName, member } = profile;
  const hasSmallName = useIsShortWindow() || name.length > MAX_LARGE_NAME_LENGTH;
  const details = [
    { label: t('card.memberNo'), value: member.memberNo },
    { label: t('card.validYear'), value: member.cardValidYear },
    // Last, so that a long category wraps alone.
    { label: t('card.staffCategory'), value: member.staffCategory },
  ];

  return (
    <View style={[styles.identity, isExpired && styles.expired]}>
      <LogoWatermark size={220} top={-24} right={-48} />
      <View style={styles.brandRow}>
        <Wordmark size="regular" />
        <Text variant="label" color="onBrand" style={styles.organisation}>
          {organisationName}
        </Text>
      </View>
      <Text variant={hasSmallName ? 'heading' : 'title'} color="onBrand">
        {name}
      </Text>
      <View style={styles.details}>
        {details.map(({ label, value }) => (
          <View key={label} accessible style={styles.detail}>
            <Text variant="caption" color="onBrand">
              {label}
            </Text>
            <Text variant="bodyStrong" color="onBrand">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    gap: spacing.md,
    padding: 20,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.brand,
  },
  expired: { backgroundColor: colors.neutral },
  brandRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  organisation: { flex: 1, textAlign: 'right' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  detail: { maxWidth: '100%' },
});
