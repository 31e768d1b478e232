import { SECOND_MS } from '../time/index.js';
import { latitudeSchema, longitudeSchema } from '../validation/index.js';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
// A coarser fix, such as "approximate location", would put answers given in the store outside the radius.
const MAX_FIX_ACCURACY_M = 100;

/** Tells whether `fix` is real, recent and accurate enough to become a store's position. */
export function isUsableStoreFix(fix, nowMs) {
  const isAccurate = fix.accuracyM !== null && fix.accuracyM <= MAX_FIX_ACCURACY_M;
  return isAccurate && !fix.isMocked && nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

// A decimal part is required, because `-23,55` alone could be read as two whole numbers.
const COORDINATE_PAIR = /^\(?(-?\d+[.,]\d+)\s*[,;\s]\s*(-?\d+[.,]\d+)\)?$/;

/** Parses coordinates as map apps copy them: `-23.5503, -46.6339` or `(-23,5503, -46,6339)`. Returns null otherwise. */
export function parseCoordinates(text) {
  const match = text.trim().replace(/−/g, '-').match(COORDINATE_PAIR);
  if (!match) return null;

  const [lat, lng] = match.slice(1).map((degrees) => Number(degrees.replace(',', '.')));
  return latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lng).success ? { lat, lng } : null;
}
