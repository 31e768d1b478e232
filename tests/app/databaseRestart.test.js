import { PHOTO_TASK } from '../../dev/demo/checklists';
import { createScheduledChecklist } from '../support/checklists';
import answerWithPhoto from './support/answerWithPhoto';
import { createDevice } from './support/device';
import { runDatabaseCommand, runJobsAt, startAndSync } from './support/restores';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';

const server = setUpServer();

/** A photo is uploaded at 10:00 UTC, and PostgreSQL restarts at `restartedAt`. Returns the device's later POSTs. */
async function listPostsAfterRestart(restartedAt, changeServer) {
  const { staff, runId } = await createScheduledChecklist(server, { tasks: [PHOTO_TASK] });
  const device = await createDevice(server);
  const session = await device.signIn(staff);
  await answerWithPhoto(session, runId);
  await waitUntilSynced(session);
  await runJobsAt(server, device, restartedAt);
  await runDatabaseCommand(server, 'simulateRestart', device);
  await changeServer?.();
  const urls = [];
  device.adapters.http.setInterceptor((url, init, sendRequest) => {
    if (init.method === 'POST') urls.push(url);
    return sendRequest();
  });

  await waitUntilSynced(await startAndSync(device, staff));
  return urls;
}

test('a restart sends nothing again that the database has confirmed', async () => {
  expect(await listPostsAfterRestart('2026-03-02T10:10:00Z')).toEqual([]);
});

test('a restart right after an upload sends the answer again without its photo', async () => {
  expect(await listPostsAfterRestart('2026-03-02T10:01:00Z')).toEqual([expect.stringMatching(/\/answers$/)]);
});

test('the documented step for an older media directory has a missing photo uploaded again', async () => {
  const urls = await listPostsAfterRestart('2026-03-02T10:10:00Z', async () => {
    await runDatabaseCommand(server, 'deletePhotoFiles');
    await server.queryDatabase('DELETE FROM sync.database_periods');
  });

  expect(urls).toEqual([expect.stringContaining('/media?'), expect.stringMatching(/\/answers$/)]);
});
