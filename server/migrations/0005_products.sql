CREATE TABLE products (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  unit text NOT NULL,
  shelf_life_minutes integer NOT NULL,
  storage_shelf_lives jsonb NOT NULL DEFAULT '{}',
  min_stock numeric(12, 3) NOT NULL,
  target_stock numeric(12, 3) NOT NULL,
  is_stocked_by_default boolean NOT NULL DEFAULT true,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (company_id, id)
);

-- A store's own values. A NULL column, or no row, means the product's value.
CREATE TABLE product_overrides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  product_id uuid NOT NULL,
  is_stocked boolean,
  shelf_life_minutes integer,
  storage_shelf_lives jsonb,
  min_stock numeric(12, 3),
  target_stock numeric(12, 3),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (store_id, product_id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON product_overrides (product_id);

-- One row per store and product of its company, with the store's overrides applied.
CREATE VIEW store_products AS
  SELECT p.id, p.company_id, s.id AS store_id, p.name, p.unit,
    coalesce(o.is_stocked, p.is_stocked_by_default) AS is_stocked,
    coalesce(o.shelf_life_minutes, p.shelf_life_minutes) AS shelf_life_minutes,
    coalesce(o.storage_shelf_lives, p.storage_shelf_lives) AS storage_shelf_lives,
    coalesce(o.min_stock, p.min_stock) AS min_stock,
    coalesce(o.target_stock, p.target_stock) AS target_stock,
    p.version, coalesce(o.version, 1) AS store_version
  FROM products p
  JOIN stores s ON s.company_id = p.company_id
  LEFT JOIN product_overrides o ON o.store_id = s.id AND o.product_id = p.id
  WHERE p.deleted_at IS NULL;
