CREATE TABLE printers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  name text NOT NULL,
  model text NOT NULL,
  host text NOT NULL,
  port integer NOT NULL,
  language text NOT NULL,
  dpi integer NOT NULL,
  width_mm integer NOT NULL,
  height_mm integer,
  code_page text NOT NULL,
  answers_status boolean,
  is_wifi_only boolean NOT NULL,
  is_default boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON printers (store_id, id);
CREATE UNIQUE INDEX ON printers (store_id) WHERE is_default AND deleted_at IS NULL;

-- A label is open while any of its copies is neither used nor discarded.
CREATE TABLE labels (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  product_id uuid,
  product_name text NOT NULL,
  storage_method text,
  quantity text,
  brand text,
  lot text,
  manufacturer_expiry_date date,
  prepared_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL CHECK (expires_at > prepared_at),
  copy_count integer NOT NULL,
  used_count integer NOT NULL DEFAULT 0,
  discarded_count integer NOT NULL DEFAULT 0,
  is_open boolean GENERATED ALWAYS AS (used_count + discarded_count < copy_count) STORED,
  printed boolean NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  CHECK (used_count + discarded_count <= copy_count),
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON labels (store_id, prepared_at, id);
CREATE INDEX ON labels (store_id, expires_at, id) WHERE is_open;
CREATE INDEX ON labels (product_id);

-- Who marked copies of a label as used or discarded, and when. The id makes a replay count nothing twice.
CREATE TABLE label_outcomes (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  label_id uuid NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('used', 'discarded')),
  copy_count integer NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  recorded_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, label_id) REFERENCES labels (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON label_outcomes (label_id);
