import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createLabel, createLabelOutcome, createSavedBatch } from '../../dev/demo/labels.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function setUpLabel(fields) {
  const team = await createTeam(server);
  const { staff, store } = team;
  const label = await createLabel(staff, store, { copyCount: 3, ...fields });
  return {
    ...team,
    label,
    readLabel: () => staff.get(`/labels/${label.id}`),
    undoOutcome: (outcomeId) => staff.post(`/labels/${label.id}/outcomes/${outcomeId}/undo`, {}),
    relabelCopy: (handling, newFields) =>
      createLabel(staff, store, {
        handling,
        sourceLabelId: label.id,
        sourceCopyNumber: 2,
        preparedAt: '2026-03-02T13:00:00Z',
        expiresAt: '2026-03-20T13:00:00Z',
        ...newFields,
      }),
  };
}

test('another outcome for a closed copy returns 409 with what is stored', async () => {
  const { staff, label } = await setUpLabel();
  await createLabelOutcome(staff, label, { copyNumber: 2 });

  await assert.rejects(
    createLabelOutcome(staff, label, { copyNumber: 2, outcome: 'discarded' }),
    /409.*container_closed.*used/,
  );
});

test('two devices that discard the same copy at once record one discard', async () => {
  const { staff, manager, store, label } = await setUpLabel();

  await Promise.all(
    [staff, manager].map((person) => createLabelOutcome(person, label, { copyNumber: 2, outcome: 'discarded' })),
  );

  assert.equal((await manager.get(`/waste/summary?store=${store.id}&month=2026-03`)).discardCount, 1);
});

test('a copyNumber beyond the label returns 400', async () => {
  const { staff, label } = await setUpLabel();

  await assert.rejects(createLabelOutcome(staff, label, { copyNumber: 4 }), /returned 400/);
});

test('a late replay of an undone outcome leaves the copy open', async () => {
  const { staff, label, undoOutcome } = await setUpLabel();
  const fields = { id: randomUUID(), copyNumber: 2 };
  await createLabelOutcome(staff, label, fields);
  await undoOutcome(fields.id);

  assert.equal((await createLabelOutcome(staff, label, fields)).usedCount, 0);
});

test('a discard that arrives after its undo leaves the copy open and is no waste', async () => {
  const { staff, manager, store, label, undoOutcome } = await setUpLabel();
  const id = randomUUID();
  await undoOutcome(id);

  const { discardedCount } = await createLabelOutcome(staff, label, { id, copyNumber: 2, outcome: 'discarded' });

  const { discardCount } = await manager.get(`/waste/summary?store=${store.id}&month=2026-03`);
  assert.deepEqual([discardedCount, discardCount], [0, 0]);
});

test('undoing a discard removes it from the waste', async () => {
  const { staff, manager, store, label, undoOutcome } = await setUpLabel();
  const id = randomUUID();
  await createLabelOutcome(staff, label, { id, outcome: 'discarded' });

  await undoOutcome(id);

  assert.deepEqual((await manager.get(`/waste?store=${store.id}&month=2026-03`)).items, []);
});

test("a thawed label keeps its source's brand, lot and manufacturer's expiry", async () => {
  const origin = { brand: 'Serra Azul', lot: 'L7', manufacturerExpiryDate: '2026-06-01' };
  const { relabelCopy } = await setUpLabel({ storageMethod: 'frozen', ...origin });

  const { brand, lot, manufacturerExpiryDate, storageMethod } = await relabelCopy('thawed');

  assert.deepEqual({ brand, lot, manufacturerExpiryDate, storageMethod }, { ...origin, storageMethod: 'thawing' });
});

test('a replayed relabelling closes one copy of its source', async () => {
  const { relabelCopy, readLabel } = await setUpLabel();
  const id = randomUUID();

  await Promise.all([1, 2].map(() => relabelCopy('portioned', { id, sourceCopyNumber: null })));

  const { outcomes } = await readLabel();
  assert.deepEqual(
    outcomes.map((outcome) => [outcome.id, outcome.outcome, outcome.copyNumbers]),
    [[id, 'relabelled', [1]]],
  );
});

test('portioning never extends the expiry', async () => {
  const { label, relabelCopy } = await setUpLabel();

  assert.equal((await relabelCopy('portioned')).expiresAt, label.expiresAt);
});

for (const [description, fields] of [
  ['an expired', { expiresAt: '2026-03-02T13:00:00Z' }],
  ['a thawed', { storageMethod: 'thawing' }],
]) {
  test(`freezing ${description} container returns 409`, async () => {
    const { relabelCopy } = await setUpLabel(fields);

    await assert.rejects(relabelCopy('frozen'), /409.*relabel_forbidden/);
  });
}

test('a relabelling that uploads after its source has expired and been discarded is stored', async () => {
  const { manager, label, relabelCopy } = await setUpLabel();
  server.clock.setTime('2026-03-05T13:00:00Z');
  await createLabelOutcome(manager, label, { outcome: 'discarded' });

  assert.equal((await relabelCopy('frozen')).expiresAt, '2026-03-20T13:00:00.000Z');
});

test('a relabelling cannot be undone', async () => {
  const { relabelCopy, undoOutcome } = await setUpLabel();
  const { id } = await relabelCopy('frozen');

  await assert.rejects(undoOutcome(id), /409.*relabel_final/);
});

test('a relabelling that arrives after an undo of its id closes its source container', async () => {
  const { relabelCopy, undoOutcome, readLabel } = await setUpLabel();
  const id = randomUUID();
  await undoOutcome(id);

  await relabelCopy('frozen', { id });

  const { outcomes } = await readLabel();
  assert.deepEqual(
    outcomes.map(({ outcome, copyNumbers, undoneAt }) => [outcome, copyNumbers, undoneAt]),
    [['relabelled', [2], null]],
  );
});

test("an undo with the id of another company's outcome returns 403", async () => {
  const { staff, label } = await setUpLabel();
  const id = randomUUID();
  await createLabelOutcome(staff, label, { id });
  const { undoOutcome } = await setUpLabel();

  await assert.rejects(undoOutcome(id), /403/);
});

test('a closed label leaves the working set after 7 days, and an expired open one stays', async () => {
  const { staff, store, label } = await setUpLabel();
  await createLabelOutcome(staff, await createLabel(staff, store));
  server.clock.setTime('2026-03-09T13:00:00Z');
  const replica = await downloadReplica(staff);
  assert.equal(replica.list('label').length, 2);

  server.clock.setTime('2026-03-10T13:00:00Z');
  await replica.sync();

  assert.deepEqual(
    replica.list('label').map(({ id }) => id),
    [label.id],
  );
});

for (const [query, expectedLots] of [
  ['text=FEIJAO+serra', ['L2', 'L1']],
  ['text=feijão&status=open', ['L1']],
  ['text=l2', ['L2']],
  ['text=%25', []],
]) {
  test(`GET /labels/search?${query} finds [${expectedLots}] in the stores in scope`, async () => {
    const fields = { productName: 'Feijão', brand: 'Serra Azul' };
    const { owner, manager, company, store, otherStore } = await setUpLabel({ ...fields, lot: 'L1' });
    await createLabelOutcome(
      owner,
      await createLabel(owner, store, { ...fields, lot: 'L2', preparedAt: '2026-03-01T14:00:00Z' }),
    );
    await createLabel(owner, otherStore, { ...fields, lot: 'L3' });

    const { items } = await manager.get(`/labels/search?company=${company.id}&${query}`);

    assert.deepEqual(
      items.map(({ lot }) => lot),
      expectedLots,
    );
  });
}

test('a saved batch of over 200 copies returns 400', async () => {
  const { staff, store } = await createTeam(server);
  const item = { productName: 'Farofa', shelfLifeMinutes: 60, copyCount: 101 };

  await assert.rejects(createSavedBatch(staff, store, { items: [item, item] }), /returned 400/);
});
