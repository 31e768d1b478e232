// Every route starts with `allowAnonymous`, `requireSession` or `authorizeRequest(policy)`.
import { instantSchema } from '@prumo/domain/validation';
import { authenticateRequest } from './authenticate.js';
import { parseInput } from './validate.js';

const actedAtSchema = instantSchema.optional();

/**
 * Builds a middleware that sets `request.user`, then calls `policy(request, dependencies)`,
 * which throws or returns the membership that becomes `request.member`.
 * That member also has the body's `actedAt`, with which the audit log dates a write that waited in an upload queue.
 */
export function authorizeRequest(policy) {
  return async function enforcePolicy(request, response, next) {
    const { dependencies } = request.app.locals;
    request.user = await authenticateRequest(request, dependencies);
    const member = await policy(request, dependencies);
    request.member = member && { actedAt: parseInput(actedAtSchema, request.body?.actedAt, 'body.actedAt'), ...member };
    next();
  };
}

/** Admits any signed-in user. */
export const requireSession = authorizeRequest(() => null);

/** Declares that a route is public. */
export function allowAnonymous(request, response, next) {
  next();
}
