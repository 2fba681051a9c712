import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { type PagedResource, usePagedResource } from '~/hooks/resource';
import { useAppSelector } from '~/hooks/store';
import type { ClaimFilters, ClaimSummary } from '~/store/api';
import { api } from '~/store/api/api';
import { selectDeletedClaimIds } from '~/store/slices/draftsSlice';

/** Until the server answers, the filters apply to the cached first page of the whole list. */
export function useClaimList({ status, year }: ClaimFilters): PagedResource<ClaimSummary> {
  // `null` and an absent filter would otherwise be two cache keys for the same list.
  const query = api.useListClaimPagesInfiniteQuery({
    status: status ?? undefined,
    year: year ?? undefined,
  });
  const recentClaims = useAppSelector((state) => state.readCache.recentClaims);
  const deletedClaimIds = useAppSelector(selectDeletedClaimIds, shallowEqual);

  const cacheEntry = useMemo(() => {
    if (!recentClaims) return null;
    const data = recentClaims.data.filter(
      (claim) => (!status || claim.status === status) && (!year || claim.year === year),
    );
    // An older claim may still match, so the empty state waits for the first response.
    const isInconclusive = data.length === 0 && recentClaims.data.length > 0 && !query.error;
    return isInconclusive ? null : { ...recentClaims, data };
  }, [query.error, recentClaims, status, year]);

  const resource = usePagedResource(query, cacheEntry);
  const data = useMemo(
    () =>
      resource.data?.filter(
        (claim) => claim.status !== 'draft' || !deletedClaimIds.includes(claim.id),
      ),
    [deletedClaimIds, resource.data],
  );
  return { ...resource, data };
}
