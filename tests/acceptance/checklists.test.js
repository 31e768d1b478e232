import { DAY_MS } from '@prumo/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { answerPhoto, answerReading, finishOpenRun, launchStaffApp } from '../app/support/checklists';
import { setUpServer } from '../app/support/server';
import { waitUntilSynced } from '../app/support/sync';
import { fillField, launchApp, launchSignedInApp, pressControl } from '../app/support/ui';
import { createTeam } from '../support/team';

const server = setUpServer();

async function addTask(title, evidenceLabel) {
  await pressControl('Add task');
  await fillField('Title', title);
  await pressControl(evidenceLabel);
  await pressControl('Done');
  await screen.findByText(title);
}

test('acceptance 2: after the day roll, the assignee of a daily schedule sees one pending run', async () => {
  await server.setTime('2026-03-02T15:00:00-03:00');
  const { manager, staff, store } = await createTeam(server);
  const managerDevice = await launchSignedInApp(server, manager, store);
  for (const name of ['More', 'Templates', 'Add template', 'Blank template']) await pressControl(name);
  await fillField('Name', 'Abertura');
  await addTask('Bancadas', 'Photo');
  await addTask('Geladeira', 'Number');
  await pressControl('Save');
  await screen.findByText('2 tasks');
  await waitFor(() => expect(screen.queryByLabelText('Save')).toBeNull());
  for (const name of ['Back', 'Schedules', 'Add schedule', 'Template', 'Abertura', 'Who does it', 'Ana Souza', 'Save'])
    await pressControl(name);
  await screen.findByText('08:00 to 10:00');
  await waitUntilSynced(managerDevice.session);
  await managerDevice.kill();

  await server.setTime('2026-03-03T00:00:30-03:00');
  await server.runJobs();
  await launchSignedInApp(server, staff, store);

  expect(await screen.findByRole('button', { name: /Abertura/ })).toHaveTextContent(/Pending · 08:00 to 10:00/);
});

test("acceptance 3: a run completed in airplane mode reaches the manager's dashboard after reconnecting", async () => {
  const { device, manager, store } = await launchStaffApp(server, { tasks: [PHOTO_TASK, NUMBER_TASK] });
  device.adapters.connectivity.setOnline(false);

  await pressControl('Abertura');
  await answerPhoto();
  await answerReading('4');
  await finishOpenRun();

  expect(await screen.findByText('No connection · 1 unsent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Abertura/ })).toHaveTextContent(/Done/);

  const managerDevice = await launchSignedInApp(server, manager, store);
  await screen.findByText('0%');
  device.adapters.connectivity.setOnline(true);
  await waitUntilSynced(device.session);
  managerDevice.adapters.clock.advanceTime(10_000);

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test("a device that is offline for three days delivers each day's run with its true time", async () => {
  const { device, manager, store } = await launchStaffApp(server);
  device.adapters.connectivity.setOnline(false);
  for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
    await device.kill();
    device.adapters.clock.advanceTime(DAY_MS);
    launchApp(device);
    await pressControl('Abertura');
    await answerReading('4');
    await finishOpenRun();
  }
  await server.setTime(device.adapters.clock.now());
  await server.runJobs();

  device.adapters.connectivity.setOnline(true);

  await waitFor(async () => {
    const { items } = await manager.get(`/runs?store=${store.id}&from=2026-03-03`);
    expect(items.map((run) => [run.status, run.finishedLate, run.finishedAt?.slice(0, 13)])).toEqual([
      ['done', false, '2026-03-05T10'],
      ['done', false, '2026-03-04T10'],
      ['done', false, '2026-03-03T10'],
    ]);
  });
});
