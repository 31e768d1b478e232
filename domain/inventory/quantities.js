import { normalizeText } from '../input/index.js';

// Quantities have three decimals, so arithmetic in thousandths is exact.
const QUANTITY_SCALE = 1000;
const scaleQuantity = (qty) => Math.round(qty * QUANTITY_SCALE);

/** A line without a unit is in its product's current one. */
export function isSameUnit(unit, otherUnit) {
  return !unit || !otherUnit || unit === otherUnit || normalizeText(unit) === normalizeText(otherUnit);
}

export function sumQuantities(quantities) {
  return quantities.reduce((sum, qty) => sum + scaleQuantity(qty), 0) / QUANTITY_SCALE;
}

export function computeQuantityToBuy(targetStock, countedQty) {
  return Math.max(0, scaleQuantity(targetStock) - scaleQuantity(countedQty)) / QUANTITY_SCALE;
}

export function computePackCount({ qty, packSize }) {
  return Math.ceil(scaleQuantity(qty) / scaleQuantity(packSize));
}

/** Returns `qty` rounded up to whole packs, or unchanged without a `packSize`. */
export function computeOrderQuantity({ qty, packSize }) {
  return packSize ? (computePackCount({ qty, packSize }) * scaleQuantity(packSize)) / QUANTITY_SCALE : qty;
}

/** Returns the order quantity times `unitPriceCents`, rounded once, half up. A line without a price counts as 0. */
export function computeLineTotalCents(line) {
  return Math.round((scaleQuantity(computeOrderQuantity(line)) * (line.unitPriceCents ?? 0)) / QUANTITY_SCALE);
}
