import { createSlice, original } from '@reduxjs/toolkit';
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
  isStale: false,
  error: null,
};

function updateList(state, listKey, fields) {
  state[listKey] = { ...(original(state)[listKey] ?? UNLOADED_LIST), ...fields };
}

function applyChange(records, { id, record }) {
  if (!record) return records.filter((candidate) => candidate.id !== id);
  if (!records.some((candidate) => candidate.id === id)) return [record, ...records];
  return records.map((candidate) => (candidate.id === id ? record : candidate));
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
    recordsChanged(state, { payload: changes }) {
      for (const listKey of new Set(changes.map((change) => change.listKey))) {
        const list = original(state)[listKey];
        if (!list?.isLoaded) continue;
        const listChanges = changes.filter((change) => change.listKey === listKey);
        updateList(state, listKey, { records: listChanges.reduce(applyChange, list.records) });
      }
    },
    /** Marks every list as outdated. Those on the focused screen refresh at once. */
    listsInvalidated(state) {
      for (const list of Object.values(state)) list.isStale = true;
    },
  },
});

export const { listLoaded, fetchStarted, fetchEnded, recordsChanged, listsInvalidated } = listsSlice.actions;
export default listsSlice.reducer;

export const selectList = (state, source) => (source && state.lists[getListKey(source)]) || UNLOADED_LIST;
export const selectRecords = (state, source) => selectList(state, source).records;
export const selectDocument = (state, source) => selectRecords(state, source)[0]?.document ?? null;
