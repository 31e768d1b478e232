import { MANAGER_ROLES } from '@prumo/domain/access';
import { acceptInviteSchema, createInviteSchema } from '@prumo/domain/members';
import { idSchema, pageFields } from '@prumo/domain/validation';
import { z } from 'zod';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { hasCompanyRole, isSignedIn } from '../../http/policies.js';
import { limitFailedAttempts, limitRequestsPerAddress } from '../../http/rateLimits.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { acceptInvite, createInvite, listMembers } from './service.js';

const canInvite = hasCompanyRole(MANAGER_ROLES, 'body.companyId');
const canListMembers = hasCompanyRole(MANAGER_ROLES, 'query.company');

export function addMemberRoutes(router, dependencies) {
  router.post(
    '/invites',
    authorizeRequest(canInvite),
    validateBody(createInviteSchema),
    limitRequestsPerAddress,
    async (request, response) => {
      response.status(201).json(await createInvite(dependencies, request.member, request.user.locale, request.body));
    },
  );

  router.post(
    '/invites/accept',
    authorizeRequest(isSignedIn),
    validateBody(acceptInviteSchema),
    async (request, response) => {
      const { user, body, ip } = request;
      const member = await limitFailedAttempts(dependencies.pool, ['invite', user.id, ip], () =>
        acceptInvite(dependencies, user, body.code),
      );
      response.json(member);
    },
  );

  router.get(
    '/members',
    authorizeRequest(canListMembers),
    validateQuery(z.object(pageFields)),
    async (request, response) => {
      const { cursor, limit } = request.validQuery;
      const [afterId] = parseCursor(cursor, [idSchema]);
      response.json(buildPage(await listMembers(dependencies, request.member, { afterId, limit }), limit));
    },
  );
}
