import { MANAGER_ROLES, MEMBER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import { createCompanySchema, createStoreSchema, updateCompanySchema, updateStoreSchema } from '@prumo/domain/stores';
import { editSchema, pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest, requireSession } from '../../http/authorize.js';
import { HttpError } from '../../http/errors.js';
import { requireCompanyRole, requireStoreRole, readRequestId } from '../../http/policies.js';
import { listScopeStoreIds, requireStoreAccess } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { requireEmailAccount } from '../accounts/policies.js';
import { listCompanies, listStores } from './queries.js';
import { createCompany, createStore, deleteStore, updateCompany, updateStore } from './service.js';

const requireCompanyEditAccess = requireCompanyRole(OWNER_ROLES, 'params.id');
const requireStoreCreateAccess = requireCompanyRole(OWNER_ROLES, 'body.companyId');
const requireStoreEditAccess = requireStoreRole(MANAGER_ROLES, 'params.id');
const requireDeletedStoreListAccess = requireCompanyRole(OWNER_ROLES, 'query.company');
// Unlike requireStoreRole, this admits a deleted store, so that a replayed delete succeeds.
const requireStoreDeleteAccess = (request) =>
  requireStoreAccess(request.user, readRequestId(request, 'params.id'), OWNER_ROLES);

function requireCompanyCreateAccess(request, { isCompanyCreationAllowed }) {
  if (!isCompanyCreationAllowed) throw new HttpError(403, 'company_creation_closed', 'ALLOW_COMPANY_CREATION is false');
  return requireEmailAccount(request);
}

const validatePage = validateQuery(pageSchema);

export function addStoreRoutes(router, dependencies) {
  const { pool } = dependencies;

  router.post(
    '/companies',
    authorizeRequest(requireCompanyCreateAccess),
    validateBody(createCompanySchema),
    async (request, response) => {
      response.status(201).json(await createCompany(dependencies, request.user, request.body));
    },
  );

  router.get('/companies', requireSession, validatePage, async (request, response) => {
    const page = parseIdPage(request.validQuery);
    const companyIds = request.user.memberships
      .filter(({ role }) => role === 'owner')
      .map(({ companyId }) => companyId);
    response.json(buildPage(await listCompanies(pool, companyIds, page), page.limit));
  });

  router.put(
    '/companies/:id',
    authorizeRequest(requireCompanyEditAccess),
    validateBody(updateCompanySchema),
    async (request, response) => {
      response.json(await updateCompany(dependencies, request.member, request.body));
    },
  );

  router.post(
    '/stores',
    authorizeRequest(requireStoreCreateAccess),
    validateBody(createStoreSchema),
    async (request, response) => {
      response.status(201).json(await createStore(dependencies, request.member, request.body));
    },
  );

  router.get('/stores', requireSession, validatePage, async (request, response) => {
    const page = parseIdPage(request.validQuery);
    response.json(buildPage(await listStores(pool, listScopeStoreIds(request.user, MEMBER_ROLES), page), page.limit));
  });

  router.get(
    '/deleted-stores',
    authorizeRequest(requireDeletedStoreListAccess),
    validatePage,
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listStores(pool, request.member.deletedStoreIds, page), page.limit));
    },
  );

  router.put(
    '/stores/:id',
    authorizeRequest(requireStoreEditAccess),
    validateBody(updateStoreSchema),
    async (request, response) => {
      response.json(await updateStore(dependencies, request.member, request.params.id, request.body));
    },
  );

  router.delete(
    '/stores/:id',
    authorizeRequest(requireStoreDeleteAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteStore(dependencies, request.member, request.params.id, request.body);
      response.status(204).end();
    },
  );
}
