import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeAnswerFlags,
  computePhotoSize,
  deriveRunId,
  isFallbackAssignee,
  isOutOfRange,
  taskSchema,
} from '@prumo/domain/checklists';

const NOW = '2026-03-02T10:00:00.000Z';
const STORE = { lat: -23.55, lng: -46.63, radiusM: 100 };

function getFlags(answerFields, options) {
  const answer = { lat: STORE.lat, lng: STORE.lng, accuracyM: 10, isMocked: false, answeredAt: NOW, ...answerFields };
  return computeAnswerFlags({
    run: { scheduleId: null },
    answer,
    task: { requireLocation: true },
    store: STORE,
    receivedAt: NOW,
    ...options,
  });
}

test('deriveRunId returns the id that stored runs have', () => {
  assert.equal(
    deriveRunId('00000000-0000-4000-8000-000000000001', '2026-03-02'),
    '46189831-1b1b-5f8f-9264-f0053d232e2f',
  );
});

test('isOutOfRange treats limits as inclusive', () => {
  assert.deepEqual(
    [-0.1, 0, 5, 5.1].map((value) => isOutOfRange({ min: 0, max: 5 }, value)),
    [true, false, false, true],
  );
});

test('isOutOfRange supports a one-sided range', () => {
  assert.deepEqual(
    [-40, -17.5].map((value) => isOutOfRange({ min: null, max: -18 }, value)),
    [false, true],
  );
});

test('a 3000×4000 photo is stored at 1200×1600', () => {
  assert.deepEqual(computePhotoSize({ width: 3000, height: 4000 }), { width: 1200, height: 1600 });
});

test('a 640×480 photo is not enlarged', () => {
  assert.deepEqual(computePhotoSize({ width: 640, height: 480 }), { width: 640, height: 480 });
});

test('no_location is flagged only when the task requires location', () => {
  assert.deepEqual(getFlags({ lat: null, lng: null }), ['no_location']);
  assert.deepEqual(getFlags({ lat: null, lng: null }, { task: { requireLocation: false } }), []);
});

test('outside_store allows for accuracyM', () => {
  const latitude222MetersNorth = -23.548;

  assert.deepEqual(getFlags({ lat: latitude222MetersNorth, accuracyM: 120 }), ['outside_store']);
  assert.deepEqual(getFlags({ lat: latitude222MetersNorth, accuracyM: 125 }), []);
});

test('clock_skew is flagged when sentAt is more than 5 minutes off', () => {
  assert.deepEqual(getFlags({}, { sentAt: '2026-03-02T09:54:59.000Z' }), ['clock_skew']);
});

test('an old answer from a device with the right time has no flag', () => {
  assert.deepEqual(getFlags({ answeredAt: '2026-02-27T10:00:00.000Z' }, { sentAt: NOW }), []);
});

test('taskSchema ignores invalid limits, which the form hides, once the task is not a reading', () => {
  const task = { id: crypto.randomUUID(), order: 0, title: 'Freezer', evidence: 'photo', min: -18, max: -25 };

  const { min, max } = taskSchema.parse(task);

  assert.deepEqual([min, max], [null, null]);
});

for (const [assigneeRole, storeRoles, expectedRoles] of [
  ['staff', ['owner', 'manager', 'staff'], []],
  ['staff', ['owner', 'manager'], ['manager']],
  ['staff', ['owner', 'auditor'], ['owner']],
  ['manager', ['owner', 'staff'], ['owner']],
  [null, ['owner'], []],
]) {
  test(`in a store with the roles [${storeRoles}], assigneeRole ${assigneeRole} falls to [${expectedRoles}]`, () => {
    const storeMembers = storeRoles.map((role) => ({ role }));

    const roles = storeRoles.filter((role) => isFallbackAssignee({ assigneeRole }, { role }, storeMembers));

    assert.deepEqual(roles, expectedRoles);
  });
}
