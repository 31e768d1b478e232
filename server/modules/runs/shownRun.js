import {
  applyShownWindow,
  findShownWindow,
  getAssignee,
  getAssigneeKey,
  isAssignedTo,
  isRecentAssignee,
} from '@prumo/domain/checklists';
import { findRow } from '../../database/rows.js';

/**
 * Returns `run` with the window and assignee that the sender's device showed, which can predate a schedule edit. The
 * assignee changes only with the first answer, so that the sender gains no access to a colleague's answers.
 */
export async function resolveShownRun(client, member, run, submission) {
  const { startAt = run.startAt, dueAt = run.dueAt } = submission;
  const hasOtherWindow = startAt !== run.startAt || dueAt !== run.dueAt;
  const hasOtherAssignee = isAssignedTo(submission, member) && getAssigneeKey(submission) !== getAssigneeKey(run);
  const canChangeAssignee = hasOtherAssignee && !run.startedAt && !run.previousAssignees;
  if (!run.scheduleId || !(hasOtherWindow || canChangeAssignee)) return run;

  const schedule = await findRow(client, 'schedules', run.scheduleId);
  const window = hasOtherWindow && findShownWindow(schedule, run, { startAt, dueAt });
  return {
    ...(window ? applyShownWindow(run, window) : run),
    ...(canChangeAssignee && isRecentAssignee(schedule, run, submission) && getAssignee(submission)),
  };
}
