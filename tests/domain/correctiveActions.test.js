import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getActionStatus, isActionOverdue, listActionSteps, sortByUrgency } from '@prumo/domain/correctiveActions';
import { listAccountNotifications } from '@prumo/domain/notifications';

const NOW = '2026-03-04T12:00:00.000Z';
const DONE_REPORT = { isDoneReport: true, byUserId: 'ana', commentedAt: '2026-03-03T12:00:00.000Z' };
const ACTION = {
  id: 'fridge',
  title: 'Geladeira 1',
  timezone: 'America/Manaus',
  assigneeId: 'ana',
  assignedAt: '2026-03-02T13:00:00.000Z',
  dueDate: '2026-03-05',
  lastFailedAt: '2026-03-02T12:00:00.000Z',
  closedAt: null,
  comments: [],
};
const REPORTED_ACTION = { ...ACTION, comments: [DONE_REPORT] };

function listReminderTimes(action, userId) {
  const store = { id: 'store', role: 'staff', timezone: 'America/Manaus', closedDates: [] };
  const plan = { schedules: [], templates: [], excludedRunIds: [] };
  const storeData = [{ store, plan, actions: [action], runs: [], entries: [], labels: [] }];
  const account = { userId, stores: [store], storeData, serverNotifications: [], readReminders: [], preferences: [] };
  return listAccountNotifications(account, NOW).map((reminder) => reminder.sendAt);
}

test("the assignee's done report leaves the action for a manager to close", () => {
  assert.equal(getActionStatus(REPORTED_ACTION), 'reported_done');
});

test('a failure after the done report withdraws it', () => {
  assert.equal(getActionStatus({ ...REPORTED_ACTION, lastFailedAt: NOW }), 'assigned');
});

test('assigning the action again withdraws the done report', () => {
  assert.equal(getActionStatus({ ...REPORTED_ACTION, assignedAt: NOW }), 'assigned');
});

test("an action becomes overdue at the store's midnight after its due date", () => {
  assert.equal(isActionOverdue(ACTION, '2026-03-06T03:59:00.000Z'), false);
  assert.equal(isActionOverdue(ACTION, '2026-03-06T04:00:00.000Z'), true);
});

test('sortByUrgency puts overdue actions first, then those that await a manager', () => {
  const unassignedAction = { ...ACTION, assigneeId: null, dueDate: null };
  const overdueAction = { ...ACTION, dueDate: '2026-03-03' };

  assert.deepEqual(sortByUrgency([ACTION, unassignedAction, overdueAction], NOW), [
    overdueAction,
    unassignedAction,
    ACTION,
  ]);
});

test('a staff assignee can report and comment, but not close', () => {
  assert.deepEqual(listActionSteps(ACTION, { userId: 'ana', role: 'staff' }), ['report', 'comment']);
});

test('an auditor is offered no step', () => {
  assert.deepEqual(listActionSteps(ACTION, { userId: 'nina', role: 'auditor' }), []);
});

test('the assignee is reminded at 08:00 store time on the due date and on the day after', () => {
  assert.deepEqual(listReminderTimes(ACTION, 'ana'), ['2026-03-05T12:00:00.000Z', '2026-03-06T12:00:00.000Z']);
});

test('a done report ends the reminders', () => {
  assert.deepEqual(listReminderTimes(REPORTED_ACTION, 'ana'), []);
});

test('only the assignee is reminded', () => {
  assert.deepEqual(listReminderTimes(ACTION, 'marcos'), []);
});
