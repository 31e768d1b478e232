export const getMembersSource = (companyId) => ({ path: `/members?company=${companyId}` });

export function getMemberSchedulesSource({ companyId, userId }) {
  return { path: `/schedules?company=${companyId}&assigneeId=${userId}` };
}
