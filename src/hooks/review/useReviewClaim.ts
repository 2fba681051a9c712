import { type Resource, useResource } from '~/hooks/resource';
import type { Claim } from '~/store/api';
import { api } from '~/store/api/api';

/** Fetches the claim on mount and on `refresh` only, and never persists it. */
export function useReviewClaim(claimId: string): Resource<Claim> {
  return useResource(api.useGetReviewClaimQuery({ claimId }, { refetchOnMountOrArgChange: true }));
}
