import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '~/hooks/resource';
import { useFormatters } from '~/i18n/useFormatters';

import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';

export function isShowingStaleData({ data, error, isOffline }: Resource<unknown>): boolean {
  return data !== undefined && (isOffline || error !== null);
}

/** Explains why the data on screen may be out of date. Renders nothing for fresh data. */
export function ResourceBanner({ resource }: { resource: Resource<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { formatLastUpdated } = useFormatters();
  const { isOffline, lastUpdatedAt, refresh } = resource;

  if (!isShowingStaleData(resource)) return null;
  if (isOffline) return <OfflineBanner lastUpdatedAt={lastUpdatedAt} />;
  return (
    <Notice
      tone="warning"
      icon="refresh"
      title={t('common.refreshFailed')}
      message={lastUpdatedAt === null ? undefined : formatLastUpdated(lastUpdatedAt)}
      onPress={refresh}
    />
  );
}
