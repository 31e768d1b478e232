ALTER TABLE template_versions ADD COLUMN is_scored boolean NOT NULL DEFAULT false;
