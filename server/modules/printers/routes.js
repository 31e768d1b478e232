import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createPrinterSchema, labelLocaleSchema, updatePrinterSchema } from '@prumo/domain/labels';
import { editSchema, storePageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { updateRow } from '../../database/rows.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listPrinters } from './queries.js';
import { createPrinter, deletePrinter, updatePrinter } from './service.js';

const requirePrinterListAccess = requireStoreRole(KITCHEN_ROLES, 'query.store');
const requirePrinterCreateAccess = requireStoreRole(MANAGER_ROLES, 'body.storeId');
const requirePrinterChangeAccess = requireRowRole(MANAGER_ROLES, 'printers');

export function addPrinterRoutes(router, dependencies) {
  router.get(
    '/printers',
    authorizeRequest(requirePrinterListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listPrinters(dependencies.pool, request.validQuery.store, page), page.limit));
    },
  );

  router.post(
    '/printers',
    authorizeRequest(requirePrinterCreateAccess),
    validateBody(createPrinterSchema),
    async (request, response) => {
      response.status(201).json(await createPrinter(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/printers/:id',
    authorizeRequest(requirePrinterChangeAccess),
    validateBody(updatePrinterSchema),
    async (request, response) => {
      response.json(await updatePrinter(dependencies, request.row, request.body));
    },
  );

  // Unversioned, so that it never conflicts with an edit of the store's other settings.
  router.put(
    '/stores/:id/label-locale',
    authorizeRequest(requireStoreRole(MANAGER_ROLES, 'params.id')),
    validateBody(labelLocaleSchema),
    async (request, response) => {
      response.json(await updateRow(dependencies.pool, 'stores', request.params.id, request.body));
    },
  );

  router.delete(
    '/printers/:id',
    authorizeRequest(requirePrinterChangeAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deletePrinter(dependencies, request.row, request.body);
      response.status(204).end();
    },
  );
}
