import { type Resource, useResource } from '~/hooks/resource';
import { useAppSelector } from '~/hooks/store';
import type { Allocation } from '~/store/api';
import { api } from '~/store/api/api';

/** The member's allocation for every year. */
export function useAllocations(): Resource<Allocation[]> {
  const cacheEntry = useAppSelector((state) => state.readCache.allocations);
  return useResource(api.useListAllocationsQuery({}), cacheEntry);
}
