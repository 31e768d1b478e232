import { deriveRunId } from '@prumo/domain/checklists';
import { buildAnswer, finishRun } from '../../dev/demo/checklists.js';

/**
 * Finishes a run of a one-task `checklist` from `createScheduledChecklist`, at `localTime` (`YYYY-MM-DDTHH:mm` in
 * São Paulo). The server's clock must have reached that date.
 */
export function finishRunAt({ staff, schedule, template }, localTime, answerFields) {
  const [date] = localTime.split('T');
  const finishedAt = `${localTime}:00-03:00`;
  const answers = [buildAnswer(template.tasks[0], finishedAt, answerFields)];
  return finishRun(staff, deriveRunId(schedule.id, date), finishedAt, { scheduleId: schedule.id, date, answers });
}
