import { groupBy } from '@prumo/domain/collections';
import { queryRows, updateRow } from '../../database/rows.js';

// These hold every store's id. Pass the row through `restrictSupplierToScope` before responding.
const SUPPLIER_COLUMNS_SQL = `
  s.id, s.company_id, s.name, s.tax_id, s.version, s.deleted_at,
  CASE WHEN NOT s.serves_all_stores THEN ARRAY(
    SELECT ss.store_id FROM supplier_stores ss
    JOIN stores ON stores.id = ss.store_id AND stores.deleted_at IS NULL
    WHERE ss.supplier_id = s.id ORDER BY ss.store_id
  ) END AS store_ids,
  (SELECT count(*) FROM stores WHERE company_id = s.company_id AND deleted_at IS NULL) AS company_store_count`;

/** Builds the condition that the supplier `s` serves one of the stores in `storeIdsSql`, which are of its company. */
export function buildServesStoresSql(storeIdsSql) {
  return `(s.serves_all_stores OR s.id IN (SELECT supplier_id FROM supplier_stores WHERE store_id = ANY(${storeIdsSql})))`;
}

/** Selects the default prices, and the own prices of the stores in `storeIdsSql`, of products that are not deleted. */
export function buildPricesSql(storeIdsSql) {
  return `
    SELECT sp.* FROM supplier_prices sp JOIN products p ON p.id = sp.product_id AND p.deleted_at IS NULL
    WHERE sp.store_id IS NULL OR sp.store_id = ANY(${storeIdsSql})`;
}

export function findSuppliers(client, supplierIds) {
  return queryRows(client, `SELECT ${SUPPLIER_COLUMNS_SQL} FROM suppliers s WHERE s.id = ANY($1)`, [supplierIds]);
}

export function listCompanySuppliers(client, companyId) {
  return queryRows(
    client,
    `SELECT ${SUPPLIER_COLUMNS_SQL} FROM suppliers s WHERE s.company_id = $1 AND s.deleted_at IS NULL`,
    [companyId],
  );
}

/** Lists one page of the suppliers that serve one of `storeIds`. `childCount` is the number of its prices in scope. */
export function listSuppliers(client, { storeIds, scopeStoreIds }, { afterId, limit }) {
  return queryRows(
    client,
    `SELECT ${SUPPLIER_COLUMNS_SQL},
       (SELECT count(*) FROM (${buildPricesSql('$4')}) prices WHERE supplier_id = s.id) AS child_count
     FROM suppliers s
     WHERE s.company_id IN (SELECT company_id FROM stores WHERE id = ANY($1)) AND ${buildServesStoresSql('$1')}
       AND s.deleted_at IS NULL AND ($2::uuid IS NULL OR s.id > $2)
     ORDER BY s.id LIMIT $3`,
    [storeIds, afterId, limit + 1, scopeStoreIds],
  );
}

/**
 * Lists the current and former suppliers of `storeId`, deleted ones included. Their `storeIds` name only that store,
 * and are empty for a former one.
 */
export function listStoreSuppliers(client, { companyId, storeId }) {
  return queryRows(
    client,
    `SELECT s.id, s.name, s.deleted_at,
       CASE WHEN ${buildServesStoresSql('$2')} THEN $2::uuid[] ELSE '{}' END AS store_ids
     FROM suppliers s
     WHERE s.company_id = $1 AND (${buildServesStoresSql('$2')} OR s.previous_store_ids && $2) ORDER BY s.id`,
    [companyId, [storeId]],
  );
}

/** Lists the default prices of `suppliers` and those of `storeIds`, optionally for `productIds` only. */
export function listPrices(client, suppliers, { storeIds, productIds = null }) {
  return queryRows(
    client,
    `SELECT supplier_id, product_id, store_id, price_cents, pack_size, updated_at FROM (${buildPricesSql('$2')}) prices
     WHERE supplier_id = ANY($1) AND ($3::uuid[] IS NULL OR product_id = ANY($3))
     ORDER BY product_id, store_id NULLS FIRST`,
    [suppliers.map(({ id }) => id), storeIds, productIds],
  );
}

/** Adds to each of `suppliers` its `prices`, as `listPrices` selects them. */
export async function attachPrices(client, suppliers, filter) {
  const pricesBySupplierId = groupBy(await listPrices(client, suppliers, filter), (price) => price.supplierId);
  return suppliers.map((supplier) => ({
    ...supplier,
    prices: (pricesBySupplierId.get(supplier.id) ?? []).map(({ supplierId, ...price }) => price),
  }));
}

/** Makes `supplier` serve `storeIds`, or all stores when it is null. */
export async function replaceSupplierStores(client, supplier, storeIds) {
  await client.query(
    `UPDATE suppliers s SET previous_store_ids = ARRAY(
       SELECT id FROM stores WHERE company_id = s.company_id
         AND (id = ANY(s.previous_store_ids) OR ${buildServesStoresSql('ARRAY[stores.id]')}) ORDER BY id)
     WHERE s.id = $1`,
    [supplier.id],
  );
  await updateRow(client, 'suppliers', supplier.id, { servesAllStores: storeIds === null });
  await client.query('DELETE FROM supplier_stores WHERE supplier_id = $1', [supplier.id]);
  await client.query(
    'INSERT INTO supplier_stores (company_id, supplier_id, store_id) SELECT $1, $2, unnest($3::uuid[])',
    [supplier.companyId, supplier.id, storeIds],
  );
}

/** Inserts or updates `prices`. A changed one takes its own `updatedAt`, if any, but none later than `receivedAt`. */
export async function upsertCompanyPrices(client, companyId, prices, receivedAt) {
  await client.query(
    `INSERT INTO supplier_prices AS stored
       (company_id, supplier_id, received_at, updated_at, product_id, store_id, price_cents, pack_size)
     SELECT $1, "supplierId", $2::timestamptz, least($2, "updatedAt"), "productId", "storeId", "priceCents", "packSize"
     FROM json_to_recordset($3) AS price("supplierId" uuid,
       "productId" uuid, "storeId" uuid, "priceCents" bigint, "packSize" numeric, "updatedAt" timestamptz)
     ON CONFLICT (id) DO UPDATE SET price_cents = excluded.price_cents, pack_size = excluded.pack_size,
       received_at = excluded.received_at,
       updated_at = CASE WHEN stored.price_cents = excluded.price_cents THEN stored.updated_at ELSE excluded.updated_at END
     WHERE (stored.price_cents, stored.pack_size) IS DISTINCT FROM (excluded.price_cents, excluded.pack_size)`,
    [companyId, receivedAt, JSON.stringify(prices)],
  );
}

export function upsertPrices(client, supplier, prices, receivedAt) {
  const supplierPrices = prices.map((price) => ({ ...price, supplierId: supplier.id }));
  return upsertCompanyPrices(client, supplier.companyId, supplierPrices, receivedAt);
}

export async function deletePrices(client, supplier, prices) {
  await client.query(
    `DELETE FROM supplier_prices USING json_to_recordset($2) AS price("productId" uuid, "storeId" uuid)
     WHERE supplier_id = $1 AND product_id = price."productId" AND store_id IS NOT DISTINCT FROM price."storeId"`,
    [supplier.id, JSON.stringify(prices)],
  );
}
