import { queryRow, queryRows } from '../../database/rows.js';

const COUNT_SQL = `
  SELECT c.*, u.name AS submitted_by_name,
    EXISTS (SELECT FROM shopping_lists WHERE count_id = c.id AND status = 'ordered') AS is_ordered,
    coalesce((
      SELECT json_agg(json_build_object('productId', product_id, 'qty', qty) ORDER BY product_id)
      FROM inventory_count_lines WHERE count_id = c.id
    ), '[]') AS lines
  FROM inventory_counts c
  LEFT JOIN users u ON u.id = c.submitted_by`;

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

export async function replaceCountLines(client, count, lines) {
  await client.query('DELETE FROM inventory_count_lines WHERE count_id = $1', [count.id]);
  await client.query(
    `INSERT INTO inventory_count_lines (company_id, count_id, product_id, qty)
     SELECT $1, $2, * FROM json_to_recordset($3) AS line("productId" uuid, qty numeric)`,
    [count.companyId, count.id, JSON.stringify(lines)],
  );
}
