import { sortByName } from '@prumo/domain/input';
import { useMemo } from 'react';
import useList from '../../hooks/useList';
import { getProductsSource } from '../../state/products/sources';

/** Like `useList`, for the products that the store stocks, by name. */
export default function useStockedProducts(storeId) {
  const list = useList(getProductsSource(storeId));
  const records = useMemo(() => sortByName(list.records.filter((product) => product.isStocked)), [list.records]);
  return { ...list, records };
}
