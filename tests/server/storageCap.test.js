import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { uploadPhoto } from '../../dev/demo/checklists.js';
import { createFileForm } from '../../dev/server/apiClient.js';
import { JPEG } from '../support/photos.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

function setCap(maxBytes) {
  server.dependencies.maxCompanyStorageBytes = maxBytes;
}
beforeEach(() => setCap(2 * JPEG.length));

async function createTeamWithPhotos(photoCount) {
  const team = await createTeam(server);
  const sendPhoto = (id) => uploadPhoto(team.staff, team.store, JPEG, id);
  const photoKeys = [];
  while (photoKeys.length < photoCount) photoKeys.push(await sendPhoto());

  async function isOwnerWarned() {
    const { changes } = await team.owner.get('/sync');
    return changes.find(({ type }) => type === 'company').record.isStorageFull;
  }
  return { ...team, photoKeys, sendPhoto, isOwnerWarned };
}

test('a photo beyond the storage cap gets 503 storage_full', async () => {
  const { sendPhoto } = await createTeamWithPhotos(2);

  await assert.rejects(sendPhoto(), /503.*storage_full/);
});

test('an invoice upload beyond the storage cap gets 503 storage_full', async () => {
  const { owner, store } = await createTeamWithPhotos(2);

  await assert.rejects(
    owner.post(`/invoices?store=${store.id}`, createFileForm('<a/>', 'nfe.xml')),
    /503.*storage_full/,
  );
});

test("one company's full storage does not affect another", async () => {
  await createTeamWithPhotos(2);

  const { isOwnerWarned } = await createTeamWithPhotos(1);

  assert.equal(await isOwnerWarned(), false);
});

test('the replay of a stored photo succeeds at the cap', async () => {
  const { photoKeys, sendPhoto } = await createTeamWithPhotos(2);

  assert.equal(await sendPhoto(photoKeys[1]), photoKeys[1]);
});

test('a replay does not count against the cap', async () => {
  const { photoKeys, sendPhoto, isOwnerWarned } = await createTeamWithPhotos(1);

  await sendPhoto(photoKeys[0]);

  assert.equal(await isOwnerWarned(), false);
});

test('reaching the cap sends the owner one e-mail', async () => {
  const { owner, sendPhoto } = await createTeamWithPhotos(2);
  await assert.rejects(sendPhoto());

  await server.runJobs();

  const emails = server.mailer.sentEmails.filter(({ to }) => to === owner.user.email);
  assert.equal(emails.filter(({ subject }) => /^(Storage is full|Armazenamento cheio)/.test(subject)).length, 1);
});

test('files stored before the cap was set count against it', async () => {
  setCap(null);
  const { isOwnerWarned } = await createTeamWithPhotos(1);
  setCap(JPEG.length);

  await server.runJobs();

  assert.equal(await isOwnerWarned(), true);
});

for (const [change, maxBytes] of [
  ['raising', 1e9],
  ['removing', null],
]) {
  test(`${change} the cap clears the owner's warning and admits photos`, async () => {
    const { sendPhoto, isOwnerWarned } = await createTeamWithPhotos(2);
    assert.equal(await isOwnerWarned(), true);

    setCap(maxBytes);
    await server.runJobs();

    assert.equal(await isOwnerWarned(), false);
    await assert.doesNotReject(sendPhoto());
  });
}
