import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { createRunTimeline, toInstant } from '../support/runTimeline.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

/** At 07:00 the owner assigns the run to the manager. Then `sender`'s assignment of `time` to Bruno arrives. */
async function deliverReassignment(sender, time) {
  const timeline = await createRunTimeline(server);
  const { owner, manager, store, runId, setTime } = timeline;
  const colleague = await addMember(owner, 'staff', [store], { name: 'Bruno Dias' });
  setTime('07:00');
  await owner.post(`/runs/${runId}/reassign`, { assigneeId: manager.user.id });
  setTime('08:00');
  await timeline[sender].post(`/runs/${runId}/reassign`, { assigneeId: colleague.user.id, actedAt: toInstant(time) });
  return { ...timeline, colleague };
}

for (const [description, sender, time, expectedName] of [
  ["does not undo a colleague's later one", 'manager', '06:30', 'Marcos Lima'],
  ["replaces a colleague's earlier one", 'manager', '07:30', 'Bruno Dias'],
  ["replaces the same user's, whatever the device's clock says", 'owner', '06:30', 'Bruno Dias'],
]) {
  test(`a queued reassignment ${description}`, async () => {
    const { getRun } = await deliverReassignment(sender, time);

    assert.equal((await getRun()).assigneeName, expectedName);
  });
}

test('the assignee of an outdated reassignment can deliver their answers', async () => {
  const { colleague, answerRun } = await deliverReassignment('manager', '06:30');

  assert.equal((await answerRun(colleague, '08:00')).answers.length, 1);
});
