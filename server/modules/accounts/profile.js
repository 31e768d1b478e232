import { runTransaction } from '../../database/pool.js';
import { lockRow, updateRow } from '../../database/rows.js';
import { insertMemberEvent } from '../members/access.js';
import { listActiveMemberships } from './queries.js';

/** Returns the address with which `user`, a row, signs in. It is null for an account that signs in by code. */
export const getSignInEmail = (user) => user.email ?? user.unconfirmedEmail;

export function toPublicUser(user) {
  const { id, name, locale, email, unconfirmedEmail } = user;
  return { id, name, email: getSignInEmail(user), locale, isEmailConfirmed: email !== null, unconfirmedEmail };
}

/** Builds the body of `GET /me`, which is also the `profile` record. */
export function buildProfile(user) {
  const { memberships, restorableCompanies, hasRevokedMembership } = user;
  return { user: toPublicUser(user), memberships, restorableCompanies, hasRevokedMembership };
}

/** Sets the user's name or locale. A new name changes whose evidence it appears to be, so each company audits it. */
export function updateProfile({ pool, clock }, userId, fields) {
  return runTransaction(pool, async (client) => {
    const storedUser = await lockRow(client, 'users', userId);
    // A concurrent deletion has replaced the name for good.
    if (storedUser.deletedAt) return toPublicUser(storedUser);

    const user = await updateRow(client, 'users', userId, { name: storedUser.name, ...fields });
    if (user.name !== storedUser.name) {
      for (const member of await listActiveMemberships(client, userId)) {
        await insertMemberEvent(client, member, member, { action: 'renamed', now: clock.now() });
      }
    }
    return toPublicUser(user);
  });
}
