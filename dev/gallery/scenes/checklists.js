import { DAY_MS, HOUR_MS } from '@prumo/domain/time';
import { waitForText } from '../../../tests/support/preview.js';
import {
  buildScenes,
  chainSteps,
  createFillStep,
  goOffline,
  openMoreTab,
  restartApp,
  switchToPortuguese,
} from '../steps.js';

const READINGS_RUN = /^Temperaturas.*Late/;

const waitForTask = (position) => (page) => waitForText(page, new RegExp(`^Task ${position} of`));
const advanceClock = (durationMs) => (page) => page.evaluate((ms) => window.adapters.clock.advanceTime(ms), durationMs);
const denyPermission = (adapterName) => (page) =>
  page.evaluate((name) => window.adapters[name].setPermission('blocked'), adapterName);

const failAdapterMethod = (adapterName, methodName) => (page) =>
  page.evaluate(
    ([adapter, method]) => {
      window.adapters[adapter][method] = () => Promise.reject(new Error(`${adapter}.${method} is unavailable`));
    },
    [adapterName, methodName],
  );

/** Today's runs have then left the device's records, and their notifications have not. */
async function restartAfterFourDays(page, { server }) {
  await waitForText(page, READINGS_RUN);
  server.clock.advanceTime(4 * DAY_MS);
  await restartApp(page);
}

/** The list renders only the rows near its viewport. */
async function scrollToLateNotification(page) {
  await page.waitForFunction(() => {
    for (const element of document.querySelectorAll('div')) element.scrollTop = element.scrollHeight;
    return document.body.textContent.includes('Checklist is late');
  });
}

const openClosingRun = chainSteps(/^Fechamento da cozinha/, 'Start early anyway');
const openPhotoTask = chainSteps(openClosingRun, 'All tasks', /^Fogão/);
const openOptionalTask = chainSteps(READINGS_RUN, 'All tasks', /^Balcão quente/);
const openTemplates = chainSteps(openMoreTab, 'Templates');
const openSchedules = chainSteps(openMoreTab, 'Schedules');
const openBlankTemplate = chainSteps(openTemplates, 'Add template', 'Blank template');

const answerFirstTask = chainSteps(
  chainSteps(READINGS_RUN, goOffline, '9', 'Confirm', 'Take photo', (page) => waitForText(page, 'Retake')),
  createFillStep({ 'What did you do about it?': 'Porta mal fechada. Passei os frios para a outra geladeira.' }),
  'Save answer',
  waitForTask(2),
);
const answerAllTasks = chainSteps(
  answerFirstTask,
  chainSteps('3', 'Confirm', waitForTask(3)),
  chainSteps('1', 'Confirm', waitForTask(4)),
  chainSteps('2', '0', 'Change sign', 'Confirm', waitForTask(5)),
  chainSteps('6', '5', 'Confirm', waitForTask(6)),
  chainSteps('Not applicable', createFillStep({ 'Why does it not apply?': 'Balcão em manutenção.' }), 'Save answer'),
);

export default [
  ...buildScenes({ dataset: ['empty', 'long'], login: 'staff' }, { 'my-tasks': [] }),
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      'my-tasks-overnight': [answerFirstTask, advanceClock(7.5 * HOUR_MS), 'Back'],
      'on-demand-sheet': ['Start a checklist on demand'],
      'step-number': [READINGS_RUN],
      'step-out-of-range': [openOptionalTask, '5', '2', 'Decimal comma', '5'],
      'step-number-photo': [READINGS_RUN, '3', 'Add photo'],
      'step-check-early': [openClosingRun],
      'step-photo-taken': ['Start a checklist on demand', /^Recebimento/, 'Take photo'],
      'step-camera-denied': [denyPermission('camera'), openPhotoTask],
      'step-camera-failed': [failAdapterMethod('camera', 'requestPermission'), openPhotoTask],
      'step-location-off': [failAdapterMethod('location', 'watchPosition'), READINGS_RUN],
      'step-location-denied': [denyPermission('location'), READINGS_RUN],
      'step-missed-run': [READINGS_RUN, goOffline, advanceClock(DAY_MS)],
      'step-corrective-action': [openOptionalTask, '9', 'Confirm'],
      'skip-reason-sheet': [openOptionalTask, 'Not applicable'],
      'run-unavailable': [restartAfterFourDays, /^Notifications/, scrollToLateNotification, /^Checklist is late/],
      'overview-unanswered': [openClosingRun, 'All tasks'],
      'overview-answered': [answerAllTasks],
      'finish-confirmation': [answerAllTasks, switchToPortuguese, 'Concluir'],
      'overview-finished': [/^Temperaturas.*Done/],
    },
  ),
  ...buildScenes(
    { dataset: ['empty', 'long'], login: 'manager' },
    { templates: [openTemplates], schedules: [openSchedules] },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'manager' },
    {
      'template-form': [openTemplates, /^Recebimento/],
      'task-sheet': [openTemplates, /^Recebimento/, /^Temperatura dos congelados/],
      'template-deletion': [openTemplates, /^Recebimento/, switchToPortuguese, 'Excluir'],
      'schedule-form': [openSchedules, /^Abertura/],
      'schedule-form-errors': [openSchedules, 'Add schedule', switchToPortuguese, 'Salvar'],
      'schedule-paused': [openSchedules, /^Temperaturas.*09:00/, /^Active/, goOffline, 'Save'],
      'schedule-deletion': [openSchedules, /^Abertura/, switchToPortuguese, 'Excluir'],
      'schedule-template-sheet': [openSchedules, /^Abertura/, 'Template'],
      'schedule-stores-sheet': [openSchedules, 'Add schedule', 'Stores'],
      'assignee-sheet': [openSchedules, /^Abertura/, 'Who does it'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'schedule-form-vacant-role': [/^Manaus/, 'More', 'Schedules', 'Add schedule', 'Who does it', 'Any manager'],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'owner' },
    {
      'starter-sheet': [openTemplates, 'Add template'],
      'first-template': [openTemplates, 'Add template', 'Limpeza semanal', goOffline, 'Save'],
      'template-form-errors': [openBlankTemplate, switchToPortuguese, 'Salvar'],
      'task-sheet': [openBlankTemplate, 'Add task'],
      'task-sheet-errors': [
        openBlankTemplate,
        'Add task',
        'Number',
        createFillStep({ Minimum: '1.234', Maximum: 'x' }),
        switchToPortuguese,
        'Pronto',
      ],
    },
  ),
];
