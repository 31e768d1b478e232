import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './errors.js';
import { hashSecret } from './secrets.js';

const FAILED_ATTEMPT_LIMIT = { keyPrefix: 'attempt', points: 10, duration: 15 * 60 };
const ADDRESS_LIMIT = { keyPrefix: 'address', points: 100, duration: 60 * 60 };

function createLimiter(pool, limit) {
  return new RateLimiterPostgres({
    ...limit,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

// Keys are hashed so that the table holds no e-mail or IP address.
const buildLimitKey = (keyParts) => hashSecret(keyParts.join('\n')).toString('hex');

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000))
      : rejection;
  }
}

/** Runs `attempt`, a password or code check. After 10 failures for `keyParts` in 15 minutes, throws 429 instead. */
export async function limitFailedAttempts(pool, keyParts, attempt) {
  const limiter = createLimiter(pool, FAILED_ATTEMPT_LIMIT);
  const key = buildLimitKey(keyParts);
  // The point is taken first so that concurrent guesses count too.
  await consumePoint(limiter, key);
  const result = await attempt();
  await limiter.reward(key);
  return result;
}

/** Middleware that allows an IP address 100 requests an hour on the route. */
export async function limitRequestsPerAddress(request, response, next) {
  const limiter = createLimiter(request.app.locals.dependencies.pool, ADDRESS_LIMIT);
  await consumePoint(limiter, buildLimitKey([request.route.path, request.ip]));
  next();
}

export async function deleteExpiredRateLimits({ pool }) {
  // The limiter writes `expire` from the system time, not the injected clock.
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
