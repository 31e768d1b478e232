import { FINANCE_READ_ROLES, MANAGER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import CertificatesScreen from './CertificatesScreen';
import CertificateUploadScreen from './CertificateUploadScreen';
import InvoicePayablesScreen from './InvoicePayablesScreen';
import InvoiceScreen from './InvoiceScreen';

export default [
  { name: 'Invoice', component: InvoiceScreen, roles: FINANCE_READ_ROLES },
  { name: 'InvoicePayables', component: InvoicePayablesScreen, roles: MANAGER_ROLES },
  {
    name: 'Certificates',
    component: CertificatesScreen,
    roles: OWNER_ROLES,
    menu: { section: 'company', icon: 'certificate-outline', labelKey: 'certificates.title' },
  },
  { name: 'CertificateUpload', component: CertificateUploadScreen, roles: OWNER_ROLES },
];
