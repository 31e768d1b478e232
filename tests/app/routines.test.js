import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStore } from '../../dev/demo/accounts';
import { buildWindow, createRoutine, createSchedule, createTemplate } from '../../dev/demo/checklists';
import { selectRunPlan } from '../../src/state/checklists/selectors';
import { createTeam } from '../support/team';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Shows Home to the team's `role`, after `createData(team)`. */
async function launchPlanningApp(role, createData) {
  const team = await createTeam(server);
  team.template = await createTemplate(team.owner, team.company.id);
  await createData?.(team);
  const device = await launchSignedInApp(server, team[role], team.store);

  async function listSchedules() {
    await waitUntilSynced(device.session);
    return (await team.owner.get(`/schedules?company=${team.company.id}`)).items;
  }
  return { ...team, device, listSchedules };
}

test('two-hourly readings for six stores take 4 taps after the template', async () => {
  const { listSchedules } = await launchPlanningApp('owner', async ({ owner, company }) => {
    for (const name of ['Norte', 'Sul', 'Leste', 'Oeste']) await createStore(owner, company, { name });
  });
  await pressControls('More', 'Templates');

  await pressControl('Schedule Abertura');
  fireEvent.press(await screen.findByText('Every store'));
  await pressControls('Every few hours', 'Save');

  await screen.findByText(/· scheduled/);
  expect(await listSchedules()).toHaveLength(48);
});

test('the form says that a time which has passed starts tomorrow', async () => {
  await server.setTime('2026-03-02T12:00:00-03:00');
  await launchPlanningApp('manager');

  await pressControls('More', 'Templates', 'Schedule Abertura');

  expect(await screen.findByText(/^Starts on Tuesday, 2026-03-03, at 08:00\. .*no checklist today/)).toBeOnTheScreen();
});

test('the form rejects a duplicate of a routine that is not uploaded yet', async () => {
  const { device } = await launchPlanningApp('manager');
  device.adapters.connectivity.setOnline(false);
  await pressControls('More', 'Templates', 'Schedule Abertura', 'Save');
  await screen.findByText(/· scheduled/);

  await pressControl('Schedule Abertura');

  expect(await screen.findByText(/^Centro already has this checklist from 08:00 to 10:00/)).toBeOnTheScreen();
});

test('a routine that a colleague created first gives no run whose answers the server would reject', async () => {
  const { device, owner, template, store } = await launchPlanningApp('manager');
  device.adapters.connectivity.setOnline(false);
  await pressControls('More', 'Templates', 'Schedule Abertura', 'Save');
  await screen.findByText(/· scheduled/);
  const listRoutineIds = () =>
    selectRunPlan(device.session.reduxStore.getState(), store.id).schedules.map(({ routineId }) => routineId);
  expect(listRoutineIds()).toEqual([]);
  const ownerRoutine = await createRoutine(owner, template);

  device.adapters.connectivity.setOnline(true);

  await waitForRejections(device.session, ['duplicate_schedule']);
  await waitFor(() => expect(listRoutineIds()).toEqual([ownerRoutine.id]));
});

test('a schedule that is resumed offline is rejected when a colleague added an identical one', async () => {
  const { device, owner, template, store } = await launchPlanningApp('manager', (team) =>
    createSchedule(team.owner, team.template, team.store, { active: false }),
  );
  await pressControls('More', 'Schedules', 'Every day');
  device.adapters.connectivity.setOnline(false);
  fireEvent(await screen.findByLabelText('Active'), 'valueChange', true);
  await pressControl('Save');
  await createSchedule(owner, template, store);

  device.adapters.connectivity.setOnline(true);

  await waitForRejections(device.session, ['duplicate_schedule']);
});

test('a routine that is created and edited offline is stored with the edit', async () => {
  const { device, staff, listSchedules } = await launchPlanningApp('manager');
  device.adapters.connectivity.setOnline(false);
  await pressControls('More', 'Schedules', 'Add schedule', 'Template', 'Abertura', 'Who does it', 'Ana Souza', 'Save');
  await pressControl('08:00 to 10:00');
  await pickDateTime('Due time', '11:30');
  await pressControl('Save');
  await screen.findByText('08:00 to 11:30');

  device.adapters.connectivity.setOnline(true);

  expect(await listSchedules()).toMatchObject([{ dueTime: '11:30', assigneeId: staff.user.id }]);
});

test('an owner extends a standalone schedule to another store', async () => {
  const { listSchedules } = await launchPlanningApp('owner', ({ owner, template, store }) =>
    createSchedule(owner, template, store),
  );

  await pressControls('More', 'Schedules', 'Every day', 'Extend to more stores or times');
  await pressControls('Stores', 'Manaus', 'Done', 'Save');

  await screen.findByText('2 stores');
  expect(await listSchedules()).toMatchObject([{ routineId: expect.any(String) }, { routineId: expect.any(String) }]);
});

test("a manager gives every round of an owner's routine the store's own assignee", async () => {
  const windows = [buildWindow('08:00', '09:00'), buildWindow('14:00', '15:00')];
  const { staff, listSchedules } = await launchPlanningApp('manager', ({ owner, template }) =>
    createRoutine(owner, template, { windows }),
  );

  await pressControls('More', 'Schedules', 'Company routine', 'Who does it', 'Ana Souza', 'Save');

  await screen.findByText("Store's own assignee");
  expect((await listSchedules()).filter(({ assigneeId }) => assigneeId === staff.user.id)).toHaveLength(2);
});
