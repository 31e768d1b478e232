import Screen from '../../../../components/Screen';
import SyncBanners from '../../../../components/SyncBanners';
import useList, { LIVE_POLLING } from '../../../../hooks/useList';
import { getDashboardSource } from '../../../../state/monitoring/sources';
import LastUpdateText from './LastUpdateText';
import StoreOverview from './StoreOverview';

export default function StoreRunsScreen({ route }) {
  const { storeId, storeName } = route.params;
  const dashboard = useList(getDashboardSource(storeId), LIVE_POLLING);
  return (
    <Screen title={storeName} subtitle={dashboard.fetchedAt && <LastUpdateText fetchedAt={dashboard.fetchedAt} />}>
      <SyncBanners />
      <StoreOverview storeId={storeId} dashboard={dashboard} />
    </Screen>
  );
}
