import { useEffect } from 'react';

import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';
import { useServices } from '~/hooks/useServices';

/** Raises the brightness while `isEnabled` and the calling screen is visible. */
export function useMaximumBrightness(isEnabled: boolean): void {
  const { screenBrightness } = useServices();
  const shouldMaximize = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    if (!shouldMaximize) return;
    void screenBrightness.maximize();
    return () => void screenBrightness.restore();
  }, [shouldMaximize, screenBrightness]);
}
