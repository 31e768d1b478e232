import { once } from 'node:events';
import { createServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { NUMBER_TASK } from '../../dev/demo/checklists';
import { templateOperations } from '../../src/state/checklists/planningThunks';
import { selectTemplates } from '../../src/state/checklists/selectors';
import { computeRetryDelayMs } from '../../src/state/queue/scheduling';
import { selectUnsentCount } from '../../src/state/queue/selectors';
import { discardOperations } from '../../src/state/queue/thunks';
import { selectRecord } from '../../src/state/records/selectors';
import { syncRecords } from '../../src/state/sync/thunks';
import { createTeam } from '../support/team';
import { failRequestsTo } from './support/network';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRejections, waitForRetryDelay, waitUntilSynced } from './support/sync';

const INVALID_FIELDS = { tasks: [] };

const server = setUpServer();

/** Signs in an owner whose queued writes create templates. */
async function setUpQueue() {
  const { owner, company } = await createTeam(server);
  const device = await createDevice(server);
  const session = await device.signIn(owner);
  const { dispatch, getState } = session.reduxStore;
  const tasks = [{ ...NUMBER_TASK, id: device.adapters.crypto.createUuid(), order: 0 }];
  const listNames = (templates) => templates.map(({ name }) => name).sort();

  return {
    device,
    session,
    dispatch,
    saveTemplate: (fields, options) =>
      dispatch(
        templateOperations.saveRecord(null, { companyId: company.id, name: 'Abertura', tasks, ...fields }, options),
      ),
    listShownNames: () => listNames(selectTemplates(getState(), company.id)),
    waitForServerNames: (expectedNames) =>
      waitFor(async () => {
        expect(listNames((await owner.get(`/templates?company=${company.id}`)).items)).toEqual(expectedNames);
      }),
  };
}

test('retry delays are 5 s, 30 s, 2 min, then 10 min', () => {
  expect([1, 2, 3, 4, 5].map(computeRetryDelayMs)).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
});

test('a write saved offline uploads on reconnect', async () => {
  const { device, session, saveTemplate, waitForServerNames } = await setUpQueue();
  device.adapters.connectivity.setOnline(false);
  await saveTemplate();
  await waitForRetryDelay(session);
  device.adapters.clock.clearAllTimers();

  device.adapters.connectivity.setOnline(true);

  await waitForServerNames(['Abertura']);
});

test('the first sync that succeeds after an outage ends the retry delay', async () => {
  const { device, session, dispatch, saveTemplate, waitForServerNames } = await setUpQueue();
  device.adapters.http.setInterceptor(failRequestsTo(/./));
  await saveTemplate();
  await dispatch(syncRecords());
  await waitForRetryDelay(session);
  device.adapters.clock.clearAllTimers();
  device.adapters.http.setInterceptor(null);

  await dispatch(syncRecords());

  await waitForServerNames(['Abertura']);
});

test('an operation that fails while syncs succeed keeps its retry delay', async () => {
  const { device, session, dispatch, saveTemplate } = await setUpQueue();
  const failUpload = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    init.method === 'GET' ? sendRequest() : failUpload(),
  );
  await saveTemplate();
  await waitForRetryDelay(session);
  device.adapters.clock.clearAllTimers();

  await dispatch(syncRecords());

  expect(failUpload).toHaveBeenCalledTimes(1);
});

test('a write that a proxy redirects with 301 stays queued', async () => {
  const { device, session, saveTemplate } = await setUpQueue();
  const proxy = createServer((request, response) => {
    response.writeHead(301, { Location: server.apiUrl + '/health', Connection: 'close' }).end();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  device.adapters.config.apiUrl = `http://127.0.0.1:${proxy.address().port}`;

  await saveTemplate();

  await waitForRetryDelay(session).finally(() => proxy.close());
});

test("a write stays queued when a proxy replaces the body of the API's 503", async () => {
  const { device, session, saveTemplate } = await setUpQueue();
  const responseOptions = { status: 503, headers: { 'X-Server-Time': await server.getTime() } };
  device.adapters.http.setInterceptor(() => globalThis.nodeHost.Response.json({ message: 'Busy' }, responseOptions));

  await saveTemplate();

  await waitForRetryDelay(session);
});

test('a write saved offline uploads after an app restart', async () => {
  const { device, saveTemplate, waitForServerNames } = await setUpQueue();
  device.adapters.connectivity.setOnline(false);
  await saveTemplate();
  await device.kill();
  device.adapters.connectivity.setOnline(true);

  await device.startRuntime();

  await waitForServerNames(['Abertura']);
});

test('a sync keeps a new record whose creation was rejected', async () => {
  const { session, dispatch, saveTemplate, listShownNames } = await setUpQueue();
  await saveTemplate(INVALID_FIELDS);
  await waitForRejections(session, ['invalid_input']);

  await dispatch(syncRecords());

  expect(listShownNames()).toEqual(['Abertura']);
});

test('a full download that predates an acknowledged write does not remove its record', async () => {
  const { device, session, dispatch, saveTemplate, listShownNames } = await setUpQueue();
  device.adapters.http.setInterceptor(async (url, init) => {
    device.adapters.http.setInterceptor(failRequestsTo(/\/sync/));
    const response = await fetch(`${server.apiUrl}/sync`, init);
    await saveTemplate();
    await waitFor(() => expect(selectUnsentCount(session.reduxStore.getState())).toBe(0));
    return response;
  });

  await dispatch(syncRecords());

  expect(listShownNames()).toEqual(['Abertura']);
});

test('an acknowledged write is still shown after a restart before the next sync', async () => {
  const { device, session, saveTemplate } = await setUpQueue();
  device.adapters.http.setInterceptor(failRequestsTo(/\/sync/));
  const templateId = await saveTemplate();
  await waitUntilSynced(session);
  await device.kill();

  const { sessions } = await device.startRuntime();

  const state = sessions.get(session.services.userId).reduxStore.getState();
  expect(selectRecord(state, 'template', templateId)).toMatchObject({ name: 'Abertura' });
});

test('a rejected creation blocks its dependents and no other operation', async () => {
  const { saveTemplate, waitForServerNames } = await setUpQueue();
  const rejectedId = await saveTemplate(INVALID_FIELDS);

  await saveTemplate({ name: 'Dependent' }, { dependencyIds: [rejectedId] });
  await saveTemplate({ name: 'Unrelated' });

  await waitForServerNames(['Unrelated']);
});

test('discarding a rejected creation removes its record', async () => {
  const { session, dispatch, saveTemplate, listShownNames } = await setUpQueue();
  await saveTemplate(INVALID_FIELDS);

  await dispatch(discardOperations(await waitForRejections(session, ['invalid_input'])));

  expect(listShownNames()).toEqual([]);
});
