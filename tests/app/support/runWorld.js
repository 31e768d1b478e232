// The store, the device and the random steps of runProperties.test.js.
import { isAssignedTo, isRunOutstanding, listTodayRuns, listUnansweredTasks } from '@prumo/domain/checklists';
import { addDays, addMilliseconds, getLocalDate, HOUR_MS } from '@prumo/domain/time';
import { addMember } from '../../../dev/demo/accounts';
import { buildWindow, createRoutine, createTemplate, NUMBER_TASK } from '../../../dev/demo/checklists';
import { finishRun, saveAnswer } from '../../../src/state/checklists/runThunks';
import { selectRun, selectRunPlan, selectStoreRuns } from '../../../src/state/checklists/selectors';
import { selectStore } from '../../../src/state/scope/selectors';
import { createTeam } from '../../support/team';
import { createDevice } from './device';
import createRandom from '../model/createRandom';
import { waitUntilSynced } from './sync';

export default async function createRunWorld(server, seed) {
  const team = await createTeam(server);
  const template = await createTemplate(team.owner, team.company.id, { tasks: [NUMBER_TASK, NUMBER_TASK] });
  const windows = [buildWindow('08:30', '10:30'), buildWindow('14:30', '18:30'), buildWindow('22:30', '01:30')];
  const routine = await createRoutine(team.owner, template, { storeIds: [team.store.id], windows });
  const device = await createDevice(server);
  const session = await device.signIn(team.staff);
  return { ...team, server, routine, device, session, random: createRandom(seed), shownDueTimes: new Map() };
}

export function listDeviceRuns({ session, store, staff }, now) {
  const state = session.reduxStore.getState();
  const sources = { storedRuns: selectStoreRuns(state, store.id), plan: selectRunPlan(state, store.id) };
  const runs = listTodayRuns({ ...sources, store: selectStore(state, store.id), now });
  return runs.filter((run) => isAssignedTo(run, { userId: staff.user.id, role: 'staff' }));
}

export async function reconnectDevice({ device, session }) {
  device.adapters.appState.setForeground(false);
  device.adapters.connectivity.setOnline(true);
  device.adapters.appState.setForeground(true);
  await waitUntilSynced(session);
}

// Windows are on the half hour and time advances by whole hours, so no step falls on a run's boundary.
const drawTime = ({ drawInteger }) => `${String(drawInteger(24)).padStart(2, '0')}:30`;

async function advanceTime({ server, device, random }) {
  const durationMs = (1 + random.drawInteger(10)) * HOUR_MS;
  await server.setTime(addMilliseconds(await server.getTime(), durationMs));
  device.adapters.clock.advanceTime(durationMs);
  if (random.drawChance(50)) await server.runJobs();
}

async function setDeviceClock({ server, device, random }) {
  device.adapters.clock.setTime(addMilliseconds(await server.getTime(), random.drawItem([-30, -5, 0, 3]) * HOUR_MS));
}

async function editRoutine(world) {
  const { owner, routine, random } = world;
  const movedWindow = { ...random.drawItem(routine.windows), startTime: drawTime(random), dueTime: drawTime(random) };
  if (routine.windows.some(({ startTime }) => startTime === movedWindow.startTime)) return;
  world.routine = await owner.put(`/routines/${routine.id}`, {
    ...routine,
    windows: routine.windows.map((window) => (window.id === movedWindow.id ? movedWindow : window)),
    assigneeRole: random.drawChance(80) ? 'staff' : 'manager',
    active: random.drawChance(85),
  });
}

async function editStore({ server, owner, store, random }) {
  const today = getLocalDate(await server.getTime(), store.timezone);
  await owner.put(`/stores/${store.id}`, {
    closedDates: [-1, 0, 1].filter(() => random.drawChance(25)).map((dayCount) => addDays(today, dayCount)),
    timezone: random.drawItem(['America/Sao_Paulo', 'America/Manaus']),
  });
}

async function assignAndRemoveMember(world) {
  const { owner, staff, store, random } = world;
  const colleague = await addMember(owner, 'staff', [store]);
  const schedule = random.drawItem((await owner.get(`/schedules?store=${store.id}`)).items);
  await owner.put(`/schedules/${schedule.id}`, { ...schedule, assigneeId: colleague.user.id, assigneeRole: null });
  await advanceTime(world);
  await owner.delete(`/members/${colleague.member.id}`, { reassignToUserId: random.drawItem([staff.user.id, null]) });
}

async function excuseRun({ owner, store, random }) {
  const run = random.drawItem((await owner.get(`/runs?store=${store.id}`)).items.filter(isRunOutstanding));
  // An upload in flight can finish the run first.
  const ignoreFinish = (error) => expect(error.message).toMatch('run_already_finished');
  if (run) await owner.post(`/runs/${run.id}/excuse`, { reason: 'Falta de energia' }).catch(ignoreFinish);
}

async function answerRun(world) {
  const { device, session, random, shownDueTimes } = world;
  const { dispatch, getState } = session.reduxStore;
  const now = session.services.correctedClock.now().toISOString();
  const run = random.drawItem(listDeviceRuns(world, now).filter(isRunOutstanding));
  if (!run) return;

  const isFinishing = random.drawChance(70);
  for (const task of listUnansweredTasks(run.tasks, run.answers).slice(isFinishing ? 0 : 1)) {
    await dispatch(saveAnswer(run, { id: device.adapters.crypto.createUuid(), taskDefId: task.id, value: 4 }));
  }
  if (!isFinishing) return;
  shownDueTimes.set(run.id, selectRun(getState(), run.id).dueAt);
  await dispatch(finishRun(run));
}

/** A step that is listed twice is drawn twice as often. */
export const STEPS = [
  advanceTime,
  advanceTime,
  answerRun,
  answerRun,
  answerRun,
  editRoutine,
  editRoutine,
  editStore,
  assignAndRemoveMember,
  excuseRun,
  setDeviceClock,
];
