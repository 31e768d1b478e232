import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function setUpAlert() {
  const checklist = await createScheduledChecklist(server);
  async function sendReading(value) {
    const answer = checklist.buildFirstAnswer({ value });
    await checklist.staff.post(`/runs/${checklist.runId}/answers`, { answers: [answer] });
    return answer;
  }
  const { id } = await sendReading(9);
  const sendResolution = (person, note) => person.send('POST', `/alerts/${id}/resolve`, { note });
  return { ...checklist, sendReading, sendResolution };
}

const listValues = (page) => page.items.map((alert) => alert.value);

test('an alert stays open after its task is answered again within range', async () => {
  const { manager, sendReading } = await setUpAlert();

  await sendReading(4);

  assert.deepEqual(listValues(await manager.get('/alerts')), [9]);
});

test('a resolved alert moves to the resolved list with its note and author', async () => {
  const { manager, sendResolution } = await setUpAlert();

  await sendResolution(manager, 'Termostato trocado');

  const [alert] = (await manager.get('/alerts?status=resolved')).items;
  assert.deepEqual([alert.resolutionNote, alert.resolvedByUserName], ['Termostato trocado', 'Marcos Lima']);
  assert.deepEqual(listValues(await manager.get('/alerts')), []);
});

test('concurrent replays of a resolution all succeed', async () => {
  const { manager, sendResolution } = await setUpAlert();

  const responses = await Promise.all([1, 2, 3].map(() => sendResolution(manager, 'Termostato trocado')));

  assert.deepEqual(
    responses.map((response) => response.status),
    [200, 200, 200],
  );
});

test("a second person's resolution returns 409 and keeps the first", async () => {
  const { manager, owner, runId, sendResolution } = await setUpAlert();
  await sendResolution(manager, 'Termostato trocado');

  const response = await sendResolution(owner, 'Produtos descartados');

  assert.deepEqual([response.status, response.body.error.code], [409, 'alert_already_resolved']);
  assert.equal((await owner.get(`/runs/${runId}`)).answers[0].alert.resolutionNote, 'Termostato trocado');
});

test('a resolution with a blank note returns 400', async () => {
  const { manager, sendResolution } = await setUpAlert();

  assert.equal((await sendResolution(manager, '  ')).status, 400);
});

test('staff cannot resolve their own alert', async () => {
  const { staff, sendResolution } = await setUpAlert();

  assert.equal((await sendResolution(staff, 'Tudo certo')).status, 403);
});

test("staff do not receive a manager's resolution with their run", async () => {
  const { manager, staff, runId, sendResolution } = await setUpAlert();

  await sendResolution(manager, 'Termostato trocado');

  assert.equal((await staff.get(`/runs/${runId}`)).answers[0].alert, null);
});

test("another store's manager has no access to an alert", async () => {
  const { owner, otherStore, sendResolution } = await setUpAlert();
  const otherManager = await addMember(owner, 'manager', [otherStore]);

  assert.deepEqual(listValues(await otherManager.get('/alerts')), []);
  assert.equal((await sendResolution(otherManager, 'Tudo certo')).status, 403);
});

test('GET /alerts pages from the newest', async () => {
  const { manager, sendReading } = await setUpAlert();
  await sendReading(10);
  await sendReading(11);

  const firstPage = await manager.get('/alerts?limit=2');
  const secondPage = await manager.get(`/alerts?limit=2&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([firstPage, secondPage].map(listValues), [[11, 10], [9]]);
});
