import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { PagedList } from '~/components/PagedList';
import { Text } from '~/components/Text';
import { useCentres } from '~/hooks/centres/useCentres';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import type { Coordinates } from '~/services/LocationProvider';

import { CentreCard } from './CentreCard';
import type { CentreFilters } from './CentreFilterBar';
import { CentreListSkeleton } from './CentreListSkeleton';

const RADIUS_KM = 25;

interface CentreListProps {
  origin: { q: string } | Coordinates;
  filters: CentreFilters;
  onClearFilters: () => void;
}

/** The state tells apart towns that share a name. */
function describeSearchOrigin(query: string, state: string | null): string {
  const isStateInformative = state !== null && !query.toLowerCase().includes(state.toLowerCase());
  return isStateInformative ? `${query}, ${state}` : query;
}

export function CentreList({ origin, filters, onClearFilters }: CentreListProps): ReactNode {
  const { t } = useTranslation();
  const centres = useCentres({ ...origin, ...filters, radius: RADIUS_KM });
  const query = 'q' in origin ? origin.q : null;
  const hasFilters = Boolean(filters.type ?? filters.isPanel);

  function getSummary(): string | undefined {
    const count = centres.totalCount;
    if (count === 0) return undefined;
    if (query === null) return t('centres.nearbySummary', { count });
    return t('centres.searchSummary', {
      count,
      origin: describeSearchOrigin(query, centres.originState),
    });
  }

  const summary = getSummary();
  useAnnouncement(summary);

  return (
    <PagedList
      queryKey={JSON.stringify([origin, filters])}
      resource={centres}
      keyExtractor={(centre) => centre.id}
      renderItem={({ item }) => <CentreCard centre={item} />}
      errorTitle={t('centres.errorTitle')}
      offlineMessage={t('centres.offlineMessage')}
      skeleton={<CentreListSkeleton />}
      header={
        summary !== undefined && (
          <Text variant="small" color="textMuted">
            {summary}
          </Text>
        )
      }
      emptyState={
        <EmptyState
          icon="map-outline"
          title={
            query === null
              ? t('centres.empty.nearbyTitle')
              : t('centres.empty.searchTitle', { query })
          }
          message={hasFilters ? t('centres.empty.filteredMessage') : t('centres.empty.message')}
        >
          {hasFilters && (
            <Button
              label={t('centres.empty.clearFilters')}
              variant="outline"
              size="compact"
              onPress={onClearFilters}
            />
          )}
        </EmptyState>
      }
    />
  );
}
