import { MANAGER_ROLES } from '@prumo/domain/access';
import {
  createSupplierSchema,
  supplierResponseSchema,
  updatePriceSchema,
  updateSupplierSchema,
} from '@prumo/domain/inventory';
import { editSchema, pageSchema } from '@prumo/domain/validation';
import { parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole, requireRowRole, requireScopeRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { createSupplier, deleteSupplier, listScopeSuppliers, updatePrice, updateSupplier } from './service.js';

const requireSupplierListAccess = requireScopeRole(MANAGER_ROLES);
const requireSupplierCreateAccess = requireCompanyRole(MANAGER_ROLES, 'body.companyId');
const requireSupplierManageAccess = requireRowRole(MANAGER_ROLES, 'suppliers');

export function addSupplierRoutes(router, dependencies) {
  router.get(
    '/suppliers',
    authorizeRequest(requireSupplierListAccess),
    validateQuery(pageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(await listScopeSuppliers(dependencies, request.user, request.storeIds, page));
    },
  );

  router.post(
    '/suppliers',
    authorizeRequest(requireSupplierCreateAccess),
    validateBody(createSupplierSchema),
    async (request, response) => {
      response.status(201).json(await createSupplier(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/suppliers/:id',
    authorizeRequest(requireSupplierManageAccess),
    validateQuery(supplierResponseSchema),
    validateBody(updateSupplierSchema),
    async (request, response) => {
      response.json(
        await updateSupplier(dependencies, request.member, request.row.id, request.body, request.validQuery),
      );
    },
  );

  router.put(
    '/suppliers/:id/prices',
    authorizeRequest(requireSupplierManageAccess),
    validateQuery(supplierResponseSchema),
    validateBody(updatePriceSchema),
    async (request, response) => {
      response.json(await updatePrice(dependencies, request.member, request.row.id, request.body, request.validQuery));
    },
  );

  router.delete(
    '/suppliers/:id',
    authorizeRequest(requireSupplierManageAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteSupplier(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );
}
