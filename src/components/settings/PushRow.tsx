import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '~/components/Notice';
import { usePushPermission } from '~/hooks/notifications/usePushPermission';
import { usePreferences } from '~/hooks/usePreferences';
import { useServices } from '~/hooks/useServices';
import { spacing } from '~/theme';

import { SwitchRow } from './SwitchRow';

export function PushRow(): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { isPushEnabled, setPushEnabled } = usePreferences();
  const { permission, canRequestPermission, requestPermission } = usePushPermission();

  function changePushEnabled(isEnabled: boolean) {
    setPushEnabled(isEnabled);
    if (isEnabled && canRequestPermission) void requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('settings.notifications')}
        isOn={isPushEnabled && !canRequestPermission}
        onChange={changePushEnabled}
      />
      {isPushEnabled && permission === 'blocked' && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="notifications-off"
            message={t('settings.notificationsBlocked')}
            onPress={() => linkOpener.openAppSettings()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
