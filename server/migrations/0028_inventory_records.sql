-- Count lines and shopping lines become rows, so that people who change different ones never conflict.

-- One figure that one person entered. Rows are only added; domain/inventory/counts.js merges them.
CREATE TABLE count_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  count_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty numeric(12, 3) CHECK (qty >= 0),
  unit text NOT NULL,
  counted_by uuid,
  counted_at timestamptz NOT NULL,
  received_at timestamptz,
  is_late boolean NOT NULL
);

-- An ordered line holds its names, price and pack size. Any other is read with the current ones.
CREATE TABLE shopping_lines (
  id text PRIMARY KEY GENERATED ALWAYS AS (list_id::text || ':' || product_id::text) STORED,
  company_id uuid NOT NULL,
  list_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  unit text NOT NULL,
  supplier_id uuid,
  is_supplier_manual boolean NOT NULL,
  is_ordered boolean NOT NULL,
  product_name text,
  supplier_name text,
  unit_price_cents bigint,
  pack_size numeric(12, 3),
  ordered_by uuid,
  ordered_at timestamptz,
  order_received_at timestamptz
);

-- A week could have drafts beside its count. Their figures move to the count that the app showed.
CREATE TEMPORARY TABLE merged_counts ON COMMIT DROP AS
  SELECT id, first_value(id) OVER week AS kept_id, first_value(status) OVER week AS kept_status
  FROM inventory_counts
  WINDOW week AS (PARTITION BY store_id, week_start ORDER BY status = 'submitted' DESC, submitted_at DESC NULLS LAST, id);

INSERT INTO count_lines (company_id, count_id, product_id, qty, unit, counted_by, counted_at, received_at, is_late)
SELECT c.company_id, m.kept_id, p.id, line.qty, p.unit, c.submitted_by,
  coalesce(c.submitted_at, c.week_start::timestamp AT TIME ZONE 'UTC'), c.submitted_at,
  m.kept_status = 'submitted' AND m.kept_id <> c.id
FROM inventory_counts c
JOIN merged_counts m USING (id)
CROSS JOIN json_to_recordset(c.lines) AS line ("productId" uuid, qty numeric)
JOIN products p ON p.id = line."productId";

INSERT INTO shopping_lines (company_id, list_id, product_id, qty, unit, supplier_id, is_supplier_manual, is_ordered,
  product_name, supplier_name, unit_price_cents)
SELECT l.company_id, l.id, p.id, line.qty, coalesce(CASE WHEN l.status = 'ordered' THEN line.unit END, p.unit),
  line."supplierId", line."isSupplierManual", l.status = 'ordered',
  line."productName", line."supplierName", line."unitPriceCents"
FROM shopping_lists l
CROSS JOIN json_to_recordset(l.lines) AS line ("productId" uuid, qty numeric, unit text, "supplierId" uuid,
  "isSupplierManual" boolean, "productName" text, "supplierName" text, "unitPriceCents" bigint)
JOIN products p ON p.id = line."productId";

DROP FUNCTION check_line_references CASCADE;
DELETE FROM inventory_counts WHERE id IN (SELECT id FROM merged_counts WHERE id <> kept_id);
DROP INDEX inventory_counts_store_id_week_start_idx, inventory_counts_store_id_week_start_id_idx;
ALTER TABLE inventory_counts DROP lines, ADD submission_received_at timestamptz, ADD UNIQUE (store_id, week_start);
ALTER TABLE shopping_lists DROP lines;

-- Added after the rows, so that each is checked in one pass.
ALTER TABLE count_lines
  ADD FOREIGN KEY (company_id, count_id) REFERENCES inventory_counts (company_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (counted_by) REFERENCES users;
CREATE INDEX ON count_lines (count_id);
CREATE INDEX ON count_lines (product_id);

ALTER TABLE shopping_lines
  ADD FOREIGN KEY (company_id, list_id) REFERENCES shopping_lists (company_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (company_id, supplier_id) REFERENCES suppliers (company_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (ordered_by) REFERENCES users;
CREATE INDEX ON shopping_lines (list_id);
CREATE INDEX ON shopping_lines (product_id);
CREATE INDEX ON shopping_lines (supplier_id);

ALTER TABLE supplier_prices
  ADD pack_size numeric(12, 3) CHECK (pack_size > 0),
  ADD received_at timestamptz,
  ADD id text PRIMARY KEY GENERATED ALWAYS AS (
    supplier_id::text || ':' || product_id::text || ':' || coalesce(store_id::text, 'default')) STORED;
CREATE INDEX ON supplier_prices (supplier_id, store_id);

-- The stores that a supplier served before any of its edits. Their queued orders can still name it.
ALTER TABLE suppliers ADD previous_store_ids uuid[] NOT NULL DEFAULT '{}';

CALL sync.track_changes('suppliers', 'supplier', 'SELECT company_id, NULL::uuid, id FROM changed');
CALL sync.track_changes('supplier_stores', 'supplier', 'SELECT company_id, NULL::uuid, supplier_id FROM changed');

CALL sync.track_changes('supplier_prices', 'supplierPrice');
CALL sync.track_changes('suppliers', 'supplierPrice',
  'SELECT sp.company_id, sp.store_id, sp.id FROM changed JOIN supplier_prices sp ON sp.supplier_id = changed.id',
  '{serves_all_stores, deleted_at}');
CALL sync.track_changes('supplier_stores', 'supplierPrice',
  'SELECT company_id, store_id, id FROM supplier_prices WHERE supplier_id = ANY(ARRAY(SELECT supplier_id FROM changed))');
CALL sync.track_changes('products', 'supplierPrice',
  'SELECT sp.company_id, sp.store_id, sp.id FROM changed JOIN supplier_prices sp ON sp.product_id = changed.id',
  '{deleted_at}');

CALL sync.track_changes('inventory_counts', 'inventoryCount',
  $$SELECT company_id, store_id, store_id || to_char(week_start, ':YYYY-MM-DD') FROM changed$$);
CALL sync.track_changes('count_lines', 'countLine',
  'SELECT c.company_id, c.store_id, changed.id FROM changed JOIN inventory_counts c ON c.id = changed.count_id');

CALL sync.track_changes('shopping_lists', 'shoppingList');
CALL sync.track_changes('inventory_counts', 'shoppingList',
  'SELECT l.company_id, l.store_id, l.id FROM changed JOIN shopping_lists l ON l.count_id = changed.id', '{status}');
CALL sync.track_changes('shopping_lines', 'shoppingLine',
  'SELECT l.company_id, l.store_id, changed.id FROM changed JOIN shopping_lists l ON l.id = changed.list_id');
