import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~/theme';

import { Logo } from './Logo';
import { Text } from './Text';

/** The logo and the app's name, for a brand-coloured background. */
export function Wordmark({ size }: { size: 'regular' | 'large' }): ReactNode {
  const { t } = useTranslation();
  const isLarge = size === 'large';
  return (
    <View style={styles.row}>
      <Logo size={isLarge ? 34 : 24} color="onBrand" />
      <Text variant={isLarge ? 'title' : 'heading'} color="onBrand" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
