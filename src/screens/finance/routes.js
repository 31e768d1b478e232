import { MANAGER_ROLES } from '@prumo/domain/access';
import DeletedStoreFinanceScreen from './DeletedStoreFinanceScreen';
import EntryFormScreen from './entries/EntryFormScreen';
import InvoiceScreen from './invoices/InvoiceScreen';

export default [
  { name: 'FinanceEntryForm', component: EntryFormScreen, roles: MANAGER_ROLES },
  // These have no roles, because an owner whose only store is deleted has no active store.
  { name: 'DeletedStoreFinance', component: DeletedStoreFinanceScreen },
  { name: 'DeletedStoreEntryForm', component: EntryFormScreen },
  { name: 'DeletedStoreInvoice', component: InvoiceScreen },
];
