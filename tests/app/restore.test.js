import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { createLabel } from '../../dev/demo/labels';
import { finishRun } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { getTokenKey } from '../../src/state/device/secureKeys';
import { markContainers, undoLabelOutcome } from '../../src/state/labels/labelThunks';
import { selectFailedOperations, selectOperations, selectUnsentOperations } from '../../src/state/queue/selectors';
import { resendOperations } from '../../src/state/queue/thunks';
import { syncRecords } from '../../src/state/sync/thunks';
import { createScheduledChecklist, FREEZER_TASK } from '../support/checklists';
import answerTasks from './support/answerTasks';
import answerWithPhoto from './support/answerWithPhoto';
import delayRequests from './support/delayRequests';
import { createDevice } from './support/device';
import { runDatabaseCommand } from './support/restores';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { launchApp, pressControls } from './support/ui';

const server = setUpServer();

afterEach(() => runDatabaseCommand(server, 'dropBackup'));

const finishStoredRun = ({ reduxStore }, runId) =>
  reduxStore.dispatch(finishRun(selectRun(reduxStore.getState(), runId)));

async function setUpDevice(tasks) {
  const checklist = await createScheduledChecklist(server, { tasks });
  const label = await createLabel(checklist.manager, checklist.store);
  const device = await createDevice(server);
  const session = await device.signIn(checklist.staff);
  return { ...checklist, label, device, session };
}

/** Runs a server command while the app is closed, and returns the session of the restarted app. */
async function startAfterCommand({ device, staff }, commandName) {
  await runDatabaseCommand(server, commandName, device);
  device.adapters.connectivity.setOnline(true);
  return (await device.startRuntime()).sessions.get(staff.user.id);
}

async function syncAfterCommand(context, commandName) {
  const session = await startAfterCommand(context, commandName);
  await session.reduxStore.dispatch(syncRecords());
  return session;
}

const listUnsentTypes = ({ reduxStore }) => selectUnsentOperations(reduxStore.getState()).map(({ type }) => type);
const resendFailedOperations = ({ reduxStore }) =>
  reduxStore.dispatch(resendOperations(selectFailedOperations(reduxStore.getState())));

describe('after a database restore', () => {
  test('a run that arrived after the backup is stored again with its photo', async () => {
    const context = await setUpDevice([PHOTO_TASK]);
    const { manager, runId } = context;
    const session = await syncAfterCommand(context, 'saveBackup');
    const photoKey = await answerWithPhoto(session, runId);
    await finishStoredRun(session, runId);
    await waitUntilSynced(session);

    await waitUntilSynced(await syncAfterCommand(context, 'restoreBackup'));

    expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done', answers: [{ photoKey }] });
    expect((await manager.send('GET', `/media/${photoKey}`)).status).toBe(200);
  });

  test('a finish that arrived before the answers that the restore removed is stored by Resend', async () => {
    const context = await setUpDevice([NUMBER_TASK]);
    const { manager, runId } = context;
    const session = await syncAfterCommand(context, 'saveBackup');
    await answerTasks(session, runId, 1);
    await waitUntilSynced(session);
    context.device.adapters.connectivity.setOnline(false);
    await finishStoredRun(session, runId);
    const resumeSync = delayRequests(context.device, '/sync');
    const laterSession = await startAfterCommand(context, 'restoreBackup');
    await waitForRejections(laterSession, ['run_incomplete']);
    resumeSync();
    await laterSession.reduxStore.dispatch(syncRecords());

    await resendFailedOperations(laterSession);

    await waitUntilSynced(laterSession);
    expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done' });
  });

  test('a replaced photo is stored before the finish, and so is no conflicting answer', async () => {
    const context = await setUpDevice([PHOTO_TASK]);
    const { device, manager, runId } = context;
    const session = await syncAfterCommand(context, 'saveBackup');
    const replacedKey = await answerWithPhoto(session, runId);
    await answerWithPhoto(session, runId);
    await waitUntilSynced(session);
    await finishStoredRun(session, runId);
    await waitUntilSynced(session);
    const resumeUpload = delayRequests(device, replacedKey);

    const laterSession = await syncAfterCommand(context, 'restoreBackup');
    await waitFor(() => expect(listUnsentTypes(laterSession).length).toBeLessThan(3));
    await laterSession.reduxStore.dispatch(syncRecords());
    resumeUpload();

    await waitUntilSynced(laterSession);
    expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done', conflictingAnswers: [] });
  });

  test('an answer whose photo the device has deleted is shown as failed', async () => {
    const context = await setUpDevice([PHOTO_TASK]);
    const session = await syncAfterCommand(context, 'saveBackup');
    await answerWithPhoto(session, context.runId);
    await waitUntilSynced(session);
    await context.device.adapters.photoFiles.deleteDirectory('photos');

    await waitForRejections(await syncAfterCommand(context, 'restoreBackup'), ['photo_missing']);
  });

  test('a reading that the backup holds raises no second alert', async () => {
    const context = await setUpDevice([FREEZER_TASK]);
    const { store, session, runId } = context;
    const countAlertRows = () =>
      server.queryDatabase(
        `SELECT (SELECT count(*) FROM alerts WHERE store_id = $1)::integer AS alerts,
           (SELECT count(*) FROM notifications WHERE store_id = $1)::integer AS notifications`,
        [store.id],
      );
    await answerTasks(session, runId, 1);
    await finishStoredRun(session, runId);
    await waitUntilSynced(session);
    await syncAfterCommand(context, 'saveBackup');
    const [counts] = await countAlertRows();

    await waitUntilSynced(await syncAfterCommand(context, 'restoreBackup'));

    expect(await countAlertRows()).toEqual([{ ...counts, alerts: 1 }]);
  });

  test('an alert that was e-mailed before the backup is not e-mailed again', async () => {
    const context = await setUpDevice([FREEZER_TASK]);
    const { manager, session, runId } = context;
    await answerTasks(session, runId, 1);
    await waitUntilSynced(session);
    await server.runJobs();
    await syncAfterCommand(context, 'saveBackup');

    await waitUntilSynced(await syncAfterCommand(context, 'restoreBackup'));
    await server.runJobs();

    const isAlertEmail = ({ to, subject }) => to === manager.user.email && subject.startsWith('Alert');
    expect((await server.listSentEmails()).filter(isAlertEmail)).toHaveLength(1);
  });

  test('the run of a user who signed in after the backup is stored at their next sign-in', async () => {
    const context = await setUpDevice([PHOTO_TASK]);
    const { device, manager, staff, runId } = context;
    await syncAfterCommand(context, 'saveBackup');
    const session = await device.signIn(staff);
    const photoKey = await answerWithPhoto(session, runId);
    await waitUntilSynced(session);
    await finishStoredRun(session, runId);
    await waitFor(() => expect(listUnsentTypes(session)).toEqual([]));

    await startAfterCommand(context, 'restoreBackup');
    const { deviceStore } = await device.startRuntime();
    await waitFor(() => expect(deviceStore.getState().signedOutUnsentCounts).toEqual({ [staff.user.id]: 1 }));
    await waitUntilSynced(await device.signIn(staff));

    expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done', answers: [{ photoKey }] });
  });

  test("an undo that arrives before another device's mark leaves the container open", async () => {
    const context = await setUpDevice([NUMBER_TASK]);
    const { manager, store, label } = context;
    const session = await syncAfterCommand(context, 'saveBackup');
    const outcome = { id: randomUUID(), labelId: label.id, copyNumber: 1, outcome: 'used' };
    const sendMark = () => manager.post('/labels/outcomes', { storeId: store.id, outcomes: [outcome] });
    await sendMark();
    await session.reduxStore.dispatch(syncRecords());
    await session.reduxStore.dispatch(undoLabelOutcome(label, outcome.id));
    await waitUntilSynced(session);

    await waitUntilSynced(await syncAfterCommand(context, 'restoreBackup'));
    await sendMark();

    expect(await manager.get(`/labels/${label.id}`)).toMatchObject({ usedCount: 0 });
  });

  test("on a shared device, the undo of a colleague's then-unsent mark leaves the container open", async () => {
    const context = await setUpDevice([NUMBER_TASK]);
    const { device, manager, label } = context;
    await device.signIn(manager);
    const getManagerSession = async () => (await device.startRuntime()).sessions.get(manager.user.id);
    const session = await syncAfterCommand(context, 'saveBackup');
    const managerSession = await getManagerSession();
    device.adapters.connectivity.setOnline(false);
    const [outcomeId] = await managerSession.reduxStore.dispatch(markContainers([{ label, copyNumber: 1 }], 'used'));
    await session.reduxStore.dispatch(undoLabelOutcome(label, outcomeId));
    device.adapters.connectivity.setOnline(true);
    await waitUntilSynced(session);
    await waitUntilSynced(managerSession);
    const managerToken = await device.adapters.secureStorage.getItem(getTokenKey(manager.user.id));
    const resumeManagerRequests = delayRequests(device, managerToken);

    await waitUntilSynced(await syncAfterCommand(context, 'restoreBackup'));
    resumeManagerRequests();
    await (await getManagerSession()).reduxStore.dispatch(syncRecords());
    await waitUntilSynced(await getManagerSession());

    expect(await manager.get(`/labels/${label.id}`)).toMatchObject({ usedCount: 0 });
  });

  test('a mark that the backup holds does not close a container that was reopened since', async () => {
    const context = await setUpDevice([NUMBER_TASK]);
    const { manager, label, session } = context;
    const [outcomeId] = await session.reduxStore.dispatch(markContainers([{ label, copyNumber: 1 }], 'used'));
    await waitUntilSynced(session);
    const laterSession = await syncAfterCommand(context, 'saveBackup');
    await laterSession.reduxStore.dispatch(undoLabelOutcome(label, outcomeId));
    await waitUntilSynced(laterSession);

    await waitUntilSynced(await syncAfterCommand(context, 'restoreBackup'));

    expect(await manager.get(`/labels/${label.id}`)).toMatchObject({ usedCount: 0, outcomes: [{ id: outcomeId }] });
  });
});

test('a full download without a restore sends nothing again', async () => {
  const { device, owner, store, session, runId } = await setUpDevice([NUMBER_TASK]);
  await answerTasks(session, runId, 1);
  await waitUntilSynced(session);
  const methods = new Set();
  device.adapters.http.setInterceptor((url, init, sendRequest) => methods.add(init.method) && sendRequest());

  await owner.put(`/stores/${store.id}`, { name: 'Centro Histórico' });
  await session.reduxStore.dispatch(syncRecords());

  await waitUntilSynced(session);
  expect([...methods]).toEqual(['GET']);
});

describe('what was rejected while its company was deleted', () => {
  /** A run with a photo and a label's mark are rejected, and then the owner restores the company. */
  async function setUpRestoredCompany() {
    const context = await setUpDevice([PHOTO_TASK]);
    const { device, owner, company, label, session, runId } = context;
    device.adapters.connectivity.setOnline(false);
    const photoKey = await answerWithPhoto(session, runId);
    await finishStoredRun(session, runId);
    await session.reduxStore.dispatch(markContainers([{ label, copyNumber: 1 }], 'used'));
    await owner.delete(`/companies/${company.id}`, { password: DEMO_PASSWORD });
    device.adapters.connectivity.setOnline(true);
    await waitForRejections(session, ['forbidden', 'forbidden', 'forbidden']);
    await session.reduxStore.dispatch(syncRecords());
    await owner.post(`/companies/${company.id}/restore`);
    await session.reduxStore.dispatch(syncRecords());
    return { ...context, photoKey };
  }

  test('stays failed once the owner restores the company', async () => {
    const { session } = await setUpRestoredCompany();

    expect(selectOperations(session.reduxStore.getState()).map(({ status }) => status)).toEqual([
      'failed',
      'failed',
      'failed',
    ]);
  });

  test('is stored with its photo by "Resend all", also after a restart', async () => {
    const { device, owner, staff, label, runId, photoKey } = await setUpRestoredCompany();
    await device.kill();
    launchApp(device);

    await pressControls(/2 failed to send/, 'Resend all refused items');

    await waitUntilSynced((await device.startRuntime()).sessions.get(staff.user.id));
    expect(await owner.get(`/runs/${runId}`)).toMatchObject({ status: 'done', answers: [{ photoKey }] });
    expect(await owner.get(`/labels/${label.id}`)).toMatchObject({ usedCount: 1 });
  });
});
