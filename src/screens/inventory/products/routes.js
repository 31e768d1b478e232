import { MANAGER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import ExtendedShelfLivesScreen from './ExtendedShelfLivesScreen';
import ProductFormScreen from './ProductFormScreen';
import ProductsScreen from './ProductsScreen';

export default [
  {
    name: 'Products',
    component: ProductsScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'operations', icon: 'food-variant', labelKey: 'products.title' },
  },
  { name: 'ProductForm', component: ProductFormScreen, roles: MANAGER_ROLES },
  { name: 'ExtendedShelfLives', component: ExtendedShelfLivesScreen, roles: OWNER_ROLES },
];
