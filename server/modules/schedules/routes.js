import { CHECKLIST_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createScheduleSchema, editScheduleSchema } from '@prumo/domain/checklists';
import { editSchema, idSchema, pageFields } from '@prumo/domain/validation';
import { z } from 'zod';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireScopeRole, requireStoreRole, readRequestId } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { getAssignments } from './assignments.js';
import { listSchedules } from './queries.js';
import { createSchedule, deleteSchedule, editSchedule, toPublicSchedule } from './service.js';

const requireScheduleListAccess = requireScopeRole(MANAGER_ROLES);
const requireScheduleCreateAccess = requireStoreRole(MANAGER_ROLES, 'body.storeId');
const requireScheduleChangeAccess = requireRowRole(MANAGER_ROLES, 'schedules');
const requireAssignmentReadAccess = requireStoreRole(CHECKLIST_ROLES, 'query.store');

const listQuerySchema = z.object({ ...pageFields, assigneeId: idSchema.optional() });

export function addScheduleRoutes(router, dependencies) {
  router.get(
    '/schedules',
    authorizeRequest(requireScheduleListAccess),
    validateQuery(listQuerySchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      const filter = { storeIds: request.storeIds, assigneeId: request.validQuery.assigneeId };
      const schedules = await listSchedules(dependencies.pool, { ...filter, ...page });
      response.json(buildPage(schedules.map(toPublicSchedule), page.limit));
    },
  );

  router.post(
    '/schedules',
    authorizeRequest(requireScheduleCreateAccess),
    validateBody(createScheduleSchema),
    async (request, response) => {
      response.status(201).json(await createSchedule(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/schedules/:id',
    authorizeRequest(requireScheduleChangeAccess),
    validateBody(editScheduleSchema),
    async (request, response) => {
      response.json(await editSchedule(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.delete(
    '/schedules/:id',
    authorizeRequest(requireScheduleChangeAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteSchedule(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );

  router.get('/assignments', authorizeRequest(requireAssignmentReadAccess), async (request, response) => {
    response.json(await getAssignments(dependencies, request.member, readRequestId(request, 'query.store')));
  });
}
