import { ALL_ROLES, MANAGER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import { createCompanySchema, createStoreSchema, updateCompanySchema, updateStoreSchema } from '@prumo/domain/stores';
import { editSchema, pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { hasCompanyRole, hasStoreRole, isSignedIn, readRequestId } from '../../http/policies.js';
import { listScopeStoreIds, requireStoreAccess } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listOwnedCompanies, listStores } from './queries.js';
import { createCompany, createStore, deleteStore, updateCompany, updateStore } from './service.js';

const canEditCompany = hasCompanyRole(OWNER_ROLES, 'params.id');
const canCreateStore = hasCompanyRole(OWNER_ROLES, 'body.companyId');
const canEditStore = hasStoreRole(MANAGER_ROLES, 'params.id');
const canListDeletedStores = hasCompanyRole(OWNER_ROLES, 'query.company');
// Unlike hasStoreRole, this admits a deleted store, so that a replayed delete succeeds.
const canDeleteStore = (request) => requireStoreAccess(request.user, readRequestId(request, 'params.id'), OWNER_ROLES);

const validatePage = validateQuery(pageSchema);

export function addStoreRoutes(router, dependencies) {
  const { pool } = dependencies;

  router.post(
    '/companies',
    authorizeRequest(isSignedIn),
    validateBody(createCompanySchema),
    async (request, response) => {
      response.status(201).json(await createCompany(dependencies, request.user, request.body));
    },
  );

  router.get('/companies', authorizeRequest(isSignedIn), validatePage, async (request, response) => {
    const page = parseIdPage(request.validQuery);
    response.json(buildPage(await listOwnedCompanies(pool, request.user.id, page), page.limit));
  });

  router.put(
    '/companies/:id',
    authorizeRequest(canEditCompany),
    validateBody(updateCompanySchema),
    async (request, response) => {
      response.json(await updateCompany(dependencies, request.member, request.body));
    },
  );

  router.post(
    '/stores',
    authorizeRequest(canCreateStore),
    validateBody(createStoreSchema),
    async (request, response) => {
      response.status(201).json(await createStore(dependencies, request.member, request.body));
    },
  );

  router.get('/stores', authorizeRequest(isSignedIn), validatePage, async (request, response) => {
    const page = parseIdPage(request.validQuery);
    response.json(buildPage(await listStores(pool, listScopeStoreIds(request.user, ALL_ROLES), page), page.limit));
  });

  router.get('/deleted-stores', authorizeRequest(canListDeletedStores), validatePage, async (request, response) => {
    const page = parseIdPage(request.validQuery);
    response.json(buildPage(await listStores(pool, request.member.deletedStoreIds, page), page.limit));
  });

  router.put(
    '/stores/:id',
    authorizeRequest(canEditStore),
    validateBody(updateStoreSchema),
    async (request, response) => {
      response.json(await updateStore(dependencies, request.member, request.params.id, request.body));
    },
  );

  router.delete(
    '/stores/:id',
    authorizeRequest(canDeleteStore),
    validateBody(editSchema),
    async (request, response) => {
      await deleteStore(dependencies, request.member, request.params.id, request.body);
      response.status(204).end();
    },
  );
}
