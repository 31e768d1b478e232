import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { getCountKey, getLineChoices, groupLinesBySupplier } from '@prumo/domain/inventory';
import { buildCount, createProduct, createSupplier } from '../../../../dev/demo/inventory';
import { addCountLines, reopenCount, submitCount } from '../../../../src/state/inventory/countOperations';
import { selectCount, selectPricedList, selectSuppliers } from '../../../../src/state/inventory/selectors';
import { cancelOrder, orderLines, saveShoppingLine } from '../../../../src/state/inventory/shoppingLists';
import { deleteSupplier, savePrices, saveSupplier } from '../../../../src/state/inventory/suppliers';
import { selectStockedProducts } from '../../../../src/state/products/selectors';
import expectDeleted from './expectDeleted';

const getWeek = (store) => ({ storeId: store.id, weekStart: '2026-03-02' });
const drawProduct = ({ getState, store, drawItem }) => drawItem(selectStockedProducts(getState(), store.id));
const findCount = ({ getState, store }) => selectCount(getState(), getCountKey(getWeek(store)));

function drawList({ getState, store, drawItem, listRecords }) {
  return selectPricedList(getState(), store.id, drawItem(listRecords('shoppingList'))?.id);
}

async function createData({ owner, company, store, otherStore }) {
  const products = await Promise.all(['Alho', 'Cebola', 'Sal'].map((name) => createProduct(owner, company, { name })));
  await createSupplier(owner, company, { prices: [{ productId: products[0].id, priceCents: 100 }] });
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
  for (const countedStore of [store, otherStore]) {
    await owner.post('/inventory-counts', buildCount(countedStore, lines, { weekStart: '2026-02-23' }));
  }
}

async function enterQuantity(context) {
  const { dispatch, store, adapters, drawInteger } = context;
  const product = drawProduct(context);
  if (!product) return undefined;
  const quantity = {
    productId: product.id,
    unit: product.unit,
    qty: drawInteger(10),
    countedAt: adapters.clock.now().toISOString(),
  };
  const [{ payload }] = await dispatch(addCountLines(getWeek(store), [quantity]));
  return {
    storedSql: 'SELECT FROM count_lines WHERE id = $1 AND qty = $2',
    values: [payload.lines[0].id, quantity.qty],
  };
}

async function submitDraftCount(context) {
  if (findCount(context)?.status !== 'submitted') await context.dispatch(submitCount(getWeek(context.store)));
}

async function reopenSubmittedCount(context) {
  const count = findCount(context);
  if (count?.status === 'submitted') await context.dispatch(reopenCount(count));
}

async function editShoppingLine(context) {
  const list = drawList(context);
  const product = drawProduct(context);
  if (!list || !product) return;
  const base = getLineChoices(list.lines.find(({ productId }) => productId === product.id));
  const choices = { qty: context.drawInteger(10), supplierId: null };
  await context.dispatch(saveShoppingLine(list, product, { base, choices }));
}

/** Draws `{list, group}` from the supplier groups of the store's lists that have `isOrdered`. */
function drawOrder({ getState, store, drawItem, listRecords }, { isOrdered }) {
  const orders = listRecords('shoppingList')
    .map(({ id }) => selectPricedList(getState(), store.id, id))
    .flatMap((list) => groupLinesBySupplier(list.lines).map((group) => ({ list, group })));
  return drawItem(orders.filter(({ group }) => group.isOrdered === isOrdered));
}

async function sendOrder(context) {
  const order = drawOrder(context, { isOrdered: false });
  if (order) await context.dispatch(orderLines(order.list, order.group.lines, {}));
}

async function cancelSentOrder(context) {
  const order = drawOrder(context, { isOrdered: true });
  if (order) await context.dispatch(cancelOrder(order.list, order.group, {}));
}

async function addSupplier({ dispatch, store, marker }) {
  const id = await dispatch(saveSupplier(null, { companyId: store.companyId, name: marker, storeIds: [store.id] }));
  return { storedSql: 'SELECT FROM suppliers WHERE id = $1', values: [id] };
}

async function renameSupplier({ dispatch, listRecords, openRecord, marker }) {
  const supplier = openRecord(listRecords('supplier'));
  if (!supplier) return undefined;
  await dispatch(saveSupplier(supplier, { companyId: supplier.companyId, name: marker, storeIds: supplier.storeIds }));
  return { previousMarker: supplier.name };
}

async function removeSupplier({ dispatch, listRecords, openRecord }) {
  const supplier = openRecord(listRecords('supplier'));
  if (!supplier) return undefined;
  await dispatch(deleteSupplier(supplier));
  return expectDeleted('suppliers', supplier.id);
}

async function editPrices(context) {
  const { dispatch, getState, store, drawItem, drawInteger } = context;
  const supplier = drawItem(selectSuppliers(getState(), store.id));
  const product = drawProduct(context);
  const values = { defaultPriceCents: 100, storePriceCents: 1 + drawInteger(200), packSize: drawItem([null, 5]) };
  if (supplier && product) await dispatch(savePrices({ supplier, product, storeId: store.id }, values));
}

export default {
  createData,
  commands: [
    { type: 'inventoryCount/addLines', roles: KITCHEN_ROLES, run: enterQuantity },
    { type: 'inventoryCount/submit', roles: KITCHEN_ROLES, run: submitDraftCount },
    { type: 'shoppingList/saveLine', roles: MANAGER_ROLES, run: editShoppingLine },
    { type: 'shoppingList/order', roles: MANAGER_ROLES, run: sendOrder },
    { type: 'shoppingList/cancelOrder', roles: MANAGER_ROLES, run: cancelSentOrder },
    { type: 'inventoryCount/reopen', roles: MANAGER_ROLES, run: reopenSubmittedCount },
    { type: 'supplier/save', roles: MANAGER_ROLES, run: addSupplier },
    { type: 'supplier/save', roles: MANAGER_ROLES, run: renameSupplier },
    { type: 'supplierPrice/save', roles: MANAGER_ROLES, run: editPrices },
    { type: 'supplier/delete', roles: MANAGER_ROLES, run: removeSupplier },
  ],
};
