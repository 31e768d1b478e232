import { isDeepStrictEqual } from 'node:util';
import { pickFields } from '@prumo/domain/collections';
import {
  applyCompanyEdit,
  applyShelfLifeEdit,
  applyStoreEdit,
  canExtendCompanyShelfLives,
  EMPTY_OVERRIDE,
  listExtendedChoices,
  listProductChanges,
  NO_SHELF_LIVES,
  resolveStoreProduct,
} from '@prumo/domain/products';
import { editFields } from '@prumo/domain/validation';
import { runTransaction } from '../../database/pool.js';
import { lockRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { ForbiddenError, HttpError, NotFoundError } from '../../http/errors.js';
import { insertAuditEvent } from '../audit/queries.js';
import { ensureOverrideRows, listOverrideRows } from './overrideQueries.js';
import { deleteProductPrices, findIdsUsedOutsideScope, findUnknownProductIds } from './queries.js';

const COMPANY_FIELD_NAMES = ['name', 'unit', 'groupName'];

const getEditBase = (edit) => pickFields(edit, Object.keys(editFields));

/** Throws 403 unless each of `productIds` belongs to `companyId`. */
export async function requireCompanyProducts(client, companyId, productIds) {
  if ((await findUnknownProductIds(client, companyId, productIds)).length > 0) {
    throw new ForbiddenError(`Each productId must be a product of company ${companyId}`);
  }
}

function requireNoExtension(product, baseProducts) {
  if (listExtendedChoices(product, baseProducts).length > 0) {
    throw new HttpError(
      403,
      'shelf_life_extended',
      `Lengthening a shelf life of product ${product.id} requires role owner`,
    );
  }
}

async function isUsedOutsideScope({ client, member }, productId) {
  return (await findIdsUsedOutsideScope(client, member, [productId])).has(productId);
}

/** Runs `callback(context, product)` in a transaction that holds the lock of the product, and so of its overrides. */
function runProductWrite({ pool, clock }, member, productId, callback) {
  return runTransaction(pool, async (client) =>
    callback({ client, member, now: clock.now() }, await lockRow(client, 'products', productId)),
  );
}

function insertProductEvent({ client, member, now }, product, action, details) {
  const event = { subjectType: 'product', subjectId: product.id, action, createdAt: now };
  return insertAuditEvent(client, member, { ...event, details: { name: product.name, ...details } });
}

/** Audits the changes of a company's product or, when it has a `storeId`, of that store's values. */
async function auditChanges(context, previousProduct, product) {
  const changes = listProductChanges(previousProduct, product);
  const { storeId } = product;
  if (changes.length > 0)
    await insertProductEvent(context, product, storeId ? 'store_updated' : 'updated', { storeId, changes });
}

export function createProduct({ pool, clock }, member, fields) {
  return runTransaction(pool, async (client) => {
    const isStockedByDefault = member.role === 'owner';
    const shelfLives = applyShelfLifeEdit(NO_SHELF_LIVES, fields);
    const { row, isApplied } = await insertOnce(client, 'products', { ...fields, ...shelfLives, isStockedByDefault });
    if (!isApplied) return row;

    if (!isStockedByDefault) await ensureOverrideRows(client, row, member.storeIds, { isStocked: true });
    const changes = listProductChanges({ ...row, ...NO_SHELF_LIVES }, row);
    await insertProductEvent({ client, member, now: clock.now() }, row, 'created', { changes });
    return row;
  });
}

/** Applies `edit` to one store's `override` of `product`, and returns the store's product. */
async function saveOverride(context, product, override, edit) {
  const values = applyStoreEdit(product, override, edit);
  // An edit whose values are already stored overwrites nothing, so its stale version is no conflict.
  const isRedundant = edit.baseVersion < override.version && isDeepStrictEqual({ ...override, ...values }, override);
  if (isRedundant) return resolveStoreProduct(product, override);

  const fields = { ...getEditBase(edit), ...values };
  const { row } = await updateVersioned(context.client, 'product_overrides', override.id, fields);
  const [previousProduct, storeProduct] = [override, row].map((values) => resolveStoreProduct(product, values));
  if (context.member.role !== 'owner') requireNoExtension(storeProduct, [product, previousProduct]);
  await auditChanges(context, previousProduct, storeProduct);
  return storeProduct;
}

async function updateSharedProduct(context, productId, { writeId, baseVersion, baseWriteIds, ...values }) {
  const { client, member } = context;
  const editBase = { writeId, baseVersion, baseWriteIds };
  const { row: product, isApplied } = await updateVersioned(client, 'products', productId, editBase);
  if (isApplied) {
    if (COMPANY_FIELD_NAMES.some((name) => values[name] !== undefined && values[name] !== product[name])) {
      throw new ForbiddenError(
        `A store out of scope stocks product ${productId}, so its name, unit and groupName are fixed`,
      );
    }
    for (const override of await ensureOverrideRows(client, product, member.storeIds)) {
      await saveOverride(context, product, override, values);
    }
  }
  return { ...product, ...values, ...applyShelfLifeEdit(product, values) };
}

/** Removes the stores' values that the company's edit overrules. Their new versions count as results of `writeId`. */
async function pruneOverrides(context, previousProduct, product, { writeId, clearsUnitValues }) {
  for (const override of await listOverrideRows(context.client, product.id)) {
    const prunedOverride = applyCompanyEdit(override, previousProduct, product, { clearsUnitValues });
    if (isDeepStrictEqual(prunedOverride, override)) continue;

    const fields = pickFields(prunedOverride, Object.keys(EMPTY_OVERRIDE));
    await updateVersioned(context.client, 'product_overrides', override.id, { ...fields, writeId });
    await auditChanges(context, resolveStoreProduct(product, override), resolveStoreProduct(product, prunedOverride));
  }
}

async function updateCompanyProduct(context, previousProduct, { clearsUnitValues, ...edit }) {
  const { client, member } = context;
  const fields = { ...edit, ...applyShelfLifeEdit(previousProduct, edit) };
  const { row: product, isApplied } = await updateVersioned(client, 'products', previousProduct.id, fields);
  if (!isApplied) return product;

  if (!canExtendCompanyShelfLives(member.role, product)) requireNoExtension(product, [previousProduct]);
  await auditChanges(context, previousProduct, product);
  await pruneOverrides(context, previousProduct, product, { writeId: edit.writeId, clearsUnitValues });
  if (clearsUnitValues && product.unit !== previousProduct.unit) await deleteProductPrices(client, product.id);
  return product;
}

/** Edits the company's values, or those of the stores of `member` when a store outside their scope stocks it. */
export function updateProduct(dependencies, member, productId, edit) {
  return runProductWrite(dependencies, member, productId, async (context, product) =>
    (await isUsedOutsideScope(context, productId))
      ? updateSharedProduct(context, productId, edit)
      : updateCompanyProduct(context, product, edit),
  );
}

/** Edits one store's own values. `baseVersion` is checked against the product's `storeVersion` there. */
export function updateStoreProduct(dependencies, member, { productId, storeId }, edit) {
  return runProductWrite(dependencies, member, productId, async (context, product) => {
    if (product.deletedAt) throw new NotFoundError(`Product ${productId} is deleted`);
    const [override] = await ensureOverrideRows(context.client, product, [storeId]);
    return saveOverride(context, product, override, edit);
  });
}

export function deleteProduct(dependencies, member, productId, edit) {
  return runProductWrite(dependencies, member, productId, async (context, product) => {
    if (await isUsedOutsideScope(context, productId)) {
      throw new ForbiddenError(`A store out of scope stocks product ${productId}`);
    }
    const { isApplied } = await deleteVersioned(context.client, 'products', productId, {
      ...edit,
      deletedAt: context.now,
    });
    if (isApplied) await insertProductEvent(context, product, 'deleted');
  });
}
