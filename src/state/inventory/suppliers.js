import { getPriceKey } from '@prumo/domain/inventory';
import { putRecord, deleteRecord, saveRecord, enqueueWrites } from '../legacy';
import { getSuppliersSource } from './sources';

const COLLECTION_PATH = '/suppliers';

function buildWriteOptions({ companyId, name }) {
  const summary = { labelKey: 'uploads.supplier', name };
  return { collectionPath: COLLECTION_PATH, source: getSuppliersSource(companyId), summary };
}

export function saveSupplier(previousRecord, fields) {
  const localFields = { prices: previousRecord?.prices ?? [] };
  return saveRecord({ ...buildWriteOptions(fields), previousRecord, fields, localFields });
}

export function deleteSupplier(supplier) {
  return deleteRecord({ ...buildWriteOptions(supplier), record: supplier });
}

/** Queues each `{storeId, priceCents, basePriceCents}` of `edits` that changes a price of `product`. */
export function savePrices(supplier, product, edits) {
  return (dispatch, getState, { adapters, correctedClock }) => {
    const changedPrices = edits
      .filter((edit) => edit.priceCents !== edit.basePriceCents)
      .map((edit) => ({ ...edit, productId: product.id }));
    const changedKeys = changedPrices.map(getPriceKey);
    const prices = [
      ...supplier.prices.filter((price) => !changedKeys.includes(getPriceKey(price))),
      ...changedPrices.map((price) => ({ ...price, updatedAt: correctedClock.now().toISOString() })),
    ].filter((price) => price.priceCents !== null);

    const path = `${COLLECTION_PATH}/${supplier.id}/prices`;
    const writes = changedPrices.map((price) => ({
      // Each price is its own record in the queue, so a rejected one does not block the others.
      recordId: `${supplier.id}:${getPriceKey(price)}`,
      storeId: price.storeId,
      request: { method: 'PUT', path, body: { ...price, writeId: adapters.crypto.createUuid() } },
      changes: [putRecord(getSuppliersSource(supplier.companyId), { ...supplier, prices })],
      dependsOn: [supplier.id, product.id],
      summary: { labelKey: 'uploads.supplierPrice', name: `${product.name} · ${supplier.name}` },
    }));
    return dispatch(enqueueWrites(writes));
  };
}
