import { writeRecord } from '../../database/listQueries';
import {
  deleteAcknowledgedChanges,
  deleteQueueItems,
  insertLocalChange,
  readQueueItems,
  readUndoChanges,
  writeQueueItem,
} from '../../database/queueQueries';
import { reportUnexpectedError } from '../../utils/AppError';
import planAnswerDiscard from '../checklists/planAnswerDiscard';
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

/** Deletes the rows of `acknowledgedItemIds` and saves `changes`. After a failure the ids stay for the next call. */
export function storeAcknowledgements(changes = []) {
  return async (dispatch, getState, { acknowledgedItemIds, adapters, database }) => {
    const itemIds = [...acknowledgedItemIds];
    if (itemIds.length === 0) return;
    try {
      await database.runTransaction(async (connection) => {
        await deleteQueueItems(connection, itemIds);
        for (const change of changes) await writeRecord(connection, change);
      });
      itemIds.forEach((itemId) => acknowledgedItemIds.delete(itemId));
      dispatch(recordsChanged(changes));
    } catch (error) {
      reportUnexpectedError(adapters, error);
    }
  };
}

/**
 * Removes acknowledged items from the queue and saves the record `changes` that their response gave.
 * They leave the state on a full disk too, because only a queue that advances frees the space of its photos.
 */
export function acknowledgeItems(itemIds, changes) {
  return async (dispatch, getState, { acknowledgedItemIds }) => {
    itemIds.forEach((itemId) => acknowledgedItemIds.add(itemId));
    await dispatch(storeAcknowledgements(changes));
    dispatch(itemsRemoved(itemIds));
  };
}

/** Deletes `items`, undoes their record changes, latest first, and then saves `finalChanges`. */
function undoItems(items, finalChanges) {
  return async (dispatch, getState, { database }) => {
    const undoChanges = [];
    await database.runTransaction(async (connection) => {
      for (const item of [...items].reverse()) {
        const changes = await readUndoChanges(connection, item);
        for (const change of changes) await writeRecord(connection, change);
        await deleteQueueItems(connection, [item.id]);
        undoChanges.push(...changes);
      }
      for (const change of finalChanges) await writeRecord(connection, change);
    });
    dispatch(recordsChanged([...undoChanges, ...finalChanges]));
    dispatch(itemsRemoved(items.map((item) => item.id)));
  };
}

/** Removes a failed item with what builds on it: later writes to its record or group, and a finish that needs it. */
export function discardItem({ recordId }) {
  return async (dispatch, getState) => {
    const recordItems = selectQueueItems(getState()).filter((item) => [item.recordId, item.groupId].includes(recordId));
    const answerItem = recordItems.find((item) => item.answer?.id === recordId);
    const { finishItems = [], changes = [] } = answerItem ? await dispatch(planAnswerDiscard(answerItem)) : {};
    await dispatch(undoItems([...recordItems, ...finishItems], changes));
    dispatch(listsInvalidated());
  };
}

export function restoreQueue() {
  return async (dispatch, getState, { adapters, database }) => {
    // A full disk must not prevent the start.
    await database
      .runTransaction((connection) => deleteAcknowledgedChanges(connection, null))
      .catch((error) => reportUnexpectedError(adapters, error));
    const items = await database.runTransaction(readQueueItems);
    dispatch(itemsSaved(items.map((item) => (item.status === 'failed' ? item : { ...item, status: 'waiting' }))));
  };
}
