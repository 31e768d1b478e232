import { OWNER_ROLES } from '@prumo/domain/access';
import {
  changePasswordSchema,
  confirmPasswordSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  updateProfileSchema,
} from '@prumo/domain/accounts';
import { allowAnonymous, authorizeRequest, requireSession } from '../../http/authorize.js';
import { requireCompanyRole } from '../../http/policies.js';
import { limitFailedAttempts, limitRequestsPerAddress } from '../../http/rateLimits.js';
import { validateBody } from '../../http/validate.js';
import { deleteAccount, deleteCompany, listSoleOwnedCompanies } from './deletion.js';
import { requestPasswordReset, resetPassword } from './passwordReset.js';
import { deleteSession } from './queries.js';
import { buildProfile, changePassword, signInUser, signUpUser, updateProfile, verifyPassword } from './service.js';

const requireCompanyDeleteAccess = requireCompanyRole(OWNER_ROLES, 'params.id');

// Sign-in and password confirmations share one limit, so that a second route gives no extra guesses.
const getPasswordLimitKey = (email, ip) => ['password', email, ip];

function confirmPassword(dependencies, { user, ip }, password) {
  return limitFailedAttempts(dependencies.pool, getPasswordLimitKey(user.email, ip), () =>
    verifyPassword(dependencies, user.id, password),
  );
}

function addAuthRoutes(router, dependencies) {
  const { pool } = dependencies;

  router.post(
    '/auth/signup',
    allowAnonymous,
    validateBody(signUpSchema),
    limitRequestsPerAddress,
    async (request, response) => {
      response.status(201).json(await signUpUser(dependencies, request.body));
    },
  );

  router.post('/auth/login', allowAnonymous, validateBody(signInSchema), async (request, response) => {
    const limitKey = getPasswordLimitKey(request.body.email, request.ip);
    response.json(await limitFailedAttempts(pool, limitKey, () => signInUser(dependencies, request.body)));
  });

  router.post('/auth/logout', requireSession, async (request, response) => {
    await deleteSession(pool, request.user.tokenHash);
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
    async (request, response) => {
      const limitKey = ['reset', request.body.email, request.ip];
      response.json(await limitFailedAttempts(pool, limitKey, () => resetPassword(dependencies, request.body)));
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

  router.put('/me/password', requireSession, validateBody(changePasswordSchema), async (request, response) => {
    const { currentPassword, newPassword } = request.body;
    const verifiedUser = await confirmPassword(dependencies, request, currentPassword);
    await changePassword(dependencies, verifiedUser, { newPassword, keptTokenHash: request.user.tokenHash });
    response.status(204).end();
  });
}

function addDeletionRoutes(router, dependencies) {
  router.get('/me/sole-owned-companies', requireSession, async (request, response) => {
    response.json({ items: await listSoleOwnedCompanies(dependencies, request.user), nextCursor: null });
  });

  router.delete('/me', requireSession, validateBody(confirmPasswordSchema), async (request, response) => {
    await deleteAccount(dependencies, await confirmPassword(dependencies, request, request.body.password));
    response.status(204).end();
  });

  router.delete(
    '/companies/:id',
    authorizeRequest(requireCompanyDeleteAccess),
    validateBody(confirmPasswordSchema.partial()),
    async (request, response) => {
      // The owner's token authorizes the call. The app adds the password because a shared phone can be left unlocked.
      if (request.body.password) await confirmPassword(dependencies, request, request.body.password);
      await deleteCompany(dependencies, request.member.companyId);
      response.status(204).end();
    },
  );
}

export function addAccountRoutes(router, dependencies) {
  addAuthRoutes(router, dependencies);
  addProfileRoutes(router, dependencies);
  addDeletionRoutes(router, dependencies);
}
