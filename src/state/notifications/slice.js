import { createSlice } from '@reduxjs/toolkit';

const notificationsSlice = createSlice({
  name: 'notifications',
  // pendingTap is `{subject, tappedAt}` from a tap until this account's screens have handled it.
  initialState: { pendingTap: null },
  reducers: {
    tapReceived(state, { payload }) {
      state.pendingTap = payload;
    },
    tapCleared(state) {
      state.pendingTap = null;
    },
  },
});

export const { tapReceived, tapCleared } = notificationsSlice.actions;
export default notificationsSlice.reducer;

export const selectPendingTap = (state) => state.notifications.pendingTap;
