import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Locale } from '~/store/api';
import { api } from '~/store/api/api';
import { localeSchema } from '~/store/readCacheSchema';

import { sessionEnded, sessionStarted } from './sessionSlice';

export const preferencesSchema = z.object({
  /** `null` follows the device. */
  locale: localeSchema.nullable(),
  /** The user of the latest session. It outlives that session, to reveal a change of user. */
  lastUserId: z.string().nullable(),
  hasAnsweredPushPrompt: z.boolean(),
  /** Changes to the signed-in user's profile that the server has not confirmed. */
  unsyncedChanges: z.object({
    locale: localeSchema.optional(),
    pushEnabled: z.boolean().optional(),
  }),
});

type PreferencesState = z.infer<typeof preferencesSchema>;

const initialState: PreferencesState = {
  locale: null,
  lastUserId: null,
  hasAnsweredPushPrompt: false,
  unsyncedChanges: {},
};

export function resolveLocale(chosenLocale: Locale | null, languageCode: string | null): Locale {
  return chosenLocale ?? (languageCode === 'ms' ? 'ms' : 'en');
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    localeChanged(state, { payload: locale }: PayloadAction<Locale>) {
      state.locale = locale;
      state.unsyncedChanges.locale = locale;
    },
    pushEnabledChanged(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.unsyncedChanges.pushEnabled = isEnabled;
    },
    pushPromptAnswered(state) {
      state.hasAnsweredPushPrompt = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { userId } }) => {
        if (state.lastUserId !== userId) delete state.unsyncedChanges.pushEnabled;
        state.lastUserId = userId;
      })
      .addCase(sessionEnded, ({ lastUserId, locale }) => ({ ...initialState, lastUserId, locale }))
      .addMatcher(api.endpoints.updateProfile.matchFulfilled, (state, { payload: profile }) => {
        const changes = state.unsyncedChanges;
        if (changes.locale === profile.locale) delete changes.locale;
        if (changes.pushEnabled === profile.pushEnabled) delete changes.pushEnabled;
      }),
});

export const { localeChanged, pushEnabledChanged, pushPromptAnswered } = preferencesSlice.actions;
