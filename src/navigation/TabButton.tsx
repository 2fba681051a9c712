import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CountBadge } from '~/components/CountBadge';
import { Icon } from '~/components/Icon';
import { TAB_ROLES } from '~/components/tabRoles';
import { Text } from '~/components/Text';
import { colors, pressedStyle, radii, spacing } from '~/theme';

import type { TabParamList } from './types';

interface TabButtonProps {
  routeName: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

const TAB_ICONS = {
  Home: 'home',
  ClaimList: 'receipt',
  MemberCard: 'card',
  Nearby: 'location',
  ReviewQueue: 'checkmark-done-circle',
} as const;

/** Five labels fit side by side only up to this scale; iOS enlarges one on a long press. */
const MAX_LABEL_FONT_SCALE = 1.1;

export function TabButton({
  routeName,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`common.tabs.${routeName}`);
  const icon = TAB_ICONS[routeName];
  const color = isSelected ? 'brand' : 'textSecondary';

  return (
    <Pressable
      {...TAB_ROLES.tab}
      aria-label={
        badgeCount > 0 ? t('common.tabWithCount', { label, waitingCount: badgeCount }) : label
      }
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && pressedStyle]}
    >
      <View style={styles.iconArea}>
        {isSelected && <View style={styles.selectionIndicator} />}
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        <CountBadge count={badgeCount} />
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  iconArea: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  selectionIndicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
});
