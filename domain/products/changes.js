import { listFieldChanges } from '../collections/index.js';
import { getShelfLifeMinutes, STORAGE_METHODS } from './shelfLife.js';

const PLAIN_FIELD_NAMES = ['name', 'unit', 'groupName', 'isStocked', 'minStock', 'targetStock'];
const METHOD_FIELD_NAMES = STORAGE_METHODS.map((method) => [method, `storageShelfLives.${method}`]);

function flattenShelfLives(product) {
  const fields = {};
  for (const [method, fieldName] of METHOD_FIELD_NAMES) fields[fieldName] = product.storageShelfLives[method];
  fields.shelfLifeMinutes = getShelfLifeMinutes(product, null) || null;
  fields.defaultStorageMethod = product.defaultStorageMethod;
  return fields;
}

/** Lists the differences as `{field, from, to}`. A method's field is `storageShelfLives.<method>`; null is no value. */
export function listShelfLifeChanges(previousProduct, product) {
  return listFieldChanges(flattenShelfLives(previousProduct), flattenShelfLives(product));
}

/** Like `listShelfLifeChanges`, for every field that a user edits. */
export function listProductChanges(previousProduct, product) {
  const plainChanges = listFieldChanges(previousProduct, product).filter(({ field }) =>
    PLAIN_FIELD_NAMES.includes(field),
  );
  return [...plainChanges, ...listShelfLifeChanges(previousProduct, product)];
}
