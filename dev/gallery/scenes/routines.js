import { HOUR_MS } from '@prumo/domain/time';
import { setOnline, waitForText } from '../../../tests/support/preview.js';
import { createCompany, createStore } from '../../demo/accounts.js';
import { buildAnswer, createSchedule, createTemplate, finishRun, NUMBER_TASK } from '../../demo/checklists.js';
import {
  buildScenes,
  chainSteps,
  createFillStep,
  createNewUserStep,
  goOffline,
  openHome,
  openMoreTab,
  restartApp,
  switchToPortuguese,
} from '../steps.js';

const LATE_ROUND = /^Ronda.*Late/;

const openSchedules = chainSteps(openMoreTab, 'Schedules');
const openRoutine = chainSteps(openSchedules, /^Ronda/);
const openLateRun = chainSteps(openHome, /^Temperaturas.*Late/);
const pickPastDueTime = chainSteps(/^New due time/, createFillStep({ 'HH:mm': '17:10' }), 'Done');
const answerRound = chainSteps(LATE_ROUND, goOffline, '6', '5', 'Confirm', 'Conforms', (page) =>
  waitForText(page, 'Finish'),
);
const passMidnight = (page) => page.evaluate((ms) => window.adapters.clock.advanceTime(ms), 7.5 * HOUR_MS);

/** Finishes, as the manager, the late round that Tasks shows first. */
async function finishRoundAsColleague(_page, { server, team: { manager, stores } }) {
  const { items: runs } = await manager.get(`/runs?store=${stores[0].id}&include=answers`);
  const run = runs.find(({ name, status }) => name.startsWith('Ronda') && status === 'late');
  const now = server.clock.now().toISOString();
  const answers = run.tasks.map((task) => buildAnswer(task, now, { value: task.min ?? true }));
  await finishRun(manager, run.id, now, { answers });
}

/** Gives a new `owner` a store without staff, with an evening checklist for the staff. */
async function createEveningChecklist(owner) {
  const store = await createStore(owner, await createCompany(owner));
  const template = await createTemplate(owner, store.companyId, { name: 'Fechamento', tasks: [NUMBER_TASK] });
  const schedule = await createSchedule(owner, template, store, { startTime: '17:30', dueTime: '23:00' });
  return { store, template, schedule };
}

async function closeStoreToday(owner) {
  const { store } = await createEveningChecklist(owner);
  await owner.put(`/stores/${store.id}`, { closedDates: ['2026-03-19'] });
}

async function restartOnNextMorning(page, { server }) {
  await waitForText(page, 'Fechamento');
  await server.runJobsAt('2026-03-20T07:00:00-03:00');
  await restartApp(page);
}

/** Finishes the run as a device does that has not received the schedule's edit. */
async function finishWithOutdatedWindow(owner) {
  const { store, template, schedule } = await createEveningChecklist(owner);
  const [{ id, startAt, dueAt }] = (await owner.get(`/runs?store=${store.id}`)).items;
  const { savedAt } = await owner.put(`/schedules/${schedule.id}`, { ...schedule, dueTime: '19:00' });
  const answers = [buildAnswer(template.tasks[0], savedAt, { value: 4 })];
  await finishRun(owner, id, savedAt, { startAt, dueAt, answers });
}

export default [
  ...buildScenes(
    { dataset: 'empty' },
    {
      'vacant-role': [createNewUserStep(createEveningChecklist), 'My tasks'],
      'closed-today': [createNewUserStep(closeStoreToday)],
      'missed-yesterday': [createNewUserStep(createEveningChecklist), restartOnNextMorning],
      'outdated-window': [createNewUserStep(finishWithOutdatedWindow), /^Fechamento/],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      rounds: ['1 more round'],
      'tasks-yesterday': [LATE_ROUND, goOffline, passMidnight, 'Back'],
      'early-run': [/^Fechamento/],
      'leave-unfinished': [answerRound, switchToPortuguese, 'Voltar'],
    },
  ),
  ...buildScenes({ dataset: 'long', login: 'staff', isScrolled: true }, { 'tasks-later-and-done': [] }),
  ...buildScenes(
    { dataset: 'long', login: 'manager' },
    {
      'run-changes': [openLateRun],
      excuse: [openLateRun, 'Excuse'],
      extend: [openLateRun, 'Extend'],
      'extend-in-past': [openLateRun, 'Extend', pickPastDueTime, switchToPortuguese, 'Confirmar'],
      reassign: [openLateRun, 'Reassign'],
      'store-values': [openRoutine],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    { 'new-routine': [openMoreTab, 'Templates', /^Schedule Abertura/] },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner', isScrolled: true },
    {
      'monthly-routine': [
        openMoreTab,
        'Templates',
        /^Schedule Abertura/,
        'Monthly',
        'Add another time',
        'More options',
      ],
      'edited-routine': [openRoutine, 'Time to do it', '30 min'],
    },
  ),
  // Last, because it finishes a round that the scenes above show as late.
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      'extra-answer-notice': [
        answerRound,
        'Finish',
        'Finish now',
        finishRoundAsColleague,
        (page) => setOnline(page, true),
        (page) => waitForText(page, 'Got it'),
      ],
    },
  ),
];
