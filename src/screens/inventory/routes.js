import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import CountHistoryScreen from './counts/CountHistoryScreen';
import CountScreen from './counts/CountScreen';
import PastCountScreen from './counts/PastCountScreen';
import productRoutes from './products/routes';
import ShoppingHistoryScreen from './shopping/ShoppingHistoryScreen';
import ShoppingLineScreen from './shopping/ShoppingLineScreen';
import ShoppingListScreen from './shopping/ShoppingListScreen';
import PriceFormScreen from './suppliers/PriceFormScreen';
import SupplierFormScreen from './suppliers/SupplierFormScreen';
import SupplierScreen from './suppliers/SupplierScreen';

export default [
  ...productRoutes,
  { name: 'InventoryCount', component: CountScreen, roles: KITCHEN_ROLES },
  { name: 'CountHistory', component: CountHistoryScreen, roles: KITCHEN_ROLES },
  { name: 'PastCount', component: PastCountScreen, roles: KITCHEN_ROLES },
  { name: 'ShoppingHistory', component: ShoppingHistoryScreen, roles: MANAGER_ROLES },
  { name: 'ShoppingList', component: ShoppingListScreen, roles: MANAGER_ROLES },
  { name: 'ShoppingLine', component: ShoppingLineScreen, roles: MANAGER_ROLES },
  { name: 'Supplier', component: SupplierScreen, roles: MANAGER_ROLES },
  { name: 'SupplierForm', component: SupplierFormScreen, roles: MANAGER_ROLES },
  { name: 'PriceForm', component: PriceFormScreen, roles: MANAGER_ROLES },
  // These have no roles, because an owner whose only store is deleted has no active store.
  { name: 'DeletedStoreCounts', component: CountHistoryScreen },
  { name: 'DeletedStoreCount', component: PastCountScreen },
];
