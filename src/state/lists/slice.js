import { createSlice, original } from '@reduxjs/toolkit';
import { syncRequested } from '../connection/slice';
import { syncCommitted } from '../sync/slice';
import { getListKey } from './sources';

const UNLOADED_LIST = {
  records: [],
  isPartial: false,
  nextCursor: null,
  fetchedAt: null,
  // A refresh of a paged list fetches at least this many records, so the user keeps the pages that they scrolled to.
  minRecordCount: 0,
  isLoaded: false,
  isFetching: false,
  // A stale list on the focused screen refreshes at once.
  isStale: false,
  error: null,
};

function updateList(state, listKey, fields) {
  state[listKey] = { ...(original(state)[listKey] ?? UNLOADED_LIST), ...fields };
}

function invalidateLists(state, fields) {
  for (const listKey of Object.keys(state)) updateList(state, listKey, { ...fields, isStale: true });
}

const listsSlice = createSlice({
  name: 'lists',
  initialState: {},
  reducers: {
    listLoaded(state, { payload: { listKey, list } }) {
      updateList(state, listKey, { ...list, isLoaded: true });
    },
    fetchStarted(state, { payload: { listKey, isNextPage } }) {
      const pagingFields = isNextPage && { minRecordCount: state[listKey].records.length + 1 };
      updateList(state, listKey, { ...pagingFields, isFetching: true, isStale: false });
    },
    fetchEnded(state, { payload: { listKey, error } }) {
      updateList(state, listKey, { isFetching: false, error });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncRequested, (state) => invalidateLists(state))
      .addCase(syncCommitted, (state, { payload: { hasLostAccess, operationIds } }) => {
        if (hasLostAccess) invalidateLists(state, { records: [], isPartial: false, nextCursor: null, fetchedAt: null });
        else if (operationIds.length > 0) invalidateLists(state);
      }),
});

export const { listLoaded, fetchStarted, fetchEnded } = listsSlice.actions;
export default listsSlice.reducer;

export const selectList = (state, source) => (source && state.lists[getListKey(source)]) || UNLOADED_LIST;
