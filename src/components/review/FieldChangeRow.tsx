import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useFormatters } from '~/i18n/useFormatters';
import type { Claim, ClaimCategory } from '~/store/api';
import { spacing } from '~/theme';
import { formatAmount } from '~/utils/amount';

type FieldChange = NonNullable<Claim['resubmission']>['fieldChanges'][number];

export function FieldChangeRow({ change }: { change: FieldChange }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatValue(value: string | null): string {
    if (!value)
      return t(change.field === 'patient' ? 'review.detail.self' : 'review.changes.blank');
    // The API sends every field's value as a string, so `field` determines its type.
    if (change.field === 'claimedSen') return formatAmount(Number(value));
    if (change.field === 'treatmentDate') return formatDate(value);
    if (change.field === 'category') return t(`common.category.${value as ClaimCategory}`);
    return value;
  }

  const label = t(`review.changes.fields.${change.field}`);
  const oldValue = formatValue(change.oldValue);
  const newValue = formatValue(change.newValue);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}. ${t('review.changes.valueChange', { oldValue, newValue })}`}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="small" color="textMuted" style={[styles.value, styles.oldValue]}>
          {oldValue}
        </Text>
        <Icon name="arrow-forward" size={14} color="textMuted" />
        <Text variant="label" style={styles.value}>
          {newValue}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  value: { flexShrink: 1 },
  oldValue: { textDecorationLine: 'line-through' },
});
