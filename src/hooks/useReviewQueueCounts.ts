import type { ReviewQueueCounts } from '~/store/api';
import { api } from '~/store/api/api';

import { type Resource, useResource } from './resource';
import { useProfile } from './useProfile';

/** Sends no request for a user without a reviewer role. */
export function useReviewQueueCounts(): Resource<ReviewQueueCounts> {
  const isReviewer = useProfile().data?.roles.some((role) => role !== 'member');
  return useResource(api.useGetReviewQueueCountsQuery(undefined, { skip: !isReviewer }));
}
