-- users.email holds only confirmed addresses, so it is the only one that receives mail or resets a password.
-- Any number of accounts can have the same unconfirmed_email. An account with neither signs in by code.
ALTER TABLE users ADD unconfirmed_email text, ADD email_claimed_at timestamptz;
CREATE INDEX ON users (unconfirmed_email) WHERE unconfirmed_email IS NOT NULL;

-- A code proves access to the mailbox, whichever account requested it.
CREATE TABLE email_confirmations (
  email_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, code_hash)
);

-- user_id is the recipient's account, and company_id the company that caused the message.
ALTER TABLE outgoing_emails
  ADD user_id uuid REFERENCES users,
  ADD company_id uuid REFERENCES companies ON DELETE CASCADE;
CREATE INDEX ON outgoing_emails (company_id);
