import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './useIsAppActive';
import { useSession } from './useSession';

/** Whether the calling screen is focused, in the foreground and not covered by the lock. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { status } = useSession();
  return isFocused && isAppActive && status === 'signedIn';
}
