import { createSlice } from '@reduxjs/toolkit';
import { selectRecords } from '../legacy';
import { getOpenLabelsSource, getRecentLabelsSource } from './sources';

const NO_DRAFTS = [];

const labelsSlice = createSlice({
  name: 'labels',
  initialState: { draftsByStoreId: {}, printingLabelIds: [] },
  reducers: {
    /** Adds or replaces `draft` as the store's last one. A draft without copies is removed. */
    draftChanged(state, { payload: { storeId, draft } }) {
      const otherDrafts = (state.draftsByStoreId[storeId] ?? []).filter(({ id }) => id !== draft.id);
      state.draftsByStoreId[storeId] = draft.copyCount > 0 ? [...otherDrafts, draft] : otherDrafts;
    },
    draftsCleared(state, { payload: storeId }) {
      delete state.draftsByStoreId[storeId];
    },
    printStarted(state, { payload: labelIds }) {
      state.printingLabelIds.push(...labelIds);
    },
    printEnded(state, { payload: labelIds }) {
      state.printingLabelIds = state.printingLabelIds.filter((id) => !labelIds.includes(id));
    },
  },
});

export const { draftChanged, draftsCleared, printStarted, printEnded } = labelsSlice.actions;
export default labelsSlice.reducer;

export const selectDrafts = (state, storeId) => state.labels.draftsByStoreId[storeId] ?? NO_DRAFTS;
export const selectPrintingLabelIds = (state) => state.labels.printingLabelIds;
export const selectIsPrinting = (state) => state.labels.printingLabelIds.length > 0;

/** Selects the label `labelId` from the store's open or recent labels, or null. */
export function selectCachedLabel(state, storeId, labelId) {
  const findLabel = (source) => selectRecords(state, source).find((label) => label.id === labelId);
  return findLabel(getOpenLabelsSource(storeId)) ?? findLabel(getRecentLabelsSource(storeId)) ?? null;
}
