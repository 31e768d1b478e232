import { groupBy, listFieldChanges, pickFields } from '../../collections/index.js';
import { convertToStorePrices, isServingStore, mapStorePrices } from '../../inventory/index.js';
import { createRowError } from '../rowErrors.js';
import { listCellErrors, mergeCells } from './cells.js';

const PRICE_FIELDS = ['priceCents', 'packSize'];

/** Returns the price that `cells` give `storeId`, and its `changes`. A blank cell keeps the value that applies there. */
function resolvePrice(supplier, { productId, storeId, cells }) {
  const currentPrice = mapStorePrices(supplier, storeId).get(productId) ?? { priceCents: null, packSize: null };
  const values = {
    priceCents: cells.priceCents?.value ?? currentPrice.priceCents,
    packSize: cells.packSize?.value ?? currentPrice.packSize,
  };
  const changes = listFieldChanges(currentPrice, values);
  return { supplierId: supplier.id, productId, storeId, ...values, cells, changes };
}

/** Resolves the default price first, because a store's own price is compared with the new default. */
function resolvePrices(supplier, requests, servedStoreIds) {
  const prices = requests.map((request) => resolvePrice(supplier, request));
  if (supplier.isUsedOutsideScope) {
    return convertToStorePrices(prices, supplier.prices, servedStoreIds).map((price) => resolvePrice(supplier, price));
  }
  const defaultPrices = prices.filter(({ storeId }) => storeId === null);
  const updatedSupplier = { ...supplier, prices: [...supplier.prices, ...defaultPrices] };
  return prices.map((price) => (price.storeId ? resolvePrice(updatedSupplier, price) : price));
}

function listPriceErrors(supplier, { storeId, priceCents, cells }) {
  if (priceCents === null) return listCellErrors(cells, PRICE_FIELDS, 'pack_without_price');
  if (storeId && !isServingStore(supplier, storeId)) return listCellErrors(cells, PRICE_FIELDS, 'store_not_served');
  return [];
}

function planSupplierPrices(index, productId, supplier, rows) {
  const requests = [...groupBy(rows, (row) => row.storeId)].map(([storeId, storeRows]) => ({
    productId,
    storeId,
    ...mergeCells(storeRows, PRICE_FIELDS),
  }));
  const { id, isUsedOutsideScope } = supplier;
  const storedPrices = index.listPrices(productId).filter((price) => price.supplierId === id);
  const servedStoreIds = index.member.storeIds.filter((storeId) => isServingStore(supplier, storeId));
  const prices = resolvePrices({ id, isUsedOutsideScope, prices: storedPrices }, requests, servedStoreIds).filter(
    ({ changes }) => changes.length > 0,
  );
  return {
    prices: prices.map((price) => pickFields(price, ['supplierId', 'productId', 'storeId', ...PRICE_FIELDS])),
    changes: prices.flatMap(({ storeId, changes }) =>
      changes.map((change) => ({ storeId, supplierName: supplier.name, ...change })),
    ),
    errors: [
      ...requests.flatMap(({ errors }) => errors),
      ...prices.flatMap((price) => listPriceErrors(supplier, price)),
    ],
  };
}

/** Lists the suppliers that `row` can mean. A stored price of the product tells suppliers with one name apart. */
function listMatchingSuppliers(index, productId, { supplierName, storeId }) {
  const suppliers = index.listSuppliersByName(supplierName);
  if (suppliers.length === 1) return suppliers;
  const prices = index.listPrices(productId).filter((price) => price.storeId === storeId);
  const pricedSuppliers = suppliers.filter(({ id }) => prices.some(({ supplierId }) => supplierId === id));
  return pricedSuppliers.length > 0 ? pricedSuppliers : suppliers;
}

function listSupplierErrors(index, productId, row) {
  const { supplierName } = row;
  if (!supplierName) {
    return PRICE_FIELDS.some((field) => field in row) ? [createRowError(row, 'supplierName', 'supplier_required')] : [];
  }
  const isAmbiguous = listMatchingSuppliers(index, productId, row).length > 1;
  return isAmbiguous ? [createRowError(row, 'supplierName', 'ambiguous_supplier', { value: supplierName })] : [];
}

/** Returns the `prices` that the `rows` of one product change, with their `changes` and `errors`. */
export function planPrices(index, productId, rows) {
  const supplierRows = rows.filter((row) => row.supplierName);
  const plans = [...groupBy(supplierRows, (row) => listMatchingSuppliers(index, productId, row)[0])].map(
    ([supplier, groupRows]) => planSupplierPrices(index, productId, supplier, groupRows),
  );
  return {
    prices: plans.flatMap(({ prices }) => prices),
    changes: plans.flatMap(({ changes }) => changes),
    errors: [
      ...rows.flatMap((row) => listSupplierErrors(index, productId, row)),
      ...plans.flatMap(({ errors }) => errors),
    ],
  };
}
