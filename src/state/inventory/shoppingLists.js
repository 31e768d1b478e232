import { updateShoppingListSchema } from '@prumo/domain/inventory';
import { saveRecord } from '../legacy';
import { getShoppingListsSource } from './sources';

/** Queues new `lines` or a new `status` for `list`. A line with a `qty` of 0 is removed. */
export function saveShoppingList(list, { status = 'open', lines = list.lines }, weekLabel) {
  const keptLines = lines.filter((line) => line.qty > 0);
  const referencedIds = keptLines.flatMap((line) => [line.productId, line.supplierId]).filter(Boolean);
  return saveRecord({
    collectionPath: '/shopping-lists',
    source: getShoppingListsSource(list.storeId),
    previousRecord: list,
    fields: updateShoppingListSchema.parse({ status, lines: keptLines }),
    localFields: { lines: keptLines },
    dependsOn: [...new Set(referencedIds)],
    summary: { labelKey: 'uploads.shoppingList', name: weekLabel },
  });
}
