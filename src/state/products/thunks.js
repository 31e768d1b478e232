import { shallowEqual } from 'react-redux';
import { putRecord, deleteRecord, saveRecord, enqueueWrites } from '../legacy';
import { getProductsSource } from './sources';

const COLLECTION_PATH = '/products';

const buildSummary = ({ name }) => ({ labelKey: 'uploads.product', name });
const hasDefinedValue = (fields) => Object.values(fields).some((value) => value !== undefined);

export function createProduct(store, { name, unit, shelfLifeMinutes, storageShelfLives, minStock, targetStock }) {
  return saveRecord({
    collectionPath: COLLECTION_PATH,
    source: getProductsSource(store.id),
    fields: { companyId: store.companyId, name, unit, shelfLifeMinutes, storageShelfLives, minStock, targetStock },
    localFields: { isStocked: true, isUsedOutsideScope: false, storeVersion: 1 },
    summary: buildSummary({ name }),
  });
}

/**
 * Saves the `fields` that differ from `product` as the store's own values and, with `isCompanyWide`, as the company's.
 * `name` and `unit` always belong to the company.
 */
export function editProduct(store, product, { isCompanyWide, ...fields }) {
  return (dispatch, getState, { adapters }) => {
    const changedEntries = Object.entries(fields).filter(([key, value]) => !shallowEqual(value, product[key]));
    const { name, unit, isStocked, ...values } = Object.fromEntries(changedEntries);
    const productPath = `${COLLECTION_PATH}/${product.id}`;
    const edits = [
      { path: productPath, versionKey: 'version', body: { name, unit, ...(isCompanyWide && values) } },
      { path: `${productPath}/stores/${store.id}`, versionKey: 'storeVersion', body: { isStocked, ...values } },
    ].filter((edit) => hasDefinedValue(edit.body));

    const record = { ...product, ...fields };
    for (const { versionKey } of edits) record[versionKey] += 1;

    const writes = edits.map(({ path, versionKey, body }) => ({
      recordId: product.id,
      storeId: store.id,
      request: {
        method: 'PUT',
        path,
        body: { ...body, writeId: adapters.crypto.createUuid(), baseVersion: product[versionKey] },
      },
      changes: [putRecord(getProductsSource(store.id), record)],
      summary: buildSummary(record),
    }));
    return dispatch(enqueueWrites(writes));
  };
}

export function deleteProduct(store, product) {
  const source = getProductsSource(store.id);
  return deleteRecord({ collectionPath: COLLECTION_PATH, source, record: product, summary: buildSummary(product) });
}
