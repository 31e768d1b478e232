import { STARTER_TEMPLATES } from '@prumo/domain/checklists';
import { HOUR_MS } from '@prumo/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CHECK_TASK, createEquipment, createTemplate, FRIDGE_TASK, NUMBER_TASK } from '../../dev/demo/checklists';
import { saveEquipment } from '../../src/state/checklists/equipmentThunks';
import { getReferencePhotoPath } from '../../src/state/photos/files';
import { buildCoolingTasks, createScheduledChecklist } from '../support/checklists';
import { createTeam } from '../support/team';
import { answerReading, finishOpenRun, launchStaffApp, waitForRunAnswers } from './support/checklists';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

const DOUBLE_TAP_INTERVAL_MS = 300;
const TWO_CHECKS = [CHECK_TASK, { ...CHECK_TASK, title: 'Lixo retirado' }];

const waitForTask = (position) => screen.findByText(new RegExp(`^Task ${position} of`));

async function openRun(tasks, configureAdapters) {
  const app = await launchStaffApp(server, { tasks, startTime: '07:00', dueTime: '12:00' });
  configureAdapters?.(app.device.adapters);
  await pressControl('Abertura');
  return app;
}

test('a mistaken "Conforms" is changed from the next task', async () => {
  const { device, getRun } = await openRun(TWO_CHECKS);
  await pressControl('Conforms');
  await screen.findByText('Saved: Conforms');

  await pressControl('Change');
  await waitForTask(1);
  await pressControls('Does not conform', 'Fixed it');

  await waitForTask(2);
  await waitUntilSynced(device.session);
  expect((await getRun()).answers).toMatchObject([{ value: false, note: 'Fixed it' }]);
});

test('the second tap of a double tap on "Conforms" does not answer the next task', async () => {
  const { device } = await openRun(TWO_CHECKS);
  await waitForTask(1);
  // On a slow machine the interval could end before the assertion.
  const { setTimeout: startTimer } = device.adapters.clock;
  device.adapters.clock.setTimeout = (callback, delayMs) =>
    startTimer(callback, delayMs === DOUBLE_TAP_INTERVAL_MS ? HOUR_MS : delayMs);

  fireEvent.press(screen.getByLabelText('Conforms'));

  await waitForTask(2);
  expect(screen.getByLabelText('Conforms')).toBeDisabled();
});

test('a conforming check can carry a photo', async () => {
  const { waitForAnswers } = await openRun([CHECK_TASK]);
  await pressControls('Add photo', 'Take photo');
  await screen.findByLabelText('Retake');

  await pressControls('Continue', 'Conforms');

  expect(await waitForAnswers(1)).toMatchObject([{ value: true, photoKey: expect.any(String) }]);
});

test('a corrective action that is tapped right after the shutter is saved with the photo', async () => {
  const { waitForAnswers } = await openRun([CHECK_TASK]);

  await pressControls('Does not conform', 'Take photo', 'Cleaned it');

  expect(await waitForAnswers(1)).toMatchObject([{ value: false, note: 'Cleaned it', photoKey: expect.any(String) }]);
});

test('an out-of-range reading is saved without a note while the camera is denied', async () => {
  const { waitForAnswers } = await openRun([NUMBER_TASK], ({ camera }) => camera.setPermission('blocked'));

  await answerReading('9');
  await pressControl('Save answer');

  expect(await waitForAnswers(1)).toMatchObject([{ value: 9, note: null, photoKey: null }]);
});

test('a 40-item audit with 8 photographed failures takes at most 65 taps and scores 80%', async () => {
  const { manager, company, store } = await createTeam(server);
  const audit = STARTER_TEMPLATES.find((template) => template.isScored);
  await createTemplate(manager, company.id, audit);
  const device = await launchSignedInApp(server, manager, store);
  let tapCount = 0;
  async function tapControls(...names) {
    tapCount += names.length;
    await pressControls(...names);
  }

  await tapControls('My tasks', 'Start a checklist on demand');
  device.adapters.connectivity.setOnline(false);
  await tapControls(audit.name);
  for (let position = 1; position <= 40; position += 1) {
    await screen.findByText(`Task ${position} of 40 · Centro`);
    act(() => device.adapters.clock.advanceTime(DOUBLE_TAP_INTERVAL_MS));
    if (position % 5 === 0) {
      await tapControls('Does not conform', 'Take photo', 'Fixed it');
    } else {
      await tapControls('Conforms');
    }
  }
  await tapControls('Finish', 'Finish now');

  expect(await screen.findByText('80% conforms')).toBeOnTheScreen();
  expect(tapCount).toBeLessThanOrEqual(65);
}, 180_000);

test('a delayed task stays closed, with a reminder, until its time', async () => {
  const { device } = await openRun(buildCoolingTasks(), ({ connectivity }) => connectivity.setOnline(false));
  await answerReading('4');
  await screen.findByText(/^Opens at 09:0\d$/);
  const reminder = { body: 'Abertura: Após 2 horas', sendAt: expect.stringMatching(/^2026-03-02T12:0/) };
  await waitFor(() =>
    expect(device.adapters.pushGateway.listPending()).toContainEqual(expect.objectContaining(reminder)),
  );

  act(() => device.adapters.clock.advanceTime(2 * HOUR_MS));

  expect(await screen.findByLabelText('Decimal comma')).toBeOnTheScreen();
});

test('Tasks says when the delayed task of a waiting run opens', async () => {
  await openRun(buildCoolingTasks());

  await answerReading('4');
  await pressControl('Come back later');

  expect(await screen.findByText(/^The next task opens at 09:0\d/)).toBeOnTheScreen();
});

test('a run is finished on the server when the store has no equipment of the kind that a task asks for', async () => {
  const checklist = await createScheduledChecklist(server, { tasks: [FRIDGE_TASK, CHECK_TASK], startTime: '07:00' });
  await createEquipment(checklist.manager, checklist.store, { name: 'Freezer 1', kind: 'freezer' });
  const device = await launchSignedInApp(server, checklist.staff, checklist.store);
  await waitUntilSynced(device.session);
  device.adapters.connectivity.setOnline(false);
  await pressControls('Abertura', 'Conforms');
  await finishOpenRun();

  device.adapters.connectivity.setOnline(true);

  await waitFor(async () => expect((await checklist.manager.get(`/runs/${checklist.runId}`)).status).toBe('done'));
});

/** Shows Home, offline, to a manager whose own checklist asks for each fridge. The store has one of 0 to 4 °C. */
async function launchOfflineManagerApp() {
  const schedule = { assigneeRole: 'manager', startTime: '07:00' };
  const checklist = await createScheduledChecklist(server, { tasks: [FRIDGE_TASK], ...schedule });
  const fridge = await createEquipment(checklist.manager, checklist.store);
  const device = await launchSignedInApp(server, checklist.manager, checklist.store);
  await waitUntilSynced(device.session);
  device.adapters.connectivity.setOnline(false);
  return { ...checklist, fridge, device };
}

test('equipment that is added offline is asked for at once, and its reading reaches the server', async () => {
  const app = await launchOfflineManagerApp();
  await pressControls('More', 'Equipment', 'Add equipment');
  await fillField('Name', 'Geladeira 0');
  await fillField('Maximum', '2');
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Save')).not.toBeOnTheScreen());
  await pressControls('Back', 'Today', 'My tasks', 'Abertura');
  await answerReading('1');
  await waitForTask(2);

  app.device.adapters.connectivity.setOnline(true);

  expect(await waitForRunAnswers(app, 1)).toMatchObject([{ value: 1, task: { title: 'Geladeira 0', max: 2 } }]);
});

test('a reading after an offline change of limits is judged by the new limits', async () => {
  const app = await launchOfflineManagerApp();
  await act(() => app.device.session.reduxStore.dispatch(saveEquipment(app.fridge, { ...app.fridge, max: 8 })));
  await pressControls('My tasks', 'Abertura');
  await answerReading('7');

  app.device.adapters.connectivity.setOnline(true);

  expect(await waitForRunAnswers(app, 1)).toMatchObject([{ outOfRange: false, task: { max: 8 } }]);
});

test("a manager's instructions and reference photo show on a staff device that is offline", async () => {
  const { manager, staff, store, runId } = await createScheduledChecklist(server, { startTime: '07:00' });
  await launchSignedInApp(server, manager, store);
  await pressControls('More', 'Templates', 'Abertura', 'Geladeira 1', 'More options');
  await fillField('Instructions', 'Meça no centro');
  await pressControls('Add reference photo', 'Take photo');
  await screen.findByLabelText('Remove photo');
  await pressControl('Done');
  await waitFor(() => expect(screen.queryByLabelText('Remove photo')).not.toBeOnTheScreen());
  await pressControl('Save');
  const photoKey = await waitFor(async () => {
    const [{ referencePhotoKey }] = (await manager.get(`/runs/${runId}`)).tasks;
    expect(referencePhotoKey).not.toBeNull();
    return referencePhotoKey;
  });
  const { photoFiles, connectivity } = (await launchSignedInApp(server, staff, store)).adapters;
  const path = getReferencePhotoPath(staff.user.id, photoKey);
  await waitFor(() => expect(photoFiles.hasFile(path)).toBe(true));
  connectivity.setOnline(false);

  await pressControl('Abertura');

  expect(await screen.findByText('Meça no centro')).toBeOnTheScreen();
  expect([screen.getByLabelText('Reference photo').props.source].flat()).toEqual([{ uri: photoFiles.getUri(path) }]);
});
