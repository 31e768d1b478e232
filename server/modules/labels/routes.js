import { CHECKLIST_ROLES, KITCHEN_ROLES, MANAGER_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import {
  clearBacklogSchema,
  createLabelBatchSchema,
  createLabelOutcomeSchema,
  createLabelSchema,
  createOutcomeBatchSchema,
  listLabelsSchema,
  markLabelsPrintedSchema,
  readBacklogSchema,
  searchLabelsSchema,
  undoOutcomeSchema,
  updateLabelSchema,
} from '@prumo/domain/labels';
import { storePageSchema } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { readRequestId, requireRowRole, requireScopeRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { clearBacklog, readBacklog } from './backlog.js';
import { saveOutcomes, undoLabelOutcome } from './outcomes.js';
import { listLabels, listLabelUsage, readLabel, searchLabels } from './reading.js';
import { markLabelsPrinted, saveLabels } from './service.js';

const requireLabelWriteAccess = requireStoreRole(KITCHEN_ROLES, 'body.storeId');
const requireLabelListAccess = requireStoreRole(CHECKLIST_ROLES, 'query.store');
const requireLabelReadAccess = requireRowRole(CHECKLIST_ROLES, 'labels');
const requireLabelEditAccess = requireRowRole(KITCHEN_ROLES, 'labels');

export function addLabelRoutes(router, dependencies) {
  router.post(
    '/labels',
    authorizeRequest(requireLabelWriteAccess),
    validateBody(createLabelSchema),
    async (request, response) => {
      const { storeId, ...fields } = request.body;
      const [label] = await saveLabels(dependencies, request.member, { storeId, labels: [fields] });
      response.status(201).json(label);
    },
  );

  router.post(
    '/labels/batch',
    authorizeRequest(requireLabelWriteAccess),
    validateBody(createLabelBatchSchema),
    async (request, response) => {
      response.status(201).json({ items: await saveLabels(dependencies, request.member, request.body) });
    },
  );

  router.post(
    '/labels/printed',
    authorizeRequest(requireLabelWriteAccess),
    validateBody(markLabelsPrintedSchema),
    async (request, response) => {
      await markLabelsPrinted(dependencies, request.body);
      response.status(204).end();
    },
  );

  router.get(
    '/labels/search',
    authorizeRequest(requireScopeRole(MONITORING_ROLES)),
    validateQuery(searchLabelsSchema),
    async (request, response) => {
      response.json(await searchLabels(dependencies, request.storeIds, request.validQuery));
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

  router.get(
    '/labels/backlog',
    authorizeRequest(requireLabelListAccess),
    validateQuery(readBacklogSchema),
    async (request, response) => {
      response.json(await readBacklog(dependencies, request.validQuery.store));
    },
  );

  router.post(
    '/labels/backlog/clear',
    authorizeRequest(requireStoreRole(MANAGER_ROLES, 'body.storeId')),
    validateBody(clearBacklogSchema),
    async (request, response) => {
      response.json(await clearBacklog(dependencies, request.member, request.body.storeId));
    },
  );

  router.get('/labels/:id', authorizeRequest(requireLabelReadAccess), async (request, response) => {
    response.json(await readLabel(dependencies.pool, request.row.id));
  });

  router.put(
    '/labels/:id',
    authorizeRequest(requireLabelEditAccess),
    validateBody(updateLabelSchema),
    async (request, response) => {
      const { id, storeId, copyCount } = request.row;
      await markLabelsPrinted(dependencies, { storeId, labels: [{ id, printedCount: copyCount }] });
      response.json(await readLabel(dependencies.pool, id));
    },
  );

  router.post(
    '/labels/:id/outcomes',
    authorizeRequest(requireLabelEditAccess),
    validateBody(createLabelOutcomeSchema),
    async (request, response) => {
      const { id: labelId, storeId } = request.row;
      const [label] = await saveOutcomes(dependencies, request.member, storeId, [{ ...request.body, labelId }]);
      response.status(201).json(label);
    },
  );

  router.post(
    '/labels/outcomes',
    authorizeRequest(requireLabelWriteAccess),
    validateBody(createOutcomeBatchSchema),
    async (request, response) => {
      const { storeId, outcomes } = request.body;
      response.status(201).json({ items: await saveOutcomes(dependencies, request.member, storeId, outcomes) });
    },
  );

  router.post(
    '/labels/:id/outcomes/:outcomeId/undo',
    authorizeRequest(requireLabelEditAccess),
    validateBody(undoOutcomeSchema),
    async (request, response) => {
      const fields = { ...request.body, outcomeId: readRequestId(request, 'params.outcomeId') };
      response.json(await undoLabelOutcome(dependencies, request.member, request.row, fields));
    },
  );
}
