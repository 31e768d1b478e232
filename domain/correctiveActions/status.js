import { isManagerRole } from '../access/index.js';
import { getLocalDate } from '../time/index.js';

/** Returns what an alert on `task` is about. The open alerts of one subject in one store form one action. */
export function getActionSubject(task) {
  return { subjectKey: task.equipmentId ?? task.id, title: task.equipmentName ?? task.title };
}

/** A done report lapses when the action is assigned again, or when its subject fails again. */
function isReportedDone({ assigneeId, assignedAt, lastFailedAt, comments }) {
  return comments.some(
    ({ isDoneReport, byUserId, commentedAt }) =>
      isDoneReport && byUserId === assigneeId && commentedAt >= assignedAt && commentedAt >= lastFailedAt,
  );
}

/** Returns `unassigned`, `assigned`, `reported_done` or `closed`. */
export function getActionStatus(action) {
  if (action.closedAt) return 'closed';
  if (!action.assigneeId) return 'unassigned';
  return isReportedDone(action) ? 'reported_done' : 'assigned';
}

/** An action is overdue from the store's day after its due date until a manager closes it. */
export function isActionOverdue({ closedAt, dueDate, timezone }, now) {
  return !closedAt && dueDate !== null && dueDate < getLocalDate(now, timezone);
}

/** Sorts open actions: overdue ones, then those that await a manager, then by due date, then the latest failure. */
export function sortByUrgency(actions, now) {
  const awaitsManager = (action) => getActionStatus(action) !== 'assigned';
  return [...actions].sort(
    (left, right) =>
      isActionOverdue(right, now) - isActionOverdue(left, now) ||
      awaitsManager(right) - awaitsManager(left) ||
      (left.dueDate ?? '').localeCompare(right.dueDate ?? '') ||
      right.lastFailedAt.localeCompare(left.lastFailedAt),
  );
}

/** Lists what the member can do with `action`, the likeliest first: assign, reassign, comment, report or close. */
export function listActionSteps(action, { userId, role }) {
  const status = getActionStatus(action);
  if (status === 'closed') return [];
  if (isManagerRole(role))
    return status === 'unassigned' ? ['assign', 'comment', 'close'] : ['close', 'comment', 'reassign'];
  if (action.assigneeId !== userId) return [];
  return status === 'assigned' ? ['report', 'comment'] : ['comment'];
}
