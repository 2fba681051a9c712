import { selectIsOnline } from '~/store/slices/connectivitySlice';

import { useAppSelector } from './store';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
