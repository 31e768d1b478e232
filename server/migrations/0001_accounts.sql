CREATE TABLE users (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  -- email and password_hash are null after account deletion. The row stays because evidence refers to it.
  email text UNIQUE,
  password_hash text,
  locale text NOT NULL CHECK (locale IN ('pt-BR', 'en')),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_resets (user_id);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The message is encrypted because it can hold an invite or reset code.
CREATE TABLE outgoing_emails (
  id uuid PRIMARY KEY,
  recipient text NOT NULL,
  encrypted_message bytea NOT NULL
);

-- One row per applied edit, so that a replay is told apart from a stale edit.
CREATE TABLE applied_writes (
  record_id uuid NOT NULL,
  write_id uuid NOT NULL,
  PRIMARY KEY (record_id, write_id)
);
