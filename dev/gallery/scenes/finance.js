import { pressControls } from '../../../tests/support/preview.js';
import { buildInvoiceFields, buildInvoiceXml } from '../../fakes/invoiceXml.js';
import { buildScenes, createFillStep, openHome, openMoreTab, switchToPortuguese } from '../steps.js';

const OPEN_FINANCE = [openHome, 'Finance'];
const OPEN_INVOICES = [...OPEN_FINANCE, 'Invoices'];
const OPEN_CERTIFICATES = [openMoreTab, 'NF-e certificate'];

const UNKNOWN_RECIPIENT_INVOICE = buildInvoiceFields({
  number: 123456789,
  recipientTaxId: '98765432000198',
  issuedAt: '2026-03-19T09:30:00-03:00',
  total: '12345678.90',
  installments: [['2026-04-19', '12345678.90']],
});

/** Uploads a PDF and one invoice, which the server stores once however many scenes upload it. */
async function uploadFiles(page) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(page, 'Upload XML')]);
  const xmlBytes = Buffer.from(buildInvoiceXml(UNKNOWN_RECIPIENT_INVOICE));
  await fileChooser.setFiles([
    { name: `${UNKNOWN_RECIPIENT_INVOICE.accessKey}-procNFe.xml`, mimeType: 'text/xml', buffer: xmlBytes },
    { name: 'DANFE.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
  ]);
}

function createCertificateExpiryStep(expiresAt) {
  return (_page, { server }) => server.pool.query('UPDATE invoice_certificates SET expires_at = $1', [expiresAt]);
}

function addImportProblems(_page, { server }) {
  return server.pool.query(`
    UPDATE invoice_feeds
    SET problem = 'blocked', cursor = '{"lastNsu": 20, "missingRanges": [{"firstNsu": 7, "lastNsu": 18}]}';
    INSERT INTO unreadable_documents (company_id, feed_id, media_key, error_message, created_at)
    SELECT company_id, id, 'unreadable.xml.gz', 'Invalid XML', last_imported_at FROM invoice_feeds;
  `);
}

const expireCertificate = createCertificateExpiryStep('2026-03-10T12:00:00Z');
const shortenCertificate = createCertificateExpiryStep('2026-03-30T12:00:00Z');
const scrollToChart = (page) => page.getByText('Net by week').evaluate((element) => element.scrollIntoView());

const createSqlStep =
  (sql) =>
  (_page, { server }) =>
    server.pool.query(sql);
const searchPayables = (text) => [...OPEN_FINANCE, 'Search', createFillStep({ 'Description or category': text })];
const flagPayables = createSqlStep(
  "UPDATE finance_entries SET installment_notice = 'differs' WHERE description ~ '5531'",
);
const makeManagersAccountants = createSqlStep("UPDATE members SET role = 'accountant' WHERE role = 'manager'");

const UPLOAD_INVOICE = [...OPEN_INVOICES, uploadFiles, 'Done'];
const OPEN_UPLOADED_INVOICE = [...UPLOAD_INVOICE, /NF-e 123456789/];

export default [
  ...buildScenes(
    { dataset: ['empty', 'long'], login: 'owner' },
    {
      payables: OPEN_FINANCE,
      'payables-paid': [...OPEN_FINANCE, 'Paid'],
      receivables: [...OPEN_FINANCE, 'Receivables'],
      'receivables-received': [...OPEN_FINANCE, 'Receivables', 'Received'],
      'income-statement': [...OPEN_FINANCE, 'Income statement'],
      'cash-flow': [...OPEN_FINANCE, 'Cash flow'],
      certificates: OPEN_CERTIFICATES,
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'owner' },
    { 'entry-form': [...OPEN_FINANCE, 'Add payable'], invoices: OPEN_INVOICES },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      payment: [...OPEN_FINANCE, 'Mark paid'],
      'payables-all-stores': [...OPEN_FINANCE, 'All stores'],
      'payables-search': searchPayables('pescados'),
      'payables-no-match': searchPayables('helicóptero'),
      'payment-cancelled-invoice': [...searchPayables('739'), switchToPortuguese, 'Dar baixa'],
      'entry-differs': [flagPayables, ...searchPayables('5531'), /5531 \(1/],
      'invoice-updated': [...OPEN_INVOICES, /NF-e 741/],
      'invoice-deletion': [...OPEN_INVOICES, /NF-e 5602/, switchToPortuguese, 'Excluir nota'],
      'payment-undoing': [...OPEN_FINANCE, 'Paid', switchToPortuguese, 'Desfazer'],
      'entry-form': [...OPEN_FINANCE, /^Conserto/, 'Already paid'],
      'entry-deletion': [...OPEN_FINANCE, /^Conserto/, switchToPortuguese, 'Excluir'],
      categories: [...OPEN_FINANCE, /^Conserto/, 'Category'],
      'cash-flow-chart': [...OPEN_FINANCE, 'Cash flow', scrollToChart],
      'report-stores': [...OPEN_FINANCE, 'Cash flow', 'Store'],
      'report-all-stores': [...OPEN_FINANCE, 'Cash flow', 'Previous month', 'Store', 'All stores'],
      'upload-result': [...OPEN_INVOICES, uploadFiles],
      invoices: UPLOAD_INVOICE,
      invoice: [...OPEN_INVOICES, /NF-e 1201/],
      'invoice-summary': [...OPEN_INVOICES, /NF-e 88412/],
      'invoice-cancelled': [...OPEN_INVOICES, /NF-e 30977/],
      'invoice-review': OPEN_UPLOADED_INVOICE,
      'invoice-confirmation': [...OPEN_UPLOADED_INVOICE, switchToPortuguese, 'Confirmar nota'],
      'invoice-move': [...OPEN_UPLOADED_INVOICE, 'Move to another store'],
      conversion: [...OPEN_INVOICES, /NF-e 1201/, 'Turn into payable'],
      'conversion-summary': [...OPEN_INVOICES, /NF-e 88412/, 'Turn into payable'],
      'certificate-awareness': [...OPEN_CERTIFICATES, switchToPortuguese, 'Receber notas completas'],
      'certificate-deletion': [...OPEN_CERTIFICATES, switchToPortuguese, 'Excluir certificado'],
      'certificate-form': [...OPEN_CERTIFICATES, 'Add or replace'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner', isScrolled: true },
    {
      'entry-repeat': [...OPEN_FINANCE, 'Add payable', 'Repeat monthly'],
      'income-statement-end': [...OPEN_FINANCE, 'Income statement'],
      'cash-flow-end': [...OPEN_FINANCE, 'Cash flow'],
    },
  ),
  // Last, because they change the certificate, the import state and the roles that earlier scenes show.
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'certificate-expiring': [shortenCertificate, ...OPEN_CERTIFICATES],
      'certificate-expired': [expireCertificate, ...OPEN_CERTIFICATES],
      'invoices-certificate-expired': [expireCertificate, ...OPEN_INVOICES],
      'invoices-warnings': [shortenCertificate, addImportProblems, ...OPEN_INVOICES],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'manager' },
    {
      'accountant-home': [makeManagersAccountants, openHome],
      'accountant-invoices': [makeManagersAccountants, ...OPEN_INVOICES],
      'accountant-archive': [makeManagersAccountants, ...OPEN_INVOICES, "Share a month's XML"],
      'accountant-invoice': [makeManagersAccountants, ...OPEN_INVOICES, /NF-e 1201/],
    },
  ),
];
