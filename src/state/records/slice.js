// `server` holds the working set that GET /sync delivered, and `local` the records that stay on this device, such as
// drafts. Each has one Map by id per type. The reducer is plain, because Immer would visit every record.
import { groupBy } from '@prumo/domain/collections';
import { createAction } from '@reduxjs/toolkit';
import { syncCommitted } from '../sync/slice';

/** `{server, local, isLoaded}`, read from SQLite. `isLoaded` is true once every type has been read. */
export const recordsLoaded = createAction('records/loaded');
export const localRecordsChanged = createAction('records/localRecordsChanged');

const INITIAL_STATE = { server: {}, local: {}, isLoaded: false };

function applyChanges(recordsByType, changes) {
  const nextRecordsByType = { ...recordsByType };
  for (const [type, typeChanges] of groupBy(changes, (change) => change.type)) {
    const recordsById = new Map(recordsByType[type]);
    for (const { id, record } of typeChanges) {
      if (record) recordsById.set(id, record);
      else recordsById.delete(id);
    }
    nextRecordsByType[type] = recordsById;
  }
  return nextRecordsByType;
}

export default function reduceRecords(state = INITIAL_STATE, action) {
  if (recordsLoaded.match(action)) {
    const { server, local, isLoaded } = action.payload;
    return { server: { ...state.server, ...server }, local: { ...state.local, ...local }, isLoaded };
  }
  if (localRecordsChanged.match(action) && action.payload.length > 0) {
    return { ...state, local: applyChanges(state.local, action.payload) };
  }
  if (syncCommitted.match(action) && action.payload.changes.length > 0) {
    const { isReset, changes } = action.payload;
    return { ...state, server: applyChanges(isReset ? {} : state.server, changes) };
  }
  return state;
}
