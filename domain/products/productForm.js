// The product form shows the values that apply in one store. `subject` is `{product, override}`: the records behind them.
import { z } from 'zod';
import { pickFields } from '../collections/index.js';
import { normalizeText, sortByName } from '../input/index.js';
import { describeIssue } from '../validation/index.js';
import { listShelfLifeChanges } from './changes.js';
import { applyCompanyEdit, applyStoreEdit, resolveStoreProduct } from './overrides.js';
import { productSchema } from './schemas.js';
import {
  canExtendCompanyShelfLives,
  getShelfLifeMinutes,
  listExtendedChoices,
  listStorageChoices,
  normalizeShelfLives,
  STORAGE_METHODS,
} from './shelfLife.js';

export const isSameName = (left, right) => normalizeText(left) === normalizeText(right);

/** A `targetStock` of 0 means that none is set. */
export const isMinimumWithinTarget = ({ minStock, targetStock }) => targetStock === 0 || minStock <= targetStock;

/** Lists the distinct `groupName`s of `products` alphabetically. */
export function listGroupNames(products) {
  const groupNames = new Set(products.flatMap((product) => product.groupName ?? []));
  return sortByName([...groupNames].map((name) => ({ name }))).map(({ name }) => name);
}

/** Returns the spelling that `groupNames` has for `typedName`, which can be null. */
export function matchGroupName(typedName, groupNames) {
  if (!typedName || groupNames.includes(typedName)) return typedName;
  return groupNames.find((groupName) => isSameName(groupName, typedName)) ?? typedName;
}

/** Returns the company's shelf lives with those that the user changed. Changing none promotes the store's own. */
function mergeIntoCompany(product, shownProduct, shelfLives) {
  const changedFields = listShelfLifeChanges(shownProduct, shelfLives).map(({ field }) => field);
  if (changedFields.length === 0) return shelfLives;

  const isDefaultChanged = changedFields.includes('defaultStorageMethod') || changedFields.includes('shelfLifeMinutes');
  const defaultSource = isDefaultChanged ? shelfLives : product;
  const { defaultStorageMethod } = defaultSource;
  function getMinutes(method) {
    const isNewDefault = method === defaultStorageMethod && !product.storageShelfLives[method];
    const source = isNewDefault || changedFields.includes(`storageShelfLives.${method}`) ? shelfLives : product;
    return source.storageShelfLives[method];
  }
  return normalizeShelfLives({
    storageShelfLives: Object.fromEntries(
      STORAGE_METHODS.filter(getMinutes).map((method) => [method, getMinutes(method)]),
    ),
    defaultStorageMethod,
    shelfLifeMinutes: getShelfLifeMinutes(defaultSource, null),
  });
}

/**
 * Splits the parsed form `values` between the company and the store. Returns the resulting `product` and `override`,
 * and `inheritedOverride`: the override after the company's part alone.
 */
export function planProductEdit(subject, values) {
  const { isCompanyWide, clearsUnitValues, isStocked, minStock, targetStock } = values;
  const shownProduct = resolveStoreProduct(subject.product, subject.override);
  const shelfLives = normalizeShelfLives(values);
  const product = {
    ...subject.product,
    ...pickFields(values, ['name', 'unit', 'groupName']),
    ...(isCompanyWide && mergeIntoCompany(subject.product, shownProduct, shelfLives)),
    ...(clearsUnitValues && { minStock: 0, targetStock: 0 }),
  };
  const inheritedOverride = applyCompanyEdit(subject.override, subject.product, product, values);
  const storeEdit = {
    ...shelfLives,
    minStock,
    targetStock,
    ...(isStocked !== shownProduct.isStocked && { isStocked }),
  };
  const override = { ...inheritedOverride, ...applyStoreEdit(product, inheritedOverride, storeEdit) };
  return { product, override, inheritedOverride };
}

const getShelfLifePath = (method) => (method ? ['storageShelfLives', method] : ['shelfLifeMinutes']);

/** Lists the extended choices whose own value differs from that of the first of `baseProducts`. */
function listEditedExtensions(product, baseProducts) {
  const isEdited = (method) => getShelfLifeMinutes(product, method) !== getShelfLifeMinutes(baseProducts[0], method);
  return listExtendedChoices(product, baseProducts).filter(isEdited);
}

/** Lists the issues of an edit that the server would reject, or that would have no effect. */
function listShelfLifeIssues(subject, role, values) {
  const plan = planProductEdit(subject, values);
  const storeProduct = resolveStoreProduct(plan.product, plan.override);
  const inheritedProduct = resolveStoreProduct(plan.product, plan.inheritedOverride);
  const extendedChoices = new Set([
    ...(canExtendCompanyShelfLives(role, subject.product) ? [] : listEditedExtensions(plan.product, [subject.product])),
    ...(role === 'owner' ? [] : listEditedExtensions(storeProduct, [inheritedProduct, plan.product])),
  ]);
  const getVisiblePath = (method) => getShelfLifePath(method ?? values.defaultStorageMethod);
  const blankChoices = listStorageChoices(storeProduct).filter((method) => !getShelfLifeMinutes(values, method));
  return [
    ...[...extendedChoices].map((method) =>
      describeIssue('owner_extends_shelf_life', 'only an owner may lengthen it', getVisiblePath(method)),
    ),
    ...blankChoices.map((method) =>
      describeIssue('company_shelf_life_blank', 'a store cannot remove it', getVisiblePath(method)),
    ),
  ];
}

/** Builds the schema of the product form for a user with `role`. `subject` is null for a new product. */
export function createProductFormSchema(subject, role) {
  const hasDefaultShelfLife = (values) =>
    getShelfLifeMinutes(values, values.defaultStorageMethod) > 0 ||
    (!values.defaultStorageMethod && listStorageChoices(values).length === 0);
  const isUnitAnswered = ({ unit, clearsUnitValues }) =>
    !subject || isSameName(unit, subject.product.unit) || clearsUnitValues !== null;

  return productSchema
    .extend({ isStocked: z.boolean(), isCompanyWide: z.boolean(), clearsUnitValues: z.boolean().nullable() })
    .refine(isMinimumWithinTarget, describeIssue('minimum_above_target', 'must not exceed targetStock', ['minStock']))
    .refine(
      isUnitAnswered,
      describeIssue('unit_change_unanswered', 'is required with a new unit', ['clearsUnitValues']),
    )
    .refine(
      hasDefaultShelfLife,
      describeIssue('default_shelf_life_blank', 'must have a shelf life', ['defaultStorageMethod']),
    )
    .superRefine((values, context) => {
      if (!subject || !hasDefaultShelfLife(values)) return;
      for (const { error, ...issue } of listShelfLifeIssues(subject, role, values)) {
        context.addIssue({ code: 'custom', message: error, ...issue });
      }
    });
}
