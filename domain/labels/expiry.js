import { addMilliseconds, DAY_MS, getInstant, MINUTE_MS } from '../time/index.js';

const EXPIRING_WINDOW_MS = DAY_MS;

/** How long after its expiry a label that nobody marked stays in a store's list of open labels. */
export const EXPIRED_LISTING_MS = 7 * DAY_MS;

/** Returns `expiresAt`, or the last minute of `manufacturerExpiryDate` in `timezone` if that is earlier. */
export function capExpiry(expiresAt, manufacturerExpiryDate, timezone) {
  if (!manufacturerExpiryDate) return expiresAt;
  const latestExpiry = getInstant(manufacturerExpiryDate, '23:59', timezone);
  return latestExpiry < expiresAt ? latestExpiry : expiresAt;
}

export function computeExpiresAt({ preparedAt, shelfLifeMinutes, manufacturerExpiryDate }, timezone) {
  return capExpiry(addMilliseconds(preparedAt, shelfLifeMinutes * MINUTE_MS), manufacturerExpiryDate, timezone);
}

/** Returns how many copies of `label` are neither used nor discarded. Each copy is on a container of its own. */
export function countOpenCopies({ copyCount, usedCount = 0, discardedCount = 0 }) {
  return copyCount - usedCount - discardedCount;
}

/** Returns the total of open copies in `labels`, which can also be drafts. */
export function countCopies(labels) {
  return labels.reduce((total, label) => total + countOpenCopies(label), 0);
}

/** Returns `used`, `discarded`, `expired`, `expiring` (within 24 h) or `valid` at the ISO instant `now`. */
export function getLabelStatus(label, now) {
  if (countOpenCopies(label) === 0) return label.discardedCount > 0 ? 'discarded' : 'used';
  if (label.expiresAt <= now) return 'expired';
  return label.expiresAt <= addMilliseconds(now, EXPIRING_WINDOW_MS) ? 'expiring' : 'valid';
}

/** Returns the counts of `label` after up to `copyCount` of its open copies get `outcome`. */
export function computeOutcomeCounts(label, { outcome, copyCount }) {
  const closedCount = Math.min(copyCount, countOpenCopies(label));
  return {
    usedCount: label.usedCount + (outcome === 'used' ? closedCount : 0),
    discardedCount: label.discardedCount + (outcome === 'discarded' ? closedCount : 0),
  };
}

/** Returns the `openLabels` that need attention at `now`, each group with the earliest expiry first. */
export function groupOpenLabels(openLabels, now) {
  const sortedLabels = [...openLabels].sort((left, right) => Date.parse(left.expiresAt) - Date.parse(right.expiresAt));
  return {
    expiring: sortedLabels.filter((label) => getLabelStatus(label, now) === 'expiring'),
    expired: sortedLabels.filter((label) => getLabelStatus(label, now) === 'expired'),
    unprinted: sortedLabels.filter((label) => !label.printed),
  };
}
