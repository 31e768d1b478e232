import { OWNER_ROLES } from '@prumo/domain/access';
import { HttpError } from '../../http/errors.js';
import { readRequestId } from '../../http/policies.js';
import { requireCompanyAccess } from '../../http/scope.js';
import { getSignInEmail } from './profile.js';

/** Rejects an account that signs in by code. Its managers can open it, so it stays staff in their company. */
export function requireEmailAccount({ user }) {
  if (!getSignInEmail(user)) throw new HttpError(403, 'email_required', 'The account has no e-mail address');
  return null;
}

/** Admits an owner of company `:id`, deleted or not, so that a retried restore succeeds. */
export function requireCompanyRestoreAccess(request) {
  const { user } = request;
  const companyId = readRequestId(request, 'params.id');
  const isRestorable = user.restorableCompanies.some((company) => company.id === companyId);
  return isRestorable ? { companyId, userId: user.id } : requireCompanyAccess(user, companyId, OWNER_ROLES);
}
