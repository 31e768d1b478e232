-- The photos that a template's tasks show as examples. Unlike evidence, they belong to the whole company.
CREATE TABLE reference_photos (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  sha256 text NOT NULL,
  uploaded_at timestamptz NOT NULL
);
CREATE INDEX ON reference_photos (company_id);
