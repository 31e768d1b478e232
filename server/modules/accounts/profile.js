import { listFieldChanges } from '@prumo/domain/collections';
import { DAY_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { lockRow, updateRow } from '../../database/rows.js';
import { HttpError } from '../../http/errors.js';
import { consumeLimit } from '../../http/rateLimits.js';
import { insertMemberEvent } from '../members/access.js';
import { listMemberships } from './queries.js';

// A rename makes every device of the user's companies, former ones too, download everything again.
const RENAME_LIMIT = { keyPrefix: 'rename', points: 3, duration: DAY_MS / 1000 };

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

/** A new name changes whose evidence it appears to be, so each company that has the user's evidence audits it. */
async function recordRename(client, previousUser, name, now) {
  const excess = await consumeLimit(client, RENAME_LIMIT, [previousUser.id]);
  if (excess)
    throw new HttpError(429, 'rename_limit_reached', `name can change ${RENAME_LIMIT.points} times a day`, excess);

  const details = { changes: listFieldChanges(previousUser, { name }) };
  for (const member of await listMemberships(client, previousUser.id)) {
    await insertMemberEvent(client, member, member, { action: 'renamed', details, now });
  }
}

/** Sets the user's name or locale. */
export function updateProfile({ pool, clock }, userId, fields) {
  return runTransaction(pool, async (client) => {
    const storedUser = await lockRow(client, 'users', userId);
    // A concurrent deletion has replaced the name for good.
    if (storedUser.deletedAt) return toPublicUser(storedUser);

    const { name = storedUser.name, locale } = fields;
    if (name !== storedUser.name) await recordRename(client, storedUser, name, clock.now());
    return toPublicUser(await updateRow(client, 'users', userId, { name, locale }));
  });
}
