import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectivityState {
  /** The latest evidence, from the device or from a request's result. */
  isOnline: boolean;
  /** Whether the app has been offline since the last sync. A later success repeats no request. */
  isSyncDue: boolean;
  /** Increments on reconnect and on foreground. An effect that depends on it runs again then. */
  syncCount: number;
}

const initialState: ConnectivityState = { isOnline: true, isSyncDue: false, syncCount: 0 };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      if (!isOnline) state.isSyncDue = true;
    },
    syncRequested(state) {
      state.isSyncDue = false;
      state.syncCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectSyncCount: (state) => state.syncCount,
  },
});

export const { connectivityChanged, syncRequested } = connectivitySlice.actions;
export const { selectIsOnline, selectSyncCount } = connectivitySlice.selectors;
