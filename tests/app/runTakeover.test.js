import { screen, waitFor } from '@testing-library/react-native';
import { CHECK_TASK, NUMBER_TASK } from '../../dev/demo/checklists';
import { createScheduledChecklist } from '../support/checklists';
import { answerReading } from './support/checklists';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { launchSignedInApp, pressControls } from './support/ui';

const server = setUpServer();

test("a manager's answers to a staff member's run survive a sync", async () => {
  const { manager, store, runId } = await createScheduledChecklist(server, { tasks: [NUMBER_TASK, CHECK_TASK] });
  const { session } = await launchSignedInApp(server, manager, store);
  await pressControls('Abertura', 'Do this checklist');
  await answerReading('4');
  await screen.findByText(CHECK_TASK.title);
  await waitUntilSynced(session);

  await pressControls('Conforms', 'Finish', 'Finish now');

  const managerAnswer = { byUserId: manager.user.id };
  await waitFor(async () =>
    expect(await manager.get(`/runs/${runId}`)).toMatchObject({
      status: 'done',
      answers: [managerAnswer, managerAnswer],
    }),
  );
});

test('a run that the manager has finished is no longer offered', async () => {
  const { manager, staff, store, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 4 })] });
  await launchSignedInApp(server, manager, store);

  await pressControls('Abertura', 'Do this checklist', 'Finish', 'Finish now');

  await screen.findByText(/Finished by Marcos Lima/);
  expect(screen.queryByText('Do this checklist')).not.toBeOnTheScreen();
});

test('a run outside the active store is not offered', async () => {
  const { owner, otherStore } = await createScheduledChecklist(server);
  await launchSignedInApp(server, owner, otherStore);
  await screen.findByText(/1 pending/);

  await pressControls('Centro', 'Abertura');

  await screen.findByText(/Assigned to Ana Souza/);
  expect(screen.queryByText('Do this checklist')).not.toBeOnTheScreen();
});
