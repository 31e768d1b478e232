import { groupLinesBySupplier } from '@prumo/domain/inventory';

/** Returns the CardList items of a shopping list: each supplier's `{group}`, followed by a `{line}` per product. */
export default function buildListItems(lines) {
  return groupLinesBySupplier(lines).flatMap((group) => [
    { id: group.id, group },
    ...group.lines.map((line) => ({ id: line.productId, line })),
  ]);
}
