// A product's shelf lives are `{storageShelfLives, defaultStorageMethod, shelfLifeMinutes}`, where `shelfLifeMinutes`
// is the default method's value. With a null `defaultStorageMethod`, it is the value of a label that states no method.
export const STORAGE_METHODS = ['chilled', 'frozen', 'thawing', 'room'];
/** The values of a label's `storageMethod`. */
export const STORAGE_CHOICES = [...STORAGE_METHODS, null];
export const MINUTES_PER_UNIT = { days: 1440, hours: 60, minutes: 1 };
export const MAX_SHELF_LIFE_MINUTES = 3650 * MINUTES_PER_UNIT.days;
export const NO_SHELF_LIVES = { storageShelfLives: {}, defaultStorageMethod: null, shelfLifeMinutes: 0 };

/** Returns `shelfLifeMinutes` as `{count, unit}` in the largest unit that gives a whole `count`. */
export function splitShelfLife(shelfLifeMinutes) {
  const unit = ['days', 'hours'].find((name) => shelfLifeMinutes % MINUTES_PER_UNIT[name] === 0) ?? 'minutes';
  return { count: shelfLifeMinutes / MINUTES_PER_UNIT[unit], unit };
}

/** Returns the shelf life of `product` under `storageMethod`, which can be null, or 0 when none is set. */
export function getShelfLifeMinutes(product, storageMethod) {
  if (storageMethod) return product.storageShelfLives[storageMethod] ?? 0;
  return product.defaultStorageMethod ? 0 : product.shelfLifeMinutes;
}

/** Lists the STORAGE_CHOICES for which `product` has a shelf life. */
export function listStorageChoices(product) {
  return STORAGE_CHOICES.filter((method) => getShelfLifeMinutes(product, method) > 0);
}

/** Returns the shelf life of `storageMethod`, else the shortest one of `product`, else Infinity. */
export function getShelfLifeLimit(product, storageMethod) {
  const allMinutes = listStorageChoices(product).map((method) => getShelfLifeMinutes(product, method));
  return getShelfLifeMinutes(product, storageMethod) || Math.min(...allMinutes);
}

/** Lists the STORAGE_CHOICES for which `product` allows a longer shelf life than each of `baseProducts`. */
export function listExtendedChoices(product, baseProducts) {
  return STORAGE_CHOICES.filter((method) =>
    baseProducts.every((base) => getShelfLifeLimit(product, method) > getShelfLifeLimit(base, method)),
  );
}

/**
 * Tells whether `role` may lengthen the company's values of `product`. A manager may only for a product that a manager
 * created and that no store outside their scope stocks. Only an owner may lengthen a store's own values.
 */
export function canExtendCompanyShelfLives(role, product) {
  return role === 'owner' || !(product.isStockedByDefault || product.isUsedOutsideScope);
}

/** Chooses the method with `givenMinutes`, or else the shortest. Thawing is chosen only if there is no other value. */
function inferDefault(storageShelfLives, givenMinutes) {
  const methods = STORAGE_METHODS.filter((method) => storageShelfLives[method]);
  if (methods.length === 0) return { ...NO_SHELF_LIVES, shelfLifeMinutes: givenMinutes };

  const candidates = givenMinutes || methods.length > 1 ? methods.filter((method) => method !== 'thawing') : methods;
  const shelfLifeMinutes = givenMinutes || Math.min(...candidates.map((method) => storageShelfLives[method]));
  const defaultStorageMethod = candidates.find((method) => storageShelfLives[method] === shelfLifeMinutes) ?? null;
  return { storageShelfLives, defaultStorageMethod, shelfLifeMinutes };
}

/** Returns consistent shelf lives. A `defaultStorageMethod` that is undefined or has no value is inferred. */
export function normalizeShelfLives({ storageShelfLives, defaultStorageMethod, shelfLifeMinutes }) {
  const methodMinutes = storageShelfLives[defaultStorageMethod];
  if (methodMinutes) return { storageShelfLives, defaultStorageMethod, shelfLifeMinutes: methodMinutes };
  if (defaultStorageMethod === null && shelfLifeMinutes > 0) {
    return { storageShelfLives, defaultStorageMethod, shelfLifeMinutes };
  }
  return inferDefault(storageShelfLives, shelfLifeMinutes);
}

/**
 * Returns the shelf lives of `product` after `edit`, whose fields are optional. A changed `shelfLifeMinutes` changes the
 * default method. If `edit` also changes that method in `storageShelfLives`, the shorter value applies.
 */
export function applyShelfLifeEdit(product, edit) {
  const currentMethod = product.shelfLifeMinutes > 0 ? product.defaultStorageMethod : undefined;
  const { defaultStorageMethod = currentMethod, shelfLifeMinutes = getShelfLifeMinutes(product, null) } = edit;
  const storageShelfLives = { ...(edit.storageShelfLives ?? product.storageShelfLives) };

  if (defaultStorageMethod && edit.shelfLifeMinutes > 0 && edit.shelfLifeMinutes !== product.shelfLifeMinutes) {
    const methodMinutes = storageShelfLives[defaultStorageMethod];
    const isMethodChanged = methodMinutes && methodMinutes !== product.storageShelfLives[defaultStorageMethod];
    storageShelfLives[defaultStorageMethod] = Math.min(shelfLifeMinutes, isMethodChanged ? methodMinutes : Infinity);
  }
  return normalizeShelfLives({ storageShelfLives, defaultStorageMethod, shelfLifeMinutes });
}
