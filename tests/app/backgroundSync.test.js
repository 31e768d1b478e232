import { waitFor } from '@testing-library/react-native';
import { saveRecord } from '../../src/state/queue/recordWrites';
import { selectQueueItems } from '../../src/state/queue/slice';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { selectStores, STORES_SOURCE } from '../../src/state/scope/selectors';
import { createTeam } from '../support/team';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

async function setUpOwnerPhone() {
  const { owner, company } = await createTeam(server);
  const phone = await createPhone(server);
  const { reduxStore } = await phone.signIn(owner);
  const fields = { companyId: company.id, name: 'Pinheiros', timezone: 'America/Sao_Paulo' };
  const queueStore = () =>
    reduxStore.dispatch(saveRecord({ collectionPath: '/stores', source: STORES_SOURCE, fields }));
  return { owner, phone, reduxStore, fields, queueStore };
}

test('a background launch uploads a write that was queued before the app was killed', async () => {
  const { owner, phone, queueStore } = await setUpOwnerPhone();
  phone.adapters.connectivity.setOnline(false);
  await queueStore();
  await phone.kill();
  phone.adapters.connectivity.setOnline(true);

  await runBackgroundSync(phone.adapters);

  expect((await owner.get('/stores')).items.map((store) => store.name)).toContain('Pinheiros');
});

test('a background sync refreshes a session that is already open', async () => {
  const { owner, phone, reduxStore, fields } = await setUpOwnerPhone();
  await runBackgroundSync(phone.adapters);
  await owner.post('/stores', { ...fields, id: phone.adapters.crypto.createUuid() });

  await runBackgroundSync(phone.adapters);

  expect(selectStores(reduxStore.getState()).map((store) => store.name)).toContain('Pinheiros');
});

test('a background sync without a connection ends and keeps the queue', async () => {
  const { phone, reduxStore, queueStore } = await setUpOwnerPhone();
  phone.adapters.connectivity.setOnline(false);
  await queueStore();

  await runBackgroundSync(phone.adapters);

  expect(selectQueueItems(reduxStore.getState())).toHaveLength(1);
});

test('a background sync ends after 25 s while an upload is still in flight', async () => {
  const { phone, reduxStore, queueStore } = await setUpOwnerPhone();
  const listStatuses = () => selectQueueItems(reduxStore.getState()).map((item) => item.status);
  phone.adapters.http.setInterceptor(() => new Promise(() => {}));
  await queueStore();
  await waitFor(() => expect(listStatuses()).toEqual(['sending']));

  const sync = runBackgroundSync(phone.adapters);
  phone.adapters.clock.advanceTime(25_000);
  await sync;

  expect(listStatuses()).toEqual(['sending']);
});
