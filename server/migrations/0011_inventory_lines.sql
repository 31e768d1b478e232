-- The lines of a count or a shopping list are only ever read and written together, so each becomes one JSON array,
-- sorted by productId. As rows, every line cost two or three index entries and foreign key checks.
ALTER TABLE inventory_counts ADD lines json NOT NULL DEFAULT '[]';
-- The names, unit and price are the record of an ordered list. An open list is read with the current ones.
ALTER TABLE shopping_lists ADD lines json NOT NULL DEFAULT '[]';

UPDATE inventory_counts SET lines = grouped.lines
FROM (
  SELECT count_id, json_agg(json_build_object('productId', product_id, 'qty', qty) ORDER BY product_id) AS lines
  FROM inventory_count_lines GROUP BY count_id
) grouped
WHERE id = count_id;

UPDATE shopping_lists SET lines = grouped.lines
FROM (
  SELECT list_id, json_agg(json_build_object(
    'productId', product_id, 'productName', product_name, 'unit', unit, 'qty', qty,
    'supplierId', supplier_id, 'supplierName', supplier_name, 'isSupplierManual', is_supplier_manual,
    'unitPriceCents', unit_price_cents
  ) ORDER BY product_id) AS lines
  FROM shopping_list_lines GROUP BY list_id
) grouped
WHERE id = list_id;

DROP TABLE inventory_count_lines, shopping_list_lines;

-- The equivalent of composite foreign keys, checked once for all lines. Products and suppliers need no trigger of
-- their own, because their rows are deleted only with their company.
CREATE FUNCTION check_line_references() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    WITH lines AS (SELECT * FROM json_to_recordset(NEW.lines) AS line ("productId" uuid, "supplierId" uuid))
    (SELECT "productId" FROM lines EXCEPT SELECT id FROM products WHERE company_id = NEW.company_id)
    UNION ALL
    (SELECT "supplierId" FROM lines WHERE "supplierId" IS NOT NULL
     EXCEPT SELECT id FROM suppliers WHERE company_id = NEW.company_id)
  ) THEN
    RAISE foreign_key_violation USING MESSAGE = 'lines must refer to products and suppliers of company_id';
  END IF;
  RETURN NULL;
END
$$;

CREATE CONSTRAINT TRIGGER check_line_references AFTER INSERT OR UPDATE OF company_id, lines ON inventory_counts
  FOR EACH ROW EXECUTE FUNCTION check_line_references();
CREATE CONSTRAINT TRIGGER check_line_references AFTER INSERT OR UPDATE OF company_id, lines ON shopping_lists
  FOR EACH ROW EXECUTE FUNCTION check_line_references();
