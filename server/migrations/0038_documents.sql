CREATE TABLE document_files (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  sha256 text NOT NULL,
  mime_type text NOT NULL,
  uploaded_at timestamptz NOT NULL,
  UNIQUE (store_id, id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  expiry_date date,
  -- Null once the document is deleted, which leaves its file to the cleanup job.
  file_key uuid,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (store_id, file_key) REFERENCES document_files (store_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON documents (store_id, file_key);

CALL sync.track_changes('documents', 'document');
