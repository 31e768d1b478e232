export function removeAccents(text) {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns `text` without accents, case, zero-width or repeated spaces, for comparison. */
export function normalizeText(text) {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tells whether `text` contains each word of `query`, ignoring case and accents. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}

const padNumber = (digits) => digits.padStart(12, '0');

/** Returns a copy of `records` in alphabetical order of `name`, ignoring case and accents, with 2 before 10. */
export function sortByName(records) {
  // localeCompare on Hermes crosses into Java for each comparison, so compare precomputed keys.
  return records
    .map((record) => ({ record, sortKey: normalizeText(record.name).replace(/\d+/g, padNumber) }))
    .sort((left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey))
    .map(({ record }) => record);
}
