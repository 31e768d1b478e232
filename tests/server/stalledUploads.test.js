import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadPhoto } from '../../dev/demo/checklists.js';
import { JPEG } from '../support/photos.js';
import { waitUntil } from '../support/productionServer.js';
import { startStalledUpload } from '../support/stalledUploads.js';
import { createTeam } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

/** Stopping the server closes its uploads, which frees the process's upload memory for the next test. */
async function setUpServer(testContext) {
  const server = await startTestServer();
  testContext.after(server.stop);

  /** Starts one upload more than `admittedCount`, and waits for the rejection. */
  async function stallUploads(person, store, admittedCount = 4) {
    const uploads = Array.from({ length: admittedCount + 1 }, () => startStalledUpload(server.apiUrl, person, store));
    await waitUntil(() => uploads.some((upload) => upload.status));
    return uploads;
  }
  return { server, stallUploads, ...(await createTeam(server)) };
}

test("a user's fifth stalled upload gets 503 at once, while a colleague can upload", async (testContext) => {
  const { manager, staff, store, stallUploads } = await setUpServer(testContext);

  const uploads = await stallUploads(staff, store);

  await assert.doesNotReject(uploadPhoto(manager, store, JPEG));
  assert.deepEqual(
    uploads.flatMap((upload) => upload.status ?? []),
    [503],
  );
});

test('a client can send the whole body of a rejected upload', async (testContext) => {
  const { server, staff, store, stallUploads } = await setUpServer(testContext);
  await stallUploads(staff, store);

  const upload = startStalledUpload(server.apiUrl, staff, store, Buffer.alloc(5_000_000));

  await waitUntil(() => upload.status && upload.request.writableLength === 0);
  assert.deepEqual([upload.status, upload.error], [503, null]);
});

test('a closed connection frees the memory of its upload', async (testContext) => {
  const { staff, store, stallUploads } = await setUpServer(testContext);
  const uploads = await stallUploads(staff, store);
  await assert.rejects(uploadPhoto(staff, store, JPEG), /returned 503/);

  for (const { request } of uploads) request.destroy();

  assert.ok(await waitUntil(() => uploadPhoto(staff, store, JPEG).catch(() => null)));
});

test("a company can upload a photo when others' stalled uploads have used up the process's memory", async (testContext) => {
  const { server, staff, store, stallUploads } = await setUpServer(testContext);
  for (const admittedCounts of [
    [4, 4, 0],
    [4, 4, 0],
    [4, 0, 0],
  ]) {
    const team = await createTeam(server);
    for (const [index, person] of [team.owner, team.manager, team.staff].entries()) {
      await stallUploads(person, team.store, admittedCounts[index]);
    }
  }

  await assert.doesNotReject(uploadPhoto(staff, store, JPEG));
});
