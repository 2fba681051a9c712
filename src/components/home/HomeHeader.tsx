import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '~/components/Avatar';
import { IconButton } from '~/components/IconButton';
import { NotificationBell } from '~/components/notifications/NotificationBell';
import { Text } from '~/components/Text';
import { useProfile } from '~/hooks/useProfile';
import { spacing } from '~/theme';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile().data;

  return (
    <View style={styles.header}>
      <Avatar name={profile?.name ?? ''} />
      <View accessible style={styles.identity}>
        <Text variant="bodyStrong" role="heading" numberOfLines={2}>
          {profile?.name ?? t('common.appName')}
        </Text>
        {profile && (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {[profile.member.memberNo, profile.member.staffCategory].join(' · ')}
          </Text>
        )}
      </View>
      <NotificationBell />
      <IconButton
        icon="settings-outline"
        label={t('home.openSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  identity: { flex: 1, paddingLeft: spacing.md },
});
