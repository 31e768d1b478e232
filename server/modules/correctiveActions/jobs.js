import { sendAuditSummaries } from './auditSummaries.js';
import { escalateActions } from './escalation.js';

export const correctiveActionJobs = [
  { name: 'send_audit_summaries', cron: '* * * * *', run: sendAuditSummaries },
  { name: 'escalate_corrective_actions', cron: '*/15 * * * *', run: escalateActions },
];
