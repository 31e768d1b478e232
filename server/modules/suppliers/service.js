import { isDeepStrictEqual } from 'node:util';
import { convertToStorePrices, findPriceCents, getPriceKey } from '@prumo/domain/inventory';
import { runTransaction } from '../../database/pool.js';
import { lockRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, recordWrite, updateVersioned } from '../../database/writes.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { requireCompanyProducts } from '../products/service.js';
import { deletePrices, findSupplier, listSuppliers, replaceSupplierStores, upsertPrices } from './queries.js';
import { listServedStoreIds, requireUnsharedSupplier, restrictSupplierToScope } from './scope.js';

async function readSupplier(client, member, supplierId) {
  return restrictSupplierToScope(await findSupplier(client, supplierId), member);
}

async function lockSupplier(client, member, supplierId) {
  await lockRow(client, 'suppliers', supplierId);
  return readSupplier(client, member, supplierId);
}

async function requireWritablePrices(client, member, prices) {
  const storeIds = prices.flatMap((price) => price.storeId ?? []);
  const productIds = prices.map((price) => price.productId);
  requireWritableStores(member, storeIds);
  await requireCompanyProducts(client, member.companyId, productIds);
}

async function saveServedStores(client, member, supplier, storeIds) {
  if (storeIds === null && member.role !== 'owner') throw new ForbiddenError('storeIds null requires role owner');
  requireWritableStores(member, storeIds ?? []);
  await replaceSupplierStores(client, supplier, storeIds);
}

/** Replaces the prices that `member` may change. On a shared supplier those are their stores' own prices. */
async function replacePrices(client, member, supplier, requestedPrices, updatedAt) {
  await requireWritablePrices(client, member, requestedPrices);
  const prices = supplier.isUsedOutsideScope
    ? convertToStorePrices(requestedPrices, supplier.prices, listServedStoreIds(supplier, member))
    : requestedPrices;
  const priceKeys = new Set(prices.map(getPriceKey));
  const removedPrices = supplier.prices
    .filter((price) => price.storeId !== null || !supplier.isUsedOutsideScope)
    .filter((price) => !priceKeys.has(getPriceKey(price)));
  await deletePrices(client, supplier, removedPrices);
  await upsertPrices(client, supplier, prices, updatedAt);
}

export async function listScopeSuppliers({ pool }, user, storeIds, page) {
  const findMember = (companyId) => user.memberships.find((membership) => membership.companyId === companyId);
  const suppliers = await listSuppliers(pool, storeIds, page);
  return suppliers.map((supplier) => restrictSupplierToScope(supplier, findMember(supplier.companyId)));
}

export function createSupplier({ pool, clock }, member, body) {
  const scopeStoreIds = member.role === 'owner' ? null : member.storeIds;
  const { storeIds = scopeStoreIds, prices, ...fields } = body;
  return runTransaction(pool, async (client) => {
    const { row, isApplied } = await insertOnce(client, 'suppliers', fields);
    if (isApplied) {
      await saveServedStores(client, member, row, storeIds);
      await requireWritablePrices(client, member, prices);
      await upsertPrices(client, row, prices, clock.now());
    }
    return readSupplier(client, member, row.id);
  });
}

export function updateSupplier({ pool, clock }, member, supplierId, { prices, ...edit }) {
  return runTransaction(pool, async (client) => {
    const supplier = await lockSupplier(client, member, supplierId);
    const { name, taxId, storeIds, writeId, baseVersion } = { ...supplier, ...edit };
    const { isApplied } = await updateVersioned(client, 'suppliers', supplierId, { name, taxId, writeId, baseVersion });
    if (!isApplied) return supplier;

    const hasNewStores = !isDeepStrictEqual(storeIds && [...storeIds].sort(), supplier.storeIds);
    if (hasNewStores || name !== supplier.name || taxId !== supplier.taxId) requireUnsharedSupplier(supplier);
    if (hasNewStores) await saveServedStores(client, member, supplier, storeIds);
    if (prices) await replacePrices(client, member, supplier, prices, clock.now());
    return readSupplier(client, member, supplierId);
  });
}

/** Sets one price, or removes it when `priceCents` is null. Only another edit of that same price conflicts with it. */
export function updatePrice({ pool, clock }, member, supplierId, { writeId, basePriceCents, ...price }) {
  return runTransaction(pool, async (client) => {
    const supplier = await lockSupplier(client, member, supplierId);
    const { isReplay } = await recordWrite(client, supplier, writeId);
    if (isReplay) return supplier;

    if (supplier.deletedAt) throw new NotFoundError(`Supplier ${supplierId} is deleted`);
    if (price.storeId === null) requireUnsharedSupplier(supplier);
    await requireWritablePrices(client, member, [price]);
    const storedCents = findPriceCents(supplier, price);
    if (basePriceCents !== undefined && basePriceCents !== storedCents) {
      throw new ConflictError('stale_edit', `basePriceCents is ${basePriceCents}, but the price is ${storedCents}`);
    }

    if (price.priceCents === null) await deletePrices(client, supplier, [price]);
    else await upsertPrices(client, supplier, [price], clock.now());
    return readSupplier(client, member, supplierId);
  });
}

export function deleteSupplier({ pool, clock }, member, supplierId, edit) {
  return runTransaction(pool, async (client) => {
    requireUnsharedSupplier(await lockSupplier(client, member, supplierId));
    await deleteVersioned(client, 'suppliers', supplierId, { ...edit, deletedAt: clock.now() });
  });
}
