import { pickFields } from '@prumo/domain/collections';
import { addMonths } from '@prumo/domain/time';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { insertOnce } from '../../database/writes.js';
import { resolveProductLinks } from '../products/links.js';
import { findUnitPriceCents, findWasteEntries, listCostedEntries, listWasteTotals } from './queries.js';

const TOTAL_FIELD_NAMES = ['costCents', 'discardCount', 'unmeasuredCount', 'unpricedCount'];

const getMonthPeriod = (storeIds, month) => ({
  storeIds,
  fromDate: `${month}-01`,
  untilDate: `${addMonths(month, 1)}-01`,
});

/** Stores an entry once, with the current price of its product. Its arguments are as in `insertOutcome`. */
export async function insertWasteEntry({ client, member, now }, fields) {
  await insertOnce(client, 'waste_entries', {
    recordedAt: now,
    ...fields,
    unitPriceCents: fields.quantity && (await findUnitPriceCents(client, fields)),
    companyId: member.companyId,
    byUserId: member.userId,
    receivedAt: now,
  });
}

/** Records discarded food that has no label. */
export function createWasteEntry({ pool, clock }, member, { unlinksUnknownProducts, ...fields }) {
  return runTransaction(pool, async (client) => {
    const [linkedFields] = await resolveProductLinks(client, member.companyId, [fields], { unlinksUnknownProducts });
    await insertWasteEntry({ client, member, now: clock.now() }, linkedFields);
    return (await findWasteEntries(client, [fields.id]))[0];
  });
}

export async function listWasteEntries({ pool }, storeIds, { month, cursor, limit }) {
  const page = { cursorValues: parseCursor(cursor, [instantSchema, idSchema]), limit };
  const entries = await listCostedEntries(pool, getMonthPeriod(storeIds, month), page);
  return buildPage(entries, limit, (entry) => [entry.recordedAt, entry.id]);
}

export async function summarizeWaste({ pool }, storeIds, { month }) {
  const rows = await listWasteTotals(pool, getMonthPeriod(storeIds, month));
  const listTotals = (dimension, fieldNames = []) =>
    rows
      .filter((row) => row.dimension === dimension)
      .map((row) => pickFields(row, [...fieldNames, ...TOTAL_FIELD_NAMES]));
  return {
    ...listTotals('total')[0],
    stores: listTotals('store', ['storeId', 'storeName']),
    products: listTotals('product', ['productId', 'productName', 'quantity', 'unit']),
    reasons: listTotals('reason', ['reason']),
  };
}
