import buildPath from '../../utils/buildPath';

export function getAuditEventsSource(companyId, subjectType) {
  return { path: buildPath('/audit-events', { company: companyId, subjectType }), isPaged: true };
}
