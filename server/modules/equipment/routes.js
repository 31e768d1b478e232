import { CHECKLIST_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createEquipmentSchema, editEquipmentSchema } from '@prumo/domain/checklists';
import { editSchema, storePageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listStoreEquipment } from './queries.js';
import { createEquipment, deleteEquipment, editEquipment } from './service.js';

const requireEquipmentListAccess = requireStoreRole(CHECKLIST_ROLES, 'query.store');
const requireEquipmentCreateAccess = requireStoreRole(MANAGER_ROLES, 'body.storeId');
const requireEquipmentChangeAccess = requireRowRole(MANAGER_ROLES, 'equipment');

export function addEquipmentRoutes(router, dependencies) {
  router.get(
    '/equipment',
    authorizeRequest(requireEquipmentListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listStoreEquipment(dependencies.pool, request.validQuery.store, page), page.limit));
    },
  );

  router.post(
    '/equipment',
    authorizeRequest(requireEquipmentCreateAccess),
    validateBody(createEquipmentSchema),
    async (request, response) => {
      response.status(201).json(await createEquipment(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/equipment/:id',
    authorizeRequest(requireEquipmentChangeAccess),
    validateBody(editEquipmentSchema),
    async (request, response) => {
      response.json(await editEquipment(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.delete(
    '/equipment/:id',
    authorizeRequest(requireEquipmentChangeAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteEquipment(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );
}
