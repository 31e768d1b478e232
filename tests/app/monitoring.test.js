import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { CHECK_TASK, NUMBER_TASK, PHOTO_TASK, uploadPhoto } from '../../dev/demo/checklists';
import { drawKitchenPicture } from '../../dev/fakes/kitchenPicture';
import { createScheduledChecklist } from '../support/checklists';
import { finishRunAt } from '../support/runHistory';
import { createTeam } from '../support/team';
import { setUpServer } from './support/server';
import { fillField, launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();
const POSITION = { lat: -23.56, lng: -46.63, accuracyM: 12 };
const DEFAULT_WINDOW = Dimensions.get('window');

const setWindowSize = (width, height) => act(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, width, height } }));

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

function sendAnswers({ staff, runId, buildFirstAnswer }, ...answerFields) {
  return staff.post(`/runs/${runId}/answers`, { answers: answerFields.map(buildFirstAnswer) });
}

async function uploadKitchenPhoto({ staff, store }) {
  const picture = globalThis.nodeHost.sharp(Buffer.from(drawKitchenPicture(1)));
  return uploadPhoto(staff, store, await picture.jpeg().toBuffer());
}

async function openStoreRuns({ manager, store }) {
  const device = await launchSignedInApp(server, manager, store);
  await screen.findAllByText('Abertura');
  return device;
}

async function openRunDetail(checklist) {
  await openStoreRuns(checklist);
  await pressControl('Abertura');
  await screen.findByText(/Assigned to Ana Souza/);
}

// gifted-charts keeps animating for 0.5 s after it unmounts, so this must not be the file's last test.
test('the chart of a corrected reading marks the first value as replaced, and leaves it out', async () => {
  const checklist = await createScheduledChecklist(server, { tasks: [{ ...NUMBER_TASK, min: -25, max: -18 }] });
  await sendAnswers(checklist, { value: 19 }, { value: -19 });
  await openRunDetail(checklist);

  await pressControl('Readings over time');

  expect(await screen.findByLabelText('Chart of 1 reading')).toBeOnTheScreen();
  expect(screen.getByLabelText('Highest: −19')).toBeOnTheScreen();
  expect(screen.getByText('Dashed: limits (−25 to −18 °C) 1 replaced reading is left out.')).toBeOnTheScreen();
  expect(screen.getByText('Replaced answer')).toBeOnTheScreen();
});

test('a chart shows one unit at a time after the unit of its task has changed', async () => {
  const checklist = await createScheduledChecklist(server);
  const { manager, template } = checklist;
  await finishRunAt(checklist, '2026-03-02T08:30', { value: 4 });
  await manager.put(`/templates/${template.id}`, {
    ...template,
    tasks: [{ ...template.tasks[0], unit: '%', max: 80 }],
  });
  await server.setTime('2026-03-03T09:00:00-03:00');
  await finishRunAt(checklist, '2026-03-03T08:30', { value: 60 });
  await openRunDetail(checklist);
  await pressControl('Readings over time');
  await screen.findByLabelText('Lowest: 60');

  await pressControl('In °C');

  expect(await screen.findByLabelText('Highest: 4')).toBeOnTheScreen();
  expect(screen.getByText('Dashed: limits (0 to 5 °C)')).toBeOnTheScreen();
});

test('the chart that is opened from an old run includes its reading', async () => {
  const checklist = await createScheduledChecklist(server, { weekdays: [1] });
  await finishRunAt(checklist, '2026-03-02T08:30', { value: 9 });
  await server.setTime('2026-03-20T09:00:00-03:00');
  await launchSignedInApp(server, checklist.manager, checklist.store);
  await pressControls('More', 'Alerts', 'No corrective action noted', 'Readings over time');

  await pressControl('7 days');

  expect(await screen.findByText('2026-02-27 to 2026-03-05')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Highest: 9')).toBeOnTheScreen();
});

test('a store without runs shows "0 runs" and the next step', async () => {
  const { manager, store } = await createTeam(server);

  await launchSignedInApp(server, manager, store);

  expect(await screen.findByText('0 runs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Create the first checklist')).toBeOnTheScreen();
});

test("a manager's empty My tasks leads to the schedules", async () => {
  const { manager, store } = await createTeam(server);
  await launchSignedInApp(server, manager, store);

  await pressControl('My tasks');
  await pressControl('Schedule a checklist');

  expect(await screen.findByText('Nothing scheduled in this store')).toBeOnTheScreen();
});

test('the comparison of stores without runs shows its empty state', async () => {
  const { owner, store } = await createTeam(server);
  await launchSignedInApp(server, owner, store);

  await pressControl('Compare stores and people');

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('Today keeps the chosen store across a visit to another tab', async () => {
  const { owner, otherStore } = await createScheduledChecklist(server);
  await launchSignedInApp(server, owner, otherStore);
  await pressControl('More');
  await pressControl('Switch store');
  await pressControl('Centro');

  await pressControl('Today');

  expect(await screen.findByText('Abertura')).toBeOnTheScreen();
});

test('choosing a store in the header shows only that store', async () => {
  const { owner, otherStore } = await createScheduledChecklist(server);
  await launchSignedInApp(server, owner, otherStore);

  await pressControl('Switch store');
  await screen.findByText(/Grupo Tempero/);
  await pressControl('Centro');

  expect(await screen.findByText('Abertura')).toBeOnTheScreen();
  expect(screen.queryByText('Manaus')).not.toBeOnTheScreen();
});

async function resolveAlertOffline() {
  const checklist = await createScheduledChecklist(server);
  await sendAnswers(checklist, { value: 9 });
  const device = await openStoreRuns(checklist);
  expect(screen.getAllByText('1 open alert')).toHaveLength(2);
  device.adapters.connectivity.setOnline(false);

  await pressControls('1 alert: 9 °C', 'Close action');
  await fillField('How was it resolved?', 'Termostato trocado');
  await pressControl('Close and resolve');
  await screen.findByText('Action closed');
  await pressControl('Back');
  await screen.findAllByRole('tab');
  return { ...checklist, device };
}

test("an alert resolved offline leaves the counts of Today's store and run", async () => {
  await resolveAlertOffline();

  expect(screen.queryAllByText('1 open alert')).toEqual([]);
});

test('an alert resolved offline moves to the resolved alerts', async () => {
  await resolveAlertOffline();

  await pressControls('More', 'Alerts');
  await screen.findByText('No open alerts');
  await pressControl('Resolved');

  expect(await screen.findByText('Termostato trocado')).toBeOnTheScreen();
});

test('an alert resolved offline reaches the server after reconnecting', async () => {
  const { device, manager } = await resolveAlertOffline();

  device.adapters.connectivity.setOnline(true);

  await waitFor(async () => {
    expect((await manager.get('/alerts?status=resolved')).items).toMatchObject([
      { resolutionNote: 'Termostato trocado' },
    ]);
  });
});

test('resolving an alert requires a note', async () => {
  const checklist = await createScheduledChecklist(server);
  await sendAnswers(checklist, { value: 9 });
  await openRunDetail(checklist);

  await pressControl('Resolve');
  await pressControl('Mark as resolved');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('the form that resolves the alert of a corrected reading marks it as replaced', async () => {
  const checklist = await createScheduledChecklist(server);
  await sendAnswers(checklist, { value: 9 }, { value: 4 });
  await openRunDetail(checklist);

  await pressControl('Resolve');

  await screen.findByText('Mark as resolved');
  expect(screen.getByText('Replaced answer')).toBeOnTheScreen();
});

test("an alert shows its answer's photo", async () => {
  const checklist = await createScheduledChecklist(server);
  await sendAnswers(checklist, { value: 9, photoKey: await uploadKitchenPhoto(checklist) });
  await openStoreRuns(checklist);

  await pressControls('More', 'Alerts');

  expect(await screen.findByLabelText(/^Open photo/)).toBeOnTheScreen();
});

test('run detail shows replaced answers and unanswered tasks', async () => {
  const checklist = await createScheduledChecklist(server, { tasks: [NUMBER_TASK, CHECK_TASK] });
  await sendAnswers(checklist, { value: 9 }, { value: 4 });

  await openRunDetail(checklist);

  for (const text of ['4 °C', '9 °C', 'Replaced answer', 'Gás conferido', 'Not answered']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('run detail shows the flag, distance and map of an answer given away from the store', async () => {
  const checklist = await createScheduledChecklist(server);
  const { owner, store } = checklist;
  await owner.put(`/stores/${store.id}`, { ...store, lat: -23.55, lng: -46.63, radiusM: 100 });
  await sendAnswers(checklist, { value: 4, ...POSITION });

  await openRunDetail(checklist);

  expect(await screen.findByText('1.1 km from the store (±12 m) · GPS -23.56000, -46.63000')).toBeOnTheScreen();
  expect(screen.getByText(/The phone was outside the store's area/)).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('an unflagged answer shows its distance from the store, and no coordinates', async () => {
  const checklist = await createScheduledChecklist(server);
  const { owner, store } = checklist;
  await owner.put(`/stores/${store.id}`, { ...store, lat: -23.5601, lng: -46.63 });
  await sendAnswers(checklist, { value: 4, ...POSITION });

  await openRunDetail(checklist);

  expect(await screen.findByText('11 m from the store (±12 m)')).toBeOnTheScreen();
  expect(screen.queryByText(/-23\.56/)).not.toBeOnTheScreen();
});

test("a tap on an answer's location shows its coordinates in a build without a map", async () => {
  const checklist = await createScheduledChecklist(server);
  await sendAnswers(checklist, { value: 4, ...POSITION });
  const device = await openStoreRuns(checklist);
  device.adapters.map.PinMap = null;

  await pressControls('Abertura', 'Map');

  expect(await screen.findByText('-23.56000, -46.63000')).toBeOnTheScreen();
});

async function openPhoto() {
  const checklist = await createScheduledChecklist(server, { tasks: [PHOTO_TASK] });
  const photoKey = await uploadKitchenPhoto(checklist);
  await sendAnswers(checklist, { photoKey });
  await openRunDetail(checklist);
  await pressControl('Open photo: Bancadas higienizadas');
  return photoKey;
}

test('a thumbnail opens the full photo without a disk cache', async () => {
  const photoKey = await openPhoto();

  expect((await screen.findByLabelText('Photo: Bancadas higienizadas')).props).toMatchObject({
    cachePolicy: 'memory',
    source: [{ uri: `${server.apiUrl}/media/${photoKey}` }],
  });
});

test('an open photo stays open when the device is rotated', async () => {
  setWindowSize(390, 844);
  await openPhoto();

  setWindowSize(844, 390);

  expect(await screen.findByLabelText('Photo: Bancadas higienizadas')).toBeOnTheScreen();
});
