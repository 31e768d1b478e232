import { ALL_ROLES } from '@prumo/domain/access';
import UnsentItemsScreen from '../../home/UnsentItemsScreen';
import ChecklistRunScreen from './ChecklistRunScreen';

export default [
  { name: 'ChecklistRun', component: ChecklistRunScreen, roles: ALL_ROLES },
  { name: 'UnsentItems', component: UnsentItemsScreen },
];
