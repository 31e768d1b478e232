import { groupBy } from '../collections/index.js';
import { sortByName } from '../input/index.js';
import { getCountedQuantity, mapByProductId } from './counts.js';
import { findBestPrice, isServingStore, mapStorePrices } from './prices.js';
import { computeLineTotalCents, computeQuantityToBuy, isSameUnit } from './quantities.js';

export function getShoppingLineId(listId, productId) {
  return `${listId}:${productId}`;
}

/** Returns what a user can edit in `line`. A missing line has a `qty` of 0, and a null `supplierId` is automatic. */
export function getLineChoices(line) {
  return { qty: line?.qty ?? 0, supplierId: line?.isSupplierManual ? line.supplierId : null };
}

export function isSameChoice(choices, otherChoices) {
  return choices.qty === otherChoices.qty && choices.supplierId === otherChoices.supplierId;
}

/** Returns a line for each of the store's `products` that was counted, in its current unit, below its target. */
export function buildShoppingLines(products, countLines) {
  const countLinesByProductId = mapByProductId(countLines);
  return products.flatMap((product) => {
    const countedQty = getCountedQuantity(product, countLinesByProductId.get(product.id));
    const qty = countedQty === null ? 0 : computeQuantityToBuy(product.targetStock, countedQty);
    return qty > 0 ? { productId: product.id, qty, unit: product.unit, isSupplierManual: false } : [];
  });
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
    const price = supplier?.pricesByProductId.get(line.productId);
    return {
      isSupplierManual: Boolean(manualSupplier),
      supplierId: supplier?.id ?? null,
      supplierName: supplier?.name ?? null,
      unitPriceCents: price?.priceCents ?? null,
      packSize: price?.packSize ?? null,
    };
  };
}

/** Gives `line` its current name, supplier and price. Prices are per current unit, so a line in another has none. */
export function priceShoppingLine(line, { productsById, selectSupplier }) {
  const product = productsById.get(line.productId);
  // In Node 20 a spread that is followed by new keys is several times slower, which shows at 5,000 lines.
  const pricedLine = Object.assign({}, line, { productName: product.name }, selectSupplier(line));
  return isSameUnit(line.unit, product.unit) ? pricedLine : { ...pricedLine, unitPriceCents: null, packSize: null };
}

/** Returns the ordered ones of `lines` as they are, and the others priced, if the store still stocks their product. */
export function resolveShoppingLines(lines, catalog) {
  return lines
    .filter((line) => line.isOrdered || catalog.productsById.get(line.productId)?.isStocked)
    .map((line) => (line.isOrdered ? line : priceShoppingLine(line, catalog)));
}

/** Returns `recounting`, `empty`, `ordered`, or for an open list `open`, `partlySent` or `sent`. */
export function getListProgress({ status, lines }) {
  if (status === 'recounting') return status;
  if (lines.length === 0) return 'empty';
  if (lines.every((line) => line.isOrdered)) return status === 'ordered' ? 'ordered' : 'sent';
  return lines.some((line) => line.isOrdered) ? 'partlySent' : 'open';
}

export function computeTotalCents(lines) {
  return lines.reduce((totalCents, line) => totalCents + computeLineTotalCents(line), 0);
}

/**
 * Returns one `{id, supplierId, name, isOrdered, orderedAt, lines, totalCents}` per supplier and order, by name,
 * then those of the unassigned lines.
 */
export function groupLinesBySupplier(lines) {
  const sortedLines = sortByName(lines.map((line) => ({ name: line.productName, line }))).map(({ line }) => line);
  const groups = [...groupBy(sortedLines, (line) => `${line.supplierId}/${line.orderedAt}`)].map(([id, groupLines]) => {
    const { supplierId, supplierName: name, isOrdered, orderedAt } = groupLines[0];
    return { id, supplierId, name, isOrdered, orderedAt, lines: groupLines, totalCents: computeTotalCents(groupLines) };
  });
  return [...sortByName(groups.filter((group) => group.supplierId)), ...groups.filter((group) => !group.supplierId)];
}
