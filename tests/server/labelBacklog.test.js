import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLabel, createLabel, createLabelOutcome } from '../../dev/demo/labels.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const BACKLOG_DATES = { preparedAt: '2026-01-01T13:00:00Z', expiresAt: '2026-01-04T13:00:00Z' };

const server = await setUpTestServer();

/** Creates a store with a `label` of three copies in its backlog, and a `recentLabel` that has also expired. */
async function setUpBacklog() {
  const team = await createTeam(server);
  const { manager, staff, store } = team;
  const label = await createLabel(staff, store, { ...BACKLOG_DATES, copyCount: 3 });
  return {
    ...team,
    label,
    recentLabel: await createLabel(staff, store, { ...BACKLOG_DATES, expiresAt: '2026-01-31T13:00:00Z' }),
    readLabel: ({ id } = label) => staff.get(`/labels/${id}`),
    readBacklog: () => staff.get(`/labels/backlog?store=${store.id}`),
    clearBacklog: () => manager.post('/labels/backlog/clear', { storeId: store.id }),
  };
}

const listIds = (labels) => labels.map(({ id }) => id);

test('an open label moves from the working set to the backlog 30 days after it expires', async () => {
  const { staff, readBacklog } = await setUpBacklog();
  const replica = await downloadReplica(staff);
  assert.deepEqual([replica.list('label').length, await readBacklog()], [1, { containerCount: 3 }]);

  server.clock.setTime('2026-03-03T13:00:00Z');
  await replica.sync();

  assert.deepEqual([replica.list('label').length, await readBacklog()], [0, { containerCount: 4 }]);
});

test('GET /labels?status=backlog lists only the backlog', async () => {
  const { staff, store, label } = await setUpBacklog();

  const { items } = await staff.get(`/labels?store=${store.id}&status=backlog`);

  assert.deepEqual(listIds(items), [label.id]);
});

test('clearing the backlog closes only the copies that were never marked', async () => {
  const { staff, label, readLabel, clearBacklog } = await setUpBacklog();
  await createLabelOutcome(staff, label, { copyNumber: 2, outcome: 'discarded', recordedAt: '2026-01-05T13:00:00Z' });

  await clearBacklog();

  assert.deepEqual(
    (await readLabel()).outcomes.map(({ outcome, copyNumbers }) => `${outcome} ${copyNumbers}`),
    ['discarded 2', 'cleared 1,3'],
  );
});

test("clearing the backlog leaves recent labels and another store's backlog open", async () => {
  const { owner, otherStore, recentLabel, clearBacklog } = await setUpBacklog();
  const otherLabel = await createLabel(owner, otherStore, BACKLOG_DATES);

  await clearBacklog();

  for (const { id } of [recentLabel, otherLabel]) assert.equal((await owner.get(`/labels/${id}`)).isOpen, true);
});

test("clearing the backlog adds nothing to the month's waste", async () => {
  const { manager, store, clearBacklog } = await setUpBacklog();

  await clearBacklog();

  assert.equal((await manager.get(`/waste/summary?store=${store.id}&month=2026-03`)).discardCount, 0);
});

test('cleared labels do not enter the working set', async () => {
  const { staff, recentLabel, clearBacklog } = await setUpBacklog();

  await clearBacklog();

  assert.deepEqual(listIds((await downloadReplica(staff)).list('label')), [recentLabel.id]);
});

test('undoing a cleared outcome returns its containers to the backlog', async () => {
  const { staff, label, readLabel, readBacklog, clearBacklog } = await setUpBacklog();
  await clearBacklog();
  const [outcome] = (await readLabel()).outcomes;

  await staff.post(`/labels/${label.id}/outcomes/${outcome.id}/undo`, {});

  assert.deepEqual(await readBacklog(), { containerCount: 3 });
});

test('one request clears 1,000 labels and returns what remains', async () => {
  const { staff, manager, store } = await createTeam(server);
  for (const length of [200, 200, 200, 200, 200, 5]) {
    const labels = Array.from({ length }, () => buildLabel(store, BACKLOG_DATES));
    await staff.post('/labels/batch', { storeId: store.id, labels });
  }

  assert.deepEqual(await manager.post('/labels/backlog/clear', { storeId: store.id }), { containerCount: 5 });
});
