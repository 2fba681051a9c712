import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { spacing } from '~/theme';

interface ViewerMessageProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands in for a page that the viewer cannot show, on its dark background. */
export function ViewerMessage({ icon, title, message, children }: ViewerMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} color="brandTintStrong" />
      <Text variant="subheading" color="onBrand" isCentred>
        {title}
      </Text>
      <Text variant="small" color="brandTintStrong" isCentred>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
