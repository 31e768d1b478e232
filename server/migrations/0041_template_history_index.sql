-- In History's full order, a search stops after a page instead of reading every store's runs of the page's last date.
DROP INDEX runs_template_id_date_template_version_store_id_id_idx;
CREATE INDEX runs_template_history_idx ON runs (template_id, date, start_at, id) INCLUDE (template_version, store_id);
