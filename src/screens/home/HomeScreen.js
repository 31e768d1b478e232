import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useActiveStore from '../../hooks/useActiveStore';
import RecordsGate from '../../navigation/RecordsGate';
import { selectCheckpoint, selectSyncError } from '../../state/sync/slice';
import { syncRecords } from '../../state/sync/thunks';
import TodayTab from '../checklists/monitoring/TodayTab';
import TasksTab from '../checklists/run/TasksTab';
import FinanceTab from '../finance/FinanceTab';
import InventoryTab from '../inventory/InventoryTab';
import LabelsTab from '../labels/LabelsTab';
import StorePickerScreen from '../stores/StorePickerScreen';
import HomeLayout from './HomeLayout';
import { getActiveTab } from './homeTabs';
import MoreTab from './MoreTab';

const TAB_COMPONENTS = {
  tasks: TasksTab,
  today: TodayTab,
  labels: LabelsTab,
  inventory: InventoryTab,
  finance: FinanceTab,
  more: MoreTab,
};
const START_TAB_NAMES = ['tasks', 'today', 'more'];

/** Shows the tab named by the route parameter `tab`, or the store picker while no store is active. */
export default function HomeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSynced = useSelector((state) => selectCheckpoint(state) !== null);
  const syncError = useSelector((state) => (hasSynced ? null : selectSyncError(state)));
  const store = useActiveStore();

  if (!hasSynced) {
    return (
      <Screen
        title="Prumo"
        headerActions={[
          { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
        ]}
      >
        <ScrollContent>
          <LoadingState error={syncError} onRetry={() => dispatch(syncRecords())} />
        </ScrollContent>
      </Screen>
    );
  }
  if (!store) return <StorePickerScreen />;

  const tabName = getActiveTab(store.role, route.params?.tab).name;
  const Tab = TAB_COMPONENTS[tabName];
  return (
    <RecordsGate storeId={store.id} needsStartRecordsOnly={START_TAB_NAMES.includes(tabName)} Frame={HomeLayout}>
      <Tab key={store.id} />
    </RecordsGate>
  );
}
