import { waitForText } from '../../../tests/support/preview.js';
import { buildScenes, chainSteps, createFillStep, goOffline, openMoreTab, switchToPortuguese } from '../steps.js';

const waitForTask = (position) => (page) => waitForText(page, new RegExp(`^Task ${position} of`));
const scrollToText = (text) => (page) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

/** The list renders only the rows near its viewport. */
async function scrollTemplates(page) {
  await page
    .getByRole('button', { name: /^Duplicate Fechamento/ })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

const openEquipment = chainSteps(openMoreTab, 'Equipment');
const openTemplates = chainSteps(openMoreTab, 'Templates');
const openTemplate = (name) => chainSteps(openTemplates, scrollTemplates, new RegExp(`^${name}`));
const openScores = chainSteps(openTemplates, /^Scores Auditoria/);
const startOffline = (name) => chainSteps('Start a checklist on demand', goOffline, name);
const startAudit = chainSteps('My tasks', startOffline(/^Auditoria/));
const startCooling = chainSteps(startOffline(/^Resfriamento/), '7', '2');
const openGuidedTask = chainSteps(/^Fechamento da cozinha/, 'Start early anyway', 'All tasks', /^Fogão/);

export default [
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      'step-instructions': [startCooling],
      'step-delayed': [startCooling, 'Confirm', waitForTask(2)],
      'overview-delayed': [startCooling, 'Confirm', waitForTask(2), 'All tasks'],
      'step-reference-photo': [openGuidedTask],
      'guidance-sheet': [openGuidedTask, 'See instructions'],
    },
  ),
  ...buildScenes({ dataset: ['empty', 'long'], login: 'manager' }, { equipment: [openEquipment] }),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'step-after-conforms': [/^Centro/, startAudit, 'Conforms', waitForTask(2)],
      'step-non-conforming': [/^Centro/, startAudit, 'Does not conform'],
      'equipment-new': [
        openEquipment,
        'Add equipment',
        'Freezer',
        createFillStep({ Name: 'freezer' }),
        switchToPortuguese,
        'Salvar',
      ],
      'equipment-form': [openEquipment, /^Geladeira de carnes/],
      'task-sheet-equipment': [openTemplate('Temperaturas'), /^Geladeira/, scrollToText('Evidence')],
      'task-sheet-delay': [openTemplate('Resfriamento'), /^Temperatura após/, scrollToText('Reference photo')],
      'task-sheet-guidance': [openTemplate('Fechamento'), /^Fogão/, scrollToText('Section')],
      scores: [openScores],
      'run-detail-scored': [openScores, /85%/],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'owner' },
    { 'template-without-equipment': [openTemplates, 'Add template', 'Temperaturas'] },
  ),
];
