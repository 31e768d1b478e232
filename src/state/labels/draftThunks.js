import { convertToBatchItems, putDrafts } from '@prumo/domain/labels';
import { isSameName } from '@prumo/domain/products';
import { writeChanges } from '../../database/recordQueries';
import { reportUnexpectedError } from '../../utils/AppError';
import { selectUnsentProductIds } from '../products/selectors';
import defineRecordOperations from '../queue/defineRecordOperations';
import { localRecordsChanged } from '../records/slice';
import { selectDrafts, selectSavedBatches } from './selectors';

export const savedBatchOperations = defineRecordOperations({
  recordType: 'labelBatch',
  collectionPath: '/label-batches',
  labelKey: 'uploads.labelBatch',
  describeFields: ({ name, items }, { t }) => ({
    [t('common.name')]: name,
    [t('home.tabs.labels')]: items.map((item) => `${item.copyCount}× ${item.productName}`).join('\n'),
  }),
});

export function buildDraftsChange(storeId, drafts) {
  return { type: 'labelDrafts', id: storeId, record: drafts.length > 0 ? { id: storeId, drafts } : null };
}

/** Shows `drafts` before SQLite has them, so that each of several quick taps counts from the previous one. */
export function replaceDrafts(storeId, drafts) {
  return (dispatch, getState, { adapters, database }) => {
    const changes = [buildDraftsChange(storeId, drafts)];
    dispatch(localRecordsChanged(changes));
    database
      .runTransaction((connection) => writeChanges(connection, 'local_records', changes))
      .catch((error) => reportUnexpectedError(adapters, error));
  };
}

/** Adds each of `drafts` that has no `id`, and replaces the others. A draft without copies is removed. */
export function saveDrafts(storeId, drafts) {
  return (dispatch, getState, { adapters }) => {
    const changedDrafts = drafts.map((draft) => ({ ...draft, id: draft.id ?? adapters.crypto.createUuid() }));
    dispatch(replaceDrafts(storeId, putDrafts(selectDrafts(getState(), storeId), changedDrafts)));
  };
}

/** Saves the store's drafts as the batch `name`, in place of a batch that has this name. */
export function saveDraftsAsBatch(storeId, name) {
  return (dispatch, getState) => {
    const items = convertToBatchItems(selectDrafts(getState(), storeId));
    const previousBatch = selectSavedBatches(getState(), storeId).find((batch) => isSameName(batch.name, name));
    const dependencyIds = selectUnsentProductIds(getState(), items);
    return dispatch(savedBatchOperations.saveRecord(previousBatch, { storeId, name, items }, { dependencyIds }));
  };
}

export const deleteSavedBatch = savedBatchOperations.deleteRecord;
