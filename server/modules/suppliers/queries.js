import { queryRow, queryRows, updateRow } from '../../database/rows.js';

// These rows hold every store's ids and prices. Pass them through `restrictSupplierToScope` before responding.
const SUPPLIER_SQL = `
  SELECT s.id, s.company_id, s.name, s.tax_id, s.version, s.deleted_at,
    CASE WHEN NOT s.serves_all_stores THEN ARRAY(
      SELECT ss.store_id FROM supplier_stores ss
      JOIN stores ON stores.id = ss.store_id AND stores.deleted_at IS NULL
      WHERE ss.supplier_id = s.id ORDER BY ss.store_id
    ) END AS store_ids,
    (SELECT count(*) FROM stores WHERE company_id = s.company_id AND deleted_at IS NULL) AS company_store_count,
    coalesce((
      SELECT json_agg(json_build_object(
        'productId', sp.product_id, 'storeId', sp.store_id, 'priceCents', sp.price_cents,
        'updatedAt', to_char(sp.updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
      ) ORDER BY sp.product_id, sp.store_id NULLS FIRST)
      FROM supplier_prices sp
      JOIN products p ON p.id = sp.product_id AND p.deleted_at IS NULL
      WHERE sp.supplier_id = s.id
    ), '[]') AS prices
  FROM suppliers s`;

// The supplier serves one of the stores in $1.
const SERVES_STORES_SQL = `
  s.company_id IN (SELECT company_id FROM stores WHERE id = ANY($1))
  AND (s.serves_all_stores OR s.id IN (SELECT supplier_id FROM supplier_stores WHERE store_id = ANY($1)))`;

export function findSupplier(client, supplierId) {
  return queryRow(client, `${SUPPLIER_SQL} WHERE s.id = $1`, [supplierId]);
}

/** Lists the suppliers that serve one of `storeIds`: one page, or all of them without `limit`. */
export function listSuppliers(client, storeIds, { afterId = null, limit = null } = {}) {
  return queryRows(
    client,
    `${SUPPLIER_SQL}
     WHERE ${SERVES_STORES_SQL} AND s.deleted_at IS NULL AND ($2::uuid IS NULL OR s.id > $2)
     ORDER BY s.id LIMIT $3::integer + 1`,
    [storeIds, afterId, limit],
  );
}

/** Lists the `id` and `name` of each supplier of `storeId`, deleted ones included. */
export function listSupplierNames(client, storeId) {
  return queryRows(client, `SELECT s.id, s.name FROM suppliers s WHERE ${SERVES_STORES_SQL}`, [[storeId]]);
}

/** Makes `supplier` serve `storeIds`, or all stores when it is null. */
export async function replaceSupplierStores(client, supplier, storeIds) {
  await updateRow(client, 'suppliers', supplier.id, { servesAllStores: storeIds === null });
  await client.query('DELETE FROM supplier_stores WHERE supplier_id = $1', [supplier.id]);
  await client.query(
    'INSERT INTO supplier_stores (company_id, supplier_id, store_id) SELECT $1, $2, unnest($3::uuid[])',
    [supplier.companyId, supplier.id, storeIds],
  );
}

/** Inserts or updates `prices`. An unchanged price keeps its `updatedAt`. */
export async function upsertPrices(client, supplier, prices, updatedAt) {
  await client.query(
    `INSERT INTO supplier_prices (company_id, supplier_id, updated_at, product_id, store_id, price_cents)
     SELECT $1, $2, $3, * FROM json_to_recordset($4) AS price("productId" uuid, "storeId" uuid, "priceCents" bigint)
     ON CONFLICT (supplier_id, product_id, store_id)
     DO UPDATE SET price_cents = excluded.price_cents, updated_at = excluded.updated_at
     WHERE supplier_prices.price_cents <> excluded.price_cents`,
    [supplier.companyId, supplier.id, updatedAt, JSON.stringify(prices)],
  );
}

export async function deletePrices(client, supplier, prices) {
  await client.query(
    `DELETE FROM supplier_prices USING json_to_recordset($2) AS price("productId" uuid, "storeId" uuid)
     WHERE supplier_id = $1 AND product_id = price."productId" AND store_id IS NOT DISTINCT FROM price."storeId"`,
    [supplier.id, JSON.stringify(prices)],
  );
}
