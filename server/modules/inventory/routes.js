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
import { editSchema, storePageSchema } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { handleNestedPage } from '../../http/nestedPages.js';
import { requireRowRole, requireStoreRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { canAwaitResends } from '../sync/resends.js';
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
import { parseWeekPage } from './weekPages.js';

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
    handleNestedPage(({ validQuery }) => listCounts(dependencies, validQuery.store, parseWeekPage(validQuery))),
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
      await submitCount(dependencies, request.member, { ...request.body, canAwaitResends: canAwaitResends(request) });
      response.status(204).end();
    },
  );

  router.post(
    '/inventory-counts/reopen',
    authorizeRequest(requireWeekReopenAccess),
    validateBody(reopenCountSchema),
    async (request, response) => {
      await reopenCount(dependencies, { ...request.body, canAwaitResends: canAwaitResends(request) });
      response.status(204).end();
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
      const { storeId, weekStart } = request.row;
      await reopenCount(dependencies, { storeId, weekStart, ...request.body });
      response.json(await readCount(dependencies.pool, request.row.id));
    },
  );

  router.get(
    '/shopping-lists',
    authorizeRequest(requireShoppingListListAccess),
    validateQuery(storePageSchema),
    handleNestedPage(({ validQuery }) => listShoppingLists(dependencies, validQuery.store, parseWeekPage(validQuery))),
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
