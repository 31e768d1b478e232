-- The code of the member's latest invite, so that a retried acceptance succeeds.
ALTER TABLE members ADD accepted_code_hash bytea;
-- The address of that invite. The company chose it, so it identifies the member even while it is unconfirmed.
ALTER TABLE members ADD invited_email_hash bytea;

CREATE TABLE sign_in_codes (
  member_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  issued_by_user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CALL sync.track_changes('sessions', 'member',
  'SELECT m.company_id, NULL::uuid, m.id
   FROM changed JOIN users u ON u.id = changed.user_id AND u.password_hash IS NULL JOIN members m ON m.user_id = u.id',
  '{user_id}');
