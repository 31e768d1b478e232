import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import sharp from 'sharp';
import { buildAnswer, PHOTO_TASK, uploadPhoto } from '../../dev/demo/checklists.js';
import { uploadInvoice } from '../../dev/demo/invoices.js';
import { getPhotoKey } from '../../server/modules/media/keys.js';
import { prepareMediaStorage } from '../../server/modules/media/volume.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { createInvoiceTeam } from '../support/invoiceTeam.js';
import { JPEG } from '../support/photos.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });
const getMediaPath = (...parts) => path.join(server.mediaDirectory, ...parts);

async function setUpStore() {
  const checklist = await createScheduledChecklist(server, { tasks: [PHOTO_TASK] });
  const { manager, staff, company, store } = checklist;
  return {
    ...checklist,
    sendPhoto: (id) => uploadPhoto(staff, store, JPEG, id),
    getPhotoPath: (id) => getMediaPath(getPhotoKey({ companyId: company.id, storeId: store.id, id })),
    async listThumbnailKeys(photoKeys) {
      const { items, missingPhotoKeys } = await manager.get(`/thumbnails?store=${store.id}&photoKeys=${photoKeys}`);
      return { photoKeys: items.map((item) => item.photoKey), missingPhotoKeys };
    },
  };
}

/** Replaces the media directory with an empty one, until the test ends or the returned function is called. */
async function unmountVolume(testContext) {
  const volumePath = `${server.mediaDirectory}-unmounted`;
  await rename(server.mediaDirectory, volumePath);
  await mkdir(server.mediaDirectory);
  async function mountVolume() {
    if (!existsSync(volumePath)) return;
    await rm(server.mediaDirectory, { recursive: true });
    await rename(volumePath, server.mediaDirectory);
  }
  testContext.after(() => mountVolume().then(() => prepareMediaStorage(server.dependencies)));
  return mountVolume;
}

/** Leaves the media directory and the database as release 1.1.0 did. */
async function undoInitialization() {
  await rm(getMediaPath('staging'), { recursive: true });
  await server.pool.query('DELETE FROM media_volume');
}

test('an upload to an unmounted volume returns 503 and writes nothing under the mount point', async (testContext) => {
  const { sendPhoto } = await setUpStore();
  await unmountVolume(testContext);

  await assert.rejects(sendPhoto(), /returned 503/);

  assert.deepEqual(await readdir(server.mediaDirectory), []);
});

test('GET /health reports an unmounted volume', async (testContext) => {
  await unmountVolume(testContext);

  await assert.rejects(server.anonymous.get('/health'), /503.*media_unavailable/);
});

test('uploads succeed as soon as the volume is mounted again', async (testContext) => {
  const { staff, sendPhoto } = await setUpStore();
  const mountVolume = await unmountVolume(testContext);
  await assert.rejects(sendPhoto());

  await mountVolume();

  assert.deepEqual(await staff.get(`/media/${await sendPhoto()}`), JPEG);
});

test('the photos of an unmounted volume are not reported as missing', async (testContext) => {
  const { staff, sendPhoto, listThumbnailKeys } = await setUpStore();
  const photoKey = await sendPhoto();
  await unmountVolume(testContext);

  await assert.rejects(listThumbnailKeys([photoKey]), /returned 503/);
  await assert.rejects(staff.get(`/media/${photoKey}`), /returned 503/);
});

test("deleting a company's files from an unmounted volume fails, so that its job is retried", async (testContext) => {
  await unmountVolume(testContext);

  await assert.rejects(server.mediaStorage.deleteDirectory(crypto.randomUUID()), { code: 'ENOENT' });
});

test('an upgrade with the volume unmounted accepts uploads only once it is mounted', async (testContext) => {
  const { sendPhoto } = await setUpStore();
  await sendPhoto();
  await undoInitialization();
  const mountVolume = await unmountVolume(testContext);
  await prepareMediaStorage(server.dependencies);
  await assert.rejects(sendPhoto(), /returned 503/);

  await mountVolume();
  await server.runJobs();

  await assert.doesNotReject(sendPhoto());
});

test('an upgrade removes the temporary files that were left beside photos', async () => {
  const { sendPhoto, getPhotoPath } = await setUpStore();
  const photoPath = getPhotoPath(await sendPhoto());
  await writeFile(`${photoPath}.${crypto.randomUUID()}.tmp`, 'partial');
  await undoInitialization();

  await server.runJobs();

  assert.deepEqual(await readdir(path.dirname(photoPath)), [path.basename(photoPath)]);
});

test("an invoice archive of an unmounted volume fails instead of naming the month's files as lost", async (testContext) => {
  const { owner, store } = await createInvoiceTeam(server);
  await uploadInvoice(owner, store);
  await unmountVolume(testContext);

  await assert.rejects(owner.get(`/invoices/archive?store=${store.id}&month=2026-03`));
});

test("a killed process's staged file is removed, and a recent one is kept", async () => {
  await writeFile(getMediaPath('staging', 'abandoned.tmp'), 'partial');
  await utimes(getMediaPath('staging', 'abandoned.tmp'), new Date(), new Date(Date.now() - 120_000));
  await writeFile(getMediaPath('staging', 'recent.tmp'), 'partial');

  await server.runJobs();

  assert.deepEqual(await readdir(getMediaPath('staging')), ['recent.tmp']);
});

test('an answer cannot refer to a photo whose upload failed', async () => {
  const { staff, company, template, runId, sendPhoto } = await setUpStore();
  const photoKey = crypto.randomUUID();
  // A file at the directory's path blocks root too, unlike a permission change.
  await writeFile(getMediaPath(company.id), '');
  await assert.rejects(sendPhoto(photoKey), /returned 503/);

  const answers = [buildAnswer(template.tasks[0], TEST_START_TIME, { photoKey })];

  await assert.rejects(staff.post(`/runs/${runId}/answers`, { answers }), /409.*photo_missing/);
});

test('GET /thumbnails names a photo whose file is missing and returns the others', async () => {
  const { sendPhoto, getPhotoPath, listThumbnailKeys } = await setUpStore();
  const [missingKey, storedKey] = [await sendPhoto(), await sendPhoto()];
  await rm(getPhotoPath(missingKey));

  assert.deepEqual(await listThumbnailKeys([missingKey, storedKey]), {
    photoKeys: [storedKey],
    missingPhotoKeys: [missingKey],
  });
});

test('GET /media/:id returns 404 for a photo whose file is missing', async () => {
  const { staff, sendPhoto, getPhotoPath } = await setUpStore();
  const photoKey = await sendPhoto();
  await rm(getPhotoPath(photoKey));

  await assert.rejects(staff.get(`/media/${photoKey}`), /returned 404/);
});

test('an upload returns 503 when no worker thread can start', async (testContext) => {
  const { sendPhoto } = await setUpStore();
  const threadError = Object.assign(new Error('EMFILE'), { code: 'ERR_WORKER_INIT_FAILED' });
  testContext.mock.method(server.mediaStorage, 'stageFile', () => Promise.reject(threadError));

  await assert.rejects(sendPhoto(), /returned 503/);
});

test('GET /thumbnails works on a full disk', async (testContext) => {
  const { sendPhoto, listThumbnailKeys } = await setUpStore();
  const photoKey = await sendPhoto();
  const diskError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
  testContext.mock.method(server.mediaStorage, 'saveFile', () => Promise.reject(diskError));

  assert.deepEqual(await listThumbnailKeys([photoKey]), { photoKeys: [photoKey], missingPhotoKeys: [] });
});

for (const [encoding, expectedStatus] of [
  ['baseline', 200],
  ['progressive', 404],
]) {
  test(`the thumbnail of a stored ${encoding} JPEG above the pixel limit returns ${expectedStatus}`, async () => {
    const { staff, sendPhoto, getPhotoPath } = await setUpStore();
    const photoKey = await sendPhoto();
    const picture = sharp(JPEG).resize(2100, 2100, { kernel: 'nearest' });
    await picture.jpeg({ progressive: encoding === 'progressive' }).toFile(getPhotoPath(photoKey));

    assert.equal((await staff.send('GET', `/media/${photoKey}/thumbnail`)).status, expectedStatus);
  });
}
