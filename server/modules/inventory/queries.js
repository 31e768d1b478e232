import { queryRow, queryRows } from '../../database/rows.js';

const COUNT_SQL = `
  SELECT c.*, u.name AS submitted_by_name, l.id IS NOT NULL AS is_ordered
  FROM inventory_counts c
  LEFT JOIN users u ON u.id = c.submitted_by
  LEFT JOIN shopping_lists l ON l.count_id = c.id AND l.status = 'ordered'`;

export function findCount(client, countId) {
  return queryRow(client, `${COUNT_SQL} WHERE c.id = $1`, [countId]);
}

export function listCounts(client, storeId, { beforeWeekStart, beforeId, limit }) {
  return queryRows(
    client,
    `${COUNT_SQL}
     WHERE c.store_id = $1 AND ($2::date IS NULL OR (c.week_start, c.id) < ($2, $3::uuid))
     ORDER BY c.week_start DESC, c.id DESC LIMIT $4`,
    [storeId, beforeWeekStart, beforeId, limit + 1],
  );
}

export function listStoredLists(client, storeId, { beforeWeekStart, limit }) {
  return queryRows(
    client,
    `SELECT * FROM shopping_lists
     WHERE store_id = $1 AND ($2::date IS NULL OR week_start < $2)
     ORDER BY week_start DESC LIMIT $3`,
    [storeId, beforeWeekStart, limit + 1],
  );
}

export async function deleteListOfCount(client, countId) {
  await client.query('DELETE FROM shopping_lists WHERE count_id = $1', [countId]);
}

/** Replaces the lines of a count or a shopping list, and returns them in their stored order. */
export async function replaceLines(client, tableName, id, lines) {
  const sortedLines = lines.toSorted((left, right) => (left.productId < right.productId ? -1 : 1));
  await client.query(`UPDATE ${tableName} SET lines = $2 WHERE id = $1`, [id, JSON.stringify(sortedLines)]);
  return sortedLines;
}
