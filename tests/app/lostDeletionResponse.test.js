import { waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts';
import { storeCapturedPhoto } from '../../src/state/photos/files';
import { deleteAccount, signOut } from '../../src/state/device/sessionThunks';
import { saveLocale } from '../../src/state/profile/thunks';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

const server = setUpServer();

/** Sends `DELETE /me` with `password` from a device that has a photo and goes offline before the response arrives. */
async function loseDeletionResponse(password = DEMO_PASSWORD) {
  const person = await signUpUser(server.apiUrl);
  const device = await createDevice(server);
  const { camera, connectivity, http, photoFiles, sqlite } = device.adapters;
  const { reduxStore } = await device.signIn(person);
  const { deviceStore } = await device.startRuntime();
  await reduxStore.dispatch(storeCapturedPhoto(await camera.takePhoto()));
  http.setInterceptor(async (url, init, sendRequest) => {
    if (init.method !== 'DELETE') return sendRequest();
    http.setInterceptor(null);
    connectivity.setOnline(false);
    await sendRequest();
    throw new TypeError('Network request failed');
  });
  await expect(deviceStore.dispatch(deleteAccount(person.user.id, password))).rejects.toMatchObject({
    code: 'network',
  });

  const listFiles = async () => [...sqlite.listDatabaseNames(), ...(await photoFiles.listFiles('photos'))];
  const waitForErasure = () => waitFor(async () => expect(await listFiles()).toEqual([]));
  return { person, device, reduxStore, deviceStore, waitForErasure };
}

test("the next response erases the deleted account's database and photos", async () => {
  const { device, waitForErasure } = await loseDeletionResponse();

  device.adapters.connectivity.setOnline(true);

  await waitForErasure();
});

test('deleting the account again succeeds', async () => {
  const { person, device, deviceStore } = await loseDeletionResponse();
  device.adapters.connectivity.setOnline(true);

  await deviceStore.dispatch(deleteAccount(person.user.id, DEMO_PASSWORD));

  expect(deviceStore.getState()).toMatchObject({ accounts: [], hasSessionExpired: false });
});

test('the files are erased although the user signed out before the reconnect', async () => {
  const { person, device, deviceStore, waitForErasure } = await loseDeletionResponse();
  await deviceStore.dispatch(signOut(person.user.id));

  device.adapters.connectivity.setOnline(true);

  await waitForErasure();
});

test('an interrupted erasure is completed at the next start', async () => {
  const { device, waitForErasure } = await loseDeletionResponse();
  const { connectivity, crashReporter, sqlite } = device.adapters;
  jest.spyOn(sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  connectivity.setOnline(true);
  await waitFor(() => expect(crashReporter.recordedErrors.splice(0)).not.toEqual([]));
  await device.kill();

  await device.startRuntime();

  await waitForErasure();
});

test('the queue is kept when the deletion was rejected and the session is then revoked', async () => {
  const { person, device, reduxStore, deviceStore } = await loseDeletionResponse('wrong-password');
  await reduxStore.dispatch(saveLocale('en', 'English'));
  await person.put('/me', { locale: 'pt-BR' });
  await person.put('/me/password', { currentPassword: DEMO_PASSWORD, newPassword: DEMO_PASSWORD });
  device.adapters.connectivity.setOnline(true);
  await waitFor(() => expect(deviceStore.getState().accounts).toEqual([]));

  await device.signIn(person);

  await waitFor(async () => expect((await person.get('/me')).user.locale).toBe('en'));
});
