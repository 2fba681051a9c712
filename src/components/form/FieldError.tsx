import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spacing } from '~/theme';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="small" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
