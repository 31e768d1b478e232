import { useDispatch } from 'react-redux';
import Screen from '../components/Screen';
import useActiveStore from '../hooks/useActiveStore';
import HomeScreen from '../screens/home/HomeScreen';
import NotificationHandler from '../screens/notifications/NotificationHandler';
import { refreshRequested } from '../state/sync/slice';
import listFeatureRoutes from './listFeatureRoutes';
import RecordsGate from './RecordsGate';
import RouteStack from './RouteStack';
import StoreGuard from './StoreGuard';

const HOME_ROUTE = { name: 'Home', component: HomeScreen };

function LoadingFrame({ children }) {
  return <Screen title="Prumo">{children}</Screen>;
}

/** A store-bound screen closes when the active store changes, so a form never saves into another store. */
function bindRouteToStore(route, storeId) {
  const renderStoreLayout = ({ children }) => (
    <StoreGuard storeId={storeId} roles={route.roles}>
      <RecordsGate storeId={storeId} Frame={LoadingFrame}>
        {children}
      </RecordsGate>
    </StoreGuard>
  );
  return { ...route, navigationKey: storeId, layout: renderStoreLayout };
}

const renderUnboundLayout = ({ children }) => <RecordsGate Frame={LoadingFrame}>{children}</RecordsGate>;

export default function SessionNavigator() {
  const dispatch = useDispatch();
  const store = useActiveStore();
  const routes = listFeatureRoutes(store?.role).map((route) =>
    route.roles ? bindRouteToStore(route, store.id) : { ...route, layout: renderUnboundLayout },
  );
  return (
    <RouteStack routes={[HOME_ROUTE, ...routes]} onScreenChange={() => dispatch(refreshRequested())}>
      <NotificationHandler />
    </RouteStack>
  );
}
