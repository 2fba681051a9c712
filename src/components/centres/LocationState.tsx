import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { ScrollBody } from '~/components/ScrollBody';
import { Text } from '~/components/Text';
import type { DeviceLocation } from '~/hooks/centres/useDeviceLocation';
import { useServices } from '~/hooks/useServices';

import { CentreListSkeleton } from './CentreListSkeleton';

interface LocationStateProps {
  status: Exclude<DeviceLocation['status'], 'found'>;
  onRequestLocation: () => void;
}

const APPEARANCES = {
  undetermined: { icon: 'location-outline', actionKey: 'centres.location.allow' },
  denied: { icon: 'search-outline', actionKey: 'centres.location.allow' },
  blocked: { icon: 'search-outline', actionKey: 'common.openSettings' },
  servicesOff: { icon: 'navigate-outline', actionKey: 'common.tryAgain' },
  unavailable: { icon: 'compass-outline', actionKey: 'common.tryAgain' },
} as const;

/** Explains why there is no position, and offers the step that can provide one. */
export function LocationState({ status, onRequestLocation }: LocationStateProps): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  if (status === 'locating') {
    return (
      <ScrollBody scrollEnabled={false}>
        <Text variant="small" color="textMuted">
          {t('centres.location.locating')}
        </Text>
        <CentreListSkeleton />
      </ScrollBody>
    );
  }

  const { icon, actionKey } = APPEARANCES[status];
  return (
    <ScrollBody>
      <EmptyState
        icon={icon}
        title={t(`centres.location.${status}.title`)}
        message={t(`centres.location.${status}.message`)}
      >
        <Button
          label={t(actionKey)}
          variant={status === 'undetermined' ? 'primary' : 'outline'}
          size="compact"
          onPress={status === 'blocked' ? () => linkOpener.openAppSettings() : onRequestLocation}
        />
      </EmptyState>
    </ScrollBody>
  );
}
