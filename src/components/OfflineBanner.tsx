import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useFormatters } from '~/i18n/useFormatters';

import { Notice } from './Notice';
import { Text } from './Text';

export function OfflineBanner({ lastUpdatedAt }: { lastUpdatedAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatLastUpdated } = useFormatters();
  useAnnouncement(t('common.offline'));

  return (
    <Notice tone="neutral" icon="cloud-offline-outline">
      <Text variant="small" color="neutral">
        <Text variant="smallBold" color="neutral">
          {t('common.offline')}
        </Text>
        {lastUpdatedAt !== null && ` ${formatLastUpdated(lastUpdatedAt)}`}
      </Text>
    </Notice>
  );
}
