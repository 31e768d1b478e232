import { buildShoppingLines, computeTotalCents, createSupplierSelector } from '@prumo/domain/inventory';
import { runTransaction } from '../../database/pool.js';
import { insertRow, lockRow } from '../../database/rows.js';
import { updateVersioned } from '../../database/writes.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { listProductNames, listStockTargets } from '../products/queries.js';
import { requireCompanyProducts } from '../products/service.js';
import { listSupplierNames, listSuppliers } from '../suppliers/queries.js';
import { listStoredLists, replaceLines } from './queries.js';

const isOpen = (list) => list.status === 'open';

/** Reads the current products, suppliers and prices for the lists of one store. */
async function readCatalog(client, { companyId, storeId }) {
  const products = await listProductNames(client, companyId);
  return {
    productsById: new Map(products.map((product) => [product.id, product])),
    selectSupplier: createSupplierSelector(await listSuppliers(client, [storeId]), storeId),
  };
}

function resolveLine(line, catalog) {
  const { productId, qty } = line;
  const { name: productName, unit } = catalog.productsById.get(productId);
  const { supplierId, supplierName, isSupplierManual, unitPriceCents } = catalog.selectSupplier(line);
  return { productId, productName, unit, qty, supplierId, supplierName, isSupplierManual, unitPriceCents };
}

function resolveOpenLines(list, catalog) {
  return list.lines
    .filter((line) => !catalog.productsById.get(line.productId).deletedAt)
    .map((line) => resolveLine(line, catalog));
}

/** Only an open `list` needs the `catalog`. */
function toPublicList(list, catalog) {
  const lines = isOpen(list) ? resolveOpenLines(list, catalog) : list.lines;
  return { ...list, lines, totalCents: computeTotalCents(lines) };
}

async function resolveRequestedLines(client, list, requestedLines, catalog) {
  const supplierNames = new Map((await listSupplierNames(client, list.storeId)).map(({ id, name }) => [id, name]));
  if (requestedLines.some(({ supplierId }) => supplierId !== null && !supplierNames.has(supplierId))) {
    throw new ForbiddenError(`Each supplierId must be a supplier of store ${list.storeId}`);
  }

  const lines = requestedLines.filter((line) => line.qty > 0);
  const productIds = lines.map((line) => line.productId);
  await requireCompanyProducts(client, list.companyId, productIds);
  return lines.map((line) => {
    const { supplierId, unitPriceCents } = line;
    const resolvedLine = resolveLine({ isSupplierManual: supplierId !== null, ...line }, catalog);
    if (isOpen(list) || unitPriceCents === undefined) return resolvedLine;
    // An order can upload days after it was placed, so it keeps the supplier and price that the phone showed.
    return { ...resolvedLine, supplierId, supplierName: supplierNames.get(supplierId) ?? null, unitPriceCents };
  });
}

export async function createShoppingList(client, { id: countId, companyId, storeId, weekStart }, countLines) {
  const list = await insertRow(client, 'shopping_lists', { companyId, storeId, countId, weekStart });
  const lines = buildShoppingLines(await listStockTargets(client, storeId), countLines);
  await replaceLines(client, 'shopping_lists', list.id, lines);
}

export async function listShoppingLists({ pool }, storeId, page) {
  const lists = await listStoredLists(pool, storeId, page);
  const catalog = lists.some(isOpen) ? await readCatalog(pool, lists[0]) : null;
  return lists.map((list) => toPublicList(list, catalog));
}

export function updateShoppingList({ pool }, { id: listId, countId }, { lines: requestedLines, ...edit }) {
  return runTransaction(pool, async (client) => {
    // Reopening takes the same lock, so a list is never both ordered and deleted.
    await lockRow(client, 'inventory_counts', countId);
    const { row: list, previousRow, isApplied } = await updateVersioned(client, 'shopping_lists', listId, edit);
    const catalog = await readCatalog(client, list);
    if (!isApplied) return toPublicList(list, catalog);
    if (!isOpen(previousRow)) throw new ConflictError('list_already_ordered', `List ${listId} is ordered`);

    const lines = requestedLines
      ? await resolveRequestedLines(client, list, requestedLines, catalog)
      : resolveOpenLines(previousRow, catalog);
    return toPublicList({ ...list, lines: await replaceLines(client, 'shopping_lists', listId, lines) }, catalog);
  });
}
