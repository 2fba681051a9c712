import { type Resource, useResource } from '~/hooks/resource';
import type { ReviewQueueCounts } from '~/store/api';
import { api } from '~/store/api/api';

import { useIsReviewer } from './useIsReviewer';

/** Sends no request for a user without a reviewer role. */
export function useReviewQueueCounts(): Resource<ReviewQueueCounts> {
  const isReviewer = useIsReviewer();
  return useResource(api.useGetReviewQueueCountsQuery(undefined, { skip: !isReviewer }));
}
