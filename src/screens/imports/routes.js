import { MANAGER_ROLES } from '@prumo/domain/access';
import ImportScreen from './ImportScreen';

export default [
  {
    name: 'Import',
    component: ImportScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'company', icon: 'file-table-outline', labelKey: 'imports.title' },
  },
];
