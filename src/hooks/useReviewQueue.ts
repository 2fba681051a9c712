import type { ReviewQueueFilters, ReviewQueueItem } from '~/store/api';
import { api } from '~/store/api/api';

import { type PagedResource, usePagedResource } from './resource';

export function useReviewQueue(filters: ReviewQueueFilters): PagedResource<ReviewQueueItem> {
  return usePagedResource(api.useListReviewQueuePagesInfiniteQuery(filters));
}
