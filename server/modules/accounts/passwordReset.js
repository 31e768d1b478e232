import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import { enqueueJob } from '../../database/jobQueue.js';
import { runTransaction } from '../../database/pool.js';
import { insertRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, CodeLimitError } from '../../http/errors.js';
import { clearLimit, consumeLimit } from '../../http/rateLimits.js';
import { createOneTimeCode, hashSecret } from '../../http/secrets.js';
import { enqueueEmails } from '../mail/service.js';
import { clearPasswordFailures } from './passwords.js';
import { deleteCredentials, findUserByEmail, listValidResets } from './queries.js';
import { buildResetEmail } from './resetEmail.js';
import { createSession } from './sessions.js';

const RESET_VALID_MINUTE_COUNT = 60;
// Limits the e-mails that one address receives. A stranger who reaches it leaves the holder that many valid codes.
const RESET_REQUEST_LIMIT = { keyPrefix: 'reset', points: 5, duration: RESET_VALID_MINUTE_COUNT * 60 };

/** Treats an unknown address alike, so that neither the response nor its time reveals which ones are registered. */
export async function requestPasswordReset({ pool }, { email }) {
  const excess = await consumeLimit(pool, RESET_REQUEST_LIMIT, [email]);
  if (excess) throw new CodeLimitError(RESET_REQUEST_LIMIT.points, excess);

  const user = await findUserByEmail(pool, email);
  await enqueueJob(pool, 'issue_reset_code', { userId: user?.id ?? null });
}

export function issueResetCode(dependencies, { userId }) {
  return runTransaction(dependencies.pool, async (client) => {
    const user = await lockRow(client, 'users', userId);
    if (!user || user.deletedAt) return;

    const code = createOneTimeCode();
    const expiresAt = addMilliseconds(dependencies.clock.now(), RESET_VALID_MINUTE_COUNT * MINUTE_MS);
    await insertRow(client, 'password_resets', { codeHash: hashSecret(code), userId, expiresAt });
    const message = buildResetEmail(user.locale, { code, validMinuteCount: RESET_VALID_MINUTE_COUNT });
    await enqueueEmails(dependencies, client, { kind: 'code' }, [{ to: user.email, userId, ...message }]);
  });
}

/** Sets the password, lifts the address's limits, ends all of the user's sessions and returns a new one. */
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
    await clearPasswordFailures(client, email);
    await clearLimit(client, RESET_REQUEST_LIMIT, [email]);
    return createSession(client, user, clock.now());
  });
}
