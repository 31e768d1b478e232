import { sortByName } from '@prumo/domain/input';
import { createOverride, getOverrideId, resolveStoreProduct } from '@prumo/domain/products';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectRecordsWhere } from '../records/selectors';

function selectCompanyProducts(state, storeId) {
  return selectRecordsWhere(state, 'product', 'companyId', selectRecord(state, 'store', storeId)?.companyId);
}

/** Selects the company's products by name, with the values that apply in the store. */
export const selectStoreProducts = createSelector(
  selectCompanyProducts,
  (state, storeId) => selectRecordsWhere(state, 'productOverride', 'storeId', storeId),
  (state, storeId) => storeId,
  (products, overrides, storeId) => {
    const overridesByProductId = new Map(overrides.map((override) => [override.productId, override]));
    return sortByName(products).map((product) =>
      resolveStoreProduct(product, overridesByProductId.get(product.id) ?? createOverride(product.id, storeId)),
    );
  },
);

export const selectStockedProducts = createSelector(selectStoreProducts, (products) =>
  products.filter((product) => product.isStocked),
);

/** Selects a Map from id to each result of `selectStoreProducts`. */
export const selectStoreProductsById = createSelector(
  selectStoreProducts,
  (products) => new Map(products.map((product) => [product.id, product])),
);

/** Selects `{product, override}`, the records behind a store's product, or null. It is new on each call. */
export function selectProductRecords(state, productId, storeId) {
  const product = selectRecord(state, 'product', productId);
  const override = selectRecord(state, 'productOverride', getOverrideId(productId, storeId));
  return product && { product, override: override ?? createOverride(productId, storeId) };
}

/** Selects the `productId`s of `records` whose creation the server has not confirmed. */
export function selectUnsentProductIds(state, records) {
  const isUnsent = (productId) => selectRecord(state, 'product', productId)?.pendingEdit?.isNew;
  return records.map((record) => record.productId).filter(isUnsent);
}
