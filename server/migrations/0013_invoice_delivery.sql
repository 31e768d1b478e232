-- SEFAZ has delivered the invoice's summary or XML, so no upload may contradict it.
ALTER TABLE invoices ADD is_delivered boolean NOT NULL DEFAULT false;
-- vNF of the full XML, whose total_cents can be vNFTot instead. Null means total_cents.
ALTER TABLE invoices ADD base_total_cents bigint;

-- These are the priorities of a delivered summary and a delivered invoice.
UPDATE invoices SET is_delivered = true WHERE document_priority IN (2, 5);

-- The deadline now stays while the full XML is an upload, so that SEFAZ's own is still released.
DROP INDEX invoices_company_id_recipient_tax_id_awareness_deadline_idx;
CREATE INDEX ON invoices (company_id, recipient_tax_id, awareness_deadline) WHERE awareness_deadline IS NOT NULL;
