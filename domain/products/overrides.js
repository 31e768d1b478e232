// An override holds a store's own values of one product. A null field, or a method that `storageShelfLives` omits,
// follows the company. At most one of `defaultStorageMethod` and `shelfLifeMinutes` is set.
import {
  applyShelfLifeEdit,
  getShelfLifeLimit,
  getShelfLifeMinutes,
  listExtendedChoices,
  listStorageChoices,
  normalizeShelfLives,
} from './shelfLife.js';

export const EMPTY_OVERRIDE = {
  isStocked: null,
  minStock: null,
  targetStock: null,
  storageShelfLives: {},
  defaultStorageMethod: null,
  shelfLifeMinutes: null,
};

const filterEntries = (object, predicate) => Object.fromEntries(Object.entries(object).filter(predicate));

export const getOverrideId = (productId, storeId) => `${productId}:${storeId}`;

/** Builds the override of a store that has never saved one. */
export function createOverride(productId, storeId) {
  return { id: getOverrideId(productId, storeId), productId, storeId, version: 1, ...EMPTY_OVERRIDE };
}

function mergeShelfLives(product, override) {
  const storageShelfLives = { ...product.storageShelfLives, ...override.storageShelfLives };
  const hasOwnDefault = storageShelfLives[override.defaultStorageMethod] || override.shelfLifeMinutes;
  const { defaultStorageMethod, shelfLifeMinutes } = hasOwnDefault ? override : product;
  return normalizeShelfLives({ storageShelfLives, defaultStorageMethod, shelfLifeMinutes });
}

/** Returns the override fields that give a store `shelfLives`. A value equal to the company's follows the company. */
function extractOwnShelfLives(product, shelfLives) {
  const { storageShelfLives, defaultStorageMethod, shelfLifeMinutes } = mergeShelfLives(product, shelfLives);
  const isOwnMethod = defaultStorageMethod !== product.defaultStorageMethod;
  const isOwnDuration = !defaultStorageMethod && (isOwnMethod || shelfLifeMinutes !== product.shelfLifeMinutes);
  return {
    storageShelfLives: filterEntries(
      storageShelfLives,
      ([method, minutes]) => minutes !== product.storageShelfLives[method],
    ),
    defaultStorageMethod: isOwnMethod ? defaultStorageMethod : null,
    shelfLifeMinutes: isOwnDuration ? shelfLifeMinutes : null,
  };
}

/** Returns `product` with the values that apply in the store of `override`. */
export function resolveStoreProduct(product, override) {
  // Adding fields after a spread makes V8 build a hidden class per call, which is several times slower.
  return Object.assign({}, product, mergeShelfLives(product, override), {
    storeId: override.storeId,
    storeVersion: override.version,
    isStocked: override.isStocked ?? product.isStockedByDefault,
    minStock: override.minStock ?? product.minStock,
    targetStock: override.targetStock ?? product.targetStock,
  });
}

export function hasOwnShelfLives({ storageShelfLives, defaultStorageMethod, shelfLifeMinutes }) {
  return Boolean(defaultStorageMethod || shelfLifeMinutes) || Object.keys(storageShelfLives).length > 0;
}

/** Lists the storage choices whose shelf life in the store of `override` is longer than the company allows. */
export function listExtendedOwnChoices(product, override) {
  const shelfLives = mergeShelfLives(product, override);
  return listExtendedChoices(shelfLives, [product]).filter((method) => listStorageChoices(shelfLives).includes(method));
}

/** Returns the fields of `override` after the store's `edit`, whose fields are optional. */
export function applyStoreEdit(product, override, edit) {
  function getOwnLevel(fieldName) {
    if (edit[fieldName] === undefined || edit[fieldName] === override[fieldName]) return override[fieldName];
    return edit[fieldName] === product[fieldName] ? null : edit[fieldName];
  }

  const storageShelfLives = { ...product.storageShelfLives, ...(edit.storageShelfLives ?? override.storageShelfLives) };
  const isDefaultCleared = edit.defaultStorageMethod === null && !edit.shelfLifeMinutes;
  const shelfLives = isDefaultCleared
    ? { storageShelfLives }
    : applyShelfLifeEdit(mergeShelfLives(product, override), { ...edit, storageShelfLives });
  return {
    isStocked: edit.isStocked ?? override.isStocked,
    minStock: getOwnLevel('minStock'),
    targetStock: getOwnLevel('targetStock'),
    ...extractOwnShelfLives(product, shelfLives),
  };
}

/** Tells whether a change of the company's value, where 0 is none, sets a limit that `ownMinutes` exceeds. */
function isOverruled(ownMinutes, previousMinutes = 0, minutes = 0) {
  const isShortened = minutes !== previousMinutes && minutes < (previousMinutes || Infinity);
  return isShortened && ownMinutes > minutes;
}

/**
 * A store's value for a `method` that the company lacks is limited by each of the company's other values. Tells whether
 * `ownMinutes` was within them, and one of them has been cut below it.
 */
function isOverruledByOtherMethod(ownMinutes, method, previousProduct, product) {
  if (getShelfLifeMinutes(product, method) || ownMinutes > getShelfLifeLimit(previousProduct, method)) return false;
  return listStorageChoices(previousProduct).some((choice) => ownMinutes > getShelfLifeLimit(product, choice));
}

function pruneOwnShelfLives(override, previousProduct, product) {
  function isKept(method, ownMinutes) {
    const getMinutes = (source) => (method ? source.storageShelfLives[method] : source.shelfLifeMinutes);
    return (
      !isOverruled(ownMinutes, getMinutes(previousProduct), getMinutes(product)) &&
      !isOverruledByOtherMethod(ownMinutes, method, previousProduct, product)
    );
  }

  const { storageShelfLives, defaultStorageMethod, shelfLifeMinutes } = override;
  return extractOwnShelfLives(product, {
    storageShelfLives: filterEntries(storageShelfLives, ([method, minutes]) => isKept(method, minutes)),
    defaultStorageMethod,
    shelfLifeMinutes: isKept(null, shelfLifeMinutes) ? shelfLifeMinutes : null,
  });
}

/**
 * Returns `override` after the company's record goes from `previousProduct` to `product`.
 * Shortening a company shelf life removes the store's longer value of it.
 */
export function applyCompanyEdit(override, previousProduct, product, { clearsUnitValues } = {}) {
  const clearsLevels = clearsUnitValues && product.unit !== previousProduct.unit;
  return {
    ...override,
    ...pruneOwnShelfLives(override, previousProduct, product),
    ...(clearsLevels && { minStock: null, targetStock: null }),
  };
}
