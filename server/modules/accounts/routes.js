import { OWNER_ROLES } from '@prumo/domain/access';
import {
  changeEmailSchema,
  changePasswordSchema,
  confirmEmailSchema,
  confirmPasswordSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  updateProfileSchema,
} from '@prumo/domain/accounts';
import pLimit from 'p-limit';
import { allowAnonymous, authorizeRequest, requireSession } from '../../http/authorize.js';
import { requireCompanyRole } from '../../http/policies.js';
import { limitFailedAttempts, limitRequestsPerAddress } from '../../http/rateLimits.js';
import { validateBody } from '../../http/validate.js';
import { changeEmail, confirmEmail, resendConfirmationCode, signUpUser } from './addresses.js';
import { deleteCompany, restoreCompany } from './companyDeletion.js';
import { deleteAccount, listSoleOwnedCompanies } from './deletion.js';
import { requestPasswordReset, resetPassword } from './passwordReset.js';
import { changePassword, signInUser, verifyUser } from './passwords.js';
import { requireCompanyRestoreAccess, requireEmailAccount } from './policies.js';
import { buildProfile, updateProfile } from './profile.js';
import { deleteSession } from './queries.js';

const requireCompanyDeleteAccess = requireCompanyRole(OWNER_ROLES, 'params.id');

// Claims of an address hash passwords. They wait here, so that a burst of them does not queue ahead of sign-ins.
const limitClaims = pLimit(2);

function addAuthRoutes(router, dependencies) {
  const { pool } = dependencies;

  router.post(
    '/auth/signup',
    allowAnonymous,
    validateBody(signUpSchema),
    limitRequestsPerAddress,
    async (request, response) => {
      response.status(201).json(await limitClaims(() => signUpUser(dependencies, request.body, request.ip)));
    },
  );

  router.post('/auth/login', allowAnonymous, validateBody(signInSchema), async (request, response) => {
    response.json(await signInUser(dependencies, request.body, request.ip));
  });

  router.post('/auth/logout', requireSession, async (request, response) => {
    await deleteSession(pool, request.user.session.id);
    response.status(204).end();
  });

  router.post(
    '/auth/password-reset',
    allowAnonymous,
    validateBody(requestPasswordResetSchema),
    limitRequestsPerAddress,
    async (request, response) => {
      await requestPasswordReset(dependencies, request.body);
      response.status(204).end();
    },
  );

  router.post(
    '/auth/password-reset/confirm',
    allowAnonymous,
    validateBody(resetPasswordSchema),
    async ({ body, ip }, response) => {
      const limitKey = { keyParts: ['reset', body.email], ip };
      response.json(await limitFailedAttempts(pool, limitKey, () => resetPassword(dependencies, body)));
    },
  );
}

function addProfileRoutes(router, dependencies) {
  router.get('/me', requireSession, (request, response) => {
    response.json(buildProfile(request.user));
  });

  router.put('/me', requireSession, validateBody(updateProfileSchema), async (request, response) => {
    response.json(await updateProfile(dependencies, request.user.id, request.body));
  });

  router.put(
    '/me/password',
    authorizeRequest(requireEmailAccount),
    validateBody(changePasswordSchema),
    async (request, response) => {
      const { currentPassword, newPassword } = request.body;
      const verifiedUser = await verifyUser(dependencies, request, currentPassword);
      await changePassword(dependencies, verifiedUser, { newPassword, keptSessionId: request.user.session.id });
      response.status(204).end();
    },
  );
}

function addEmailRoutes(router, dependencies) {
  router.put(
    '/me/email',
    requireSession,
    validateBody(changeEmailSchema),
    limitRequestsPerAddress,
    async (request, response) => {
      const { user, body } = request;
      const verifiedUser = await verifyUser(dependencies, request, body.password);
      const claim = { ...body, keptSessionId: user.session.id };
      response.json(await limitClaims(() => changeEmail(dependencies, verifiedUser, claim, request.ip)));
    },
  );

  router.post('/me/email/code', requireSession, limitRequestsPerAddress, async (request, response) => {
    await resendConfirmationCode(dependencies, request.user.id);
    response.status(204).end();
  });

  router.post('/me/email/confirm', requireSession, validateBody(confirmEmailSchema), async (request, response) => {
    const { user, body, ip } = request;
    const confirmedUser = await limitFailedAttempts(dependencies.pool, { keyParts: ['email', user.id], ip }, () =>
      confirmEmail(dependencies, user.id, body.code),
    );
    response.json(confirmedUser);
  });
}

function addDeletionRoutes(router, dependencies) {
  router.get('/me/sole-owned-companies', requireSession, async (request, response) => {
    response.json({ items: await listSoleOwnedCompanies(dependencies, request.user), nextCursor: null });
  });

  router.delete('/me', requireSession, validateBody(confirmPasswordSchema.partial()), async (request, response) => {
    await deleteAccount(dependencies, await verifyUser(dependencies, request, request.body.password));
    response.status(204).end();
  });

  router.delete(
    '/companies/:id',
    authorizeRequest(requireCompanyDeleteAccess),
    validateBody(confirmPasswordSchema),
    async (request, response) => {
      await verifyUser(dependencies, request, request.body.password);
      await deleteCompany(dependencies, request.member);
      response.status(204).end();
    },
  );

  router.post('/companies/:id/restore', authorizeRequest(requireCompanyRestoreAccess), async (request, response) => {
    response.json(await restoreCompany(dependencies, request.member));
  });
}

export function addAccountRoutes(router, dependencies) {
  addAuthRoutes(router, dependencies);
  addProfileRoutes(router, dependencies);
  addEmailRoutes(router, dependencies);
  addDeletionRoutes(router, dependencies);
}
