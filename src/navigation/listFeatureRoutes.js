// A route is `{name, component, roles?, menu?}`. With `roles`, it exists only while the user has one of them in the
// active store. With `menu: {section, icon, labelKey}`, the More tab lists it under operations, company or account.
import { accountRoutes } from '../screens/auth/routes';
import correctiveActionRoutes from '../screens/checklists/correctiveActions/routes';
import monitoringRoutes from '../screens/checklists/monitoring/routes';
import planningRoutes from '../screens/checklists/planning/routes';
import runRoutes from '../screens/checklists/run/routes';
import documentRoutes from '../screens/documents/routes';
import invoiceRoutes from '../screens/finance/invoices/routes';
import financeRoutes from '../screens/finance/routes';
import homeRoutes from '../screens/home/routes';
import importRoutes from '../screens/imports/routes';
import inventoryRoutes from '../screens/inventory/routes';
import labelRoutes from '../screens/labels/routes';
import notificationRoutes from '../screens/notifications/routes';
import settingsRoutes from '../screens/settings/routes';
import storeRoutes from '../screens/stores/routes';

const FEATURE_ROUTES = [
  ...homeRoutes,
  ...runRoutes,
  ...planningRoutes,
  ...correctiveActionRoutes,
  ...monitoringRoutes,
  ...documentRoutes,
  ...inventoryRoutes,
  ...labelRoutes,
  ...financeRoutes,
  ...storeRoutes,
  ...importRoutes,
  ...invoiceRoutes,
  ...notificationRoutes,
  ...accountRoutes,
  ...settingsRoutes,
];

/** Lists the routes that exist for `role`, which is undefined while no store is active. */
export default function listFeatureRoutes(role) {
  return FEATURE_ROUTES.filter((route) => !route.roles || route.roles.includes(role));
}
