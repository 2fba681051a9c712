import { skipToken } from '@reduxjs/toolkit/query';

import type { Centre, CentreQuery } from '~/store/api';
import { api } from '~/store/api/api';

import { type PagedResource, usePagedResource } from './resource';

export interface CentresResource extends PagedResource<Centre> {
  totalCount: number;
  originState: string | null;
}

/** A `null` query sends no request. */
export function useCentres(centreQuery: CentreQuery | null): CentresResource {
  const query = api.useListCentrePagesInfiniteQuery(centreQuery ?? skipToken);
  const firstPage = query.currentData?.pages[0];
  return {
    ...usePagedResource(query),
    totalCount: firstPage?.totalCount ?? 0,
    originState: firstPage?.originState ?? null,
  };
}
