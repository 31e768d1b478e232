import { waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts';
import { storeCapturedPhoto } from '../../src/state/photos/files';
import { deleteAccount, signOut } from '../../src/state/device/sessionThunks';
import { saveLocale } from '../../src/state/profile/thunks';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

/** Sends `DELETE /me` with `password` from a phone that has a photo and goes offline before the response arrives. */
async function loseDeletionResponse(password = DEMO_PASSWORD) {
  const person = await signUpUser(server.apiUrl);
  const phone = await createPhone(server);
  const { camera, connectivity, http, photoFiles, sqlite } = phone.adapters;
  const { reduxStore } = await phone.signIn(person);
  const { deviceStore } = await phone.startRuntime();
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
  return { person, phone, reduxStore, deviceStore, waitForErasure };
}

test("the next response erases the deleted account's database and photos", async () => {
  const { phone, waitForErasure } = await loseDeletionResponse();

  phone.adapters.connectivity.setOnline(true);

  await waitForErasure();
});

test('deleting the account again succeeds', async () => {
  const { person, phone, deviceStore } = await loseDeletionResponse();
  phone.adapters.connectivity.setOnline(true);

  await deviceStore.dispatch(deleteAccount(person.user.id, DEMO_PASSWORD));

  expect(deviceStore.getState()).toMatchObject({ accounts: [], hasSessionExpired: false });
});

test('the files are erased although the user signed out before the reconnect', async () => {
  const { person, phone, deviceStore, waitForErasure } = await loseDeletionResponse();
  await deviceStore.dispatch(signOut(person.user.id));

  phone.adapters.connectivity.setOnline(true);

  await waitForErasure();
});

test('an interrupted erasure is completed at the next start', async () => {
  const { phone, waitForErasure } = await loseDeletionResponse();
  const { connectivity, crashReporter, sqlite } = phone.adapters;
  jest.spyOn(sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  connectivity.setOnline(true);
  await waitFor(() => expect(crashReporter.recordedErrors.splice(0)).not.toEqual([]));
  await phone.kill();

  await phone.startRuntime();

  await waitForErasure();
});

test('the queue is kept when the deletion was refused and the session is then revoked', async () => {
  const { person, phone, reduxStore, deviceStore } = await loseDeletionResponse('wrong-password');
  await reduxStore.dispatch(saveLocale('en', 'English'));
  await person.put('/me', { locale: 'pt-BR' });
  await person.put('/me/password', { currentPassword: DEMO_PASSWORD, newPassword: DEMO_PASSWORD });
  phone.adapters.connectivity.setOnline(true);
  await waitFor(() => expect(deviceStore.getState().accounts).toEqual([]));

  await phone.signIn(person);

  await waitFor(async () => expect((await person.get('/me')).user.locale).toBe('en'));
});
