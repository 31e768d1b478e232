import { assignSuppliers, buildShoppingLines, computeTotalCents } from '@prumo/domain/inventory';
import { runTransaction } from '../../database/pool.js';
import { findRow, insertRow, lockRow } from '../../database/rows.js';
import { updateVersioned } from '../../database/writes.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { listStockedProducts } from '../products/queries.js';
import { requireCompanyProducts } from '../products/service.js';
import { listSupplierNames, listSuppliers } from '../suppliers/queries.js';
import { findStoredList, listStoredLists, replaceListLines } from './listQueries.js';

/** Returns a function that adds the current product names, suppliers and prices to any of `allLines`. */
async function createLineResolver(client, { companyId, storeId }, allLines) {
  const productIds = allLines.map((line) => line.productId);
  const products = await requireCompanyProducts(client, companyId, productIds);
  const productFields = new Map(products.map(({ id, name, unit }) => [id, { productName: name, unit }]));
  const suppliers = allLines.length > 0 ? await listSuppliers(client, [storeId]) : [];
  return (lines) =>
    assignSuppliers(lines, suppliers, storeId).map((line) => ({ ...line, ...productFields.get(line.productId) }));
}

/** Completes the stored `lists` of one store for a response. */
async function resolveLists(client, lists) {
  if (lists.length === 0) return [];
  const openLines = lists.filter((list) => list.status === 'open').flatMap((list) => list.lines);
  const resolveLines = await createLineResolver(client, lists[0], openLines);
  return lists.map((list) => {
    const lines = list.status === 'open' ? resolveLines(list.lines) : list.lines;
    return { ...list, lines, totalCents: computeTotalCents(lines) };
  });
}

async function findResolvedList(client, listId) {
  const [list] = await resolveLists(client, [await findStoredList(client, listId)]);
  return list;
}

async function buildStoredLines(client, list, status, requestedLines) {
  const supplierNames = new Map((await listSupplierNames(client, list.storeId)).map(({ id, name }) => [id, name]));
  if (requestedLines.some(({ supplierId }) => supplierId !== null && !supplierNames.has(supplierId))) {
    throw new ForbiddenError(`Each supplierId must be a supplier of store ${list.storeId}`);
  }

  const lines = requestedLines
    .filter((line) => line.qty > 0)
    .map((line) => ({ isSupplierManual: line.supplierId !== null, ...line }));
  const resolveLines = await createLineResolver(client, list, lines);
  return resolveLines(lines).map((resolvedLine, index) => {
    const { supplierId, unitPriceCents } = lines[index];
    if (status === 'open' || unitPriceCents === undefined) return resolvedLine;
    // An order can upload days after it was placed, so it keeps the supplier and price that the phone showed.
    return { ...resolvedLine, supplierId, supplierName: supplierNames.get(supplierId), unitPriceCents };
  });
}

export async function createShoppingList(client, { id: countId, companyId, storeId, weekStart }, countLines) {
  const list = await insertRow(client, 'shopping_lists', { companyId, storeId, countId, weekStart });
  await replaceListLines(client, list, buildShoppingLines(await listStockedProducts(client, storeId), countLines));
}

export async function listShoppingLists({ pool }, storeId, page) {
  return resolveLists(pool, await listStoredLists(pool, storeId, page));
}

export function updateShoppingList({ pool }, { id: listId, countId }, { lines, ...edit }) {
  return runTransaction(pool, async (client) => {
    // Reopening takes the same lock, so a list is never both ordered and deleted.
    await lockRow(client, 'inventory_counts', countId);
    const list = await findRow(client, 'shopping_lists', listId);
    if (!list) throw new NotFoundError(`Shopping list ${listId} was deleted by reopening its count`);

    // Read before the edit, because only an open list takes the current prices.
    const keptLines = lines ? null : (await findResolvedList(client, listId)).lines;
    const { isApplied } = await updateVersioned(client, 'shopping_lists', listId, edit);
    if (isApplied) {
      if (list.status === 'ordered') throw new ConflictError('list_already_ordered', `List ${listId} is ordered`);
      await replaceListLines(client, list, keptLines ?? (await buildStoredLines(client, list, edit.status, lines)));
    }
    return findResolvedList(client, listId);
  });
}
