import { CHECKLIST_ROLES, KITCHEN_ROLES, MANAGER_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import { actionCommentSchema, assignActionSchema, closeActionSchema } from '@prumo/domain/correctiveActions';
import { instantSchema, pageSchema } from '@prumo/domain/validation';
import { z } from 'zod';
import { authorizeRequest } from '../../http/authorize.js';
import { ForbiddenError } from '../../http/errors.js';
import { requireRowRole, requireStoreOrScopeRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { findAction } from './readingQueries.js';
import { addComment, assignAction, closeAction, listActions } from './service.js';

/** Admits `roles` of the action's store, but staff only if `isOwnAction(action, userId)`. */
function requireActionRole(roles, isOwnAction) {
  return async (request, dependencies) => {
    const member = await requireRowRole(roles, 'corrective_actions')(request, dependencies);
    if (member.role === 'staff' && !isOwnAction(request.row, member.userId)) {
      throw new ForbiddenError(`Corrective action ${request.row.id} is not assigned to the user`);
    }
    return member;
  };
}

const requireActionListAccess = requireStoreOrScopeRole(CHECKLIST_ROLES, MONITORING_ROLES);
const requireActionReadAccess = requireActionRole(CHECKLIST_ROLES, (action, userId) => action.assigneeId === userId);
// A previous assignee may deliver a comment that they wrote offline.
const requireCommentAccess = requireActionRole(KITCHEN_ROLES, (action, userId) =>
  action.assigneeHistory.includes(userId),
);
const requireActionChangeAccess = requireRowRole(MANAGER_ROLES, 'corrective_actions');

const listQuerySchema = pageSchema.extend({
  status: z.enum(['open', 'closed', 'all']).default('open'),
  since: instantSchema.optional(),
  until: instantSchema.optional(),
});

export function addCorrectiveActionRoutes(router, dependencies) {
  router.get(
    '/corrective-actions',
    authorizeRequest(requireActionListAccess),
    validateQuery(listQuerySchema),
    async (request, response) => {
      response.json(await listActions(dependencies, request.member, request.storeIds, request.validQuery));
    },
  );

  router.get('/corrective-actions/:id', authorizeRequest(requireActionReadAccess), async (request, response) => {
    response.json(await findAction(dependencies.pool, request.row.id));
  });

  router.put(
    '/corrective-actions/:id',
    authorizeRequest(requireActionChangeAccess),
    validateBody(assignActionSchema),
    async (request, response) => {
      response.json(await assignAction(dependencies, request.member, request.row, request.body));
    },
  );

  router.post(
    '/corrective-actions/:id/comments',
    authorizeRequest(requireCommentAccess),
    validateBody(actionCommentSchema),
    async (request, response) => {
      response.status(201).json(await addComment(dependencies, request.member, request.row, request.body));
    },
  );

  router.post(
    '/corrective-actions/:id/close',
    authorizeRequest(requireActionChangeAccess),
    validateBody(closeActionSchema),
    async (request, response) => {
      response.json(await closeAction(dependencies, request.member, request.row, request.body));
    },
  );
}
