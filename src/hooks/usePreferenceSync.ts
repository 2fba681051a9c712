import { useEffect, useState } from 'react';

import { api, UNTRACKED } from '~/store/api/api';
import { selectSyncCount } from '~/store/slices/connectivitySlice';
import { createMutex } from '~/utils/createMutex';

import { useAppDispatch, useAppSelector, useUserSession } from './store';

/** Sends unconfirmed preference changes to the server, and again on reconnect and foreground. */
export function usePreferenceSync(): void {
  const dispatch = useAppDispatch();
  const { client } = useUserSession();
  const changes = useAppSelector((state) => state.preferences.unsyncedChanges);
  const syncCount = useAppSelector(selectSyncCount);
  // Requests run in order, so that the server ends with the latest choice.
  const [runExclusively] = useState(createMutex);

  useEffect(() => {
    if (Object.keys(changes).length === 0) return;
    const request = { profileUpdateRequest: changes };
    void runExclusively(async () => {
      if (client.isClosed) return;
      await dispatch(api.endpoints.updateProfile.initiate(request, UNTRACKED));
    });
  }, [changes, client, dispatch, runExclusively, syncCount]);
}
