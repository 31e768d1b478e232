import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import LabelDetailScreen from './LabelDetailScreen';
import LabelFormScreen from './LabelFormScreen';
import LabelScannerScreen from './LabelScannerScreen';
import PrinterFormScreen from './printers/PrinterFormScreen';
import PrintersScreen from './printers/PrintersScreen';

export default [
  { name: 'LabelForm', component: LabelFormScreen, roles: KITCHEN_ROLES },
  { name: 'LabelDetail', component: LabelDetailScreen, roles: KITCHEN_ROLES },
  { name: 'LabelScanner', component: LabelScannerScreen, roles: KITCHEN_ROLES },
  {
    name: 'Printers',
    component: PrintersScreen,
    roles: KITCHEN_ROLES,
    menu: { section: 'operations', icon: 'printer-outline', labelKey: 'printers.title' },
  },
  { name: 'PrinterForm', component: PrinterFormScreen, roles: MANAGER_ROLES },
];
