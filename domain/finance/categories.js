import { groupBy } from '../collections/index.js';
import { normalizeText } from '../input/index.js';

/** Returns the value that all spellings of `category` share, such as `Aluguel` and `aluguel `. */
export function getCategoryKey(category) {
  return normalizeText(category);
}

/** Returns the first spelling of `category` in `categories`, or null. */
export function findCategory(categories, category) {
  const categoryKey = getCategoryKey(category);
  return categories.find((candidate) => getCategoryKey(candidate) === categoryKey) ?? null;
}

/** Concatenates `categoryLists`, keeping the first spelling of each category. */
export function mergeCategories(...categoryLists) {
  const spellingsByKey = groupBy([...new Set(categoryLists.flat())], getCategoryKey);
  return [...spellingsByKey.values()].map(([firstSpelling]) => firstSpelling);
}
