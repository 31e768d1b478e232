import { screen, waitFor } from '@testing-library/react-native';
import { addMember, signUpUser } from '../../dev/demo/accounts';
import { PHOTO_TASK } from '../../dev/demo/checklists';
import { createApiClient } from '../../dev/server/apiClient';
import { getDatabaseName } from '../../src/database/createDatabase';
import { getTokenKey } from '../../src/state/device/secureKeys';
import { signOut } from '../../src/state/device/sessionThunks';
import { selectRecords } from '../../src/state/records/selectors';
import { loadRemainingRecords, saveLocalRecord } from '../../src/state/records/thunks';
import { syncRecords } from '../../src/state/sync/thunks';
import { createTeam } from '../support/team';
import { openSetting, submitSignInForm } from './support/accounts';
import { answerPhoto, launchStaffApp } from './support/checklists';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { pressControl } from './support/ui';

const server = setUpServer();

/** Signs a new user in on a new device. `waitForRevocation` waits until the server rejects that device's token. */
async function signInNewUser() {
  const person = await signUpUser(server.apiUrl);
  const device = await createDevice(server);
  await device.signIn(person);
  const { deviceStore } = await device.startRuntime();
  const tokenClient = createApiClient(
    server.apiUrl,
    await device.adapters.secureStorage.getItem(getTokenKey(person.user.id)),
  );
  expect((await tokenClient.send('GET', '/me')).status).toBe(200);

  return {
    person,
    device,
    signOutPerson: () => deviceStore.dispatch(signOut(person.user.id)),
    waitForRevocation: () => waitFor(async () => expect((await tokenClient.send('GET', '/me')).status).toBe(401)),
  };
}

async function startSignOutWithUnsentPhoto() {
  const checklist = await launchStaffApp(server, { tasks: [PHOTO_TASK] });
  checklist.device.adapters.connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerPhoto();
  await screen.findByLabelText('Finish');
  await pressControl('Back');
  await pressControl('Leave without finishing');
  await openSetting('Sign out');
  return checklist;
}

test('signing out with an unsent item warns that it stays on the device', async () => {
  await startSignOutWithUnsentPhoto();

  expect(await screen.findByText(/^You have 1 unsent item\. It stays on this phone/)).toBeOnTheScreen();
});

test('a second user sees nothing of the first, whose queue keeps its author', async () => {
  const { device, owner, staff, store, waitForAnswers } = await startSignOutWithUnsentPhoto();
  await pressControl('Sign out anyway');
  await screen.findByText(/^1 unsent item is saved on this phone/);
  device.adapters.connectivity.setOnline(true);

  await submitSignInForm(await addMember(owner, 'staff', [store], { name: 'Bruno Tavares' }));
  expect(await screen.findByText('Nothing for you today')).toBeOnTheScreen();
  expect(screen.queryByText(/Ana|Abertura|unsent/)).not.toBeOnTheScreen();

  await device.signIn(staff);
  expect(await waitForAnswers(1)).toMatchObject([{ photoKey: expect.any(String), byUserName: 'Ana Souza' }]);
});

test('signing out revokes the server session', async () => {
  const { signOutPerson, waitForRevocation } = await signInNewUser();

  await signOutPerson();

  await waitForRevocation();
});

test('a sign-out made offline revokes the server session after a restart and a reconnect', async () => {
  const { device, signOutPerson, waitForRevocation } = await signInNewUser();
  device.adapters.connectivity.setOnline(false);
  await signOutPerson();

  await device.kill();
  await device.startRuntime();
  device.adapters.connectivity.setOnline(true);

  await waitForRevocation();
});

test('signing in again on the same device revokes the replaced token', async () => {
  const { person, device, waitForRevocation } = await signInNewUser();

  await device.signIn(person);

  await waitForRevocation();
});

test("signing out removes the downloaded profile from the device's database", async () => {
  const { person, device, signOutPerson } = await signInNewUser();
  const connection = await device.adapters.sqlite.openDatabase(getDatabaseName(person.user.id));
  const readRecords = async () => JSON.stringify(await connection.getAllAsync('SELECT data FROM records', []));
  expect(await readRecords()).toContain(person.user.email);

  await signOutPerson();

  expect(await readRecords()).not.toContain(person.user.email);
});

test('a draft is kept when the connection drops right after the next sign-in', async () => {
  const { staff } = await createTeam(server);
  const draft = { id: 'draft-1', text: '4,5' };
  const device = await createDevice(server);
  await (await device.signIn(staff)).reduxStore.dispatch(saveLocalRecord('testDraft', draft));
  await (await device.startRuntime()).deviceStore.dispatch(signOut(staff.user.id));
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.includes('/auth/') ? sendRequest() : Promise.reject(new TypeError('Network request failed')),
  );

  const { reduxStore } = await device.signIn(staff);

  await reduxStore.dispatch(loadRemainingRecords());
  expect(selectRecords(reduxStore.getState(), 'testDraft')).toEqual([draft]);
});

test('signing out deletes the last export from the cache', async () => {
  const { device, signOutPerson } = await signInNewUser();
  await device.adapters.sharing.shareFile({ fileName: 'people.csv', mimeType: 'text/csv', text: 'Ana' });

  await signOutPerson();

  expect(device.adapters.sharing.hasExport()).toBe(false);
});

test('a 401 that reaches a stopped runtime leaves the next one signed in', async () => {
  const { person, device } = await signInNewUser();
  const { reduxStore } = (await device.startRuntime()).sessions.get(person.user.id);
  await device.kill();
  await server.queryDatabase('DELETE FROM sessions WHERE user_id = $1', [person.user.id]);
  await device.signIn(person);

  await reduxStore.dispatch(syncRecords());

  await device.kill();
  expect((await device.startRuntime()).sessions.has(person.user.id)).toBe(true);
});
