import { KITCHEN_ROLES, MANAGER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import {
  createProductSchema,
  listExtendedOverridesSchema,
  updateProductSchema,
  updateStoreProductSchema,
} from '@prumo/domain/products';
import { editSchema, storePageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole, requireRowRole, requireStoreRole, readRequestId } from '../../http/policies.js';
import { requireWritableStores } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listExtendedOverrides, listStoreProducts } from './reading.js';
import { createProduct, deleteProduct, updateProduct, updateStoreProduct } from './service.js';

const requireProductListAccess = requireStoreRole(KITCHEN_ROLES, 'query.store');
const requireProductCreateAccess = requireCompanyRole(MANAGER_ROLES, 'body.companyId');
const requireProductManageAccess = requireRowRole(MANAGER_ROLES, 'products');

async function requireStoreProductManageAccess(request, dependencies) {
  const member = await requireProductManageAccess(request, dependencies);
  request.storeId = readRequestId(request, 'params.storeId');
  requireWritableStores(member, [request.storeId]);
  return member;
}

export function addProductRoutes(router, dependencies) {
  router.get(
    '/products',
    authorizeRequest(requireProductListAccess),
    validateQuery(storePageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      const products = await listStoreProducts(dependencies, request.member, request.validQuery.store, page);
      response.json(buildPage(products, page.limit));
    },
  );

  router.get(
    '/products/extended-shelf-lives',
    authorizeRequest(requireCompanyRole(OWNER_ROLES, 'query.company')),
    validateQuery(listExtendedOverridesSchema),
    async (request, response) => {
      response.json(await listExtendedOverrides(dependencies, request.member, request.validQuery));
    },
  );

  router.post(
    '/products',
    authorizeRequest(requireProductCreateAccess),
    validateBody(createProductSchema),
    async (request, response) => {
      response.status(201).json(await createProduct(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/products/:id',
    authorizeRequest(requireProductManageAccess),
    validateBody(updateProductSchema),
    async (request, response) => {
      response.json(await updateProduct(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.put(
    '/products/:id/stores/:storeId',
    authorizeRequest(requireStoreProductManageAccess),
    validateBody(updateStoreProductSchema),
    async (request, response) => {
      const ids = { productId: request.row.id, storeId: request.storeId };
      response.json(await updateStoreProduct(dependencies, request.member, ids, request.body));
    },
  );

  router.delete(
    '/products/:id',
    authorizeRequest(requireProductManageAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteProduct(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );
}
