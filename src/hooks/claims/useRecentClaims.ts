import { useMemo } from 'react';

import type { Resource } from '~/hooks/resource';
import type { ClaimSummary } from '~/store/api';
import { PAGE_SIZE } from '~/store/api/api';

import { useClaimList } from './useClaimList';

/** The first page of the unfiltered claim list, which is the page that is kept for offline use. */
export function useRecentClaims(): Resource<ClaimSummary[]> {
  const resource = useClaimList({});
  const data = useMemo(() => resource.data?.slice(0, PAGE_SIZE), [resource.data]);
  return { ...resource, data };
}
