import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import { createStore } from '../../dev/demo/accounts.js';
import { createCertificate, createCompanyCertificate } from '../../dev/fakes/certificates.js';
import { buildInvoiceFields, buildInvoiceXml } from '../../dev/fakes/invoiceXml.js';
import { createSefazInvoiceSource } from '../../server/adapters/sefaz/invoiceSource.js';
import { BRANCH_TAX_ID, STORE_TAX_ID } from '../support/invoiceTeam.js';
import { setUpInvoiceImport } from '../support/setUpInvoiceImport.js';

const { server, sefaz, owner, logLines, createImportingStore, runImport } = await setUpInvoiceImport();
const expiringCertificate = createCompanyCertificate(STORE_TAX_ID, { expiresAt: '2026-03-02T11:00:00Z' });

const buildXml = (fields) => buildInvoiceXml(buildInvoiceFields(fields));
const createSource = (options) => createSefazInvoiceSource({ ...sefaz.sourceOptions, ...options });

for (const [description, content] of [
  ['malformed XML', '<nfeProc>'],
  ['a document that decompresses beyond 5 MB', buildXml({ number: 1 }) + ' '.repeat(MAX_FILE_BYTES)],
]) {
  test(`${description} is counted as unreadable and does not stop its batch`, async () => {
    const { account, getInvoices, getStatus } = await createImportingStore();
    account.publishDocuments([content, buildXml()]);

    await runImport();

    assert.equal((await getInvoices()).length, 1);
    assert.equal((await getStatus()).unreadableDocumentCount, 1);
  });
}

test('an unreadable document is kept in media storage', async () => {
  const { account } = await createImportingStore();
  account.publishDocuments(['<nfeProc>']);

  await runImport();

  const { rows } = await server.pool.query('SELECT media_key FROM unreadable_documents');
  assert.equal(String(gunzipSync(await server.mediaStorage.findFile(rows[0].media_key))), '<nfeProc>');
});

test('a storage failure commits neither the documents of its batch nor the cursor', async () => {
  const { account, getInvoices } = await createImportingStore();
  account.publishDocuments([buildXml({ number: 1 }), buildXml({ number: 2 })]);
  async function saveFile(key, bytes) {
    if (bytes.includes('<nNF>2</nNF>')) throw new Error('ENOSPC');
    return server.mediaStorage.saveFile(key, bytes);
  }

  await runImport({ mediaStorage: { saveFile } });

  const { rows } = await server.pool.query('SELECT cursor FROM invoice_feeds');
  assert.deepEqual(await getInvoices(), []);
  assert.equal(rows[0].cursor.lastNsu, 0);
});

test('a failing store does not stop the next store', async () => {
  const { company } = await createImportingStore();
  await createStore(owner, company, { name: 'Pinheiros', taxId: BRANCH_TAX_ID });
  for (const recipientTaxId of [STORE_TAX_ID, BRANCH_TAX_ID]) {
    sefaz.getAccount(recipientTaxId).publishDocuments([buildXml({ recipientTaxId })]);
  }
  sefaz.interceptNextRequest(() => ({ httpStatus: 500 }));

  await runImport();

  assert.equal((await owner.get(`/invoices?company=${company.id}`)).items.length, 1);
});

for (const [description, result, expectedProblem] of [
  ['HTTP 403', { httpStatus: 403 }, 'certificate_rejected'],
  ['HTTP 503', { httpStatus: 503 }, 'unavailable'],
  ['cStat 108', { statusCode: 108 }, 'unavailable'],
  ['cStat 593', { statusCode: 593 }, 'certificate_rejected'],
  ['cStat 489', { statusCode: 489 }, 'rejected'],
]) {
  test(`${description} shows as ${expectedProblem}`, async () => {
    const { getStatus } = await createImportingStore();
    sefaz.interceptNextRequest(() => result);

    await runImport();

    assert.equal((await getStatus()).problem, expectedProblem);
  });
}

test('the source sends nothing to a server whose certificate it does not trust', async () => {
  const { getStatus } = await createImportingStore();

  await runImport({ invoiceSource: createSource({ trustedRootsPem: undefined }) });

  assert.deepEqual([sefaz.queries, (await getStatus()).problem], [[], 'unavailable']);
});

test("a self-signed certificate, such as the demo's, opens no connection", async () => {
  const { getStatus } = await createImportingStore(createCompanyCertificate(STORE_TAX_ID));

  await runImport();

  assert.deepEqual([sefaz.getConnectionCount(), (await getStatus()).problem], [0, 'certificate_rejected']);
});

test('a rejected TLS handshake is logged without the credentials', async () => {
  const issuer = createCertificate({ commonName: 'Unknown CA' });
  await createImportingStore(createCompanyCertificate(STORE_TAX_ID, { issuer }));

  await runImport();

  assert.match(logLines.join(''), /Invoice import failed/);
  assert.doesNotMatch(logLines.join(''), /-----BEGIN/);
});

test('an expired certificate shows in the status and is not used', async () => {
  const { getStatus } = await createImportingStore(expiringCertificate);

  await runImport({ afterMinutes: 61 });

  assert.deepEqual([logLines, (await getStatus()).problem], [[], 'certificate_expired']);
});

test('the status warns of a certificate that expires within 30 days', async () => {
  const { getStatus } = await createImportingStore(expiringCertificate);

  assert.equal((await getStatus()).isCertificateExpiring, true);
});

test('deleting the certificate stops imports and shows as no_certificate', async () => {
  const { certificate, getStatus } = await createImportingStore();
  await runImport();
  await owner.delete(`/invoice-certificates/${certificate.id}`);

  await runImport({ afterMinutes: 61 });

  assert.deepEqual([sefaz.queries.length, (await getStatus()).problem], [1, 'no_certificate']);
});

test('a store without a CNPJ shows as no_tax_id', async () => {
  const { company } = await createImportingStore();
  const store = await createStore(owner, company, { name: 'Manaus' });

  assert.equal((await owner.get(`/invoices/import-status?store=${store.id}`)).problem, 'no_tax_id');
});

test('a request that SEFAZ never answers times out', async () => {
  const { getStatus } = await createImportingStore();
  sefaz.interceptNextRequest(() => new Promise(() => {}));

  await runImport({ invoiceSource: createSource({ timeoutMs: 200 }) });

  assert.equal((await getStatus()).problem, 'unavailable');
});
