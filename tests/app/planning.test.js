import { screen, waitFor } from '@testing-library/react-native';
import { CHECK_TASK, createSchedule, createTemplate, NUMBER_TASK } from '../../dev/demo/checklists';
import { saveSchedule } from '../../src/state/checklists/planningThunks';
import { createTeam } from '../support/team';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { fillField, launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

async function launchOwnerApp(menuLabel) {
  const team = await createTeam(server);
  const template = await createTemplate(team.owner, team.company.id, { tasks: [NUMBER_TASK, CHECK_TASK] });
  const device = await launchSignedInApp(server, team.owner, team.store);
  await pressControls('More', menuLabel);
  const expectItems = (path, expectedItems) =>
    waitFor(async () =>
      expect((await team.owner.get(`${path}?company=${team.company.id}`)).items).toMatchObject(expectedItems),
    );
  return { ...team, template, device, expectItems };
}

async function renameTemplate(name, newName) {
  await pressControl(name);
  await fillField('Name', newName);
  await pressControl('Save');
  await screen.findByText(newName);
  await waitFor(() => expect(screen.queryByLabelText('Save')).toBeNull());
}

test('a starter template is saved with its limits', async () => {
  const { owner, company, device } = await launchOwnerApp('Templates');

  await pressControls('Add template', 'Temperaturas', 'Save');

  await screen.findByText('4 tasks');
  await waitUntilSynced(device.session);
  const tasks = (await owner.get(`/templates?company=${company.id}`)).items.flatMap((template) => template.tasks);
  expect(tasks).toContainEqual(expect.objectContaining({ title: 'Freezer', min: null, max: -18 }));
});

test('a task is reordered without dragging', async () => {
  const { expectItems } = await launchOwnerApp('Templates');

  await pressControls('Abertura', 'Gás conferido', 'Move up', 'Done');
  await waitFor(() => expect(screen.queryByLabelText('Done')).toBeNull());
  await pressControl('Save');

  await expectItems('/templates', [{ tasks: [{ title: 'Gás conferido' }, { title: 'Geladeira 1' }] }]);
});

test('two offline edits of a template both apply', async () => {
  const { device, expectItems } = await launchOwnerApp('Templates');
  await screen.findByText('Abertura');
  device.adapters.connectivity.setOnline(false);
  await renameTemplate('Abertura', 'Abertura 2');
  await renameTemplate('Abertura 2', 'Abertura 3');

  device.adapters.connectivity.setOnline(true);

  await expectItems('/templates', [{ name: 'Abertura 3', version: 3 }]);
});

test("two offline edits do not overwrite a colleague's edit", async () => {
  const { device, manager, template, expectItems } = await launchOwnerApp('Templates');
  await screen.findByText('Abertura');
  device.adapters.connectivity.setOnline(false);
  await renameTemplate('Abertura', 'Abertura 2');
  await renameTemplate('Abertura 2', 'Abertura 3');
  await manager.put(`/templates/${template.id}`, { ...template, name: 'Do gerente' });

  device.adapters.connectivity.setOnline(true);

  await pressControls('Back', '1 failed to send');
  await screen.findByText('Yours: Abertura 3');
  await expectItems('/templates', [{ name: 'Do gerente' }]);
});

/** Renames the template offline while a colleague renames it and deletes a task, and opens the conflict. */
async function openConflict() {
  const app = await launchOwnerApp('Templates');
  const { device, manager, template } = app;
  device.adapters.connectivity.setOnline(false);
  await renameTemplate('Abertura', 'Da dona');
  await manager.put(`/templates/${template.id}`, { name: 'Do gerente', tasks: [template.tasks[0]] });
  device.adapters.connectivity.setOnline(true);
  await pressControls('Back', '1 failed to send');
  return app;
}

test('a conflict shows the saved value beside the rejected one', async () => {
  await openConflict();

  expect(await screen.findByText('Saved: Do gerente')).toBeOnTheScreen();
  expect(screen.getByText('Yours: Da dona')).toBeOnTheScreen();
});

test('"Use mine" overwrites only the fields that the user changed', async () => {
  const { expectItems } = await openConflict();

  await pressControl('Use mine');

  await expectItems('/templates', [{ name: 'Da dona', tasks: [{ title: 'Geladeira 1' }] }]);
});

test('deleting a scheduled template explains why it cannot be deleted', async () => {
  const { device, owner, template, otherStore } = await launchOwnerApp('Templates');
  await createSchedule(owner, template, otherStore);
  device.adapters.appState.setForeground(true);
  await screen.findByText('2 tasks · scheduled');

  await pressControls('Abertura', 'Delete');

  expect(await screen.findByText(/Pause or delete the schedule first/)).toBeOnTheScreen();
});

test('a rejected schedule does not hold back the deletion of a template', async () => {
  const { device, store, expectItems } = await launchOwnerApp('Templates');
  await device.session.reduxStore.dispatch(saveSchedule(null, { storeId: store.id, weekdays: [] }));
  await waitForRejections(device.session, ['invalid_input']);

  await pressControls('Abertura', 'Delete', 'Delete');

  await expectItems('/templates', []);
});

test('a template that is neither scheduled nor on demand is marked "Not scheduled yet"', async () => {
  await launchOwnerApp('Templates');

  expect(await screen.findByText('Not scheduled yet')).toBeOnTheScreen();
});

test('the schedule form warns once a chosen store has nobody in the chosen role', async () => {
  await launchOwnerApp('Schedules');
  await pressControls('Add schedule', 'Who does it', 'Ana Souza', 'Who does it', 'Anyone on staff');
  expect(screen.queryByText(/nobody in this role/)).not.toBeOnTheScreen();

  await pressControls('Stores', 'Manaus', 'Done');

  expect(await screen.findByText(/nobody in this role/)).toBeOnTheScreen();
});

test("a template's Schedule button schedules that template", async () => {
  await launchOwnerApp('Templates');

  await pressControls('Schedule Abertura', 'Save');

  expect(await screen.findByText(/^2 tasks · scheduled/)).toBeOnTheScreen();
});

test('one form creates the schedule in several stores', async () => {
  const { expectItems } = await launchOwnerApp('Schedules');

  await pressControls('Add schedule', 'Template', 'Abertura', 'Stores', 'Manaus', 'Done');
  await pickDateTime('Due time', '11:30');
  await pressControl('Save');

  await expectItems('/schedules', [{ dueTime: '11:30' }, { dueTime: '11:30' }]);
});
