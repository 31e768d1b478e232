import { ALL_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createPrinterSchema, updatePrinterSchema } from '@prumo/domain/labels';
import { editSchema, storePageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { hasRowRole, hasStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listPrinters } from './queries.js';
import { createPrinter, deletePrinter, updatePrinter } from './service.js';

const canListPrinters = hasStoreRole(ALL_ROLES, 'query.store');
const canCreatePrinter = hasStoreRole(MANAGER_ROLES, 'body.storeId');
const canChangePrinter = hasRowRole(MANAGER_ROLES, 'printers');

export function addPrinterRoutes(router, dependencies) {
  router.get(
    '/printers',
    authorizeRequest(canListPrinters),
    validateQuery(storePageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listPrinters(dependencies.pool, request.validQuery.store, page), page.limit));
    },
  );

  router.post(
    '/printers',
    authorizeRequest(canCreatePrinter),
    validateBody(createPrinterSchema),
    async (request, response) => {
      response.status(201).json(await createPrinter(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/printers/:id',
    authorizeRequest(canChangePrinter),
    validateBody(updatePrinterSchema),
    async (request, response) => {
      response.json(await updatePrinter(dependencies, request.row, request.body));
    },
  );

  router.delete(
    '/printers/:id',
    authorizeRequest(canChangePrinter),
    validateBody(editSchema),
    async (request, response) => {
      await deletePrinter(dependencies, request.row, request.body);
      response.status(204).end();
    },
  );
}
