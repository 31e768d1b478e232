import { CHECKLIST_ROLES, KITCHEN_ROLES, MANAGER_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import LabelDetailScreen from './containers/LabelDetailScreen';
import LabelScannerScreen from './containers/LabelScannerScreen';
import RelabelScreen from './containers/RelabelScreen';
import LabelBacklogScreen from './lists/LabelBacklogScreen';
import LabelSearchScreen from './lists/LabelSearchScreen';
import ChosenLabelsScreen from './picker/ChosenLabelsScreen';
import LabelFormScreen from './picker/LabelFormScreen';
import PrinterFormScreen from './printers/PrinterFormScreen';
import PrintersScreen from './printers/PrintersScreen';
import UnlabelledWasteScreen from './waste/UnlabelledWasteScreen';
import WasteFormScreen from './waste/WasteFormScreen';
import WasteReportScreen from './waste/WasteReportScreen';

export default [
  { name: 'LabelForm', component: LabelFormScreen, roles: KITCHEN_ROLES },
  { name: 'ChosenLabels', component: ChosenLabelsScreen, roles: KITCHEN_ROLES },
  { name: 'LabelDetail', component: LabelDetailScreen, roles: CHECKLIST_ROLES },
  { name: 'LabelBacklog', component: LabelBacklogScreen, roles: CHECKLIST_ROLES },
  { name: 'LabelScanner', component: LabelScannerScreen, roles: CHECKLIST_ROLES },
  { name: 'Relabel', component: RelabelScreen, roles: KITCHEN_ROLES },
  {
    name: 'Printers',
    component: PrintersScreen,
    roles: KITCHEN_ROLES,
    menu: { section: 'operations', icon: 'printer-outline', labelKey: 'printers.title' },
  },
  { name: 'PrinterForm', component: PrinterFormScreen, roles: MANAGER_ROLES },
  {
    name: 'LabelSearch',
    component: LabelSearchScreen,
    roles: MONITORING_ROLES,
    menu: { section: 'operations', icon: 'tag-search-outline', labelKey: 'labels.recall.title' },
  },
  {
    name: 'UnlabelledWaste',
    component: UnlabelledWasteScreen,
    roles: KITCHEN_ROLES,
    menu: { section: 'operations', icon: 'trash-can-outline', labelKey: 'waste.unlabelled.title' },
  },
  { name: 'WasteForm', component: WasteFormScreen, roles: KITCHEN_ROLES },
  {
    name: 'WasteReport',
    component: WasteReportScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'operations', icon: 'chart-bar', labelKey: 'waste.report.title' },
  },
];
