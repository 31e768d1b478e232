import { deleteExpiredRateLimits } from '../../http/rateLimits.js';

export const accountJobs = [{ name: 'delete_expired_rate_limits', cron: '17 * * * *', run: deleteExpiredRateLimits }];
