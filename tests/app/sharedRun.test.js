import { screen, waitFor } from '@testing-library/react-native';
import { addMember } from '../../dev/demo/accounts';
import { NUMBER_TASK } from '../../dev/demo/checklists';
import { reassignRun } from '../../src/state/checklists/runActions';
import { finishRun } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { selectRecords } from '../../src/state/records/selectors';
import { syncRecords } from '../../src/state/sync/thunks';
import { createScheduledChecklist } from '../support/checklists';
import { signInWithPin } from './support/accounts';
import answerTasks from './support/answerTasks';
import { answerReading, finishOpenRun } from './support/checklists';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRetryDelay, waitUntilSynced } from './support/sync';
import { launchApp, pressControl } from './support/ui';

const server = setUpServer();

/** Connects `device`, where only the requests of `session` reach the server. */
function connectOnlySession(device, session) {
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    init.headers.Authorization === session.services.api.getImageSource('').headers.Authorization
      ? sendRequest()
      : Promise.reject(new TypeError('Network request failed')),
  );
  device.adapters.connectivity.setOnline(true);
}

/** Signs in Ana and then Bruno on one device, where Ana answers 2 of 4 tasks offline. */
async function answerHalfOffline({ assigneeRole = 'staff', colleagueStoreKey = 'store' } = {}) {
  const checklist = await createScheduledChecklist(server, { tasks: Array(4).fill(NUMBER_TASK), assigneeRole });
  const colleague = await addMember(checklist.owner, 'staff', [checklist[colleagueStoreKey]], { name: 'Bruno Dias' });
  const device = await createDevice(server);
  const authorSession = await signInWithPin(device, checklist.staff, '1379');
  const colleagueSession = await signInWithPin(device, colleague, '2468');
  device.adapters.connectivity.setOnline(false);
  await answerTasks(authorSession, checklist.runId, 2);
  return { ...checklist, device, colleague, authorSession, colleagueSession };
}

test("a cook finishes a role checklist with a colleague's unsent answers, and each keeps their authorship", async () => {
  const { device, manager, runId } = await answerHalfOffline();
  launchApp(device);
  await screen.findByText('2 of 4');

  await pressControl('Abertura');
  await answerReading('4');
  await screen.findByText(/^Task 4 of 4/);
  await answerReading('4');
  await finishOpenRun();
  device.adapters.connectivity.setOnline(true);

  await waitFor(async () => {
    const { status, answers } = await manager.get(`/runs/${runId}`);
    expect([status, ...answers.map((answer) => answer.byUserName)]).toEqual([
      'done',
      'Ana Souza',
      'Ana Souza',
      'Bruno Dias',
      'Bruno Dias',
    ]);
  });
});

test.each([
  ['is assigned to the author alone', { assigneeRole: null }],
  ["is outside the colleague's stores", { colleagueStoreKey: 'otherStore' }],
])('a colleague on the same device gets no unsent answer of a run that %s', async (description, options) => {
  const { colleagueSession } = await answerHalfOffline(options);

  expect(selectRecords(colleagueSession.reduxStore.getState(), 'answer')).toEqual([]);
});

test('uploaded answers stay visible to a colleague whose own sync has not succeeded, also after a restart', async () => {
  const { device, colleague, authorSession, runId } = await answerHalfOffline();
  connectOnlySession(device, authorSession);
  await waitUntilSynced(authorSession);
  await device.kill();

  const { sessions } = await device.startRuntime();

  expect(selectRun(sessions.get(colleague.user.id).reduxStore.getState(), runId).answeredCount).toBe(2);
});

test('after a restart, a finish waits for the answers of an account whose queue is loaded later', async () => {
  const { manager, staff, runId } = await createScheduledChecklist(server);
  const device = await createDevice(server);
  const { reduxStore } = await device.signIn(manager);
  const staffSession = await device.signIn(staff);
  device.adapters.connectivity.setOnline(false);
  await answerTasks(staffSession, runId, 1);
  await reduxStore.dispatch(finishRun(selectRun(reduxStore.getState(), runId)));
  await device.kill();
  const requestNames = [];
  device.adapters.http.setInterceptor((url, init, sendRequest) => {
    if (url.includes(`/runs/${runId}/`)) requestNames.push(url.split('/').at(-1));
    return sendRequest();
  });
  device.adapters.connectivity.setOnline(true);

  await device.startRuntime();

  await waitFor(() => expect(requestNames).toHaveLength(2));
  expect(requestNames).toEqual(['answers', 'finish']);
});

test("a change to a run waits for another account's earlier change to it", async () => {
  const { owner, manager, runId } = await createScheduledChecklist(server);
  const device = await createDevice(server);
  const managerSession = await device.signIn(manager);
  const ownerSession = await device.signIn(owner);
  const assignRole = ({ reduxStore }, role) =>
    reduxStore.dispatch(reassignRun(selectRun(reduxStore.getState(), runId), role));
  device.adapters.connectivity.setOnline(false);
  await assignRole(managerSession, 'manager');
  await assignRole(ownerSession, 'staff');
  connectOnlySession(device, ownerSession);
  await waitForRetryDelay(managerSession);
  await ownerSession.reduxStore.dispatch(syncRecords());

  device.adapters.http.setInterceptor(null);
  device.adapters.appState.setForeground(true);

  await Promise.all([managerSession, ownerSession].map(waitUntilSynced));
  expect(await owner.get(`/runs/${runId}`)).toMatchObject({ assigneeRole: 'staff' });
});
