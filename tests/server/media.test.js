import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { addMember } from '../../dev/demo/accounts.js';
import { buildAnswer, PHOTO_TASK, uploadPhoto } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { JPEG, renderPicture, UNDECODABLE_JPEG } from '../support/photos.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

// These precede the first test, because node:test runs `after` hooks as soon as the tests declared so far have ended.
const PNG = await renderPicture(1, 'png');
const OVERSIZE_JPEG = await sharp(JPEG).resize(2100, 2100, { kernel: 'nearest' }).toBuffer();
const server = await setUpTestServer();

async function setUpPhotoRun() {
  const checklist = await createScheduledChecklist(server, { tasks: [PHOTO_TASK, PHOTO_TASK] });
  const { staff, store, template, runId } = checklist;
  async function answerTask(taskIndex, photoKey) {
    const answer = buildAnswer(template.tasks[taskIndex], TEST_START_TIME, { photoKey });
    return (await staff.post(`/runs/${runId}/answers`, { answers: [answer] })).answers.at(-1);
  }
  return { ...checklist, answerTask, photoKey: await uploadPhoto(staff, store, JPEG) };
}

test('concurrent replays of an upload all succeed', async () => {
  const { manager, staff, store } = await setUpPhotoRun();
  const id = crypto.randomUUID();

  await Promise.all(Array.from({ length: 8 }, () => uploadPhoto(staff, store, JPEG, id)));

  assert.deepEqual(await manager.get(`/media/${id}`), JPEG);
});

test('a stored photo is never replaced', async () => {
  const { staff, store, photoKey } = await setUpPhotoRun();

  await assert.rejects(uploadPhoto(staff, store, await renderPicture(2, 'jpeg'), photoKey), /409.*photo_conflict/);

  assert.deepEqual(await staff.get(`/media/${photoKey}`), JPEG);
});

for (const [description, bytes, expectedError] of [
  ['a PNG', PNG, /400.*invalid_photo/],
  ['a truncated JPEG', JPEG.subarray(0, 2000), /400.*invalid_photo/],
  ['text between JPEG markers', Buffer.from('\xff\xd8\xff<html>\xff\xd9', 'latin1'), /400.*invalid_photo/],
  ['a JPEG of over 4 megapixels', OVERSIZE_JPEG, /400.*invalid_photo.*2100×2100/],
  ['an empty file', Buffer.alloc(0), /400.*invalid_photo/],
  ['a file over 5 MB', Buffer.alloc(6 * 1024 * 1024), /413.*too_large/],
]) {
  test(`POST /media rejects ${description}`, async () => {
    const { staff, store } = await setUpPhotoRun();

    await assert.rejects(uploadPhoto(staff, store, bytes), expectedError);
  });
}

test('a thumbnail is 240 px on its long edge', async () => {
  const { manager, photoKey } = await setUpPhotoRun();

  const { width, height } = await sharp(await manager.get(`/media/${photoKey}/thumbnail`)).metadata();

  assert.deepEqual([width, height], [180, 240]);
});

test('the thumbnail of a photo that cannot be decoded returns 404', async () => {
  const { staff, store } = await setUpPhotoRun();
  const photoKey = await uploadPhoto(staff, store, UNDECODABLE_JPEG);

  assert.equal((await staff.send('GET', `/media/${photoKey}/thumbnail`)).status, 404);
});

test("staff cannot read the photo of a colleague's run", async () => {
  const { owner, store, photoKey, answerTask } = await setUpPhotoRun();
  await answerTask(0, photoKey);
  const colleague = await addMember(owner, 'staff', [store]);

  await assert.rejects(colleague.get(`/media/${photoKey}`), /returned 403/);
});

test("an answer cannot refer to another store's photo", async () => {
  const { owner, otherStore, answerTask } = await setUpPhotoRun();

  await assert.rejects(answerTask(0, await uploadPhoto(owner, otherStore, JPEG)), /409.*photo_missing/);
});

test("staff cannot attach someone else's photo to their answer", async () => {
  const { manager, store, answerTask } = await setUpPhotoRun();

  await assert.rejects(answerTask(0, await uploadPhoto(manager, store, JPEG)), /409.*photo_missing/);
});

test('the same bytes on a second task are flagged duplicate_photo', async () => {
  const { staff, store, photoKey, answerTask } = await setUpPhotoRun();
  const firstAnswer = await answerTask(0, photoKey);

  const secondAnswer = await answerTask(1, await uploadPhoto(staff, store, JPEG));

  assert.deepEqual([firstAnswer.flags, secondAnswer.flags], [[], ['duplicate_photo']]);
});

test('after 30 days only unreferenced photos are removed', async () => {
  const { staff, store, photoKey, answerTask } = await setUpPhotoRun();
  await answerTask(0, photoKey);
  const unreferencedKey = await uploadPhoto(staff, store, JPEG);

  await server.runJobsAt('2026-04-02T10:00:00Z');

  assert.equal((await staff.send('GET', `/media/${photoKey}`)).status, 200);
  assert.equal((await staff.send('GET', `/media/${unreferencedKey}`)).status, 404);
});
