import { type PagedResource, usePagedResource } from '~/hooks/resource';
import type { ReviewQueueFilters, ReviewQueueItem } from '~/store/api';
import { api } from '~/store/api/api';

export function useReviewQueue(filters: ReviewQueueFilters): PagedResource<ReviewQueueItem> {
  return usePagedResource(api.useListReviewQueuePagesInfiniteQuery(filters));
}
