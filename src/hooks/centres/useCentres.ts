import { type PagedResource, usePagedResource } from '~/hooks/resource';
import type { Centre, CentreQuery } from '~/store/api';
import { api } from '~/store/api/api';

interface CentresResource extends PagedResource<Centre> {
  totalCount: number;
  originState: string | null;
}

export function useCentres(centreQuery: CentreQuery): CentresResource {
  const query = api.useListCentrePagesInfiniteQuery(centreQuery);
  const firstPage = query.currentData?.pages[0];
  return {
    ...usePagedResource(query),
    totalCount: firstPage?.totalCount ?? 0,
    originState: firstPage?.originState ?? null,
  };
}
