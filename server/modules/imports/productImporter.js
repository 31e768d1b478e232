import { groupBy, pickFields } from '@prumo/domain/collections';
import {
  addProductDetails,
  getProductKey,
  indexCatalog,
  listExampleProductRows,
  listMatchingProducts,
  listNewSupplierNames,
  listProductRows,
  planProduct,
} from '@prumo/domain/imports';
import { sortByName } from '@prumo/domain/input';
// Ordered ids fill indexes faster than random ones.
import { v7 as createOrderedId } from 'uuid';
import { findRows } from '../../database/rows.js';
import { insertAuditEvents } from '../audit/queries.js';
import { listProductOverrides } from '../products/overrideQueries.js';
import { addScopeFlags } from '../products/reading.js';
import { listCompanySuppliers, listPrices, upsertCompanyPrices } from '../suppliers/queries.js';
import { getDefaultStoreIds, isSupplierInScope, restrictSupplierToScope } from '../suppliers/scope.js';
import { flatMapInBatches, groupInBatches, iterateInBatches, splitIntoBatches, writeInBatches } from './batches.js';
import {
  insertSuppliers,
  listCompanyProducts,
  lockCatalog,
  upsertOverrides,
  upsertProducts,
} from './productQueries.js';

// Only this many products have their overrides, prices and plans in memory.
const BATCH_SIZE = 500;

async function loadCatalog(client, member) {
  const { companyId, storeIds } = member;
  const suppliers = (await listCompanySuppliers(client, companyId))
    .filter((supplier) => isSupplierInScope(supplier, member))
    .map((supplier) => restrictSupplierToScope(supplier, member));
  return {
    member,
    suppliers,
    stores: await findRows(client, 'stores', storeIds),
    products: await addScopeFlags(client, member, await listCompanyProducts(client, companyId)),
  };
}

async function loadProductDetails(client, { member, suppliers }, productIds) {
  if (productIds.length === 0) return { overrides: [], prices: [] };
  return {
    overrides: await listProductOverrides(client, productIds),
    prices: await listPrices(client, suppliers, { storeIds: member.storeIds, productIds }),
  };
}

/** Yields the batches of new suppliers, and then those of products. */
async function* loadProductBatches(client, catalog, rows) {
  const storeIds = getDefaultStoreIds(catalog.member);
  const newSuppliers = listNewSupplierNames(catalog.suppliers, rows).map((name) => ({
    id: createOrderedId(),
    name,
    storeIds,
  }));
  for (const batch of splitIntoBatches(newSuppliers, BATCH_SIZE)) yield { rowGroups: [], newSuppliers: batch };

  const index = indexCatalog({ ...catalog, suppliers: [...catalog.suppliers, ...newSuppliers] }, rows);
  const rowGroups = await groupInBatches(rows, (row) => getProductKey(index, row));
  for (const batch of splitIntoBatches(rowGroups, BATCH_SIZE)) {
    const productIds = batch.flatMap(([row]) => listMatchingProducts(index, row)[0]?.id ?? []);
    const details = await loadProductDetails(client, catalog, productIds);
    yield { index: addProductDetails(index, details), rowGroups: batch, newSuppliers: [] };
  }
}

async function planProductBatch({ index, rowGroups, newSuppliers }) {
  const items = await flatMapInBatches(rowGroups, (productRows) => planProduct(index, productRows, createOrderedId));
  return { items, newSuppliers };
}

async function* generateProductRows(client, catalog, locale) {
  if (catalog.products.length === 0) yield listExampleProductRows(catalog.stores, locale);
  const index = indexCatalog({ ...catalog, products: [] });
  for (const batch of splitIntoBatches(sortByName(catalog.products), BATCH_SIZE)) {
    const productIds = batch.map(({ id }) => id);
    const batchIndex = addProductDetails(index, await loadProductDetails(client, catalog, productIds));
    for await (const products of iterateInBatches(batch)) {
      yield products.flatMap((product) => listProductRows(batchIndex, product));
    }
  }
}

/** Lists the events that the product routes would record for the same changes. */
function listAuditEvents({ id, name, status, changes }, createdAt) {
  const changesByStoreId = groupBy(
    changes.filter((change) => !change.supplierName),
    (change) => change.storeId,
  );
  const storeIds = new Set([...(status === 'created' ? [null] : []), ...changesByStoreId.keys()]);
  return [...storeIds].map((storeId) => ({
    subjectType: 'product',
    subjectId: id,
    action: storeId ? 'store_updated' : status,
    details: {
      name,
      ...(storeId && { storeId }),
      changes: (changesByStoreId.get(storeId) ?? []).map((change) => pickFields(change, ['field', 'from', 'to'])),
    },
    createdAt,
  }));
}

async function saveProducts({ client, member, now }, { items, newSuppliers }) {
  const { companyId } = member;
  const listRecords = (name) => items.flatMap((item) => item[name]);
  if (newSuppliers.length > 0) await insertSuppliers(client, companyId, newSuppliers);
  await writeInBatches(listRecords('products'), (batch) => upsertProducts(client, companyId, batch));
  await writeInBatches(listRecords('overrides'), (batch) => upsertOverrides(client, companyId, batch));
  await writeInBatches(listRecords('prices'), (batch) => upsertCompanyPrices(client, companyId, batch, now));
  // JSON.stringify is slow on a Date.
  const createdAt = now.toISOString();
  const events = items.flatMap((item) => listAuditEvents(item, createdAt));
  await writeInBatches(events, (batch) => insertAuditEvents(client, member, batch));
}

export const productImporter = {
  lockRecords: lockCatalog,
  loadRecords: loadCatalog,
  loadBatches: loadProductBatches,
  planBatch: planProductBatch,
  createWriter: (context) => ({ savePlan: (plan) => saveProducts(context, plan) }),
  generateExportRows: generateProductRows,
};
