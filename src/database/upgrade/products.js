import { pickFields } from '@prumo/domain/collections';
import { createOverride, getOverrideId, normalizeShelfLives } from '@prumo/domain/products';
import { convertRecordWrite, tagRecords } from './convertRecordWrite';

const PRODUCTS_KEY = /^\/products\?store=(.+)$/;
// user_version 1 kept only each store's effective values. An edit that takes them for the company's before the first
// sync must not overwrite those unseen, so it is based on a version that no product has and shows both.
const UNKNOWN_VERSION = 2 ** 31 - 1;

/** Keeps the default label's duration, which was the shortest value, thawing included, as server migration 0025 does. */
function convertShelfLives({ shelfLifeMinutes, storageShelfLives = {} }) {
  const methodMinutes = Object.values(storageShelfLives);
  const shortestMinutes = methodMinutes.length > 1 ? Math.min(...methodMinutes) : 0;
  return normalizeShelfLives({ shelfLifeMinutes: shelfLifeMinutes || shortestMinutes, storageShelfLives });
}

function convertOwnShelfLives(storeProduct) {
  const shelfLives = convertShelfLives(storeProduct);
  return { ...shelfLives, shelfLifeMinutes: shelfLives.defaultStorageMethod ? null : shelfLives.shelfLifeMinutes };
}

function convertLists({ listEntries }) {
  const entries = listEntries(PRODUCTS_KEY);
  const products = entries.map(({ record }) => ({
    ...pickFields(record, ['id', 'companyId', 'name', 'unit', 'minStock', 'targetStock', 'isUsedOutsideScope']),
    ...convertShelfLives(record),
    groupName: null,
    isStockedByDefault: false,
    version: UNKNOWN_VERSION,
  }));
  const overrides = entries.map(({ listKey, record }) => ({
    ...createOverride(record.id, PRODUCTS_KEY.exec(listKey)[1]),
    ...pickFields(record, ['isStocked', 'minStock', 'targetStock']),
    ...convertOwnShelfLives(record),
    version: record.storeVersion,
  }));
  return { records: [...tagRecords('product', products), ...tagRecords('productOverride', overrides)] };
}

function convertStoreEdit({ request, recordId: productId, storeId, summary }, { listEntries }) {
  const { writeId, baseVersion, ...fields } = request.body;
  const entry = listEntries(PRODUCTS_KEY).find(
    ({ listKey, record }) => listKey.endsWith(storeId) && record.id === productId,
  );
  const payload = {
    id: getOverrideId(productId, storeId),
    productId,
    storeId,
    name: summary.name,
    dependencyIds: [productId],
    baseVersion,
    baseWriteIds: [],
    isNew: false,
    fields,
    localFields: entry && convertOwnShelfLives(entry.record),
    changedNames: Object.keys(fields),
  };
  return [{ type: 'productOverride/save', payload }];
}

function convertItem(item, lists) {
  const { path, body } = item.request ?? {};
  if (path === `/products/${item.recordId}/stores/${item.storeId}`) return convertStoreEdit(item, lists);

  const isNew = path === '/products';
  const localFields = isNew ? { ...convertShelfLives(body), groupName: null, isStockedByDefault: true } : {};
  const dependsOn = [getOverrideId(item.recordId, item.storeId)];
  return convertRecordWrite(
    { ...item, dependsOn },
    { recordType: 'product', collectionPath: '/products', localFields },
  );
}

export default { convertLists, convertItem };
