// The literals below are what release 1.0.0 stores on a phone. When a format changes, migrate it; do not edit them.
import { waitFor } from '@testing-library/react-native';
import { PHOTO_TASK } from '../../dev/demo/checklists';
import { MIGRATIONS } from '../../src/database/migrations';
import { createScheduledChecklist } from '../support/checklists';
import { TEST_START_TIME } from '../support/team';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

function buildQueueItems({ store, template, schedule, runId }, { photoKey, answerId, finishId }) {
  const commonFields = {
    groupId: runId,
    storeId: store.id,
    status: 'waiting',
    failureCount: 0,
    error: null,
    createdAt: TEST_START_TIME,
    summary: { labelKey: 'uploads.run', name: 'Abertura' },
  };
  const runFields = { scheduleId: schedule.id, date: '2026-03-02', templateId: template.id, templateVersion: 1 };
  const progressFields = { ...commonFields, kind: 'runProgress', batchKey: runId, runId, runFields };
  const answer = { id: answerId, taskDefId: template.tasks[0].id, value: null, photoKey, answeredAt: TEST_START_TIME };
  const finish = { finishId, finishedAt: TEST_START_TIME };
  return [
    { ...commonFields, id: '1', kind: 'photo', isFile: true, recordId: answerId, dependsOn: [], photoKey },
    { ...progressFields, id: '2', recordId: answerId, dependsOn: [runId], photoKey, answer },
    { ...progressFields, id: '3', recordId: finishId, dependsOn: [runId, answerId], finish },
  ];
}

test('an unsent run that release 1.0.0 stored uploads with its photo', async () => {
  const checklist = await createScheduledChecklist(server, { tasks: [PHOTO_TASK] });
  const { id: userId, name, email } = checklist.staff.user;
  const phone = await createPhone(server);
  const { camera, crypto, photoFiles, preferenceStorage, secureStorage, sqlite } = phone.adapters;
  const ids = { photoKey: crypto.createUuid(), answerId: crypto.createUuid(), finishId: crypto.createUuid() };
  const { uri } = await camera.takePhoto();
  await photoFiles.saveJpeg(uri, `photos/${userId}/${ids.photoKey}.jpg`, { width: 60, height: 80, quality: 0.7 });
  await preferenceStorage.setItem(
    'device',
    JSON.stringify({ accounts: [{ userId, name, email, pinStatus: 'none' }], activeUserId: userId }),
  );
  await secureStorage.setItem(`token.${userId}`, checklist.staff.token);
  const connection = await sqlite.openDatabase(`account-${userId}.db`);
  await MIGRATIONS[0](connection);
  await connection.execAsync('PRAGMA user_version = 1');
  const listKey = `/runs?store=${checklist.store.id}&assignee=me&include=answers`;
  const [run] = (await checklist.staff.get(listKey)).items;
  await connection.runAsync('INSERT INTO records VALUES (?, ?, 0, ?)', [listKey, run.id, JSON.stringify(run)]);
  for (const item of buildQueueItems(checklist, ids)) {
    await connection.runAsync('INSERT INTO upload_queue (id, data) VALUES (?, ?)', [item.id, JSON.stringify(item)]);
  }
  await connection.closeAsync();

  await phone.startRuntime();

  await waitFor(async () => {
    expect(await checklist.manager.get(`/runs/${checklist.runId}`)).toMatchObject({
      status: 'done',
      answers: [{ photoKey: ids.photoKey, byUserId: userId }],
    });
  });
});
