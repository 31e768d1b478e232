// Dispatches every thunk that queues a write. `readList(source)` returns the device's cached records.
import { randomUUID } from 'node:crypto';
import { createProductDraft } from '@prumo/domain/labels';
import { buildTasks, CHECK_TASK } from '../../../dev/demo/checklists';
import { buildPrinter } from '../../../dev/demo/labels';
import { storeCapturedPhoto } from '../../../src/state/checklists/photos';
import * as planning from '../../../src/state/checklists/planningThunks';
import { finishRun, saveAnswer } from '../../../src/state/checklists/runThunks';
import * as checklistSources from '../../../src/state/checklists/sources';
import { getEntriesSource } from '../../../src/state/finance/sources';
import { deleteEntry, saveEntry } from '../../../src/state/finance/thunks';
import { reopenCount, saveDraftText, submitCount } from '../../../src/state/inventory/counts';
import { saveShoppingList } from '../../../src/state/inventory/shoppingLists';
import * as inventorySources from '../../../src/state/inventory/sources';
import { deleteSupplier, savePrices, saveSupplier } from '../../../src/state/inventory/suppliers';
import { getInvoicesSource } from '../../../src/state/invoices/sources';
import { confirmInvoiceReview, convertInvoice, moveInvoice } from '../../../src/state/invoices/thunks';
import { printLabels, recordDrafts, recordLabelOutcome } from '../../../src/state/labels/labelThunks';
import { deletePrinter, savePrinter } from '../../../src/state/labels/printerThunks';
import { draftChanged } from '../../../src/state/labels/slice';
import { getOpenLabelsSource, getPrintersSource } from '../../../src/state/labels/sources';
import resolveAlert from '../../../src/state/monitoring/resolveAlert';
import { getAlertsSource } from '../../../src/state/monitoring/sources';
import { NOTIFICATIONS_SOURCE } from '../../../src/state/notifications/sources';
import { markNotificationsRead } from '../../../src/state/notifications/thunks';
import { getProductsSource } from '../../../src/state/products/sources';
import { createProduct, deleteProduct, editProduct } from '../../../src/state/products/thunks';
import { saveLocale } from '../../../src/state/profile/thunks';
import { COMPANIES_SOURCE } from '../../../src/state/stores/sources';
import { updateCompany, updateStore } from '../../../src/state/stores/thunks';

const indexBy = (fieldName, records) => Object.fromEntries(records.map((record) => [record[fieldName], record]));

/** Lists what the owner's screens download, beyond what the app downloads by itself. */
export function listOwnerSources({ company, store }) {
  return [
    COMPANIES_SOURCE,
    NOTIFICATIONS_SOURCE,
    checklistSources.getTemplatesSource(company.id),
    checklistSources.getSchedulesSource(store.id),
    getAlertsSource(store.id, 'open'),
    getEntriesSource(store.id, { kind: 'payable', isPaid: false }),
    getInvoicesSource(store.id),
  ];
}

async function queueRunWrites({ dispatch, readList, adapters }, { store }) {
  const runs = indexBy('name', await readList(checklistSources.getMyRunsSource(store.id)));
  const answerTask = (run, index, fields) =>
    dispatch(saveAnswer(run, { id: randomUUID(), taskDefId: run.tasks[index].id, value: null, ...fields }));
  const takePhoto = async () => dispatch(storeCapturedPhoto(await adapters.camera.takePhoto()));

  await answerTask(runs.Abertura, 0, { photoKey: await takePhoto() });
  await answerTask(runs.Abertura, 1, { value: 3.5 });
  await dispatch(finishRun(runs.Abertura));
  await dispatch(finishRun(runs.Temperaturas));
  const [{ document: assignments }] = await readList(checklistSources.getAssignmentsSource(store.id));
  const { id: templateId, version: templateVersion, name, tasks } = indexBy('name', assignments.templates).Recebimento;
  const run = { id: randomUUID(), storeId: store.id, templateId, templateVersion, name, tasks, answers: [] };
  await answerTask(run, 0, { value: 2 });
}

/** Saves an answer that stays held, provided that the device has no position fix. */
export async function queueHeldAnswer({ dispatch, readList, adapters }, { store }) {
  const run = indexBy('name', await readList(checklistSources.getMyRunsSource(store.id))).Limpeza;
  const photoKey = await dispatch(storeCapturedPhoto(await adapters.camera.takePhoto()));
  await dispatch(saveAnswer(run, { id: randomUUID(), taskDefId: run.tasks[0].id, value: null, photoKey }));
}

async function queueLabelWrites({ dispatch, readList }, { store }) {
  const labels = indexBy('productName', await readList(getOpenLabelsSource(store.id)));
  const products = indexBy('name', await readList(getProductsSource(store.id)));
  const [printer] = await readList(getPrintersSource(store.id));
  dispatch(draftChanged({ storeId: store.id, draft: createProductDraft(products.Arroz) }));
  await dispatch(recordDrafts(store));
  await dispatch(printLabels({ labels: [labels.Farofa], store, printer, locale: 'en' }));
  await dispatch(recordLabelOutcome(labels.Vinagrete, { outcome: 'discarded', copyCount: 2 }));
  await dispatch(
    saveDraftText(inventorySources.getCountDraftSource(store.id, '2026-03-02'), products.Feijão.id, '4,5'),
  );
}

async function queueAccountWrites({ dispatch, readList }, { company, store, branch, owner }) {
  await dispatch(saveLocale('en', 'English'));
  await dispatch(updateCompany(company, { name: 'Edited', taxId: company.taxId }));
  await dispatch(updateStore(store, { name: 'Edited', timezone: store.timezone }));
  await dispatch(markNotificationsRead(await readList(NOTIFICATIONS_SOURCE)));
  await owner.put(`/stores/${branch.id}`, { name: 'Edited elsewhere' });
  const staleBranch = await dispatch(updateStore(branch, { name: 'Stale', timezone: branch.timezone }));
  await dispatch(updateStore(staleBranch, { name: 'Stale twice', timezone: branch.timezone }));
}

async function queuePlanningWrites({ dispatch, readList }, { company, store }) {
  const templates = indexBy('name', await readList(checklistSources.getTemplatesSource(company.id)));
  const schedules = indexBy('startTime', await readList(checklistSources.getSchedulesSource(store.id)));
  const buildTemplate = (name) => ({
    companyId: company.id,
    name,
    allowUnscheduled: false,
    tasks: buildTasks([CHECK_TASK]),
  });
  const scheduleFields = { storeId: store.id, assigneeRole: 'staff', weekdays: [6], dueTime: '12:00', active: true };
  const buildSchedule = (template, startTime) => ({ ...scheduleFields, templateId: template.id, startTime });

  const template = await dispatch(planning.saveTemplate(null, buildTemplate('Created')));
  const editedTemplate = await dispatch(planning.saveTemplate(templates.Original, buildTemplate('Edited')));
  await dispatch(planning.saveTemplate(editedTemplate, buildTemplate('Edited twice')));
  await dispatch(planning.deleteTemplate(templates.Deleted));
  await dispatch(planning.saveSchedule(null, buildSchedule(template, '09:00'), 'Created'));
  await dispatch(planning.saveSchedule(null, buildSchedule(templates.Abertura, '10:00'), 'Abertura'));
  await dispatch(planning.saveSchedule(schedules['06:00'], buildSchedule(templates.Limpeza, '11:00'), 'Limpeza'));
  await dispatch(planning.deleteSchedule(schedules['07:00'], 'Original'));
  const [alert] = await readList(getAlertsSource(store.id, 'open'));
  await dispatch(resolveAlert(alert, 'Porta fechada'));
}

async function queueProductWrites({ dispatch, readList }, { store }) {
  const products = indexBy('name', await readList(getProductsSource(store.id)));
  const printers = indexBy('name', await readList(getPrintersSource(store.id)));
  const shelfLives = { shelfLifeMinutes: 1440, storageShelfLives: { chilled: 1440, frozen: 43_200 } };
  const product = await dispatch(
    createProduct(store, { name: 'Created', unit: 'kg', minStock: 1, targetStock: 5, ...shelfLives }),
  );
  dispatch(draftChanged({ storeId: store.id, draft: createProductDraft(product) }));
  await dispatch(recordDrafts(store));
  await dispatch(
    editProduct(store, products.Original, { name: 'Edited', shelfLifeMinutes: 2880, isCompanyWide: true }),
  );
  await dispatch(editProduct(store, products.Feijão, { targetStock: 77, shelfLifeMinutes: 720, isCompanyWide: false }));
  await dispatch(deleteProduct(store, products.Deleted));

  const { id, ...printerFields } = buildPrinter(store);
  await dispatch(savePrinter(store.id, { ...printerFields, name: 'Created' }));
  await dispatch(savePrinter(store.id, { ...printerFields, name: 'Edited' }, printers.Original));
  await dispatch(deletePrinter(printers.Deleted));
}

async function queueInventoryWrites({ dispatch, readList }, { company, store }) {
  const product = indexBy('name', await readList(getProductsSource(store.id))).Arroz;
  const suppliers = indexBy('name', await readList(inventorySources.getSuppliersSource(company.id)));
  const counts = indexBy('weekStart', await readList(inventorySources.getCountsSource(store.id)));
  const lists = indexBy('weekStart', await readList(inventorySources.getShoppingListsSource(store.id)));

  const supplierFields = { companyId: company.id, taxId: null, storeIds: suppliers.Original.storeIds };
  await dispatch(saveSupplier(null, { ...supplierFields, name: 'Created' }));
  await dispatch(saveSupplier(suppliers.Original, { ...supplierFields, name: 'Edited' }));
  await dispatch(deleteSupplier(suppliers.Deleted));
  const priceEdits = [
    { storeId: null, priceCents: 950, basePriceCents: 900 },
    { storeId: store.id, priceCents: 850, basePriceCents: null },
  ];
  await dispatch(savePrices(suppliers.Atacado, product, priceEdits));

  const buildCount = (weekStart, qty) => ({
    storeId: store.id,
    weekStart,
    weekLabel: weekStart,
    lines: [{ productId: product.id, qty }],
    draftCount: counts[weekStart],
  });
  await dispatch(submitCount(buildCount('2026-02-02', 6)));
  await dispatch(submitCount(buildCount('2026-02-09', 7.25)));
  await dispatch(reopenCount({ count: counts['2026-02-16'], shoppingList: lists['2026-02-16'], weekLabel: 'Feb 16' }));
  const lines = lists['2026-02-23'].lines.map((line) => ({ ...line, qty: 12 }));
  await dispatch(saveShoppingList(lists['2026-02-23'], { status: 'ordered', lines }, 'Feb 23'));
}

async function queueFinanceWrites({ dispatch, readList }, { store, branch }) {
  const entries = indexBy(
    'description',
    await readList(getEntriesSource(store.id, { kind: 'payable', isPaid: false })),
  );
  const invoices = indexBy('issuerName', await readList(getInvoicesSource(store.id)));
  const entry = { kind: 'payable', category: 'Energia', amountCents: 43_800, dueDate: '2026-03-12', paidAt: null };
  await dispatch(saveEntry(store, null, { id: randomUUID(), description: 'Created', ...entry }));
  await dispatch(saveEntry(store, entries.Original, { description: 'Edited', paidAt: '2026-03-02' }));
  await dispatch(deleteEntry(store, entries.Deleted));
  await dispatch(confirmInvoiceReview(invoices.Confirmed));
  await dispatch(convertInvoice(invoices.Converted, { category: 'Alimentos' }));
  await dispatch(moveInvoice(invoices.Moved, branch.id));
}

export const WRITERS_BY_ROLE = {
  staff: [queueRunWrites, queueLabelWrites],
  owner: [queueAccountWrites, queuePlanningWrites, queueProductWrites, queueInventoryWrites, queueFinanceWrites],
};
