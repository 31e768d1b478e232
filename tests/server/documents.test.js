import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPdf, createDocument, uploadDocumentFile } from '../../dev/demo/documents.js';
import { listEmailTexts, listNotificationData } from '../support/notices.js';
import { JPEG } from '../support/photos.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function setUpDocument(fields) {
  const team = await createTeam(server);
  return { ...team, document: await createDocument(team.manager, team.store, fields) };
}

const listReminders = async (person) =>
  (await listNotificationData(person, 'document_expiry')).map((data) => data.variant);

test("a document's file is returned unchanged, as a sandboxed attachment", async () => {
  const { staff, document } = await setUpDocument({ name: 'Alvará' });

  const { body, headers } = await staff.send('GET', `/document-files/${document.fileKey}`);

  assert.deepEqual(body, buildPdf('Alvará'));
  assert.deepEqual(
    ['Content-Type', 'Content-Disposition', 'Content-Security-Policy', 'X-Content-Type-Options'].map((name) =>
      headers.get(name),
    ),
    ['application/pdf', `attachment; filename=${document.fileKey}.pdf`, "sandbox; default-src 'none'", 'nosniff'],
  );
});

test("a document's type comes from its file's content", async () => {
  const { manager, store } = await createTeam(server);

  const document = await createDocument(manager, store, { fileKey: await uploadDocumentFile(manager, store, JPEG) });

  assert.equal(document.mimeType, 'image/jpeg');
});

test('a file that is neither a PDF nor a picture returns 400', async () => {
  const { manager, store } = await createTeam(server);

  await assert.rejects(uploadDocumentFile(manager, store, '<html></html>'), /400.*invalid_document_file/);
});

test('the manager is reminded 30 days before the expiry date', async () => {
  const { manager } = await setUpDocument({ expiryDate: '2026-04-05' });
  await server.runJobsAt('2026-03-05T12:00:00-03:00');
  assert.deepEqual(await listReminders(manager), []);

  await server.runJobsAt('2026-03-06T08:05:00-03:00');

  assert.deepEqual(await listReminders(manager), ['document_expiring']);
});

test('the manager gets one e-mail before the expiry and one after it', async () => {
  const { manager } = await setUpDocument({ expiryDate: '2026-03-04' });

  for (const day of [3, 4, 5, 6]) await server.runJobsAt(`2026-03-0${day}T12:00:00-03:00`);

  assert.equal(listEmailTexts(server, manager, /^Document/).length, 2);
});

test('renewing a document withdraws its reminder', async () => {
  const { manager, document } = await setUpDocument({ expiryDate: '2026-03-10' });
  await server.runJobs();

  await manager.put(`/documents/${document.id}`, { ...document, expiryDate: '2026-09-10' });

  assert.deepEqual(await listReminders(manager), []);
});

test('the dashboard shows the owner which store has an expired document', async () => {
  const { owner, otherStore } = await setUpDocument({ expiryDate: '2026-03-01' });
  await createDocument(owner, otherStore, { expiryDate: '2026-03-02' });

  const { stores } = await owner.get('/dashboard');

  assert.deepEqual(
    stores.map((row) => `${row.name}: ${row.expiredDocumentCount}`),
    ['Centro: 1', 'Manaus: 0'],
  );
});

test("a document's file is in the directory that is erased with its company", async () => {
  const { company, document } = await setUpDocument();

  assert.equal(await server.mediaStorage.measureDirectory(company.id), buildPdf(document.name).length);
});

test("the cleanup job erases a deleted document's file and keeps the others", async () => {
  const { company, manager, store, document } = await setUpDocument();
  await createDocument(manager, store, { name: 'Alvará' });
  await manager.delete(`/documents/${document.id}`);

  await server.runJobsAt('2026-04-03T12:00:00Z');

  assert.equal(await server.mediaStorage.measureDirectory(company.id), buildPdf('Alvará').length);
});

test('documents count against the storage cap', async (context) => {
  server.dependencies.maxCompanyStorageBytes = 100;
  context.after(() => (server.dependencies.maxCompanyStorageBytes = null));
  const { manager, store } = await setUpDocument();

  await assert.rejects(createDocument(manager, store), /503.*storage_full/);
});
