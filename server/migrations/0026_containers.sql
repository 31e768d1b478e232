ALTER TABLE stores ADD label_locale text NOT NULL DEFAULT 'pt-BR';

-- An outcome closes numbered copies. Existing ones take the numbers in the order in which they were recorded.
ALTER TABLE label_outcomes
  DROP CONSTRAINT label_outcomes_outcome_check,
  ADD CHECK (outcome IN ('used', 'discarded', 'relabelled', 'cleared')),
  ADD copy_numbers integer[],
  ADD received_at timestamptz,
  ADD undone_at timestamptz,
  ADD undone_by_user_id uuid REFERENCES users;
UPDATE label_outcomes o
SET copy_numbers = ARRAY(SELECT generate_series(last_number - o.copy_count + 1, last_number)), received_at = recorded_at
FROM (
  SELECT id, (sum(copy_count) OVER (PARTITION BY label_id ORDER BY recorded_at, id))::integer AS last_number
  FROM label_outcomes
) numbered
WHERE numbered.id = o.id;
ALTER TABLE label_outcomes
  ALTER copy_numbers SET NOT NULL,
  ALTER received_at SET NOT NULL,
  DROP copy_count,
  ADD copy_count integer GENERATED ALWAYS AS (cardinality(copy_numbers)) STORED;

ALTER TABLE labels
  ADD handling text NOT NULL DEFAULT 'prepared',
  ADD source_label_id uuid,
  ADD printed_count integer,
  -- When the server stored the outcome of the last open copy.
  ADD closed_at timestamptz,
  ADD FOREIGN KEY (company_id, source_label_id) REFERENCES labels (company_id, id) ON DELETE CASCADE;
UPDATE labels l SET
  printed_count = CASE WHEN printed THEN copy_count ELSE 0 END,
  closed_at = CASE WHEN NOT is_open THEN (SELECT max(recorded_at) FROM label_outcomes WHERE label_id = l.id) END;
ALTER TABLE labels
  ALTER printed_count SET NOT NULL,
  DROP printed,
  ADD printed boolean GENERATED ALWAYS AS (printed_count = copy_count) STORED,
  -- As `normalizeText` gives it: without accents or case.
  ADD search_text text GENERATED ALWAYS AS (lower(regexp_replace(
    normalize(product_name || ' ' || coalesce(brand, '') || ' ' || coalesce(lot, ''), NFD), '[\u0300-\u036f]', '', 'g'
  ))) STORED;
CREATE INDEX ON labels (store_id, closed_at) WHERE closed_at IS NOT NULL;
CREATE INDEX ON labels (source_label_id) WHERE source_label_id IS NOT NULL;

-- A store's saved choice of labels, such as its morning prep.
CREATE TABLE label_batches (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  name text NOT NULL,
  items jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON label_batches (store_id, id);

CALL sync.track_changes('printers', 'printer');
CALL sync.track_changes('label_batches', 'labelBatch');
CALL sync.track_changes('labels', 'label', column_names => '{printed_count, used_count, discarded_count}');
