-- Earlier releases did not record use, so an existing session's idle time counts from this migration.
-- device is what the app last reported: {id, model, appVersion, storeId, unsentCount}.
ALTER TABLE sessions
  ADD id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  ADD expires_at timestamptz NOT NULL DEFAULT now() + interval '90 days',
  ADD last_used_at timestamptz,
  ADD device jsonb;

-- The session never has access to the company, whatever its user's membership.
CREATE TABLE session_revocations (
  session_id uuid NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  PRIMARY KEY (session_id, company_id)
);
INSERT INTO session_revocations
  SELECT s.id, m.company_id FROM sessions s JOIN members m USING (user_id) WHERE m.status = 'removed';

-- Earlier releases marked a company whose data awaited deletion by removing all of its members.
ALTER TABLE companies ADD deleted_at timestamptz;
UPDATE companies c SET deleted_at = now()
  WHERE NOT EXISTS (SELECT FROM members WHERE company_id = c.id AND status = 'active');
CREATE INDEX ON companies (deleted_at) WHERE deleted_at IS NOT NULL;
