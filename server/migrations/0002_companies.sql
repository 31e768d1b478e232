CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  tax_id text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);

CREATE TABLE stores (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  timezone text NOT NULL,
  tax_id text,
  lat double precision,
  lng double precision,
  radius_m integer,
  closed_dates date[] NOT NULL DEFAULT '{}',
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  UNIQUE (company_id, id)
);

-- An invite is a member with status 'invited' and no user yet.
CREATE TABLE members (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'staff')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invite_email text,
  invite_code_hash bytea UNIQUE,
  invite_expires_at timestamptz,
  invited_by_user_id uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'invited') = (user_id IS NULL)),
  UNIQUE (company_id, id),
  UNIQUE (company_id, user_id)
);
CREATE INDEX ON members (user_id);

CREATE TABLE member_stores (
  company_id uuid NOT NULL,
  member_id uuid NOT NULL,
  store_id uuid NOT NULL,
  PRIMARY KEY (member_id, store_id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON member_stores (store_id);

-- The definition of store scope: one row per active member and store in their scope.
-- A deleted store stays in the owners' scope only.
CREATE VIEW member_scopes AS
  SELECT m.id AS member_id, m.user_id, m.company_id, m.role, s.id AS store_id,
    s.deleted_at IS NOT NULL AS is_store_deleted
  FROM members m
  JOIN stores s ON s.company_id = m.company_id
  WHERE m.status = 'active' AND m.role = 'owner'
  UNION ALL
  SELECT m.id, m.user_id, m.company_id, m.role, s.id, false
  FROM members m
  JOIN member_stores ms ON ms.member_id = m.id
  JOIN stores s ON s.id = ms.store_id AND s.deleted_at IS NULL
  WHERE m.status = 'active' AND m.role <> 'owner';

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  by_user_id uuid NOT NULL REFERENCES users,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  action text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_events (company_id, id);
CREATE INDEX ON audit_events (company_id, subject_type, id);
