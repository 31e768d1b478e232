import { isSameUnit } from '../../inventory/index.js';
import { isSameName, listProductChanges, NO_SHELF_LIVES } from '../../products/index.js';
import { getStoreErrorCode } from '../names.js';
import { createRowError } from '../rowErrors.js';
import { listMatchingProducts } from './catalog.js';
import { listCellErrors, mergeCells } from './cells.js';
import { planPrices } from './planPrices.js';
import { planValues } from './planValues.js';

function createBlankProduct(member, { name, unit }, id) {
  const isStockedByDefault = member.role === 'owner';
  return {
    id,
    name,
    unit,
    groupName: null,
    minStock: 0,
    targetStock: 0,
    ...NO_SHELF_LIVES,
    isStockedByDefault,
    isNew: true,
  };
}

/** Returns `{row}` with its `storeId`, which is null for the company, or `{error}`. */
function resolveStore(index, row) {
  if (!row.storeName) return { row: { storeId: null, ...row } };
  const stores = index.listStoresByName(row.storeName);
  const code = getStoreErrorCode(stores);
  if (code) return { error: createRowError(row, 'storeName', code, { value: row.storeName }) };
  return { row: { storeId: stores[0].id, ...row } };
}

/** Returns the `groupName` that `rows` give `product`, and the `errors` of their units and groups. */
function planDescription(index, product, rows) {
  const { cells, errors } = mergeCells(rows, ['unit', 'groupName']);
  // The product form asks what a new unit means for the prices and stock levels, which a file cannot answer.
  if (!isSameUnit(cells.unit.value, product.unit)) {
    errors.push(...listCellErrors(cells, ['unit'], 'unit_changed', { unit: product.unit }));
  }
  const isRegrouped = cells.groupName && !isSameName(cells.groupName.value, product.groupName ?? '');
  if (isRegrouped && product.isUsedOutsideScope) errors.push(...listCellErrors(cells, ['groupName'], 'shared_product'));
  return { groupName: isRegrouped ? index.getGroupSpelling(cells.groupName.value) : product.groupName, errors };
}

function getStatus(product, isChanged) {
  if (product.isNew) return 'created';
  return isChanged ? 'updated' : 'unchanged';
}

/**
 * Plans the `rows` of one product. The plan has `errors` and, when that is empty, `name`, `status`, the records to
 * save (`products`, `overrides`, `prices`) and `changes`: `{field, from, to, storeId, supplierName?}`.
 */
export function planProduct(index, rows, createId) {
  const [firstRow] = rows;
  const matchingProducts = listMatchingProducts(index, firstRow);
  if (matchingProducts.length > 1) {
    return { errors: [createRowError(firstRow, 'name', 'ambiguous_product', { value: firstRow.name })] };
  }

  const storedProduct = matchingProducts[0] ?? createBlankProduct(index.member, firstRow, createId());
  const storeResults = rows.map((row) => resolveStore(index, row));
  const resolvedRows = storeResults.flatMap(({ row }) => row ?? []);
  const description = planDescription(index, storedProduct, rows);
  const values = planValues(index, storedProduct, resolvedRows);
  const pricing = planPrices(index, storedProduct.id, resolvedRows);

  const product = { ...values.product, groupName: description.groupName };
  const companyChanges = listProductChanges(storedProduct, product).map((change) => ({ storeId: null, ...change }));
  const changes = [...companyChanges, ...values.changes, ...pricing.changes];
  return {
    id: product.id,
    name: product.name,
    unit: product.unit,
    status: getStatus(product, changes.length > 0),
    products: product.isNew || companyChanges.length > 0 ? [product] : [],
    overrides: values.overrides,
    prices: pricing.prices,
    changes,
    errors: [
      ...storeResults.flatMap(({ error }) => error ?? []),
      ...[description, values, pricing].flatMap(({ errors }) => errors),
    ],
  };
}
