-- These let a page of resolved alerts and a store's finance categories be selected from an index alone.
CREATE INDEX ON alerts (store_id, created_at, id) WHERE resolved_at IS NOT NULL;

DROP INDEX finance_entries_store_id_category_key_idx;
CREATE INDEX ON finance_entries (store_id, category_key, kind) INCLUDE (category) WHERE deleted_at IS NULL;
