import { FINANCE_READ_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import {
  createEntrySchema,
  entryFilterSchema,
  entryQuerySchema,
  reportQuerySchema,
  updateEntrySchema,
} from '@prumo/domain/finance';
import { editSchema, MAX_PAGE_SIZE } from '@prumo/domain/validation';
import { findRow } from '../../database/rows.js';
import { authorizeRequest } from '../../http/authorize.js';
import { NotFoundError } from '../../http/errors.js';
import { requireScopeRole, requireStoreRole, readRequestId } from '../../http/policies.js';
import { requireStoreAccess } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listCategories, sumEntries } from './queries.js';
import { createEntry, deleteEntry, getCashFlow, getEntryPage, getIncomeStatement, updateEntry } from './service.js';

// Deleted stores are included, so that deleting one neither hides its bills nor changes the company's past results.
const requireFinanceReadAccess = requireScopeRole(FINANCE_READ_ROLES, { includeDeleted: true });
const requireCategoryListAccess = requireStoreRole(FINANCE_READ_ROLES, 'query.store');
const requireEntryCreateAccess = requireStoreRole(MANAGER_ROLES, 'body.storeId');

/** Unlike other writes, this admits a deleted store, whose bills its owners still settle. Sets `request.row`. */
async function requireEntryEditAccess(request, { pool }) {
  const id = readRequestId(request, 'params.id');
  request.row = await findRow(pool, 'finance_entries', id);
  if (!request.row) throw new NotFoundError(`finance_entries has no row with id ${id}`);
  return requireStoreAccess(request.user, request.row.storeId, MANAGER_ROLES);
}

export function addFinanceRoutes(router, dependencies) {
  router.get(
    '/finance/entries',
    authorizeRequest(requireFinanceReadAccess),
    validateQuery(entryQuerySchema),
    async (request, response) => {
      response.json(await getEntryPage(dependencies, request.storeIds, request.validQuery));
    },
  );

  router.get(
    '/finance/entry-totals',
    authorizeRequest(requireFinanceReadAccess),
    validateQuery(entryFilterSchema),
    async (request, response) => {
      response.json(await sumEntries(dependencies.pool, request.storeIds, request.validQuery));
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
