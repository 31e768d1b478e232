CREATE TABLE equipment (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  kind text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (store_id, id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id) ON DELETE CASCADE
);

-- Rows never change: a device that was offline answers under the version that it showed.
CREATE TABLE equipment_versions (
  store_id uuid NOT NULL,
  equipment_id uuid NOT NULL,
  version integer NOT NULL,
  name text NOT NULL,
  min double precision,
  max double precision,
  is_in_service boolean NOT NULL,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (equipment_id, version),
  FOREIGN KEY (store_id, equipment_id) REFERENCES equipment (store_id, id) ON DELETE CASCADE
);

ALTER TABLE template_versions ADD COLUMN uses_equipment boolean
  GENERATED ALWAYS AS (jsonb_path_exists(tasks, '$[*].equipmentKind ? (@ != null)')) STORED;

-- The equipment list that the run was answered under. It is null until the first answer.
ALTER TABLE runs ADD COLUMN equipment jsonb;

CREATE INDEX ON answers ((task ->> 'equipmentId'), run_id) WHERE task ->> 'equipmentId' IS NOT NULL;

CALL sync.track_changes('equipment', 'equipment');
