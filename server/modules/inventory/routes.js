import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import {
  addCountLinesSchema,
  cancelOrderSchema,
  createCountSchema,
  createOrderSchema,
  reopenCountSchema,
  submitCountSchema,
  updateCountSchema,
  updateShoppingLineSchema,
  updateShoppingListSchema,
} from '@prumo/domain/inventory';
import { dateSchema, editSchema, storePageSchema } from '@prumo/domain/validation';
import { parseCursor } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import {
  addCountLines,
  createCount,
  listCounts,
  readCount,
  reopenCount,
  submitCount,
  updateCount,
} from './countService.js';
import { cancelOrder, createOrder, listShoppingLists, updateShoppingLine, updateShoppingList } from './listService.js';

const requireCountListAccess = requireStoreRole(KITCHEN_ROLES, 'query.store');
const requireCountCreateAccess = requireStoreRole(KITCHEN_ROLES, 'body.storeId');
const requireCountEditAccess = requireRowRole(KITCHEN_ROLES, 'inventory_counts');
const requireCountReopenAccess = requireRowRole(MANAGER_ROLES, 'inventory_counts');
const requireWeekReopenAccess = requireStoreRole(MANAGER_ROLES, 'body.storeId');
const requireShoppingListListAccess = requireStoreRole(MANAGER_ROLES, 'query.store');
const requireShoppingListEditAccess = requireRowRole(MANAGER_ROLES, 'shopping_lists');

export function addInventoryRoutes(router, dependencies) {
  router.get(
    '/inventory-counts',
    authorizeRequest(requireCountListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      const { store: storeId, cursor, limit } = request.validQuery;
      const [beforeWeekStart] = parseCursor(cursor, [dateSchema]);
      response.json(await listCounts(dependencies, storeId, { beforeWeekStart, limit }));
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

  router.post(
    '/inventory-counts/lines',
    authorizeRequest(requireCountCreateAccess),
    validateBody(addCountLinesSchema),
    async (request, response) => {
      await addCountLines(dependencies, request.member, request.body);
      response.status(204).end();
    },
  );

  router.post(
    '/inventory-counts/submit',
    authorizeRequest(requireCountCreateAccess),
    validateBody(submitCountSchema),
    async (request, response) => {
      await submitCount(dependencies, request.member, request.body);
      response.status(204).end();
    },
  );

  router.post(
    '/inventory-counts/reopen',
    authorizeRequest(requireWeekReopenAccess),
    validateBody(reopenCountSchema),
    async (request, response) => {
      await reopenCount(dependencies, request.body);
      response.status(204).end();
    },
  );

  router.put(
    '/inventory-counts/:id',
    authorizeRequest(requireCountEditAccess),
    validateBody(updateCountSchema),
    async (request, response) => {
      response.json(await updateCount(dependencies, request.member, request.row, request.body));
    },
  );

  router.post(
    '/inventory-counts/:id/reopen',
    authorizeRequest(requireCountReopenAccess),
    validateBody(editSchema),
    async (request, response) => {
      const { storeId, weekStart } = request.row;
      await reopenCount(dependencies, { storeId, weekStart, ...request.body });
      response.json(await readCount(dependencies, request.row.id));
    },
  );

  router.get(
    '/shopping-lists',
    authorizeRequest(requireShoppingListListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      const { store: storeId, cursor, limit } = request.validQuery;
      const [beforeWeekStart] = parseCursor(cursor, [dateSchema]);
      response.json(await listShoppingLists(dependencies, storeId, { beforeWeekStart, limit }));
    },
  );

  router.put(
    '/shopping-lists/:id',
    authorizeRequest(requireShoppingListEditAccess),
    validateBody(updateShoppingListSchema),
    async (request, response) => {
      response.json(await updateShoppingList(dependencies, request.member, request.row, request.body));
    },
  );

  router.put(
    '/shopping-lists/:id/lines',
    authorizeRequest(requireShoppingListEditAccess),
    validateBody(updateShoppingLineSchema),
    async (request, response) => {
      await updateShoppingLine(dependencies, request.row, request.body);
      response.status(204).end();
    },
  );

  router.post(
    '/shopping-lists/:id/orders',
    authorizeRequest(requireShoppingListEditAccess),
    validateBody(createOrderSchema),
    async (request, response) => {
      await createOrder(dependencies, request.member, request.row, request.body);
      response.status(204).end();
    },
  );

  router.post(
    '/shopping-lists/:id/orders/cancel',
    authorizeRequest(requireShoppingListEditAccess),
    validateBody(cancelOrderSchema),
    async (request, response) => {
      await cancelOrder(dependencies, request.row, request.body);
      response.status(204).end();
    },
  );
}
