ALTER TABLE template_versions ADD COLUMN unscheduled_roles text[] NOT NULL DEFAULT '{owner, manager, staff}';
