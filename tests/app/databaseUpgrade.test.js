import { PHOTO_TASK } from '../../dev/demo/checklists';
import { getDatabaseName } from '../../src/database/createDatabase';
import { finishRun } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { createScheduledChecklist } from '../support/checklists';
import answerWithPhoto from './support/answerWithPhoto';
import { createDevice } from './support/device';
import { startSession } from './support/releases';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';

// Removes the table and the fields that 2.0.0 did not write.
const DOWNGRADE_TO_VERSION_2_SQL = `
  DROP TABLE sent_operations;
  UPDATE operations SET data = json_remove(data, '$.peerOperationIds', '$.payload.storedAnswerIds');
  UPDATE sync_checkpoint SET data = json_remove(data, '$.databaseId');
  PRAGMA user_version = 2;`;

const server = setUpServer();

test('a file at user_version 2 uploads its queued run and photo', async () => {
  const { manager, staff, runId } = await createScheduledChecklist(server, { tasks: [PHOTO_TASK] });
  const device = await createDevice(server);
  const session = await device.signIn(staff);
  device.adapters.connectivity.setOnline(false);
  const photoKey = await answerWithPhoto(session, runId);
  await session.reduxStore.dispatch(finishRun(selectRun(session.reduxStore.getState(), runId)));
  await device.kill();
  const connection = await device.adapters.sqlite.openDatabase(getDatabaseName(staff.user.id));
  await connection.execAsync(DOWNGRADE_TO_VERSION_2_SQL);
  await connection.closeAsync();
  device.adapters.connectivity.setOnline(true);

  await waitUntilSynced(await startSession(device));

  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done', answers: [{ photoKey }] });
});
