import { CHECKLIST_ROLES } from '@prumo/domain/access';
import ChecklistRunScreen from './ChecklistRunScreen';

export default [{ name: 'ChecklistRun', component: ChecklistRunScreen, roles: CHECKLIST_ROLES }];
