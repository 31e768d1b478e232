import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildScheduledRun } from '@prumo/domain/checklists';
import { listInboxGroups, planPushes } from '@prumo/domain/notifications';
import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';

// Monday, 06:00 in Manaus.
const NOW = '2026-03-02T10:00:00.000Z';
const STORE = { id: 'store', role: 'manager', timezone: 'America/Manaus', closedDates: [] };
const SCHEDULE = {
  id: 'schedule',
  templateId: 'template',
  assigneeRole: 'manager',
  active: true,
  weekdays: [1],
  startTime: '08:00',
  dueTime: '10:00',
  savedAt: '2026-03-01T10:00:00.000Z',
};
const BILL = { id: 'bill', kind: 'payable', dueDate: '2026-03-10' };

function buildPlan(scheduleFields) {
  const templates = [{ id: 'template', name: 'Abertura', tasks: [] }];
  return { schedules: [{ ...SCHEDULE, ...scheduleFields }], templates, excludedRunIds: [] };
}

function buildAccount(storeFields, accountFields) {
  const emptyLists = { runs: [], entries: [], labels: [] };
  return {
    userId: 'ana',
    signedInAt: '2026-02-01T10:00:00.000Z',
    stores: [STORE],
    storeData: [{ store: STORE, plan: { ...buildPlan(), schedules: [] }, ...emptyLists, ...storeFields }],
    serverNotifications: [],
    readReminders: [],
    preferences: [],
    ...accountFields,
  };
}

function buildLabel(minuteCount) {
  return { id: `label-${minuteCount}`, copyCount: 1, expiresAt: addMilliseconds(NOW, minuteCount * MINUTE_MS) };
}

function buildAlertAccount(sendAt, accountFields) {
  const alert = { type: 'out_of_range', storeId: 'store', refId: 'answer', sendAt, data: { value: 9 } };
  return buildAccount({}, { serverNotifications: [alert], ...accountFields });
}

const planAccounts = (...accounts) => planPushes({ accounts, shownKeys: new Set(), now: NOW });
const listSendTimes = (...accounts) => planAccounts(...accounts).pendingGroups.map(({ sendAt }) => sendAt.slice(5, 16));

test('a run is reminded at its start and 15 minutes before its due time, a week ahead', () => {
  const sendTimes = listSendTimes(buildAccount({ plan: buildPlan() }));

  assert.deepEqual(sendTimes, ['03-02T12:00', '03-02T13:45', '03-09T12:00', '03-09T13:45']);
});

test('a run of 10 minutes is reminded only at its start', () => {
  const sendTimes = listSendTimes(buildAccount({ plan: buildPlan({ dueTime: '08:10' }) }));

  assert.deepEqual(sendTimes, ['03-02T12:00', '03-09T12:00']);
});

test('a bill is reminded at 08:00 store time on the day before and on its due date', () => {
  assert.deepEqual(listSendTimes(buildAccount({ entries: [BILL] })), ['03-09T12:00', '03-10T12:00']);
});

test('labels that expire within 15 minutes share one reminder, 2 hours before the first', () => {
  const labels = [195, 180, 196].map(buildLabel);

  assert.deepEqual(listSendTimes(buildAccount({ labels })), ['03-02T11:00', '03-02T11:16']);
});

test('an auditor is not reminded of labels', () => {
  const account = buildAccount({ labels: [buildLabel(180)] }, { stores: [{ ...STORE, role: 'auditor' }] });

  assert.deepEqual(listSendTimes(account), []);
});

test('a label that was shown early in a group is not reminded again', () => {
  const [{ notifications }] = planAccounts(buildAccount({ labels: [180, 190].map(buildLabel) })).pendingGroups;

  const { pendingGroups } = planPushes({
    accounts: [buildAccount({ labels: [buildLabel(190)] })],
    shownKeys: new Set(notifications.map(({ key }) => key)),
    now: '2026-03-02T11:02:00.000Z',
  });

  assert.deepEqual(pendingGroups, []);
});

test("600 labels leave room for another account's task and bill reminders", () => {
  const labels = Array.from({ length: 600 }, (_value, index) => buildLabel(180 + index * 5));
  const otherAccount = buildAccount({ plan: buildPlan(), entries: [BILL] }, { userId: 'marcos' });

  const { pendingGroups } = planAccounts(buildAccount({ labels }), otherAccount);

  const countGroups = (type) => pendingGroups.filter((group) => group.type === type).length;
  assert.deepEqual(['label_expiry', 'task_due', 'bill_due'].map(countGroups), [54, 4, 2]);
});

test('two accounts of one device share one reminder', () => {
  const labels = [buildLabel(180)];

  const { pendingGroups } = planAccounts(buildAccount({ labels }), buildAccount({ labels }, { userId: 'marcos' }));

  const recipients = pendingGroups.map((group) => group.userIds);
  assert.deepEqual(recipients, [['ana', 'marcos']]);
});

test("what one account closed is not reminded from another account's outdated cache", () => {
  const label = buildLabel(180);
  const closedLists = {
    runs: [{ ...buildScheduledRun(SCHEDULE, STORE, '2026-03-02'), finishedAt: NOW }],
    entries: [{ ...BILL, paidAt: '2026-03-02' }],
    labels: [{ ...label, usedCount: 1 }],
  };
  const outdatedLists = { plan: buildPlan(), entries: [BILL], labels: [label] };

  const sendTimes = listSendTimes(buildAccount(closedLists), buildAccount(outdatedLists, { userId: 'marcos' }));

  assert.deepEqual(sendTimes, ['03-09T12:00', '03-09T13:45']);
});

const TWO_HOURS_AGO = '2026-03-02T08:00:00.000Z';
const ENABLED_NOW = [{ id: 'out_of_range', isEnabled: true, changedAt: NOW }];
for (const [description, account, expectedCount] of [
  ['is shown when it arrives two hours late', buildAlertAccount(TWO_HOURS_AGO), 1],
  ['is not shown after a day', buildAlertAccount('2026-03-01T09:00:00.000Z'), 0],
  ['from before the sign-in is not shown', buildAlertAccount(TWO_HOURS_AGO, { signedInAt: NOW }), 0],
  ['from while its type was off is not shown', buildAlertAccount(TWO_HOURS_AGO, { preferences: ENABLED_NOW }), 0],
  ['for managers is not shown after a demotion', buildAlertAccount(NOW, { stores: [{ ...STORE, role: 'staff' }] }), 0],
]) {
  test(`a server notification ${description}`, () => {
    assert.equal(planAccounts(account).immediateGroups.length, expectedCount);
  });
}

test('the inbox lists only the latest reminder of a run that has fired', () => {
  const account = buildAccount({ plan: buildPlan() });
  const listVariants = (time) => listInboxGroups(account, `2026-03-02T${time}:00.000Z`).map(({ variant }) => variant);

  assert.deepEqual(['11:59', '12:00', '13:45'].map(listVariants), [[], ['task_start'], ['task_due']]);
});
