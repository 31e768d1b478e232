import { MANAGER_ROLES } from '@prumo/domain/access';
import DeletedStoreFinanceScreen from './DeletedStoreFinanceScreen';
import EntryFormScreen from './entries/EntryFormScreen';

export default [
  { name: 'FinanceEntryForm', component: EntryFormScreen, roles: MANAGER_ROLES },
  // It has no roles, because an owner whose only store is deleted has no active store.
  { name: 'DeletedStoreFinance', component: DeletedStoreFinanceScreen },
];
