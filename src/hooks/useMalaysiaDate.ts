import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '~/hooks/useServices';
import { getMalaysiaDate } from '~/utils/dates';

/** Today's date. A screen left open overnight renders again when the app returns. */
export function useMalaysiaDate(): string {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribe(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, getMalaysiaDate);
}
