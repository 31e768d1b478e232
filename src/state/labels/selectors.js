import { selectRecord, selectRecordsWhere } from '../records/selectors';

const NO_DRAFTS = [];

export const selectLabel = (state, labelId) => selectRecord(state, 'label', labelId);
export const selectStoreLabels = (state, storeId) => selectRecordsWhere(state, 'label', 'storeId', storeId);
export const selectPrinters = (state, storeId) => selectRecordsWhere(state, 'printer', 'storeId', storeId);
export const selectSavedBatches = (state, storeId) => selectRecordsWhere(state, 'labelBatch', 'storeId', storeId);
export const selectDrafts = (state, storeId) => selectRecord(state, 'labelDrafts', storeId)?.drafts ?? NO_DRAFTS;
