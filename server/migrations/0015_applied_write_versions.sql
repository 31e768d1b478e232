-- The version of the record that the write produced. It is null for a write that changes no version.
ALTER TABLE applied_writes ADD version integer;
