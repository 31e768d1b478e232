-- description without case, accents or repeated spaces, for search.
ALTER TABLE finance_entries ADD description_key text NOT NULL DEFAULT '';
-- The position of a payable among its invoice's instalments, from 1.
ALTER TABLE finance_entries ADD installment_number integer;
-- A user has saved the entry, so it no longer follows its invoice's instalments.
ALTER TABLE finance_entries ADD is_edited boolean NOT NULL DEFAULT false;
-- Set when the instalments change after the conversion, until a user dismisses it.
ALTER TABLE finance_entries ADD installment_notice text CHECK (installment_notice IN ('updated', 'differs'));

UPDATE finance_entries e SET
  is_edited = version > 1,
  installment_number = CASE WHEN invoice_id IS NOT NULL THEN numbered.installment_number END,
  -- normalize() fails in any other encoding.
  description_key = lower(CASE getdatabaseencoding()
    WHEN 'UTF8' THEN regexp_replace(normalize(description, NFD), '[\u0300-\u036f]', '', 'g')
    ELSE description
  END)
FROM (
  SELECT id, row_number() OVER (PARTITION BY invoice_id ORDER BY due_date, description) AS installment_number
  FROM finance_entries
) numbered
WHERE numbered.id = e.id;

-- The type is not constrained to a list, because only the server's own code writes it.
ALTER TABLE notifications DROP CONSTRAINT IF EXISTS notifications_type_check;
