-- The primary key is generated from these three columns, and other indexes serve lookups by supplier and by product.
ALTER TABLE supplier_prices DROP CONSTRAINT supplier_prices_supplier_id_product_id_store_id_key;

-- These look for rows that refer to the new one, which the foreign keys rule out.
DROP TRIGGER log_member_on_insert ON users;
DROP TRIGGER log_reset_on_insert ON users;
DROP TRIGGER log_productoverride_on_insert ON products;
DROP TRIGGER log_supplierprice_on_insert ON products;
