import Screen from '../../../../components/Screen';
import SyncBanners from '../../../../components/SyncBanners';
import useMonitoredStores from '../useMonitoredStores';
import LastUpdateText from './LastUpdateText';
import StoreOverview from './StoreOverview';
import useDashboard from './useDashboard';

export default function StoreRunsScreen({ route }) {
  const { storeId, storeName } = route.params;
  const dashboard = useDashboard(useMonitoredStores().filter((store) => store.id === storeId));
  return (
    <Screen title={storeName} subtitle={dashboard.fetchedAt && <LastUpdateText fetchedAt={dashboard.fetchedAt} />}>
      <SyncBanners />
      <StoreOverview storeId={storeId} dashboard={dashboard} />
    </Screen>
  );
}
