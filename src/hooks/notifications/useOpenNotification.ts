import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Notification } from '~/store/api';

type NotificationTarget = Pick<Notification, 'audience' | 'claimId'>;

/** Opens the claim, or its review detail. Call it from a screen of the root stack. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();

  return useCallback(
    ({ audience, claimId }) => {
      const routeName = audience === 'reviewer' ? 'ReviewDetail' : 'ClaimDetail';
      const topRoute = navigation.getState()?.routes.at(-1);
      const topParams: { claimId?: string } | undefined = topRoute?.params;
      if (topRoute?.name === routeName && topParams?.claimId === claimId) return;
      // `navigate` would replace the claim in an open review, under a half-written comment.
      navigation.dispatch(StackActions.push(routeName, { claimId }));
    },
    [navigation],
  );
}
