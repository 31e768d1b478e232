CREATE TABLE finance_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('payable', 'receivable')),
  category text NOT NULL,
  -- category without case, accents or repeated spaces. Entries with the same key share one category.
  category_key text NOT NULL,
  description text NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  due_date date NOT NULL,
  paid_at date,
  invoice_id uuid,
  is_invoice_cancelled boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON finance_entries (store_id, due_date, id);
CREATE INDEX ON finance_entries (store_id, kind, due_date, id) WHERE paid_at IS NULL AND deleted_at IS NULL;
CREATE INDEX ON finance_entries (store_id, paid_at, id) WHERE paid_at IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX ON finance_entries (store_id, category_key) WHERE deleted_at IS NULL;
CREATE INDEX ON finance_entries (invoice_id) WHERE invoice_id IS NOT NULL;
