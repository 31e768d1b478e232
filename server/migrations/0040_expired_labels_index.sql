-- The labels that were closed after their expiry, which the store comparison counts.
CREATE INDEX ON labels (store_id, closed_at, expires_at) INCLUDE (id, copy_count) WHERE closed_at >= expires_at;
