import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '~/components/ActionBar';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollBody } from '~/components/ScrollBody';

interface CameraUnavailableProps {
  title: string;
  cause: 'denied' | 'failed';
  /** The button that removes the cause. */
  children: ReactNode;
}

export function CameraUnavailable({ title, cause, children }: CameraUnavailableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={title} hasBackButton />
      <ScrollBody contentContainerStyle={styles.content}>
        <EmptyState
          icon="camera-outline"
          title={t(`claimForm.camera.${cause}Title`)}
          message={t(`claimForm.camera.${cause}Message`)}
        />
      </ScrollBody>
      <ActionBar>{children}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
