import { applyShownWindow, buildRunWindow, getAssignee, getAssigneeKey, isAssignedTo } from '@prumo/domain/checklists';
import { findRow } from '../../database/rows.js';

/** Returns the submitted window if the run's schedule has or had it, and otherwise null. */
async function findShownWindow(client, run, { startAt = run.startAt, dueAt = run.dueAt }) {
  if (startAt === run.startAt && dueAt === run.dueAt) return null;
  const schedule = await findRow(client, 'schedules', run.scheduleId);
  const windows = [{ ...schedule, timezone: run.timezone }, ...schedule.windowHistory];
  const runWindows = windows.map((window) => buildRunWindow(window, run.date, window.timezone));
  return runWindows.find((window) => window.startAt === startAt && window.dueAt === dueAt) ?? null;
}

/**
 * Returns the run with the window and assignee that the sender's device showed, which can predate a schedule edit. The
 * assignee changes only with the first answer, so that the sender gains no access to a colleague's answers.
 */
export async function resolveShownRun(client, member, { run, assigneeHistory }, submission) {
  if (!run.scheduleId) return run;
  const window = await findShownWindow(client, run, submission);
  const wasAssigned = isAssignedTo(submission, member) && assigneeHistory.includes(getAssigneeKey(submission));
  return {
    ...(window ? applyShownWindow(run, window) : run),
    ...(wasAssigned && !run.startedAt && !run.previousAssignees && getAssignee(submission)),
  };
}
