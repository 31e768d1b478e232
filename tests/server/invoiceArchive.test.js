import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { addMember } from '../../dev/demo/accounts.js';
import { uploadInvoice, uploadXml } from '../../dev/demo/invoices.js';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../../dev/fakes/invoiceXml.js';
import { createInvoiceTeam, UNRELATED_TAX_ID } from '../support/invoiceTeam.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const getArchivePath = (store) => `/invoices/archive?store=${store.id}&month=2026-02`;
const readArchive = async (person, store) => unzipSync(await person.get(getArchivePath(store)));
const listFileNames = async (person, store) => Object.keys(await readArchive(person, store));
const buildFields = (number) => buildInvoiceFields({ number, issuedAt: `2026-02-1${number}T10:00:00-03:00` });
const getFileName = ({ accessKey }) => `notas/${accessKey}.xml`;

test("an accountant's archive holds the uploaded bytes", async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const xml = buildInvoiceXml(buildFields(1));
  const invoice = await uploadXml(owner, store, xml);

  const files = await readArchive(await addMember(owner, 'accountant', [store]), store);

  assert.equal(strFromU8(files[getFileName(invoice)]), xml);
});

test("the archive's month begins and ends in the store's time zone", async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const times = ['2026-01-31T23:59:59', '2026-02-01T00:00:00', '2026-02-28T23:59:59', '2026-03-01T00:00:00'];
  const invoices = await Promise.all(
    times.map((time, index) => uploadInvoice(owner, store, { number: index + 1, issuedAt: `${time}-03:00` })),
  );

  assert.deepEqual(await listFileNames(owner, store), invoices.slice(1, 3).map(getFileName));
});

test('a summary has its own directory', async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const { accessKey } = await uploadXml(owner, store, buildSummaryXml(buildFields(1)));

  assert.deepEqual(await listFileNames(owner, store), [`resumos/${accessKey}.xml`]);
});

test('a cancelled invoice is named as such, beside its cancellation event', async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const [invoiceXml, eventXml] = [buildInvoiceXml(buildFields(1)), buildEventXml(buildFields(1))];
  const { accessKey } = await uploadXml(owner, store, invoiceXml);
  await uploadXml(owner, store, eventXml);

  const files = await readArchive(owner, store);

  assert.deepEqual(
    Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]),
    [
      [`canceladas/${accessKey}-cancelada.xml`, invoiceXml],
      [`canceladas/${accessKey}-evento-de-cancelamento.xml`, eventXml],
    ],
  );
});

test("an invoice that its own protocol cancels is named as such, in the user's language", async () => {
  const { owner, store } = await createInvoiceTeam(server);
  await owner.put('/me', { locale: 'en' });
  const { accessKey } = await uploadXml(owner, store, buildInvoiceXml({ ...buildFields(1), protocolCode: 101 }));

  assert.deepEqual(await listFileNames(owner, store), [`cancelled/${accessKey}-cancelled.xml`]);
});

test("the archive omits another company's cancellation of the same access key", async () => {
  const [team, otherTeam] = await Promise.all([createInvoiceTeam(server), createInvoiceTeam(server)]);
  const xml = buildInvoiceXml({ ...buildFields(1), protocolCode: 101 });
  const { accessKey } = await uploadXml(team.owner, team.store, xml);
  await uploadXml(otherTeam.owner, otherTeam.store, buildEventXml(buildFields(1)));

  assert.deepEqual(await listFileNames(team.owner, team.store), [`canceladas/${accessKey}-cancelada.xml`]);
});

test('the archive omits a cancellation that does not apply to the store', async () => {
  const { owner, store, branch } = await createInvoiceTeam(server);
  await uploadXml(await addMember(owner, 'manager', [branch]), branch, buildEventXml(buildFields(1)));
  const invoice = await uploadXml(owner, store, buildInvoiceXml(buildFields(1)));

  assert.deepEqual(await listFileNames(owner, store), [getFileName(invoice)]);
});

for (const [description, fields] of [
  ['a test invoice', { environment: 2 }],
  ["another recipient's invoice", { recipientTaxId: UNRELATED_TAX_ID }],
]) {
  test(`${description} that nobody has confirmed is apart from the valid ones`, async () => {
    const { owner, store } = await createInvoiceTeam(server);
    const { accessKey } = await uploadXml(owner, store, buildInvoiceXml({ ...buildFields(1), ...fields }));

    assert.deepEqual(await listFileNames(owner, store), [`a-conferir/${accessKey}.xml`]);
  });
}

test("an owner gets a deleted store's archive", async () => {
  const { owner, branch } = await createInvoiceTeam(server);
  const invoice = await uploadInvoice(owner, branch, { issuedAt: buildFields(1).issuedAt });
  await owner.delete(`/stores/${branch.id}`);

  assert.deepEqual(await listFileNames(owner, branch), [getFileName(invoice)]);
});

test("the archive omits another store's invoices", async () => {
  const { owner, store, branch } = await createInvoiceTeam(server);
  const { issuedAt } = buildFields(1);
  const invoice = await uploadInvoice(owner, store, { issuedAt });
  await uploadInvoice(owner, branch, { issuedAt });

  assert.deepEqual(await listFileNames(owner, store), [getFileName(invoice)]);
});

test('a month whose only invoice is deleted returns 404 no_invoices', async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const { id } = await uploadXml(owner, store, buildInvoiceXml(buildFields(1)));
  await owner.delete(`/invoices/${id}`);

  await assert.rejects(owner.get(getArchivePath(store)), /404.*no_invoices/);
});

test('a lost file is named in the archive, which has the rest of the month', async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const { id, accessKey } = await uploadXml(owner, store, buildInvoiceXml(buildFields(1)));
  const invoice = await uploadXml(owner, store, buildInvoiceXml(buildFields(2)));
  await server.pool.query("UPDATE invoices SET xml_key = 'lost.xml' WHERE id = $1", [id]);

  assert.deepEqual(await listFileNames(owner, store), [`xml-faltando/${accessKey}.txt`, getFileName(invoice)]);
});
