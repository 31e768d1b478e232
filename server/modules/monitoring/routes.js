import { MANAGER_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import {
  ALERT_STATUSES,
  COMPARISON_DAY_COUNTS,
  MAX_THUMBNAILS_PER_REQUEST,
  periodSchema,
  resolveAlertSchema,
} from '@prumo/domain/monitoring';
import { idSchema, pageFields } from '@prumo/domain/validation';
import { z } from 'zod';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { handleLimitedRead } from '../../http/limitedReads.js';
import { requireRowRole, requireScopeRole, requireStoreRole } from '../../http/policies.js';
import { listScopeStoreIds } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listRunTemplates } from '../templates/queries.js';
import { listAlerts, resolveAlert } from './alerts.js';
import { getComparison } from './comparison.js';
import { listReadings, listThumbnails } from './evidence.js';
import { getDashboard } from './statistics.js';

const requireMonitoringAccess = requireScopeRole(MONITORING_ROLES);
const requireStoreMonitoringAccess = requireStoreRole(MONITORING_ROLES, 'query.store');
const requireAlertResolveAccess = requireRowRole(MANAGER_ROLES, 'alerts');

const comparisonQuerySchema = z.object({
  days: z.coerce.number().pipe(z.literal(COMPARISON_DAY_COUNTS)).default(COMPARISON_DAY_COUNTS[0]),
});
const alertsQuerySchema = z.object({ status: z.enum(ALERT_STATUSES).default('open'), ...pageFields });
const readingsQuerySchema = periodSchema
  .safeExtend({
    store: idSchema,
    equipment: idSchema.optional(),
    template: idSchema.optional(),
    task: idSchema.optional(),
    ...pageFields,
  })
  .refine((query) => query.equipment || (query.template && query.task), 'equipment, or template and task, is required');
const runTemplatesQuerySchema = z.object({ store: idSchema, ...pageFields });
const thumbnailsQuerySchema = z.object({
  store: idSchema,
  photoKeys: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_THUMBNAILS_PER_REQUEST)),
});

export function addMonitoringRoutes(router, dependencies) {
  router.get('/dashboard', authorizeRequest(requireMonitoringAccess), async (request, response) => {
    response.json(await getDashboard(dependencies, request.storeIds));
  });

  router.get(
    '/comparison',
    authorizeRequest(requireMonitoringAccess),
    validateQuery(comparisonQuerySchema),
    handleLimitedRead((readDependencies, { user, storeIds, validQuery }) => {
      const scope = { storeIds, managedStoreIds: listScopeStoreIds(user, MANAGER_ROLES) };
      return getComparison(readDependencies, scope, validQuery.days);
    }),
  );

  router.get(
    '/alerts',
    authorizeRequest(requireMonitoringAccess),
    validateQuery(alertsQuerySchema),
    async (request, response) => {
      response.json(await listAlerts(dependencies, request.storeIds, request.validQuery));
    },
  );

  router.post(
    '/alerts/:id/resolve',
    authorizeRequest(requireAlertResolveAccess),
    validateBody(resolveAlertSchema),
    async (request, response) => {
      response.json(await resolveAlert(dependencies, request.member, request.row, request.body));
    },
  );

  router.get(
    '/readings',
    authorizeRequest(requireStoreMonitoringAccess),
    validateQuery(readingsQuerySchema),
    async (request, response) => {
      response.json(await listReadings(dependencies, request.validQuery));
    },
  );

  router.get(
    '/run-templates',
    authorizeRequest(requireStoreMonitoringAccess),
    validateQuery(runTemplatesQuerySchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listRunTemplates(dependencies.pool, request.validQuery.store, page), page.limit));
    },
  );

  router.get(
    '/thumbnails',
    authorizeRequest(requireStoreMonitoringAccess),
    validateQuery(thumbnailsQuerySchema),
    async (request, response) => {
      response.json(await listThumbnails(dependencies, request.validQuery));
    },
  );
}
