export const getMembersSource = (companyId) => ({ path: `/members?company=${companyId}` });
