import { skipToken } from '@reduxjs/toolkit/query';

import { REFETCH_ON_OPEN, type Resource, useResource } from '~/hooks/resource';
import { useAppSelector } from '~/hooks/store';
import type { Claim } from '~/store/api';
import { api } from '~/store/api/api';

/** One of the member's own claims. A `null` id sends no request. */
export function useClaim(claimId: string | null): Resource<Claim> {
  const query = api.useGetClaimQuery(claimId === null ? skipToken : { claimId }, REFETCH_ON_OPEN);
  const cacheEntry = useAppSelector((state) =>
    state.readCache.openedClaims.find(({ data }) => data.id === claimId),
  );
  const resource = useResource(query, cacheEntry);
  return resource.error?.code === 'not_found' ? { ...resource, data: undefined } : resource;
}
