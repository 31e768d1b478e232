import { CHECKLIST_ROLES } from '@prumo/domain/access';
import DocumentFormScreen from './DocumentFormScreen';
import DocumentPhotoScreen from './DocumentPhotoScreen';
import DocumentsScreen from './DocumentsScreen';

export default [
  {
    name: 'Documents',
    component: DocumentsScreen,
    roles: CHECKLIST_ROLES,
    menu: { section: 'operations', icon: 'file-certificate-outline', labelKey: 'documents.title' },
  },
  // The dashboard opens the documents of any store, so these do not depend on the role in the active one.
  { name: 'DocumentForm', component: DocumentFormScreen },
  { name: 'DocumentPhoto', component: DocumentPhotoScreen },
];
