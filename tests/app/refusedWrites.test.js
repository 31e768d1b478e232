import { createSchedule, createTemplate } from '../../dev/demo/checklists';
import { createProduct, createSupplier } from '../../dev/demo/inventory';
import { deleteSchedule, saveSchedule, saveTemplate } from '../../src/state/checklists/planningThunks';
import { getSuppliersSource } from '../../src/state/inventory/sources';
import { savePrices, saveSupplier } from '../../src/state/inventory/suppliers';
import { loadList, refetchList } from '../../src/state/lists/thunks';
import { discardItem } from '../../src/state/queue/thunks';
import { createTeam } from '../support/team';
import { waitForQueueStatuses } from './support/checklists';
import { waitUntilSynced } from './support/inventory';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

// The server refuses an assignee who is not in the store.
const REFUSED_FIELDS = { assigneeId: '00000000-0000-4000-8000-000000000000', assigneeRole: null };

const server = setUpServer();

async function setUpSchedules() {
  const { manager, company, store } = await createTeam(server);
  const template = await createTemplate(manager, company.id);
  const phone = await createPhone(server);
  const session = await phone.signIn(manager);
  const validFields = {
    templateId: template.id,
    storeId: store.id,
    assigneeId: null,
    assigneeRole: 'staff',
    weekdays: [1],
    startTime: '08:00',
    dueTime: '10:00',
    active: true,
  };
  return {
    manager,
    template,
    phone,
    session,
    createStoredSchedule: () => createSchedule(manager, template, store),
    saveFields: (previousSchedule, fields) =>
      session.reduxStore.dispatch(saveSchedule(previousSchedule, { ...validFields, ...fields }, template.name)),
    listStoredSchedules: async () => (await manager.get(`/schedules?store=${store.id}`)).items,
  };
}

/** Adds `refusedSchedule`: the phone's version of a stored schedule, whose edit the server refused. */
async function setUpRefusedEdit() {
  const context = await setUpSchedules();
  const storedSchedule = await context.createStoredSchedule();
  const refusedSchedule = await context.saveFields(storedSchedule, REFUSED_FIELDS);
  await waitForQueueStatuses(context.session, ['failed']);
  return { ...context, storedSchedule, refusedSchedule };
}

test('the correction of a refused create is stored', async () => {
  const { session, saveFields, listStoredSchedules } = await setUpSchedules();
  const refusedSchedule = await saveFields(null, REFUSED_FIELDS);
  await waitForQueueStatuses(session, ['failed']);

  await saveFields(refusedSchedule, { dueTime: '11:00' });

  await waitForQueueStatuses(session, []);
  expect(await listStoredSchedules()).toMatchObject([{ assigneeRole: 'staff', dueTime: '11:00' }]);
});

test("the correction of a refused edit is stored under the phone's version number", async () => {
  const { session, refusedSchedule, saveFields, listStoredSchedules } = await setUpRefusedEdit();

  const { version } = await saveFields(refusedSchedule, { dueTime: '11:00' });

  await waitForQueueStatuses(session, []);
  expect(await listStoredSchedules()).toMatchObject([{ dueTime: '11:00', version }]);
});

test('a correction saved offline after two writes that the server will refuse is stored', async () => {
  const { phone, session, saveFields, listStoredSchedules } = await setUpSchedules();
  phone.adapters.connectivity.setOnline(false);
  const refusedSchedule = await saveFields(await saveFields(null, REFUSED_FIELDS), REFUSED_FIELDS);
  await saveFields(refusedSchedule, { dueTime: '11:00' });

  phone.adapters.connectivity.setOnline(true);

  await waitForQueueStatuses(session, []);
  expect(await listStoredSchedules()).toMatchObject([{ dueTime: '11:00' }]);
});

test('a correction waits for the queued template that it refers to', async () => {
  const { phone, session, template, refusedSchedule, saveFields } = await setUpRefusedEdit();
  const { companyId, tasks } = template;
  phone.adapters.connectivity.setOnline(false);
  const { id } = await session.reduxStore.dispatch(saveTemplate(null, { companyId, tasks, name: 'Fechamento' }));
  await saveFields(refusedSchedule, { templateId: id });
  await waitForQueueStatuses(session, ['failed', 'delayed', 'waiting']);

  phone.adapters.connectivity.setOnline(true);

  await waitForQueueStatuses(session, []);
});

test('deleting a record whose edit was refused deletes it on the server', async () => {
  const { session, refusedSchedule, listStoredSchedules } = await setUpRefusedEdit();

  await session.reduxStore.dispatch(deleteSchedule(refusedSchedule, 'Abertura'));

  await waitForQueueStatuses(session, []);
  expect(await listStoredSchedules()).toEqual([]);
});

test("a correction fails as stale and keeps a colleague's edit", async () => {
  const { manager, session, storedSchedule, refusedSchedule, saveFields, listStoredSchedules } =
    await setUpRefusedEdit();
  await manager.put(`/schedules/${storedSchedule.id}`, { ...storedSchedule, dueTime: '12:00' });

  await saveFields(refusedSchedule, { dueTime: '11:00' });

  const [failedItem] = await waitForQueueStatuses(session, ['failed', 'waiting']);
  expect(failedItem.error.code).toBe('stale_edit');
  expect(await listStoredSchedules()).toMatchObject([{ dueTime: '12:00' }]);
});

test("discarding a stale edit restores the record's version although a price of it is queued", async () => {
  const { owner, company } = await createTeam(server);
  const supplier = await createSupplier(owner, company);
  const product = await createProduct(owner, company);
  const phone = await createPhone(server);
  const session = await phone.signIn(owner);
  const { dispatch } = session.reduxStore;
  await dispatch(refetchList(getSuppliersSource(company.id)));
  await waitUntilSynced({ session });
  await owner.put(`/suppliers/${supplier.id}`, { name: 'Colleague' });
  const staleSupplier = await dispatch(saveSupplier(supplier, { companyId: company.id, name: 'Stale' }));
  await dispatch(savePrices(staleSupplier, product, [{ storeId: null, priceCents: 100, basePriceCents: null }]));
  const [failedItem] = await waitForQueueStatuses(session, ['failed', 'waiting']);
  phone.adapters.connectivity.setOnline(false);

  await dispatch(discardItem(failedItem));

  expect(await dispatch(loadList(getSuppliersSource(company.id)))).toMatchObject([{ version: 1 }]);
});
