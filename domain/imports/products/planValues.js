// Plans a product's group, stock levels and shelf lives, for the company and for each store.
import { groupBy, listFieldChanges } from '../../collections/index.js';
import {
  applyCompanyEdit,
  applyStoreEdit,
  canExtendCompanyShelfLives,
  createOverride,
  isMinimumWithinTarget,
  listExtendedChoices,
  listProductChanges,
  resolveStoreProduct,
} from '../../products/index.js';
import {
  buildProductEdit,
  convertToRowFields,
  LEVEL_FIELDS,
  listCellErrors,
  mergeCells,
  SHELF_LIFE_FIELDS,
} from './cells.js';

const VALUE_FIELDS = [...LEVEL_FIELDS, ...SHELF_LIFE_FIELDS];

function listExtensionErrors(cells, product, baseProducts) {
  const fields = listExtendedChoices(product, baseProducts).map((method) => method ?? 'shelfLifeMinutes');
  return fields.length > 0 ? listCellErrors(cells, [...fields, ...SHELF_LIFE_FIELDS], 'shelf_life_extended') : [];
}

function listLevelErrors(cells, product, storeName) {
  return isMinimumWithinTarget(product)
    ? []
    : listCellErrors(cells, LEVEL_FIELDS, 'minimum_above_target', { storeName });
}

function planCompanyValues({ role }, storedProduct, cells) {
  const product = { ...storedProduct, ...buildProductEdit(storedProduct, cells) };
  const canExtend = storedProduct.isNew || canExtendCompanyShelfLives(role, storedProduct);
  const extensionErrors = canExtend ? [] : listExtensionErrors(cells, product, [storedProduct]);
  return { product, errors: [...extensionErrors, ...listLevelErrors(cells, product)] };
}

function planStoreValues(index, { storedProduct, product, companyCells }, storedOverride, cells) {
  const { storeId } = storedOverride;
  const inheritedOverride = applyCompanyEdit(storedOverride, storedProduct, product);
  const inheritedProduct = resolveStoreProduct(product, inheritedOverride);
  const fields = applyStoreEdit(product, inheritedOverride, buildProductEdit(inheritedProduct, cells));
  // A store stocks a product that is new to it, or whose values the file changes there.
  const isUsed = storedProduct.isNew || listFieldChanges(inheritedOverride, fields).length > 0;
  const override = {
    ...inheritedOverride,
    ...fields,
    ...(isUsed && !inheritedProduct.isStocked && { isStocked: true }),
  };

  const storeProduct = resolveStoreProduct(product, override);
  const store = index.storesById.get(storeId);
  const canExtend = index.member.role === 'owner';
  const levelCells = LEVEL_FIELDS.some((field) => cells[field]) ? cells : companyCells;
  return {
    override,
    isChanged: listFieldChanges(storedOverride, override).length > 0,
    changes: listProductChanges(resolveStoreProduct(product, storedOverride), storeProduct).map((change) => ({
      storeId,
      ...change,
    })),
    errors: [
      ...(canExtend ? [] : listExtensionErrors(cells, storeProduct, [product, inheritedProduct])),
      ...(store ? listLevelErrors(levelCells, storeProduct, store.name) : []),
    ],
  };
}

/** Returns those of `cells` that differ from the company's values of `product`. */
function pickChangedCells(product, cells) {
  const values = convertToRowFields(product);
  return Object.fromEntries(Object.entries(cells).filter(([field, { value }]) => value !== values[field]));
}

/** Returns the `product` and the changed `overrides` that `rows` give `storedProduct`, with `changes` and `errors`. */
export function planValues(index, storedProduct, rows) {
  const { member } = index;
  const mergesByStoreId = new Map(
    [...groupBy(rows, (row) => row.storeId)].map(([storeId, group]) => [storeId, mergeCells(group, VALUE_FIELDS)]),
  );
  const getCells = (storeId) => mergesByStoreId.get(storeId)?.cells ?? {};
  // A manager's edit of a product that a store out of scope stocks is saved for the manager's stores.
  const sharedCells = storedProduct.isUsedOutsideScope ? pickChangedCells(storedProduct, getCells(null)) : {};
  const companyCells = storedProduct.isUsedOutsideScope ? {} : getCells(null);
  const { product, errors } = planCompanyValues(member, storedProduct, companyCells);

  const overridesByStoreId = new Map(index.listOverrides(product.id).map((override) => [override.storeId, override]));
  const editsEveryStore = Object.keys(sharedCells).length > 0 || (product.isNew && !product.isStockedByDefault);
  const storeIds = new Set([
    ...overridesByStoreId.keys(),
    ...(editsEveryStore ? member.storeIds : rows.flatMap((row) => row.storeId ?? [])),
  ]);
  const storePlans = [...storeIds].map((storeId) => {
    const override = overridesByStoreId.get(storeId) ?? createOverride(product.id, storeId);
    // A store out of scope only follows the company's edit.
    const cells = member.storeIds.includes(storeId) ? { ...sharedCells, ...getCells(storeId) } : {};
    return planStoreValues(index, { storedProduct, product, companyCells }, override, cells);
  });
  return {
    product,
    overrides: storePlans.filter(({ isChanged }) => isChanged).map(({ override }) => override),
    changes: storePlans.flatMap(({ changes }) => changes),
    errors: [...errors, ...[...mergesByStoreId.values(), ...storePlans].flatMap((result) => result.errors)],
  };
}
