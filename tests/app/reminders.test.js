import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStore } from '../../dev/demo/accounts';
import { createEntry } from '../../dev/demo/finance';
import { buildLabel, createLabel } from '../../dev/demo/labels';
import { signOut } from '../../src/state/device/sessionThunks';
import { preferencesChanged } from '../../src/state/device/slice';
import { updateEntry } from '../../src/state/finance/thunks';
import { markContainers } from '../../src/state/labels/labelThunks';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { setAccess } from '../support/members';
import { createTeam, TEST_START_TIME } from '../support/team';
import { openSetting } from './support/accounts';
import { answerReading, finishOpenRun, launchStaffApp } from './support/checklists';
import { waitForPendingTimes } from './support/notifications';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { launchApp, pressControl } from './support/ui';

const BILL_TIMES = ['03-09T11:00', '03-10T11:00'];
const MONDAY_TIMES = ['03-02T10:10', '03-02T12:45', '03-09T10:10', '03-09T12:45'];

const server = setUpServer();

/** Signs in a manager whose store has a bill due on March 10, and waits for its two reminders. */
async function setUpBillReminders() {
  const team = await createTeam(server);
  const entry = await createEntry(team.manager, team.store);
  const device = await createDevice(server);
  const { reduxStore, services } = await device.signIn(team.manager);
  const { deviceStore } = await device.startRuntime();
  await waitForPendingTimes(device, 'bill_due', BILL_TIMES);
  const waitForText = (expectedText) =>
    waitFor(() => expect(device.adapters.pushGateway.listPending()[0]).toMatchObject(expectedText));
  return { ...team, entry, device, reduxStore, services, deviceStore, waitForText };
}

test('finishing a run offline cancels its reminders', async () => {
  const { device } = await launchStaffApp(server, { weekdays: [1] });
  await waitForPendingTimes(device, 'task_due', MONDAY_TIMES);
  device.adapters.connectivity.setOnline(false);

  await pressControl('Abertura');
  await answerReading('4');
  await finishOpenRun();

  await waitForPendingTimes(device, 'task_due', ['03-09T10:10', '03-09T12:45']);
});

test('a background launch after a week offline schedules the following week', async () => {
  const { device } = await launchStaffApp(server, { weekdays: [1] });
  await waitForPendingTimes(device, 'task_due', MONDAY_TIMES);
  await device.kill();
  device.adapters.connectivity.setOnline(false);
  device.adapters.clock.setTime('2026-03-10T10:00:00Z');

  await runBackgroundSync(device.adapters);

  await waitForPendingTimes(device, 'task_due', ['03-16T10:10', '03-16T12:45']);
});

test('an offline restart cancels no reminder', async () => {
  const { device } = await setUpBillReminders();
  await device.kill();
  device.adapters.connectivity.setOnline(false);
  const cancelSpy = jest.spyOn(device.adapters.pushGateway, 'cancel');

  await runBackgroundSync(device.adapters);

  expect(cancelSpy).not.toHaveBeenCalled();
});

test('using a label cancels its reminder', async () => {
  const { staff, store } = await createTeam(server);
  const label = await createLabel(staff, store);
  const device = await createDevice(server);
  const { reduxStore } = await device.signIn(staff);
  await waitForPendingTimes(device, 'label_expiry', ['03-04T11:00']);

  await reduxStore.dispatch(markContainers([{ label, copyNumber: 1 }], 'used'));

  await waitForPendingTimes(device, 'label_expiry', []);
});

test('paying a bill cancels its reminders', async () => {
  const { device, reduxStore, entry } = await setUpBillReminders();

  await reduxStore.dispatch(updateEntry(entry, { paidAt: '2026-03-02' }));

  await waitForPendingTimes(device, 'bill_due', []);
});

test('an owner of 13 stores gets the bill reminders of every store', async () => {
  const { owner, company, store, otherStore } = await createTeam(server);
  const kiosks = await Promise.all(
    Array.from({ length: 11 }, (_value, index) => createStore(owner, company, { name: `Quiosque ${index}` })),
  );
  await Promise.all([store, otherStore, ...kiosks].map((billedStore) => createEntry(owner, billedStore)));
  const device = await createDevice(server);

  await device.signIn(owner);
  await device.startRuntime();

  await waitFor(() => expect(device.adapters.pushGateway.listPending()).toHaveLength(13 * BILL_TIMES.length));
});

test('a sign-out cancels the reminders', async () => {
  const { device, deviceStore, manager } = await setUpBillReminders();

  await deviceStore.dispatch(signOut(manager.user.id));

  await waitForPendingTimes(device, 'bill_due', []);
});

test('a 401 cancels the reminders', async () => {
  const { device, services } = await setUpBillReminders();

  await services.api.post('/auth/logout');
  device.adapters.appState.setForeground(true);

  await waitForPendingTimes(device, 'bill_due', []);
});

test('losing the store cancels its reminders', async () => {
  const { device, owner, manager, otherStore } = await setUpBillReminders();

  await setAccess(owner, manager.member, 'manager', [otherStore]);
  device.adapters.appState.setForeground(true);

  await waitForPendingTimes(device, 'bill_due', []);
});

test('turning a type off in Settings cancels its reminders', async () => {
  const { device } = await setUpBillReminders();
  launchApp(device);

  await openSetting('Notifications');
  fireEvent(await screen.findByLabelText('Bills to pay'), 'valueChange', false);

  await waitForPendingTimes(device, 'bill_due', []);
});

test("pressing the text beside a type's switch also turns it off", async () => {
  const { device } = await setUpBillReminders();
  launchApp(device);

  await openSetting('Notifications');
  fireEvent.press(await screen.findByText('Bills to pay'));

  await waitForPendingTimes(device, 'bill_due', []);
});

test('a language change translates the pending reminders', async () => {
  const { deviceStore, waitForText } = await setUpBillReminders();

  deviceStore.dispatch(preferencesChanged({ language: 'pt-BR' }));

  await waitForText({ title: 'Conta vence amanhã · Centro', body: 'Aluguel do salão: R$\u00a0500,00' });
});

test('a second account on the device removes the amount from bill reminders', async () => {
  const { device, staff, waitForText } = await setUpBillReminders();

  await device.signIn(staff);

  await waitForText({ title: 'Bill due tomorrow', body: 'Open Prumo to see the details.' });
});

test('reminders keep their true time on a device whose clock is three hours ahead', async () => {
  const { device } = await setUpBillReminders();
  const { clock, appState } = device.adapters;

  // The extra 30 s keep the measured offset away from a minute boundary.
  clock.setTime(addMilliseconds(clock.now(), 3 * HOUR_MS + 30_000));
  appState.setForeground(true);

  await waitForPendingTimes(device, 'bill_due', ['03-09T14:00', '03-10T14:00']);
});

test('600 labels give 60 grouped reminders', async () => {
  const { staff, store } = await createTeam(server);
  const labels = Array.from({ length: 600 }, (_value, index) =>
    buildLabel(store, { expiresAt: addMilliseconds(TEST_START_TIME, 3 * HOUR_MS + index * 5 * MINUTE_MS) }),
  );
  while (labels.length > 0) await staff.post('/labels/batch', { storeId: store.id, labels: labels.splice(0, 50) });
  const device = await createDevice(server);

  await device.signIn(staff);

  await waitFor(() => expect(device.adapters.pushGateway.listPending()).toHaveLength(60));
  expect(device.adapters.pushGateway.listPending()[0]).toMatchObject({
    title: '4 labels about to expire · Centro',
    body: expect.stringMatching(/^Molho de tomate: use by 10:00\n.*\n.*\nand 1 more$/),
  });
});
