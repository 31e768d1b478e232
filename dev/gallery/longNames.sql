UPDATE users SET name = name || ' Albuquerque de Vasconcelos Nascimento Bittencourt';
UPDATE companies SET name = name || ' Administração e Participações Gastronômicas Ltda.';
UPDATE stores SET name = name || ' Shopping Metropolitano, Praça de Alimentação, Loja 214';
UPDATE printers SET name = name || ' da bancada de pré-preparo, ao lado da câmara fria';
UPDATE products SET name = name || ' artesanal pré-cozido ultracongelado, embalagem institucional';
UPDATE labels SET product_name = product_name || ' artesanal pré-cozido ultracongelado, embalagem institucional';
UPDATE suppliers SET name = name || ' Comércio e Distribuição de Hortifrutigranjeiros Ltda.';
UPDATE supplier_prices SET price_cents = price_cents * 101;

UPDATE shopping_lines SET
  product_name = product_name || ' artesanal pré-cozido ultracongelado, embalagem institucional',
  supplier_name = supplier_name || ' Comércio e Distribuição de Hortifrutigranjeiros Ltda.',
  unit_price_cents = unit_price_cents * 101;

UPDATE finance_entries SET
  description = description || ' referente ao contrato de prestação de serviços continuados',
  amount_cents = amount_cents * 101;

UPDATE invoices SET issuer_name = issuer_name || ' COMERCIO E DISTRIBUICAO DE HORTIFRUTIGRANJEIROS';

CREATE FUNCTION pg_temp.lengthen_title(task jsonb) RETURNS jsonb LANGUAGE sql AS $$
  SELECT task || jsonb_build_object(
    'title', (task ->> 'title') || ', conforme o procedimento operacional padronizado da vigilância sanitária'
  )
$$;

UPDATE template_versions SET
  name = name || ' da cozinha quente, do salão e da área de recebimento',
  tasks = (SELECT jsonb_agg(pg_temp.lengthen_title(task)) FROM jsonb_array_elements(tasks) task);

UPDATE answers SET task = pg_temp.lengthen_title(task);
