import { withoutQueryTimeouts } from '../../database/pool.js';
import { deleteExpiredRateLimits } from '../../http/rateLimits.js';
import {
  applyStoreDeletionTime,
  deleteCompanyData,
  deleteCompanyMedia,
  enqueueCompanyDataDeletions,
} from './companyDeletion.js';
import { deleteLateActivityData } from './deletion.js';
import { issueResetCode } from './passwordReset.js';
import { deleteActivityData, deleteExpiredCredentials } from './queries.js';

export const accountJobs = [
  { name: 'issue_reset_code', run: issueResetCode },
  { name: 'sync_store_runs', run: applyStoreDeletionTime },
  {
    name: 'delete_activity_data',
    run: withoutQueryTimeouts(({ pool }, { userId }) => deleteActivityData(pool, userId)),
  },
  { name: 'delete_company_data', run: withoutQueryTimeouts(deleteCompanyData) },
  { name: 'delete_company_media', run: deleteCompanyMedia },
  { name: 'enqueue_company_data_deletions', cron: '16 * * * *', run: enqueueCompanyDataDeletions },
  { name: 'delete_expired_rate_limits', cron: '17 * * * *', run: deleteExpiredRateLimits },
  {
    name: 'delete_expired_credentials',
    cron: '18 * * * *',
    run: ({ pool, clock }) => deleteExpiredCredentials(pool, clock.now()),
  },
  { name: 'delete_late_activity_data', cron: '19 * * * *', run: deleteLateActivityData },
];
