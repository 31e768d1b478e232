import { MANAGER_ROLES } from '@prumo/domain/access';
import EntryFormScreen from './entries/EntryFormScreen';

export default [{ name: 'FinanceEntryForm', component: EntryFormScreen, roles: MANAGER_ROLES }];
