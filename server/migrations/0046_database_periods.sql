-- One row for each id that this database has had. It holds every commit made under that id before `intact_until`.
CREATE TABLE sync.database_periods (
  database_id text PRIMARY KEY,
  intact_until timestamptz NOT NULL
);
