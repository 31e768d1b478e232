import { unlockAbandonedJobs } from '../../database/jobQueue.js';

export const healthJobs = [{ name: 'unlock_abandoned_jobs', cron: '*/5 * * * *', run: unlockAbandonedJobs }];
