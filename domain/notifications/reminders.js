import {
  getTaskDelay,
  isAssignedTo,
  isRunOutstanding,
  listScheduledRuns,
  listTodayRuns,
  listUnansweredTasks,
} from '../checklists/index.js';
import { groupBy } from '../collections/index.js';
import { getActionStatus } from '../correctiveActions/index.js';
import { isBillOwed } from '../finance/index.js';
import { countOpenCopies } from '../labels/index.js';
import { addDays, addMilliseconds, getInstant, getLocalDate, HOUR_MS, MINUTE_MS } from '../time/index.js';

const TASK_LEAD_TIME_MS = 15 * MINUTE_MS;
const LABEL_LEAD_TIME_MS = 2 * HOUR_MS;
const MORNING_TIME = '08:00';
const BILL_DAY_COUNT = 14;

/** Lists the user's unfinished scheduled runs of today and of the next `dayCount` days. */
function listOpenRuns({ store, runs, plan }, { userId, now, dayCount }) {
  const isOwn = (assignment) => isAssignedTo(assignment, { userId, role: store.role });
  const schedules = plan.schedules.filter(isOwn);
  const today = getLocalDate(now, store.timezone);
  const futureRuns = schedules.flatMap((schedule) => {
    const { name } = plan.templates.find((template) => template.id === schedule.templateId);
    const scheduledRuns = listScheduledRuns(schedule, store, addDays(today, 1), addDays(today, dayCount));
    return scheduledRuns.map((run) => ({ ...run, name }));
  });
  const todayRuns = listTodayRuns({ storedRuns: runs, plan: { ...plan, schedules }, store, now }).filter(isOwn);
  return [...todayRuns, ...futureRuns].filter((run) => run.scheduleId && isRunOutstanding(run));
}

function listRunReminders({ id, name, startAt, dueAt }) {
  const fields = { type: 'task_due', refId: id, data: { runId: id, runName: name, dueAt } };
  const startReminder = { ...fields, variant: 'task_start', sendAt: startAt };
  const dueReminder = { ...fields, variant: 'task_due', sendAt: addMilliseconds(dueAt, -TASK_LEAD_TIME_MS) };
  return dueReminder.sendAt > startAt ? [startReminder, dueReminder] : [startReminder];
}

/** Lists the runs with delayed tasks that are the user's, or that the user has answered. */
function listOwnDelayedRuns({ store, delayedRuns = [] }, userId) {
  return delayedRuns.filter(
    (run) =>
      isAssignedTo(run, { userId, role: store.role }) || run.answers.some((answer) => answer.byUserId === userId),
  );
}

/** Lists one reminder for each instant at which unanswered tasks of `run` open. It names the first of them. */
function listDelayReminders(run) {
  const getOpensAt = (task) => getTaskDelay(task, run)?.opensAt;
  const waitingTasks = listUnansweredTasks(run.tasks, run.answers).filter(getOpensAt);
  return [...groupBy(waitingTasks, getOpensAt)].map(([sendAt, [task]]) => {
    const data = { runId: run.id, runName: run.name, taskTitle: task.title };
    return { type: 'task_due', variant: 'task_open', refId: run.id, sendAt, data };
  });
}

function listBillReminders({ id, description, amountCents, dueDate }, timezone) {
  const fields = { type: 'bill_due', refId: id, data: { description, amountCents } };
  return [
    { ...fields, variant: 'bill_tomorrow', sendAt: getInstant(addDays(dueDate, -1), MORNING_TIME, timezone) },
    { ...fields, variant: 'bill_today', sendAt: getInstant(dueDate, MORNING_TIME, timezone) },
  ];
}

function listActionReminders({ store, actions = [] }, userId) {
  const ownActions = actions.filter((action) => action.assigneeId === userId && getActionStatus(action) === 'assigned');
  return ownActions.flatMap(({ id, title, dueDate }) => {
    const fields = { type: 'action_due', refId: id, data: { actionId: id, title, dueDate } };
    return [
      { ...fields, variant: 'action_today', sendAt: getInstant(dueDate, MORNING_TIME, store.timezone) },
      { ...fields, variant: 'action_overdue', sendAt: getInstant(addDays(dueDate, 1), MORNING_TIME, store.timezone) },
    ];
  });
}

function buildLabelReminder({ id, productName, expiresAt }) {
  const sendAt = addMilliseconds(expiresAt, -LABEL_LEAD_TIME_MS);
  return { type: 'label_expiry', variant: 'label_expiry', refId: id, sendAt, data: { productName, expiresAt } };
}

/** Tells whether all the labels of a label_expiry `subject` have expired by `now`. */
export function haveLabelsExpired(subject, now) {
  return addMilliseconds(subject.lastSendAt, LABEL_LEAD_TIME_MS) <= now;
}

/** Lists the ids of a store's finished runs, paid or cancelled bills, and labels that were used or discarded. */
export function listClosedIds({ runs, entries, labels }) {
  return [
    ...runs.filter((run) => !isRunOutstanding(run)),
    ...entries.filter((entry) => !isBillOwed(entry)),
    ...labels.filter((label) => countOpenCopies(label) === 0),
  ].map((record) => record.id);
}

/** Lists a store's past and future reminders for `userId`. Runs are derived for today and the next `dayCount` days. */
export function listStoreReminders(storeData, { userId, now, dayCount }) {
  const { store, entries, labels } = storeData;
  const lastDueDate = addDays(getLocalDate(now, store.timezone), BILL_DAY_COUNT);
  const upcomingBills = entries.filter((entry) => isBillOwed(entry) && entry.dueDate <= lastDueDate);
  return [
    ...listOpenRuns(storeData, { userId, now, dayCount }).flatMap(listRunReminders),
    ...listOwnDelayedRuns(storeData, userId).flatMap(listDelayReminders),
    ...listActionReminders(storeData, userId),
    ...upcomingBills.flatMap((entry) => listBillReminders(entry, store.timezone)),
    ...labels.filter((label) => countOpenCopies(label) > 0).map(buildLabelReminder),
  ].map((reminder) => ({ ...reminder, storeId: store.id }));
}
