import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pickFields } from '@prumo/domain/collections';
import { addMember } from '../../dev/demo/accounts.js';
import { assignAction, listOpenActions } from '../../dev/demo/correctiveActions.js';
import { createProduct, createSupplier, submitCount } from '../../dev/demo/inventory.js';
import { createLabel, createLabelOutcome, createWasteEntry } from '../../dev/demo/labels.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { finishRunAt } from '../support/runHistory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

/** March 2 is on time with an alert, 3 on time, 4 late with an alert, 5 to 8 missed, and 9 is not due yet. */
async function setUpEightDays(scheduleFields) {
  const checklist = await createScheduledChecklist(server, scheduleFields);
  await server.runJobsAt('2026-03-09T09:00:00-03:00');
  await finishRunAt(checklist, '2026-03-02T09:00', { value: 9 });
  await finishRunAt(checklist, '2026-03-03T10:00', { value: 4 });
  await finishRunAt(checklist, '2026-03-04T10:01', { value: 9 });
  return checklist;
}

const RUN_FIELDS = ['runCount', 'onTimeCount', 'unverifiedCount', 'earlyCount', 'lateCount', 'missedCount'];
const getMetrics = (row) => pickFields(row, [...RUN_FIELDS, 'alertCount', 'onTimePercent']);

test('GET /comparison counts the runs of the last 7 days that are finished or past due', async () => {
  const { manager } = await setUpEightDays();

  const { stores } = await manager.get('/comparison?days=7');

  assert.deepEqual(stores.map(getMetrics), [
    {
      runCount: 6,
      onTimeCount: 1,
      unverifiedCount: 1,
      earlyCount: 0,
      lateCount: 1,
      missedCount: 4,
      alertCount: 1,
      onTimePercent: 17,
    },
  ]);
});

test("GET /comparison counts a person's assigned runs over 30 days", async () => {
  const { manager } = await setUpEightDays();

  const { people } = await manager.get('/comparison?days=30');

  assert.equal(people[0].name, 'Ana Souza');
  assert.deepEqual(people.map(getMetrics), [
    {
      runCount: 7,
      onTimeCount: 2,
      unverifiedCount: 2,
      earlyCount: 0,
      lateCount: 1,
      missedCount: 4,
      alertCount: 2,
      onTimePercent: 29,
    },
  ]);
});

test("GET /comparison counts a role's missed runs for the store and for no person", async () => {
  const { manager } = await setUpEightDays({ assigneeRole: 'staff' });

  const { stores, people } = await manager.get('/comparison?days=7');

  assert.equal(stores[0].missedCount, 4);
  assert.deepEqual(
    people.map(({ runCount, missedCount }) => [runCount, missedCount]),
    [[2, 0]],
  );
});

test('GET /comparison lists a store without runs last, with no percentage', async () => {
  const { owner } = await setUpEightDays();

  const { stores } = await owner.get('/comparison?days=7');

  assert.deepEqual(
    stores.map((store) => store.onTimePercent),
    [17, null],
  );
});

test('GET /comparison returns 400 for a period other than 7 or 30 days', async () => {
  const { manager } = await createScheduledChecklist(server);

  assert.equal((await manager.send('GET', '/comparison?days=9999')).status, 400);
});

/** Returns `field` of the caller's only store for the previous 7 days and for the last 7. */
async function compareField(caller, field) {
  const [store] = (await caller.get('/comparison?days=7')).stores;
  return [store.previous[field], store[field]];
}

test('GET /comparison gives the on-time percentage of the previous period', async () => {
  const { manager } = await setUpEightDays();

  assert.deepEqual(await compareField(manager, 'onTimePercent'), [100, 17]);
});

test("GET /comparison leaves this period's alerts out of the previous one", async () => {
  const { manager } = await setUpEightDays();

  assert.deepEqual(await compareField(manager, 'alertCount'), [1, 1]);
});

async function setUpCorrectiveAction() {
  const checklist = await createScheduledChecklist(server, { weekdays: [1] });
  server.clock.setTime('2026-03-02T09:00:00-03:00');
  await finishRunAt(checklist, '2026-03-02T09:00', { value: 9 });
  const [action] = await listOpenActions(checklist.manager, checklist.store);
  return { ...checklist, action };
}

test('a corrective action that is weeks old counts while it is overdue', async () => {
  const { manager, staff, action } = await setUpCorrectiveAction();
  await assignAction(manager, action, staff, '2026-03-27');

  server.clock.setTime('2026-03-30T12:00:00-03:00');

  assert.deepEqual(await compareField(manager, 'overdueActionCount'), [0, 1]);
});

test('a corrective action that was closed in this period was open in the previous one', async () => {
  const { manager, action } = await setUpCorrectiveAction();
  server.clock.setTime('2026-03-10T12:00:00-03:00');

  await manager.post(`/corrective-actions/${action.id}/close`, { note: 'Termostato trocado' });

  assert.deepEqual(await compareField(manager, 'openActionCount'), [1, 0]);
});

test('a container counts in each period in which it stayed in the store after its expiry', async () => {
  const { manager, store } = await createTeam(server);
  const label = await createLabel(manager, store, { copyCount: 3, expiresAt: '2026-03-03T12:00:00Z' });
  server.clock.setTime('2026-03-12T12:00:00Z');

  await createLabelOutcome(manager, label, { outcome: 'used', copyCount: 1, recordedAt: '2026-03-03T11:00:00Z' });
  await createLabelOutcome(manager, label, { outcome: 'discarded', copyCount: 1, recordedAt: '2026-03-03T13:00:00Z' });

  assert.deepEqual(await compareField(manager, 'expiredContainerCount'), [2, 1]);
});

test('a container that was used before its expiry counts in no period', async () => {
  const { manager, store } = await createTeam(server);
  const label = await createLabel(manager, store, { expiresAt: '2026-03-03T12:00:00Z' });
  await createLabelOutcome(manager, label, { outcome: 'used' });

  server.clock.setTime('2026-03-04T12:00:00Z');

  assert.deepEqual(await compareField(manager, 'expiredContainerCount'), [0, 0]);
});

test('clearing the label backlog leaves its containers in the earlier periods', async () => {
  const { manager, store } = await createTeam(server);
  await createLabel(manager, store, { preparedAt: '2026-01-01T12:00:00Z', expiresAt: '2026-01-03T12:00:00Z' });

  await manager.post('/labels/backlog/clear', { storeId: store.id });

  assert.deepEqual(await compareField(manager, 'expiredContainerCount'), [1, 1]);
});

test("waste counts in the period of the store's date", async () => {
  const { owner, manager, company, store } = await createTeam(server);
  const { id: productId, unit } = await createProduct(owner, company);
  await createSupplier(owner, company, { prices: [{ productId, priceCents: 500 }] });
  server.clock.setTime('2026-03-09T12:00:00-03:00');

  await createWasteEntry(manager, store, { productId, unit, quantity: 1, recordedAt: '2026-03-02T23:59:00-03:00' });
  await createWasteEntry(manager, store, { productId, unit, quantity: 3, recordedAt: '2026-03-03T00:00:00-03:00' });

  assert.deepEqual(await compareField(manager, 'wasteCents'), [500, 1500]);
});

test("last week's count is not this week's", async () => {
  const { owner, manager, company, store } = await createTeam(server);
  await submitCount(manager, store, [{ productId: (await createProduct(owner, company)).id, qty: 1 }]);

  server.clock.setTime('2026-03-09T12:00:00-03:00');

  assert.deepEqual(await compareField(manager, 'isCountDone'), [true, false]);
});

test("an auditor's comparison has no waste or inventory", async () => {
  const { owner, store } = await createTeam(server);
  const auditor = await addMember(owner, 'auditor', [store]);

  assert.doesNotMatch(JSON.stringify(await auditor.get('/comparison')), /wasteCents|discardCount|isCountDone/);
});
