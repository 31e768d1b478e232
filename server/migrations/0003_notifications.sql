-- Task, bill and label reminders are derived on the phone and have no rows.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('task_late', 'out_of_range')),
  -- The run of a task_late, or the answer of an out_of_range.
  ref_id uuid NOT NULL,
  send_at timestamptz NOT NULL,
  data jsonb NOT NULL,
  read_at timestamptz,
  UNIQUE (user_id, type, ref_id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, send_at, id);
CREATE INDEX ON notifications (store_id);
