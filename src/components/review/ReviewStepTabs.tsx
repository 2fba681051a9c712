import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { TAB_ROLES } from '~/components/tabRoles';
import { Text } from '~/components/Text';
import type { ReviewQueueCounts, ReviewStep } from '~/store/api';
import { colors, pressedStyle, sizes } from '~/theme';

interface ReviewStepTabsProps {
  steps: ReviewStep[];
  selectedStep: ReviewStep;
  counts: ReviewQueueCounts | undefined;
  onSelect: (step: ReviewStep) => void;
}

export function ReviewStepTabs({
  steps,
  selectedStep,
  counts,
  onSelect,
}: ReviewStepTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View {...TAB_ROLES.list} style={styles.tabs}>
      {steps.map((step) => {
        const isSelected = step === selectedStep;
        const label = t(`review.steps.${step}`);
        return (
          <Pressable
            key={step}
            {...TAB_ROLES.tab}
            aria-selected={isSelected}
            onPress={() => onSelect(step)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selectedTab,
              pressed && pressedStyle,
            ]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'brand' : 'textMuted'} isCentred>
              {counts ? `${label} · ${counts[step]}` : label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: { borderBottomColor: colors.brand },
});
