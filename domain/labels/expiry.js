import { addMilliseconds, DAY_MS, getInstant, MINUTE_MS } from '../time/index.js';
import { countOpenCopies, listUnprintedCopyNumbers } from './containers.js';

const EXPIRING_WINDOW_MS = DAY_MS;

/** Returns the earliest of `expiresAt`, `maxExpiresAt` and the last minute of `manufacturerExpiryDate` in `timezone`. */
export function capExpiry(expiresAt, { manufacturerExpiryDate, maxExpiresAt }, timezone) {
  const manufacturerExpiry = manufacturerExpiryDate && getInstant(manufacturerExpiryDate, '23:59', timezone);
  return [expiresAt, maxExpiresAt, manufacturerExpiry].filter(Boolean).sort()[0];
}

export function computeExpiresAt({ preparedAt, shelfLifeMinutes, ...limits }, timezone) {
  return capExpiry(addMilliseconds(preparedAt, shelfLifeMinutes * MINUTE_MS), limits, timezone);
}

/** Returns `used`, `discarded`, `expired`, `expiring` (within 24 h) or `valid` at the ISO instant `now`. */
export function getLabelStatus(label, now) {
  if (countOpenCopies(label) === 0) return label.discardedCount > 0 ? 'discarded' : 'used';
  if (label.expiresAt <= now) return 'expired';
  return label.expiresAt <= addMilliseconds(now, EXPIRING_WINDOW_MS) ? 'expiring' : 'valid';
}

/** Returns those of `labels` that need attention at `now`, each group with the earliest expiry first. */
export function groupOpenLabels(labels, now) {
  const openLabels = labels
    .filter((label) => countOpenCopies(label) > 0)
    .sort((left, right) => Number(left.expiresAt > right.expiresAt) - Number(left.expiresAt < right.expiresAt));
  const unexpiredLabels = openLabels.filter((label) => label.expiresAt > now);
  return {
    expiring: unexpiredLabels.filter((label) => getLabelStatus(label, now) === 'expiring'),
    expired: openLabels.filter((label) => label.expiresAt <= now),
    unprinted: unexpiredLabels.filter((label) => listUnprintedCopyNumbers(label).length > 0),
  };
}
