import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, UnauthorizedError } from '../../http/errors.js';
import { clearFailedAttempts, consumeAttempt, limitFailedAttempts } from '../../http/rateLimits.js';
import { getSignInEmail } from './profile.js';
import { deleteCredentials, listUsersBySignInEmail } from './queries.js';
import { createSession } from './sessions.js';

// Every check of a password shares one limit, so that a second route gives no extra guesses.
const getPasswordLimitKey = (email) => ['password', email];

export function clearPasswordFailures(client, email) {
  return clearFailedAttempts(client, getPasswordLimitKey(email));
}

/** Returns the one of `users` whose password is `password`, or null. */
async function findUserByPassword({ passwordHasher }, users, password) {
  for (const user of users) {
    if (await passwordHasher.isPasswordValid(user.passwordHash, password)) return user;
  }
  return null;
}

/** Tells whether one of `users`, who sign in with `email`, has `password`. That is a guess, so it counts as one. */
export async function isPasswordInUse(dependencies, users, { email, password, ip }) {
  if (users.length === 0) return false;
  await consumeAttempt(dependencies.pool, { keyParts: getPasswordLimitKey(email), ip });
  return (await findUserByPassword(dependencies, users, password)) !== null;
}

/**
 * Runs `callback(client)` under the row lock of `verifiedUser`, the row that a password was checked against.
 * Throws 400 when a concurrent reset, change or deletion has replaced that password.
 */
export function runVerifiedTransaction(pool, verifiedUser, callback) {
  return runTransaction(pool, async (client) => {
    const { passwordHash, deletedAt } = await lockRow(client, 'users', verifiedUser.id);
    if (deletedAt || passwordHash !== verifiedUser.passwordHash) {
      throw new BadRequestError('wrong_password', 'password was replaced during the request');
    }
    return callback(client);
  });
}

export function signInUser(dependencies, { email, password }, ip) {
  const { pool, clock } = dependencies;
  return limitFailedAttempts(pool, { keyParts: getPasswordLimitKey(email), ip }, async () => {
    const users = await listUsersBySignInEmail(pool, email);
    // An unknown address costs a hash too, so that the response time does not reveal which ones are registered.
    const user = await findUserByPassword(dependencies, users.length > 0 ? users : [{ passwordHash: null }], password);
    if (!user) throw new UnauthorizedError('invalid_credentials', 'email or password is incorrect');
    return runVerifiedTransaction(pool, user, (client) => createSession(client, user, clock.now()));
  });
}

/**
 * Returns the row of the signed-in `user` if `password` is theirs, or if they sign in by code and so have none.
 * Otherwise throws 400, because a 401 signs the app out.
 */
export async function verifyUser(dependencies, { user, ip }, password = '') {
  const { pool, passwordHasher } = dependencies;
  const storedUser = await findRow(pool, 'users', user.id);
  const email = getSignInEmail(storedUser);
  if (!email) return storedUser;

  return limitFailedAttempts(pool, { keyParts: getPasswordLimitKey(email), ip }, async () => {
    if (await passwordHasher.isPasswordValid(storedUser.passwordHash, password)) return storedUser;
    throw new BadRequestError('wrong_password', 'password is incorrect');
  });
}

/** Sets the password and ends every session but `keptSessionId`. */
export async function changePassword({ pool, passwordHasher }, verifiedUser, { newPassword, keptSessionId }) {
  const passwordHash = await passwordHasher.hashPassword(newPassword);
  await runVerifiedTransaction(pool, verifiedUser, async (client) => {
    await updateRow(client, 'users', verifiedUser.id, { passwordHash });
    await deleteCredentials(client, verifiedUser.id, keptSessionId);
  });
}
