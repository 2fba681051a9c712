import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type DraftRecord, isDraft } from '~/outbox/draft';
import type { SendProgress } from '~/outbox/SendQueue';

import { sessionEnded } from './sessionSlice';

/** A mirror of the outbox, for rendering. The outbox owns the durable copy. */
interface DraftsState {
  records: DraftRecord[];
  progressByClaimId: Record<string, SendProgress>;
}

const initialState: DraftsState = { records: [], progressByClaimId: {} };

const selectRecords = (state: DraftsState): DraftRecord[] => state.records;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftRecordsChanged(state, { payload }: PayloadAction<DraftRecord[]>) {
      state.records = payload;
    },
    sendProgressChanged(
      state,
      { payload }: PayloadAction<{ claimId: string; progress: SendProgress }>,
    ) {
      state.progressByClaimId[payload.claimId] = payload.progress;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectDrafts: createSelector(selectRecords, (records) =>
      records.filter(isDraft).sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1)),
    ),
    selectDeletedClaimIds: createSelector(selectRecords, (records) =>
      records.filter((record) => !isDraft(record)).map(({ id }) => id),
    ),
  },
});

export const { draftRecordsChanged, sendProgressChanged } = draftsSlice.actions;
export const { selectDeletedClaimIds, selectDrafts } = draftsSlice.selectors;
