import { groupBy } from '@prumo/domain/collections';
import { sortByName } from '@prumo/domain/input';
import {
  createSupplierSelector,
  getCountKey,
  getShoppingLineId,
  mergeCountLines,
  resolveShoppingLines,
} from '@prumo/domain/inventory';
import { createSelector } from '@reduxjs/toolkit';
import { selectStoreProductsById } from '../products/selectors';
import { selectRecord, selectRecords, selectRecordsWhere } from '../records/selectors';

/** Selects the suppliers of the store's company by name, each with its default `prices` and the store's own. */
export const selectSuppliers = createSelector(
  (state) => selectRecords(state, 'supplier'),
  (state, storeId) => selectRecord(state, 'store', storeId)?.companyId,
  (state) => selectRecordsWhere(state, 'supplierPrice', 'storeId', null),
  (state, storeId) => selectRecordsWhere(state, 'supplierPrice', 'storeId', storeId),
  (suppliers, companyId, defaultPrices, ownPrices) => {
    const pricesBySupplierId = groupBy([...defaultPrices, ...ownPrices], (price) => price.supplierId);
    return sortByName(suppliers.filter((supplier) => supplier.companyId === companyId)).map((supplier) => ({
      ...supplier,
      prices: pricesBySupplierId.get(supplier.id) ?? [],
    }));
  },
);

/** Selects the count with `countKey`, or null until someone has entered a quantity in it. */
export const selectCount = (state, countKey) => selectRecord(state, 'inventoryCount', countKey);
export const selectCountLines = (state, countKey) => selectRecordsWhere(state, 'countLine', 'countKey', countKey);
export const selectMergedLines = createSelector(selectCountLines, mergeCountLines);

/** Selects how many quantities arrived after the submission and differ from it. */
export function selectLateLineCount(state, countKey) {
  return selectMergedLines(state, countKey).otherLines.filter((line) => line.isLate).length;
}

/** Returns a new array on each call, in a time that does not depend on the other products. */
export function selectProductLines(state, countKey, productId) {
  return selectRecordsWhere(state, 'countLine', 'productId', productId).filter((line) => line.countKey === countKey);
}

/** Selects the store's recent shopping lists, newest first, without their lines. */
export const selectShoppingLists = createSelector(
  (state, storeId) => selectRecordsWhere(state, 'shoppingList', 'storeId', storeId),
  (lists) => [...lists].sort((left, right) => (left.weekStart < right.weekStart ? 1 : -1)),
);

export function selectListOfCount(state, { storeId, weekStart }) {
  return selectShoppingLists(state, storeId).find((list) => list.weekStart === weekStart);
}

export const selectShoppingLines = (state, listId) => selectRecordsWhere(state, 'shoppingLine', 'listId', listId);

export function selectShoppingLine(state, listId, productId) {
  return selectRecord(state, 'shoppingLine', getShoppingLineId(listId, productId));
}

const selectCatalog = createSelector(
  selectStoreProductsById,
  selectSuppliers,
  (state, storeId) => storeId,
  (productsById, suppliers, storeId) => ({ productsById, selectSupplier: createSupplierSelector(suppliers, storeId) }),
);

/** Selects `open`, `ordered`, or `recounting` while the list's count is reopened and the list cannot change. */
function selectListStatus(state, listId) {
  const list = selectRecord(state, 'shoppingList', listId);
  if (!list) return null;
  return selectCount(state, getCountKey(list))?.status === 'draft' ? 'recounting' : list.status;
}

/** Selects a list with its `lines`, or null. The device prices them, so a price changed offline applies at once. */
export const selectPricedList = createSelector(
  (state, storeId, listId) => selectRecord(state, 'shoppingList', listId),
  (state, storeId, listId) => selectListStatus(state, listId),
  (state, storeId, listId) => selectShoppingLines(state, listId),
  (state, storeId) => selectCatalog(state, storeId),
  (list, status, lines, catalog) => list && { ...list, status, lines: resolveShoppingLines(lines, catalog) },
);
