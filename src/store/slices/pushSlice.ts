import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PushMessage } from '~/services/PushGateway';
import type { PermissionState } from '~/services/types';

import { sessionEnded, sessionStarted } from './sessionSlice';

interface PushTap {
  userId: string;
  message: PushMessage;
}

interface PushState {
  /** `null` until the device has been asked. */
  permission: PermissionState | null;
  /** A tap is kept until its session proves valid, so that it survives that session's expiry. */
  pendingTap: PushTap | null;
}

const initialState: PushState = { permission: null, pendingTap: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushPermissionChanged(state, { payload }: PayloadAction<PermissionState>) {
      state.permission = payload;
    },
    pushTapped(state, { payload }: PayloadAction<PushTap>) {
      state.pendingTap = payload;
    },
    pushTapHandled(state) {
      state.pendingTap = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        if (state.pendingTap?.userId !== payload.userId) state.pendingTap = null;
      })
      .addCase(sessionEnded, (state, { payload }) => {
        if (!payload.hasExpired) state.pendingTap = null;
      }),
});

export const { pushPermissionChanged, pushTapHandled, pushTapped } = pushSlice.actions;
