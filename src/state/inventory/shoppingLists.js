import { isManagerRole } from '@prumo/domain/access';
import { pickFields } from '@prumo/domain/collections';
import { getLineChoices, getShoppingLineId } from '@prumo/domain/inventory';
import defineOperation from '../queue/defineOperation';
import { enqueueOperations } from '../queue/thunks';

const ORDER_FIELD_NAMES = ['productId', 'qty', 'unit', 'supplierId', 'isSupplierManual', 'unitPriceCents', 'packSize'];
const OPEN_LINE_FIELDS = { isOrdered: false, orderedAt: null };

const listReferencedIds = (lines) =>
  [...new Set(lines.flatMap((line) => [line.productId, line.supplierId]))].filter(Boolean);

// The payload's `id` is the list's, so the operations of one list are sent in order.
const SHARED_FIELDS = {
  describeOperation: ({ storeId, weekLabel }) => ({ labelKey: 'uploads.shoppingList', name: weekLabel, storeId }),
  isVisibleTo: (payload, member) => isManagerRole(member.role),
};

export const buildSaveLineOperation = defineOperation({
  ...SHARED_FIELDS,
  type: 'shoppingList/saveLine',
  listDependencyIds: ({ line }) => listReferencedIds([line]),
  buildRequests: ({ id: writeId, payload: { id, line, base } }) => [
    { method: 'PUT', path: `/shopping-lists/${id}/lines`, body: { ...line, base, writeId } },
  ],
  applyOperation(records, { payload: { id: listId, line } }) {
    const id = getShoppingLineId(listId, line.productId);
    if (records.get('shoppingLine', id)?.isOrdered) return;
    if (line.qty === 0) records.delete('shoppingLine', id);
    else
      records.put('shoppingLine', {
        ...line,
        ...OPEN_LINE_FIELDS,
        id,
        listId,
        isSupplierManual: line.supplierId !== null,
      });
  },
  supersedesOperation: ({ line }, failedOperation) => failedOperation.payload.line?.productId === line.productId,
  describeConflict({ payload, error }, { getRecord, t, formatters }) {
    if (error.code !== 'stale_edit') return null;
    const { id, line, productName } = payload;
    const base = getLineChoices(getRecord('shoppingLine', getShoppingLineId(id, line.productId)));
    const describeChoices = ({ qty, supplierId }) =>
      `${formatters.formatReading(qty, line.unit)} · ${getRecord('supplier', supplierId)?.name ?? t('shopping.bestPrice')}`;
    const row = { label: productName, ownText: describeChoices(line), storedText: describeChoices(base) };
    return { rows: [row], payload: { ...payload, base } };
  },
});

export const buildOrderOperation = defineOperation({
  ...SHARED_FIELDS,
  type: 'shoppingList/order',
  listDependencyIds: ({ lines }) => listReferencedIds(lines),
  buildRequests({ id: writeId, createdAt: orderedAt, payload }) {
    const lines = payload.lines.map((line) => pickFields(line, ORDER_FIELD_NAMES));
    const body = { lines, orderedAt, closesList: payload.closesList, writeId };
    return [{ method: 'POST', path: `/shopping-lists/${payload.id}/orders`, body }];
  },
  applyOperation(records, { createdAt: orderedAt, payload: { id: listId, lines, closesList } }) {
    for (const line of lines) {
      const id = getShoppingLineId(listId, line.productId);
      if (!records.get('shoppingLine', id)?.isOrdered) {
        records.put('shoppingLine', { ...line, id, listId, isOrdered: true, orderedAt });
      }
    }
    if (closesList) records.update('shoppingList', listId, { status: 'ordered' });
  },
});

export const buildCancelOrderOperation = defineOperation({
  ...SHARED_FIELDS,
  type: 'shoppingList/cancelOrder',
  buildRequests: ({ id: writeId, payload: { id, productIds, orderedAt } }) => [
    { method: 'POST', path: `/shopping-lists/${id}/orders/cancel`, body: { productIds, orderedAt, writeId } },
  ],
  applyOperation(records, { payload: { id: listId, productIds, orderedAt } }) {
    for (const id of productIds.map((productId) => getShoppingLineId(listId, productId))) {
      if (records.get('shoppingLine', id)?.orderedAt === orderedAt)
        records.update('shoppingLine', id, OPEN_LINE_FIELDS);
    }
  },
});

/** Queues changing the line of `product` from `base` to `choices`, both as `getLineChoices` returns them. */
export function saveShoppingLine({ id, storeId }, product, { choices, base, weekLabel }) {
  const line = { productId: product.id, unit: product.unit, ...choices };
  return enqueueOperations([buildSaveLineOperation({ id, storeId, weekLabel, productName: product.name, line, base })]);
}

/** Queues `lines` as ordered, with the quantities, suppliers and prices that they have now. */
export function orderLines({ id, storeId }, lines, { closesList = false, weekLabel }) {
  return enqueueOperations([buildOrderOperation({ id, storeId, weekLabel, lines, closesList })]);
}

/** Queues undoing the order `group`, from `groupLinesBySupplier`. */
export function cancelOrder({ id, storeId }, { lines, orderedAt }, { weekLabel }) {
  const productIds = lines.map((line) => line.productId);
  return enqueueOperations([buildCancelOrderOperation({ id, storeId, weekLabel, productIds, orderedAt })]);
}
