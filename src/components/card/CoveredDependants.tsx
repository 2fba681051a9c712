import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { IconCircle } from '~/components/IconCircle';
import { Text } from '~/components/Text';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { useFormatters } from '~/i18n/useFormatters';
import type { Dependant } from '~/store/api';
import { spacing } from '~/theme';
import { getMalaysiaDate } from '~/utils/dates';
import { isCoveredOn } from '~/utils/isCoveredOn';
import { getShortName } from '~/utils/names';

export function CoveredDependants({ dependants }: { dependants: Dependant[] }): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const hasLargeText = useHasLargeText();
  const today = getMalaysiaDate();
  const coveredNames = dependants
    .filter((dependant) => isCoveredOn(dependant, today))
    .map(({ name }) => getShortName(name));

  if (coveredNames.length === 0) return null;
  return (
    <Card style={styles.card}>
      {!hasLargeText && <IconCircle icon="people-outline" />}
      <View accessible style={styles.text}>
        <Text variant="small" color="textMuted">
          {t('card.dependants')}
        </Text>
        <Text variant="bodyStrong">{formatList(coveredNames)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
