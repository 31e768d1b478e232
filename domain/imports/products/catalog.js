// A catalog holds the company's `products`, and the `stores` and `suppliers` in the scope of `member`. Products and
// suppliers have `isUsedOutsideScope`.
import { groupBy } from '../../collections/index.js';
import { normalizeText } from '../../input/index.js';
import { isSameUnit } from '../../inventory/index.js';
import { createNameIndex } from '../names.js';

/** Lists the supplier names of `rows` that none of `suppliers` has, each in its first spelling. */
export function listNewSupplierNames(suppliers, rows) {
  const listSuppliers = createNameIndex(suppliers);
  const names = [...new Set(rows.flatMap((row) => row.supplierName ?? []))];
  const newNames = names.filter((name) => listSuppliers(name).length === 0);
  return [...groupBy(newNames, normalizeText).values()].map(([name]) => name);
}

/** Returns the lookups into `catalog`. A group is spelled as the catalog, or else the first of `rows`, spells it. */
export function indexCatalog({ member, stores, products, suppliers }, rows = []) {
  const groupNames = new Set([...products, ...rows].flatMap(({ groupName }) => groupName ?? []));
  const groupSpellings = groupBy(groupNames, normalizeText);
  return {
    member,
    storesById: new Map(stores.map((store) => [store.id, store])),
    suppliersById: new Map(suppliers.map((supplier) => [supplier.id, supplier])),
    listStoresByName: createNameIndex(stores),
    listProductsByName: createNameIndex(products),
    listSuppliersByName: createNameIndex(suppliers),
    getGroupSpelling: (groupName) => groupSpellings.get(normalizeText(groupName))[0],
  };
}

/** Returns `index` with every store's `overrides`, and the `prices` in scope, of the products to plan or export. */
export function addProductDetails(index, { overrides, prices }) {
  const overridesByProductId = groupBy(overrides, (override) => override.productId);
  const pricesByProductId = groupBy(prices, (price) => price.productId);
  return {
    ...index,
    listOverrides: (productId) => overridesByProductId.get(productId) ?? [],
    listPrices: (productId) => pricesByProductId.get(productId) ?? [],
  };
}

/** Lists the stored products that `row` can mean. The unit tells products with one name apart. */
export function listMatchingProducts(index, row) {
  const products = index.listProductsByName(row.name);
  const sameUnitProducts = products.filter((product) => isSameUnit(product.unit, row.unit));
  return sameUnitProducts.length > 0 ? sameUnitProducts : products;
}

/** Returns a key that the rows of one product share. */
export function getProductKey(index, row) {
  return listMatchingProducts(index, row)[0]?.id ?? normalizeText(row.name);
}
