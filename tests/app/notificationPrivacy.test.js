import { createEntry } from '../../dev/demo/finance';
import { createLabel } from '../../dev/demo/labels';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { createTeam } from '../support/team';
import { setBothClocks, waitForPendingTimes, waitForShownTitles } from './support/notifications';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

const server = setUpServer();

async function createSignedInDevice(people) {
  const device = await createDevice(server);
  for (const person of people) await device.signIn(person);
  return device;
}

async function showBillReminder(device) {
  await waitForPendingTimes(device, 'bill_due', ['03-09T11:00', '03-10T11:00']);
  await (await device.startRuntime()).notifier.flushChanges();
  await setBothClocks(server, device, '2026-03-09T11:01:00Z');
  expect(device.adapters.pushGateway.listShown()).toHaveLength(1);
}

test('a bill reminder on display is dismissed when a second account signs in', async () => {
  const { manager, staff, store } = await createTeam(server);
  await createEntry(manager, store);
  const device = await createSignedInDevice([manager]);
  await showBillReminder(device);

  await device.signIn(staff);

  await waitForShownTitles(device, []);
});

test('a bill reminder without its amount stays on display on a shared device', async () => {
  const { manager, staff, store } = await createTeam(server);
  await createEntry(manager, store);
  const device = await createSignedInDevice([manager, staff]);
  await showBillReminder(device);

  await runBackgroundSync(device.adapters);

  expect(device.adapters.pushGateway.listShown()).toMatchObject([{ title: 'Bill due tomorrow' }]);
});

test('a reminder names neither store nor product when another account on the device lacks that store', async () => {
  const { owner, staff, otherStore } = await createTeam(server);
  await createLabel(owner, otherStore);

  const device = await createSignedInDevice([staff, owner]);

  expect(await waitForPendingTimes(device, 'label_expiry', ['03-04T11:00'])).toMatchObject([
    { title: 'Label about to expire', body: 'Open Prumo to see the details.' },
  ]);
});
