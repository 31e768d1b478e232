import { ALL_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { createProductSchema, updateProductSchema, updateStoreProductSchema } from '@prumo/domain/products';
import { editSchema, storePageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { hasCompanyRole, hasRowRole, hasStoreRole, readRequestId } from '../../http/policies.js';
import { requireWritableStores } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { createProduct, deleteProduct, listProducts, updateProduct, updateStoreProduct } from './service.js';

const canListProducts = hasStoreRole(ALL_ROLES, 'query.store');
const canCreateProduct = hasCompanyRole(MANAGER_ROLES, 'body.companyId');
const canManageProduct = hasRowRole(MANAGER_ROLES, 'products');

async function canManageStoreProduct(request, dependencies) {
  const member = await canManageProduct(request, dependencies);
  request.storeId = readRequestId(request, 'params.storeId');
  requireWritableStores(member, [request.storeId]);
  return member;
}

export function addProductRoutes(router, dependencies) {
  router.get(
    '/products',
    authorizeRequest(canListProducts),
    validateQuery(storePageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      const products = await listProducts(dependencies, request.member, request.validQuery.store, page);
      response.json(buildPage(products, page.limit));
    },
  );

  router.post(
    '/products',
    authorizeRequest(canCreateProduct),
    validateBody(createProductSchema),
    async (request, response) => {
      response.status(201).json(await createProduct(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/products/:id',
    authorizeRequest(canManageProduct),
    validateBody(updateProductSchema),
    async (request, response) => {
      response.json(await updateProduct(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.put(
    '/products/:id/stores/:storeId',
    authorizeRequest(canManageStoreProduct),
    validateBody(updateStoreProductSchema),
    async (request, response) => {
      response.json(await updateStoreProduct(dependencies, request.storeId, request.row.id, request.body));
    },
  );

  router.delete(
    '/products/:id',
    authorizeRequest(canManageProduct),
    validateBody(editSchema),
    async (request, response) => {
      await deleteProduct(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );
}
