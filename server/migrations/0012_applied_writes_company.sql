ALTER TABLE applied_writes ADD company_id uuid REFERENCES companies ON DELETE CASCADE;

UPDATE applied_writes SET company_id = records.company_id
FROM (
  SELECT id, id AS company_id FROM companies
  UNION ALL SELECT id, company_id FROM stores
  UNION ALL SELECT id, company_id FROM templates
  UNION ALL SELECT id, company_id FROM schedules
  UNION ALL SELECT id, company_id FROM products
  UNION ALL SELECT id, company_id FROM product_overrides
  UNION ALL SELECT id, company_id FROM printers
  UNION ALL SELECT id, company_id FROM suppliers
  UNION ALL SELECT id, company_id FROM inventory_counts
  UNION ALL SELECT id, company_id FROM shopping_lists
  UNION ALL SELECT id, company_id FROM finance_entries
  UNION ALL SELECT id, company_id FROM invoices
) records
WHERE records.id = record_id;

-- Their records no longer exist.
DELETE FROM applied_writes WHERE company_id IS NULL;

ALTER TABLE applied_writes ALTER company_id SET NOT NULL;
CREATE INDEX ON applied_writes (company_id);
