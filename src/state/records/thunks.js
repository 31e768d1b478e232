import { readRecords, writeChanges } from '../../database/recordQueries';
import { selectAreRecordsLoaded } from './selectors';
import { localRecordsChanged, recordsLoaded } from './slice';

function loadRecords({ isRemainder }) {
  return async (dispatch, getState, { database, startRecordTypes }) => {
    const filter = { types: startRecordTypes, isExcluded: isRemainder };
    const records = await database.runTransaction(async (connection) => ({
      server: await readRecords(connection, 'records', filter),
      local: await readRecords(connection, 'local_records', filter),
    }));
    dispatch(recordsLoaded({ ...records, isLoaded: isRemainder }));
  };
}

/** Reads the types that the first screen needs, so that the start does not slow down as other data grows. */
export const loadStartRecords = () => loadRecords({ isRemainder: false });

export function loadRemainingRecords() {
  return async (dispatch, getState, { singleFlight }) => {
    if (selectAreRecordsLoaded(getState())) return;
    await singleFlight.joinTask('records', () => dispatch(loadRecords({ isRemainder: true })));
  };
}

/** Saves changes, each `{type, id, record}`, of records that stay on this device. A null `record` deletes. */
export function saveLocalChanges(changes) {
  return async (dispatch, getState, { database }) => {
    await database.runTransaction((connection) => writeChanges(connection, 'local_records', changes));
    dispatch(localRecordsChanged(changes));
  };
}

export const saveLocalRecord = (type, record) => saveLocalChanges([{ type, id: record.id, record }]);
