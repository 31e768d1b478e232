import { screen, waitFor } from '@testing-library/react-native';
import { CHECK_TASK, createTemplate, NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { createTeam, TEST_START_TIME } from '../support/team';
import { answerPhoto, answerReading, finishOpenRun, launchStaffApp } from './support/checklists';
import { setUpServer } from './support/server';
import { waitForRejections, waitForRetryDelay, waitUntilSynced } from './support/sync';
import { launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

function editFirstTask({ manager, template }, fields) {
  const [firstTask, ...otherTasks] = template.tasks;
  const tasks = [{ ...firstTask, ...fields }, ...otherTasks];
  return manager.put(`/templates/${template.id}`, { name: template.name, tasks });
}

/** Leaves the app in the background until the device and the server read `instant`. */
async function resumeAppAt({ adapters: { appState, clock } }, instant) {
  appState.setForeground(false);
  await server.setTime(instant);
  clock.setTime(instant);
  appState.setForeground(true);
}

/** Answers a photo task offline, deletes the photo's file and reconnects. */
async function failPhotoUpload() {
  const app = await launchStaffApp(server, { tasks: [PHOTO_TASK] });
  const { connectivity, photoFiles } = app.device.adapters;
  connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerPhoto();
  await waitForRetryDelay(app.device.session);
  await photoFiles.deleteDirectory('photos');
  connectivity.setOnline(true);
  await waitForRejections(app.device.session, ['photo_missing']);
  return app;
}

/** Finishes a run of a photo and a reading offline, and discards it once after its first photo has failed. */
async function discardPhotoAfterFinish(beforeFinish) {
  const app = await launchStaffApp(server, { tasks: [PHOTO_TASK, NUMBER_TASK] });
  const { connectivity, photoFiles } = app.device.adapters;
  connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerPhoto();
  await answerReading('4');
  await screen.findByLabelText('Finish');
  await photoFiles.deleteDirectory('photos');
  await beforeFinish?.();
  await finishOpenRun();
  connectivity.setOnline(true);
  await waitForRejections(app.device.session, beforeFinish ? ['photo_missing'] : ['photo_missing', 'run_incomplete']);
  connectivity.setOnline(false);
  await pressControls(/1 failed to send/, 'Discard', 'Discard permanently');
  return app;
}

/** Presses the shutter on a device that cannot write the compressed photo. */
async function takePhotoWithFullStorage() {
  const { device } = await launchStaffApp(server, { tasks: [PHOTO_TASK] });
  const { photoFiles, crashReporter } = device.adapters;
  jest.spyOn(photoFiles, 'saveJpeg').mockRejectedValue(new Error('ENOSPC (No space left on device)'));
  jest.spyOn(photoFiles, 'deleteCapture');
  await pressControl('Abertura');
  await pressControl('Take photo');
  await waitFor(() => expect(crashReporter.recordedErrors.splice(0)).toHaveLength(1));
  return photoFiles;
}

test('an answer has the true time after a wrong clock is corrected offline', async () => {
  const { device, waitForAnswers } = await launchStaffApp(server);
  device.adapters.clock.setTime('2026-03-02T13:00:00Z');
  device.adapters.appState.setForeground(true);
  await screen.findByText(/This phone's clock is wrong/);
  device.adapters.connectivity.setOnline(false);
  await waitUntilSynced(device.session);

  await resumeAppAt(device, TEST_START_TIME);
  await pressControl('Abertura');
  await answerReading('4');
  device.adapters.connectivity.setOnline(true);

  expect(await waitForAnswers(1)).toMatchObject([{ answeredAt: expect.stringMatching(/^2026-03-02T10:0/) }]);
});

test('an answer that awaits its fix uploads when the app goes to the background', async () => {
  const { device, waitForAnswers } = await launchStaffApp(server);
  device.adapters.location.setPosition(null);
  await pressControl('Abertura');
  await answerReading('4');
  await screen.findByLabelText('Finish');

  // Android and iOS stop JavaScript timers in the background.
  device.adapters.clock.clearAllTimers();
  device.adapters.appState.setForeground(false);

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4, lat: null }]);
});

test('a reading that is edited into a photo task while on screen opens the camera', async () => {
  const app = await launchStaffApp(server);
  await pressControl('Abertura');
  await screen.findByLabelText('Decimal comma');

  await editFirstTask(app, { evidence: 'photo' });
  app.device.adapters.appState.setForeground(true);

  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
});

test("a colleague's reading is shown under the limits that it was answered with", async () => {
  const app = await launchStaffApp(server, { tasks: [NUMBER_TASK, CHECK_TASK] });
  const sendAnswer = (templateVersion, fields) =>
    app.manager.post(`/runs/${app.runId}/answers`, { templateVersion, answers: [app.buildFirstAnswer(fields)] });
  await sendAnswer(1, { taskDefId: app.template.tasks[1].id, value: true });
  await editFirstTask(app, { max: 3 });
  await sendAnswer(2, { value: 4 });
  app.device.adapters.appState.setForeground(true);
  await screen.findByText('In progress');

  await pressControl('Abertura');

  expect(await screen.findByText(/^4\s°C/)).toHaveTextContent(/Out of range/);
});

test("a run that was left open overnight says that it is not today's", async () => {
  const { device } = await launchStaffApp(server);
  await pressControl('Abertura');
  await screen.findByLabelText('Decimal comma');

  await resumeAppAt(device, '2026-03-03T11:00:00Z');

  expect(await screen.findByText(/^This checklist is from .*2026/)).toBeOnTheScreen();
});

test('a run that has started shows no warning about its start time', async () => {
  await launchStaffApp(server, { startTime: '06:00' });

  await pressControl('Abertura');

  await screen.findByLabelText('Decimal comma');
  expect(screen.queryByText(/^This checklist/)).not.toBeOnTheScreen();
});

test('an unscheduled run that is opened before midnight belongs to the day of its first answer', async () => {
  const { manager, staff, company, store } = await createTeam(server);
  await createTemplate(manager, company.id, { name: 'Recebimento', tasks: [NUMBER_TASK], allowUnscheduled: true });
  const device = await launchSignedInApp(server, staff, store);
  await pressControl('Start a checklist on demand');
  await pressControl('Recebimento');

  await resumeAppAt(device, '2026-03-03T03:01:00Z');
  await answerReading('4');
  await screen.findByLabelText('Finish');

  await waitUntilSynced(device.session);
  const { items: runs } = await manager.get(`/runs?store=${store.id}&from=2026-03-02`);
  expect(runs).toMatchObject([{ date: '2026-03-03', status: 'in_progress' }]);
});

test('a failed photo that was taken again does not hold back the finish', async () => {
  const { getRun } = await failPhotoUpload();

  await pressControl(PHOTO_TASK.title);
  await answerPhoto();
  await finishOpenRun();

  await waitFor(async () => expect((await getRun()).status).toBe('done'));
});

test('discarding a failed photo also discards its answer', async () => {
  await failPhotoUpload();

  for (const name of ['Back', '1 failed to send', 'Discard', 'Discard permanently']) await pressControl(name);

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('one discard of a photo that failed after Finish reopens the run with only that task unanswered', async () => {
  const { device, getRun } = await discardPhotoAfterFinish();
  await screen.findByText('Everything has been sent');

  await pressControls('Back', 'Abertura');
  await answerPhoto();
  await finishOpenRun();
  device.adapters.connectivity.setOnline(true);

  await waitFor(async () => expect((await getRun()).status).toBe('done'));
});

test('discarding a failed photo that was taken again keeps the finish', async () => {
  const { device, getRun } = await discardPhotoAfterFinish(() => pressControl(PHOTO_TASK.title).then(answerPhoto));

  device.adapters.connectivity.setOnline(true);

  await waitFor(async () => expect((await getRun()).status).toBe('done'));
});

/** Finishes an unscheduled run whose creation the server rejects. */
async function finishRejectedRun() {
  const { manager, staff, company, store } = await createTeam(server);
  await createTemplate(manager, company.id, { name: 'Recebimento', tasks: [NUMBER_TASK], allowUnscheduled: true });
  const device = await launchSignedInApp(server, staff, store);
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.endsWith('/runs') ? fetch(url, { ...init, body: '{}' }) : sendRequest(),
  );
  await pressControls('Start a checklist on demand', 'Recebimento');
  await answerReading('4');
  await finishOpenRun();
}

test('"Send now" is not offered when all that waits depends on a rejected item', async () => {
  await finishRejectedRun();

  await pressControl(/1 failed to send/);

  await screen.findByLabelText('Resend');
  expect(screen.queryByLabelText('Send now')).not.toBeOnTheScreen();
});

test('one discard removes a finished unscheduled run whose creation was rejected', async () => {
  await finishRejectedRun();

  await pressControls(/1 failed to send/, 'Discard', 'Discard permanently');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('a photo that cannot be stored tells the user to check the free space', async () => {
  await takePhotoWithFullStorage();

  expect(await screen.findByText(/Check its free space/)).toBeOnTheScreen();
});

test('a photo that cannot be stored has its full-size capture deleted', async () => {
  const photoFiles = await takePhotoWithFullStorage();

  expect(photoFiles.deleteCapture).toHaveBeenCalledTimes(1);
});
