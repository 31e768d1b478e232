ALTER TABLE products ADD default_storage_method text, ADD group_name text;
ALTER TABLE product_overrides
  ADD default_storage_method text,
  ADD record_id text GENERATED ALWAYS AS (product_id::text || ':' || store_id::text) STORED;
CREATE INDEX ON product_overrides (record_id);

-- The default label's method used to be inferred from the general shelf life when printing. This stores that result,
-- except that a default which only coincided with the thawing value keeps its duration and states no method.
CREATE FUNCTION pg_temp.infer_default(general_minutes integer, shelf_lives jsonb, OUT minutes integer, OUT method text)
LANGUAGE sql AS $$
  SELECT minutes, (
    SELECT key FROM jsonb_each(shelf_lives)
    WHERE value::integer = minutes AND (key <> 'thawing' OR (general_minutes = 0 AND shelf_lives - 'thawing' = '{}'))
    ORDER BY key LIMIT 1)
  FROM coalesce(nullif(general_minutes, 0), (SELECT min(value::integer) FROM jsonb_each(shelf_lives)), 0) minutes
$$;

-- A store's storage_shelf_lives used to replace all of the company's. It now holds only the methods that differ.
UPDATE product_overrides o
SET (storage_shelf_lives, default_storage_method, shelf_life_minutes) = (
  SELECT
    (SELECT jsonb_object_agg(key, value) FROM jsonb_each(o.storage_shelf_lives)
     WHERE value IS DISTINCT FROM p.storage_shelf_lives -> key),
    nullif(own.method, company.method),
    CASE WHEN own.method IS NULL AND own IS DISTINCT FROM company THEN nullif(own.minutes, 0) END
  FROM products p,
    pg_temp.infer_default(p.shelf_life_minutes, p.storage_shelf_lives) company,
    pg_temp.infer_default(
      coalesce(o.shelf_life_minutes, p.shelf_life_minutes), coalesce(o.storage_shelf_lives, p.storage_shelf_lives)) own
  WHERE p.id = o.product_id)
WHERE shelf_life_minutes IS NOT NULL OR storage_shelf_lives IS NOT NULL;

UPDATE products
SET (shelf_life_minutes, default_storage_method) =
  (SELECT * FROM pg_temp.infer_default(shelf_life_minutes, storage_shelf_lives));
DROP FUNCTION pg_temp.infer_default;

-- One row per store and product of its company, with the store's stock values. `resolveStoreProduct` gives shelf lives.
DROP VIEW store_products;
CREATE VIEW store_products AS
  SELECT p.id, p.company_id, s.id AS store_id, p.name, p.unit, p.group_name,
    coalesce(o.is_stocked, p.is_stocked_by_default) AS is_stocked,
    coalesce(o.min_stock, p.min_stock) AS min_stock,
    coalesce(o.target_stock, p.target_stock) AS target_stock
  FROM products p
  JOIN stores s ON s.company_id = p.company_id
  LEFT JOIN product_overrides o ON o.store_id = s.id AND o.product_id = p.id
  WHERE p.deleted_at IS NULL;

CALL sync.track_changes('products', 'product', 'SELECT company_id, NULL::uuid, id FROM changed');
-- is_stocked decides which staff receive a product, and its isUsedOutsideScope.
CALL sync.track_changes('product_overrides', 'product',
  'SELECT company_id, NULL::uuid, product_id FROM changed WHERE is_stocked IS NOT NULL', '{is_stocked}');

CALL sync.track_changes('product_overrides', 'productOverride', 'SELECT company_id, store_id, record_id FROM changed',
  '{version}');
CALL sync.track_changes('products', 'productOverride',
  'SELECT o.company_id, o.store_id, o.record_id FROM changed JOIN product_overrides o ON o.product_id = changed.id',
  '{deleted_at}');
