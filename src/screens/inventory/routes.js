import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import CountScreen from './counts/CountScreen';
import ProductFormScreen from './products/ProductFormScreen';
import ProductsScreen from './products/ProductsScreen';
import ShoppingLineScreen from './shopping/ShoppingLineScreen';
import ShoppingListScreen from './shopping/ShoppingListScreen';
import PriceFormScreen from './suppliers/PriceFormScreen';
import SupplierFormScreen from './suppliers/SupplierFormScreen';
import SupplierScreen from './suppliers/SupplierScreen';

export default [
  {
    name: 'Products',
    component: ProductsScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'operations', icon: 'food-variant', labelKey: 'products.title' },
  },
  { name: 'ProductForm', component: ProductFormScreen, roles: MANAGER_ROLES },
  { name: 'InventoryCount', component: CountScreen, roles: KITCHEN_ROLES },
  { name: 'ShoppingList', component: ShoppingListScreen, roles: MANAGER_ROLES },
  { name: 'ShoppingLine', component: ShoppingLineScreen, roles: MANAGER_ROLES },
  { name: 'Supplier', component: SupplierScreen, roles: MANAGER_ROLES },
  { name: 'SupplierForm', component: SupplierFormScreen, roles: MANAGER_ROLES },
  { name: 'PriceForm', component: PriceFormScreen, roles: MANAGER_ROLES },
];
