import { waitFor } from '@testing-library/react-native';
import { syncRequested } from '../../../src/state/connection/slice';
import { selectNextBatches } from '../../../src/state/queue/scheduling';
import { selectAppliedOperations, selectOperations } from '../../../src/state/queue/selectors';
import applyOperations from '../../../src/state/records/applyOperations';
import computeChanges from '../../../src/state/records/computeChanges';
import { loadRemainingRecords } from '../../../src/state/records/thunks';
import { syncRecords } from '../../../src/state/sync/thunks';
import { downloadReplica } from '../../support/replica';
import { getSession } from './createWorld';

function isQueueIdle(state) {
  const operations = selectOperations(state);
  const isSettled = operations.every(({ status }) => status === 'failed' || status === 'waiting');
  return isSettled && selectNextBatches(state).length === 0;
}

/** Connects every device, and waits until each has only failed operations and those that wait for one. */
export async function waitUntilIdle(world) {
  Object.assign(world, { losesResponses: false, hasResendWaitEnded: true });
  world.devices.forEach((device) => device.adapters.connectivity.setOnline(true));
  const reduxStores = (await Promise.all(world.accounts.map(getSession))).map(({ reduxStore }) => reduxStore);
  const syncAll = () => Promise.all(reduxStores.map(({ dispatch }) => dispatch(syncRecords())));
  await waitFor(async () => {
    reduxStores.forEach(({ dispatch }) => dispatch(syncRequested()));
    await syncAll();
    expect(reduxStores.map(({ getState }) => isQueueIdle(getState()))).not.toContain(false);
  });
  await syncAll();
}

/** After a lost response, each of the new `operations` is applied to records that already hold its result. */
export function expectOperationsToBeIdempotent(initialState, operations) {
  const applyNewOperations = (newOperations) =>
    applyOperations(initialState.records.server, [...selectAppliedOperations(initialState), ...newOperations]);
  expect(applyNewOperations(operations.flatMap((operation) => [operation, operation]))).toEqual(
    applyNewOperations(operations),
  );
}

export async function expectIncrementalChangesToEqualFullOnes({ accounts }) {
  for (const account of accounts) {
    const state = (await getSession(account)).reduxStore.getState();
    const parameters = [state.records.server, selectAppliedOperations(state)];
    expect(computeChanges(...parameters)).toEqual(applyOperations(...parameters));
  }
}

/** Restarts each device offline, so that this compares what SQLite holds. */
export async function expectDevicesToEqualDownloads({ devices, accounts }) {
  for (const device of devices) {
    device.adapters.connectivity.setOnline(false);
    await device.kill();
  }
  for (const account of accounts) {
    const { dispatch, getState } = (await getSession(account)).reduxStore;
    await dispatch(loadRemainingRecords());
    const entries = Object.entries(getState().records.server).flatMap(([type, recordsById]) =>
      [...recordsById].map(([id, record]) => [`${type}/${id}`, record]),
    );
    const { records } = await downloadReplica(account.person);
    expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(records));
  }
}

/** Lists the writes whose every operation was acknowledged, apart from those that the restore may have removed. */
function listDeliveredWrites({ writes, acknowledgedIds }) {
  return writes.filter((write) => !write.isRolledBack && write.operations.every(({ id }) => acknowledgedIds.has(id)));
}

/** An operation leaves the queue only after its acknowledgement, or after it was shown as failed. */
export async function expectNoWriteToVanish({ accounts, writes, acknowledgedIds, failedIds }) {
  const sessions = await Promise.all(accounts.map(getSession));
  const queuedIds = sessions.flatMap(({ reduxStore }) => selectOperations(reduxStore.getState()).map(({ id }) => id));
  const knownIds = new Set([...acknowledgedIds, ...failedIds, ...queuedIds]);
  const operations = writes.flatMap((write) => write.operations);
  expect(operations.filter(({ id }) => !knownIds.has(id)).map(({ type }) => type)).toEqual([]);
}

export async function expectWritesToBeStoredOnce(world) {
  for (const { storedSql, values, operations } of listDeliveredWrites(world).filter((write) => write.storedSql)) {
    const rowCount = (await world.server.queryDatabase(storedSql, values)).length;
    const description = `${operations[0].type}: ${storedSql} with ${JSON.stringify(values)}`;
    expect({ [description]: rowCount }).toEqual({ [description]: 1 });
  }
}

/** Each stored edit was made on a form that showed the edit stored before it, directly or under the user's own. */
export async function expectNoEditToOverwriteUnseenEdit(world) {
  const writesByMarker = new Map(world.writes.map((write) => [write.marker, write]));
  const listAncestors = (write) => (write ? [write, ...listAncestors(writesByMarker.get(write.previousMarker))] : []);
  const edits = listDeliveredWrites(world).filter((write) => write.previousMarker);
  const rows = await world.server.queryDatabase('SELECT record_id, write_id FROM applied_writes ORDER BY version');

  const lastEditsByRecordId = new Map();
  for (const row of rows) {
    const edit = edits.find(({ operations }) => operations[0].id === row.write_id);
    if (!edit) continue;
    const previousEdit = lastEditsByRecordId.get(row.record_id);
    const ancestors = listAncestors(edit);
    if (previousEdit && !ancestors.some((write) => write.isRolledBack)) {
      expect(ancestors.map(({ marker }) => marker)).toContain(previousEdit.marker);
    }
    lastEditsByRecordId.set(row.record_id, edit);
  }
  expect(rows.map((row) => row.write_id)).toEqual(
    expect.arrayContaining(edits.map(({ operations }) => operations[0].id)),
  );
}
