CREATE TABLE templates (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (company_id, id)
);

-- Rows never change: a run keeps the version that it was answered under.
CREATE TABLE template_versions (
  company_id uuid NOT NULL,
  template_id uuid NOT NULL,
  version integer NOT NULL,
  name text NOT NULL,
  search_name text NOT NULL,
  allow_unscheduled boolean NOT NULL,
  tasks jsonb NOT NULL,
  task_count integer GENERATED ALWAYS AS (jsonb_array_length(tasks)) STORED,
  PRIMARY KEY (template_id, version, company_id),
  FOREIGN KEY (company_id, template_id) REFERENCES templates (company_id, id) ON DELETE CASCADE
);

CREATE TABLE schedules (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  template_id uuid NOT NULL,
  assignee_id uuid,
  assignee_role text,
  -- Each assignee (user id or role) and template that it has ever had. Phones may hold unsent answers under them.
  assignee_history text[] NOT NULL DEFAULT '{}',
  template_history uuid[] NOT NULL DEFAULT '{}',
  weekdays integer[] NOT NULL,
  start_time text NOT NULL,
  due_time text NOT NULL,
  active boolean NOT NULL,
  saved_at timestamptz NOT NULL,
  -- The first date, in store time, whose run has not been considered yet, and the instant at which it begins.
  next_run_date date,
  next_run_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  CHECK ((assignee_id IS NULL) <> (assignee_role IS NULL)),
  UNIQUE (store_id, id),
  FOREIGN KEY (company_id, assignee_id) REFERENCES members (company_id, user_id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, template_id) REFERENCES templates (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON schedules (template_id);

CREATE TABLE runs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  schedule_id uuid,
  template_id uuid NOT NULL,
  template_version integer NOT NULL,
  assignee_id uuid REFERENCES users,
  assignee_role text,
  date date NOT NULL,
  start_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  missed_at timestamptz NOT NULL,
  -- started_at and finished_at are device times.
  started_at timestamptz,
  finished_at timestamptz,
  finish_id uuid,
  finish_received_at timestamptz,
  finished_by_user_id uuid REFERENCES users,
  cancelled_at timestamptz,
  has_alert boolean NOT NULL DEFAULT false,
  UNIQUE (id, store_id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (store_id, schedule_id) REFERENCES schedules (store_id, id) ON DELETE CASCADE,
  FOREIGN KEY (template_id, template_version, company_id) REFERENCES template_versions ON DELETE CASCADE
);
CREATE INDEX ON runs (store_id, date, start_at, id);
-- History's alert and status filters select few runs.
CREATE INDEX ON runs (store_id, date, start_at, id) WHERE has_alert;
CREATE INDEX ON runs (store_id, date, start_at, id) WHERE finished_at IS NULL OR finished_at > due_at;
CREATE INDEX ON runs (template_id, due_at);
-- No index refers to a run's progress, so that recording it writes no index entry.
CREATE INDEX ON runs (due_at);
CREATE INDEX ON runs (template_id, store_id) WHERE schedule_id IS NULL;

-- getRunStatus in the domain, for filters and counts. A test checks that the two agree.
CREATE FUNCTION run_status(run runs, now timestamptz) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN run.finished_at IS NOT NULL THEN 'done'
    WHEN now >= run.missed_at THEN 'missed'
    WHEN now > run.due_at THEN 'late'
    WHEN run.started_at IS NOT NULL THEN 'in_progress'
    ELSE 'pending'
  END
$$;

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  sha256 text NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  uploaded_at timestamptz NOT NULL,
  UNIQUE (id, store_id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON photos (company_id, sha256);

CREATE TABLE answers (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  store_id uuid NOT NULL,
  run_id uuid NOT NULL,
  task_def_id uuid NOT NULL,
  -- The task as its author saw it. Two phones can answer one run under different template versions.
  task jsonb NOT NULL,
  value jsonb,
  is_skipped boolean NOT NULL,
  photo_key uuid,
  note text,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  distance_m integer,
  out_of_range boolean NOT NULL,
  flags text[] NOT NULL,
  -- It arrived after the run was finished, or before the run's date began, and does not count.
  is_conflicting boolean NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  answered_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  UNIQUE (id, store_id),
  FOREIGN KEY (run_id, store_id) REFERENCES runs (id, store_id) ON DELETE CASCADE,
  -- Deferred, so that deleting a company can cascade to photos and answers in either order.
  FOREIGN KEY (photo_key, store_id) REFERENCES photos (id, store_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON answers (run_id);
CREATE INDEX ON answers (by_user_id);
CREATE INDEX ON answers (store_id, run_id) WHERE flags <> '{}';
CREATE INDEX ON answers (photo_key) WHERE photo_key IS NOT NULL;

-- An alert has the id of the answer that opened it.
CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  resolved_by_user_id uuid REFERENCES users,
  resolution_note text,
  FOREIGN KEY (id, store_id) REFERENCES answers (id, store_id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON alerts (store_id, created_at);
CREATE INDEX ON alerts (store_id) WHERE resolved_at IS NULL;
