import { createEntry } from '../../dev/demo/finance';
import { createLabel } from '../../dev/demo/labels';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { createTeam } from '../support/team';
import { setBothClocks, waitForPendingTimes, waitForShownTitles } from './support/notifications';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

async function createSignedInPhone(people) {
  const phone = await createPhone(server);
  for (const person of people) await phone.signIn(person);
  return phone;
}

async function showBillReminder(phone) {
  await waitForPendingTimes(phone, 'bill_due', ['03-09T11:00', '03-10T11:00']);
  await (await phone.startRuntime()).notifier.flushChanges();
  await setBothClocks(server, phone, '2026-03-09T11:01:00Z');
  expect(phone.adapters.pushGateway.listShown()).toHaveLength(1);
}

test('a bill reminder on display is dismissed when a second account signs in', async () => {
  const { manager, staff, store } = await createTeam(server);
  await createEntry(manager, store);
  const phone = await createSignedInPhone([manager]);
  await showBillReminder(phone);

  await phone.signIn(staff);

  await waitForShownTitles(phone, []);
});

test('a bill reminder without its amount stays on display on a shared phone', async () => {
  const { manager, staff, store } = await createTeam(server);
  await createEntry(manager, store);
  const phone = await createSignedInPhone([manager, staff]);
  await showBillReminder(phone);

  await runBackgroundSync(phone.adapters);

  expect(phone.adapters.pushGateway.listShown()).toMatchObject([{ title: 'Bill due tomorrow' }]);
});

test('a reminder names neither store nor product when another account on the phone lacks that store', async () => {
  const { owner, staff, otherStore } = await createTeam(server);
  await createLabel(owner, otherStore);

  const phone = await createSignedInPhone([staff, owner]);

  expect(await waitForPendingTimes(phone, 'label_expiry', ['03-04T11:00'])).toMatchObject([
    { title: 'Label about to expire', body: 'Open Prumo to see the details.' },
  ]);
});
