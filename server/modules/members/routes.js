import { MANAGER_ROLES } from '@prumo/domain/access';
import { signInWithCodeSchema } from '@prumo/domain/accounts';
import {
  acceptInviteSchema,
  createInviteSchema,
  createMemberSchema,
  issueSignInCodesSchema,
  removeMemberSchema,
  updateMemberSchema,
} from '@prumo/domain/members';
import { pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { allowAnonymous, authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole, requireRowRole } from '../../http/policies.js';
import { limitFailedAttempts } from '../../http/rateLimits.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { requireEmailAccount } from '../accounts/policies.js';
import { acceptInvite, createInvite, resendInvite, revokeInvite } from './invites.js';
import { listMembers, removeMember, updateMember } from './service.js';
import { createMember, issueSignInCodes, restoreMember, signInWithCode } from './signInCodes.js';

const requireMemberCreateAccess = requireCompanyRole(MANAGER_ROLES, 'body.companyId');
const requireMemberListAccess = requireCompanyRole(MANAGER_ROLES, 'query.company');
// The service limits a manager to the staff of their stores, under the company's lock.
const requireMemberChangeAccess = requireRowRole(MANAGER_ROLES, 'members');

function addSignInCodeRoutes(router, dependencies) {
  router.post(
    '/members',
    authorizeRequest(requireMemberCreateAccess),
    validateBody(createMemberSchema),
    async (request, response) => {
      response.status(201).json(await createMember(dependencies, request.member, request.body));
    },
  );

  router.post('/members/:id/sign-in-code', authorizeRequest(requireMemberChangeAccess), async (request, response) => {
    const [member] = await issueSignInCodes(dependencies, request.member, [request.row.id]);
    response.json(member);
  });

  router.post('/members/:id/restore', authorizeRequest(requireMemberChangeAccess), async (request, response) => {
    response.json(await restoreMember(dependencies, request.member, request.row.id));
  });

  router.post(
    '/sign-in-codes',
    authorizeRequest(requireMemberCreateAccess),
    validateBody(issueSignInCodesSchema),
    async (request, response) => {
      response.json({ items: await issueSignInCodes(dependencies, request.member, request.body.memberIds) });
    },
  );

  router.post('/auth/code', allowAnonymous, validateBody(signInWithCodeSchema), async ({ body, ip }, response) => {
    const limitKey = { keyParts: ['sign_in_code'], ip };
    response.json(await limitFailedAttempts(dependencies.pool, limitKey, () => signInWithCode(dependencies, body)));
  });
}

export function addMemberRoutes(router, dependencies) {
  addSignInCodeRoutes(router, dependencies);

  router.post(
    '/invites',
    authorizeRequest(requireMemberCreateAccess),
    validateBody(createInviteSchema),
    async (request, response) => {
      response.status(201).json(await createInvite(dependencies, request.member, request.body));
    },
  );

  router.post(
    '/invites/accept',
    authorizeRequest(requireEmailAccount),
    validateBody(acceptInviteSchema),
    async (request, response) => {
      const { user, body, ip } = request;
      const member = await limitFailedAttempts(dependencies.pool, { keyParts: ['invite', user.id], ip }, () =>
        acceptInvite(dependencies, user, body.code),
      );
      response.json(member);
    },
  );

  router.get(
    '/members',
    authorizeRequest(requireMemberListAccess),
    validateQuery(pageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listMembers(dependencies, request.member, page), page.limit));
    },
  );

  router.post('/invites/:id/resend', authorizeRequest(requireMemberChangeAccess), async (request, response) => {
    response.json(await resendInvite(dependencies, request.member, request.row.id));
  });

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
