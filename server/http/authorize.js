// Every route starts with `allowAnonymous`, `requireSession` or `authorizeRequest(policy)`.
import { authenticateRequest } from './authenticate.js';

/**
 * Builds a middleware that sets `request.user`, then calls `policy(request, dependencies)`,
 * which throws or returns the membership that becomes `request.member`.
 */
export function authorizeRequest(policy) {
  return async function enforcePolicy(request, response, next) {
    const { dependencies } = request.app.locals;
    request.user = await authenticateRequest(request, dependencies);
    request.member = await policy(request, dependencies);
    next();
  };
}

/** Admits any signed-in user. */
export const requireSession = authorizeRequest(() => null);

/** Declares that a route is public. */
export function allowAnonymous(request, response, next) {
  next();
}
