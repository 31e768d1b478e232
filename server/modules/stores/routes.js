import { ALL_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import { createCompanySchema, createStoreSchema } from '@prumo/domain/stores';
import { idSchema, pageFields } from '@prumo/domain/validation';
import { z } from 'zod';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { hasCompanyRole, isSignedIn } from '../../http/policies.js';
import { listScopeStoreIds } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listStores } from './queries.js';
import { createCompany, createStore } from './service.js';

const canCreateStore = hasCompanyRole(OWNER_ROLES, 'body.companyId');

export function addStoreRoutes(router, dependencies) {
  router.post(
    '/companies',
    authorizeRequest(isSignedIn),
    validateBody(createCompanySchema),
    async (request, response) => {
      response.status(201).json(await createCompany(dependencies, request.user, request.body));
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

  router.get(
    '/stores',
    authorizeRequest(isSignedIn),
    validateQuery(z.object(pageFields)),
    async (request, response) => {
      const { cursor, limit } = request.validQuery;
      const [afterId] = parseCursor(cursor, [idSchema]);
      const stores = await listStores(dependencies.pool, listScopeStoreIds(request.user, ALL_ROLES), {
        afterId,
        limit,
      });
      response.json(buildPage(stores, limit));
    },
  );
}
