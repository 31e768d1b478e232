import { MONITORING_ROLES } from '@prumo/domain/access';
import ActionNoteScreen from './ActionNoteScreen';
import ActionScreen from './ActionScreen';
import ActionsScreen from './ActionsScreen';
import AssignActionScreen from './AssignActionScreen';

export default [
  {
    name: 'CorrectiveActions',
    component: ActionsScreen,
    roles: MONITORING_ROLES,
    menu: { section: 'operations', icon: 'wrench-outline', labelKey: 'actions.title' },
  },
  // The dashboard opens an action of any store, so these do not depend on the role in the active one.
  { name: 'CorrectiveAction', component: ActionScreen },
  { name: 'AssignAction', component: AssignActionScreen },
  { name: 'ActionNote', component: ActionNoteScreen },
];
