import ActionsScreen from '../../checklists/correctiveActions/ActionsScreen';
import DocumentsScreen from '../../documents/DocumentsScreen';
import WasteReportScreen from '../../labels/waste/WasteReportScreen';
import DeletedStoreLabelsScreen from './DeletedStoreLabelsScreen';
import DeletedStoreListScreen from './DeletedStoreListScreen';
import DeletedStoreListsScreen from './DeletedStoreListsScreen';

// Each takes the route parameter `store`. None has `roles`, because an owner also opens them while no store is active.
export default [
  { name: 'DeletedStoreLabels', component: DeletedStoreLabelsScreen },
  { name: 'DeletedStoreWaste', component: WasteReportScreen },
  { name: 'DeletedStoreLists', component: DeletedStoreListsScreen },
  { name: 'DeletedStoreList', component: DeletedStoreListScreen },
  { name: 'DeletedStoreActions', component: ActionsScreen },
  { name: 'DeletedStoreDocuments', component: DocumentsScreen },
];
