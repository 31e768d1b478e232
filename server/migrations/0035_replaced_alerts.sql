-- A new answer changes isReplaced on the alerts of its task.
CALL sync.track_changes('answers', 'alert',
  'SELECT alerts.company_id, alerts.store_id, alerts.id
   FROM changed JOIN answers a USING (run_id, task_def_id) JOIN alerts ON alerts.id = a.id WHERE a.id <> changed.id');
