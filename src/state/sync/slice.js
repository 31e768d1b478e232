import { createAction, createSlice } from '@reduxjs/toolkit';

/** Asks for a sync without ending the retry delays of uploads: on screen focus, and when the API answers 403. */
export const refreshRequested = createAction('sync/refreshRequested');

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    /** `{cursor, syncedAt, storeFilter, databaseId}` of the stored records. A sign-out leaves `{databaseId, isSignedOut}`. */
    checkpoint: null,
    /** The pages of an unfinished download. They are stored together, so that screens never see half of one. */
    pages: [],
    error: null,
    accessLossCount: 0,
  },
  reducers: {
    checkpointLoaded(state, { payload: checkpoint }) {
      state.checkpoint = checkpoint;
    },
    pageReceived(state, { payload: page }) {
      state.pages = page.isReset ? [page] : [...state.pages, page];
    },
    /** The records, queue and lists slices also read `{isReset, changes, operationIds, hasLostAccess}`. */
    syncCommitted(state, { payload: { checkpoint, hasLostAccess } }) {
      Object.assign(state, { checkpoint, pages: [], error: null });
      if (hasLostAccess) state.accessLossCount += 1;
    },
    syncFailed(state, { payload: error }) {
      state.error = error;
    },
  },
});

export const { checkpointLoaded, pageReceived, syncCommitted, syncFailed } = syncSlice.actions;
export default syncSlice.reducer;

/** Null until the first sync since the sign-in has ended. */
export const selectCheckpoint = ({ sync: { checkpoint } }) => (checkpoint?.isSignedOut ? null : checkpoint);
export const selectSyncedDatabaseId = (state) => state.sync.checkpoint?.databaseId;
export const selectPages = (state) => state.sync.pages;
export const selectSyncError = (state) => state.sync.error;
export const selectAccessLossCount = (state) => state.sync.accessLossCount;

/** Tells whether the device has the records of `storeId`, or of all stores for null. A large scope syncs only some. */
export function selectIsStoreSynced(state, storeId) {
  const checkpoint = selectCheckpoint(state);
  return checkpoint !== null && (checkpoint.storeFilter?.includes(storeId) ?? true);
}
