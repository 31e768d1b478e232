import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { addMember } from '../../dev/demo/accounts.js';
import { uploadInvoice, uploadXml } from '../../dev/demo/invoices.js';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../../dev/fakes/invoiceXml.js';
import { createInvoiceTeam } from '../support/invoiceTeam.js';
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

test('summaries and cancelled invoices have their own directories', async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const summary = await uploadXml(owner, store, buildSummaryXml(buildFields(1)));
  const cancelledInvoice = await uploadXml(owner, store, buildInvoiceXml(buildFields(2)));
  await uploadXml(owner, store, buildEventXml(buildFields(2)));

  assert.deepEqual(await listFileNames(owner, store), [
    `resumos/${summary.accessKey}.xml`,
    `canceladas/${cancelledInvoice.accessKey}.xml`,
  ]);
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

test('a lost file returns 404 instead of an incomplete archive', async () => {
  const { owner, store } = await createInvoiceTeam(server);
  const { id } = await uploadXml(owner, store, buildInvoiceXml(buildFields(1)));
  await server.pool.query("UPDATE invoices SET xml_key = 'lost.xml' WHERE id = $1", [id]);

  await assert.rejects(owner.get(getArchivePath(store)), /404.*not_found/);
});
