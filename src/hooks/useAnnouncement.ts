import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True for the screens under the lock, whose text must not be read aloud. */
export const IsMutedContext = createContext(false);

/** Reads each new `message` to a screen reader. iOS has no live regions to do so. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  const isMuted = useContext(IsMutedContext);
  // Covered screens stay mounted and keep updating.
  const canAnnounce = useEffectEvent(() => !isMuted && (navigation?.isFocused() ?? true));

  useEffect(() => {
    if (message && canAnnounce()) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
