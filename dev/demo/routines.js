import { buildRepeatingWindows, listScheduledRuns } from '@prumo/domain/checklists';
import { addDays, addMilliseconds, getLocalDate, MINUTE_MS } from '@prumo/domain/time';
import { buildAnswer, buildWindow, createRoutine, createTemplate, finishRun } from './checklists.js';

const BUFFET_TASKS = [
  { title: 'Pratos quentes', evidence: 'number', min: 60, unit: '°C' },
  { title: 'Pegadores trocados', evidence: 'check' },
];
const BUFFET_REPETITION = { firstTime: '10:00', lastTime: '22:00', intervalHours: 2, durationMinutes: 60 };

// What departs from routine, keyed by `<store>/<start time>/<today or yesterday>`.
const INCIDENTS = {
  'Centro/10:00/today': { uploadDelayMinutes: 95 },
  'Centro/14:00/today': { isUnanswered: true },
  'Centro/16:00/today': { isUnanswered: true },
  'Centro/16:00/yesterday': { excuseReason: 'Bufê desmontado para um evento fechado.' },
};

async function completeRound({ owner, clock, now }, { run, template, staff, incident }) {
  const finishedAt = addMilliseconds(run.startAt, 12 * MINUTE_MS);
  const receivedAt = addMilliseconds(finishedAt, (incident.uploadDelayMinutes ?? 0) * MINUTE_MS);
  if (incident.isUnanswered || receivedAt > now) return;

  const identity = { scheduleId: run.scheduleId, date: run.date };
  const answers = template.tasks.map((task) =>
    buildAnswer(task, finishedAt, { value: task.min ? task.min + 6 : true }),
  );
  clock.setTime(receivedAt);
  if (incident.excuseReason) await owner.post(`/runs/${run.id}/excuse`, { ...identity, reason: incident.excuseReason });
  else await finishRun(staff, run.id, finishedAt, { ...identity, answers });
}

/** Creates a two-hourly routine for every store, from yesterday on, which Centro has given to its own person. */
export async function loadDemoRoutine(demo) {
  const { owner, company, stores, staffByStoreId, clock, startedAt, now } = demo;
  clock.setTime(startedAt);
  const template = await createTemplate(owner, company.id, { name: 'Ronda do bufê', tasks: BUFFET_TASKS });
  const windows = buildRepeatingWindows(BUFFET_REPETITION).map(({ startTime, dueTime }) =>
    buildWindow(startTime, dueTime),
  );
  const today = getLocalDate(now, stores[0].timezone);
  const routine = await createRoutine(owner, template, {
    windows,
    startDate: addDays(today, -1),
    allowStoreTimes: true,
  });

  const { items: schedules } = await owner.get(`/schedules?company=${company.id}`);
  for (const schedule of schedules.filter(({ routineId }) => routineId === routine.id)) {
    const store = stores.find(({ id }) => id === schedule.storeId);
    const staff = staffByStoreId[store.id];
    if (store.name === 'Centro') {
      clock.setTime(startedAt);
      await owner.put(`/schedules/${schedule.id}`, { ...schedule, assigneeId: staff.user.id, assigneeRole: null });
    }
    for (const run of listScheduledRuns(schedule, store, routine.startDate, today)) {
      const incident =
        INCIDENTS[`${store.name}/${schedule.startTime}/${run.date === today ? 'today' : 'yesterday'}`] ?? {};
      await completeRound(demo, { run, template, staff, incident });
    }
  }
}
