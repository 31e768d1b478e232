import { authenticateRequest } from './authenticate.js';
import { isAnyone } from './policies.js';

/**
 * Builds the first middleware of every route. It sets `request.user`, then calls
 * `policy(request, dependencies)`, which throws or returns the membership that becomes `request.member`.
 */
export function authorizeRequest(policy) {
  async function enforcePolicy(request, response, next) {
    const { dependencies } = request.app.locals;
    if (policy !== isAnyone) request.user = await authenticateRequest(request, dependencies);
    request.member = await policy(request, dependencies);
    next();
  }
  return Object.assign(enforcePolicy, { policy });
}
