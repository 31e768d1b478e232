import { randomUUID } from 'node:crypto';
import argon2 from '@node-rs/argon2';
import { runTransaction } from '../../database/pool.js';
import { insertRow } from '../../database/rows.js';
import { ConflictError, UnauthorizedError } from '../../http/errors.js';
import { createSessionToken, hashSecret } from '../../http/secrets.js';
import { findUserByEmail } from './queries.js';

// Verified for an unknown e-mail address, so that the response time does not reveal which addresses are registered.
const UNKNOWN_USER_PASSWORD_HASH = await argon2.hash(randomUUID());

export function toPublicUser({ id, name, email, locale }) {
  return { id, name, email, locale };
}

async function createSession(client, user, createdAt) {
  const token = createSessionToken();
  await insertRow(client, 'sessions', { tokenHash: hashSecret(token), userId: user.id, createdAt });
  return { token, user: toPublicUser(user) };
}

export async function signUpUser({ pool, clock }, { password, ...profile }) {
  const passwordHash = await argon2.hash(password);
  return runTransaction(pool, async (client) => {
    const createdAt = clock.now();
    const user = await insertRow(client, 'users', { id: randomUUID(), ...profile, passwordHash, createdAt });
    if (!user) throw new ConflictError('email_taken', 'email is already registered');
    return createSession(client, user, createdAt);
  });
}

export async function signInUser({ pool, clock }, { email, password }) {
  const user = await findUserByEmail(pool, email);
  const isPasswordValid = await argon2.verify(user?.passwordHash ?? UNKNOWN_USER_PASSWORD_HASH, password);
  if (!user || !isPasswordValid) throw new UnauthorizedError('invalid_credentials', 'email or password is incorrect');
  return createSession(pool, user, clock.now());
}
