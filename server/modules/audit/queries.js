import { insertRow } from '../../database/rows.js';

/**
 * Records that `member` performed `action` on a subject. `details` holds ids and the names of things,
 * never a person's name or e-mail address, which account deletion would have to find.
 */
export function insertAuditEvent(client, member, { subjectType, subjectId, action, details = {}, createdAt }) {
  return insertRow(client, 'audit_events', {
    companyId: member.companyId,
    byUserId: member.userId,
    subjectType,
    subjectId,
    action,
    details,
    createdAt,
  });
}
