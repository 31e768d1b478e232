import { queryRows } from '../../database/rows.js';

const VALUE_COLUMNS = `product_id, store_id, version, is_stocked, min_stock, target_stock, default_storage_method,
  shelf_life_minutes, coalesce(storage_shelf_lives, '{}') AS storage_shelf_lives`;

/** Returns the overrides as the API shows them, under the ids of `getOverrideId`. */
export function findOverrides(client, recordIds) {
  return queryRows(
    client,
    `SELECT record_id AS id, ${VALUE_COLUMNS} FROM product_overrides WHERE record_id = ANY($1)`,
    [recordIds],
  );
}

/** Like `findOverrides`, for those of `storeIds` that hold a shelf life and follow `cursorValues`. */
export function listShelfLifeOverrides(client, storeIds, cursorValues) {
  return queryRows(
    client,
    `SELECT record_id AS id, ${VALUE_COLUMNS} FROM product_overrides
     WHERE store_id = ANY($1) AND (shelf_life_minutes IS NOT NULL OR storage_shelf_lives <> '{}')
       AND ($2::uuid IS NULL OR (product_id, store_id) > ($2, $3::uuid))
     ORDER BY product_id, store_id`,
    [storeIds, ...cursorValues],
  );
}

/** Lists every store's override of a product under its row id. */
export function listOverrideRows(client, productId) {
  return queryRows(client, `SELECT id, ${VALUE_COLUMNS} FROM product_overrides WHERE product_id = $1`, [productId]);
}

/** Lists every store's override of `productIds`. */
export function listProductOverrides(client, productIds) {
  return queryRows(client, `SELECT ${VALUE_COLUMNS} FROM product_overrides WHERE product_id = ANY($1)`, [productIds]);
}

/** Returns the override rows of `product` in `storeIds`. Missing rows are created with `isStocked`. */
export async function ensureOverrideRows(client, product, storeIds, { isStocked = null } = {}) {
  await client.query(
    `INSERT INTO product_overrides (company_id, product_id, store_id, is_stocked)
     SELECT $1, $2, unnest($3::uuid[]), $4 ON CONFLICT DO NOTHING`,
    [product.companyId, product.id, storeIds, isStocked],
  );
  return queryRows(
    client,
    `SELECT id, ${VALUE_COLUMNS} FROM product_overrides WHERE product_id = $1 AND store_id = ANY($2)`,
    [product.id, storeIds],
  );
}

/** Gives the new store `toStoreId` the items, targets and shelf lives of `fromStoreId`, in the same company. */
export async function copyStoreProducts(client, { fromStoreId, toStoreId }) {
  const columns = `company_id, product_id, is_stocked, min_stock, target_stock, default_storage_method,
    shelf_life_minutes, storage_shelf_lives`;
  await client.query(
    `INSERT INTO product_overrides (store_id, ${columns})
     SELECT $2, ${columns} FROM product_overrides WHERE store_id = $1
     ON CONFLICT DO NOTHING`,
    [fromStoreId, toStoreId],
  );
}
