import { createSlice } from '@reduxjs/toolkit';

const labelsSlice = createSlice({
  name: 'labels',
  initialState: { printingLabelIds: [] },
  reducers: {
    printStarted(state, { payload: labelIds }) {
      state.printingLabelIds.push(...labelIds);
    },
    printEnded(state, { payload: labelIds }) {
      state.printingLabelIds = state.printingLabelIds.filter((id) => !labelIds.includes(id));
    },
  },
});

export const { printStarted, printEnded } = labelsSlice.actions;
export default labelsSlice.reducer;

export const selectPrintingLabelIds = (state) => state.labels.printingLabelIds;
export const selectIsPrinting = (state) => state.labels.printingLabelIds.length > 0;
