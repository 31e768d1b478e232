import { sortByName } from '../../input/index.js';
import { isServingStore } from '../../inventory/index.js';
import { MINUTES_PER_UNIT } from '../../products/index.js';
import { convertToRowFields } from './cells.js';

const EXAMPLE_NAMES = {
  'pt-BR': {
    dish: 'Feijão cozido',
    dishes: 'Preparos',
    item: 'Tomate',
    items: 'Hortifrúti',
    supplier: 'Fornecedor Exemplo',
  },
  en: { dish: 'Cooked beans', dishes: 'Prepared food', item: 'Tomato', items: 'Produce', supplier: 'Example Supplier' },
};

export function listExampleProductRows([store], locale) {
  const names = EXAMPLE_NAMES[locale];
  const item = { name: names.item, unit: 'kg', groupName: names.items };
  const { days } = MINUTES_PER_UNIT;
  return [
    { name: names.dish, unit: 'kg', groupName: names.dishes, chilled: 3 * days, frozen: 30 * days },
    { ...item, minStock: 5, targetStock: 20, supplierName: names.supplier, priceCents: 590, packSize: 10 },
    ...(store ? [{ ...item, storeName: store.name, minStock: 2.5, targetStock: 8 }] : []),
  ];
}

/** Lists the rows that import `product` unchanged: the company's, the stores', and one for each further price. */
export function listProductRows(index, product) {
  const { suppliersById } = index;
  const { name, unit, groupName } = product;
  const overrides = index.listOverrides(product.id);
  const prices = sortByName(
    index
      .listPrices(product.id)
      .filter(({ supplierId, storeId }) => !storeId || isServingStore(suppliersById.get(supplierId), storeId))
      .map((price) => ({ name: suppliersById.get(price.supplierId).name, ...price })),
  );

  function listScopeRows(store, values) {
    const [firstPrice, ...otherPrices] = prices
      .filter((price) => price.storeId === (store?.id ?? null))
      .map(({ name: supplierName, priceCents, packSize }) => ({ supplierName, priceCents, packSize }));
    if (store && !firstPrice && Object.values(values).every((value) => value === null)) return [];
    const buildRow = (price, rowValues) => ({ name, unit, groupName, storeName: store?.name, ...rowValues, ...price });
    return [buildRow(firstPrice, values), ...otherPrices.map((price) => buildRow(price))];
  }

  const storeIds = new Set([...overrides, ...prices].map(({ storeId }) => storeId));
  const stores = sortByName([...storeIds].flatMap((storeId) => index.storesById.get(storeId) ?? []));
  const companyLevels = { minStock: product.minStock || null, targetStock: product.targetStock || null };
  return [
    ...listScopeRows(null, { ...convertToRowFields(product), ...companyLevels }),
    ...stores.flatMap((store) => {
      const override = overrides.find(({ storeId }) => storeId === store.id);
      return listScopeRows(store, override ? convertToRowFields(override) : {});
    }),
  ];
}
