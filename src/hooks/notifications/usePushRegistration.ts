import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector, useUserSession } from '~/hooks/store';
import { useServices } from '~/hooks/useServices';
import { api, UNTRACKED } from '~/store/api/api';
import { selectSyncCount } from '~/store/slices/connectivitySlice';
import { pushPermissionChanged } from '~/store/slices/pushSlice';

import { usePushPermission } from './usePushPermission';

/** Keeps the server's copy of the device token current. A failure is retried at the next sync. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pushGateway, crashReporter } = useServices();
  const { client } = useUserSession();
  const { permission } = usePushPermission();
  const syncCount = useAppSelector(selectSyncCount);
  const registeredTokenRef = useRef<string | null>(null);
  const channelName = t('notifications.channelName');

  // The user can change the permission in the phone's settings, so each sync reads it again.
  useEffect(() => {
    async function readPermission(): Promise<void> {
      await pushGateway.setChannelName(channelName);
      dispatch(pushPermissionChanged(await pushGateway.getPermission()));
    }
    readPermission().catch((error: unknown) => crashReporter.reportError(error));
  }, [channelName, crashReporter, dispatch, pushGateway, syncCount]);

  useEffect(() => {
    if (permission !== 'granted') return undefined;

    async function registerToken(token: string): Promise<void> {
      if (client.isClosed || token === registeredTokenRef.current) return;
      registeredTokenRef.current = token;
      const request = { pushTokenRequest: { token, platform: pushGateway.platform } };
      const { error } = await dispatch(
        api.endpoints.registerPushToken.initiate(request, UNTRACKED),
      );
      if (error) registeredTokenRef.current = null;
    }

    // `register` rejects offline and in a build without push credentials. The list works in both.
    pushGateway.register().then(registerToken, () => undefined);
    return pushGateway.onTokenChange(registerToken);
  }, [client, dispatch, permission, pushGateway, syncCount]);
}
