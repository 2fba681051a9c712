import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionStatus = 'restoring' | 'signedOut' | 'locked' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  userId: string | null;
  /** Whether the server, not the user, ended the last session. */
  hasExpired: boolean;
  isBiometricUnlockEnabled: boolean;
}

const initialState: SessionState = {
  status: 'restoring',
  userId: null,
  hasExpired: false,
  isBiometricUnlockEnabled: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ userId: string; isBiometricUnlockEnabled: boolean }>,
    ): SessionState => ({
      ...payload,
      status: payload.isBiometricUnlockEnabled ? 'locked' : 'signedIn',
      hasExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ hasExpired: boolean }>): SessionState => ({
      ...initialState,
      ...payload,
      status: 'signedOut',
    }),
    restoreFinished(state) {
      if (state.status === 'restoring') state.status = 'signedOut';
    },
    lockTimeoutElapsed(state) {
      if (state.isBiometricUnlockEnabled) state.status = 'locked';
    },
    sessionUnlocked(state) {
      if (state.status === 'locked') state.status = 'signedIn';
    },
    biometricUnlockChanged(state, { payload: isEnabled }: PayloadAction<boolean>) {
      if (state.userId !== null) state.isBiometricUnlockEnabled = isEnabled;
    },
  },
});

export const {
  biometricUnlockChanged,
  lockTimeoutElapsed,
  restoreFinished,
  sessionEnded,
  sessionStarted,
  sessionUnlocked,
} = sessionSlice.actions;
