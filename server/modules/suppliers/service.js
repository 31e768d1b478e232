import { MANAGER_ROLES } from '@prumo/domain/access';
import { isDeepStrictEqual } from 'node:util';
import { convertToStorePrices, fillPackSizes, getPriceId, getPriceKey, isSameUnit } from '@prumo/domain/inventory';
import { buildNestedPage } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, recordWrite, updateVersioned } from '../../database/writes.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { listScopeStoreIds, requireWritableStores } from '../../http/scope.js';
import { requireCompanyProducts } from '../products/service.js';
import {
  attachPrices,
  deletePrices,
  findSuppliers,
  listSuppliers,
  replaceSupplierStores,
  upsertPrices,
} from './queries.js';
import { getDefaultStoreIds, listServedStoreIds, requireUnsharedSupplier, restrictSupplierToScope } from './scope.js';

async function readSupplier(client, member, supplierId, { includePrices = false } = {}) {
  const [row] = await findSuppliers(client, [supplierId]);
  const supplier = restrictSupplierToScope(row, member);
  return includePrices ? (await attachPrices(client, [supplier], { storeIds: member.storeIds }))[0] : supplier;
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
async function replacePrices(client, member, supplier, requestedPrices, receivedAt) {
  await requireWritablePrices(client, member, requestedPrices);
  const { prices: storedPrices } = await readSupplier(client, member, supplier.id, { includePrices: true });
  const filledPrices = fillPackSizes(requestedPrices, storedPrices);
  const prices = supplier.isUsedOutsideScope
    ? convertToStorePrices(filledPrices, storedPrices, listServedStoreIds(supplier, member))
    : filledPrices;
  const priceKeys = new Set(prices.map(getPriceKey));
  const removedPrices = storedPrices
    .filter((price) => price.storeId !== null || !supplier.isUsedOutsideScope)
    .filter((price) => !priceKeys.has(getPriceKey(price)));
  await deletePrices(client, supplier, removedPrices);
  await upsertPrices(client, supplier, prices, receivedAt);
}

export async function listScopeSuppliers({ pool }, user, storeIds, query) {
  const findMember = (companyId) => user.memberships.find((membership) => membership.companyId === companyId);
  const scopeStoreIds = listScopeStoreIds(user, MANAGER_ROLES);
  const page = buildNestedPage(await listSuppliers(pool, { storeIds, scopeStoreIds }, query), query.limit);
  const suppliers = page.items.map((supplier) => restrictSupplierToScope(supplier, findMember(supplier.companyId)));
  return { ...page, items: await attachPrices(pool, suppliers, { storeIds: scopeStoreIds }) };
}

export function createSupplier({ pool, clock }, member, body) {
  const { storeIds = getDefaultStoreIds(member), prices, ...fields } = body;
  return runTransaction(pool, async (client) => {
    const { row, isApplied } = await insertOnce(client, 'suppliers', fields);
    if (isApplied) {
      await saveServedStores(client, member, row, storeIds);
      await requireWritablePrices(client, member, prices);
      await upsertPrices(client, row, prices, clock.now());
    }
    return readSupplier(client, member, row.id, { includePrices: true });
  });
}

export function updateSupplier({ pool, clock }, member, supplierId, { prices, ...edit }, responseOptions) {
  return runTransaction(pool, async (client) => {
    const supplier = await lockSupplier(client, member, supplierId);
    const { storeIds = supplier.storeIds, ...fields } = edit;
    const { row, isApplied } = await updateVersioned(client, 'suppliers', supplierId, fields);
    if (isApplied) {
      const hasNewStores = !isDeepStrictEqual(storeIds && [...storeIds].sort(), supplier.storeIds);
      if (hasNewStores || row.name !== supplier.name || row.taxId !== supplier.taxId) requireUnsharedSupplier(supplier);
      if (hasNewStores) await saveServedStores(client, member, supplier, storeIds);
      if (prices) await replacePrices(client, member, supplier, prices, clock.now());
    }
    return readSupplier(client, member, supplierId, responseOptions);
  });
}

function requireCurrentValue(name, baseValue, storedValue = null) {
  if (baseValue !== undefined && baseValue !== storedValue) {
    throw new ConflictError('stale_edit', `${name} is ${baseValue}, but the stored value is ${storedValue}`);
  }
}

function requireCurrentUnit(product, unit) {
  if (!isSameUnit(unit, product.unit)) {
    throw new ConflictError('unit_changed', `unit is ${unit}, but the product's is ${product.unit}`, {
      unit: product.unit,
    });
  }
}

async function writePrice(client, member, supplier, { basePriceCents, basePackSize, unit, ...price }, receivedAt) {
  if (supplier.deletedAt) throw new NotFoundError(`Supplier ${supplier.id} is deleted`);
  if (price.storeId === null) requireUnsharedSupplier(supplier);
  await requireWritablePrices(client, member, [price]);
  if (unit) requireCurrentUnit(await findRow(client, 'products', price.productId), unit);
  const storedPrice = await findRow(client, 'supplier_prices', getPriceId({ supplierId: supplier.id, ...price }));
  requireCurrentValue('basePriceCents', basePriceCents, storedPrice?.priceCents);
  requireCurrentValue('basePackSize', basePackSize, storedPrice?.packSize);

  if (price.priceCents === null) await deletePrices(client, supplier, [price]);
  else await upsertPrices(client, supplier, [{ packSize: storedPrice?.packSize, ...price }], receivedAt);
}

/** Sets one price, or removes it when `priceCents` is null. Only another edit of that same price conflicts with it. */
export function updatePrice({ pool, clock }, member, supplierId, { writeId, ...edit }, responseOptions) {
  return runTransaction(pool, async (client) => {
    const supplier = await lockSupplier(client, member, supplierId);
    const { isReplay } = await recordWrite(client, supplier, writeId);
    if (!isReplay) await writePrice(client, member, supplier, edit, clock.now());
    return readSupplier(client, member, supplierId, responseOptions);
  });
}

export function deleteSupplier({ pool, clock }, member, supplierId, edit) {
  return runTransaction(pool, async (client) => {
    requireUnsharedSupplier(await lockSupplier(client, member, supplierId));
    await deleteVersioned(client, 'suppliers', supplierId, { ...edit, deletedAt: clock.now() });
  });
}
