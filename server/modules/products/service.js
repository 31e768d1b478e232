import { isDeepStrictEqual } from 'node:util';
import { isManagerRole } from '@prumo/domain/access';
import { OVERRIDABLE_FIELD_NAMES } from '@prumo/domain/products';
import { runTransaction } from '../../database/pool.js';
import { lockRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';
import {
  areCompanyProducts,
  ensureOverrides,
  findIdsUsedOutsideScope,
  findStoreProduct,
  listStoreProducts,
} from './queries.js';

/** Throws 403 unless each of `productIds` belongs to `companyId`. */
export async function requireCompanyProducts(client, companyId, productIds) {
  if (!(await areCompanyProducts(client, companyId, productIds))) {
    throw new ForbiddenError(`Each productId must be a product of company ${companyId}`);
  }
}

async function isUsedOutsideScope(client, member, productId) {
  return (await findIdsUsedOutsideScope(client, member, [productId])).has(productId);
}

/** A value equal to the company's becomes null, so that the store follows later changes to `product`. */
function buildOverrideFields(product, values) {
  return Object.fromEntries(
    OVERRIDABLE_FIELD_NAMES.map((name) => [name, isDeepStrictEqual(values[name], product[name]) ? null : values[name]]),
  );
}

export async function listProducts({ pool }, member, storeId, page) {
  const isManager = isManagerRole(member.role);
  const products = await listStoreProducts(pool, storeId, { ...page, includeUnstocked: isManager });
  if (!isManager) return products;

  const productIds = products.map((product) => product.id);
  const sharedIds = await findIdsUsedOutsideScope(pool, member, productIds);
  return products.map((product) => ({ ...product, isUsedOutsideScope: sharedIds.has(product.id) }));
}

export function createProduct({ pool }, member, { storageShelfLives = {}, ...fields }) {
  return runTransaction(pool, async (client) => {
    const isStockedByDefault = member.role === 'owner';
    const { row, isApplied } = await insertOnce(client, 'products', {
      ...fields,
      storageShelfLives,
      isStockedByDefault,
    });
    if (isApplied && !isStockedByDefault) await ensureOverrides(client, row, member.storeIds, { isStocked: true });
    return row;
  });
}

async function updateSharedProduct(client, member, productId, { writeId, baseVersion, name, unit, ...values }) {
  const { row: product, isApplied } = await updateVersioned(client, 'products', productId, { writeId, baseVersion });
  if (isApplied) {
    if ((name ?? product.name) !== product.name || (unit ?? product.unit) !== product.unit) {
      throw new ForbiddenError(`A store out of scope stocks product ${productId}, so its name and unit cannot change`);
    }
    for (const override of await ensureOverrides(client, product, member.storeIds)) {
      await updateVersioned(client, 'product_overrides', override.id, buildOverrideFields(product, values));
    }
  }
  return { ...product, ...values };
}

/** Edits the company's values, or those of the stores of `member` when a store outside their scope stocks it. */
export function updateProduct({ pool }, member, productId, edit) {
  return runTransaction(pool, async (client) => {
    await lockRow(client, 'products', productId);
    if (await isUsedOutsideScope(client, member, productId))
      return updateSharedProduct(client, member, productId, edit);
    return (await updateVersioned(client, 'products', productId, edit)).row;
  });
}

/** Edits one store's own values. `baseVersion` is checked against the product's `storeVersion` there. */
export function updateStoreProduct({ pool }, storeId, productId, { writeId, baseVersion, isStocked, ...values }) {
  return runTransaction(pool, async (client) => {
    const product = await lockRow(client, 'products', productId);
    if (product.deletedAt) throw new NotFoundError(`Product ${productId} is deleted`);

    const [override] = await ensureOverrides(client, product, [storeId]);
    const edit = { writeId, baseVersion, isStocked, ...buildOverrideFields(product, values) };
    await updateVersioned(client, 'product_overrides', override.id, edit);
    return findStoreProduct(client, storeId, productId);
  });
}

export function deleteProduct({ pool, clock }, member, productId, edit) {
  return runTransaction(pool, async (client) => {
    await lockRow(client, 'products', productId);
    if (await isUsedOutsideScope(client, member, productId)) {
      throw new ForbiddenError(`A store out of scope stocks product ${productId}`);
    }
    await deleteVersioned(client, 'products', productId, { ...edit, deletedAt: clock.now() });
  });
}
