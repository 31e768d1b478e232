CREATE TABLE routines (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  template_id uuid NOT NULL,
  -- Null means every store, later ones included.
  store_ids uuid[],
  assignee_role text NOT NULL,
  windows json NOT NULL,
  weekdays integer[] NOT NULL,
  month_day integer,
  month_interval integer NOT NULL,
  start_date date NOT NULL,
  active boolean NOT NULL,
  allow_store_times boolean NOT NULL,
  is_owner_routine boolean NOT NULL,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, template_id) REFERENCES templates (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON routines (template_id);

ALTER TABLE schedules
  ADD COLUMN routine_id uuid,
  ADD COLUMN window_id uuid,
  ADD COLUMN month_day integer,
  ADD COLUMN month_interval integer,
  ADD COLUMN start_date date,
  -- Its earlier windows and assignees. Devices may hold unsent answers under them.
  ADD COLUMN replaced_versions jsonb NOT NULL DEFAULT '[]',
  ADD FOREIGN KEY (company_id, routine_id) REFERENCES routines (company_id, id) ON DELETE CASCADE;
CREATE INDEX ON schedules (routine_id) WHERE routine_id IS NOT NULL;
CREATE INDEX ON schedules (company_id, next_run_at) WHERE active AND deleted_at IS NULL;

-- assignee_history has no times, so each former assignee counts as replaced by the schedule's last save.
UPDATE schedules s SET replaced_versions = (
  SELECT jsonb_agg(jsonb_build_object(
    'startTime', s.start_time, 'dueTime', s.due_time, 'timezone', stores.timezone, 'assigneeKey', assignee_key,
    'replacedAt', to_char(s.saved_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))
  FROM unnest(s.assignee_history) assignee_key WHERE assignee_key <> coalesce(s.assignee_id::text, s.assignee_role)
)
FROM stores WHERE stores.id = s.store_id AND cardinality(s.assignee_history) > 1;
ALTER TABLE schedules DROP COLUMN assignee_history;

CALL sync.track_changes('routines', 'routine', 'SELECT company_id, NULL::uuid, id FROM changed');
CALL sync.track_changes('routines', 'template', 'SELECT company_id, NULL::uuid, template_id FROM changed',
  '{template_id, active, deleted_at}');
