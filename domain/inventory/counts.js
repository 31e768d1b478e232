import { parseDecimal } from '../input/index.js';
import { getLocalDate, getWeekStart } from '../time/index.js';

/** Returns the Monday of the week that contains `instant` in `timezone`. */
export function getCountWeekStart(instant, timezone) {
  return getWeekStart(getLocalDate(instant, timezone));
}

/** Returns the submitted count of the week, else its most recently reopened draft, else undefined. */
export function findWeekCount(counts, weekStart) {
  const weekCounts = counts
    .filter((count) => count.weekStart === weekStart)
    .sort((left, right) => new Date(right.submittedAt ?? 0) - new Date(left.submittedAt ?? 0));
  return weekCounts.find((count) => count.status === 'submitted') ?? weekCounts[0];
}

/** A product that was not counted has no `qty` and is not below its minimum. */
export function isBelowMinStock(product, qty) {
  return typeof qty === 'number' && qty < product.minStock;
}

export function mapQuantitiesByProductId(lines) {
  return new Map(lines.map((line) => [line.productId, line.qty]));
}

/**
 * Builds a count's lines from each product's `{id, text}` in `draftRecords`, or else its quantity in `savedLines`.
 * Blank text gives no line. Text that is not a number gives the `qty` `{invalidReason}`.
 */
export function buildCountLines(products, draftRecords, savedLines) {
  const textsByProductId = new Map(draftRecords.map(({ id, text }) => [id, text]));
  const savedQuantities = mapQuantitiesByProductId(savedLines);
  return products
    .map(({ id }) => ({
      productId: id,
      qty: textsByProductId.has(id) ? parseCountedQuantity(textsByProductId.get(id)) : savedQuantities.get(id),
    }))
    .filter((line) => line.qty != null);
}

/** Returns a number, null for blank `text`, or `{invalidReason}`. */
export function parseCountedQuantity(text) {
  const result = parseDecimal(text);
  return result.invalidReason ? result : result.value;
}
