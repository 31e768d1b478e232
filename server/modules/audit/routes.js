import { OWNER_ROLES } from '@prumo/domain/access';
import { AUDIT_SUBJECT_TYPES } from '@prumo/domain/stores';
import { pageFields } from '@prumo/domain/validation';
import { z } from 'zod';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole } from '../../http/policies.js';
import { validateQuery } from '../../http/validate.js';
import { listNamedEvents } from './service.js';

const requireAuditLogReadAccess = requireCompanyRole(OWNER_ROLES, 'query.company');
const auditQuerySchema = z.object({ ...pageFields, subjectType: z.enum(AUDIT_SUBJECT_TYPES).optional() });
const eventIdSchema = z.coerce.number().int().positive();

export function addAuditRoutes(router, dependencies) {
  router.get(
    '/audit-events',
    authorizeRequest(requireAuditLogReadAccess),
    validateQuery(auditQuerySchema),
    async (request, response) => {
      const { subjectType, cursor, limit } = request.validQuery;
      const [beforeId] = parseCursor(cursor, [eventIdSchema]);
      const events = await listNamedEvents(dependencies, request.member.companyId, { subjectType, beforeId, limit });
      response.json(buildPage(events, limit));
    },
  );
}
