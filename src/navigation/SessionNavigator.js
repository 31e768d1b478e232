import useActiveStore from '../hooks/useActiveStore';
import HomeScreen from '../screens/home/HomeScreen';
import NotificationHandler from '../screens/notifications/NotificationHandler';
import listFeatureRoutes from './listFeatureRoutes';
import RouteStack from './RouteStack';
import StoreGuard from './StoreGuard';

const HOME_ROUTE = { name: 'Home', component: HomeScreen };

export default function SessionNavigator() {
  const store = useActiveStore();
  // A store-bound screen closes when the active store changes, so a form never saves into another store.
  const routes = listFeatureRoutes(store?.role).map((route) =>
    route.roles
      ? {
          ...route,
          navigationKey: store.id,
          layout: ({ children }) => (
            <StoreGuard storeId={store.id} roles={route.roles}>
              {children}
            </StoreGuard>
          ),
        }
      : route,
  );
  return (
    <RouteStack routes={[HOME_ROUTE, ...routes]}>
      <NotificationHandler />
    </RouteStack>
  );
}
