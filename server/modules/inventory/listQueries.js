import { queryRow, queryRows } from '../../database/rows.js';

const LIST_SQL = `
  SELECT l.*, coalesce((
    SELECT json_agg(json_build_object(
      'productId', product_id, 'productName', product_name, 'unit', unit, 'qty', qty,
      'supplierId', supplier_id, 'supplierName', supplier_name, 'isSupplierManual', is_supplier_manual,
      'unitPriceCents', unit_price_cents
    ) ORDER BY product_id)
    FROM shopping_list_lines
    WHERE list_id = l.id
      AND (l.status = 'ordered' OR EXISTS (SELECT FROM products p WHERE p.id = product_id AND p.deleted_at IS NULL))
  ), '[]') AS lines
  FROM shopping_lists l`;

export function findStoredList(client, listId) {
  return queryRow(client, `${LIST_SQL} WHERE l.id = $1`, [listId]);
}

export function listStoredLists(client, storeId, { beforeWeekStart, limit }) {
  return queryRows(
    client,
    `${LIST_SQL} WHERE l.store_id = $1 AND ($2::date IS NULL OR l.week_start < $2) ORDER BY l.week_start DESC LIMIT $3`,
    [storeId, beforeWeekStart, limit + 1],
  );
}

export async function replaceListLines(client, list, lines) {
  await client.query('DELETE FROM shopping_list_lines WHERE list_id = $1', [list.id]);
  await client.query(
    `INSERT INTO shopping_list_lines (company_id, list_id, product_id, qty, supplier_id, is_supplier_manual,
       product_name, unit, supplier_name, unit_price_cents)
     SELECT $1, $2, * FROM json_to_recordset($3) AS line("productId" uuid, qty numeric, "supplierId" uuid,
       "isSupplierManual" boolean, "productName" text, unit text, "supplierName" text, "unitPriceCents" bigint)`,
    [list.companyId, list.id, JSON.stringify(lines)],
  );
}

export async function deleteListOfCount(client, countId) {
  await client.query('DELETE FROM shopping_lists WHERE count_id = $1', [countId]);
}
