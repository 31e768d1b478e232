import { sortByName } from '../input/index.js';
import { mapQuantitiesByProductId } from './counts.js';
import { findBestPrice, isServingStore, mapStorePrices } from './prices.js';

// Quantities have three decimals, so arithmetic in thousandths is exact.
const QUANTITY_SCALE = 1000;
const scaleQuantity = (qty) => Math.round(qty * QUANTITY_SCALE);

export function computeQuantityToBuy(targetStock, countedQty) {
  return Math.max(0, scaleQuantity(targetStock) - scaleQuantity(countedQty)) / QUANTITY_SCALE;
}

/** Returns a line for each of the store's `products` that was counted below its target. */
export function buildShoppingLines(products, countLines) {
  const countedQuantities = mapQuantitiesByProductId(countLines);
  return products
    .filter(({ id }) => countedQuantities.has(id))
    .map(({ id, targetStock }) => ({
      productId: id,
      qty: computeQuantityToBuy(targetStock, countedQuantities.get(id)),
      isSupplierManual: false,
    }))
    .filter((line) => line.qty > 0);
}

/**
 * Returns a function that gives a line's supplier fields: the supplier with the best current price in `storeId`, or
 * none. A line with `isSupplierManual` keeps its supplier while that supplier serves the store.
 */
export function createSupplierSelector(suppliers, storeId) {
  const storeSuppliers = suppliers
    .filter((supplier) => isServingStore(supplier, storeId))
    .map((supplier) => ({ ...supplier, pricesByProductId: mapStorePrices(supplier, storeId) }));

  function findBestSupplier(productId) {
    const prices = storeSuppliers.map((supplier) => supplier.pricesByProductId.get(productId));
    const bestPrice = findBestPrice(prices.filter(Boolean));
    return bestPrice && storeSuppliers[prices.indexOf(bestPrice)];
  }

  return (line) => {
    const manualSupplier = storeSuppliers.find(({ id }) => line.isSupplierManual && id === line.supplierId);
    const supplier = manualSupplier ?? findBestSupplier(line.productId);
    return {
      isSupplierManual: Boolean(manualSupplier),
      supplierId: supplier?.id ?? null,
      supplierName: supplier?.name ?? null,
      unitPriceCents: supplier?.pricesByProductId.get(line.productId)?.priceCents ?? null,
    };
  };
}

export function assignSuppliers(lines, suppliers, storeId) {
  const selectSupplier = createSupplierSelector(suppliers, storeId);
  return lines.map((line) => ({ ...line, ...selectSupplier(line) }));
}

/** Returns `qty` times `unitPriceCents`, rounded once, half up. A line without a price counts as 0. */
export function computeLineTotalCents({ qty, unitPriceCents }) {
  return Math.round((scaleQuantity(qty) * (unitPriceCents ?? 0)) / QUANTITY_SCALE);
}

export function computeTotalCents(lines) {
  return lines.reduce((totalCents, line) => totalCents + computeLineTotalCents(line), 0);
}

/** Returns one `{supplierId, name, lines, totalCents}` per supplier by name, then the unassigned lines. */
export function groupLinesBySupplier(lines) {
  const sortedLines = sortByName(lines.map((line) => ({ name: line.productName, line }))).map(({ line }) => line);
  const groups = [...new Set(lines.map((line) => line.supplierId))].map((supplierId) => {
    const groupLines = sortedLines.filter((line) => line.supplierId === supplierId);
    return {
      supplierId,
      name: groupLines[0].supplierName,
      lines: groupLines,
      totalCents: computeTotalCents(groupLines),
    };
  });
  return [...sortByName(groups.filter((group) => group.supplierId)), ...groups.filter((group) => !group.supplierId)];
}
