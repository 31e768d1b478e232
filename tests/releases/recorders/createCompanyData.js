import { deriveRunId } from '@prumo/domain/checklists';
import { addMember } from '../../../dev/demo/accounts';
import {
  buildAnswer,
  CHECK_TASK,
  createSchedule,
  createTemplate,
  NUMBER_TASK,
  PHOTO_TASK,
} from '../../../dev/demo/checklists';
import { createEntry } from '../../../dev/demo/finance';
import { createProduct, createSupplier, submitCount } from '../../../dev/demo/inventory';
import { uploadInvoice } from '../../../dev/demo/invoices';
import { createLabel, createPrinter } from '../../../dev/demo/labels';
import { createInvoiceTeam, THREE_INSTALLMENTS, UNRELATED_TAX_ID } from '../../support/invoiceTeam';
import { TEST_START_TIME } from '../../support/team';

/** Returns the id of today's run by checklist name. */
async function createChecklists({ owner, staff, company, store }) {
  const runIds = {};
  async function createChecklist(name, tasks, answerFields) {
    const template = await createTemplate(owner, company.id, { name, tasks });
    const schedule = await createSchedule(owner, template, store, { startTime: '07:05' });
    runIds[name] = deriveRunId(schedule.id, '2026-03-02');
    if (!answerFields) return;
    const answers = [buildAnswer(template.tasks[0], TEST_START_TIME, answerFields)];
    await staff.post(`/runs/${runIds[name]}/answers`, { answers });
  }
  await createChecklist('Abertura', [PHOTO_TASK, NUMBER_TASK]);
  await createChecklist('Temperaturas', [NUMBER_TASK], { value: 9, note: 'Porta aberta' });
  await createChecklist('Limpeza', [PHOTO_TASK, CHECK_TASK]);
  await createTemplate(owner, company.id, { name: 'Recebimento', tasks: [NUMBER_TASK], allowUnscheduled: true });
  await createTemplate(owner, company.id, { name: 'Deleted' });
  const template = await createTemplate(owner, company.id, { name: 'Original' });
  for (const startTime of ['06:00', '07:00'])
    await createSchedule(owner, template, store, { weekdays: [6], startTime });
  return runIds;
}

async function createProducts({ owner, staff, company, store }) {
  for (const name of ['Original', 'Deleted']) {
    await createProduct(owner, company, { name });
    await createSupplier(owner, company, { name });
    await createPrinter(owner, store, { name });
  }
  await createProduct(owner, company, { name: 'Feijão' });
  const { id: productId } = await createProduct(owner, company, { name: 'Arroz' });
  await createSupplier(owner, company, { name: 'Atacado', prices: [{ productId, priceCents: 900 }] });
  await createLabel(staff, store, { productName: 'Vinagrete', copyCount: 3 });
  await createLabel(staff, store, { productName: 'Farofa', printed: false });
  const lines = [{ productId, qty: 1 }];
  await submitCount(staff, store, lines, { weekStart: '2026-02-02', status: 'draft' });
  for (const weekStart of ['2026-02-16', '2026-02-23']) await submitCount(staff, store, lines, { weekStart });
}

async function createFinance({ owner, store }) {
  for (const description of ['Original', 'Deleted']) await createEntry(owner, store, { description });
  await uploadInvoice(owner, store, { number: 1, issuerName: 'Confirmed', purpose: 4 });
  await uploadInvoice(owner, store, { number: 2, issuerName: 'Converted', installments: THREE_INSTALLMENTS });
  await uploadInvoice(owner, store, { number: 3, issuerName: 'Moved', recipientTaxId: UNRELATED_TAX_ID });
}

/** Creates a company with the records that the devices then change. */
export default async function createCompanyData(server) {
  const team = await createInvoiceTeam(server);
  // The owner is notified of an alert only when its store has no manager.
  await team.owner.delete(`/members/${team.manager.member.id}`);
  team.staff = await addMember(team.owner, 'staff', [team.store], { name: 'Ana Souza' });
  await createProducts(team);
  await createFinance(team);
  return { ...team, runIds: await createChecklists(team) };
}
