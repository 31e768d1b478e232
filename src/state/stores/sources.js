/** The companies that the user owns. */
export const COMPANIES_SOURCE = { path: '/companies' };

export const getDeletedStoresSource = (companyId) => ({ path: `/deleted-stores?company=${companyId}` });
