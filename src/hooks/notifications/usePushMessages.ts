import { useEffect } from 'react';

import { useAppDispatch, useAppSelector, useUserSession } from '~/hooks/store';
import { useServices } from '~/hooks/useServices';
import { api, CLAIM_TRANSITION_TAGS, UNCACHED } from '~/store/api/api';
import { pushTapHandled, pushTapped } from '~/store/slices/pushSlice';

import { useOpenNotification } from './useOpenNotification';

/** Refetches on every push, and opens the claim of a tapped one once the app is unlocked. */
export function usePushMessages(): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const { client, userId } = useUserSession();
  const openNotification = useOpenNotification();
  const pendingTap = useAppSelector(({ push, session }) =>
    session.status === 'signedIn' ? push.pendingTap : null,
  );

  useEffect(
    () =>
      pushGateway.onMessage((message) => {
        const claimTag = { type: 'Claim', id: message.claimId } as const;
        dispatch(api.util.invalidateTags([claimTag, ...CLAIM_TRANSITION_TAGS]));
        if (message.isOpened) dispatch(pushTapped({ userId, message }));
      }),
    [dispatch, pushGateway, userId],
  );

  useEffect(() => {
    if (!pendingTap) return;
    openNotification(pendingTap.message);
    // The request reveals an expired session. The tap then stays pending until the next sign-in.
    void dispatch(api.endpoints.getProfile.initiate(undefined, UNCACHED)).then(() => {
      if (!client.isClosed) dispatch(pushTapHandled());
    });
  }, [client, dispatch, openNotification, pendingTap]);
}
