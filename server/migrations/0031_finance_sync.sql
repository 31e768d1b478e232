CALL sync.track_changes('finance_entries', 'financeEntry');

CALL sync.track_changes('invoices', 'invoice');
-- An invoice and its payables are always in the same store.
CALL sync.track_changes('finance_entries', 'invoice',
  'SELECT company_id, store_id, invoice_id FROM changed WHERE invoice_id IS NOT NULL',
  '{invoice_id, due_date, installment_notice, deleted_at}');
