-- When the author acted, if their request said so. created_at is the time of receipt.
ALTER TABLE audit_events ADD COLUMN acted_at timestamptz;
