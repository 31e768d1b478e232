import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useActiveStore from '../../hooks/useActiveStore';
import { selectIsScopeKnown, selectScopeError } from '../../state/scope/selectors';
import { refreshScope } from '../../state/scope/thunks';
import TodayTab from '../checklists/monitoring/TodayTab';
import TasksTab from '../checklists/run/TasksTab';
import FinanceTab from '../finance/FinanceTab';
import InventoryTab from '../inventory/InventoryTab';
import LabelsTab from '../labels/LabelsTab';
import StorePickerScreen from '../stores/StorePickerScreen';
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

/** Shows the tab named by the route parameter `tab`, or the store picker while no store is active. */
export default function HomeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isScopeKnown = useSelector(selectIsScopeKnown);
  const scopeError = useSelector((state) => (isScopeKnown ? null : selectScopeError(state)));
  const store = useActiveStore();

  if (!isScopeKnown) {
    return (
      <Screen
        title="Prumo"
        headerActions={[
          { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
        ]}
      >
        <ScrollContent>
          <LoadingState error={scopeError} onRetry={() => dispatch(refreshScope())} />
        </ScrollContent>
      </Screen>
    );
  }
  if (!store) return <StorePickerScreen />;

  const Tab = TAB_COMPONENTS[getActiveTab(store.role, route.params?.tab).name];
  return <Tab key={store.id} />;
}
