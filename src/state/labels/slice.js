import { createSlice } from '@reduxjs/toolkit';

const labelsSlice = createSlice({
  name: 'labels',
  initialState: { printingLabelIds: [], unconfirmedJob: null },
  reducers: {
    printStarted(state, { payload: labelIds }) {
      state.printingLabelIds.push(...labelIds);
      state.unconfirmedJob = null;
    },
    printEnded(state, { payload: labelIds }) {
      state.printingLabelIds = state.printingLabelIds.filter((id) => !labelIds.includes(id));
    },
    unconfirmedJobChanged(state, { payload: job }) {
      state.unconfirmedJob = job;
    },
  },
});

export const { printStarted, printEnded, unconfirmedJobChanged } = labelsSlice.actions;
export default labelsSlice.reducer;

export const selectPrintingLabelIds = (state) => state.labels.printingLabelIds;
export const selectIsPrinting = (state) => state.labels.printingLabelIds.length > 0;
/** Selects the last job, `{labels, storeId, sentAt}`, if its printer reported no status, and otherwise null. */
export const selectUnconfirmedJob = (state) => state.labels.unconfirmedJob;
