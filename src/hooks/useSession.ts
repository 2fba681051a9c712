import { useMemo } from 'react';

import type { Biometrics } from '~/services/Biometrics';
import type { Credentials } from '~/store/session/authRequests';
import { type SessionStatus, sessionUnlocked } from '~/store/slices/sessionSlice';

import { useAppRuntime, useAppSelector } from './store';

interface SessionActions {
  /** Rejects with an `ApiError`. */
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: (options: { deleteDrafts: boolean }) => Promise<void>;
  /** Shows the system prompt. Resolves to `false` when the user does not pass it. */
  unlockSession: Biometrics['authenticate'];
}

interface Session extends SessionActions {
  status: SessionStatus;
  /** Whether the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export function useSession(): Session {
  const { services, sessionManager, store } = useAppRuntime();
  const { status, hasExpired } = useAppSelector((state) => state.session);

  const actions = useMemo<SessionActions>(
    () => ({
      signIn: (credentials) => sessionManager.signIn(credentials),
      signOut: (options) => sessionManager.signOut(options),
      async unlockSession(prompt) {
        const isAuthenticated = await services.biometrics.authenticate(prompt);
        if (isAuthenticated) store.dispatch(sessionUnlocked());
        return isAuthenticated;
      },
    }),
    [services, sessionManager, store],
  );

  return { status, hasExpired, ...actions };
}
