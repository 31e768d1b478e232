import { queryRows } from '../../database/rows.js';

/** Blocks edits of the company's products and suppliers, and so of their overrides and prices, until the commit. */
export async function lockCatalog(client, companyId) {
  for (const tableName of ['products', 'suppliers']) {
    await client.query(
      `SELECT count(*) FROM (SELECT FROM ${tableName} WHERE company_id = $1 ORDER BY id FOR NO KEY UPDATE) locked`,
      [companyId],
    );
  }
}

export function listCompanyProducts(client, companyId) {
  return queryRows(client, 'SELECT * FROM products WHERE company_id = $1 AND deleted_at IS NULL', [companyId]);
}

export async function upsertProducts(client, companyId, products) {
  await client.query(
    `INSERT INTO products AS stored (company_id, id, name, unit, is_stocked_by_default, group_name, min_stock,
       target_stock, storage_shelf_lives, default_storage_method, shelf_life_minutes)
     SELECT $1, * FROM json_to_recordset($2) AS input (id uuid, name text, unit text, "isStockedByDefault" boolean,
       "groupName" text, "minStock" numeric, "targetStock" numeric, "storageShelfLives" jsonb,
       "defaultStorageMethod" text, "shelfLifeMinutes" integer)
     ON CONFLICT (id) DO UPDATE SET version = stored.version + 1, group_name = excluded.group_name,
       min_stock = excluded.min_stock, target_stock = excluded.target_stock,
       storage_shelf_lives = excluded.storage_shelf_lives, default_storage_method = excluded.default_storage_method,
       shelf_life_minutes = excluded.shelf_life_minutes`,
    [companyId, JSON.stringify(products)],
  );
}

/** A device takes a missing override for version 1, so a new one has version 2 and makes that device's edit stale. */
export async function upsertOverrides(client, companyId, overrides) {
  await client.query(
    `INSERT INTO product_overrides AS stored (company_id, version, product_id, store_id, is_stocked, min_stock,
       target_stock, storage_shelf_lives, default_storage_method, shelf_life_minutes)
     SELECT $1, 2, * FROM json_to_recordset($2) AS input ("productId" uuid, "storeId" uuid, "isStocked" boolean,
       "minStock" numeric, "targetStock" numeric, "storageShelfLives" jsonb, "defaultStorageMethod" text,
       "shelfLifeMinutes" integer)
     ON CONFLICT (store_id, product_id) DO UPDATE SET version = stored.version + 1, is_stocked = excluded.is_stocked,
       min_stock = excluded.min_stock, target_stock = excluded.target_stock,
       storage_shelf_lives = excluded.storage_shelf_lives, default_storage_method = excluded.default_storage_method,
       shelf_life_minutes = excluded.shelf_life_minutes`,
    [companyId, JSON.stringify(overrides)],
  );
}

/** Inserts `suppliers`: `{id, name, storeIds}`, where null `storeIds` means all stores. */
export async function insertSuppliers(client, companyId, suppliers) {
  const inputSql = 'json_to_recordset($2) AS input (id uuid, name text, "storeIds" uuid[])';
  const values = [companyId, JSON.stringify(suppliers)];
  await client.query(
    `INSERT INTO suppliers (company_id, id, name, serves_all_stores)
     SELECT $1, id, name, "storeIds" IS NULL FROM ${inputSql}`,
    values,
  );
  await client.query(
    `INSERT INTO supplier_stores (company_id, supplier_id, store_id) SELECT $1, id, unnest("storeIds") FROM ${inputSql}`,
    values,
  );
}
