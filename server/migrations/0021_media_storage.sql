-- Has a row once a media directory has been initialized for this database. From then on, an empty one is a fault.
CREATE TABLE media_volume (is_initialized boolean PRIMARY KEY CHECK (is_initialized));

-- Kept only while the operator caps storage: the size of a company's files at measured_at, plus its uploads since.
CREATE TABLE company_storage (
  company_id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  byte_count bigint NOT NULL,
  measured_at timestamptz
);

-- What the owners have been told.
ALTER TABLE companies ADD COLUMN is_storage_full boolean NOT NULL DEFAULT false;
