import type { AppServices } from '~/services/AppServices';

import { useAppRuntime } from './store';

export function useServices(): AppServices {
  return useAppRuntime().services;
}
