import { normalizeText } from '@prumo/domain/input';
import { buildScopePageSql } from '../../database/pagination.js';
import { queryRow, queryRows } from '../../database/rows.js';

const COLUMNS_SQL = `
  e.id, e.store_id, e.kind, e.category, e.description, e.amount_cents, e.due_date, e.paid_at, e.invoice_id,
  e.is_invoice_cancelled, e.installment_notice, e.version`;

const ENTRY_SQL = `
  SELECT ${COLUMNS_SQL}, s.name AS store_name, s.timezone FROM finance_entries e JOIN stores s ON s.id = e.store_id`;

// $2 to $8 are the values of `listFilterValues`.
const FILTER_SQL = `
  e.deleted_at IS NULL
  AND ($2::text IS NULL OR e.kind = $2)
  AND ($3::boolean IS NULL OR (e.paid_at IS NOT NULL) = $3)
  AND ($4::date IS NULL OR e.due_date >= $4) AND ($5::date IS NULL OR e.due_date <= $5)
  AND ($6::date IS NULL OR e.paid_at >= $6) AND ($7::date IS NULL OR e.paid_at <= $7)
  AND ($8::text[] IS NULL OR NOT EXISTS (
    SELECT FROM unnest($8) word WHERE strpos(e.description_key || ' ' || e.category_key, word) = 0))`;

// The SQL form of `isBillVoid`.
const IS_VOID_SQL = '(is_invoice_cancelled AND paid_at IS NULL)';

const TOTALS_SQL = `
  coalesce(sum(amount_cents) FILTER (WHERE NOT ${IS_VOID_SQL}), 0) AS total_cents,
  coalesce(sum(amount_cents) FILTER (WHERE NOT ${IS_VOID_SQL} AND is_invoice_cancelled), 0) AS cancelled_cents,
  coalesce(sum(amount_cents) FILTER (WHERE ${IS_VOID_SQL}), 0) AS excluded_cents`;

function listFilterValues({ kind, isPaid, dueFrom, dueTo, paidFrom, paidTo, search }) {
  return [kind, isPaid, dueFrom, dueTo, paidFrom, paidTo, search ? normalizeText(search).split(' ') : null];
}

export function findEntry(client, id) {
  return queryRow(client, `${ENTRY_SQL} WHERE e.id = $1`, [id]);
}

export function findEntryRecords(client, ids) {
  return queryRows(client, `SELECT ${COLUMNS_SQL} FROM finance_entries e WHERE e.id = ANY($1)`, [ids]);
}

export function listInvoiceEntries(client, invoiceId) {
  return queryRows(client, `${ENTRY_SQL} WHERE e.invoice_id = $1 AND e.deleted_at IS NULL ORDER BY e.due_date, e.id`, [
    invoiceId,
  ]);
}

/** Lists entries by latest `paid_at` when `isPaid` is true, otherwise by earliest `due_date`. */
export function listEntries(client, storeIds, filters, { cursorDate, cursorId, limit }) {
  const [sortColumn, comparison, direction] = filters.isPaid ? ['paid_at', '<', 'DESC'] : ['due_date', '>', 'ASC'];
  const storeEntriesSql = `
    ${ENTRY_SQL}
    WHERE e.store_id = scope.store_id AND ${FILTER_SQL}
      AND ($9::date IS NULL OR (e.${sortColumn}, e.id) ${comparison} ($9, $10::uuid))`;
  return queryRows(
    client,
    buildScopePageSql(storeEntriesSql, `ORDER BY ${sortColumn} ${direction}, id ${direction} LIMIT $11`),
    [storeIds, ...listFilterValues(filters), cursorDate, cursorId, limit + 1],
  );
}

export function sumEntries(client, storeIds, filters) {
  return queryRow(
    client,
    `SELECT count(*) FILTER (WHERE NOT ${IS_VOID_SQL}) AS entry_count, ${TOTALS_SQL}
     FROM finance_entries e
     WHERE e.store_id = ANY($1) AND ${FILTER_SQL}`,
    [storeIds, ...listFilterValues(filters)],
  );
}

/** Returns how the store's entries, other than `excludedEntryId`, spell the category with `categoryKey`, or null. */
export async function findCategorySpelling(client, storeId, categoryKey, excludedEntryId) {
  const row = await queryRow(
    client,
    `SELECT category FROM finance_entries
     WHERE store_id = $1 AND category_key = $2 AND id IS DISTINCT FROM $3 AND deleted_at IS NULL
     LIMIT 1`,
    [storeId, categoryKey, excludedEntryId],
  );
  return row?.category ?? null;
}

/** Lists the store's `limit` most used categories. */
export function listCategories(client, storeId, limit) {
  return queryRows(
    client,
    `SELECT kind || ':' || category_key AS id, kind, min(category COLLATE "C") AS name
     FROM finance_entries
     WHERE store_id = $1 AND deleted_at IS NULL
     GROUP BY kind, category_key
     ORDER BY count(*) DESC, kind, category_key
     LIMIT $2`,
    [storeId, limit],
  );
}

/** Where stores spell a category differently, the "C" collation selects the capitalized spelling. */
export function listCategoryTotals(client, storeIds, { firstDate, lastDate }) {
  return queryRows(
    client,
    `SELECT kind, min(category COLLATE "C") AS category, ${TOTALS_SQL}
     FROM finance_entries
     WHERE store_id = ANY($1) AND due_date BETWEEN $2 AND $3 AND deleted_at IS NULL
     GROUP BY kind, category_key
     ORDER BY kind DESC, total_cents DESC, category_key`,
    [storeIds, firstDate, lastDate],
  );
}

export function listDailyTotals(client, storeIds, { firstDate, lastDate }) {
  return queryRows(
    client,
    `SELECT paid_at AS date,
       coalesce(sum(amount_cents) FILTER (WHERE kind = 'receivable'), 0) AS received_cents,
       coalesce(sum(amount_cents) FILTER (WHERE kind = 'payable'), 0) AS paid_cents
     FROM finance_entries
     WHERE store_id = ANY($1) AND paid_at BETWEEN $2 AND $3 AND deleted_at IS NULL
     GROUP BY paid_at
     ORDER BY paid_at`,
    [storeIds, firstDate, lastDate],
  );
}
