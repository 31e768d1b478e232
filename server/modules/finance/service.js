import {
  buildCashFlow,
  buildIncomeStatement,
  getCategoryKey,
  getEntryStatus,
  getMonthRange,
  isPaymentInFuture,
} from '@prumo/domain/finance';
import { normalizeText } from '@prumo/domain/input';
import { addMilliseconds, getLocalDate, MINUTE_MS } from '@prumo/domain/time';
import { dateSchema, idSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { updateRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { BadRequestError } from '../../http/errors.js';
import {
  findCategorySpelling,
  findEntry,
  listCategoryTotals,
  listDailyTotals,
  listEntries,
  listInvoiceEntries,
} from './queries.js';

// A device whose clock is slightly ahead reaches midnight before the server does.
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

function serializeEntry({ timezone, ...entry }, now) {
  return { ...entry, status: getEntryStatus(entry, getLocalDate(now, timezone)) };
}

/** Returns an entry's category fields, in the spelling that its store already uses. */
export async function normalizeCategory(client, { id, storeId, category }) {
  const categoryKey = getCategoryKey(category);
  return { categoryKey, category: (await findCategorySpelling(client, storeId, categoryKey, id)) ?? category };
}

async function buildEntryColumns(client, entry) {
  return { ...entry, ...(await normalizeCategory(client, entry)), descriptionKey: normalizeText(entry.description) };
}

function requirePastPayment(entry, now) {
  const today = getLocalDate(addMilliseconds(now, CLOCK_TOLERANCE_MS), entry.timezone);
  if (isPaymentInFuture(entry, today)) {
    throw new BadRequestError(
      'payment_date_in_future',
      `body.paidAt ${entry.paidAt} is after the store's date, ${today}`,
    );
  }
}

/** Returns the entry that a write stored. A replay is not validated again, so that it always succeeds. */
async function getWrittenEntry(client, { row, isApplied }, now) {
  const entry = await findEntry(client, row.id);
  if (isApplied) requirePastPayment(entry, now);
  return serializeEntry(entry, now);
}

export function createEntry({ pool, clock }, { companyId }, fields) {
  return runTransaction(pool, async (client) => {
    const columns = await buildEntryColumns(client, { ...fields, companyId });
    return getWrittenEntry(client, await insertOnce(client, 'finance_entries', columns), clock.now());
  });
}

/** `dismissedNotice` is the `installmentNotice` that the user saw. Any other notice stays. */
export function updateEntry({ pool, clock }, { id, storeId }, { dismissedNotice, ...fields }) {
  return runTransaction(pool, async (client) => {
    const columns = await buildEntryColumns(client, { ...fields, id, storeId, isEdited: true });
    // The entry can have moved with its invoice since `storeId` was read.
    const update = await updateVersioned(client, 'finance_entries', id, { ...columns, storeId: undefined });
    if (update.isApplied && dismissedNotice && dismissedNotice === update.row.installmentNotice) {
      await updateRow(client, 'finance_entries', id, { installmentNotice: null });
    }
    return getWrittenEntry(client, update, clock.now());
  });
}

export function deleteEntry({ pool, clock }, { id }, edit) {
  return runTransaction(pool, (client) =>
    deleteVersioned(client, 'finance_entries', id, { ...edit, deletedAt: clock.now() }),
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
