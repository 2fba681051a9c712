import type { Allocation } from '~/store/api';
import { api } from '~/store/api/api';

import { type Resource, useResource } from './resource';
import { useAppSelector } from './store';

/** The member's allocation for every year. */
export function useAllocations(): Resource<Allocation[]> {
  const cacheEntry = useAppSelector((state) => state.readCache.allocations);
  return useResource(api.useListAllocationsQuery({}), cacheEntry);
}
