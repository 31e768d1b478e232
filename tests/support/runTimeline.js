import { pickFields } from '@prumo/domain/collections';
import { buildAnswer, finishRun } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from './checklists.js';

const SHOWN_FIELD_NAMES = ['scheduleId', 'date', 'startAt', 'dueAt', 'assigneeId', 'assigneeRole'];

/** Returns the instant of `time` in São Paulo, by default on the first day of the tests. */
export const toInstant = (time, date = '2026-03-02') => new Date(`${date}T${time}:00-03:00`).toISOString();

/**
 * Creates a checklist from 08:00 to 10:00, with steps that take times of day. `answerRun` and `completeRun` send the run
 * as it was at the start, as a device that has been offline since then does.
 */
export async function createRunTimeline(server, options) {
  const checklist = await createScheduledChecklist(server, { startTime: '08:00', ...options });
  const { manager, store, schedule, template, runId } = checklist;
  const getRun = () => checklist.owner.get(`/runs/${runId}`);
  const shownRun = pickFields(await getRun(), SHOWN_FIELD_NAMES);
  const buildSubmission = (time, tasks) => ({
    ...shownRun,
    answers: tasks.map((task) => buildAnswer(task, toInstant(time), { value: 4 })),
  });

  return {
    ...checklist,
    getRun,
    setTime: (time, date) => server.clock.setTime(toInstant(time, date)),
    editSchedule: (fields) => manager.put(`/schedules/${schedule.id}`, { ...schedule, ...fields }),
    editStore: (fields) => manager.put(`/stores/${store.id}`, fields),
    answerRun: (person, time, tasks = template.tasks) =>
      person.post(`/runs/${runId}/answers`, buildSubmission(time, tasks)),
    completeRun: (person, time) => finishRun(person, runId, toInstant(time), buildSubmission(time, template.tasks)),
    getComparison: () => manager.get(`/comparison?store=${store.id}&days=7`),
    getDashboardRow: async () => (await manager.get(`/dashboard?store=${store.id}`)).stores[0],
  };
}
