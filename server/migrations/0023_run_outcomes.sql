ALTER TABLE runs
  ADD COLUMN timezone text,
  ADD COLUMN has_early_answer boolean NOT NULL DEFAULT false,
  -- An excuse without a reason is a closed date's.
  ADD COLUMN excused_at timestamptz,
  ADD COLUMN excuse_reason text,
  -- The server's due time, when the run has taken another one that an offline device showed.
  ADD COLUMN replaced_due_at timestamptz,
  -- Set when a manager extends or reassigns the run.
  ADD COLUMN original_due_at timestamptz,
  ADD COLUMN previous_assignees text[];

-- Devices download everything after a migration, so these updates need no change log.
ALTER TABLE runs DISABLE TRIGGER USER;
UPDATE runs SET timezone = s.timezone,
  excused_at = CASE WHEN schedule_id IS NOT NULL AND finished_at IS NULL AND date = ANY(s.closed_dates) THEN start_at END
FROM stores s WHERE s.id = runs.store_id;
ALTER TABLE runs ENABLE TRIGGER USER, ALTER COLUMN timezone SET NOT NULL;

-- For History's filter.
CREATE INDEX runs_excused_idx ON runs (store_id, date, start_at, id) WHERE finished_at IS NULL AND excused_at IS NOT NULL;

-- getRunStatus and getFinishTiming in the domain, for filters and counts. A test checks that they agree.
CREATE OR REPLACE FUNCTION run_status(run runs, now timestamptz) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN run.finished_at IS NOT NULL THEN 'done'
    WHEN run.cancelled_at IS NOT NULL THEN 'cancelled'
    WHEN run.excused_at IS NOT NULL THEN 'excused'
    WHEN now >= run.missed_at AND run.schedule_id IS NULL THEN 'abandoned'
    WHEN now >= run.missed_at THEN 'missed'
    WHEN now > run.due_at THEN 'late'
    WHEN run.started_at IS NOT NULL THEN 'in_progress'
    ELSE 'pending'
  END
$$;

CREATE FUNCTION finish_timing(run runs) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN run.finished_at IS NULL OR run.schedule_id IS NULL THEN NULL
    WHEN run.finished_at > run.due_at THEN 'late'
    WHEN run.has_early_answer THEN 'early'
    WHEN run.finish_received_at - least(run.due_at, run.replaced_due_at) > interval '15 minutes' THEN 'unverified'
    ELSE 'on_time'
  END
$$;

CALL sync.track_changes('runs', 'notification',
  'SELECT n.company_id, n.store_id, n.id FROM changed JOIN notifications n ON n.ref_id = changed.id',
  '{assignee_id, assignee_role, finished_at, cancelled_at, excused_at}');
