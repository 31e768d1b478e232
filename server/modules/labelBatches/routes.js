import { KITCHEN_ROLES } from '@prumo/domain/access';
import { createSavedBatchSchema, updateSavedBatchSchema } from '@prumo/domain/labels';
import { editSchema } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireStoreRole } from '../../http/policies.js';
import { validateBody } from '../../http/validate.js';
import { createSavedBatch, deleteSavedBatch, updateSavedBatch } from './service.js';

const requireBatchCreateAccess = requireStoreRole(KITCHEN_ROLES, 'body.storeId');
const requireBatchChangeAccess = requireRowRole(KITCHEN_ROLES, 'label_batches');

export function addLabelBatchRoutes(router, dependencies) {
  router.post(
    '/label-batches',
    authorizeRequest(requireBatchCreateAccess),
    validateBody(createSavedBatchSchema),
    async (request, response) => {
      response.status(201).json(await createSavedBatch(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/label-batches/:id',
    authorizeRequest(requireBatchChangeAccess),
    validateBody(updateSavedBatchSchema),
    async (request, response) => {
      response.json(await updateSavedBatch(dependencies, request.row, request.body));
    },
  );

  router.delete(
    '/label-batches/:id',
    authorizeRequest(requireBatchChangeAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteSavedBatch(dependencies, request.row, request.body);
      response.status(204).end();
    },
  );
}
