-- delay_not_elapsed is set and cleared after its answer is stored, and History's flag filter must follow.
CREATE FUNCTION update_run_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM run_tags WHERE run_id = OLD.run_id AND tag = ANY(OLD.flags)
    AND NOT EXISTS (SELECT FROM answers WHERE run_id = OLD.run_id AND tag = ANY(flags));
  INSERT INTO run_tags
  SELECT tags.* FROM runs r, list_run_tags(r, NEW.flags, NEW.by_user_id) tags WHERE r.id = NEW.run_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER update_run_tags AFTER UPDATE OF flags ON answers
  FOR EACH ROW WHEN (OLD.flags <> NEW.flags) EXECUTE FUNCTION update_run_tags();
