import { addMilliseconds, DAY_MS } from '../time/index.js';

const WARNING_PERIOD_MS = 30 * DAY_MS;

/** Returns `valid`, `expiring` or `expired`. */
export function getCertificateStatus(expiresAt, now) {
  if (expiresAt <= now) return 'expired';
  return expiresAt < addMilliseconds(now, WARNING_PERIOD_MS) ? 'expiring' : 'valid';
}
