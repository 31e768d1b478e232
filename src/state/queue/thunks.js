import { writeRecord } from '../../database/listQueries';
import {
  deleteAcknowledgedChanges,
  deleteQueueItems,
  insertLocalChange,
  readQueueItems,
  readUndoChanges,
  writeQueueItem,
} from '../../database/queueQueries';
import { listsInvalidated, recordsChanged } from '../lists/slice';
import { itemsRemoved, itemsSaved, selectQueueItem, selectQueueItems } from './slice';

/** Commits each entry's queue item, if it has one, and its record changes in one transaction, then updates state. */
function commitEntries(entries) {
  return async (dispatch, getState, { database }) => {
    await database.runTransaction(async (connection) => {
      for (const { item, changes } of entries) {
        if (item) await writeQueueItem(connection, item);
        for (const change of changes) {
          if (item) await insertLocalChange(connection, item.id, change);
          await writeRecord(connection, change);
        }
      }
    });
    dispatch(recordsChanged(entries.flatMap((entry) => entry.changes)));
    dispatch(itemsSaved(entries.flatMap((entry) => entry.item ?? [])));
  };
}

/** Saves `writes` in one transaction and returns their queue items. docs/architecture.md lists a write's fields. */
export function enqueueWrites(writes) {
  return async (dispatch, getState, { adapters, clock }) => {
    const entries = writes.map(({ changes = [], isHeld = false, ...write }) => ({
      changes,
      item: {
        id: adapters.crypto.createUuid(),
        kind: 'request',
        groupId: write.recordId,
        dependsOn: [],
        storeId: null,
        status: isHeld ? 'held' : 'waiting',
        failureCount: 0,
        error: null,
        createdAt: clock.now().toISOString(),
        ...write,
      },
    }));
    await dispatch(commitEntries(entries));
    return entries.map((entry) => entry.item);
  };
}

/** Saves record changes that are not uploaded, such as drafts. */
export function saveLocalChanges(changes) {
  return commitEntries([{ changes }]);
}

/** Completes a held item with `fields` and `changes` and lets it upload. Does nothing once the item is not held. */
export function releaseHeldWrite(itemId, { changes = [], ...fields } = {}) {
  return async (dispatch, getState) => {
    const item = selectQueueItem(getState(), itemId);
    if (item?.status !== 'held') return;
    await dispatch(commitEntries([{ item: { ...item, ...fields, status: 'waiting' }, changes }]));
  };
}

function updateItems(items, fields) {
  return commitEntries(items.map((item) => ({ item: { ...item, ...fields }, changes: [] })));
}

export function markItemsFailed(items, error) {
  return updateItems(items, { status: 'failed', error });
}

export function resendItems(items) {
  return updateItems(items, { status: 'waiting', error: null, failureCount: 0 });
}

/** Removes acknowledged items from the queue and saves the record `changes` that their response gave. */
export function acknowledgeItems(itemIds, changes) {
  return async (dispatch, getState, { database }) => {
    await database.runTransaction(async (connection) => {
      await deleteQueueItems(connection, itemIds);
      for (const change of changes) await writeRecord(connection, change);
    });
    dispatch(recordsChanged(changes));
    dispatch(itemsRemoved(itemIds));
  };
}

/** Removes `failedItem` and the later edits of its record, which build on it, and undoes their record changes. */
export function discardItem(failedItem) {
  return async (dispatch, getState, services) => {
    const recordItems = selectQueueItems(getState()).filter((item) => item.recordId === failedItem.recordId);
    const undoChanges = [];
    await services.database.runTransaction(async (connection) => {
      for (const item of [...recordItems].reverse()) {
        const changes = await readUndoChanges(connection, item.id);
        for (const change of changes) await writeRecord(connection, change);
        await deleteQueueItems(connection, [item.id]);
        undoChanges.push(...changes);
      }
    });
    dispatch(recordsChanged(undoChanges));
    dispatch(itemsRemoved(recordItems.map((item) => item.id)));
    dispatch(listsInvalidated());
  };
}

export function restoreQueue() {
  return async (dispatch, getState, { database }) => {
    const items = await database.runTransaction(async (connection) => {
      await deleteAcknowledgedChanges(connection, null);
      return readQueueItems(connection);
    });
    dispatch(itemsSaved(items.map((item) => (item.status === 'failed' ? item : { ...item, status: 'waiting' }))));
  };
}
