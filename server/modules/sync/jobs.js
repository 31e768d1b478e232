import { extendDatabasePeriod } from '../../database/identity.js';
import { deleteChangesOlderThan } from './queries.js';
import { MAX_CURSOR_AGE_DAYS } from './service.js';

// The margin covers the rest of a cursor's last day, and transactions that were open when it was issued.
const RETENTION_DAYS = MAX_CURSOR_AGE_DAYS + 3;

function deleteOldChanges({ pool }) {
  return deleteChangesOlderThan(pool, RETENTION_DAYS);
}

export const syncJobs = [
  { name: 'delete_old_changes', cron: '50 6 * * *', run: deleteOldChanges },
  {
    name: 'extend_database_period',
    cron: '* * * * *',
    run: ({ pool, clock }) => extendDatabasePeriod(pool, clock.now()),
  },
];
