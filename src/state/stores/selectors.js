import { sortByName } from '@prumo/domain/input';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecordsWhere } from '../records/selectors';

/** Selects the company's deleted stores by name. Only an owner has them. */
export const selectDeletedStores = createSelector(
  (state, companyId) => selectRecordsWhere(state, 'store', 'companyId', companyId),
  (stores) => sortByName(stores.filter((store) => store.deletedAt)),
);
