// A count line is one quantity that one person entered: `{id, productId, qty, unit, countedBy, countedAt, isLate}`.
// Lines are only ever added. A null `qty` withdraws its author's quantity, and a late line arrived after the submission.
import { v5 as createNameBasedUuid } from 'uuid';
import { groupBy } from '../collections/index.js';
import { parseDecimal } from '../input/index.js';
import { getLocalDate, getWeekStart } from '../time/index.js';
import { quantitySchema } from '../validation/index.js';
import { isSameUnit, sumQuantities } from './quantities.js';

const LINE_ID_NAMESPACE = '6f0c1b7e-52d4-4a39-9c58-3e7a1d90b246';

/** Returns the Monday of the week that contains `instant` in `timezone`. */
export function getCountWeekStart(instant, timezone) {
  return getWeekStart(getLocalDate(instant, timezone));
}

/** Identifies a store's only count of a week, also before the server has created it. */
export function getCountKey({ storeId, weekStart }) {
  return `${storeId}:${weekStart}`;
}

export function deriveLineId(writeId, productId) {
  return createNameBasedUuid(`${writeId}:${productId}`, LINE_ID_NAMESPACE);
}

/** A product that was not counted has no `qty` and is not below its minimum. */
export function isBelowMinStock(product, qty) {
  return typeof qty === 'number' && qty < product.minStock;
}

/** Returns the `qty` of `line`, or null without a line in the current unit of `product`. */
export function getCountedQuantity(product, line) {
  return line && isSameUnit(line.unit, product.unit) ? line.qty : null;
}

const hasQuantity = (line) => line.qty !== null;
const isSameQuantity = (line, otherLine) => line.qty === otherLine?.qty && isSameUnit(line.unit, otherLine.unit);

/** Lists each author's latest quantity and latest late quantity among one product's `lines`, newest first. */
function listUnreplacedLines(lines) {
  if (lines.length === 1) return lines.filter(hasQuantity);
  const sortedLines = [...lines].sort(
    (left, right) => Date.parse(right.countedAt) - Date.parse(left.countedAt) || (left.id < right.id ? 1 : -1),
  );
  return [...groupBy(sortedLines, ({ countedBy, isLate }) => `${countedBy}:${isLate}`).values()]
    .map(([latestLine]) => latestLine)
    .filter(hasQuantity);
}

/** Merges one product's `lines` into the `line` that counts, if any, and the `otherLines` that differ from it. */
export function mergeProductLines(lines) {
  const unreplacedLines = listUnreplacedLines(lines);
  const line = unreplacedLines.find(({ isLate }) => !isLate);
  return { line, otherLines: unreplacedLines.filter((otherLine) => !isSameQuantity(otherLine, line)) };
}

export const groupByProductId = (lines) => groupBy(lines, (line) => line.productId);
export const mapByProductId = (lines) => new Map(lines.map((line) => [line.productId, line]));

/** Merges all lines of a count into the `lines` that count, at most one per product, and the `otherLines`. */
export function mergeCountLines(storedLines) {
  const results = [...groupByProductId(storedLines).values()].map(mergeProductLines);
  return {
    lines: results.flatMap(({ line }) => line ?? []),
    otherLines: results.flatMap(({ otherLines }) => otherLines),
  };
}

/** Returns `now`, or a later instant if needed, so that a new quantity replaces `seenLines` whatever their clocks said. */
export function computeCountedAt(now, seenLines) {
  const minimumTimesMs = seenLines.map(({ countedAt }) => Date.parse(countedAt) + 1);
  return new Date(Math.max(new Date(now).getTime(), ...minimumTimesMs)).toISOString();
}

/**
 * Returns the lines to add to `storedLines` when `countedBy` sends `quantities`, each `{productId, qty, unit}`, as their
 * whole count. Their earlier quantities for other products are withdrawn; those of colleagues stay.
 */
export function diffCountLines(storedLines, quantities, { countedBy, isLate, now }) {
  const ownLines = storedLines
    .filter((line) => line.countedBy === countedBy && line.isLate === isLate)
    .map((line) => ({ ...line, isLate: false }));
  const ownQuantities = mergeCountLines(ownLines).lines;
  const currentQuantities = mapByProductId(isLate ? ownQuantities : mergeCountLines(storedLines).lines);
  const sentQuantities = mapByProductId(quantities);
  const storedLinesByProductId = groupByProductId(storedLines);
  return [
    ...quantities.filter((quantity) => !isSameQuantity(quantity, currentQuantities.get(quantity.productId))),
    ...ownQuantities.filter(({ productId }) => !sentQuantities.has(productId)).map((line) => ({ ...line, qty: null })),
  ].map(({ productId, qty, unit }) => ({
    productId,
    qty,
    unit,
    countedAt: computeCountedAt(now, storedLinesByProductId.get(productId) ?? []),
  }));
}

/** Parses a quantity or a sum such as `3+2`. Returns a number, null for blank `text`, or `{invalidReason}`. */
export function parseCountedQuantity(text) {
  const terms = text.split('+').map(parseDecimal);
  const invalidTerm = terms.find((term) => term.invalidReason);
  if (invalidTerm) return invalidTerm;

  const quantities = terms.flatMap(({ value }) => value ?? []);
  if (quantities.length === 0) return null;
  return quantities.find((qty) => qty < 0) ?? sumQuantities(quantities);
}

/** Returns the validation issue of a result of `parseCountedQuantity`, or undefined. */
export function findQuantityIssue(qty) {
  return quantitySchema.nullable().safeParse(qty).error?.issues[0];
}
