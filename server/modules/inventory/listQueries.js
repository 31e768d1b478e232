import { queryRow, queryRowBatches, queryRows } from '../../database/rows.js';
import { buildWeekPage } from './weekPages.js';

/** The list `l` is hidden while its count is reopened, unless it holds an order. */
export const IS_LIST_VISIBLE_SQL = `(
  (SELECT status FROM inventory_counts WHERE id = l.count_id) = 'submitted'
  OR (SELECT true FROM shopping_lines WHERE list_id = l.id LIMIT 1))`;

export const SHOPPING_LINE_COLUMNS_SQL = `
  list_id, product_id, product_name, unit, qty, supplier_id, supplier_name, is_supplier_manual, unit_price_cents,
  pack_size, is_ordered, ordered_by, ordered_at`;

const LINES_SQL = `SELECT ${SHOPPING_LINE_COLUMNS_SQL} FROM shopping_lines WHERE list_id = ANY($1) ORDER BY product_id`;

export function findListOfCount(client, countId) {
  return queryRow(client, 'SELECT * FROM shopping_lists WHERE count_id = $1', [countId]);
}

export async function readListPage(client, storeId, { beforeWeekStart, limit }) {
  const lists = await queryRows(
    client,
    `SELECT * FROM shopping_lists l
     WHERE store_id = $1 AND ($2::date IS NULL OR week_start < $2) AND ${IS_LIST_VISIBLE_SQL}
     ORDER BY week_start DESC LIMIT $3`,
    [storeId, beforeWeekStart, limit + 1],
  );
  return buildWeekPage(client, lists, limit, { tableName: 'shopping_lines', columnName: 'list_id' });
}

export function listShoppingLines(client, listId) {
  return queryRows(client, LINES_SQL, [[listId]]);
}

export function readShoppingLineBatches(client, listIds) {
  return queryRowBatches(client, LINES_SQL, [listIds]);
}

/** Lists `{productId}` for each product that has a line in `listIds` that is not ordered. */
export function listOpenProducts(client, listIds) {
  const sql = 'SELECT DISTINCT product_id FROM shopping_lines WHERE list_id = ANY($1) AND NOT is_ordered';
  return queryRows(client, sql, [listIds]);
}

/** Lists the ordered lines that are not in the order that `orderedBy` placed at `orderedAt`. */
export function listOtherOrderLines(client, listId, { orderedBy, orderedAt }) {
  return queryRows(
    client,
    `SELECT product_id, product_name FROM shopping_lines
     WHERE list_id = $1 AND is_ordered AND (ordered_by, ordered_at) IS DISTINCT FROM ($2, $3) ORDER BY product_id`,
    [listId, orderedBy, orderedAt],
  );
}

/** Inserts or replaces `lines`, and leaves ordered ones as they are. With `order`, the written lines become ordered. */
export async function upsertShoppingLines(client, list, lines, order = null) {
  await client.query(
    `INSERT INTO shopping_lines (company_id, list_id, is_ordered, ordered_by, ordered_at, order_received_at,
       product_id, qty, unit, supplier_id, is_supplier_manual, product_name, supplier_name, unit_price_cents, pack_size)
     SELECT $1, $2, $3, $4, $5, $6, * FROM json_to_recordset($7) AS line (
       "productId" uuid, qty numeric, unit text, "supplierId" uuid, "isSupplierManual" boolean,
       "productName" text, "supplierName" text, "unitPriceCents" bigint, "packSize" numeric)
     ON CONFLICT (id) DO UPDATE SET
       is_ordered = excluded.is_ordered, ordered_by = excluded.ordered_by, ordered_at = excluded.ordered_at,
       order_received_at = excluded.order_received_at, qty = excluded.qty, unit = excluded.unit,
       supplier_id = excluded.supplier_id, is_supplier_manual = excluded.is_supplier_manual,
       product_name = excluded.product_name, supplier_name = excluded.supplier_name,
       unit_price_cents = excluded.unit_price_cents, pack_size = excluded.pack_size
     WHERE NOT shopping_lines.is_ordered`,
    [
      list.companyId,
      list.id,
      order !== null,
      order?.orderedBy,
      order?.orderedAt,
      order?.receivedAt,
      JSON.stringify(lines),
    ],
  );
}

/** Deletes the lines that are not ordered: those of `productIds`, or all of them. */
export async function deleteOpenLines(client, listId, productIds = null) {
  await client.query(
    'DELETE FROM shopping_lines WHERE list_id = $1 AND NOT is_ordered AND ($2::uuid[] IS NULL OR product_id = ANY($2))',
    [listId, productIds],
  );
}

export async function deleteOtherOpenLines(client, listId, keptProductIds) {
  await client.query('DELETE FROM shopping_lines WHERE list_id = $1 AND NOT is_ordered AND product_id <> ALL($2)', [
    listId,
    keptProductIds,
  ]);
}

export async function reopenOrderedLines(client, listId, { productIds, orderedAt }) {
  await client.query(
    `UPDATE shopping_lines SET is_ordered = false, ordered_by = NULL, ordered_at = NULL, order_received_at = NULL
     WHERE list_id = $1 AND product_id = ANY($2) AND ordered_at = $3`,
    [listId, productIds, orderedAt],
  );
}
