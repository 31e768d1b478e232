import { getProductsSource } from '../products/sources';

export default {
  listOfflineSources: (store) => [getProductsSource(store.id)],
};
