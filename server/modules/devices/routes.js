import { MANAGER_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import { idSchema, pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { readRequestId, requireCompanyRole, requireScopeRole, requireStoreRole } from '../../http/policies.js';
import { validateQuery } from '../../http/validate.js';
import { listOfflineStoresInScope, listVisibleDevices, revokeDevice } from './service.js';

const requireCompanyDeviceAccess = requireCompanyRole(MANAGER_ROLES, 'query.company');
const requireStoreDeviceAccess = requireStoreRole(MANAGER_ROLES, 'query.store');
const requireDeviceListAccess = (request) =>
  request.query.store === undefined ? requireCompanyDeviceAccess(request) : requireStoreDeviceAccess(request);
const requireOfflineStoreListAccess = requireScopeRole(MONITORING_ROLES);

const deviceQuerySchema = pageSchema.extend({ store: idSchema.optional(), member: idSchema.optional() });

export function addDeviceRoutes(router, dependencies) {
  router.get(
    '/devices',
    authorizeRequest(requireDeviceListAccess),
    validateQuery(deviceQuerySchema),
    async ({ user, member, validQuery }, response) => {
      const page = parseIdPage(validQuery);
      const filter = { storeId: validQuery.store, memberId: validQuery.member };
      const devices = await listVisibleDevices(dependencies, { user, member, ...filter }, page);
      response.json(buildPage(devices, page.limit));
    },
  );

  router.delete('/devices/:id', authorizeRequest(requireCompanyDeviceAccess), async (request, response) => {
    await revokeDevice(dependencies, request.member, readRequestId(request, 'params.id'));
    response.status(204).end();
  });

  router.get('/offline-stores', authorizeRequest(requireOfflineStoreListAccess), async (request, response) => {
    response.json({ items: await listOfflineStoresInScope(dependencies, request.storeIds), nextCursor: null });
  });
}
