import { queryRows } from '../../database/rows.js';

const LABEL_SQL = 'SELECT l.*, u.name AS preparer_name FROM labels l JOIN users u ON u.id = l.by_user_id';

/** Inserts those of `labels` whose id is new. */
export async function insertLabels(client, labels, { companyId, storeId, byUserId, createdAt }) {
  // Concurrent batches lock ids in the same order, so they cannot deadlock.
  await client.query(
    `INSERT INTO labels (company_id, store_id, by_user_id, created_at, id, product_id, product_name, storage_method,
       quantity, brand, lot, manufacturer_expiry_date, prepared_at, expires_at, copy_count, printed)
     SELECT $1, $2, $3, $4, l.*
     FROM jsonb_to_recordset($5) AS l(id uuid, "productId" uuid, "productName" text, "storageMethod" text,
       quantity text, brand text, lot text, "manufacturerExpiryDate" date, "preparedAt" timestamptz,
       "expiresAt" timestamptz, "copyCount" integer, printed boolean)
     ORDER BY l.id
     ON CONFLICT DO NOTHING`,
    [companyId, storeId, byUserId, createdAt, JSON.stringify(labels)],
  );
}

export async function markLabelsPrinted(client, storeId, labelIds) {
  await client.query('UPDATE labels SET printed = true WHERE store_id = $1 AND id = ANY($2) AND NOT printed', [
    storeId,
    labelIds,
  ]);
}

/** Returns those of `labelIds` that belong to `storeId`, in the order of `labelIds`. */
export function findLabels(client, storeId, labelIds) {
  return queryRows(client, `${LABEL_SQL} WHERE l.store_id = $1 AND l.id = ANY($2) ORDER BY array_position($2, l.id)`, [
    storeId,
    labelIds,
  ]);
}

/** Returns those of `productIds` that `companyId` never had. A deleted product still counts as its own. */
export async function findUnknownProductIds(client, companyId, productIds) {
  const rows = await queryRows(
    client,
    'SELECT unnest($2::uuid[]) AS id EXCEPT SELECT id FROM products WHERE company_id = $1 AND id = ANY($2)',
    [companyId, productIds],
  );
  return rows.map((row) => row.id);
}

export function listRecentLabels(client, storeId, { cursorValues, limit }) {
  return queryRows(
    client,
    `${LABEL_SQL}
     WHERE l.store_id = $1 AND ($2::timestamptz IS NULL OR (l.prepared_at, l.id) < ($2, $3::uuid))
     ORDER BY l.prepared_at DESC, l.id DESC LIMIT $4`,
    [storeId, ...cursorValues, limit + 1],
  );
}

export function listOpenLabels(client, storeId, { minExpiresAt, cursorValues, limit }) {
  return queryRows(
    client,
    `${LABEL_SQL}
     WHERE l.store_id = $1 AND l.is_open AND l.expires_at >= $2
       AND ($3::timestamptz IS NULL OR (l.expires_at, l.id) > ($3, $4::uuid))
     ORDER BY l.expires_at, l.id LIMIT $5`,
    [storeId, minExpiresAt, ...cursorValues, limit + 1],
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
