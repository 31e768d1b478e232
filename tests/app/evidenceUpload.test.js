import { screen } from '@testing-library/react-native';
import { NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { answerPhoto, answerReading, finishOpenRun, launchStaffApp } from './support/checklists';
import { failRequestsTo } from './support/network';
import { setUpServer } from './support/server';
import { waitForRejections, waitForRetryDelay } from './support/sync';
import { pressControl } from './support/ui';

const server = setUpServer();

/** Answers each of `tasks` in airplane mode, with a photo or the reading 4, and finishes the run. */
async function completeRunOffline(tasks) {
  const app = await launchStaffApp(server, { tasks });
  app.device.adapters.connectivity.setOnline(false);
  await pressControl('Abertura');
  for (const task of tasks) await (task === PHOTO_TASK ? answerPhoto() : answerReading('4'));
  await finishOpenRun();
  const listPhotoFiles = () => app.device.adapters.photoFiles.listFiles(`photos/${app.staff.user.id}`);
  return { ...app, ...app.device.adapters, listPhotoFiles };
}

test('a photo uploads after the cache directory is cleared', async () => {
  const { connectivity, photoFiles, manager, waitForAnswers } = await completeRunOffline([PHOTO_TASK]);

  photoFiles.clearCacheDirectory();
  connectivity.setOnline(true);

  const [{ photoKey }] = await waitForAnswers(1);
  expect((await manager.send('GET', `/media/${photoKey}`)).status).toBe(200);
});

test('a photo that the server removed while its answer was queued is uploaded again', async () => {
  const { device, http, connectivity, manager, waitForAnswers } = await completeRunOffline([PHOTO_TASK]);
  http.setInterceptor(failRequestsTo(/\/answers$/));
  connectivity.setOnline(true);
  await waitForRetryDelay(device.session);
  await server.setTime('2026-04-05T10:00:00Z');
  await server.runJobs();

  http.setInterceptor(null);
  connectivity.setOnline(true);

  const [{ photoKey }] = await waitForAnswers(1);
  expect((await manager.send('GET', `/media/${photoKey}`)).status).toBe(200);
});

/** Finishes a run offline, loses its photo and reconnects, so that the server rejects the answer. */
async function uploadRunWithoutPhoto() {
  const { connectivity, photoFiles, device } = await completeRunOffline([PHOTO_TASK]);
  jest.spyOn(photoFiles, 'getUploadPart').mockResolvedValue(null);
  connectivity.setOnline(true);
  await waitForRejections(device.session, ['photo_missing', 'run_incomplete']);
}

test('a rejected answer stays on the device with its reason', async () => {
  await uploadRunWithoutPhoto();

  await pressControl('1 failed to send');

  expect(await screen.findByText(/The photo is no longer on this phone/)).toBeOnTheScreen();
});

test('discarding a rejected item empties the unsent-items screen', async () => {
  await uploadRunWithoutPhoto();

  for (const name of ['1 failed to send', 'Discard', 'Discard permanently']) await pressControl(name);

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test("a captive portal's 200 leaves the run queued", async () => {
  const { device, http, connectivity } = await completeRunOffline([NUMBER_TASK]);
  http.setInterceptor(async () => new globalThis.nodeHost.Response('<html>Wi-Fi login</html>'));

  connectivity.setOnline(true);

  await waitForRetryDelay(device.session);
});

test('the run uploads on the backoff while NetInfo reports offline', async () => {
  const { device, http, clock, connectivity, waitForAnswers } = await completeRunOffline([NUMBER_TASK]);
  http.setInterceptor(failRequestsTo(/./));
  connectivity.setOnline(true);
  await waitForRetryDelay(device.session);
  connectivity.reportConnected(false);
  http.setInterceptor(null);

  clock.advanceTime(120_000);

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4 }]);
});

test('a photo beyond the storage cap stays queued with the reason, and uploads once there is space', async () => {
  const { device, http, clock, connectivity, waitForAnswers } = await completeRunOffline([PHOTO_TASK]);
  const responseOptions = { status: 503, headers: { 'X-Server-Time': await server.getTime() } };
  const rejectUpload = async () =>
    globalThis.nodeHost.Response.json({ error: { code: 'storage_full' } }, responseOptions);
  http.setInterceptor((url, init, sendRequest) => (url.includes('/media?') ? rejectUpload() : sendRequest()));
  connectivity.setOnline(true);
  await waitForRetryDelay(device.session);
  await pressControl('1 unsent');
  await screen.findByText(/Your company has no space left/);

  http.setInterceptor(null);
  clock.advanceTime(120_000);

  expect(await waitForAnswers(1)).toMatchObject([{ photoKey: expect.any(String) }]);
});

test('a photo that keeps failing does not hold back a later reading', async () => {
  const { http, connectivity, waitForAnswers } = await completeRunOffline([PHOTO_TASK, NUMBER_TASK]);
  http.setInterceptor(failRequestsTo(/\/media\?/));

  connectivity.setOnline(true);

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4 }]);
});

test('an emptied photo file is rejected, and the rest of its run is stored', async () => {
  const app = await completeRunOffline([PHOTO_TASK, NUMBER_TASK]);
  await app.photoFiles.saveBytes((await app.listPhotoFiles())[0], new Uint8Array(0));

  app.connectivity.setOnline(true);

  await screen.findByText(/1 failed to send/);
  expect(await app.waitForAnswers(1)).toMatchObject([{ value: 4 }]);
});

test('a device a day ahead warns the user, records the true time and is flagged', async () => {
  const { device, waitForAnswers } = await launchStaffApp(server);
  device.adapters.clock.setTime('2026-03-03T10:00:00Z');
  device.adapters.appState.setForeground(true);
  await screen.findByText(/This phone's clock is wrong/);

  await pressControl('Abertura');
  await answerReading('4');

  expect(await waitForAnswers(1)).toMatchObject([
    { answeredAt: expect.stringMatching(/^2026-03-02/), flags: ['clock_skew'] },
  ]);
});
