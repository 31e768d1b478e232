import { waitFor } from '@testing-library/react-native';
import { createProduct } from '../../dev/demo/inventory';
import { excuseRun } from '../../src/state/checklists/runActions';
import { selectRun } from '../../src/state/checklists/selectors';
import { closeAction, commentOnAction } from '../../src/state/correctiveActions/thunks';
import { addCountLines, submitCount } from '../../src/state/inventory/countOperations';
import { resolveAlert } from '../../src/state/monitoring/alertThunks';
import { selectUnsentOperations } from '../../src/state/queue/selectors';
import { selectRecords } from '../../src/state/records/selectors';
import { loadRemainingRecords } from '../../src/state/records/thunks';
import { recordWaste } from '../../src/state/waste/thunks';
import { createScheduledChecklist, FREEZER_TASK } from '../support/checklists';
import { TEST_START_TIME } from '../support/team';
import answerTasks from './support/answerTasks';
import delayRequests from './support/delayRequests';
import { createDevice } from './support/device';
import { runDatabaseCommand, startAndSync } from './support/restores';
import { setUpServer } from './support/server';
import { waitForRetryDelay, waitUntilSynced } from './support/sync';

const server = setUpServer();

afterEach(() => runDatabaseCommand(server, 'dropBackup'));

/** Takes a backup once the manager and the staff member are each signed in on their own device. */
async function setUpBackup() {
  const checklist = await createScheduledChecklist(server, { tasks: [FREEZER_TASK] });
  const product = await createProduct(checklist.manager, checklist.company);
  const [managerDevice, staffDevice] = [await createDevice(server), await createDevice(server)];
  await managerDevice.signIn(checklist.manager);
  await staffDevice.signIn(checklist.staff);
  await runDatabaseCommand(server, 'saveBackup', managerDevice, staffDevice);
  return {
    ...checklist,
    product,
    managerDevice,
    startManager: () => startAndSync(managerDevice, checklist.manager),
    startStaff: () => startAndSync(staffDevice, checklist.staff),
    restoreBackup: () => runDatabaseCommand(server, 'restoreBackup', managerDevice, staffDevice),
  };
}

/** The staff member raises an alert, and the manager dispatches the thunks of `buildThunks({alert, action})`. */
async function handleAlert({ runId, startManager, startStaff }, buildThunks) {
  const staffSession = await startStaff();
  await answerTasks(staffSession, runId, 1);
  await waitUntilSynced(staffSession);
  const session = await startManager();
  const { dispatch, getState } = session.reduxStore;
  await dispatch(loadRemainingRecords());
  const [[alert], [action]] = ['alert', 'correctiveAction'].map((type) => selectRecords(getState(), type));
  for (const thunk of buildThunks({ alert, action })) await dispatch(thunk);
  await waitUntilSynced(session);
}

test("a resolution that is resent before its alert waits for the colleague's device", async () => {
  const context = await setUpBackup();
  const { manager, managerDevice, store } = context;
  await handleAlert(context, ({ alert }) => [resolveAlert(alert, 'Porta fechada')]);
  await context.restoreBackup();

  await waitForRetryDelay(await context.startManager());
  await waitUntilSynced(await context.startStaff());
  managerDevice.adapters.clock.advanceTime(5000);
  await waitUntilSynced(await context.startManager());

  const { items } = await manager.get(`/alerts?store=${store.id}&status=resolved`);
  expect(items).toMatchObject([{ resolutionNote: 'Porta fechada' }]);
});

test('an action that was opened after the backup gets its comment and closing again', async () => {
  const context = await setUpBackup();
  await handleAlert(context, ({ action }) => [
    commentOnAction(action, { note: 'Técnico chamado' }),
    closeAction(action, { note: 'Termostato trocado' }),
  ]);
  await context.restoreBackup();

  await waitUntilSynced(await context.startStaff());
  await waitUntilSynced(await context.startManager());

  const { items } = await context.manager.get(`/corrective-actions?store=${context.store.id}&status=all`);
  expect(items).toMatchObject([{ closingNote: 'Termostato trocado', comments: [{ note: 'Técnico chamado' }] }]);
});

test('waste and an excuse are stored again', async () => {
  const { manager, store, runId, startManager, restoreBackup } = await setUpBackup();
  const session = await startManager();
  const { dispatch, getState } = session.reduxStore;
  await dispatch(recordWaste(store.id, { productName: 'Alface', reason: 'spoiled' }));
  await dispatch(excuseRun(selectRun(getState(), runId), 'Sem energia'));
  await waitUntilSynced(session);
  await restoreBackup();

  await waitUntilSynced(await startManager());

  expect((await manager.get(`/waste?store=${store.id}&month=2026-03`)).items).toMatchObject([
    { productName: 'Alface' },
  ]);
  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ excuseReason: 'Sem energia' });
});

test("a count's submission is resent after its quantities", async () => {
  const { manager, managerDevice, store, product, startManager, restoreBackup } = await setUpBackup();
  const week = { storeId: store.id, weekStart: '2026-03-02', weekLabel: '2 March' };
  const session = await startManager();
  await session.reduxStore.dispatch(
    addCountLines(week, [{ productId: product.id, qty: 4, unit: 'kg', countedAt: TEST_START_TIME }]),
  );
  await waitUntilSynced(session);
  await session.reduxStore.dispatch(submitCount(week));
  await waitUntilSynced(session);
  await restoreBackup();
  const resumeLines = delayRequests(managerDevice, '/inventory-counts/lines');

  const laterSession = await startManager();
  const listStatuses = () => selectUnsentOperations(laterSession.reduxStore.getState()).map(({ status }) => status);
  await waitFor(() => expect(listStatuses()).toEqual(['sending', 'waiting']));
  resumeLines();
  await waitUntilSynced(laterSession);

  const { items } = await manager.get(`/inventory-counts?store=${store.id}`);
  expect(items).toMatchObject([{ status: 'submitted', lines: [{ qty: 4 }] }]);
});
