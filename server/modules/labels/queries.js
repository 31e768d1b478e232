import { groupBy } from '@prumo/domain/collections';
import { buildScopePageSql } from '../../database/pagination.js';
import { queryRows } from '../../database/rows.js';

const LABEL_SQL = 'SELECT l.*, u.name AS preparer_name FROM labels l JOIN users u ON u.id = l.by_user_id';

/** Runs `statement`, which selects LABEL_SQL's columns, and adds each label's `outcomes`. */
async function queryLabels(client, statement, values) {
  const labels = await queryRows(client, statement, values);
  const outcomes = await queryRows(
    client,
    `SELECT o.id, o.label_id, o.outcome, o.copy_numbers, o.recorded_at, o.undone_at, w.reason, u.name AS by_user_name
     FROM label_outcomes o JOIN users u ON u.id = o.by_user_id LEFT JOIN waste_entries w ON w.id = o.id
     WHERE o.label_id = ANY($1) AND o.copy_count > 0 ORDER BY o.recorded_at, o.copy_numbers, o.id`,
    [labels.map((label) => label.id)],
  );
  const outcomesByLabelId = groupBy(outcomes, (outcome) => outcome.labelId);
  return labels.map(({ searchText, ...label }) => ({
    ...label,
    outcomes: (outcomesByLabelId.get(label.id) ?? []).map(({ labelId, ...outcome }) => outcome),
  }));
}

/** Inserts those of `labels` whose id is new, and returns their ids. */
export async function insertLabels(client, labels, { companyId, storeId, byUserId, createdAt }) {
  // Concurrent batches lock ids in the same order, so they cannot deadlock.
  const rows = await queryRows(
    client,
    `INSERT INTO labels (company_id, store_id, by_user_id, created_at, id, product_id, product_name, storage_method,
       handling, quantity, brand, lot, manufacturer_expiry_date, prepared_at, expires_at, copy_count, printed_count,
       source_label_id)
     SELECT $1, $2, $3, $4, l.*
     FROM jsonb_to_recordset($5) AS l(id uuid, "productId" uuid, "productName" text, "storageMethod" text,
       handling text, quantity text, brand text, lot text, "manufacturerExpiryDate" date, "preparedAt" timestamptz,
       "expiresAt" timestamptz, "copyCount" integer, "printedCount" integer, "sourceLabelId" uuid)
     ORDER BY l.id
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      companyId,
      storeId,
      byUserId,
      createdAt,
      JSON.stringify(labels.map((label) => ({ handling: 'prepared', ...label }))),
    ],
  );
  return rows.map((row) => row.id);
}

/** Locks those of `labelIds` that belong to `storeId`, in id order. */
export async function lockLabels(client, storeId, labelIds) {
  await client.query('SELECT FROM labels WHERE store_id = $1 AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE', [
    storeId,
    labelIds,
  ]);
}

/** Raises the `printedCount` of each of `labels`, at most to its `copyCount`. */
export async function raisePrintedCounts(client, storeId, labels) {
  await client.query(
    `UPDATE labels l SET printed_count = least(counts.printed_count, l.copy_count)
     FROM (
       SELECT id, max(printed_count) AS printed_count FROM unnest($2::uuid[], $3::integer[]) c (id, printed_count)
       GROUP BY id
     ) counts
     WHERE l.store_id = $1 AND l.id = counts.id AND l.printed_count < counts.printed_count`,
    [storeId, labels.map((label) => label.id), labels.map((label) => label.printedCount)],
  );
}

/** Returns the labels in the order of `labelIds`. */
export function findLabels(client, labelIds) {
  return queryLabels(client, `${LABEL_SQL} WHERE l.id = ANY($1) ORDER BY array_position($1, l.id)`, [labelIds]);
}

export function listRecentLabels(client, storeId, { cursorValues, limit }) {
  return queryLabels(
    client,
    `${LABEL_SQL}
     WHERE l.store_id = $1 AND ($2::timestamptz IS NULL OR (l.prepared_at, l.id) < ($2, $3::uuid))
     ORDER BY l.prepared_at DESC, l.id DESC LIMIT $4`,
    [storeId, ...cursorValues, limit + 1],
  );
}

/** Lists the open labels by expiry. With `endDate`, it lists only those that expired before that date. */
export function listOpenLabels(client, storeId, { endDate, cursorValues, limit }) {
  return queryLabels(
    client,
    `${LABEL_SQL}
     WHERE l.store_id = $1 AND l.is_open AND ($2::timestamptz IS NULL OR (l.expires_at, l.id) > ($2, $3::uuid))
       AND ($5::date IS NULL OR l.expires_at < $5)
     ORDER BY l.expires_at, l.id LIMIT $4`,
    [storeId, ...cursorValues, limit + 1, endDate],
  );
}

/** Lists, newest first, the labels with each of `words` that are open or, with `minClosedAt`, were closed since then. */
export function listMatchingLabels(client, storeIds, { words, minClosedAt, cursorValues, limit }) {
  const buildMatchesSql = (condition) => `
    SELECT * FROM labels
    WHERE store_id = scope.store_id AND ${condition} AND search_text LIKE ALL($2)
      AND ($4::timestamptz IS NULL OR (prepared_at, id) < ($4, $5::uuid))`;
  const pageSql = buildScopePageSql(
    `${buildMatchesSql('is_open')} UNION ALL ${buildMatchesSql('closed_at >= $3')}`,
    'ORDER BY prepared_at DESC, id DESC LIMIT $6',
  );
  const patterns = words.map((word) => `%${word.replace(/[%_\\]/g, '\\$&')}%`);
  return queryLabels(
    client,
    `SELECT l.*, u.name AS preparer_name FROM (${pageSql}) l JOIN users u ON u.id = l.by_user_id
     ORDER BY l.prepared_at DESC, l.id DESC`,
    [storeIds, patterns, minClosedAt, ...cursorValues, limit + 1],
  );
}

export function countLabelsByProduct(client, storeId, { minPreparedAt, afterId, limit }) {
  return queryRows(
    client,
    `SELECT product_id AS id, count(*) AS label_count FROM labels
     WHERE store_id = $1 AND prepared_at >= $2 AND product_id IS NOT NULL AND ($3::uuid IS NULL OR product_id > $3)
     GROUP BY product_id ORDER BY product_id LIMIT $4`,
    [storeId, minPreparedAt, afterId, limit + 1],
  );
}

export async function deleteEarlyUndo(client, labelId, outcomeId) {
  const text = 'DELETE FROM label_outcomes WHERE id = $1 AND label_id = $2 AND outcome IS NULL';
  await client.query(text, [outcomeId, labelId]);
}
