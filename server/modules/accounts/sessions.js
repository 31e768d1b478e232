import { insertRow } from '../../database/rows.js';
import { buildSessionUse } from '../../http/authenticate.js';
import { createSessionToken, hashSecret } from '../../http/secrets.js';
import { toPublicUser } from './profile.js';

/** Opens a session for `user`, a row, and returns the body of a successful sign-in. */
export async function createSession(client, user, now) {
  const token = createSessionToken();
  const fields = { tokenHash: hashSecret(token), userId: user.id, createdAt: now, ...buildSessionUse(now) };
  await insertRow(client, 'sessions', fields);
  return { token, user: toPublicUser(user) };
}
