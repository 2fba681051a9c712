import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAB_ROLES } from '~/components/tabRoles';
import { colors, spacing } from '~/theme';

import { TabButton } from './TabButton';
import type { TabParamList } from './types';

/** Unlike the default bar, its height follows the text size and a long label gets a wider tab. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  function selectTab(route: Route<string>) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View {...TAB_ROLES.list} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          // `BottomTabBarProps` takes no param list, so its route names are plain strings.
          routeName={route.name as keyof TabParamList}
          isSelected={index === state.index}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
