import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChipRow from '../../../components/ChipRow';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectShowsAllStores } from '../../../state/scope/selectors';
import { findShownStore } from '../../../utils/storeFilters';
import HomeLayout from '../../home/HomeLayout';
import SetupCard from '../../stores/setup/SetupCard';
import TaskList from '../run/TaskList';
import AllStoresOverview from './dashboard/AllStoresOverview';
import LastUpdateText from './dashboard/LastUpdateText';
import StoreOverview from './dashboard/StoreOverview';
import useDashboard from './dashboard/useDashboard';
import useMonitoredStores from './useMonitoredStores';

const VIEWS = ['stores', 'tasks', 'history'];

/** Shows the user's only store or their chosen one, or else all stores. `view: 'tasks'` shows My tasks. */
export default function TodayTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view = 'stores' } = useRoute().params ?? {};
  const stores = useMonitoredStores();
  const activeStore = useActiveStore();
  const showsAllStores = useSelector(selectShowsAllStores) ?? true;
  const store = findShownStore(stores, showsAllStores ? null : activeStore.id);
  const showsTasks = view === 'tasks';
  const dashboard = useDashboard(store ? [store] : stores);

  function selectView(nextView) {
    if (nextView === 'history') navigation.navigate('History', { store });
    else navigation.setParams({ view: nextView });
  }

  const options = VIEWS.map((value) => ({ value, label: t(`dashboard.views.${value}`) }));
  const toolbar = <ChipRow options={options} value={view} onChange={selectView} />;

  if (showsTasks) {
    return (
      <HomeLayout toolbar={toolbar}>
        <TaskList />
      </HomeLayout>
    );
  }
  return (
    <HomeLayout
      title={store?.name ?? t('common.allStores')}
      subtitle={dashboard.fetchedAt && <LastUpdateText fetchedAt={dashboard.fetchedAt} />}
      toolbar={toolbar}
    >
      {store ? (
        <StoreOverview storeId={store.id} dashboard={dashboard} setupCard={<SetupCard />} />
      ) : (
        <AllStoresOverview dashboard={dashboard} setupCard={<SetupCard />} />
      )}
    </HomeLayout>
  );
}
