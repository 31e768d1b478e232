import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMilliseconds, HOUR_MS } from '@prumo/domain/time';
import { addMember } from '../../dev/demo/accounts.js';
import { listOpenActions } from '../../dev/demo/correctiveActions.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { createOpenAction } from '../support/correctiveActions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam, TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

/** Posts as a device that queued the write again at `resentAt`, and returns the error code, or null. */
async function resendWrite(person, path, body, resentAt = TEST_START_TIME) {
  const headers = { Authorization: `Bearer ${person.token}`, 'Content-Type': 'application/json' };
  const init = { method: 'POST', headers: { ...headers, 'X-Resent-At': resentAt }, body: JSON.stringify(body) };
  const response = await fetch(server.apiUrl + path, init);
  const text = await response.text();
  return response.ok ? null : `${response.status} ${JSON.parse(text).error.code}`;
}

const resolveUnknownAlert = (manager, resentAt) =>
  resendWrite(manager, `/alerts/${randomUUID()}/resolve`, { note: 'Porta fechada' }, resentAt);
const buildClosing = (alertIds) => ({ note: 'Termostato trocado', lastAlertId: alertIds.at(-1), alertIds });

test('a resent resolution waits for its alert', async () => {
  const { manager } = await createTeam(server);

  assert.equal(await resolveUnknownAlert(manager), '503 awaiting_resend');
});

test('a resent write is rejected once it has waited for a day', async () => {
  const { manager } = await createTeam(server);

  assert.equal(await resolveUnknownAlert(manager, addMilliseconds(TEST_START_TIME, -25 * HOUR_MS)), '404 not_found');
});

test('an X-Resent-At that is no instant is ignored', async () => {
  const { manager } = await createTeam(server);

  assert.equal(await resolveUnknownAlert(manager, 'soon'), '404 not_found');
});

test("a resent finish waits for a colleague's answers", async () => {
  const { staff, runId } = await createScheduledChecklist(server);
  const finish = { finishId: randomUUID(), finishedAt: TEST_START_TIME };

  assert.equal(await resendWrite(staff, `/runs/${runId}/finish`, finish), '503 awaiting_resend');
});

test('a resent comment waits for the assignment that permits it', async () => {
  const { staff, path } = await createOpenAction(server);

  assert.equal(
    await resendWrite(staff, `${path}/comments`, { id: randomUUID(), note: 'Feito' }),
    '503 awaiting_resend',
  );
});

test('a resent answer waits for the reassignment that permits it', async () => {
  const { owner, store, runId, schedule, buildFirstAnswer } = await createScheduledChecklist(server);
  const colleague = await addMember(owner, 'staff', [store]);
  const body = { scheduleId: schedule.id, date: '2026-03-02', answers: [buildFirstAnswer()] };

  assert.equal(await resendWrite(colleague, `/runs/${runId}/answers`, body), '503 awaiting_resend');
});

test("a resent write to a store outside the user's scope is rejected at once", async () => {
  const { staff, otherStore } = await createTeam(server);
  const entry = { id: randomUUID(), storeId: otherStore.id, productName: 'Alface', reason: 'spoiled' };

  assert.equal(await resendWrite(staff, '/waste', entry), '403 forbidden');
});

test('a comment reaches an action that has a new id through its alert', async () => {
  const { manager, alert, path } = await createOpenAction(server);
  const comment = { id: randomUUID(), note: 'Técnico chamado', lastAlertId: alert.id };

  await manager.post(`/corrective-actions/${randomUUID()}/comments`, comment);

  assert.equal((await manager.get(path)).comments[0].note, 'Técnico chamado');
});

test("another company's alert gives no access to its action", async () => {
  const { alert, path } = await createOpenAction(server);
  const ownAction = await createOpenAction(server);

  for (const actionPath of [path, ownAction.path, `/corrective-actions/${randomUUID()}`]) {
    assert.equal((await ownAction.manager.send('POST', `${actionPath}/close`, buildClosing([alert.id]))).status, 403);
  }
});

test('a resent closing waits for each alert that it resolved', async () => {
  const { manager, alert, path } = await createOpenAction(server);

  assert.equal(
    await resendWrite(manager, `${path}/close`, buildClosing([randomUUID(), alert.id])),
    '503 awaiting_resend',
  );
});

test('a resent closing waits for its last alert', async () => {
  const { manager, path } = await createOpenAction(server);
  const closing = { ...buildClosing([]), lastAlertId: randomUUID() };

  assert.equal(await resendWrite(manager, `${path}/close`, closing), '503 awaiting_resend');
});

test('a resent closing leaves open a later alert that was resent before its own', async () => {
  const { manager, alert: laterAlert, store, sendReading } = await createOpenAction(server);
  const seenAlert = await sendReading(10);
  const closing = { ...buildClosing([seenAlert.id]), closedAt: TEST_START_TIME };

  await resendWrite(manager, `/corrective-actions/${randomUUID()}/close`, closing);

  assert.deepEqual(
    (await listOpenActions(manager, store)).map(({ lastAlertId }) => lastAlertId),
    [laterAlert.id],
  );
});

test("a count's resent submissions and reopening are stored in their original order", async () => {
  const { manager, store } = await createTeam(server);
  const resendChange = (action, baseVersion) =>
    resendWrite(manager, `/inventory-counts/${action}`, {
      storeId: store.id,
      weekStart: '2026-03-02',
      baseVersion,
      writeId: randomUUID(),
    });
  await manager.post('/inventory-counts', {
    id: randomUUID(),
    storeId: store.id,
    weekStart: '2026-03-02',
    status: 'draft',
    lines: [],
  });

  const earlyResults = [await resendChange('submit', 2), await resendChange('reopen', 1)];
  const orderedResults = [
    await resendChange('submit', 1),
    await resendChange('reopen', 1),
    await resendChange('submit', 2),
  ];

  assert.deepEqual(earlyResults, ['503 awaiting_resend', '503 awaiting_resend']);
  assert.deepEqual(orderedResults, [null, null, null]);
});
