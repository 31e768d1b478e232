import { HOUR_MS } from '@prumo/domain/time';
import { setOnline, waitForText } from '../../../tests/support/preview.js';
import { buildAnswer, finishRun } from '../../demo/checklists.js';
import { buildScenes, chainSteps, goOffline, openHome, openMoreTab } from '../steps.js';

const LATE_ROUND = /^Ronda.*Late/;

const openSchedules = chainSteps(openMoreTab, 'Schedules');
const openRoutine = chainSteps(openSchedules, /^Ronda/);
const openLateRun = chainSteps(openHome, /^Temperaturas.*Late/);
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

export default [
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      rounds: ['1 more round'],
      'tasks-yesterday': [LATE_ROUND, goOffline, passMidnight, 'Back'],
      'early-run': [/^Fechamento/],
      'leave-unfinished': [answerRound, 'Back'],
    },
  ),
  ...buildScenes({ dataset: 'long', login: 'staff', isScrolled: true }, { 'tasks-later-and-done': [] }),
  ...buildScenes(
    { dataset: 'long', login: 'manager' },
    {
      'run-changes': [openLateRun],
      excuse: [openLateRun, 'Excuse'],
      extend: [openLateRun, 'Extend'],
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
