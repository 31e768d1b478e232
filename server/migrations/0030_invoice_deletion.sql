-- A deleted invoice keeps its row, so that a replayed deletion succeeds. Its access key can arrive again.
ALTER TABLE invoices ADD deleted_at timestamptz;
ALTER TABLE invoices DROP CONSTRAINT invoices_company_id_access_key_key;
CREATE UNIQUE INDEX ON invoices (company_id, access_key) WHERE deleted_at IS NULL;

CREATE INDEX ON invoices (company_id, recipient_tax_id) WHERE 'unknown_recipient' = ANY (review_reasons);

-- converted_at is the time at which the user acted, possibly offline.
ALTER TABLE invoices ADD conversion_received_at timestamptz;

-- A block kept the last import from recovering missing documents, so the next import starts with them.
ALTER TABLE invoice_feeds ADD is_recovery_deferred boolean NOT NULL DEFAULT false;
