import { buildCountLines, mapQuantitiesByProductId, parseCountedQuantity } from '@prumo/domain/inventory';
import { readList } from '../../database/listQueries';
import {
  selectRecords,
  getListKey,
  putRecord,
  removeRecord,
  saveRecord,
  sendQueuedRequest,
  selectQueueItems,
  enqueueWrites,
  saveLocalChanges,
} from '../legacy';
import { selectUser } from '../scope/selectors';
import { getCountDraftSource, getCountsSource, getShoppingListsSource } from './sources';

export const COUNT_UPLOAD_KIND = 'inventoryCount';
const COLLECTION_PATH = '/inventory-counts';

export function selectDraftText(state, draftSource, productId) {
  return selectRecords(state, draftSource).find((record) => record.id === productId)?.text;
}

export function selectFailedCountItem(state, countId) {
  return selectQueueItems(state).find((item) => item.recordId === countId && item.status === 'failed');
}

export function selectHasUnsentCount(state, storeId) {
  return selectQueueItems(state).some(
    (item) => item.kind === COUNT_UPLOAD_KIND && item.storeId === storeId && item.status !== 'failed',
  );
}

export function saveDraftText(draftSource, productId, text) {
  return saveLocalChanges([putRecord(draftSource, { id: productId, text })]);
}

// Transactions run in order, so this includes a keystroke that has not reached Redux yet.
async function readDraftRecords(database, draftSource) {
  const { records } = await database.runTransaction((connection) => readList(connection, getListKey(draftSource)));
  return records;
}

/** Returns the count lines of `products`: the draft's figures over `savedLines`. */
export function readDraftLines(draftSource, products, savedLines) {
  return async (dispatch, getState, { database }) => {
    return buildCountLines(products, await readDraftRecords(database, draftSource), savedLines);
  };
}

/** Queues a submitted count. `draftCount` is the server's draft of that week, if it has one. */
export function submitCount({ storeId, weekStart, lines, draftCount, weekLabel }) {
  return (dispatch, getState, { correctedClock }) =>
    dispatch(
      saveRecord({
        collectionPath: COLLECTION_PATH,
        source: getCountsSource(storeId),
        previousRecord: draftCount,
        fields: { storeId, weekStart, status: 'submitted', lines },
        localFields: { submittedAt: correctedClock.now().toISOString(), submittedByName: selectUser(getState()).name },
        kind: COUNT_UPLOAD_KIND,
        dependsOn: lines.map((line) => line.productId),
        summary: { labelKey: 'uploads.inventoryCount', name: weekLabel },
      }),
    );
}

/** Sends a count, then removes from the draft only the figures that the server now has. */
export async function uploadCount(services, batch) {
  await sendQueuedRequest(services, batch);

  const { storeId, weekStart, lines } = batch[0].request.body;
  const draftSource = getCountDraftSource(storeId, weekStart);
  const sentQuantities = mapQuantitiesByProductId(lines);
  return (await readDraftRecords(services.database, draftSource))
    .filter(({ id, text }) => parseCountedQuantity(text) === (sentQuantities.get(id) ?? null))
    .map(({ id }) => removeRecord(draftSource, id));
}

/** Queues reopening `count`, which deletes its `shoppingList` if it has one. */
export function reopenCount({ count, shoppingList, weekLabel }) {
  return (dispatch, getState, { adapters }) => {
    const { id, storeId, version } = count;
    const listIds = shoppingList ? [shoppingList.id] : [];
    const body = { writeId: adapters.crypto.createUuid(), baseVersion: version };
    const write = {
      recordId: id,
      storeId,
      request: { method: 'POST', path: `${COLLECTION_PATH}/${id}/reopen`, body },
      changes: [
        putRecord(getCountsSource(storeId), { ...count, status: 'draft', version: version + 1 }),
        ...listIds.map((listId) => removeRecord(getShoppingListsSource(storeId), listId)),
      ],
      dependsOn: listIds,
      summary: { labelKey: 'uploads.countReopening', name: weekLabel },
    };
    return dispatch(enqueueWrites([write]));
  };
}
