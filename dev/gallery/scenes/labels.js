import { getControl, waitForText } from '../../../tests/support/preview.js';
import { createPrinter } from '../../demo/labels.js';
import { buildScenes, createFillStep, goOffline, openMoreTab, switchToPortuguese } from '../steps.js';

const CHOOSE_BATCH = ['Leite', 'Frango', 'Feijão cozido', 'Pão', 'Molho', 'Molho'].map(
  (productName) => new RegExp(`^One more: ${productName}`),
);
const EDIT_PRINTER = [openMoreTab, 'Printers', /^Edit Cozinha/];

function createPrinterModeStep(mode) {
  return (_page, { server }) => server.fakePrinter.setMode(mode);
}

const waitForSheet = (page) => getControl(page, 'Close').waitFor();
const PRINT_OFFLINE = ['Labels', /^One more: Molho/, goOffline, 'Print 1 label', waitForSheet];
const PRINT_TEST_LABEL = [createPrinterModeStep('ready'), ...EDIT_PRINTER, 'Print a test label'];

function addSmallestLabelPrinterInManaus(_page, { team: { owner, stores } }) {
  const store = stores.find(({ name }) => name === 'Manaus');
  return createPrinter(owner, store, { name: 'Confeitaria', widthMm: 40, heightMm: 25, isDefault: true });
}

async function setWrongClock(page) {
  await page.evaluate(() => {
    window.adapters.clock.setTime('2026-03-18T10:00:00Z');
    window.adapters.appState.setForeground(true);
  });
  await waitForText(page, /automatic date and time/);
}

export default [
  ...buildScenes(
    { dataset: ['empty', 'long'], login: 'staff' },
    {
      picker: ['Labels'],
      expiring: ['Labels', /^Expiring/],
      unprinted: ['Labels', /^Unprinted/],
      expired: ['Labels', /^Expired/],
      recent: ['Labels', 'Recent'],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'staff' },
    {
      form: ['Labels', 'Type in a product'],
      failure: [
        'Labels',
        'Type in a product',
        goOffline,
        createFillStep({ Product: 'Caldo de legumes', 'Shelf life': '2' }),
        'Add to the print job',
        'Print 1 label',
      ],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'manager' },
    {
      'picker-manager': ['Labels'],
      printers: [openMoreTab, 'Printers'],
      'printer-form': [openMoreTab, 'Printers', 'Add printer'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      'picker-search': [
        'Labels',
        createFillStep({ 'Search or type a product': 'Escondidinho de carne-seca com queijo' }),
      ],
      batch: ['Labels', ...CHOOSE_BATCH],
      'batch-roll-offline': ['Labels', /^Cozinha/, 'Use on this phone', 'Back', goOffline, /^One more: Molho/],
      'batch-clearing': ['Labels', ...CHOOSE_BATCH, 'Chosen labels', switchToPortuguese, 'Desmarcar tudo'],
      chosen: ['Labels', 'Preparo da manhã', 'Chosen labels'],
      'batch-saving': ['Labels', 'Preparo da manhã', 'Chosen labels', 'Save as a batch'],
      'form-other-method': ['Labels', /^One more: Molho/, /^Molho de tomate/, 'Frozen'],
      'paper-ended': [
        createPrinterModeStep('paper_ending'),
        'Labels',
        'Preparo da manhã',
        goOffline,
        'Print 40 labels',
        createFillStep({ 'How many of the 40 came out?': '14' }),
      ],
      'clock-wrong': ['Labels', /^One more: Molho/, setWrongClock, switchToPortuguese, 'Imprimir 1 etiqueta'],
      form: ['Labels', /^Feijão cozido/],
      failure: [createPrinterModeStep('unreachable'), ...PRINT_OFFLINE],
      unconfirmed: [createPrinterModeStep('silent'), ...PRINT_OFFLINE, 'Send anyway'],
      'unconfirmed-count': [
        createPrinterModeStep('silent'),
        'Labels',
        'Preparo da manhã',
        goOffline,
        'Print 40 labels',
        'Send anyway',
        /^Sent, not confirmed/,
      ],
      'failure-not-ready': [createPrinterModeStep('silent'), ...PRINT_OFFLINE],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'manager' },
    {
      printers: [openMoreTab, 'Printers'],
      'printer-form': [...EDIT_PRINTER, 'Advanced settings'],
      'printer-deletion': [...EDIT_PRINTER, switchToPortuguese, 'Excluir'],
      'printer-search': [
        createPrinterModeStep('ready'),
        ...EDIT_PRINTER,
        'Find printers',
        (page) => waitForText(page, /^253 of 253/),
      ],
      'printer-models': [...EDIT_PRINTER, 'Model'],
      'printer-test': PRINT_TEST_LABEL,
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'manager', isScrolled: true },
    {
      'printer-custom-size': [...EDIT_PRINTER, 'Other size'],
      'printer-test-correct': [...PRINT_TEST_LABEL, 'It looks right'],
      'printer-test-wrong-size': [...PRINT_TEST_LABEL, 'Cut off or too small'],
      'printer-test-no-label': [...PRINT_TEST_LABEL, 'Nothing came out, or only codes'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    { 'form-smallest-label': [addSmallestLabelPrinterInManaus, /^Manaus/, 'Labels', /^Feijão cozido/] },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'staff', isScrolled: true },
    { 'picker-end': ['Labels'], 'batch-end': ['Labels', 'Preparo da manhã'], 'form-end': ['Labels', /^Feijão cozido/] },
  ),
];
