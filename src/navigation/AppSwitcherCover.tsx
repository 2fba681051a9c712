import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from '~/components/Logo';
import { useIsAppActive } from '~/hooks/useIsAppActive';
import { useServices } from '~/hooks/useServices';
import { colors } from '~/theme';

/** Keeps the screens out of the app switcher's snapshot for as long as it is mounted. */
export function AppSwitcherCover(): ReactNode {
  const { appSwitcherProtection, crashReporter } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    const reportError = (error: unknown) => crashReporter.reportError(error);
    appSwitcherProtection.enable().catch(reportError);
    return () => void appSwitcherProtection.disable().catch(reportError);
  }, [appSwitcherProtection, crashReporter]);

  // On iOS the native protection blurs only the root view, which leaves an open sheet legible.
  if (Platform.OS !== 'ios' || isAppActive) return null;
  return (
    <FullWindowOverlay>
      <View testID="app-switcher-cover" style={styles.cover}>
        <Logo size={96} color="onBrand" />
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand },
});
