import { randomUUID } from 'node:crypto';
import { deriveRunId } from '@prumo/domain/checklists';
import { buildAnswer, createSchedule, createTemplate, NUMBER_TASK } from '../../dev/demo/checklists.js';
import { createTeam, TEST_START_TIME } from './team.js';

export const FREEZER_TASK = { ...NUMBER_TASK, title: 'Freezer', min: null, max: -18 };

/** Builds two readings, the second of which opens 120 minutes after the first. */
export function buildCoolingTasks() {
  const startTask = { ...NUMBER_TASK, id: randomUUID(), title: 'Início' };
  return [startTask, { ...NUMBER_TASK, title: 'Após 2 horas', afterTaskId: startTask.id, delayMinutes: 120 }];
}

/**
 * Creates a team with a template that is scheduled daily for `staff`. Call it while the server is at TEST_START_TIME.
 * `runId` is that day's run, from 07:10 to 10:00: its window has not opened, but an answer is not early.
 * `buildFirstAnswer(fields)` builds an answer to its first task.
 */
export async function createScheduledChecklist(server, { tasks = [NUMBER_TASK], isScored, ...scheduleFields } = {}) {
  const team = await createTeam(server);
  const template = await createTemplate(team.manager, team.company.id, { tasks, isScored });
  const assignee = scheduleFields.assigneeRole ? {} : { assigneeId: team.staff.user.id };
  const schedule = await createSchedule(team.manager, template, team.store, {
    startTime: '07:10',
    ...assignee,
    ...scheduleFields,
  });
  return {
    ...team,
    template,
    schedule,
    runId: deriveRunId(schedule.id, '2026-03-02'),
    buildFirstAnswer: (fields) => buildAnswer(template.tasks[0], TEST_START_TIME, fields),
  };
}
