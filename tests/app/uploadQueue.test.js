import { once } from 'node:events';
import { createServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { selectRecords } from '../../src/state/lists/slice';
import { refetchList } from '../../src/state/lists/thunks';
import { saveRecord } from '../../src/state/queue/recordWrites';
import { computeRetryDelayMs } from '../../src/state/queue/scheduling';
import { selectQueueItems } from '../../src/state/queue/slice';
import { discardItem } from '../../src/state/queue/thunks';
import { STORES_SOURCE } from '../../src/state/scope/selectors';
import { createTeam } from '../support/team';
import { failRequestsTo } from './support/network';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

/** Signs in an owner whose queued writes are store creations, the simplest write that the API has. */
async function setUpQueue() {
  const { owner, company } = await createTeam(server);
  const phone = await createPhone(server);
  const { reduxStore, services } = await phone.signIn(owner);
  await waitFor(() => expect(services.pendingFetches.size).toBe(0));
  const defaultFields = { companyId: company.id, name: 'Pinheiros', timezone: 'America/Sao_Paulo' };

  return {
    owner,
    phone,
    reduxStore,
    saveStore: (fields, options) =>
      reduxStore.dispatch(
        saveRecord({
          collectionPath: '/stores',
          source: STORES_SOURCE,
          fields: { ...defaultFields, ...fields },
          ...options,
        }),
      ),
    listLocalNames: () => selectRecords(reduxStore.getState(), STORES_SOURCE).map((store) => store.name),
    listServerNames: async () => (await owner.get('/stores')).items.map((store) => store.name),
    waitForStatuses: (expectedStatuses) =>
      waitFor(() =>
        expect(selectQueueItems(reduxStore.getState()).map((item) => item.status)).toEqual(expectedStatuses),
      ),
  };
}

test('retry delays are 5 s, 30 s, 2 min, then 10 min', () => {
  expect([1, 2, 3, 4, 5].map(computeRetryDelayMs)).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
});

test('a write saved offline uploads on reconnect', async () => {
  const { phone, saveStore, listServerNames, waitForStatuses } = await setUpQueue();
  phone.adapters.connectivity.setOnline(false);
  await saveStore();
  await waitForStatuses(['delayed']);

  phone.adapters.connectivity.setOnline(true);

  await waitForStatuses([]);
  expect(await listServerNames()).toContain('Pinheiros');
});

test('the first refresh that succeeds after an outage ends the retry delay', async () => {
  const { phone, reduxStore, saveStore, waitForStatuses } = await setUpQueue();
  phone.adapters.http.setInterceptor(failRequestsTo(/./));
  await saveStore();
  await reduxStore.dispatch(refetchList(STORES_SOURCE));
  await waitForStatuses(['delayed']);
  phone.adapters.clock.clearAllTimers();
  phone.adapters.http.setInterceptor(null);

  await reduxStore.dispatch(refetchList(STORES_SOURCE));

  await waitForStatuses([]);
});

test('an item that fails while refreshes succeed keeps its retry delay', async () => {
  const { phone, reduxStore, saveStore, waitForStatuses } = await setUpQueue();
  const failUpload = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  phone.adapters.http.setInterceptor((url, init, sendRequest) =>
    init.method === 'GET' ? sendRequest() : failUpload(),
  );
  await saveStore();
  await waitForStatuses(['delayed']);
  phone.adapters.clock.clearAllTimers();

  await reduxStore.dispatch(refetchList(STORES_SOURCE));

  expect(failUpload).toHaveBeenCalledTimes(1);
});

test('a write that a proxy redirects with 301 stays queued', async () => {
  const { phone, saveStore, waitForStatuses } = await setUpQueue();
  const proxy = createServer((request, response) => {
    response.writeHead(301, { Location: server.apiUrl + '/health', Connection: 'close' }).end();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  phone.adapters.config.apiUrl = `http://127.0.0.1:${proxy.address().port}`;

  await saveStore();

  await waitForStatuses(['delayed']).finally(() => proxy.close());
});

test("a write stays queued when a proxy replaces the body of the API's 503", async () => {
  const { phone, saveStore, waitForStatuses } = await setUpQueue();
  const responseOptions = { status: 503, headers: { 'X-Server-Time': await server.getTime() } };
  phone.adapters.http.setInterceptor(() => globalThis.nodeHost.Response.json({ message: 'Busy' }, responseOptions));

  await saveStore();

  await waitForStatuses(['delayed']);
});

test('a write saved offline uploads after an app restart', async () => {
  const { phone, saveStore, listServerNames } = await setUpQueue();
  phone.adapters.connectivity.setOnline(false);
  await saveStore();
  await phone.kill();
  phone.adapters.connectivity.setOnline(true);

  await phone.startRuntime();

  await waitFor(async () => expect(await listServerNames()).toContain('Pinheiros'));
});

test('a refresh keeps a record whose write failed', async () => {
  const { reduxStore, saveStore, listLocalNames, waitForStatuses } = await setUpQueue();
  await saveStore({ timezone: 'Invalid' });
  await waitForStatuses(['failed']);

  await reduxStore.dispatch(refetchList(STORES_SOURCE));

  expect(listLocalNames()).toContain('Pinheiros');
});

test('a response that predates an acknowledged write does not remove its record', async () => {
  const { phone, reduxStore, saveStore, listLocalNames, waitForStatuses } = await setUpQueue();
  phone.adapters.http.setInterceptor(async (url, init, sendRequest) => {
    const response = await sendRequest();
    if (!url.endsWith('/stores')) return response;
    phone.adapters.http.setInterceptor(null);
    await saveStore();
    await waitForStatuses([]);
    return response;
  });

  await reduxStore.dispatch(refetchList(STORES_SOURCE));

  expect(listLocalNames()).toContain('Pinheiros');
});

test('a failed item blocks its dependents and no other item', async () => {
  const { saveStore, listServerNames, waitForStatuses } = await setUpQueue();
  const failedStore = await saveStore({ timezone: 'Invalid' });

  await saveStore({ name: 'Dependent' }, { dependsOn: [failedStore.id] });
  await saveStore({ name: 'Unrelated' });

  await waitForStatuses(['failed', 'waiting']);
  expect((await listServerNames()).sort()).toEqual(['Centro', 'Manaus', 'Unrelated']);
});

test('discarding a failed create removes its record', async () => {
  const { reduxStore, saveStore, listLocalNames, waitForStatuses } = await setUpQueue();
  await saveStore({ timezone: 'Invalid' });
  await waitForStatuses(['failed']);

  await reduxStore.dispatch(discardItem(selectQueueItems(reduxStore.getState())[0]));

  expect(listLocalNames()).not.toContain('Pinheiros');
});
