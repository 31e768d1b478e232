import { queryRow, queryRows } from '../../database/rows.js';

/** Selects the lowest price per `unit` that a supplier of the store has for the product. The arguments are SQL. */
const buildUnitPriceSql = ({ productId, storeId, unit }) => `
  SELECT min(price_cents) FROM (
    SELECT DISTINCT ON (sp.supplier_id) sp.price_cents
    FROM supplier_prices sp
    JOIN products p ON p.id = sp.product_id AND p.unit = ${unit}
    JOIN suppliers su ON su.id = sp.supplier_id AND su.deleted_at IS NULL
    WHERE sp.product_id = ${productId} AND (sp.store_id IS NULL OR sp.store_id = ${storeId})
      AND (su.serves_all_stores OR EXISTS (
        SELECT FROM supplier_stores ss WHERE ss.supplier_id = su.id AND ss.store_id = ${storeId}))
    ORDER BY sp.supplier_id, sp.store_id NULLS LAST
  ) prices`;

const CURRENT_PRICE_SQL = buildUnitPriceSql({ productId: 'w.product_id', storeId: 's.id', unit: 'w.unit' });

// The entry `w` is of the store `s`, from the date $2 until before the date $3 in the store's time zone.
const IS_IN_PERIOD_SQL = `
  w.store_id = s.id AND w.deleted_at IS NULL
  AND w.recorded_at >= $2::timestamp AT TIME ZONE s.timezone AND w.recorded_at < $3::timestamp AT TIME ZONE s.timezone`;

/** Builds the cost of the entry `w`. One that had no price when it was received gets that of `currentPriceSql`. */
const buildCostSql = (currentPriceSql) =>
  `round(w.quantity * coalesce(w.unit_price_cents, CASE WHEN w.quantity > 0 THEN (${currentPriceSql}) END))`;

// All of the period's entries in the stores $1. They are grouped so that each current price is read once per store.
const COSTED_ENTRIES_SQL = `
  SELECT w.*, s.name AS store_name, ${buildCostSql('product_group.price_cents')} AS cost_cents
  FROM stores s
  CROSS JOIN LATERAL (
    SELECT array_agg(w) AS entries,
      CASE WHEN bool_or(w.unit_price_cents IS NULL) THEN (${CURRENT_PRICE_SQL}) END AS price_cents
    FROM waste_entries w WHERE ${IS_IN_PERIOD_SQL} GROUP BY w.product_id, w.unit
  ) product_group
  CROSS JOIN unnest(product_group.entries) w
  WHERE s.id = ANY($1)`;

export async function findUnitPriceCents(client, { productId, storeId, unit }) {
  const priceSql = buildUnitPriceSql({ productId: '$1', storeId: '$2', unit: '$3' });
  return (await queryRow(client, priceSql, [productId, storeId, unit])).min;
}

/** Returns the entries without their prices, which staff must not receive. */
export function findWasteEntries(client, entryIds) {
  return queryRows(
    client,
    `SELECT w.id, w.store_id, w.product_id, w.product_name, w.reason, w.quantity, w.unit, w.recorded_at,
       u.name AS by_user_name
     FROM waste_entries w JOIN users u ON u.id = w.by_user_id WHERE w.id = ANY($1)`,
    [entryIds],
  );
}

export function listCostedEntries(client, { storeIds, fromDate, untilDate }, { cursorValues, limit }) {
  return queryRows(
    client,
    `SELECT w.*, s.name AS store_name, s.timezone, ${buildCostSql(CURRENT_PRICE_SQL)} AS cost_cents,
       u.name AS by_user_name
     FROM stores s JOIN waste_entries w ON ${IS_IN_PERIOD_SQL} JOIN users u ON u.id = w.by_user_id
     WHERE s.id = ANY($1) AND ($4::timestamptz IS NULL OR (w.recorded_at, w.id) > ($4, $5::uuid))
     ORDER BY w.recorded_at, w.id LIMIT $6`,
    [storeIds, fromDate, untilDate, ...cursorValues, limit + 1],
  );
}

/**
 * Totals a period's entries, the costliest first. Each row's `dimension` is `store`, `product`, `reason` or `total`.
 * A product has one row per unit.
 */
export function listWasteTotals(client, { storeIds, fromDate, untilDate }) {
  return queryRows(
    client,
    `WITH entries AS MATERIALIZED (
       SELECT e.store_id, e.store_name, e.product_id, coalesce(p.name, e.product_name) AS product_name,
         CASE WHEN e.quantity IS NULL THEN p.unit ELSE e.unit END AS unit,
         e.reason, e.quantity, e.container_count, e.cost_cents
       FROM (${COSTED_ENTRIES_SQL}) e LEFT JOIN products p ON p.id = e.product_id
     )
     SELECT
       CASE 0 WHEN grouping(store_id) THEN 'store' WHEN grouping(product_id) THEN 'product'
         WHEN grouping(reason) THEN 'reason' ELSE 'total' END AS dimension,
       store_id, store_name, product_id, product_name, unit, reason, sum(quantity) AS quantity,
       coalesce(sum(cost_cents), 0) AS cost_cents,
       coalesce(sum(container_count), 0) AS discard_count,
       coalesce(sum(container_count) FILTER (WHERE quantity IS NULL), 0) AS unmeasured_count,
       coalesce(sum(container_count) FILTER (WHERE quantity > 0 AND cost_cents IS NULL), 0) AS unpriced_count
     FROM entries
     GROUP BY GROUPING SETS ((store_id, store_name), (product_id, product_name, unit), (reason), ())
     ORDER BY cost_cents DESC, discard_count DESC, store_name, product_name, reason`,
    [storeIds, fromDate, untilDate],
  );
}

/** Totals a period's entries for each store that has any. */
export function listStoreWasteTotals(client, { storeIds, fromDate, untilDate }) {
  return queryRows(
    client,
    `SELECT store_id, coalesce(sum(cost_cents), 0) AS cost_cents, sum(container_count) AS discard_count
     FROM (${COSTED_ENTRIES_SQL}) entries GROUP BY store_id`,
    [storeIds, fromDate, untilDate],
  );
}

export async function deleteWasteEntry(client, entryId, deletedAt) {
  await client.query('UPDATE waste_entries SET deleted_at = $2 WHERE id = $1 AND deleted_at IS NULL', [
    entryId,
    deletedAt,
  ]);
}
