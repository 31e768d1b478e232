import { CHECKLIST_ROLES, KITCHEN_ROLES } from '@prumo/domain/access';
import {
  createLabelBatchSchema,
  createLabelOutcomeSchema,
  createLabelSchema,
  listLabelsSchema,
  updateLabelSchema,
} from '@prumo/domain/labels';
import { storePageSchema } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listLabels, listLabelUsage, markLabelPrinted, readLabel, saveLabelOutcome, saveLabels } from './service.js';

const requireLabelCreateAccess = requireStoreRole(KITCHEN_ROLES, 'body.storeId');
const requireLabelListAccess = requireStoreRole(CHECKLIST_ROLES, 'query.store');
const requireLabelReadAccess = requireRowRole(CHECKLIST_ROLES, 'labels');
const requireLabelEditAccess = requireRowRole(KITCHEN_ROLES, 'labels');

export function addLabelRoutes(router, dependencies) {
  router.post(
    '/labels',
    authorizeRequest(requireLabelCreateAccess),
    validateBody(createLabelSchema),
    async (request, response) => {
      const { storeId, ...fields } = request.body;
      const [label] = await saveLabels(dependencies, request.member, storeId, [fields]);
      response.status(201).json(label);
    },
  );

  router.post(
    '/labels/batch',
    authorizeRequest(requireLabelCreateAccess),
    validateBody(createLabelBatchSchema),
    async (request, response) => {
      const { storeId, labels } = request.body;
      response.status(201).json({ items: await saveLabels(dependencies, request.member, storeId, labels) });
    },
  );

  router.get(
    '/labels',
    authorizeRequest(requireLabelListAccess),
    validateQuery(listLabelsSchema),
    async (request, response) => {
      response.json(await listLabels(dependencies, request.validQuery));
    },
  );

  router.get(
    '/labels/usage',
    authorizeRequest(requireLabelListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      response.json(await listLabelUsage(dependencies, request.validQuery));
    },
  );

  router.get('/labels/:id', authorizeRequest(requireLabelReadAccess), async (request, response) => {
    response.json(await readLabel(dependencies.pool, request.row));
  });

  router.put(
    '/labels/:id',
    authorizeRequest(requireLabelEditAccess),
    validateBody(updateLabelSchema),
    async (request, response) => {
      response.json(await markLabelPrinted(dependencies, request.row));
    },
  );

  router.post(
    '/labels/:id/outcomes',
    authorizeRequest(requireLabelEditAccess),
    validateBody(createLabelOutcomeSchema),
    async (request, response) => {
      response.status(201).json(await saveLabelOutcome(dependencies, request.member, request.row.id, request.body));
    },
  );
}
