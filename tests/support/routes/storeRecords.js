import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { randomUUID } from 'node:crypto';
import { deriveRunId } from '@prumo/domain/checklists';
import { addMember, createCodeMember, createStore, reportDevice, signInWithCode } from '../../../dev/demo/accounts.js';
import {
  buildAnswer,
  buildWindow,
  createEquipment,
  createRoutine,
  createSchedule,
  createTemplate,
  NUMBER_TASK,
  startUnscheduledRun,
  uploadPhoto,
  uploadReferencePhoto,
} from '../../../dev/demo/checklists.js';
import { addActionComment, assignAction, listOpenActions } from '../../../dev/demo/correctiveActions.js';
import { createDocument } from '../../../dev/demo/documents.js';
import { createEntry } from '../../../dev/demo/finance.js';
import { createProduct, createSupplier, fetchLatestShoppingList, submitCount } from '../../../dev/demo/inventory.js';
import { uploadInvoice } from '../../../dev/demo/invoices.js';
import {
  createLabel,
  createLabelOutcome,
  createPrinter,
  createSavedBatch,
  createWasteEntry,
} from '../../../dev/demo/labels.js';
import { THREE_INSTALLMENTS } from '../invoiceTeam.js';
import { createInvite } from '../members.js';
import { JPEG } from '../photos.js';
import { TEST_START_TIME } from '../team.js';

async function createChecklistRecords({ store, manager, staff }) {
  const template = await createTemplate(manager, store.companyId, {
    tasks: [NUMBER_TASK],
    allowUnscheduled: true,
    unscheduledRoles: CHECKLIST_ROLES,
  });
  const schedule = await createSchedule(manager, template, store, { assigneeId: staff.user.id });
  const pausedTemplate = await createTemplate(manager, store.companyId);
  await createSchedule(manager, pausedTemplate, store, { active: false });
  const routineFields = { storeIds: [store.id], assigneeRole: 'manager', windows: [buildWindow('14:00', '15:00')] };
  const runId = deriveRunId(schedule.id, '2026-03-02');
  const photoKey = await uploadPhoto(staff, store, JPEG);
  const outOfRangeAnswer = buildAnswer(template.tasks[0], TEST_START_TIME, { value: 9, photoKey });
  await staff.post(`/runs/${runId}/answers`, { answers: [outOfRangeAnswer] });
  return {
    template: template.id,
    pausedTemplate: pausedTemplate.id,
    task: template.tasks[0].id,
    schedule: schedule.id,
    routine: (await createRoutine(manager, template, routineFields)).id,
    unscheduledRun: (await startUnscheduledRun(staff, template, store, '2026-03-02')).id,
    run: runId,
    nextRun: deriveRunId(schedule.id, '2026-03-03'),
    photo: photoKey,
    referencePhoto: await uploadReferencePhoto(manager, store.companyId, JPEG),
    equipment: (await createEquipment(manager, store)).id,
    answer: outOfRangeAnswer.id,
    notification: (await manager.get('/notifications')).items[0].id,
  };
}

async function createInspectionRecords({ store, manager, staff }) {
  const [action] = await listOpenActions(manager, store);
  await assignAction(manager, action, staff, '2026-03-05');
  const comment = await addActionComment(staff, action, 'Técnico chamado');
  const document = await createDocument(manager, store);
  return { action: action.id, actionComment: comment.id, document: document.id, documentFile: document.fileKey };
}

async function createProductRecords({ company, store, manager, staff }) {
  const { id: productId } = await createProduct(manager, company);
  const prices = [
    { productId, priceCents: 900 },
    { productId, priceCents: 850, storeId: store.id },
  ];
  const lines = [{ productId, qty: 1 }];
  const label = await createLabel(staff, store, { productId, copyCount: 3, printed: false });
  const outcomeId = randomUUID();
  await createLabelOutcome(staff, label, { id: outcomeId, copyCount: 1 });
  return {
    product: productId,
    label: label.id,
    outcome: outcomeId,
    labelBatch: (await createSavedBatch(staff, store)).id,
    wasteEntry: (await createWasteEntry(staff, store, { productId })).id,
    printer: (await createPrinter(manager, store)).id,
    supplier: (await createSupplier(manager, company, { prices })).id,
    count: (await submitCount(staff, store, lines, { weekStart: '2026-02-16' })).id,
    draftCount: (await submitCount(staff, store, lines, { weekStart: '2026-02-23', status: 'draft' })).id,
    countLine: (await staff.get(`/inventory-counts?store=${store.id}`)).items[0].lines[0].id,
    shoppingList: (await fetchLatestShoppingList(manager, store)).id,
  };
}

/** Creates a store with a manager, one member of staff and one record of each kind, whose ids are in `ids`. */
export async function createStoreRecords(owner, company, storeFields) {
  const store = await createStore(owner, company, storeFields);
  const manager = await addMember(owner, 'manager', [store], { name: `Gerente ${store.name}` });
  const staff = await addMember(owner, 'staff', [store], { name: `Equipe ${store.name}` });
  const codeMember = await createCodeMember(manager, [store], { name: `Cozinha ${store.name}` });
  const team = { company, store, manager, staff };
  const ids = {
    company: company.id,
    store: store.id,
    managerUser: manager.user.id,
    staffUser: staff.user.id,
    staffMember: staff.member.id,
    codeMember: codeMember.id,
    device: await reportDevice(await signInWithCode(owner.apiUrl, codeMember.code)),
    invite: (await createInvite(manager, [store])).id,
    entry: (await createEntry(manager, store, { category: `Aluguel ${store.name}`, paidAt: '2026-03-01' })).id,
    invoice: (await uploadInvoice(manager, store, { installments: THREE_INSTALLMENTS })).id,
    ...(await createChecklistRecords(team)),
    ...(await createInspectionRecords(team)),
    ...(await createProductRecords(team)),
  };
  return { ...team, ids };
}
