import type { AppLifecycle } from '~/services/AppLifecycle';
import type { Unsubscribe } from '~/services/types';
import type { AppDispatch } from '~/store/createStore';
import { lockTimeoutElapsed } from '~/store/slices/sessionSlice';
import { MINUTE_MS } from '~/utils/dates';

// Android's pickers move the app to the background, so a short absence must not lock it.
export const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** Compares timestamps, because timers do not run while the app is in the background. */
export function startLockTimer(appLifecycle: AppLifecycle, dispatch: AppDispatch): Unsubscribe {
  let backgroundedAt: number | null = null;

  return appLifecycle.subscribe((state) => {
    if (state === 'background') {
      backgroundedAt ??= Date.now();
    } else if (backgroundedAt !== null) {
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = null;
      // A negative interval means that the device's clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) dispatch(lockTimeoutElapsed());
    }
  });
}
