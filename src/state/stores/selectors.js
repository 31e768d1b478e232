import { sortByName } from '@prumo/domain/input';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords, selectRecordsWhere } from '../records/selectors';

/** Selects the company's deleted stores by name. Only an owner has them. */
export const selectDeletedStores = createSelector(
  (state, companyId) => selectRecordsWhere(state, 'store', 'companyId', companyId),
  (stores) => sortByName(stores.filter((store) => store.deletedAt)),
);

/** Returns a company that the user owns and that has reached the server's storage cap, or null. */
export function selectFullStorageCompany(state) {
  return selectRecords(state, 'company').find((company) => company.isStorageFull) ?? null;
}
