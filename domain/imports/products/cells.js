// `cells` maps a field to `{value, rowNumber}`: the values that several rows give for one record.
import { normalizeText } from '../../input/index.js';
import { applyShelfLifeEdit, getShelfLifeMinutes, normalizeShelfLives, STORAGE_METHODS } from '../../products/index.js';
import { createRowError } from '../rowErrors.js';

export const LEVEL_FIELDS = ['targetStock', 'minStock'];
export const SHELF_LIFE_FIELDS = ['shelfLifeMinutes', ...STORAGE_METHODS];

const isSameValue = (left, right) =>
  left === right || (typeof left === 'string' && normalizeText(left) === normalizeText(right));

/** Returns the `cells` of `fields` in `rows`, and `errors` for each value that contradicts an earlier row. */
export function mergeCells(rows, fields) {
  const cells = {};
  const errors = [];
  for (const row of rows) {
    for (const field of fields.filter((name) => name in row)) {
      cells[field] ??= { value: row[field], rowNumber: row.rowNumber };
      if (!isSameValue(cells[field].value, row[field])) {
        errors.push(createRowError(row, field, 'conflicting_value', { otherRowNumber: cells[field].rowNumber }));
      }
    }
  }
  return { cells, errors };
}

/** Returns an error, in a list, at the first of `fields` that `cells` has. The list is empty if it has none. */
export function listCellErrors(cells, fields, code, details) {
  const field = fields.find((name) => cells[name]);
  return field ? [createRowError(cells[field], field, code, details)] : [];
}

/** Returns the stock levels and shelf lives of a product, or of an override, as the fields of a row. */
export function convertToRowFields(record) {
  const { minStock, targetStock, storageShelfLives } = record;
  return { minStock, targetStock, ...storageShelfLives, shelfLifeMinutes: getShelfLifeMinutes(record, null) || null };
}

/** Alone, the general shelf life changes the default method's value. Beside methods, it selects the default. */
function applyShelfLifeCells(product, cells) {
  const methodEntries = STORAGE_METHODS.filter((name) => cells[name]).map((name) => [name, cells[name].value]);
  const storageShelfLives = { ...product.storageShelfLives, ...Object.fromEntries(methodEntries) };
  const shelfLifeMinutes = cells.shelfLifeMinutes?.value;
  if (!shelfLifeMinutes || methodEntries.length === 0) {
    return applyShelfLifeEdit(product, { storageShelfLives, shelfLifeMinutes });
  }

  const keepsDefault =
    getShelfLifeMinutes(product, null) > 0 || storageShelfLives[product.defaultStorageMethod] === shelfLifeMinutes;
  const defaultStorageMethod = keepsDefault ? product.defaultStorageMethod : undefined;
  return normalizeShelfLives({ storageShelfLives, defaultStorageMethod, shelfLifeMinutes });
}

/** Returns the fields of `product` that `cells` set. */
export function buildProductEdit(product, cells) {
  const edit = SHELF_LIFE_FIELDS.some((field) => cells[field]) ? applyShelfLifeCells(product, cells) : {};
  for (const field of LEVEL_FIELDS.filter((name) => cells[name])) edit[field] = cells[field].value;
  return edit;
}
