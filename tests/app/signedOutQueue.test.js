import { screen, waitFor } from '@testing-library/react-native';
import { addMember, DEMO_PASSWORD } from '../../dev/demo/accounts';
import { NUMBER_TASK } from '../../dev/demo/checklists';
import { createLabel } from '../../dev/demo/labels';
import { finishRun } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { deleteAccount, signOut } from '../../src/state/device/sessionThunks';
import { markContainers, undoLabelOutcome } from '../../src/state/labels/labelThunks';
import { selectUnsentOperations } from '../../src/state/queue/selectors';
import { selectRecords } from '../../src/state/records/selectors';
import { loadRemainingRecords } from '../../src/state/records/thunks';
import { syncRecords } from '../../src/state/sync/thunks';
import { deleteWasteEntry, recordWaste } from '../../src/state/waste/thunks';
import { createScheduledChecklist } from '../support/checklists';
import answerTasks from './support/answerTasks';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { launchApp, pressControl } from './support/ui';

const server = setUpServer();

const finishSharedRun = ({ reduxStore }, runId) =>
  reduxStore.dispatch(finishRun(selectRun(reduxStore.getState(), runId)));
const listUnsentStatuses = ({ reduxStore }) =>
  selectUnsentOperations(reduxStore.getState()).map(({ status }) => status);

/** Signs in Ana, the author, and then Bruno on one device, and disconnects it. */
async function setUpSharedDevice() {
  const checklist = await createScheduledChecklist(server, { tasks: [NUMBER_TASK], assigneeRole: 'staff' });
  const { owner, manager, staff, store } = checklist;
  const colleague = await addMember(owner, 'staff', [store], { name: 'Bruno Dias' });
  const label = await createLabel(manager, store);
  const device = await createDevice(server);
  const authorSession = await device.signIn(staff);
  const colleagueSession = await device.signIn(colleague);
  for (const { reduxStore } of [authorSession, colleagueSession]) await reduxStore.dispatch(loadRemainingRecords());
  device.adapters.connectivity.setOnline(false);
  const { deviceStore } = await device.startRuntime();

  /** Signs Ana out, and lets Bruno upload what he can. */
  async function signOutAuthor() {
    await deviceStore.dispatch(signOut(staff.user.id));
    device.adapters.connectivity.setOnline(true);
    await colleagueSession.reduxStore.dispatch(syncRecords());
    await waitFor(() => expect(listUnsentStatuses(colleagueSession)).not.toContain('sending'));
  }

  async function signInAuthor() {
    await waitUntilSynced(await device.signIn(staff));
    await waitUntilSynced(colleagueSession);
  }
  return {
    ...checklist,
    colleague,
    label,
    device,
    deviceStore,
    authorSession,
    colleagueSession,
    signOutAuthor,
    signInAuthor,
  };
}

/** Ana answers the run offline, and Bruno finishes it. */
async function setUpDependentFinish() {
  const shared = await setUpSharedDevice();
  await answerTasks(shared.authorSession, shared.runId, 1);
  await finishSharedRun(shared.colleagueSession, shared.runId);
  return shared;
}

test("a finish that needs a signed-out colleague's answers is stored after their sign-in", async () => {
  const { manager, runId, signOutAuthor, signInAuthor } = await setUpDependentFinish();
  await signOutAuthor();

  await signInAuthor();

  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done', finishedByUserName: 'Bruno Dias' });
});

test('after a restart, a waiting finish names the colleague whose sign-in it needs', async () => {
  const { device, signOutAuthor } = await setUpDependentFinish();
  await signOutAuthor();
  await device.kill();

  launchApp(device);
  await pressControl(/1 unsent/);

  expect(await screen.findByText(/when Ana Souza signs in on this phone again/)).toBeOnTheScreen();
});

test('"Send now" is not offered while every item waits for a colleague', async () => {
  const { device, signOutAuthor } = await setUpDependentFinish();
  await signOutAuthor();
  launchApp(device);

  await pressControl(/1 unsent/);

  await screen.findByText('Waiting for a colleague');
  expect(screen.queryByText('Send now')).not.toBeOnTheScreen();
});

test('a finish waits when its own author signed out first and returns first', async () => {
  const { device, deviceStore, colleague, signOutAuthor } = await setUpDependentFinish();
  await deviceStore.dispatch(signOut(colleague.user.id));
  await signOutAuthor();

  const session = await device.signIn(colleague);

  expect(listUnsentStatuses(session)).toEqual(['waiting']);
});

test('a colleague can answer and finish a run again instead of waiting', async () => {
  const { manager, runId, colleagueSession, signOutAuthor } = await setUpDependentFinish();
  await signOutAuthor();

  await answerTasks(colleagueSession, runId, 1);
  await finishSharedRun(colleagueSession, runId);

  await waitUntilSynced(colleagueSession);
  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done' });
});

test('"Send without waiting" lets the server decide', async () => {
  const { device, colleagueSession, signOutAuthor } = await setUpDependentFinish();
  await signOutAuthor();
  launchApp(device);
  await pressControl(/1 unsent/);

  await pressControl('Send without waiting');
  await pressControl('Send anyway');

  await waitForRejections(colleagueSession, ['run_incomplete']);
});

test('nothing waits for an account that has been deleted', async () => {
  const { device, deviceStore, staff, colleagueSession } = await setUpDependentFinish();
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.endsWith('/answers') ? Promise.reject(new TypeError('Network request failed')) : sendRequest(),
  );
  device.adapters.connectivity.setOnline(true);

  await deviceStore.dispatch(deleteAccount(staff.user.id, DEMO_PASSWORD));

  await waitForRejections(colleagueSession, ['run_incomplete']);
});

test('a container that a colleague reopened stays open when its signed-out marker signs in', async () => {
  const { manager, label, authorSession, colleagueSession, signOutAuthor, signInAuthor } = await setUpSharedDevice();
  const [outcomeId] = await authorSession.reduxStore.dispatch(markContainers([{ label, copyNumber: 1 }], 'used'));
  await colleagueSession.reduxStore.dispatch(undoLabelOutcome(label, outcomeId));
  await signOutAuthor();

  await signInAuthor();

  expect(await manager.get(`/labels/${label.id}`)).toMatchObject({ usedCount: 0, outcomes: [{ id: outcomeId }] });
});

test('a waste entry that a colleague deleted stays deleted when its signed-out author signs in', async () => {
  const { manager, store, authorSession, colleagueSession, signOutAuthor, signInAuthor } = await setUpSharedDevice();
  await authorSession.reduxStore.dispatch(recordWaste(store.id, { productName: 'Arroz', reason: 'spoiled' }));
  const [entry] = selectRecords(colleagueSession.reduxStore.getState(), 'wasteEntry');
  await colleagueSession.reduxStore.dispatch(deleteWasteEntry(entry));
  await signOutAuthor();

  await signInAuthor();

  expect((await manager.get(`/waste?store=${store.id}&month=2026-03`)).items).toEqual([]);
});

test("the Phones list counts a signed-out account's unsent items", async () => {
  const { manager, store, runId, authorSession, signOutAuthor } = await setUpSharedDevice();
  await answerTasks(authorSession, runId, 1);

  await signOutAuthor();

  expect((await manager.get(`/devices?store=${store.id}`)).items).toContainEqual(
    expect.objectContaining({ unsentCount: 1, signedOutMembers: [expect.objectContaining({ name: 'Ana Souza' })] }),
  );
});
