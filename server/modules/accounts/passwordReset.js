import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import { enqueueJob } from '../../database/jobQueue.js';
import { runTransaction } from '../../database/pool.js';
import { insertRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError } from '../../http/errors.js';
import { createOneTimeCode, hashSecret } from '../../http/secrets.js';
import { enqueueEmail } from '../mail/service.js';
import { deleteCredentials, findUserByEmail, listValidResets } from './queries.js';
import { buildResetEmail } from './resetEmail.js';
import { createSession } from './service.js';

const RESET_VALID_MINUTE_COUNT = 60;
// Limits the e-mails that one address receives. A new code leaves earlier ones valid, so a stranger cannot cancel one.
const MAX_VALID_RESET_COUNT = 5;

/** Queues a job for an unknown address too, so that the response time does not reveal which ones are registered. */
export async function requestPasswordReset({ pool }, { email }) {
  const user = await findUserByEmail(pool, email);
  await enqueueJob(pool, 'issue_reset_code', { userId: user?.id ?? null });
}

export function issueResetCode(dependencies, { userId }) {
  return runTransaction(dependencies.pool, async (client) => {
    const now = dependencies.clock.now();
    const user = await lockRow(client, 'users', userId);
    if (!user || user.deletedAt) return;
    if ((await listValidResets(client, userId, now)).length >= MAX_VALID_RESET_COUNT) return;

    const code = createOneTimeCode();
    const expiresAt = addMilliseconds(now, RESET_VALID_MINUTE_COUNT * MINUTE_MS);
    await insertRow(client, 'password_resets', { codeHash: hashSecret(code), userId, expiresAt });
    const message = buildResetEmail(user.locale, { code, validMinuteCount: RESET_VALID_MINUTE_COUNT });
    await enqueueEmail(dependencies, client, { to: user.email, ...message });
  });
}

/** Sets the password, ends all of the user's sessions and returns a new one. */
export async function resetPassword({ pool, clock, passwordHasher }, { email, code, password }) {
  const passwordHash = await passwordHasher.hashPassword(password);
  return runTransaction(pool, async (client) => {
    // An unknown address runs the same queries, with a null id.
    const userId = (await findUserByEmail(client, email))?.id ?? null;
    await lockRow(client, 'users', userId);
    const resets = await listValidResets(client, userId, clock.now());
    if (!resets.some((reset) => reset.codeHash.equals(hashSecret(code)))) {
      throw new BadRequestError('invalid_reset_code', 'code is unknown, used or expired');
    }

    const user = await updateRow(client, 'users', userId, { passwordHash });
    await deleteCredentials(client, userId);
    return createSession(client, user, clock.now());
  });
}
