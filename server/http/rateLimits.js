import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './errors.js';
import { hashSecret } from './secrets.js';

// A limit allows `points` per key in `duration` seconds.
const FAILED_ATTEMPT_LIMIT = { keyPrefix: 'attempt', points: 10, duration: 15 * 60 };
const ADDRESS_LIMIT = { keyPrefix: 'address', points: 100, duration: 60 * 60 };

const MAX_PENDING_ATTEMPTS = 64;
const MAX_PENDING_ATTEMPTS_PER_ADDRESS = 16;

/** The IP address of each attempt in progress in this process. */
const pendingAttemptAddresses = [];

function createLimiter(client, { keyPrefix, points, duration }) {
  return new RateLimiterPostgres({
    keyPrefix,
    points,
    duration,
    storeClient: client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

// Keys are hashed so that the table holds no e-mail or IP address.
const buildLimitKey = (keyParts) => hashSecret(keyParts.join('\n')).toString('hex');

async function consumeKey(limiter, key, pointCount) {
  try {
    await limiter.consume(key, pointCount);
    return null;
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    return { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) };
  }
}

/** Counts `pointCount` uses of `limit` for `keyParts`. Returns null within the limit, else `{retryAfterSeconds}`. */
export function consumeLimit(client, limit, keyParts, pointCount = 1) {
  return consumeKey(createLimiter(client, limit), buildLimitKey(keyParts), pointCount);
}

/** Like `consumeLimit`, but throws 429 beyond the limit. */
export async function requireWithinLimit(client, limit, keyParts, pointCount) {
  const excess = await consumeLimit(client, limit, keyParts, pointCount);
  if (excess) throw new RateLimitError(excess.retryAfterSeconds);
}

export function clearLimit(client, limit, keyParts) {
  return createLimiter(client, limit).delete(buildLimitKey(keyParts));
}

/** Passwords are hashed one at a time, so this bounds the wait of a sign-in, and one IP address's share of it. */
async function limitPendingAttempts(ip, attempt) {
  const addressCount = pendingAttemptAddresses.filter((address) => address === ip).length;
  if (addressCount >= MAX_PENDING_ATTEMPTS_PER_ADDRESS || pendingAttemptAddresses.length >= MAX_PENDING_ATTEMPTS) {
    throw new RateLimitError(1);
  }
  pendingAttemptAddresses.push(ip);
  try {
    return await attempt();
  } finally {
    pendingAttemptAddresses.splice(pendingAttemptAddresses.indexOf(ip), 1);
  }
}

const buildAttemptKey = ({ keyParts, ip }) => `${buildLimitKey(keyParts)}:${buildLimitKey([...keyParts, ip])}`;

/** Counts a failed attempt for `limitKey`, `{keyParts, ip}`. After 10 in 15 minutes, throws 429. */
export async function consumeAttempt(pool, limitKey) {
  const excess = await consumeKey(createLimiter(pool, FAILED_ATTEMPT_LIMIT), buildAttemptKey(limitKey), 1);
  if (excess) throw new RateLimitError(excess.retryAfterSeconds);
}

/** Runs `attempt`, a password or code check, and counts it with `consumeAttempt` unless it succeeds. */
export function limitFailedAttempts(pool, limitKey, attempt) {
  return limitPendingAttempts(limitKey.ip, async () => {
    // The point is taken first so that concurrent guesses count too.
    await consumeAttempt(pool, limitKey);
    const result = await attempt();
    await createLimiter(pool, FAILED_ATTEMPT_LIMIT).reward(buildAttemptKey(limitKey));
    return result;
  });
}

/** Forgets the failed attempts for `keyParts` from every IP address. */
export async function clearFailedAttempts(client, keyParts) {
  const keyPrefix = createLimiter(client, FAILED_ATTEMPT_LIMIT).getKey(buildLimitKey(keyParts));
  await client.query('DELETE FROM rate_limits WHERE starts_with(key, $1)', [keyPrefix]);
}

/** Middleware that allows an IP address 100 requests an hour on the route. */
export async function limitRequestsPerAddress(request, response, next) {
  await requireWithinLimit(request.app.locals.dependencies.pool, ADDRESS_LIMIT, [request.route.path, request.ip]);
  next();
}

export async function deleteExpiredRateLimits({ pool }) {
  // The limiter writes `expire` from the system time, not the injected clock.
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
