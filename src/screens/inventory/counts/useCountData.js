import useList from '../../../hooks/useList';
import { getCountsSource } from '../../../state/inventory/sources';
import useStockedProducts from '../useStockedProducts';

/** Returns the store's recent `counts`, and its stocked products as a `productList` that refreshes both. */
export default function useCountData(storeId) {
  const products = useStockedProducts(storeId);
  const counts = useList(getCountsSource(storeId));
  return {
    counts: counts.records,
    productList: {
      ...products,
      // Counting needs only the products, so counts that failed to load do not block it.
      hasData: products.hasData && (counts.hasData || counts.error !== null),
      error: products.error ?? counts.error,
      refresh: () => Promise.all([products.refresh(), counts.refresh()]),
    },
  };
}
