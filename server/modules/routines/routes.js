import { MANAGER_ROLES } from '@prumo/domain/access';
import { createRoutineSchema, editRoutineSchema } from '@prumo/domain/checklists';
import { editSchema, pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole, requireRowRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listRoutines } from './queries.js';
import { createRoutine, deleteRoutine, editRoutine, requireEditableRoutine, toPublicRoutine } from './service.js';

const requireRoutineListAccess = requireCompanyRole(MANAGER_ROLES, 'query.company');
const requireRoutineCreateAccess = requireCompanyRole(MANAGER_ROLES, 'body.companyId');

async function requireRoutineChangeAccess(request, dependencies) {
  const member = await requireRowRole(MANAGER_ROLES, 'routines')(request, dependencies);
  requireEditableRoutine(member, request.row);
  return member;
}

export function addRoutineRoutes(router, dependencies) {
  router.get(
    '/routines',
    authorizeRequest(requireRoutineListAccess),
    validateQuery(pageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      const routines = await listRoutines(dependencies.pool, request.member, page);
      const publicRoutines = routines.map((routine) => toPublicRoutine(routine, request.member));
      response.json(buildPage(publicRoutines, page.limit));
    },
  );

  router.post(
    '/routines',
    authorizeRequest(requireRoutineCreateAccess),
    validateBody(createRoutineSchema),
    async (request, response) => {
      response.status(201).json(await createRoutine(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/routines/:id',
    authorizeRequest(requireRoutineChangeAccess),
    validateBody(editRoutineSchema),
    async (request, response) => {
      response.json(await editRoutine(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.delete(
    '/routines/:id',
    authorizeRequest(requireRoutineChangeAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteRoutine(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );
}
