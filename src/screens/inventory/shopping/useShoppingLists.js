import { assignSuppliers, isServingStore } from '@prumo/domain/inventory';
import { useMemo } from 'react';
import useList from '../../../hooks/useList';
import { getShoppingListsSource, getSuppliersSource } from '../../../state/inventory/sources';

/**
 * Like `useList`, for the store's shopping lists, and with its `suppliers`.
 * Open lists are priced on the phone, so that a price changed offline applies at once.
 */
export default function useShoppingLists({ id: storeId, companyId }) {
  const lists = useList(getShoppingListsSource(storeId));
  const supplierList = useList(getSuppliersSource(companyId));
  const { records: suppliers, fetchedAt: suppliersFetchedAt } = supplierList;
  const records = useMemo(
    () =>
      lists.records.map((list) =>
        list.status === 'open' && suppliersFetchedAt
          ? { ...list, lines: assignSuppliers(list.lines, suppliers, storeId) }
          : list,
      ),
    [lists.records, suppliers, suppliersFetchedAt, storeId],
  );

  return {
    ...lists,
    records,
    suppliers: suppliers.filter((supplier) => isServingStore(supplier, storeId)),
    refresh: () => Promise.all([lists.refresh(), supplierList.refresh()]),
  };
}
