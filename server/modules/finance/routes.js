import { FINANCE_READ_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createEntrySchema, entryQuerySchema, reportQuerySchema, updateEntrySchema } from '@prumo/domain/finance';
import { editSchema, MAX_PAGE_SIZE } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireScopeRole, requireStoreRole, readRequestId } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listCategories } from './queries.js';
import { createEntry, deleteEntry, getCashFlow, getEntryPage, getIncomeStatement, updateEntry } from './service.js';

// Deleted stores are included, so that deleting one does not change the company's past results.
const requireFinanceReadAccess = requireScopeRole(FINANCE_READ_ROLES, { includeDeleted: true });
const requireCategoryListAccess = requireStoreRole(FINANCE_READ_ROLES, 'query.store');
const requireEntryCreateAccess = requireStoreRole(MANAGER_ROLES, 'body.storeId');
const requireEntryEditAccess = requireRowRole(MANAGER_ROLES, 'finance_entries');

export function addFinanceRoutes(router, dependencies) {
  router.get(
    '/finance/entries',
    authorizeRequest(requireFinanceReadAccess),
    validateQuery(entryQuerySchema),
    async (request, response) => {
      response.json(await getEntryPage(dependencies, request.storeIds, request.validQuery));
    },
  );

  router.post(
    '/finance/entries',
    authorizeRequest(requireEntryCreateAccess),
    validateBody(createEntrySchema),
    async (request, response) => {
      response.status(201).json(await createEntry(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/finance/entries/:id',
    authorizeRequest(requireEntryEditAccess),
    validateBody(updateEntrySchema),
    async (request, response) => {
      response.json(await updateEntry(dependencies, request.row, request.body));
    },
  );

  router.delete(
    '/finance/entries/:id',
    authorizeRequest(requireEntryEditAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteEntry(dependencies, request.row, request.body);
      response.status(204).end();
    },
  );

  router.get('/finance/categories', authorizeRequest(requireCategoryListAccess), async (request, response) => {
    const items = await listCategories(dependencies.pool, readRequestId(request, 'query.store'), MAX_PAGE_SIZE);
    response.json({ items, nextCursor: null });
  });

  router.get(
    '/finance/income-statement',
    authorizeRequest(requireFinanceReadAccess),
    validateQuery(reportQuerySchema),
    async (request, response) => {
      response.json(await getIncomeStatement(dependencies, request.storeIds, request.validQuery.month));
    },
  );

  router.get(
    '/finance/cash-flow',
    authorizeRequest(requireFinanceReadAccess),
    validateQuery(reportQuerySchema),
    async (request, response) => {
      response.json(await getCashFlow(dependencies, request.storeIds, request.validQuery.month));
    },
  );
}
