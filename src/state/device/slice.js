// State that the phone's accounts share. Everything but `startStatus` is saved in preference storage.
import { createSlice } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    startStatus: 'starting',
    /** The signed-in accounts: `{userId, name, email}`. */
    accounts: [],
    activeUserId: null,
    /** `'system'` follows the phone. */
    preferences: { language: 'system', theme: 'system' },
    clockOffsetMs: 0,
  },
  reducers: {
    deviceRestored(state, { payload }) {
      Object.assign(state, payload);
    },
    startStatusChanged(state, { payload }) {
      state.startStatus = payload;
    },
    accountSignedIn(state, { payload: account }) {
      state.accounts = [...state.accounts.filter(({ userId }) => userId !== account.userId), account];
      state.activeUserId = account.userId;
    },
    accountSignedOut(state, { payload: userId }) {
      state.accounts = state.accounts.filter((account) => account.userId !== userId);
      if (state.activeUserId === userId) state.activeUserId = null;
    },
    preferencesChanged(state, { payload }) {
      Object.assign(state.preferences, payload);
    },
    clockOffsetMeasured(state, { payload }) {
      state.clockOffsetMs = payload;
    },
  },
});

export const {
  deviceRestored,
  startStatusChanged,
  accountSignedIn,
  accountSignedOut,
  preferencesChanged,
  clockOffsetMeasured,
} = deviceSlice.actions;
export default deviceSlice.reducer;
