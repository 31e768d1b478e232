import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { CHECK_TASK, createTemplate, NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { createTeam } from '../support/team';
import { answerPhoto, answerReading, finishOpenRun, launchStaffApp, typeReading } from './support/checklists';
import { failRequestsTo } from './support/network';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchApp, launchSignedInApp, pressControl } from './support/ui';

const server = setUpServer();
const LOCATED_TASK = { ...NUMBER_TASK, requireLocation: true };

const emitKeyboardEvent = (eventName) => act(() => DeviceEventEmitter.emit(eventName, {}));

async function openRun(tasks, configureAdapters) {
  const app = await launchStaffApp(server, { tasks });
  configureAdapters?.(app.device.adapters);
  await pressControl('Abertura');
  return app;
}

test('−18,5 typed on the keypad is stored as -18.5', async () => {
  const { waitForAnswers } = await openRun([{ ...NUMBER_TASK, min: null, max: -18 }]);

  await answerReading('-18,5');

  expect(await waitForAnswers(1)).toMatchObject([{ value: -18.5, outOfRange: false }]);
});

test('an out-of-range reading while offline tells the user to warn the manager in person', async () => {
  await openRun([NUMBER_TASK], ({ connectivity }) => connectivity.setOnline(false));

  await answerReading('9');

  expect(await screen.findByText(/Warn the manager in person/)).toBeOnTheScreen();
});

test('a non-conforming answer is saved with its corrective action', async () => {
  const { waitForAnswers } = await openRun([CHECK_TASK]);

  await pressControl('Does not conform');
  await fillField('What did you do about it?', 'Fechei o registro');
  await pressControl('Save answer');

  expect(await waitForAnswers(1)).toMatchObject([{ value: false, note: 'Fechei o registro' }]);
});

test('"Not applicable" is saved with its reason', async () => {
  const { waitForAnswers } = await openRun([{ ...PHOTO_TASK, allowSkip: true }]);

  await pressControl('Not applicable');
  await fillField('Why does it not apply?', 'Em reforma');
  await pressControl('Save answer');

  expect(await waitForAnswers(1)).toMatchObject([{ isSkipped: true, note: 'Em reforma' }]);
});

test('a reading with requirePhoto uploads a 1200×1600 JPEG beside it', async () => {
  const { manager, waitForAnswers } = await openRun([{ ...NUMBER_TASK, requirePhoto: true }]);

  await typeReading('4');
  await pressControl('Add photo');
  await answerPhoto();

  const [{ value, photoKey }] = await waitForAnswers(1);
  const metadata = await globalThis.nodeHost.sharp(await manager.get(`/media/${photoKey}`)).metadata();
  expect({ value, ...metadata }).toMatchObject({ value: 4, format: 'jpeg', width: 1200, height: 1600 });
});

test('the camera of a reading with requirePhoto shows the reading', async () => {
  await openRun([{ ...NUMBER_TASK, requirePhoto: true }]);

  await typeReading('9');
  await pressControl('Add photo');

  expect(await screen.findByText('9 °C · Out of range')).toBeOnTheScreen();
});

test('the system keyboard replaces the keypad', async () => {
  await openRun([NUMBER_TASK]);
  await screen.findByLabelText('Decimal comma');

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByLabelText('Decimal comma')).not.toBeOnTheScreen();
});

test('a reading can be continued after the system keyboard closes', async () => {
  const { waitForAnswers } = await openRun([NUMBER_TASK]);
  await typeReading('4,');
  emitKeyboardEvent('keyboardDidShow');

  emitKeyboardEvent('keyboardDidHide');
  await answerReading('5');

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4.5 }]);
});

test('a double tap on Confirm saves one answer', async () => {
  const { device, getRun } = await openRun([NUMBER_TASK]);
  await typeReading('4');

  fireEvent.press(screen.getByLabelText('Confirm'));
  fireEvent.press(screen.getByLabelText('Confirm'));

  await screen.findByLabelText('Finish');
  await waitUntilSynced(device.session);
  expect(await getRun()).toMatchObject({ answers: [{ value: 4 }], previousAnswers: [] });
});

test('a rejected SQLite write keeps the input, and saving again reconnects', async () => {
  const { device, waitForAnswers } = await openRun([NUMBER_TASK]);
  await typeReading('4');
  device.adapters.http.setInterceptor(failRequestsTo(/\/sync/));
  await waitUntilSynced(device.session);
  device.adapters.sqlite.invalidateConnections();

  await pressControl('Confirm');
  await screen.findByText(/Could not use this phone's storage/);
  expect(device.adapters.crashReporter.recordedErrors.splice(0)).toHaveLength(1);
  await pressControl('Confirm');

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4 }]);
});

test('an app killed after the third photo resumes at task four', async () => {
  const { device } = await openRun(Array(4).fill(PHOTO_TASK), ({ connectivity }) => connectivity.setOnline(false));
  for (const position of [2, 3, 4]) {
    await answerPhoto();
    await screen.findByText(`Task ${position} of 4 · Centro`);
  }
  await device.kill();

  launchApp(device);
  await pressControl('Abertura');

  expect(await screen.findByText('Task 4 of 4 · Centro')).toBeOnTheScreen();
});

test('a denied camera shows an explanation that opens system settings', async () => {
  const { device } = await openRun([PHOTO_TASK], ({ camera }) => camera.setPermission('blocked'));

  await pressControl('Open settings');

  expect(device.adapters.system.getSettingsOpenCount()).toBe(1);
});

test('without a fix the answer is saved at once and flagged no_location after 15 s', async () => {
  const { device, waitForAnswers } = await openRun([LOCATED_TASK], ({ location }) => location.setPosition(null));
  await answerReading('4');
  await screen.findByLabelText('Finish');

  device.adapters.clock.advanceTime(15_000);

  expect(await waitForAnswers(1)).toMatchObject([{ lat: null, lng: null, flags: ['no_location'] }]);
});

test('a fix that arrives after the answer is attached to it', async () => {
  const { device, waitForAnswers } = await openRun([LOCATED_TASK], ({ location }) => location.setPosition(null));
  await answerReading('4');
  await screen.findByLabelText('Finish');

  device.adapters.location.setPosition({ lat: -3.1, lng: -60 });

  expect(await waitForAnswers(1)).toMatchObject([{ lat: -3.1, lng: -60, flags: [] }]);
});

test('a denied location is explained and does not block the answer', async () => {
  const { waitForAnswers } = await openRun([LOCATED_TASK], ({ location }) => location.setPermission('blocked'));
  await screen.findByText(/Location access is off/);

  await answerReading('4');

  expect(await waitForAnswers(1)).toMatchObject([{ flags: ['no_location'] }]);
});

test('a mocked fix is flagged mock_location', async () => {
  const { waitForAnswers } = await openRun([LOCATED_TASK], ({ location }) => location.setPosition({ isMocked: true }));

  await answerReading('4');

  expect(await waitForAnswers(1)).toMatchObject([{ flags: ['mock_location'] }]);
});

test('a fix that is five minutes old is not used', async () => {
  const { device, waitForAnswers } = await openRun([LOCATED_TASK], ({ location, clock }) =>
    location.setPosition({ timestampMs: clock.now().getTime() - 300_000 }),
  );
  await answerReading('4');
  await screen.findByLabelText('Finish');

  device.adapters.clock.advanceTime(15_000);

  expect(await waitForAnswers(1)).toMatchObject([{ lat: null, flags: ['no_location'] }]);
});

test('location is no longer read after the run closes', async () => {
  const { device } = await openRun([LOCATED_TASK]);
  await screen.findByText('Location found (±12 m)');

  await pressControl('Back');

  await waitFor(() => expect(device.adapters.location.getWatcherCount()).toBe(0));
});

test('an unscheduled run that is completed offline reaches the server', async () => {
  const { manager, staff, company, store } = await createTeam(server);
  await createTemplate(manager, company.id, { name: 'Recebimento', tasks: [NUMBER_TASK], allowUnscheduled: true });
  const device = await launchSignedInApp(server, staff, store);
  await pressControl('Start a checklist on demand');
  device.adapters.connectivity.setOnline(false);
  await pressControl('Recebimento');
  await answerReading('4');
  await finishOpenRun();

  device.adapters.connectivity.setOnline(true);

  await waitUntilSynced(device.session);
  expect((await manager.get(`/runs?store=${store.id}`)).items).toMatchObject([{ name: 'Recebimento', status: 'done' }]);
});
