import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { createTemplate, PHOTO_TASK, startUnscheduledRun, uploadPhoto } from '../../dev/demo/checklists.js';
import { JPEG } from '../support/photos.js';
import { createRunTimeline } from '../support/runTimeline.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

/** Creates a run from 08:00 to 10:00 whose store is deleted at 09:30, and sets the clock to 11:00. */
async function createDeletedStoreRun(options) {
  const timeline = await createRunTimeline(server, options);
  timeline.setTime('09:30');
  await timeline.owner.delete(`/stores/${timeline.store.id}`);
  timeline.setTime('11:00');
  return timeline;
}

for (const role of ['staff', 'owner']) {
  test(`a deleted store accepts a run that its ${role} finished before the deletion`, async () => {
    const timeline = await createDeletedStoreRun();

    await timeline.completeRun(timeline[role], '09:00');

    const { status, answers } = await timeline.getRun();
    assert.deepEqual([status, answers.length], ['done', 1]);
  });
}

test('a deleted store accepts the photo of an earlier answer', async () => {
  const { staff, store, runId, buildFirstAnswer, getRun } = await createDeletedStoreRun({ tasks: [PHOTO_TASK] });

  const photoKey = await uploadPhoto(staff, store, JPEG);
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ photoKey })] });

  assert.equal((await getRun()).answers[0].photoKey, photoKey);
});

test('an earlier out-of-range reading opens an alert in a deleted store', async () => {
  const { staff, runId, buildFirstAnswer, getRun } = await createDeletedStoreRun();

  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 19 })] });

  assert.equal((await getRun()).alertCount, 1);
});

test('a member who was moved to another store after the deletion still delivers evidence', async () => {
  const { owner, staff, otherStore, completeRun, getRun } = await createDeletedStoreRun();
  await owner.put(`/members/${staff.member.id}`, { role: 'staff', storeIds: [otherStore.id] });

  await completeRun(staff, '09:00');

  assert.equal((await getRun()).status, 'done');
});

test('a deleted store accepts an unscheduled run only up to the day of its deletion', async () => {
  const { owner, staff, company, store } = await createDeletedStoreRun();
  const template = await createTemplate(owner, company.id, { allowUnscheduled: true });

  await startUnscheduledRun(staff, template, store, '2026-03-02');

  await assert.rejects(startUnscheduledRun(staff, template, store, '2026-03-03'), /store_deleted/);
});

test('a deleted store rejects an answer dated after the deletion', async () => {
  const { staff, answerRun } = await createDeletedStoreRun();

  await assert.rejects(answerRun(staff, '09:45'), /store_deleted/);
});

test("a deleted store rejects the evidence of another store's manager", async () => {
  const { owner, otherStore, answerRun } = await createDeletedStoreRun();
  const otherManager = await addMember(owner, 'manager', [otherStore]);

  await assert.rejects(answerRun(otherManager, '09:00'), /forbidden/);
});

test('a deleted store rejects the evidence of a removed member', async () => {
  const { owner, staff, answerRun } = await createDeletedStoreRun();
  await owner.delete(`/members/${staff.member.id}`);

  await assert.rejects(answerRun(staff, '09:00'), /forbidden/);
});

test("a deleted store's run cannot be excused", async () => {
  const { owner, runId } = await createDeletedStoreRun();

  await assert.rejects(owner.post(`/runs/${runId}/excuse`, { reason: 'Loja fechada' }), /store_deleted/);
});
