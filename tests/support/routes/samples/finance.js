import { CERTIFICATE_PASSWORD } from '../../../../dev/fakes/certificates.js';
import { buildInvoiceFields, buildInvoiceXml } from '../../../../dev/fakes/invoiceXml.js';
import { FIRST_PAGE } from '../requests.js';

const ENTRY_FIELDS = {
  kind: 'payable',
  category: 'Energia',
  description: 'Conta de luz',
  amountCents: 43_800,
  dueDate: '2026-03-12',
  paidAt: '2026-03-02',
};
const ENTRY_FILTERS = {
  kind: 'payable',
  isPaid: true,
  dueFrom: '2026-03-01',
  dueTo: '2026-03-31',
  paidFrom: '2026-03-01',
  paidTo: '2026-03-31',
  search: 'aluguel',
};

export function buildFinanceSamples({ ids, newIds, edit }, certificateFile) {
  const invoiceParams = { id: ids.invoice };
  return {
    'GET /finance/entries': { query: { store: ids.store, ...ENTRY_FILTERS, ...FIRST_PAGE } },
    'GET /finance/entry-totals': { query: { store: ids.store, ...ENTRY_FILTERS } },
    'POST /finance/entries': { body: { id: newIds.entry, storeId: ids.store, ...ENTRY_FIELDS } },
    'PUT /finance/entries/:id': { params: { id: ids.entry }, body: { ...ENTRY_FIELDS, ...edit } },
    'DELETE /finance/entries/:id': { params: { id: ids.entry }, body: edit },
    'GET /finance/categories': { query: { store: ids.store } },
    'GET /finance/income-statement': { query: { store: ids.store, month: '2026-03' } },
    'GET /finance/cash-flow': { query: { store: ids.store, month: '2026-03' } },

    'GET /invoices': { query: { store: ids.store, issuedBefore: '2026-04-01T00:00:00.000Z', ...FIRST_PAGE } },
    'POST /invoices': { query: { store: ids.store }, file: buildInvoiceXml(buildInvoiceFields({ number: 7001 })) },
    'GET /invoices/import-status': { query: { store: ids.store } },
    'GET /invoices/archive': { query: { store: ids.store, month: '2026-03' } },
    'GET /invoices/:id': { params: invoiceParams },
    'DELETE /invoices/:id': { params: invoiceParams },
    'GET /invoices/:id/xml': { params: invoiceParams },
    'POST /invoices/:id/confirm': { params: invoiceParams, body: { reviewReasons: ['return'] } },
    'POST /invoices/:id/move': { params: invoiceParams, body: { storeId: ids.store, writeId: edit.writeId } },
    'POST /invoices/:id/payables': {
      params: invoiceParams,
      body: { category: 'Alimentos', dueDate: '2026-03-20', writeId: edit.writeId },
    },
    'GET /invoice-certificates': { query: { company: ids.company, ...FIRST_PAGE } },
    'POST /invoice-certificates': {
      query: { company: ids.company },
      body: { password: CERTIFICATE_PASSWORD },
      file: certificateFile,
    },
    'PUT /invoice-certificates/:id': { params: { id: ids.certificate }, body: { isAwarenessEnabled: true } },
    'DELETE /invoice-certificates/:id': { params: { id: ids.certificate } },
  };
}
