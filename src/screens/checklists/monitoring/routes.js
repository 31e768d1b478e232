import { MONITORING_ROLES } from '@prumo/domain/access';
import AlertsScreen from './alerts/AlertsScreen';
import ResolveAlertScreen from './alerts/ResolveAlertScreen';
import ExcuseRunScreen from './changes/ExcuseRunScreen';
import ExtendRunScreen from './changes/ExtendRunScreen';
import ReassignRunScreen from './changes/ReassignRunScreen';
import ComparisonScreen from './comparison/ComparisonScreen';
import StoreRunsScreen from './dashboard/StoreRunsScreen';
import AnswerMapScreen from './detail/AnswerMapScreen';
import PhotoScreen from './detail/PhotoScreen';
import RunDetailScreen from './detail/RunDetailScreen';
import HistoryScreen from './history/HistoryScreen';
import ReadingsScreen from './readings/ReadingsScreen';
import InspectionReportScreen from './report/InspectionReportScreen';
import ScoresScreen from './scores/ScoresScreen';

const buildMenuRoute = (name, component, icon, labelKey) => ({
  name,
  component,
  roles: MONITORING_ROLES,
  menu: { section: 'operations', icon, labelKey },
});

export default [
  buildMenuRoute('Alerts', AlertsScreen, 'alert-outline', 'alerts.title'),
  buildMenuRoute('History', HistoryScreen, 'history', 'history.title'),
  buildMenuRoute('Comparison', ComparisonScreen, 'poll', 'comparison.title'),
  buildMenuRoute('InspectionReport', InspectionReportScreen, 'file-export-outline', 'inspection.title'),
  { name: 'StoreRuns', component: StoreRunsScreen, roles: MONITORING_ROLES },
  // A notification opens a run of any store, so these do not depend on the role in the active one.
  { name: 'RunDetail', component: RunDetailScreen },
  { name: 'ExcuseRun', component: ExcuseRunScreen },
  { name: 'ExtendRun', component: ExtendRunScreen },
  { name: 'ReassignRun', component: ReassignRunScreen },
  { name: 'Photo', component: PhotoScreen },
  { name: 'AnswerMap', component: AnswerMapScreen },
  { name: 'Scores', component: ScoresScreen },
  { name: 'Readings', component: ReadingsScreen },
  { name: 'ResolveAlert', component: ResolveAlertScreen },
  // An owner also opens a deleted store while no store is active.
  { name: 'DeletedStoreHistory', component: HistoryScreen },
  { name: 'DeletedStoreReport', component: InspectionReportScreen },
];
