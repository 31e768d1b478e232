import { after, beforeEach } from 'node:test';
import { MINUTE_MS } from '@prumo/domain/time';
import pino from 'pino';
import { createCompany, createStore, signUpUser } from '../../dev/demo/accounts.js';
import { uploadCertificate } from '../../dev/demo/invoices.js';
import { createCompanyCertificate } from '../../dev/fakes/certificates.js';
import { createFakeClock } from '../../dev/fakes/clock.js';
import { createSefazInvoiceSource } from '../../server/adapters/sefaz/invoiceSource.js';
import { importInvoices } from '../../server/modules/invoices/imports/service.js';
import { listInvoices, STORE_TAX_ID } from './invoiceTeam.js';
import { startSefazServer } from './sefazServer.js';
import { setUpTestServer } from './setUpTestServer.js';

/** Runs a server whose production InvoiceSource calls a mock SEFAZ. Each test starts with both empty. */
export async function setUpInvoiceImport() {
  const clock = createFakeClock();
  const logLines = [];
  const logger = pino({ level: 'info' }, { write: (line) => logLines.push(line) });
  const sefaz = await startSefazServer(clock);
  const server = await setUpTestServer({ clock, logger, invoiceSource: createSefazInvoiceSource(sefaz.sourceOptions) });
  const trustedCertificate = createCompanyCertificate(STORE_TAX_ID, { issuer: sefaz.authority });
  const owner = await signUpUser(server.apiUrl);

  beforeEach(async () => {
    sefaz.resetState();
    logLines.length = 0;
    await server.pool.query('DELETE FROM companies');
  });
  after(() => sefaz.stop());

  return {
    server,
    sefaz,
    owner,
    logLines,

    /** Creates a company with a certificate and one store. `account` is the store's state at the mock SEFAZ. */
    async createImportingStore(companyCertificate = trustedCertificate) {
      const company = await createCompany(owner);
      const store = await createStore(owner, company, { taxId: STORE_TAX_ID });
      return {
        company,
        store,
        certificate: await uploadCertificate(owner, company, companyCertificate),
        account: sefaz.getAccount(STORE_TAX_ID),
        getInvoices: () => listInvoices(owner, store),
        getStatus: () => owner.get(`/invoices/import-status?store=${store.id}`),
      };
    },

    /** Advances the clock by `afterMinutes`, then runs the import job with `overrides` of its dependencies. */
    async runImport({ afterMinutes = 0, ...overrides } = {}) {
      clock.advanceTime(afterMinutes * MINUTE_MS);
      await importInvoices({ ...server.dependencies, ...overrides });
    },
  };
}
