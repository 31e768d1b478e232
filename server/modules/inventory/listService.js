import { groupBy } from '@prumo/domain/collections';
import {
  buildShoppingLines,
  computeOrderQuantity,
  computeTotalCents,
  getLineChoices,
  getShoppingLineId,
  isSameChoice,
  priceShoppingLine,
  resolveShoppingLines,
} from '@prumo/domain/inventory';
import { runSnapshotTransaction, runTransaction } from '../../database/pool.js';
import { findRow, insertRow, lockRow, updateRow } from '../../database/rows.js';
import { updateVersioned } from '../../database/writes.js';
import { ConflictError } from '../../http/errors.js';
import { SerializedArray } from '../../http/nestedPages.js';
import { listStockTargets } from '../products/queries.js';
import { requireCompanyProducts } from '../products/service.js';
import { readCatalog, readRequestCatalog } from './catalog.js';
import {
  deleteOpenLines,
  deleteOtherOpenLines,
  findListOfCount,
  listOpenProducts,
  listOtherOrderLines,
  listShoppingLines,
  readListPage,
  readShoppingLineBatches,
  reopenOrderedLines,
  upsertShoppingLines,
} from './listQueries.js';

const isOpenLine = (line) => !line.isOrdered;

function requireOpenList(list) {
  if (list.status !== 'open') throw new ConflictError('list_already_ordered', `List ${list.id} is ordered`);
}

function requireSubmittedCount(count) {
  if (count.status !== 'submitted') throw new ConflictError('count_reopened', `Count ${count.id} is reopened`);
}

function createAlreadyOrderedError(orderedLines) {
  const productNames = orderedLines.map((line) => line.productName).join(', ');
  return new ConflictError('line_already_ordered', 'Another order holds some of these products', { productNames });
}

/** Returns the result of `updateVersioned` for `list`, and its `count`, whose lock also orders this with a reopening. */
async function beginListEdit(client, list, edit) {
  const count = await lockRow(client, 'inventory_counts', list.countId);
  return { count, ...(await updateVersioned(client, 'shopping_lists', list.id, edit)) };
}

/** Returns a function that gives the current prices to lines of `lists`, which belong to one store, unless ordered. */
async function createLineResolver(client, lists) {
  const listIds = lists.map(({ id }) => id);
  const openProducts = await listOpenProducts(client, listIds);
  const catalog = openProducts.length > 0 ? await readCatalog(client, lists[0], openProducts) : null;
  return (lines) => resolveShoppingLines(lines, catalog);
}

async function readResolvedLines(client, list) {
  const resolveLines = await createLineResolver(client, [list]);
  return resolveLines(await listShoppingLines(client, list.id));
}

async function readOpenLines(client, list) {
  return (await readResolvedLines(client, list)).filter(isOpenLine);
}

const toPublicLine = ({ listId, ...line }) => ({ orderQty: computeOrderQuantity(line), ...line });

function resolveRequestedLine(line, catalog) {
  const { productId, qty, supplierId, unitPriceCents, packSize } = line;
  const { isSupplierManual = supplierId !== null, unit = catalog.productsById.get(productId).unit } = line;
  const pricedLine = priceShoppingLine({ productId, qty, unit, supplierId, isSupplierManual }, catalog);
  if (unitPriceCents === undefined) return pricedLine;
  // An order can upload days after it was placed, so it keeps the supplier and price that the device showed.
  const supplierName = catalog.supplierNamesById.get(supplierId);
  return Object.assign(pricedLine, { supplierId, supplierName, unitPriceCents, packSize });
}

async function resolveRequestedLines(client, list, requestedLines) {
  const catalog = await readRequestCatalog(client, list, requestedLines);
  return requestedLines.filter((line) => line.qty > 0).map((line) => resolveRequestedLine(line, catalog));
}

/** Creates or refills the list of the locked `count`. Products that the list has already ordered stay as they are. */
export async function fillShoppingList(client, { id: countId, companyId, storeId, weekStart }, countLines) {
  const storedList = await findListOfCount(client, countId);
  const list = storedList
    ? await updateRow(client, 'shopping_lists', storedList.id, { version: storedList.version + 1 })
    : await insertRow(client, 'shopping_lists', { companyId, storeId, countId, weekStart });
  await upsertShoppingLines(client, list, buildShoppingLines(await listStockTargets(client, storeId), countLines));
}

/** Deletes the lines that are not ordered. The list's row stays, because an order for it can still be queued. */
export async function clearShoppingList(client, countId) {
  const list = await findListOfCount(client, countId);
  requireOpenList(list);
  await deleteOpenLines(client, list.id);
}

/** Returns `lists`, which belong to one store, with their serialized `lines` and their `totalCents`. */
async function attachLines(client, lists) {
  const itemsById = new Map(lists.map((list) => [list.id, { ...list, lines: new SerializedArray(), totalCents: 0 }]));
  const resolveLines = await createLineResolver(client, lists);
  for await (const batch of readShoppingLineBatches(client, [...itemsById.keys()])) {
    for (const [listId, lines] of groupBy(resolveLines(batch), (line) => line.listId)) {
      const item = itemsById.get(listId);
      item.lines.append(lines.map(toPublicLine));
      item.totalCents += computeTotalCents(lines);
    }
  }
  return [...itemsById.values()];
}

export function listShoppingLists({ pool }, storeId, query) {
  // The products and the lines come from separate statements.
  return runSnapshotTransaction(pool, async (client) => {
    const { items, nextCursor } = await readListPage(client, storeId, query);
    return { items: await attachLines(client, items), nextCursor };
  });
}

/** Replaces all lines that are not ordered, and orders them if `status` says so. */
export function updateShoppingList({ pool, clock }, member, list, { lines: requestedLines, ...edit }) {
  return runTransaction(pool, async (client) => {
    const { count, row, previousRow, isApplied } = await beginListEdit(client, list, edit);
    if (isApplied) {
      requireOpenList(previousRow);
      requireSubmittedCount(count);
      const lines = requestedLines
        ? await resolveRequestedLines(client, list, requestedLines)
        : await readOpenLines(client, list);
      const order = { orderedBy: member.userId, orderedAt: clock.now(), receivedAt: clock.now() };
      const productIds = lines.map((line) => line.productId);
      await deleteOtherOpenLines(client, list.id, productIds);
      await upsertShoppingLines(client, list, lines, edit.status === 'ordered' ? order : null);
    }
    const storedLines = await readResolvedLines(client, list);
    return { ...row, lines: storedLines.map(toPublicLine), totalCents: computeTotalCents(storedLines) };
  });
}

/** Sets one line, or removes it when `qty` is 0. Only another edit or an order of that same line conflicts with it. */
export function updateShoppingLine({ pool }, list, { writeId, base, ...line }) {
  return runTransaction(pool, async (client) => {
    const { count, row, isApplied } = await beginListEdit(client, list, { writeId });
    if (!isApplied) return;

    requireOpenList(row);
    requireSubmittedCount(count);
    const lines = await resolveRequestedLines(client, list, [line]);
    const storedLine = await findRow(client, 'shopping_lines', getShoppingLineId(list.id, line.productId));
    if (storedLine?.isOrdered) throw createAlreadyOrderedError([storedLine]);
    const storedChoices = getLineChoices(storedLine);
    if (base && !isSameChoice(base, storedChoices) && !isSameChoice(line, storedChoices)) {
      throw new ConflictError('stale_edit', `base differs from the stored ${JSON.stringify(storedChoices)}`);
    }
    await deleteOpenLines(client, list.id, [line.productId]);
    await upsertShoppingLines(client, list, lines);
  });
}

/** A line that a colleague added meanwhile is in no order, and keeps the list open. */
async function closeListIfOrdered(client, list) {
  if ((await readOpenLines(client, list)).length > 0) return;
  await deleteOpenLines(client, list.id);
  await updateRow(client, 'shopping_lists', list.id, { status: 'ordered' });
}

/** Stores `lines` as ordered. Throws 409 when another order holds some of them, after storing the rest. */
export async function createOrder({ pool, clock }, member, list, { writeId, orderedAt, closesList, lines }) {
  const otherOrderLines = await runTransaction(pool, async (client) => {
    const { count, isApplied } = await beginListEdit(client, list, { writeId });
    const order = { orderedBy: member.userId, orderedAt, receivedAt: clock.now() };
    if (isApplied) {
      await upsertShoppingLines(client, list, await resolveRequestedLines(client, list, lines), order);
      if (closesList && count.status === 'submitted') await closeListIfOrdered(client, list);
    }
    return listOtherOrderLines(client, list.id, order);
  });

  const productIds = new Set(lines.map((line) => line.productId));
  const duplicateLines = otherOrderLines.filter((line) => productIds.has(line.productId));
  if (duplicateLines.length > 0) throw createAlreadyOrderedError(duplicateLines);
}

export function cancelOrder({ pool }, list, { writeId, ...order }) {
  return runTransaction(pool, async (client) => {
    const { count, row, isApplied } = await beginListEdit(client, list, { writeId });
    if (!isApplied) return;
    requireOpenList(row);
    requireSubmittedCount(count);
    await requireCompanyProducts(client, list.companyId, order.productIds);
    await reopenOrderedLines(client, list.id, order);
  });
}
