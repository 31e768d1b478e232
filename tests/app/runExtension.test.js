import { screen } from '@testing-library/react-native';
import { createScheduledChecklist } from '../support/checklists';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** At `now`, a manager confirms `dueTime` for the run of 2026-03-02 that was due at 10:00. */
async function submitExtension(now, dueTime) {
  const { manager, store, runId } = await createScheduledChecklist(server, { weekdays: [1] });
  await server.setTime(now);
  const { session } = await launchSignedInApp(server, manager, store);
  await pressControls('Abertura', 'Extend');
  await pickDateTime('New due time', dueTime);
  await pressControl('Confirm');

  return async function getStoredRun() {
    await screen.findByText('Due time extended');
    await waitUntilSynced(session);
    return manager.get(`/runs/${runId}`);
  };
}

test("yesterday's missed run is extended to a time of today", async () => {
  const getStoredRun = await submitExtension('2026-03-03T05:00:00-03:00', '11:00');

  expect(await getStoredRun()).toMatchObject({ status: 'pending', dueAt: '2026-03-03T14:00:00.000Z' });
});

test('a time after midnight extends a run to the next day', async () => {
  const getStoredRun = await submitExtension('2026-03-02T23:30:00-03:00', '00:45');

  expect(await getStoredRun()).toMatchObject({ status: 'pending', dueAt: '2026-03-03T03:45:00.000Z' });
});

test('a due time that has passed is rejected beside its field', async () => {
  await submitExtension('2026-03-02T15:00:00-03:00', '12:00');

  expect(await screen.findByText('Choose a time that has not passed.')).toBeOnTheScreen();
});

/** At `now`, a manager opens the run of 2026-03-02 that was extended to 22:00 of the next day. */
async function openExtendedRun(now) {
  const { manager, store, schedule, runId } = await createScheduledChecklist(server, { weekdays: [1] });
  await manager.post(`/runs/${runId}/extend`, {
    dueAt: '2026-03-04T01:00:00.000Z',
    scheduleId: schedule.id,
    date: '2026-03-02',
  });
  await server.setTime(now);
  const { session } = await launchSignedInApp(server, manager, store);
  await pressControl('Abertura');
  return { manager, runId, session };
}

test("after 23:00, the suggested time for yesterday's run is today's last minute", async () => {
  const { manager, runId, session } = await openExtendedRun('2026-03-03T23:20:00-03:00');

  await pressControls('Extend', 'Confirm');

  await screen.findByText('Due time extended');
  await waitUntilSynced(session);
  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ dueAt: '2026-03-04T02:59:00.000Z' });
});

test('a run that no time can extend has no Extend button', async () => {
  await openExtendedRun('2026-03-04T00:20:00-03:00');

  await screen.findByText('Reassign');

  expect(screen.queryByText('Extend')).not.toBeOnTheScreen();
});
