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

/** Returns `storeCategories`, followed by the `suggestedCategories` that the store does not use yet. */
export function mergeCategories(storeCategories, suggestedCategories) {
  return [...storeCategories, ...suggestedCategories.filter((category) => !findCategory(storeCategories, category))];
}
