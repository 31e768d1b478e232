import { deleteExpiredRateLimits } from '../../http/rateLimits.js';
import { deleteCompanyData, deleteCompanyMedia, deleteLateActivityData } from './deletion.js';
import { issueResetCode } from './passwordReset.js';
import { deleteActivityData, deleteExpiredResets } from './queries.js';

export const accountJobs = [
  { name: 'issue_reset_code', run: issueResetCode },
  { name: 'delete_activity_data', run: ({ pool }, { userId }) => deleteActivityData(pool, userId) },
  { name: 'delete_company_data', run: deleteCompanyData },
  { name: 'delete_company_media', run: deleteCompanyMedia },
  { name: 'delete_expired_rate_limits', cron: '17 * * * *', run: deleteExpiredRateLimits },
  {
    name: 'delete_expired_resets',
    cron: '18 * * * *',
    run: ({ pool, clock }) => deleteExpiredResets(pool, clock.now()),
  },
  { name: 'delete_late_activity_data', cron: '19 * * * *', run: deleteLateActivityData },
];
