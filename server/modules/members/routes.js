import { MANAGER_ROLES } from '@prumo/domain/access';
import { acceptInviteSchema, createInviteSchema, removeMemberSchema, updateMemberSchema } from '@prumo/domain/members';
import { pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest, requireSession } from '../../http/authorize.js';
import { requireCompanyRole, requireRowRole } from '../../http/policies.js';
import { limitFailedAttempts, limitRequestsPerAddress } from '../../http/rateLimits.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { acceptInvite, createInvite, resendInvite, revokeInvite } from './invites.js';
import { listMembers, removeMember, updateMember } from './service.js';

const requireInviteAccess = requireCompanyRole(MANAGER_ROLES, 'body.companyId');
const requireMemberListAccess = requireCompanyRole(MANAGER_ROLES, 'query.company');
// The service limits a manager to the staff of their stores, under the company's lock.
const requireMemberChangeAccess = requireRowRole(MANAGER_ROLES, 'members');

export function addMemberRoutes(router, dependencies) {
  router.post(
    '/invites',
    authorizeRequest(requireInviteAccess),
    validateBody(createInviteSchema),
    limitRequestsPerAddress,
    async (request, response) => {
      response.status(201).json(await createInvite(dependencies, request.member, request.body));
    },
  );

  router.post('/invites/accept', requireSession, validateBody(acceptInviteSchema), async (request, response) => {
    const { user, body, ip } = request;
    const member = await limitFailedAttempts(dependencies.pool, ['invite', user.id, ip], () =>
      acceptInvite(dependencies, user, body.code),
    );
    response.json(member);
  });

  router.get(
    '/members',
    authorizeRequest(requireMemberListAccess),
    validateQuery(pageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listMembers(dependencies, request.member, page), page.limit));
    },
  );

  router.post(
    '/invites/:id/resend',
    authorizeRequest(requireMemberChangeAccess),
    limitRequestsPerAddress,
    async (request, response) => {
      response.json(await resendInvite(dependencies, request.member, request.row.id));
    },
  );

  router.put(
    '/members/:id',
    authorizeRequest(requireMemberChangeAccess),
    validateBody(updateMemberSchema),
    async (request, response) => {
      response.json(await updateMember(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.delete(
    '/members/:id',
    authorizeRequest(requireMemberChangeAccess),
    validateBody(removeMemberSchema),
    async (request, response) => {
      await removeMember(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );

  router.delete('/invites/:id', authorizeRequest(requireMemberChangeAccess), async (request, response) => {
    await revokeInvite(dependencies, request.member, request.row.id);
    response.status(204).end();
  });
}
