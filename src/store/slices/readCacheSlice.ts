import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Claim, ClaimSummary, Profile } from '~/store/api';
import { api, PAGE_SIZE } from '~/store/api/api';
import type { CacheEntry, ReadCacheState } from '~/store/readCacheSchema';
import { upsertClaimSummary } from '~/store/upsertClaimSummary';

import { sessionEnded, sessionStarted } from './sessionSlice';

// Android's AsyncStorage holds 6 MB in total, which this cache shares with the drafts.
export const MAX_OPENED_CLAIM_COUNT = 30;

const initialState: ReadCacheState = {
  userId: null,
  profile: null,
  allocations: null,
  recentClaims: null,
  openedClaims: [],
  notifications: null,
};

function createEntry<Data>(data: Data, meta: { fulfilledTimeStamp: number }): CacheEntry<Data> {
  return { data, fetchedAt: meta.fulfilledTimeStamp };
}

function omitReviewData(claim: Claim): Claim {
  return {
    ...claim,
    member: null,
    availableSen: null,
    reviewRestriction: null,
    possibleDuplicates: [],
    resubmission: null,
  };
}

function removeClaim(state: ReadCacheState, claimId: string): void {
  state.openedClaims = state.openedClaims.filter(({ data }) => data.id !== claimId);
  if (!state.recentClaims) return;
  state.recentClaims.data = state.recentClaims.data.filter(({ id }) => id !== claimId);
}

const { endpoints } = api;

/** What the member can read offline: a copy of the latest response of each kind. */
export const readCacheSlice = createSlice({
  name: 'readCache',
  initialState,
  reducers: {
    profileReceived: (_state, { payload }: PayloadAction<CacheEntry<Profile>>) => ({
      ...initialState,
      userId: payload.data.id,
      profile: payload,
    }),
    claimSubmitted({ recentClaims }, { payload: claim }: PayloadAction<ClaimSummary>) {
      if (!recentClaims) return;
      recentClaims.data = upsertClaimSummary(recentClaims.data, claim).slice(0, PAGE_SIZE);
    },
    claimDeleted: (state, { payload: claimId }: PayloadAction<string>) =>
      removeClaim(state, claimId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(sessionStarted, (state, { payload: { userId } }) =>
        state.userId === userId ? state : { ...initialState, userId },
      )
      .addMatcher(
        isAnyOf(endpoints.getProfile.matchFulfilled, endpoints.updateProfile.matchFulfilled),
        (state, { payload, meta }) => {
          state.profile = createEntry(payload, meta);
        },
      )
      .addMatcher(endpoints.listAllocations.matchFulfilled, (state, { payload, meta }) => {
        state.allocations = createEntry(payload, meta);
      })
      .addMatcher(endpoints.listClaimPages.matchFulfilled, (state, { payload, meta }) => {
        const { status, year } = meta.arg.originalArgs;
        if (!status && !year) state.recentClaims = createEntry(payload.pages[0]?.items ?? [], meta);
      })
      .addMatcher(endpoints.listNotificationPages.matchFulfilled, (state, { payload, meta }) => {
        const items = payload.pages[0]?.items.filter(({ audience }) => audience === 'member');
        state.notifications = createEntry(items ?? [], meta);
      })
      .addMatcher(
        isAnyOf(endpoints.getClaim.matchFulfilled, endpoints.applyClaimAction.matchFulfilled),
        (state, { payload: claim, meta }) => {
          if (claim.memberId !== state.profile?.data.member.id) return;
          state.openedClaims = [
            createEntry(omitReviewData(claim), meta),
            ...state.openedClaims.filter(({ data }) => data.id !== claim.id),
          ].slice(0, MAX_OPENED_CLAIM_COUNT);
        },
      )
      .addMatcher(endpoints.getClaim.matchRejected, (state, { payload: error, meta }) => {
        if (error?.code === 'not_found') removeClaim(state, meta.arg.originalArgs.claimId);
      }),
});

export const { claimDeleted, claimSubmitted, profileReceived } = readCacheSlice.actions;
