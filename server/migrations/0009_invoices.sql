CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  access_key text NOT NULL,
  status text NOT NULL CHECK (status IN ('summary', 'complete', 'cancelled', 'denied')),
  issuer_tax_id text NOT NULL,
  issuer_name text NOT NULL,
  recipient_tax_id text,
  issued_at timestamptz NOT NULL,
  total_cents bigint NOT NULL,
  installments jsonb NOT NULL,
  item_count integer,
  xml_key text NOT NULL,
  -- Only a document with a higher priority replaces the one in xml_key.
  document_priority integer NOT NULL,
  review_reasons text[] NOT NULL,
  confirmed_reasons text[] NOT NULL DEFAULT '{}',
  -- Set while an awareness event can release the full XML of a summary.
  awareness_deadline timestamptz,
  converted_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, access_key),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON invoices (store_id, issued_at, id);
CREATE INDEX ON invoices (company_id, recipient_tax_id, awareness_deadline) WHERE status = 'summary';

ALTER TABLE finance_entries
  ADD FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id) ON DELETE CASCADE;

-- A cancellation can arrive before its invoice, so it refers to the access key.
CREATE TABLE invoice_cancellations (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  access_key text NOT NULL,
  xml_key text NOT NULL,
  -- Null when SEFAZ delivered it. An uploaded cancellation applies only in the uploader's stores.
  uploaded_by_user_id uuid REFERENCES users,
  UNIQUE (company_id, access_key, uploaded_by_user_id)
);

-- One A1 certificate per legal entity of the company.
CREATE TABLE invoice_certificates (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  tax_id text NOT NULL,
  tax_id_root text NOT NULL GENERATED ALWAYS AS (left(tax_id, 8)) STORED,
  encrypted_credentials bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  is_awareness_enabled boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, tax_id_root)
);

-- The polling state of one CNPJ, which several stores can share.
CREATE TABLE invoice_feeds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  tax_id text NOT NULL,
  cursor jsonb NOT NULL DEFAULT '{"lastNsu": 0, "missingRanges": []}',
  next_import_at timestamptz NOT NULL,
  last_imported_at timestamptz,
  problem text,
  UNIQUE (company_id, id),
  UNIQUE (company_id, tax_id)
);
CREATE INDEX ON invoice_feeds (next_import_at);

CREATE TABLE unreadable_documents (
  company_id uuid NOT NULL,
  feed_id uuid NOT NULL,
  media_key text NOT NULL,
  nsu bigint,
  error_message text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (feed_id, media_key),
  FOREIGN KEY (company_id, feed_id) REFERENCES invoice_feeds (company_id, id) ON DELETE CASCADE
);
