-- Discarded food. The entry of a labelled container has the id of its outcome.
CREATE TABLE waste_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  label_id uuid,
  product_id uuid,
  product_name text NOT NULL,
  container_count integer NOT NULL DEFAULT 1,
  reason text,
  quantity numeric(12, 3),
  unit text,
  -- The store's lowest price per unit when the entry was received, if it had one.
  unit_price_cents bigint,
  by_user_id uuid NOT NULL REFERENCES users,
  recorded_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  deleted_at timestamptz,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, label_id) REFERENCES labels (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON waste_entries (store_id, recorded_at, id);
CREATE INDEX ON waste_entries (label_id);
CREATE INDEX ON waste_entries (product_id);

INSERT INTO waste_entries
  (id, company_id, store_id, label_id, product_id, product_name, container_count, by_user_id, recorded_at, received_at)
SELECT o.id, l.company_id, l.store_id, l.id, l.product_id, l.product_name, o.copy_count, o.by_user_id, o.recorded_at,
  o.received_at
FROM label_outcomes o JOIN labels l ON l.id = o.label_id
WHERE o.outcome = 'discarded' AND o.copy_count > 0;

CALL sync.track_changes('waste_entries', 'wasteEntry',
  'SELECT company_id, store_id, id FROM changed WHERE label_id IS NULL');
