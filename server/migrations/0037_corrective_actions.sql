-- opened_at, assigned_at and closed_at are the times at which people acted. created_at is a time of receipt.
CREATE TABLE corrective_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  -- The id of the equipment, or else of the task, that its alerts concern.
  subject_key text NOT NULL,
  title text NOT NULL,
  opened_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  -- The store's date on which one of its alerts was last e-mailed.
  emailed_date date,
  assignee_id uuid REFERENCES users,
  -- Every assignee that it has had. Their devices may hold unsent comments.
  assignee_history uuid[] NOT NULL DEFAULT '{}',
  due_date date,
  assigned_at timestamptz,
  closed_at timestamptz,
  closing_received_at timestamptz,
  closed_by_user_id uuid REFERENCES users,
  closing_note text,
  photo_key uuid,
  -- Only an assignment increments it, so that a new alert or comment makes no edit stale.
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, store_id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (photo_key, store_id) REFERENCES photos (id, store_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE UNIQUE INDEX ON corrective_actions (store_id, subject_key) WHERE closed_at IS NULL;
CREATE INDEX ON corrective_actions (store_id, created_at, id);
CREATE INDEX ON corrective_actions (assignee_id) WHERE closed_at IS NULL;
CREATE INDEX ON corrective_actions (store_id, closing_received_at);
CREATE INDEX ON corrective_actions (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE corrective_action_comments (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  corrective_action_id uuid NOT NULL,
  note text NOT NULL,
  photo_key uuid,
  is_done_report boolean NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  commented_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (corrective_action_id, store_id) REFERENCES corrective_actions (id, store_id) ON DELETE CASCADE,
  FOREIGN KEY (photo_key, store_id) REFERENCES photos (id, store_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON corrective_action_comments (corrective_action_id);
CREATE INDEX ON corrective_action_comments (store_id);
CREATE INDEX ON corrective_action_comments (photo_key) WHERE photo_key IS NOT NULL;

ALTER TABLE alerts
  ADD COLUMN corrective_action_id uuid,
  ADD COLUMN resolution_received_at timestamptz,
  -- The alerts of a scored run are e-mailed together when it ends.
  ADD COLUMN awaits_summary boolean NOT NULL DEFAULT false;
CREATE INDEX ON alerts (id) WHERE awaits_summary;

-- The open alerts of one task in one store share an action, and each resolved alert gets a closed one.
-- Devices download everything after a migration, so this update needs no change log.
ALTER TABLE alerts DISABLE TRIGGER USER;
UPDATE alerts SET resolution_received_at = resolved_at,
  corrective_action_id = md5(a.store_id::text || CASE WHEN resolved_at IS NULL THEN a.task_def_id ELSE a.id END)::uuid
FROM answers a WHERE a.id = alerts.id;

SET CONSTRAINTS corrective_actions_photo_key_store_id_fkey IMMEDIATE;
INSERT INTO corrective_actions (id, company_id, store_id, subject_key, title, opened_at, created_at,
  closed_at, closing_received_at, closed_by_user_id, closing_note)
SELECT DISTINCT ON (corrective_action_id) corrective_action_id, company_id, a.store_id, a.task_def_id,
  coalesce(a.task ->> 'title', ''), least(a.answered_at, a.received_at), created_at,
  resolved_at, resolved_at, resolved_by_user_id, resolution_note
FROM alerts JOIN answers a USING (id)
ORDER BY corrective_action_id, least(a.answered_at, a.received_at);

ALTER TABLE alerts ENABLE TRIGGER USER, ALTER COLUMN corrective_action_id SET NOT NULL,
  ADD FOREIGN KEY (corrective_action_id, store_id) REFERENCES corrective_actions (id, store_id) ON DELETE CASCADE;
CREATE INDEX ON alerts (corrective_action_id);

CALL sync.track_changes('corrective_actions', 'correctiveAction');
CALL sync.track_changes('corrective_action_comments', 'correctiveAction',
  'SELECT company_id, store_id, corrective_action_id FROM changed');
CALL sync.track_changes('alerts', 'correctiveAction', 'SELECT company_id, store_id, corrective_action_id FROM changed');
-- A new answer changes isReplaced on the alerts of its task.
CALL sync.track_changes('answers', 'correctiveAction',
  'SELECT alerts.company_id, alerts.store_id, alerts.corrective_action_id
   FROM changed JOIN answers a USING (run_id, task_def_id) JOIN alerts ON alerts.id = a.id WHERE a.id <> changed.id');
-- An open action is unassigned while its assignee does not work in its store.
CALL sync.track_changes('members', 'correctiveAction',
  'SELECT c.company_id, c.store_id, c.id FROM changed JOIN corrective_actions c
   ON c.assignee_id = changed.user_id AND c.company_id = changed.company_id AND c.closed_at IS NULL', '{role, status}');
CALL sync.track_changes('member_stores', 'correctiveAction',
  'SELECT c.company_id, c.store_id, c.id FROM changed JOIN members m ON m.id = changed.member_id
   JOIN corrective_actions c ON c.assignee_id = m.user_id AND c.store_id = changed.store_id AND c.closed_at IS NULL');
