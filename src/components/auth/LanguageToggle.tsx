import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '~/components/Text';
import { usePreferences } from '~/hooks/usePreferences';
import { LANGUAGE_OPTIONS } from '~/i18n/languageOptions';
import { colors, pressedStyle, radii, sizes, spacing } from '~/theme';

export function LanguageToggle(): ReactNode {
  const { t } = useTranslation();
  const { locale, setLocale } = usePreferences();

  return (
    <View role="radiogroup" aria-label={t('auth.language')} style={styles.track}>
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === locale}
          onPress={() => setLocale(value)}
          style={({ pressed }) => [styles.touchTarget, pressed && pressedStyle]}
        >
          <View
            collapsable={false}
            style={[styles.segment, value === locale && styles.selectedSegment]}
          >
            <Text variant="label" color={value === locale ? 'brand' : 'textSecondary'} isCentred>
              {label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.hero, backgroundColor: colors.border },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.hero - spacing.xs,
    backgroundColor: colors.border,
  },
  selectedSegment: { backgroundColor: colors.surface },
});
