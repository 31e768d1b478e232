// A `scope` is `{storeId, companyId}`: one store or, with a null `storeId`, the user's stores in the company.
import { createSelector } from '@reduxjs/toolkit';
import { buildConvertOperation } from '../invoices/operations';
import { selectUnsentOperations } from '../queue/selectors';
import { selectRecords, selectRecordsWhere } from '../records/selectors';
import { selectIsStoreSynced } from '../sync/slice';
import { entryOperations } from './thunks';

const ENTRY_OPERATION_TYPES = [...entryOperations.operations, buildConvertOperation].map(
  ({ definition }) => definition.type,
);

/** An owner's stores include the deleted ones, as on the server. */
const selectCompanyStoreIds = createSelector(
  (state, companyId) => selectRecordsWhere(state, 'store', 'companyId', companyId),
  (stores) => stores.map((store) => store.id),
);

function selectScopeStoreIds(state, { storeId, companyId }) {
  return storeId ? [storeId] : selectCompanyStoreIds(state, companyId);
}

const selectCompanyEntries = createSelector(
  (state) => selectRecords(state, 'financeEntry'),
  selectCompanyStoreIds,
  (entries, storeIds) => entries.filter((entry) => storeIds.includes(entry.storeId)),
);

/** Selects the entries of `scope` that the device has. */
export function selectScopeEntries(state, { storeId, companyId }) {
  return storeId
    ? selectRecordsWhere(state, 'financeEntry', 'storeId', storeId)
    : selectCompanyEntries(state, companyId);
}

export function selectIsScopeSynced(state, scope) {
  return selectScopeStoreIds(state, scope).every((storeId) => selectIsStoreSynced(state, storeId));
}

/** Tells whether an unsent operation changes the entries of `scope`. */
export function selectHasUnsentEntries(state, scope) {
  const storeIds = selectScopeStoreIds(state, scope);
  return selectUnsentOperations(state).some(
    ({ type, payload }) => ENTRY_OPERATION_TYPES.includes(type) && storeIds.includes(payload.storeId),
  );
}
