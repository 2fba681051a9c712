import type { TagType } from './baseApi';
import {
  generatedApi,
  type GetClaimApiArg,
  type GetClaimApiResponse,
  type ListCentresApiArg,
  type ListCentresApiResponse,
  type ListClaimsApiArg,
  type ListClaimsApiResponse,
  type ListNotificationsApiResponse,
  type ListReviewQueueApiArg,
  type ListReviewQueueApiResponse,
} from './generated';
import type { ApiRequest } from './sendRequest';

export const PAGE_SIZE = 50;

/** Every list and balance that a claim's change of status can affect. */
export const CLAIM_TRANSITION_TAGS: TagType[] = [
  'ClaimList',
  'Allocations',
  'ReviewQueue',
  'Notifications',
];

/** Options for `initiate`, for a mutation and a query whose result no component reads. */
export const UNTRACKED = { track: false };
export const UNCACHED = { subscribe: false, forceRefetch: true };

type Cursor = string | null;
type Filters<Arguments> = Omit<Arguments, 'cursor' | 'limit'>;

export type ClaimFilters = Filters<ListClaimsApiArg>;
export type ReviewQueueFilters = Filters<ListReviewQueueApiArg>;
export type CentreQuery = Filters<ListCentresApiArg>;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }) => lastPage.nextCursor,
};

function createPageQuery(url: string) {
  return ({ queryArg, pageParam }: { queryArg: object | void; pageParam: Cursor }): ApiRequest => ({
    url,
    params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
  });
}

/** The generated endpoints with their cache tags, plus the paged form of each list. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getProfile: { providesTags: ['Profile'] },
      updateProfile: { invalidatesTags: (profile) => (profile ? ['Profile'] : []) },
      listAllocations: { providesTags: ['Allocations'] },
      getClaim: {
        providesTags: (_claim, _error, { claimId }) => [{ type: 'Claim', id: claimId }],
      },
      updateClaim: { invalidatesTags: ['ClaimList'] },
      getReviewQueueCounts: { providesTags: ['ReviewQueue'] },
      applyClaimAction: {
        invalidatesTags: (_claim, _error, { claimId }) => [
          { type: 'Claim', id: claimId },
          ...CLAIM_TRANSITION_TAGS,
        ],
      },
      markNotificationsRead: { invalidatesTags: ['Notifications'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listClaimPages: build.infiniteQuery<ListClaimsApiResponse, ClaimFilters, Cursor>({
        infiniteQueryOptions,
        query: createPageQuery('/claims'),
        providesTags: ['ClaimList'],
      }),
      listReviewQueuePages: build.infiniteQuery<
        ListReviewQueueApiResponse,
        ReviewQueueFilters,
        Cursor
      >({
        infiniteQueryOptions,
        query: createPageQuery('/review-queue'),
        providesTags: ['ReviewQueue'],
      }),
      listCentrePages: build.infiniteQuery<ListCentresApiResponse, CentreQuery, Cursor>({
        infiniteQueryOptions,
        query: createPageQuery('/centres'),
        // The directory rarely changes, so only a failed search is repeated on reconnect.
        providesTags: (_pages, error) => (error ? ['Centres'] : []),
      }),
      listNotificationPages: build.infiniteQuery<ListNotificationsApiResponse, void, Cursor>({
        infiniteQueryOptions,
        query: createPageQuery('/notifications'),
        providesTags: ['Notifications'],
      }),
      // It provides no tag, so a reviewer always acts on the version that they opened.
      getReviewClaim: build.query<GetClaimApiResponse, GetClaimApiArg>({
        query: ({ claimId }) => ({ url: `/claims/${encodeURIComponent(claimId)}` }),
        keepUnusedDataFor: 0,
      }),
    }),
  });
