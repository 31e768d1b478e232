import { importInvoices } from './imports/service.js';

// Each CNPJ is due 61 minutes after its own last response, so the job looks for due ones every minute.
export const invoiceJobs = [{ name: 'import_invoices', cron: '* * * * *', run: importInvoices }];
