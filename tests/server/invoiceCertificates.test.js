import assert from 'node:assert/strict';
import { test } from 'node:test';
import forge from 'node-forge';
import { createStore } from '../../dev/demo/accounts.js';
import { createCertificateForm, uploadCertificate } from '../../dev/demo/invoices.js';
import { createCertificate, createCompanyCertificate, encodeCertificateFile } from '../../dev/fakes/certificates.js';
import { BRANCH_TAX_ID, createInvoiceTeam, STORE_TAX_ID, UNRELATED_TAX_ID } from '../support/invoiceTeam.js';
import { encodeAesArchive, encodeRc2Archive } from '../support/pkcs12.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// The DER of a subjectAltName whose otherName 2.16.76.1.3.3 is an octet string of 14 bytes, without those bytes.
const TAX_ID_ALT_NAME_PREFIX = forge.util.hexToBytes('301ba0190605604c010303a010040e');

const server = await setUpTestServer();
const certificate = createCompanyCertificate(STORE_TAX_ID);
const { privateKeyPem, certificatePem } = certificate;

/** Uploads `fileBytes` as the owner of a new company, and returns the response body. */
async function uploadFile(fileBytes, password) {
  const { owner, company } = await createInvoiceTeam(server);
  const form = createCertificateForm(fileBytes, password);
  return (await owner.send('POST', `/invoice-certificates?company=${company.id}`, form)).body;
}

test('an RC2-encrypted .pfx is accepted', async () => {
  const body = await uploadFile(encodeRc2Archive(privateKeyPem, [certificatePem], '1234'), '1234');

  assert.equal(body.taxId, '11222333000181');
});

test('an AES-encrypted .pfx with an accented password is accepted', async () => {
  const body = await uploadFile(encodeAesArchive(privateKeyPem, [certificatePem], 'açaí'), 'açaí');

  assert.equal(body.taxId, '11222333000181');
});

test('the certificate that matches the private key is chosen from a chain', async () => {
  const chain = [createCompanyCertificate(UNRELATED_TAX_ID).certificatePem, certificatePem];

  const body = await uploadFile(encodeAesArchive(privateKeyPem, chain, '1234'), '1234');

  assert.equal(body.taxId, '11222333000181');
});

test("the CNPJ of an electronic seal is read from the subject's serialNumber", async () => {
  const seal = createCertificate({
    commonName: 'TEMPERO',
    subjectAttributes: [{ type: '2.5.4.5', value: BRANCH_TAX_ID }],
  });

  const body = await uploadFile(encodeCertificateFile(seal));

  assert.equal(body.taxId, '11222333000262');
});

test('the CNPJ is read from the ICP-Brasil alternative name', async () => {
  const extensions = [{ name: 'subjectAltName', value: TAX_ID_ALT_NAME_PREFIX + BRANCH_TAX_ID }];

  const body = await uploadFile(encodeCertificateFile(createCertificate({ commonName: 'TEMPERO', extensions })));

  assert.equal(body.taxId, '11222333000262');
});

test('a wrong password returns certificate_password_wrong', async () => {
  const body = await uploadFile(encodeCertificateFile(certificate), 'wrong');

  assert.equal(body.error.code, 'certificate_password_wrong');
});

test('a file that is not PKCS#12 returns certificate_unreadable', async () => {
  assert.equal((await uploadFile(certificatePem)).error.code, 'certificate_unreadable');
});

for (const [description, options, expectedCode] of [
  ['an expired certificate', { expiresAt: '2026-03-01' }, 'certificate_expired'],
  ["another company's certificate", { commonName: `OUTRA LTDA:${UNRELATED_TAX_ID}` }, 'certificate_other_company'],
  ["a person's certificate", { commonName: 'OLIVIA PRADO:12345678909' }, 'certificate_without_tax_id'],
]) {
  test(`${description} returns ${expectedCode}`, async () => {
    const body = await uploadFile(encodeCertificateFile(createCompanyCertificate(STORE_TAX_ID, options)));

    assert.equal(body.error.code, expectedCode);
  });
}

test('the API returns only the CNPJ, the expiry and the awareness setting, which starts off', async () => {
  const { owner, company } = await createInvoiceTeam(server);

  const stored = await uploadCertificate(owner, company, certificate);

  const expected = { taxId: '11222333000181', expiresAt: '2099-01-01T12:00:00.000Z', isAwarenessEnabled: false };
  assert.deepEqual(stored, { id: stored.id, ...expected });
  assert.deepEqual((await owner.get(`/invoice-certificates?company=${company.id}`)).items, [stored]);
});

test('the private key is stored encrypted', async () => {
  const { id } = await uploadFile(encodeCertificateFile(certificate));

  const { rows } = await server.pool.query('SELECT encrypted_credentials FROM invoice_certificates WHERE id = $1', [
    id,
  ]);

  assert.equal(rows[0].encrypted_credentials.includes('PRIVATE KEY'), false);
  assert.match(server.cipher.decrypt(rows[0].encrypted_credentials), /PRIVATE KEY/);
});

test('a company keeps its latest certificate of each CNPJ root', async () => {
  const { owner, company } = await createInvoiceTeam(server);
  await createStore(owner, company, { name: 'Moema', taxId: UNRELATED_TAX_ID });

  for (const taxId of [STORE_TAX_ID, UNRELATED_TAX_ID, BRANCH_TAX_ID]) {
    await uploadCertificate(owner, company, createCompanyCertificate(taxId));
  }

  const { items } = await owner.get(`/invoice-certificates?company=${company.id}`);
  assert.deepEqual(items.map((item) => item.taxId).sort(), ['11222333000262', '98765432000198']);
});

test('the audit log records each change of a certificate', async () => {
  const { owner, company } = await createInvoiceTeam(server);

  const { id } = await uploadCertificate(owner, company, certificate);
  await owner.put(`/invoice-certificates/${id}`, { isAwarenessEnabled: true });
  await owner.delete(`/invoice-certificates/${id}`);

  const { items } = await owner.get(`/audit-events?company=${company.id}&subjectType=company`);
  const actions = items.map((event) => event.action);
  assert.deepEqual(actions, ['certificate_deleted', 'awareness_enabled', 'certificate_saved']);
});

test('every certificate route returns 403 to a manager', async () => {
  const { owner, manager, company } = await createInvoiceTeam(server);
  const { id } = await uploadCertificate(owner, company, certificate);

  const responses = await Promise.all([
    manager.send('GET', `/invoice-certificates?company=${company.id}`),
    manager.send('POST', `/invoice-certificates?company=${company.id}`),
    manager.send('PUT', `/invoice-certificates/${id}`, { isAwarenessEnabled: true }),
    manager.send('DELETE', `/invoice-certificates/${id}`),
  ]);

  assert.deepEqual(new Set(responses.map((response) => response.status)), new Set([403]));
});
