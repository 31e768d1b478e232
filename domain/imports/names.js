import { groupBy } from '../collections/index.js';
import { normalizeText } from '../input/index.js';

/** Returns `listByName(name)`, which lists the `records` with that name, ignoring case, accents and extra spaces. */
export function createNameIndex(records) {
  const recordsByName = groupBy(records, (record) => normalizeText(record.name));
  return (name) => recordsByName.get(normalizeText(name)) ?? [];
}

/** Returns the error code for a store name that matches `stores`, or null when it matches exactly one. */
export function getStoreErrorCode(stores) {
  if (stores.length === 1) return null;
  return stores.length === 0 ? 'unknown_store' : 'ambiguous_store';
}
