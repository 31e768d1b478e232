CREATE TABLE suppliers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  tax_id text,
  serves_all_stores boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (company_id, id)
);

CREATE TABLE supplier_stores (
  company_id uuid NOT NULL,
  supplier_id uuid NOT NULL,
  store_id uuid NOT NULL,
  PRIMARY KEY (supplier_id, store_id),
  FOREIGN KEY (company_id, supplier_id) REFERENCES suppliers (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON supplier_stores (store_id);

-- A row with a store_id is that store's own price, and replaces the row without one.
CREATE TABLE supplier_prices (
  company_id uuid NOT NULL,
  supplier_id uuid NOT NULL,
  product_id uuid NOT NULL,
  store_id uuid,
  price_cents bigint NOT NULL CHECK (price_cents > 0),
  updated_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (supplier_id, product_id, store_id),
  FOREIGN KEY (company_id, supplier_id) REFERENCES suppliers (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON supplier_prices (product_id);

CREATE TABLE inventory_counts (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  week_start date NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'submitted')),
  submitted_by uuid REFERENCES users,
  submitted_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON inventory_counts (store_id, week_start, id);
CREATE UNIQUE INDEX ON inventory_counts (store_id, week_start) WHERE status = 'submitted';

CREATE TABLE inventory_count_lines (
  company_id uuid NOT NULL,
  count_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty numeric(12, 3) NOT NULL CHECK (qty >= 0),
  PRIMARY KEY (count_id, product_id),
  FOREIGN KEY (company_id, count_id) REFERENCES inventory_counts (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON inventory_count_lines (product_id);

CREATE TABLE shopping_lists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  count_id uuid NOT NULL UNIQUE,
  week_start date NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'ordered')),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (company_id, id),
  UNIQUE (store_id, week_start),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, count_id) REFERENCES inventory_counts (company_id, id) ON DELETE CASCADE
);

-- The names, unit and price are the record of an ordered list. An open list is read with the current ones.
CREATE TABLE shopping_list_lines (
  company_id uuid NOT NULL,
  list_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  supplier_id uuid,
  is_supplier_manual boolean NOT NULL,
  product_name text,
  unit text,
  supplier_name text,
  unit_price_cents bigint,
  PRIMARY KEY (list_id, product_id),
  FOREIGN KEY (company_id, list_id) REFERENCES shopping_lists (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, supplier_id) REFERENCES suppliers (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON shopping_list_lines (product_id);
CREATE INDEX ON shopping_list_lines (supplier_id);
