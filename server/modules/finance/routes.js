import { MANAGER_ROLES } from '@prumo/domain/access';
import { createEntrySchema, entryQuerySchema, reportQuerySchema, updateEntrySchema } from '@prumo/domain/finance';
import { editSchema, MAX_PAGE_SIZE } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { hasRowRole, hasScopeRole, hasStoreRole, readRequestId } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listCategories } from './queries.js';
import { createEntry, deleteEntry, getCashFlow, getEntryPage, getIncomeStatement, updateEntry } from './service.js';

// Deleted stores are included, so that deleting one does not change the company's past results.
const canReadFinance = hasScopeRole(MANAGER_ROLES, { includeDeleted: true });
const canListCategories = hasStoreRole(MANAGER_ROLES, 'query.store');
const canCreateEntry = hasStoreRole(MANAGER_ROLES, 'body.storeId');
const canEditEntry = hasRowRole(MANAGER_ROLES, 'finance_entries');

export function addFinanceRoutes(router, dependencies) {
  router.get(
    '/finance/entries',
    authorizeRequest(canReadFinance),
    validateQuery(entryQuerySchema),
    async (request, response) => {
      response.json(await getEntryPage(dependencies, request.storeIds, request.validQuery));
    },
  );

  router.post(
    '/finance/entries',
    authorizeRequest(canCreateEntry),
    validateBody(createEntrySchema),
    async (request, response) => {
      response.status(201).json(await createEntry(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/finance/entries/:id',
    authorizeRequest(canEditEntry),
    validateBody(updateEntrySchema),
    async (request, response) => {
      response.json(await updateEntry(dependencies, request.row, request.body));
    },
  );

  router.delete(
    '/finance/entries/:id',
    authorizeRequest(canEditEntry),
    validateBody(editSchema),
    async (request, response) => {
      await deleteEntry(dependencies, request.row, request.body);
      response.status(204).end();
    },
  );

  router.get('/finance/categories', authorizeRequest(canListCategories), async (request, response) => {
    const items = await listCategories(dependencies.pool, readRequestId(request, 'query.store'), MAX_PAGE_SIZE);
    response.json({ items, nextCursor: null });
  });

  router.get(
    '/finance/income-statement',
    authorizeRequest(canReadFinance),
    validateQuery(reportQuerySchema),
    async (request, response) => {
      response.json(await getIncomeStatement(dependencies, request.storeIds, request.validQuery.month));
    },
  );

  router.get(
    '/finance/cash-flow',
    authorizeRequest(canReadFinance),
    validateQuery(reportQuerySchema),
    async (request, response) => {
      response.json(await getCashFlow(dependencies, request.storeIds, request.validQuery.month));
    },
  );
}
