import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createCountSchema, updateCountSchema, updateShoppingListSchema } from '@prumo/domain/inventory';
import { dateSchema, editSchema, idSchema, storePageSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { createCount, reopenCount, updateCount } from './countService.js';
import { listShoppingLists, updateShoppingList } from './listService.js';
import { listCounts } from './queries.js';

const requireCountListAccess = requireStoreRole(KITCHEN_ROLES, 'query.store');
const requireCountCreateAccess = requireStoreRole(KITCHEN_ROLES, 'body.storeId');
const requireCountEditAccess = requireRowRole(KITCHEN_ROLES, 'inventory_counts');
const requireCountReopenAccess = requireRowRole(MANAGER_ROLES, 'inventory_counts');
const requireShoppingListListAccess = requireStoreRole(MANAGER_ROLES, 'query.store');
const requireShoppingListEditAccess = requireRowRole(MANAGER_ROLES, 'shopping_lists');

export function addInventoryRoutes(router, dependencies) {
  router.get(
    '/inventory-counts',
    authorizeRequest(requireCountListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      const { store: storeId, cursor, limit } = request.validQuery;
      const [beforeWeekStart, beforeId] = parseCursor(cursor, [dateSchema, idSchema]);
      const counts = await listCounts(dependencies.pool, storeId, { beforeWeekStart, beforeId, limit });
      response.json(buildPage(counts, limit, (count) => [count.weekStart, count.id]));
    },
  );

  router.post(
    '/inventory-counts',
    authorizeRequest(requireCountCreateAccess),
    validateBody(createCountSchema),
    async (request, response) => {
      response.status(201).json(await createCount(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/inventory-counts/:id',
    authorizeRequest(requireCountEditAccess),
    validateBody(updateCountSchema),
    async (request, response) => {
      response.json(await updateCount(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.post(
    '/inventory-counts/:id/reopen',
    authorizeRequest(requireCountReopenAccess),
    validateBody(editSchema),
    async (request, response) => {
      response.json(await reopenCount(dependencies, request.row.id, request.body));
    },
  );

  router.get(
    '/shopping-lists',
    authorizeRequest(requireShoppingListListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      const { store: storeId, cursor, limit } = request.validQuery;
      const [beforeWeekStart] = parseCursor(cursor, [dateSchema]);
      const lists = await listShoppingLists(dependencies, storeId, { beforeWeekStart, limit });
      response.json(buildPage(lists, limit, (list) => [list.weekStart]));
    },
  );

  router.put(
    '/shopping-lists/:id',
    authorizeRequest(requireShoppingListEditAccess),
    validateBody(updateShoppingListSchema),
    async (request, response) => {
      response.json(await updateShoppingList(dependencies, request.row, request.body));
    },
  );
}
