CREATE TABLE products (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  unit text NOT NULL,
  shelf_life_minutes integer NOT NULL,
  storage_shelf_lives jsonb NOT NULL DEFAULT '{}',
  min_stock numeric(12, 3) NOT NULL,
  target_stock numeric(12, 3) NOT NULL,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (company_id, id)
);
