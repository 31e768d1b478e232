import { ALL_ROLES } from '@prumo/domain/access';
import {
  createLabelBatchSchema,
  createLabelOutcomeSchema,
  createLabelSchema,
  listLabelsSchema,
  updateLabelSchema,
} from '@prumo/domain/labels';
import { storePageSchema } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { hasRowRole, hasStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listLabels, listLabelUsage, markLabelPrinted, readLabel, saveLabelOutcome, saveLabels } from './service.js';

const canCreateLabels = hasStoreRole(ALL_ROLES, 'body.storeId');
const canListLabels = hasStoreRole(ALL_ROLES, 'query.store');
const canAccessLabel = hasRowRole(ALL_ROLES, 'labels');

export function addLabelRoutes(router, dependencies) {
  router.post(
    '/labels',
    authorizeRequest(canCreateLabels),
    validateBody(createLabelSchema),
    async (request, response) => {
      const { storeId, ...fields } = request.body;
      const [label] = await saveLabels(dependencies, request.member, storeId, [fields]);
      response.status(201).json(label);
    },
  );

  router.post(
    '/labels/batch',
    authorizeRequest(canCreateLabels),
    validateBody(createLabelBatchSchema),
    async (request, response) => {
      const { storeId, labels } = request.body;
      response.status(201).json({ items: await saveLabels(dependencies, request.member, storeId, labels) });
    },
  );

  router.get('/labels', authorizeRequest(canListLabels), validateQuery(listLabelsSchema), async (request, response) => {
    response.json(await listLabels(dependencies, request.validQuery));
  });

  router.get(
    '/labels/usage',
    authorizeRequest(canListLabels),
    validateQuery(storePageSchema),
    async (request, response) => {
      response.json(await listLabelUsage(dependencies, request.validQuery));
    },
  );

  router.get('/labels/:id', authorizeRequest(canAccessLabel), async (request, response) => {
    response.json(await readLabel(dependencies.pool, request.row));
  });

  router.put(
    '/labels/:id',
    authorizeRequest(canAccessLabel),
    validateBody(updateLabelSchema),
    async (request, response) => {
      response.json(await markLabelPrinted(dependencies, request.row));
    },
  );

  router.post(
    '/labels/:id/outcomes',
    authorizeRequest(canAccessLabel),
    validateBody(createLabelOutcomeSchema),
    async (request, response) => {
      response.status(201).json(await saveLabelOutcome(dependencies, request.member, request.row.id, request.body));
    },
  );
}
