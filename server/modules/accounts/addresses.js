// An account claims an address at sign-up or later, and holds it once it has confirmed it with an e-mailed code.
import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { insertRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, CodeLimitError, ConflictError } from '../../http/errors.js';
import { createOneTimeCode, hashSecret } from '../../http/secrets.js';
import { enqueueEmails } from '../mail/service.js';
import { buildConfirmationEmail } from './confirmationEmail.js';
import { isPasswordInUse, runVerifiedTransaction } from './passwords.js';
import { toPublicUser } from './profile.js';
import {
  deleteConfirmations,
  deleteCredentials,
  deleteResets,
  findUserByEmail,
  listUsersBySignInEmail,
  listValidConfirmations,
  lockEmailAddress,
} from './queries.js';
import { createSession } from './sessions.js';

const CONFIRMATION_VALID_HOUR_COUNT = 24;
// Limits the e-mails that one address receives. A stranger who reaches it leaves the holder that many valid codes.
const MAX_VALID_CONFIRMATION_COUNT = 5;

const createEmailTakenError = () => new ConflictError('email_taken', 'email is already registered');

/** Locks `email` until the transaction ends, and throws 409 if an account has confirmed it. */
async function lockUnconfirmedAddress(client, email) {
  await lockEmailAddress(client, email);
  if (await findUserByEmail(client, email)) throw createEmailTakenError();
}

/**
 * Returns the accounts, other than `userId`, that sign in with `email`. Throws 409 if one has confirmed it, or has
 * `password`, because a sign-in could not tell that account from the new one.
 */
async function requireClaimableAddress(dependencies, { email, password, userId, ip }) {
  const otherUsers = (await listUsersBySignInEmail(dependencies.pool, email)).filter((user) => user.id !== userId);
  const isConfirmed = otherUsers.some((user) => user.email);
  if (isConfirmed || (await isPasswordInUse(dependencies, otherUsers, { email, password, ip }))) {
    throw createEmailTakenError();
  }
  return otherUsers;
}

/** E-mails a code to the user's unconfirmed address, which must be locked. Returns false at the address's limit. */
async function issueConfirmationCode(dependencies, client, { id: userId, locale, unconfirmedEmail }) {
  const now = dependencies.clock.now();
  const emailHash = hashSecret(unconfirmedEmail);
  if ((await listValidConfirmations(client, emailHash, now)).length >= MAX_VALID_CONFIRMATION_COUNT) return false;

  const code = createOneTimeCode();
  const expiresAt = addMilliseconds(now, CONFIRMATION_VALID_HOUR_COUNT * HOUR_MS);
  await insertRow(client, 'email_confirmations', { emailHash, codeHash: hashSecret(code), expiresAt });
  const message = buildConfirmationEmail(locale, { code, validHourCount: CONFIRMATION_VALID_HOUR_COUNT });
  await enqueueEmails(dependencies, client, { kind: 'code' }, [{ to: unconfirmedEmail, userId, ...message }]);
  return true;
}

export async function signUpUser(dependencies, { email, password, ...profile }, ip) {
  const { pool, clock, passwordHasher } = dependencies;
  const checkedUsers = await requireClaimableAddress(dependencies, { email, password, ip });
  const passwordHash = await passwordHasher.hashPassword(password);
  return runTransaction(pool, async (client) => {
    await lockUnconfirmedAddress(client, email);
    // A concurrent sign-up, whose password was not compared, is most likely a repeat of this one.
    if ((await listUsersBySignInEmail(client, email)).length > checkedUsers.length) throw createEmailTakenError();

    const createdAt = clock.now();
    const claim = { unconfirmedEmail: email, emailClaimedAt: createdAt };
    const user = await insertRow(client, 'users', { id: randomUUID(), ...profile, ...claim, passwordHash, createdAt });
    await issueConfirmationCode(dependencies, client, user);
    return createSession(client, user, createdAt);
  });
}

/**
 * Claims `email` for the account. A confirmed address stays in use until the new one is confirmed, and naming it
 * cancels the change. An account that signed in by code gets `password`, and its other sessions end.
 */
export async function changeEmail(dependencies, verifiedUser, { email, password, keptSessionId }, ip) {
  const { pool, clock, passwordHasher } = dependencies;
  const userId = verifiedUser.id;
  if (email === verifiedUser.email) {
    return toPublicUser(await updateRow(pool, 'users', userId, { unconfirmedEmail: null }));
  }

  await requireClaimableAddress(dependencies, { email, password, userId, ip });
  const passwordHash = verifiedUser.passwordHash ?? (await passwordHasher.hashPassword(password));
  return runVerifiedTransaction(pool, verifiedUser, async (client) => {
    await lockUnconfirmedAddress(client, email);
    if (!verifiedUser.passwordHash) await deleteCredentials(client, userId, keptSessionId);
    const claim = { unconfirmedEmail: email, emailClaimedAt: clock.now() };
    const user = await updateRow(client, 'users', userId, { ...claim, passwordHash });
    await issueConfirmationCode(dependencies, client, user);
    return toPublicUser(user);
  });
}

/** E-mails another code to the user's unconfirmed address, if they have one. */
export function resendConfirmationCode(dependencies, userId) {
  return runTransaction(dependencies.pool, async (client) => {
    const user = await lockRow(client, 'users', userId);
    if (!user.unconfirmedEmail) return;

    await lockUnconfirmedAddress(client, user.unconfirmedEmail);
    if (!(await issueConfirmationCode(dependencies, client, user))) {
      throw new CodeLimitError(MAX_VALID_CONFIRMATION_COUNT);
    }
  });
}

/** Makes the user's unconfirmed address their confirmed one. Without one it succeeds, so that a retry does. */
export function confirmEmail({ pool, clock }, userId, code) {
  return runTransaction(pool, async (client) => {
    const user = await lockRow(client, 'users', userId);
    const email = user.unconfirmedEmail;
    if (!email) return toPublicUser(user);

    await lockUnconfirmedAddress(client, email);
    const confirmations = await listValidConfirmations(client, hashSecret(email), clock.now());
    if (!confirmations.some(({ codeHash }) => codeHash.equals(hashSecret(code)))) {
      throw new BadRequestError('invalid_code', 'code is unknown, used or expired');
    }

    await deleteConfirmations(client, hashSecret(email));
    // These went to the previous address.
    await deleteResets(client, userId);
    return toPublicUser(await updateRow(client, 'users', userId, { email, unconfirmedEmail: null }));
  });
}
