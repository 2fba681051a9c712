import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '~/components/IconButton';
import { LightStatusBar } from '~/components/LightStatusBar';
import { Text } from '~/components/Text';
import { colors, radii, sizes, spacing } from '~/theme';

interface CameraLayoutProps {
  title: string;
  hint: string;
  headerControl?: ReactNode;
  controls?: ReactNode;
  /** The live preview or the photo. */
  children?: ReactNode;
}

export const SHUTTER_SIZE = 72;

export function CameraLayout({
  title,
  hint,
  headerControl,
  controls,
  children,
}: CameraLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <LightStatusBar />
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="onBrand"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="bodyStrong" color="onBrand" role="heading" isCentred style={styles.title}>
          {title}
        </Text>
        <View style={styles.headerControl}>{headerControl}</View>
      </View>
      <View style={styles.media}>{children}</View>
      <View style={styles.footer}>
        <Text variant="small" color="onBrand" isCentred>
          {hint}
        </Text>
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
  headerControl: { width: sizes.touchTarget },
  media: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  footer: { gap: spacing.md, padding: spacing.lg },
  controls: { minHeight: SHUTTER_SIZE, justifyContent: 'center' },
});
