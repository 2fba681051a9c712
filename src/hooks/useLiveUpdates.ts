import { useEffect } from 'react';

import { connectLiveUpdates } from '~/store/connectLiveUpdates';
import { selectSyncCount } from '~/store/slices/connectivitySlice';

import { useAppDispatch, useAppSelector, useUserSession } from './store';
import { useServices } from './useServices';

/** Each sync opens a new socket, because a change of network can leave the old one half-open. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { apiUrl, appLifecycle } = useServices();
  const { client } = useUserSession();
  const syncCount = useAppSelector(selectSyncCount);

  useEffect(() => {
    if (appLifecycle.getState() === 'background') return undefined;

    const disconnect = connectLiveUpdates(apiUrl, client, dispatch);
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state === 'background') disconnect();
    });
    return () => {
      unsubscribe();
      disconnect();
    };
  }, [apiUrl, appLifecycle, client, dispatch, syncCount]);
}
