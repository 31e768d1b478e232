import { matchesSearch } from '../input/index.js';

/** How far back a search finds closed labels: the retention period of CVS 3/2026. */
export const SEARCH_DAY_COUNT = 180;

export function matchesLabelSearch({ productName, brand, lot }, query) {
  return matchesSearch([productName, brand, lot].join(' '), query);
}
