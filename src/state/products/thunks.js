import { pickFields } from '@prumo/domain/collections';
import {
  getOverrideId,
  listExtendedOwnChoices,
  normalizeShelfLives,
  planProductEdit,
  productSchema,
} from '@prumo/domain/products';
import isDeepEqual from 'fast-deep-equal';
import { getEditBase } from '../queue/defineRecordOperations';
import { enqueueOperations } from '../queue/thunks';
import { selectRecordsWhere } from '../records/selectors';
import { selectMemberships } from '../scope/selectors';
import { overrideOperations, productOperations } from './operations';

const PRODUCT_FIELD_NAMES = [...Object.keys(productSchema.shape), 'companyId'];

function selectCompanyStoreIds(state, companyId) {
  return selectMemberships(state).find((membership) => membership.companyId === companyId).storeIds;
}

export function createProduct({ companyId, role }, values) {
  return (dispatch, getState) => {
    const fields = pickFields({ ...values, ...normalizeShelfLives(values), companyId }, PRODUCT_FIELD_NAMES);
    const localFields = { isStockedByDefault: role === 'owner', isUsedOutsideScope: false };
    const storeIds = selectCompanyStoreIds(getState(), companyId);
    return dispatch(productOperations.saveRecord(null, fields, { localFields, storeIds }));
  };
}

/** `productWriteIds` are the unsent edits of `product`, each of which can produce the override's next version. */
function buildOverrideOperation(product, previousOverride, override, productWriteIds) {
  const fields = {
    ...pickFields(override, ['storageShelfLives', 'defaultStorageMethod', 'shelfLifeMinutes']),
    // The API has no null for these: the company's value is what makes a store follow it.
    isStocked: override.isStocked ?? undefined,
    minStock: override.minStock ?? (previousOverride.minStock === null ? undefined : product.minStock),
    targetStock: override.targetStock ?? (previousOverride.targetStock === null ? undefined : product.targetStock),
  };
  return overrideOperations.buildSaveOperation(previousOverride, fields, {
    productId: product.id,
    name: product.name,
    dependencyIds: [product.id],
    baseWriteIds: [...productWriteIds, ...getEditBase(previousOverride).baseWriteIds],
  });
}

/** The edit waits for the queued overrides and prices that it can remove. */
function buildProductOperation(state, previousProduct, fields, { clearsUnitValues }) {
  const { id, companyId } = previousProduct;
  const storeIds = selectCompanyStoreIds(state, companyId);
  const clearedPrices = clearsUnitValues ? selectRecordsWhere(state, 'supplierPrice', 'productId', id) : [];
  const clearedPriceIds = clearedPrices.map((price) => price.id);
  const dependencyIds = [...storeIds.map((storeId) => getOverrideId(id, storeId)), ...clearedPriceIds];
  const body = { ...fields, clearsUnitValues: clearsUnitValues ?? previousProduct.clearsUnitValues };
  return productOperations.buildSaveOperation(previousProduct, body, { storeIds, dependencyIds, clearedPriceIds });
}

/** Saves the product form's `values`. `subject` is `{product, override}` as they were when the form opened. */
export function editProduct(subject, values) {
  return (dispatch, getState, { adapters }) => {
    const { product, override, inheritedOverride } = planProductEdit(subject, values);
    const fields = pickFields(product, PRODUCT_FIELD_NAMES);
    const writeIds = [...getEditBase(product).baseWriteIds];
    const operations = [];

    if (!isDeepEqual(fields, pickFields(subject.product, PRODUCT_FIELD_NAMES))) {
      const id = adapters.crypto.createUuid();
      operations.push({ ...buildProductOperation(getState(), subject.product, fields, values), id });
      writeIds.push(id);
    }
    if (!isDeepEqual(override, inheritedOverride)) {
      operations.push(buildOverrideOperation(product, inheritedOverride, override, writeIds));
    }
    return dispatch(enqueueOperations(operations));
  };
}

/** Makes the store of `override` follow the company in the shelf lives where its own are longer. */
export function removeExtendedShelfLives(product, override) {
  const extendedChoices = listExtendedOwnChoices(product, override);
  const keptMethods = Object.keys(override.storageShelfLives).filter((method) => !extendedChoices.includes(method));
  const keptValues = {
    storageShelfLives: pickFields(override.storageShelfLives, keptMethods),
    shelfLifeMinutes: extendedChoices.includes(null) ? null : override.shelfLifeMinutes,
  };
  const { baseWriteIds } = getEditBase(product);
  return enqueueOperations([buildOverrideOperation(product, override, { ...override, ...keptValues }, baseWriteIds)]);
}

/** Deletes `product` after the queued edits of its overrides, which the server would reject afterwards. */
export function deleteProduct(product) {
  return (dispatch, getState) => {
    const storeIds = selectCompanyStoreIds(getState(), product.companyId);
    const dependencyIds = storeIds.map((storeId) => getOverrideId(product.id, storeId));
    return dispatch(productOperations.deleteRecord(product, { dependencyIds }));
  };
}
