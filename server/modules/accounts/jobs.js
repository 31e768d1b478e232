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

// Work that grows with a company has workers of its own, so that it delays no other company's runs or reset codes.
export const accountJobs = [
  { name: 'issue_reset_code', run: issueResetCode },
  { name: 'sync_store_runs', runnerName: 'bulk', run: applyStoreDeletionTime },
  {
    name: 'delete_activity_data',
    runnerName: 'bulk',
    run: withoutQueryTimeouts(({ pool }, { userId }) => deleteActivityData(pool, userId)),
  },
  { name: 'delete_company_data', runnerName: 'bulk', run: withoutQueryTimeouts(deleteCompanyData) },
  { name: 'delete_company_media', runnerName: 'bulk', run: deleteCompanyMedia },
  { name: 'enqueue_company_data_deletions', cron: '16 * * * *', run: enqueueCompanyDataDeletions },
  { name: 'delete_expired_rate_limits', cron: '17 * * * *', run: deleteExpiredRateLimits },
  {
    name: 'delete_expired_credentials',
    cron: '18 * * * *',
    run: ({ pool, clock }) => deleteExpiredCredentials(pool, clock.now()),
  },
  { name: 'delete_late_activity_data', cron: '19 * * * *', run: deleteLateActivityData },
];
