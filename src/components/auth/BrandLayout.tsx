import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogoWatermark } from '~/components/LogoWatermark';
import { Text } from '~/components/Text';
import { Wordmark } from '~/components/Wordmark';
import { useIsShortWindow } from '~/hooks/useIsShortWindow';
import { colors, radii, spacing } from '~/theme';

interface BrandLayoutProps {
  headline: string;
  tagline: string;
  children: ReactNode;
}

/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 136;

/** A brand-coloured hero above a panel that holds `children`. */
export function BrandLayout({ headline, tagline, children }: BrandLayoutProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useIsShortWindow();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LogoWatermark size={340} top={spacing.xxl} right={-110} />
        <View style={[styles.hero, isCompact && styles.compactHero]}>
          <Wordmark size={isCompact ? 'regular' : 'large'} />
          <View style={styles.slogan}>
            <Text variant={isCompact ? 'title' : 'display'} color="onBrand" role="heading">
              {headline}
            </Text>
            <Text color="onBrand">{tagline}</Text>
          </View>
        </View>
        <View style={[styles.panel, { paddingBottom: bottom + spacing.lg }]}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1, overflow: 'hidden' },
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compactHero: { paddingVertical: spacing.lg },
  slogan: { gap: spacing.xs },
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
