// An assignment is a run, schedule or routine. Exactly one of its `assigneeId` and `assigneeRole` applies.
import { CHECKLIST_ROLES } from '../access/index.js';

export function getAssignee({ assigneeId = null, assigneeRole = null }) {
  return { assigneeId, assigneeRole };
}

/** Returns the assignment's user id or role. */
export function getAssigneeKey({ assigneeId, assigneeRole }) {
  return assigneeId ?? assigneeRole;
}

export function parseAssigneeKey(key) {
  return getAssignee(CHECKLIST_ROLES.includes(key) ? { assigneeRole: key } : { assigneeId: key });
}

/** Tells whether the assignment is to `member` or to their role. */
export function isAssignedTo({ assigneeId, assigneeRole }, member) {
  return assigneeId === member.userId || assigneeRole === member.role;
}

const hasRole = (storeMembers, role) => storeMembers.some((member) => member.role === role);

/** Returns `role` if one of `storeMembers` has it, and otherwise the managers' or the owners'. */
function resolveOccupiedRole(role, storeMembers) {
  return [role, 'manager'].find((candidateRole) => hasRole(storeMembers, candidateRole)) ?? 'owner';
}

/** Tells whether the assignment is to a role that none of `storeMembers` has, and therefore falls to `member`. */
export function isFallbackAssignee({ assigneeRole }, member, storeMembers) {
  if (!assigneeRole || hasRole(storeMembers, assigneeRole)) return false;
  return hasRole(storeMembers, member.role) && resolveOccupiedRole(assigneeRole, storeMembers) === member.role;
}

/**
 * Plans who takes over from `leaver` in a store whose other members are `storeMembers`, each `{userId, role}`. Returns
 * the new `assignee` and the `assigneeKeys` whose work it gets. The user `replacementId` also gets the work of a role
 * that becomes vacant. Without them, staff work stays with the staff, and other work goes to a role that someone has.
 */
export function planReassignment(leaver, storeMembers, replacementId) {
  if (storeMembers.some((member) => member.userId === replacementId)) {
    const assigneeKeys = hasRole(storeMembers, leaver.role) ? [leaver.userId] : [leaver.userId, leaver.role];
    return { assigneeKeys, assignee: parseAssigneeKey(replacementId) };
  }
  const role = leaver.role === 'staff' ? 'staff' : resolveOccupiedRole(leaver.role, storeMembers);
  return { assigneeKeys: [leaver.userId], assignee: parseAssigneeKey(role) };
}
