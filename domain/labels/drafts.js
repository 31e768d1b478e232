// A draft is a label that is chosen but not recorded yet. Its `preparedAt` is null for "when it is printed".
import { sortByName } from '../input/index.js';
import { STORAGE_METHODS } from '../products/index.js';
import { MINUTE_MS } from '../time/index.js';
import { computeExpiresAt } from './expiry.js';

/** Returns the shelf life of `product` under `storageMethod`, which can be null, or 0 when none is set. */
export function getShelfLifeMinutes(product, storageMethod) {
  return product.storageShelfLives?.[storageMethod] ?? product.shelfLifeMinutes;
}

/** Lists the storage methods for which `product` has a shelf life of its own. */
function listStorageMethods(product) {
  return STORAGE_METHODS.filter((method) => product.storageShelfLives?.[method]);
}

/** Lists the values that `storageMethod` can have on a label of `product`, which is undefined for a typed name. */
export function listStorageChoices(product) {
  const methods = product ? listStorageMethods(product) : [];
  if (methods.length === 0) return [...STORAGE_METHODS, null];
  return findDefaultStorageMethod(product) ? methods : [...methods, null];
}

/** Returns the method that the general shelf life implies or, without one, the method that expires first. */
function findDefaultStorageMethod(product) {
  const methods = listStorageMethods(product);
  const defaultMinutes =
    product.shelfLifeMinutes || Math.min(...methods.map((method) => getShelfLifeMinutes(product, method)));
  return methods.find((method) => getShelfLifeMinutes(product, method) === defaultMinutes) ?? null;
}

export function createDraft(fields) {
  return {
    productId: null,
    shelfLifeMinutes: null,
    storageMethod: null,
    preparedAt: null,
    quantity: null,
    brand: null,
    lot: null,
    manufacturerExpiryDate: null,
    copyCount: 1,
    ...fields,
  };
}

export function createProductDraft(product) {
  const storageMethod = findDefaultStorageMethod(product);
  return createDraft({
    id: product.id,
    productId: product.id,
    productName: product.name,
    storageMethod,
    shelfLifeMinutes: getShelfLifeMinutes(product, storageMethod) || null,
  });
}

/** Returns the label fields, without an id, that `draft` gives when it is printed at `now`. */
export function resolveDraft({ id, shelfLifeMinutes, ...fields }, now, timezone) {
  // The label shows minutes, so the stored instants have no seconds either.
  const currentMinute = new Date(Math.floor(new Date(now).getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const preparedAt = fields.preparedAt ?? currentMinute;
  return { ...fields, preparedAt, expiresAt: computeExpiresAt({ ...fields, preparedAt, shelfLifeMinutes }, timezone) };
}

/** Sorts `products` by `usage` (`{id, labelCount}`), then those with a shelf life first, then by name. */
export function sortProductsByUsage(products, usage) {
  const labelCounts = new Map(usage.map(({ id, labelCount }) => [id, labelCount]));
  const hasShelfLife = (product) => product.shelfLifeMinutes > 0 || listStorageMethods(product).length > 0;
  const getRank = (product) => labelCounts.get(product.id) ?? (hasShelfLife(product) ? 0 : -1);
  return sortByName(products).sort((left, right) => getRank(right) - getRank(left));
}
