import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsAppActive(): boolean {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribe(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => appLifecycle.getState() === 'active');
}
