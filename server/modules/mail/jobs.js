import { sendQueuedEmail } from './service.js';

// Mail has workers of its own, so that an SMTP server that hangs delays no other job.
export const mailJobs = [{ name: 'send_email', runnerName: 'mail', run: sendQueuedEmail }];
