import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createWasteEntrySchema, listWasteSchema, wasteSummarySchema } from '@prumo/domain/waste';
import { authorizeRequest } from '../../http/authorize.js';
import { ForbiddenError } from '../../http/errors.js';
import { requireRowRole, requireScopeRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { deleteWasteEntry } from './queries.js';
import { createWasteEntry, listWasteEntries, summarizeWaste } from './service.js';

const requireWasteCreateAccess = requireStoreRole(KITCHEN_ROLES, 'body.storeId');
const requireWasteReportAccess = requireScopeRole(MANAGER_ROLES, { includeDeleted: true });

async function requireWasteDeleteAccess(request, dependencies) {
  const member = await requireRowRole(KITCHEN_ROLES, 'waste_entries')(request, dependencies);
  if (request.row.labelId)
    throw new ForbiddenError('The entry of a labelled container is removed by undoing its outcome');
  return member;
}

export function addWasteRoutes(router, dependencies) {
  router.post(
    '/waste',
    authorizeRequest(requireWasteCreateAccess),
    validateBody(createWasteEntrySchema),
    async (request, response) => {
      response.status(201).json(await createWasteEntry(dependencies, request.member, request.body));
    },
  );

  router.delete('/waste/:id', authorizeRequest(requireWasteDeleteAccess), async (request, response) => {
    await deleteWasteEntry(dependencies.pool, request.row.id, dependencies.clock.now());
    response.status(204).end();
  });

  router.get(
    '/waste',
    authorizeRequest(requireWasteReportAccess),
    validateQuery(listWasteSchema),
    async (request, response) => {
      response.json(await listWasteEntries(dependencies, request.storeIds, request.validQuery));
    },
  );

  router.get(
    '/waste/summary',
    authorizeRequest(requireWasteReportAccess),
    validateQuery(wasteSummarySchema),
    async (request, response) => {
      response.json(await summarizeWaste(dependencies, request.storeIds, request.validQuery));
    },
  );
}
