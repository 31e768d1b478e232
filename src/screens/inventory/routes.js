import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import CountScreen from './counts/CountScreen';
import productRoutes from './products/routes';
import ShoppingLineScreen from './shopping/ShoppingLineScreen';
import ShoppingListScreen from './shopping/ShoppingListScreen';
import PriceFormScreen from './suppliers/PriceFormScreen';
import SupplierFormScreen from './suppliers/SupplierFormScreen';
import SupplierScreen from './suppliers/SupplierScreen';

export default [
  ...productRoutes,
  { name: 'InventoryCount', component: CountScreen, roles: KITCHEN_ROLES },
  { name: 'ShoppingList', component: ShoppingListScreen, roles: MANAGER_ROLES },
  { name: 'ShoppingLine', component: ShoppingLineScreen, roles: MANAGER_ROLES },
  { name: 'Supplier', component: SupplierScreen, roles: MANAGER_ROLES },
  { name: 'SupplierForm', component: SupplierFormScreen, roles: MANAGER_ROLES },
  { name: 'PriceForm', component: PriceFormScreen, roles: MANAGER_ROLES },
];
