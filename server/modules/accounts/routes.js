import { signInSchema, signUpSchema } from '@prumo/domain/accounts';
import { authorizeRequest } from '../../http/authorize.js';
import { isAnyone, isSignedIn } from '../../http/policies.js';
import { limitFailedAttempts, limitRequestsPerAddress } from '../../http/rateLimits.js';
import { validateBody } from '../../http/validate.js';
import { deleteSession } from './queries.js';
import { signInUser, signUpUser, toPublicUser } from './service.js';

export function addAccountRoutes(router, dependencies) {
  const { pool } = dependencies;

  router.post(
    '/auth/signup',
    authorizeRequest(isAnyone),
    validateBody(signUpSchema),
    limitRequestsPerAddress,
    async (request, response) => {
      response.status(201).json(await signUpUser(dependencies, request.body));
    },
  );

  router.post('/auth/login', authorizeRequest(isAnyone), validateBody(signInSchema), async (request, response) => {
    const limitKey = ['password', request.body.email, request.ip];
    response.json(await limitFailedAttempts(pool, limitKey, () => signInUser(dependencies, request.body)));
  });

  router.post('/auth/logout', authorizeRequest(isSignedIn), async (request, response) => {
    await deleteSession(pool, request.user.tokenHash);
    response.status(204).end();
  });

  router.get('/me', authorizeRequest(isSignedIn), (request, response) => {
    response.json({ user: toPublicUser(request.user), memberships: request.user.memberships });
  });
}
