import { waitFor } from '@testing-library/react-native';
import { PHOTO_TASK } from '../../dev/demo/checklists';
import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { readSentPhotoKeys } from '../../src/database/sentOperationQueries';
import { deleteAccount } from '../../src/state/device/sessionThunks';
import { syncRecords } from '../../src/state/sync/thunks';
import { createScheduledChecklist } from '../support/checklists';
import answerWithPhoto from './support/answerWithPhoto';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';

const server = setUpServer();

async function setUpDevice(tasks) {
  const checklist = await createScheduledChecklist(server, { tasks });
  const device = await createDevice(server);
  const session = await device.signIn(checklist.staff);
  return { ...checklist, device, session, listPhotos: () => device.adapters.photoFiles.listFiles('photos') };
}

/** Returns the `photoKey` once its answer has left the queue. */
async function uploadPhoto(session, runId, taskIndex) {
  const photoKey = await answerWithPhoto(session, runId, taskIndex);
  await waitUntilSynced(session);
  return photoKey;
}

test('an uploaded photo stays when its author is promoted', async () => {
  const { owner, staff, store, session, runId } = await setUpDevice([PHOTO_TASK]);
  const photoKey = await uploadPhoto(session, runId);

  await owner.put(`/members/${staff.member.id}`, { role: 'manager', storeIds: [store.id] });
  await session.reduxStore.dispatch(syncRecords());

  expect(await session.services.database.runTransaction(readSentPhotoKeys)).toEqual([photoKey]);
});

describe('an uploaded photo is deleted', () => {
  test.each([
    [
      'after 48 hours',
      ({ device }) =>
        server.setTime('2026-03-04T11:00:00Z').then(() => device.adapters.clock.setTime('2026-03-04T11:00:00Z')),
    ],
    [
      'when its author loses the store',
      ({ owner, staff, otherStore }) =>
        owner.put(`/members/${staff.member.id}`, { role: 'staff', storeIds: [otherStore.id] }),
    ],
  ])('%s', async (description, changeWorld) => {
    const context = await setUpDevice([PHOTO_TASK]);
    await uploadPhoto(context.session, context.runId);

    await changeWorld(context);
    await context.session.reduxStore.dispatch(syncRecords());

    await waitFor(async () => expect(await context.listPhotos()).toEqual([]));
  });

  test('when its author deletes their account', async () => {
    const { device, staff, session, runId, listPhotos } = await setUpDevice([PHOTO_TASK]);
    await uploadPhoto(session, runId);

    await (await device.startRuntime()).deviceStore.dispatch(deleteAccount(staff.user.id, DEMO_PASSWORD));

    expect(await listPhotos()).toEqual([]);
  });

  test('when its session is revoked', async () => {
    const { staff, session, runId, listPhotos } = await setUpDevice([PHOTO_TASK]);
    await uploadPhoto(session, runId);

    await server.queryDatabase('DELETE FROM sessions WHERE user_id = $1', [staff.user.id]);
    await session.reduxStore.dispatch(syncRecords());

    await waitFor(async () => expect(await listPhotos()).toEqual([]));
  });

  test('before a newer one when the disk is nearly full', async () => {
    const { device, session, runId, listPhotos } = await setUpDevice([PHOTO_TASK, PHOTO_TASK]);
    await uploadPhoto(session, runId, 0);
    const newerKey = await uploadPhoto(session, runId, 1);

    jest.spyOn(device.adapters.photoFiles, 'getAvailableBytes').mockReturnValueOnce(0);
    await session.reduxStore.dispatch(syncRecords());

    await waitFor(async () => expect(await listPhotos()).toEqual([expect.stringContaining(newerKey)]));
  });
});
