import { CHECKLIST_ROLES, KITCHEN_ROLES, MANAGER_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import { findRow } from '../../database/rows.js';
import { NotAssignedError, NotFoundError } from '../../http/errors.js';
import { readRequestId, requireStoreOrScopeRole, requireStoreRequestAccess } from '../../http/policies.js';

async function findActionOfLastAlert(pool, request) {
  const alert =
    request.body?.lastAlertId && (await findRow(pool, 'alerts', readRequestId(request, 'body.lastAlertId')));
  return alert ? findRow(pool, 'corrective_actions', alert.correctiveActionId) : null;
}

/**
 * Alerts that are resent after a restore keep their ids, but can form other actions. So `lastAlertId` identifies an
 * action whose id is unknown, and that of a resent closing, which has `alertIds`.
 */
async function findRequestedAction(pool, request) {
  const action = await findRow(pool, 'corrective_actions', readRequestId(request, 'params.id'));
  if (action && !request.body?.alertIds) return action;
  return (await findActionOfLastAlert(pool, request)) ?? action;
}

/** Admits `roles` of the action's store, but staff only if `isOwnAction(action, userId)`. Sets `request.row`. */
function requireActionRole(roles, isOwnAction = () => false) {
  return async (request, { pool }) => {
    request.row = await findRequestedAction(pool, request);
    if (!request.row) throw new NotFoundError(`Corrective action ${request.params.id} does not exist`);

    const member = requireStoreRequestAccess(request, request.row.storeId, roles);
    if (member.role === 'staff' && !isOwnAction(request.row, member.userId)) {
      throw new NotAssignedError(`Corrective action ${request.params.id} is not assigned to the user`);
    }
    return member;
  };
}

export const requireActionListAccess = requireStoreOrScopeRole(CHECKLIST_ROLES, MONITORING_ROLES);
export const requireActionReadAccess = requireActionRole(
  CHECKLIST_ROLES,
  (action, userId) => action.assigneeId === userId,
);
// A previous assignee may deliver a comment that they wrote offline.
export const requireCommentAccess = requireActionRole(KITCHEN_ROLES, (action, userId) =>
  action.assigneeHistory.includes(userId),
);
export const requireActionChangeAccess = requireActionRole(MANAGER_ROLES);
