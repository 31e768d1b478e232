import { queryRow, queryRowBatches, queryRows } from '../../database/rows.js';
import { buildWeekPage } from './weekPages.js';

const COUNT_SQL = `
  SELECT c.*, u.name AS submitted_by_name, l.id IS NOT NULL AS is_ordered
  FROM inventory_counts c
  LEFT JOIN users u ON u.id = c.submitted_by
  LEFT JOIN shopping_lists l ON l.count_id = c.id AND l.status = 'ordered'`;

/** The public columns of the count line `cl`, whose author is the user `u`. */
export const COUNT_LINE_COLUMNS_SQL = `
  cl.id, cl.product_id, cl.qty, cl.unit, cl.counted_by, u.name AS counted_by_name, cl.counted_at, cl.is_late`;

const LINES_SQL = `
  SELECT ${COUNT_LINE_COLUMNS_SQL}, cl.count_id, p.name AS product_name
  FROM count_lines cl JOIN products p ON p.id = cl.product_id LEFT JOIN users u ON u.id = cl.counted_by
  WHERE cl.count_id = ANY($1) ORDER BY cl.product_id`;

export function findCount(client, countId) {
  return queryRow(client, `${COUNT_SQL} WHERE c.id = $1`, [countId]);
}

export function lockCountOfWeek(client, { storeId, weekStart }) {
  return queryRow(client, 'SELECT * FROM inventory_counts WHERE store_id = $1 AND week_start = $2 FOR NO KEY UPDATE', [
    storeId,
    weekStart,
  ]);
}

export async function readCountPage(client, storeId, { beforeWeekStart, limit }) {
  const counts = await queryRows(
    client,
    `${COUNT_SQL} WHERE c.store_id = $1 AND ($2::date IS NULL OR c.week_start < $2) ORDER BY c.week_start DESC LIMIT $3`,
    [storeId, beforeWeekStart, limit + 1],
  );
  return buildWeekPage(client, counts, limit, { tableName: 'count_lines', columnName: 'count_id' });
}

export function listCountLines(client, countId) {
  return queryRows(client, LINES_SQL, [[countId]]);
}

/** Yields the lines of `countIds` in batches. All of a product's lines are in the same one. */
export async function* readCountLineBatches(client, countIds) {
  let lastProductLines = [];
  for await (const batch of queryRowBatches(client, LINES_SQL, [countIds])) {
    const lines = [...lastProductLines, ...batch];
    lastProductLines = lines.splice(lines.findIndex(({ productId }) => productId === lines.at(-1).productId));
    yield lines;
  }
  yield lastProductLines;
}

/**
 * Adds those of `lines` whose `id` is new or missing to the locked `count`, and returns how many they are.
 * They are late if it is submitted.
 */
export async function insertCountLines(client, count, lines, { countedBy, receivedAt }) {
  const { rowCount } = await client.query(
    `INSERT INTO count_lines
       (company_id, count_id, is_late, counted_by, received_at, id, product_id, qty, unit, counted_at)
     SELECT $1, $2, $3, $4, $5, coalesce(id, gen_random_uuid()), "productId", qty, unit, "countedAt"
     FROM json_to_recordset($6) AS line (id uuid, "productId" uuid, qty numeric, unit text, "countedAt" timestamptz)
     ON CONFLICT DO NOTHING`,
    [count.companyId, count.id, count.status === 'submitted', countedBy, receivedAt, JSON.stringify(lines)],
  );
  return rowCount;
}

export async function hasLineInOtherCount(client, countId, lines) {
  const sql = 'SELECT FROM count_lines WHERE id = ANY($2) AND count_id <> $1';
  return (await queryRow(client, sql, [countId, lines.map(({ id }) => id)])) !== null;
}

export async function acceptLateLines(client, countId) {
  await client.query('UPDATE count_lines SET is_late = false WHERE count_id = $1 AND is_late', [countId]);
}
