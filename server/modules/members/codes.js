import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { requireWithinLimit } from '../../http/rateLimits.js';
import { createOneTimeCode } from '../../http/secrets.js';

export const CODE_VALID_DAY_COUNT = 7;
// Above the 20,000 rows of the largest import.
const COMPANY_CODE_LIMIT = { keyPrefix: 'company_codes', points: 25_000, duration: DAY_MS / 1000 };

/** Returns each of `members`, or invites, with a new `code` and its `expiresAt`. Throws 429 at the company's limit. */
export async function assignCodes(client, companyId, members, now) {
  await requireWithinLimit(client, COMPANY_CODE_LIMIT, [companyId], members.length);
  const expiresAt = addMilliseconds(now, CODE_VALID_DAY_COUNT * DAY_MS);
  return members.map((member) => ({ ...member, code: createOneTimeCode(), expiresAt }));
}
