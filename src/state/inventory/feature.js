import { isManagerRole } from '@prumo/domain/access';
import { getProductsSource } from '../products/sources';
import { COUNT_UPLOAD_KIND, uploadCount } from './counts';
import { getCountsSource, getShoppingListsSource, getSuppliersSource } from './sources';

export default {
  uploaders: { [COUNT_UPLOAD_KIND]: uploadCount },
  listOfflineSources: (store) => [
    getProductsSource(store.id),
    getCountsSource(store.id),
    ...(isManagerRole(store.role) ? [getShoppingListsSource(store.id), getSuppliersSource(store.companyId)] : []),
  ],
};
