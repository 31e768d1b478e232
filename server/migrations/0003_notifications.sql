CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('task_due', 'task_late', 'bill_due', 'label_expiry', 'out_of_range')),
  ref_id uuid NOT NULL,
  send_at timestamptz NOT NULL,
  data jsonb NOT NULL,
  read_at timestamptz,
  UNIQUE (user_id, type, ref_id, send_at),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
