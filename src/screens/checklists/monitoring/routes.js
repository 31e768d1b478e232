import { MANAGER_ROLES } from '@prumo/domain/access';
import AlertsScreen from './alerts/AlertsScreen';
import ResolveAlertScreen from './alerts/ResolveAlertScreen';
import StoreRunsScreen from './dashboard/StoreRunsScreen';
import RunDetailScreen from './detail/RunDetailScreen';

const buildMenuRoute = (name, component, icon, labelKey) => ({
  name,
  component,
  roles: MANAGER_ROLES,
  menu: { section: 'operations', icon, labelKey },
});

export default [
  buildMenuRoute('Alerts', AlertsScreen, 'alert-outline', 'alerts.title'),
  { name: 'StoreRuns', component: StoreRunsScreen, roles: MANAGER_ROLES },
  // A notification opens a run of any store, so these do not depend on the role in the active one.
  { name: 'RunDetail', component: RunDetailScreen },
  { name: 'ResolveAlert', component: ResolveAlertScreen },
];
