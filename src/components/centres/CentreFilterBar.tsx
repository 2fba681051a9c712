import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '~/components/Pill';
import { PillGroup } from '~/components/PillGroup';
import { ScrollRow } from '~/components/ScrollRow';
import type { CentreType } from '~/store/api';
import { colors, spacing } from '~/theme';

export interface CentreFilters {
  type?: CentreType;
  isPanel?: true;
}

interface CentreFilterBarProps {
  filters: CentreFilters;
  onChange: (filters: CentreFilters) => void;
}

const CENTRE_TYPES: CentreType[] = ['clinic', 'hospital', 'dental', 'optical'];

export function CentreFilterBar({ filters, onChange }: CentreFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const typeOptions = [
    { value: undefined, label: t('common.all') },
    ...CENTRE_TYPES.map((type) => ({ value: type, label: t(`centres.type.${type}`) })),
  ];

  return (
    <ScrollRow>
      <Pill
        role="checkbox"
        label={t('centres.panel')}
        accessibilityLabel={t('centres.panelOnly')}
        icon={filters.isPanel ? 'checkmark-circle' : 'ellipse-outline'}
        isSelected={filters.isPanel}
        onPress={() => onChange({ ...filters, isPanel: filters.isPanel ? undefined : true })}
      />
      <View style={styles.separator} />
      <PillGroup
        label={t('centres.typeFilter')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  separator: { width: 1, height: spacing.xl, backgroundColor: colors.fieldBorder },
});
