export const getMyRunsSource = (storeId) => ({ path: `/runs?store=${storeId}&assignee=me&include=answers`, storeId });
export const getAssignmentsSource = (storeId) => ({ path: `/assignments?store=${storeId}`, storeId, isDocument: true });
export const getTemplatesSource = (companyId) => ({ path: `/templates?company=${companyId}` });
export const getSchedulesSource = (storeId) => ({ path: `/schedules?store=${storeId}`, storeId });
