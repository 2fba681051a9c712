import type { Profile } from '~/store/api';
import { api } from '~/store/api/api';

import { type Resource, useResource } from './resource';
import { useAppSelector } from './store';

export function useProfile(): Resource<Profile> {
  const cacheEntry = useAppSelector((state) => state.readCache.profile);
  return useResource(api.useGetProfileQuery(), cacheEntry);
}
