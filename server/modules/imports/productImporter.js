import { randomUUID } from 'node:crypto';
import { groupBy, pickFields } from '@prumo/domain/collections';
import { getProductKey, indexCatalog, listNewSupplierNames, planProduct } from '@prumo/domain/imports';
import { findRows } from '../../database/rows.js';
import { insertAuditEvents } from '../audit/queries.js';
import { listCompanyOverrides } from '../products/overrideQueries.js';
import { addScopeFlags } from '../products/reading.js';
import { listCompanySuppliers, listPrices, upsertCompanyPrices } from '../suppliers/queries.js';
import { getDefaultStoreIds, isSupplierInScope, restrictSupplierToScope } from '../suppliers/scope.js';
import { flatMapInBatches, writeInBatches } from './batches.js';
import {
  insertSuppliers,
  listCompanyProducts,
  lockCatalog,
  upsertOverrides,
  upsertProducts,
} from './productQueries.js';

const PLAN_PRODUCT_COUNT = 1000;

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
    overrides: await listCompanyOverrides(client, companyId),
    prices: await listPrices(client, suppliers, { storeIds }),
  };
}

/** Yields a plan of the new suppliers, and then one per PLAN_PRODUCT_COUNT products. */
async function* generateProductPlans(catalog, rows) {
  const storeIds = getDefaultStoreIds(catalog.member);
  const newSuppliers = listNewSupplierNames(catalog.suppliers, rows).map((name) => ({
    id: randomUUID(),
    name,
    storeIds,
  }));
  const index = indexCatalog({ ...catalog, suppliers: [...catalog.suppliers, ...newSuppliers] }, rows);
  const keysByRow = new Map(await flatMapInBatches(rows, (row) => [[row, getProductKey(index, row)]]));
  const rowGroups = [...groupBy(rows, (row) => keysByRow.get(row)).values()];
  yield { items: [], newSuppliers };
  for (let start = 0; start < rowGroups.length; start += PLAN_PRODUCT_COUNT) {
    const batch = rowGroups.slice(start, start + PLAN_PRODUCT_COUNT);
    const items = await flatMapInBatches(batch, (productRows) => planProduct(index, productRows, randomUUID));
    yield { items, newSuppliers: [] };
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
  await writeInBatches(client, newSuppliers, (batch) => insertSuppliers(client, companyId, batch));
  await writeInBatches(client, listRecords('products'), (batch) => upsertProducts(client, companyId, batch));
  await writeInBatches(client, listRecords('overrides'), (batch) => upsertOverrides(client, companyId, batch));
  await writeInBatches(client, listRecords('prices'), (batch) => upsertCompanyPrices(client, companyId, batch, now));
  // JSON.stringify is slow on a Date.
  const createdAt = now.toISOString();
  const events = items.flatMap((item) => listAuditEvents(item, createdAt));
  await writeInBatches(client, events, (batch) => insertAuditEvents(client, member, batch));
}

export const productImporter = {
  lockRecords: lockCatalog,
  loadRecords: loadCatalog,
  generatePlans: generateProductPlans,
  savePlan: saveProducts,
};
