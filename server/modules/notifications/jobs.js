import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { deleteNotificationsBefore, insertLateRunNotifications } from './queries.js';

// After a longer downtime, older late runs are left to the history.
const LATE_RUN_LOOKBACK_MS = DAY_MS;
const RETENTION_MS = 30 * DAY_MS;

function notifyLateRuns({ pool, clock }) {
  const now = clock.now();
  return insertLateRunNotifications(pool, addMilliseconds(now, -LATE_RUN_LOOKBACK_MS), now);
}

function deleteOldNotifications({ pool, clock }) {
  return deleteNotificationsBefore(pool, addMilliseconds(clock.now(), -RETENTION_MS));
}

export const notificationJobs = [
  { name: 'notify_late_runs', cron: '* * * * *', run: notifyLateRuns },
  { name: 'delete_old_notifications', cron: '40 6 * * *', run: deleteOldNotifications },
];
