-- A new answer changes isReplaced on the alerts of its task, and on their notifications.
CALL sync.track_changes('answers', 'alert',
  'SELECT alerts.company_id, alerts.store_id, alerts.id
   FROM changed JOIN answers a USING (run_id, task_def_id) JOIN alerts ON alerts.id = a.id WHERE a.id <> changed.id');
CALL sync.track_changes('answers', 'notification',
  'SELECT n.company_id, n.store_id, n.id
   FROM changed JOIN answers a USING (run_id, task_def_id) JOIN notifications n ON n.ref_id = a.id WHERE a.id <> changed.id');
