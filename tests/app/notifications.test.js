import { screen, waitFor } from '@testing-library/react-native';
import { createEntry } from '../../dev/demo/finance';
import { createLabel } from '../../dev/demo/labels';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { selectActiveStore } from '../../src/state/scope/selectors';
import { createScheduledChecklist } from '../support/checklists';
import { setAccess } from '../support/members';
import { createTeam } from '../support/team';
import { openSetting, signInWithPin, typePin } from './support/accounts';
import { launchStaffApp } from './support/checklists';
import { setBothClocks, waitForPendingTimes, waitForShownTitles } from './support/notifications';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchApp, launchSignedInApp, pressControl } from './support/ui';

const ALERT_TITLE = 'Reading out of range · Centro';
const MONDAY_TIMES = ['03-02T10:10', '03-02T12:45', '03-09T10:10', '03-09T12:45'];

const server = setUpServer();

/** Returns a manager's device with the app closed, after which the staff member sent a reading of 9. */
async function setUpAlert() {
  const { manager, staff, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  const device = await createDevice(server);
  await device.signIn(manager);
  await device.kill();
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });
  return { manager, device };
}

/** Returns a device that shows the staff member's Home, and a bill reminder of the manager's account on it. */
async function setUpSharedDevice() {
  const { manager, staff, store } = await createTeam(server);
  await createEntry(manager, store);
  const device = await createDevice(server);
  await signInWithPin(device, manager, '2580');
  await signInWithPin(device, staff, '1379');
  launchApp(device);
  await screen.findByText(/^Ana · /);
  const [reminder] = await waitForPendingTimes(device, 'bill_due', ['03-09T11:00', '03-10T11:00']);
  return { device, reminder };
}

test('the background task shows a server notification once, also across restarts', async () => {
  const { device } = await setUpAlert();

  await runBackgroundSync(device.adapters);
  await device.kill();
  await runBackgroundSync(device.adapters);

  expect(device.adapters.pushGateway.scheduleCalls).toMatchObject([{ title: ALERT_TITLE, sendAt: null }]);
});

test('the notification of a reading that was uploaded late says when it was taken', async () => {
  const { manager, staff, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  const device = await createDevice(server);
  await device.signIn(manager);
  await device.kill();
  await setBothClocks(server, device, '2026-03-02T11:00:00-03:00');
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });

  await runBackgroundSync(device.adapters);

  expect(device.adapters.pushGateway.scheduleCalls).toContainEqual(
    expect.objectContaining({ body: 'Geladeira 1: 9 °C (Abertura, 2026-03-02 07:00)' }),
  );
});

test('starting the app registers the background task', async () => {
  const device = await createDevice(server);
  const registerSpy = jest.spyOn(device.adapters.backgroundTask, 'register');

  await device.startRuntime();

  expect(registerSpy).toHaveBeenCalledTimes(1);
});

test('a first sign-in lists an old notification as unread without showing it', async () => {
  const { manager } = await setUpAlert();
  await server.setTime('2026-03-02T09:00:00-03:00');
  const newDevice = await createDevice(server);

  await newDevice.signIn(manager);
  await runBackgroundSync(newDevice.adapters);
  launchApp(newDevice);

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  expect(newDevice.adapters.pushGateway.scheduleCalls).toEqual([]);
});

test("task_late replaces the run's reminders on the assignee's device", async () => {
  const { device } = await launchStaffApp(server, { weekdays: [1] });
  await waitForPendingTimes(device, 'task_due', MONDAY_TIMES);
  await device.kill();

  await setBothClocks(server, device, '2026-03-02T10:01:00-03:00');
  await server.runJobs();
  await runBackgroundSync(device.adapters);

  await waitForShownTitles(device, ['Checklist is late · Centro']);
});

test('a tap that starts the app opens the run and marks the notification as read', async () => {
  const { manager, device } = await setUpAlert();
  await runBackgroundSync(device.adapters);
  const [notification] = await waitForShownTitles(device, [ALERT_TITLE]);
  await device.kill();

  device.adapters.pushGateway.tapNotification(notification);
  launchApp(device);

  expect(await screen.findByText('Readings over time')).toBeOnTheScreen();
  await waitFor(async () => expect((await manager.get('/notifications')).items[0].readAt).not.toBeNull());
});

test("a tap offline opens the alert's run, with Resolve", async () => {
  const { device } = await setUpAlert();
  await runBackgroundSync(device.adapters);
  const [notification] = await waitForShownTitles(device, [ALERT_TITLE]);
  device.adapters.connectivity.setOnline(false);

  device.adapters.pushGateway.tapNotification(notification);
  launchApp(device);

  await screen.findByText('Readings over time');
  expect(screen.getByText('Resolve')).toBeOnTheScreen();
});

test('a tap on a reminder of another store opens the run in that store', async () => {
  const { owner, staff, store, otherStore } = await createScheduledChecklist(server, { weekdays: [1] });
  await setAccess(owner, staff.member, 'staff', [store, otherStore]);
  const device = await launchSignedInApp(server, staff, otherStore);
  const [reminder] = await waitForPendingTimes(device, 'task_due', MONDAY_TIMES);
  await pressControl('Notifications');
  await screen.findByText('You are all caught up');

  device.adapters.pushGateway.tapNotification(reminder);

  expect(await screen.findByText('Geladeira 1')).toBeOnTheScreen();
  expect(selectActiveStore(device.session.reduxStore.getState()).name).toBe('Centro');
});

test('a tap for another store asks before it closes a form with unsaved input', async () => {
  const { owner, store, otherStore } = await createTeam(server);
  await createEntry(owner, otherStore);
  const device = await launchSignedInApp(server, owner, store);
  const [reminder] = await waitForPendingTimes(device, 'bill_due', ['03-09T12:00', '03-10T12:00']);
  for (const name of ['More', 'Templates', 'Add template', 'Blank template']) await pressControl(name);
  await fillField('Name', 'Fechamento');
  await screen.findByDisplayValue('Fechamento');

  device.adapters.pushGateway.tapNotification(reminder);

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(selectActiveStore(device.session.reduxStore.getState()).name).toBe('Centro');
});

test('a tap for another account names that account and opens nothing', async () => {
  const { device, reminder } = await setUpSharedDevice();

  device.adapters.pushGateway.tapNotification(reminder);

  expect(await screen.findByText(/^This notification is for Marcos Lima/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
});

test('a tap on a locked device opens its subject after the recipient unlocks', async () => {
  const { device, reminder } = await setUpSharedDevice();
  await device.kill();

  device.adapters.pushGateway.tapNotification(reminder);
  launchApp(device);
  await pressControl('Marcos Lima');
  await typePin('2580');

  expect(await screen.findByText('Aluguel do salão')).toBeOnTheScreen();
});

test('a reminder that fired offline is unread in the inbox and opens its run', async () => {
  const { device } = await launchStaffApp(server);
  await device.kill();
  device.adapters.connectivity.setOnline(false);
  device.adapters.clock.setTime('2026-03-02T08:05:00-03:00');
  launchApp(device);

  await pressControl('Notifications, 1 unread');
  await pressControl('Abertura: finish by 10:00');

  expect(await screen.findByText('Geladeira 1')).toBeOnTheScreen();
});

test.each([
  ['expiring', '2026-03-02T11:00:00.000Z'],
  ['expired', '2026-03-02T09:00:00.000Z'],
])('the reminder of an %s label opens the list that holds it', async (_status, expiresAt) => {
  const { staff, store } = await createTeam(server);
  await createLabel(staff, store, { expiresAt });
  await launchSignedInApp(server, staff, store);

  await pressControl('Notifications, 1 unread');
  await pressControl('Label about to expire');

  expect(await screen.findByText('Molho de tomate')).toBeOnTheScreen();
});

test('"Mark all as read" dismisses the notification and reaches the server', async () => {
  const { manager, device } = await setUpAlert();
  launchApp(device);
  await waitForShownTitles(device, [ALERT_TITLE]);

  await pressControl('Notifications, 1 unread');
  await pressControl('Mark all as read');

  await waitForShownTitles(device, []);
  await waitUntilSynced((await device.startRuntime()).sessions.get(manager.user.id));
  expect((await manager.get('/notifications')).items[0].readAt).not.toBeNull();
});

test('late reminders are explained until the user allows exact alarms in the system settings', async () => {
  const { device } = await launchStaffApp(server);
  const { appState, exactAlarms } = device.adapters;
  exactAlarms.setAllowed(false);
  await openSetting('Notifications');
  await screen.findByText(/^This phone may delay reminders/);

  await pressControl('Open settings');
  exactAlarms.setAllowed(true);
  appState.setForeground(true);

  await waitFor(() => expect(screen.queryByText(/^This phone may delay reminders/)).not.toBeOnTheScreen());
  expect(exactAlarms.getSettingsOpenCount()).toBe(1);
});

test('pending reminders are scheduled again when the user returns from allowing exact alarms', async () => {
  const { staff } = await createScheduledChecklist(server, { weekdays: [1] });
  const device = await createDevice(server);
  const { appState, connectivity, exactAlarms, pushGateway } = device.adapters;
  exactAlarms.setAllowed(false);
  await device.signIn(staff);
  await waitFor(() => expect(pushGateway.scheduleCalls).toHaveLength(MONDAY_TIMES.length));
  const inexactCalls = pushGateway.scheduleCalls.splice(0);
  connectivity.setOnline(false);

  exactAlarms.setAllowed(true);
  appState.setForeground(true);

  await waitFor(() => expect(pushGateway.scheduleCalls).toEqual(inexactCalls));
});

test('a denied permission is explained until the user allows it in the system settings', async () => {
  const { device } = await launchStaffApp(server);
  const { appState, pushGateway, system } = device.adapters;
  pushGateway.setPermission('blocked');
  await openSetting('Notifications');
  await screen.findByText(/^This phone is blocking/);

  await pressControl('Open settings');
  pushGateway.setPermission('granted');
  appState.setForeground(true);

  expect(system.getSettingsOpenCount()).toBe(1);
  await waitFor(() => expect(screen.queryByText(/^This phone is blocking/)).not.toBeOnTheScreen());
});
