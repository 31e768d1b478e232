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
import { buildNestedPage } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { findRow, insertRow, lockRow, updateRow } from '../../database/rows.js';
import { updateVersioned } from '../../database/writes.js';
import { ConflictError } from '../../http/errors.js';
import { listStockTargets } from '../products/queries.js';
import { requireCompanyProducts } from '../products/service.js';
import { readCatalog, readRequestCatalog } from './catalog.js';
import {
  deleteOpenLines,
  findListOfCount,
  listShoppingLines,
  listStoredLists,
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

/** Reads the lines of `lists`, which belong to one store. Those that are not ordered get the current prices. */
async function readResolvedLines(client, lists) {
  const listIds = lists.map(({ id }) => id);
  const lines = await listShoppingLines(client, listIds);
  const openLines = lines.filter(isOpenLine);
  return openLines.length > 0 ? resolveShoppingLines(lines, await readCatalog(client, lists[0], openLines)) : lines;
}

async function readOpenLines(client, list) {
  return (await readResolvedLines(client, [list])).filter(isOpenLine);
}

function toPublicList({ childCount, ...list }, resolvedLines = []) {
  const lines = resolvedLines.map(({ listId, ...line }) => ({ ...line, orderQty: computeOrderQuantity(line) }));
  return { ...list, lines, totalCents: computeTotalCents(lines) };
}

async function resolveRequestedLines(client, list, requestedLines) {
  const catalog = await readRequestCatalog(client, list, requestedLines);
  return requestedLines
    .filter((line) => line.qty > 0)
    .map((line) => {
      const { productId, supplierId, unitPriceCents, packSize } = line;
      const defaults = { isSupplierManual: supplierId !== null, unit: catalog.productsById.get(productId).unit };
      const pricedLine = priceShoppingLine({ ...defaults, ...line }, catalog);
      if (unitPriceCents === undefined) return pricedLine;
      // An order can upload days after it was placed, so it keeps the supplier and price that the device showed.
      return {
        ...pricedLine,
        supplierId,
        supplierName: catalog.supplierNamesById.get(supplierId),
        unitPriceCents,
        packSize,
      };
    });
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

export async function listShoppingLists({ pool }, storeId, query) {
  const page = buildNestedPage(await listStoredLists(pool, storeId, query), query.limit, (list) => [list.weekStart]);
  const linesByListId = groupBy(await readResolvedLines(pool, page.items), (line) => line.listId);
  return { ...page, items: page.items.map((list) => toPublicList(list, linesByListId.get(list.id))) };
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
      await deleteOpenLines(client, list.id);
      await upsertShoppingLines(client, list, lines, edit.status === 'ordered' ? order : null);
    }
    return toPublicList(row, await readResolvedLines(client, [list]));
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
  const storedLines = await runTransaction(pool, async (client) => {
    const { count, isApplied } = await beginListEdit(client, list, { writeId });
    if (isApplied) {
      const order = { orderedBy: member.userId, orderedAt, receivedAt: clock.now() };
      await upsertShoppingLines(client, list, await resolveRequestedLines(client, list, lines), order);
      if (closesList && count.status === 'submitted') await closeListIfOrdered(client, list);
    }
    return listShoppingLines(client, [list.id]);
  });

  const productIds = new Set(lines.map((line) => line.productId));
  const duplicateLines = storedLines
    .filter((line) => line.isOrdered && productIds.has(line.productId))
    .filter((line) => line.orderedBy !== member.userId || line.orderedAt !== orderedAt);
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
