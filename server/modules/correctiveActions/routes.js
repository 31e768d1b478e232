import { actionCommentSchema, assignActionSchema, closeActionSchema } from '@prumo/domain/correctiveActions';
import { instantSchema, pageSchema } from '@prumo/domain/validation';
import { z } from 'zod';
import { authorizeRequest } from '../../http/authorize.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { canAwaitResends } from '../sync/resends.js';
import {
  requireActionChangeAccess,
  requireActionListAccess,
  requireActionReadAccess,
  requireCommentAccess,
} from './policies.js';
import { findAction } from './readingQueries.js';
import { addComment, assignAction, closeAction, listActions } from './service.js';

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
      const closing = { ...request.body, canAwaitResends: canAwaitResends(request) };
      response.json(await closeAction(dependencies, request.member, request.row, closing));
    },
  );
}
