-- An undo that arrives before its outcome is stored as a row without `outcome` and without copies.
ALTER TABLE label_outcomes
  ALTER outcome DROP NOT NULL,
  ADD CHECK (outcome IS NOT NULL OR (undone_at IS NOT NULL AND copy_numbers = '{}'));
