import buildPath from '../../utils/buildPath';

/** The companies that the user owns. */
export const COMPANIES_SOURCE = { path: '/companies' };

export const getDeletedStoresSource = (companyId) => ({ path: `/deleted-stores?company=${companyId}` });

export function getAuditEventsSource(companyId, subjectType) {
  return { path: buildPath('/audit-events', { company: companyId, subjectType }), isPaged: true };
}
