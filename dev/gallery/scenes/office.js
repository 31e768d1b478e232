import { pressControls } from '../../../tests/support/preview.js';
import { createCompany, createStore } from '../../demo/accounts.js';
import { createRoutine, createSchedule, createTemplate } from '../../demo/checklists.js';
import { createEntry } from '../../demo/finance.js';
import { buildMembersCsv, sendImport } from '../../demo/imports.js';
import { buildScenes, chainSteps, createFillStep, createNewUserStep } from '../steps.js';

const TITLES = 'Produto;Unidade;Refrigerado;Loja;Estoque ideal;Fornecedor;Preço;Código';
const STORED_CSV = `${TITLES}\nTomate italiano;kg;5 dias;;20;Sítio Verde;5,90`;
const CHANGED_CSV = `${TITLES}
Tomate italiano;kg;3 dias;;20;Sítio Verde;6,40
Tomate italiano;kg;;Centro;8;;
Queijo muçarela de búfala em bolinhas, conservado no soro;kg;12 h;;4;Laticínios Serra da Mantiqueira;R$ 1.234,56`;
const INVALID_CSV = `${TITLES}\nArroz;kg;3\nSal;kg;;;1.250\nÓleo;L;;Shopping\nTomate italiano;cx`;

async function createStockedStore(owner) {
  const company = await createCompany(owner);
  const store = await createStore(owner, company);
  await sendImport(owner, company, STORED_CSV);
  return { company, store };
}

async function createAuditTrail(owner) {
  const { company, store } = await createStockedStore(owner);
  const template = await createTemplate(owner, company.id);
  const schedule = await createSchedule(owner, template, store);
  await sendImport(owner, company, CHANGED_CSV);
  await owner.put(`/schedules/${schedule.id}`, { ...schedule, active: false, dueTime: '11:00' });
  await owner.put(`/templates/${template.id}`, { ...template, tasks: [{ ...template.tasks[1], max: 7 }] });
  await createRoutine(owner, template, { weekdays: [1] });
}

async function createBillInOtherStore(owner) {
  const { company } = await createStockedStore(owner);
  await createEntry(owner, await createStore(owner, company, { name: 'Pinheiros' }), { dueDate: '2026-03-21' });
}

async function tapReminder(page) {
  const reminder = await page.waitForFunction(() => window.adapters.pushGateway.listPending()[0]);
  await page.evaluate((notification) => window.adapters.pushGateway.tapNotification(notification), reminder);
}

function createFileStep(text, name = 'Cadastro 2027.csv') {
  return async (page) => {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(page, 'Choose file')]);
    await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
  };
}

const createWaitStep = (text) => (page) => page.getByText(text).waitFor();
const holdImports = (page) => page.route('**/imports/**', () => {});
const openImport = chainSteps(createNewUserStep(createStockedStore), 'More', 'Import and export');
const previewMembers = chainSteps(
  openImport,
  'People',
  createFileStep(buildMembersCsv({ rowCount: 4, storeNames: ['Centro'] })),
  createWaitStep('4 new people'),
);

export default buildScenes(
  { dataset: 'empty' },
  {
    'setup-steps': [createNewUserStep(createStockedStore)],
    'duplicate-store': [
      createNewUserStep(createStockedStore),
      'Add your other stores',
      'Create store',
      createFillStep({ 'Store name': 'centro' }),
    ],
    'store-switched': [
      createNewUserStep(createBillInOtherStore),
      'Centro',
      tapReminder,
      createWaitStep('Back to Centro'),
    ],
    import: [openImport],
    'import-rejected': [openImport, createFileStep('', 'produtos.xls'), createWaitStep('does not read')],
    'import-preview': [openImport, createFileStep(CHANGED_CSV), createWaitStep('1 new product')],
    'import-progress': [openImport, holdImports, createFileStep(CHANGED_CSV), createWaitStep('Checking the file')],
    'import-errors': [openImport, createFileStep(INVALID_CSV), createWaitStep('Fix 4 errors')],
    'import-members': [previewMembers],
    'import-done': [previewMembers, 'Import', createWaitStep('Import finished')],
    'audit-changes': [createNewUserStep(createAuditTrail), 'More', 'Audit log'],
  },
);
