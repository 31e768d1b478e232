import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

/** Dispatched on start, sign-in, foreground, reconnect and "send now". Ends retry delays and refreshes data. */
export const syncRequested = createAction('connection/syncRequested');

/** Dispatched when the API answers a read after an outage, which NetInfo may not have reported. Ends retry delays. */
export const serverRecovered = createAction('connection/serverRecovered');

export const isRetryTrigger = isAnyOf(syncRequested, serverRecovered);

const connectionSlice = createSlice({
  name: 'connection',
  // isOnline is for display. It never prevents a request, because NetInfo can be wrong either way.
  initialState: {
    isOnline: true,
    isForeground: true,
    syncCount: 0,
    connectivityEventCount: 0,
    hasLastReadFailed: false,
  },
  reducers: {
    connectivityChanged(state, { payload }) {
      state.isOnline = payload;
      state.connectivityEventCount += 1;
    },
    readEnded(state, { payload: hasFailed }) {
      state.hasLastReadFailed = hasFailed;
    },
    onlineChanged(state, { payload }) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }) {
      state.isForeground = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isRetryTrigger, (state) => {
      state.syncCount += 1;
    }),
});

export const { connectivityChanged, readEnded, onlineChanged, foregroundChanged } = connectionSlice.actions;
export default connectionSlice.reducer;

export const selectConnection = (state) => state.connection;
export const selectIsOnline = (state) => state.connection.isOnline;
export const selectIsForeground = (state) => state.connection.isForeground;
export const selectSyncCount = (state) => state.connection.syncCount;
