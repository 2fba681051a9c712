import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { AuthorizedClient } from '~/store/session/AuthorizedClient';
import { connectivityChanged } from '~/store/slices/connectivitySlice';

import { type ApiError, isOfflineError } from './ApiError';
import { type ApiRequest, sendRequest } from './sendRequest';

export interface ApiDependencies {
  apiUrl: string;
  /** Returns `null` while nobody is signed in. */
  getClient: () => AuthorizedClient | null;
}

export const TAG_TYPES = [
  'Profile',
  'Allocations',
  'ClaimList',
  'Claim',
  'ReviewQueue',
  'Centres',
  'Notifications',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  // `extra` is the thunk argument that `createStore` sets, which RTK Query types as `unknown`.
  const { apiUrl, getClient } = queryApi.extra as ApiDependencies;
  const client = getClient();
  const result = client
    ? await client.runRequest((accessToken) => sendRequest(apiUrl, request, accessToken))
    : await sendRequest(apiUrl, request);
  if (!client?.isClosed) queryApi.dispatch(connectivityChanged(!isOfflineError(result.error)));
  return result;
};

/** `npm run generate:api` injects the server's endpoints into this API. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // The default defers every refetch until no request is pending, however slow that request is.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
