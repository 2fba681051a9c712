import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '~/components/Button';
import { ButtonRow } from '~/components/ButtonRow';
import { Card } from '~/components/Card';
import { Chip } from '~/components/Chip';
import { Text } from '~/components/Text';
import { showToast } from '~/components/toast';
import { useServices } from '~/hooks/useServices';
import type { Centre } from '~/store/api';
import { spacing } from '~/theme';
import { parseFirstPhoneNumber } from '~/utils/parseFirstPhoneNumber';

/** A shared basis gives both buttons the same width, and stacks them at large text sizes. */
const BUTTON_FLEX_BASIS = 120;

export function CentreCard({ centre }: { centre: Centre }): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const buttonStyle = { flexBasis: BUTTON_FLEX_BASIS * useWindowDimensions().fontScale };
  const { name, lat, lng, phone } = centre;
  const phoneNumber = parseFirstPhoneNumber(phone);
  const typeAndHours = [t(`centres.type.${centre.type}`), centre.hours].filter(Boolean).join(' · ');
  const address = [centre.address, centre.town].filter(Boolean).join(', ');

  function openDialler(number: string) {
    linkOpener
      .openDialler(number)
      .catch(() => showToast('error', t('centres.callFailed', { phone })));
  }

  function openDirections() {
    linkOpener
      .openDirections({ name, lat, lng })
      .catch(() => showToast('error', t('centres.directionsFailed')));
  }

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" role="heading" style={styles.name}>
            {name}
          </Text>
          <Text variant="bodyBold" color="brand">
            {t('centres.distance', { distanceKm: centre.distanceKm.toFixed(1) })}
          </Text>
        </View>
        {address !== '' && (
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {address}
          </Text>
        )}
      </View>
      <View style={styles.detailRow}>
        {centre.isPanel ? (
          <Chip label={t('centres.panel')} tone="success" icon="checkmark-circle" />
        ) : (
          <Chip label={t('centres.nonPanel')} tone="neutral" />
        )}
        <Text variant="small" color="textSecondary" style={styles.typeAndHours}>
          {typeAndHours}
        </Text>
      </View>
      <ButtonRow>
        {phoneNumber !== null && (
          <Button
            label={t('centres.call')}
            accessibilityLabel={t('centres.callCentre', { name })}
            icon="call-outline"
            variant="tonal"
            size="compact"
            style={buttonStyle}
            onPress={() => openDialler(phoneNumber)}
          />
        )}
        <Button
          label={t('centres.directions')}
          accessibilityLabel={t('centres.directionsToCentre', { name })}
          icon="navigate-outline"
          variant="tonal"
          size="compact"
          style={buttonStyle}
          onPress={openDirections}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { flexGrow: 1, flexBasis: '62%' },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginBottom: spacing.xs,
  },
  typeAndHours: { flexShrink: 1 },
});
