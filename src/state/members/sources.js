export function getMemberSchedulesSource({ companyId, userId }) {
  return { path: `/schedules?company=${companyId}&assigneeId=${userId}` };
}
