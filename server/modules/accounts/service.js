import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../database/pool.js';
import { findRow, insertRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, ConflictError, UnauthorizedError } from '../../http/errors.js';
import { createSessionToken, hashSecret } from '../../http/secrets.js';
import { deleteCredentials, findUserByEmail } from './queries.js';

export function toPublicUser({ id, name, email, locale }) {
  return { id, name, email, locale };
}

/** Builds the body of `GET /me`, which is also the `profile` record. */
export function buildProfile(user) {
  return { user: toPublicUser(user), memberships: user.memberships };
}

export async function createSession(client, user, createdAt) {
  const token = createSessionToken();
  await insertRow(client, 'sessions', { tokenHash: hashSecret(token), userId: user.id, createdAt });
  return { token, user: toPublicUser(user) };
}

export async function signUpUser({ pool, clock, passwordHasher }, { password, ...profile }) {
  const passwordHash = await passwordHasher.hashPassword(password);
  return runTransaction(pool, async (client) => {
    const createdAt = clock.now();
    const user = await insertRow(client, 'users', { id: randomUUID(), ...profile, passwordHash, createdAt });
    if (!user) throw new ConflictError('email_taken', 'email is already registered');
    return createSession(client, user, createdAt);
  });
}

/**
 * Runs `callback(client)` under the row lock of `verifiedUser`, the row that a password was checked against.
 * Throws 400 when a concurrent reset, change or deletion has replaced that password.
 */
export function runVerifiedTransaction(pool, verifiedUser, callback) {
  return runTransaction(pool, async (client) => {
    const { passwordHash } = await lockRow(client, 'users', verifiedUser.id);
    if (passwordHash !== verifiedUser.passwordHash) {
      throw new BadRequestError('wrong_password', 'password was replaced during the request');
    }
    return callback(client);
  });
}

export async function signInUser({ pool, clock, passwordHasher }, { email, password }) {
  const user = await findUserByEmail(pool, email);
  const isPasswordValid = await passwordHasher.isPasswordValid(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw new UnauthorizedError('invalid_credentials', 'email or password is incorrect');
  return runVerifiedTransaction(pool, user, (client) => createSession(client, user, clock.now()));
}

/** Returns the row of a signed-in user if `password` is theirs. Otherwise throws 400, because a 401 signs the app out. */
export async function verifyPassword({ pool, passwordHasher }, userId, password) {
  const user = await findRow(pool, 'users', userId);
  const isPasswordValid = await passwordHasher.isPasswordValid(user.passwordHash, password);
  if (!isPasswordValid) throw new BadRequestError('wrong_password', 'password is incorrect');
  return user;
}

/** Sets the password and ends every session but the one with `keptTokenHash`. */
export async function changePassword({ pool, passwordHasher }, verifiedUser, { newPassword, keptTokenHash }) {
  const passwordHash = await passwordHasher.hashPassword(newPassword);
  await runVerifiedTransaction(pool, verifiedUser, async (client) => {
    await updateRow(client, 'users', verifiedUser.id, { passwordHash });
    await deleteCredentials(client, verifiedUser.id, keptTokenHash);
  });
}

export async function updateProfile({ pool }, userId, { locale }) {
  return toPublicUser(await updateRow(pool, 'users', userId, { locale }));
}
