import {
  buildCashFlow,
  buildIncomeStatement,
  getCategoryKey,
  getEntryStatus,
  getMonthRange,
} from '@prumo/domain/finance';
import { getLocalDate } from '@prumo/domain/time';
import { dateSchema, idSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import {
  findCategorySpelling,
  findEntry,
  listCategoryTotals,
  listDailyTotals,
  listEntries,
  listInvoiceEntries,
} from './queries.js';

function serializeEntry({ timezone, ...entry }, now) {
  return { ...entry, status: getEntryStatus(entry, getLocalDate(now, timezone)) };
}

/** Returns an entry's category fields, in the spelling that its store already uses. */
export async function normalizeCategory(client, { id, storeId, category }) {
  const categoryKey = getCategoryKey(category);
  return { categoryKey, category: (await findCategorySpelling(client, storeId, categoryKey, id)) ?? category };
}

export function createEntry({ pool, clock }, { companyId }, fields) {
  return runTransaction(pool, async (client) => {
    await insertOnce(client, 'finance_entries', { ...fields, companyId, ...(await normalizeCategory(client, fields)) });
    return serializeEntry(await findEntry(client, fields.id), clock.now());
  });
}

export function updateEntry({ pool, clock }, { id, storeId }, fields) {
  return runTransaction(pool, async (client) => {
    const categoryFields = await normalizeCategory(client, { id, storeId, category: fields.category });
    await updateVersioned(client, 'finance_entries', id, { ...fields, ...categoryFields });
    return serializeEntry(await findEntry(client, id), clock.now());
  });
}

export function deleteEntry({ pool, clock }, { id }, { baseVersion }) {
  return runTransaction(pool, (client) =>
    deleteVersioned(client, 'finance_entries', id, { baseVersion, deletedAt: clock.now() }),
  );
}

export async function getEntryPage({ pool, clock }, storeIds, { cursor, limit, ...filters }) {
  const [cursorDate, cursorId] = parseCursor(cursor, [dateSchema, idSchema]);
  const rows = await listEntries(pool, storeIds, filters, { cursorDate, cursorId, limit });
  const now = clock.now();
  const entries = rows.map((row) => serializeEntry(row, now));
  return buildPage(entries, limit, (entry) => [filters.isPaid ? entry.paidAt : entry.dueDate, entry.id]);
}

export async function getInvoiceEntries(client, invoiceId, now) {
  const rows = await listInvoiceEntries(client, invoiceId);
  return rows.map((row) => serializeEntry(row, now));
}

export async function getIncomeStatement({ pool }, storeIds, month) {
  return buildIncomeStatement(await listCategoryTotals(pool, storeIds, getMonthRange(month)));
}

export async function getCashFlow({ pool }, storeIds, month) {
  return buildCashFlow(await listDailyTotals(pool, storeIds, getMonthRange(month)));
}
