import { sendQueuedEmail } from './service.js';

export const mailJobs = [{ name: 'send_email', run: sendQueuedEmail }];
