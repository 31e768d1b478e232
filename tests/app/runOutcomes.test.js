import { HOUR_MS } from '@prumo/domain/time';
import { act, screen } from '@testing-library/react-native';
import {
  buildAnswer,
  CHECK_TASK,
  createSchedule,
  createTemplate,
  finishRun,
  NUMBER_TASK,
  startUnscheduledRun,
} from '../../dev/demo/checklists';
import { extendRun } from '../../src/state/checklists/runActions';
import { selectRecords } from '../../src/state/records/selectors';
import { createScheduledChecklist } from '../support/checklists';
import { toInstant } from '../support/runTimeline';
import { answerReading, finishOpenRun, typeReading } from './support/checklists';
import { setUpServer } from './support/server';
import { waitForRetryDelay, waitUntilSynced } from './support/sync';
import { fillField, launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Shows Home to the `role` of a scheduled checklist's team, after `createData(checklist)`. */
async function launchRunApp(role, options, createData) {
  const checklist = await createScheduledChecklist(server, options);
  await createData?.(checklist);
  const device = await launchSignedInApp(server, checklist[role], checklist.store);

  async function getStoredRun(runId = checklist.runId) {
    await waitUntilSynced(device.session);
    return checklist.owner.get(`/runs/${runId}`);
  }
  return { ...checklist, device, getStoredRun };
}

function sendAnswer(person, { runId, template }, time, value) {
  return person.post(`/runs/${runId}/answers`, {
    answers: [buildAnswer(template.tasks[0], toInstant(time), { value })],
  });
}

test('a later round cannot be opened', async () => {
  await launchRunApp('staff', {}, ({ manager, template, store }) =>
    createSchedule(manager, template, store, { startTime: '22:00', dueTime: '23:00' }),
  );

  await pressControl('Pending · 22:00 to 23:00');

  await screen.findByText('This round opens at 21:45.');
  expect(screen.queryByText('Start early anyway')).not.toBeOnTheScreen();
});

test('a run that is started early, after a confirmation that names its date, is done early', async () => {
  const { getStoredRun } = await launchRunApp('staff', { startTime: '15:00', dueTime: '17:00' });
  await pressControl('Abertura');
  await screen.findByText('This checklist is for Monday, March 2, 15:00 to 17:00');

  await pressControl('Start early anyway');
  await answerReading('4');
  await finishOpenRun();

  expect(await getStoredRun()).toMatchObject({ finishedEarly: true });
});

test('a run that is finished after the clock is set back offline is late and flagged', async () => {
  const { device, getStoredRun } = await launchRunApp('staff', {}, () => server.setTime(toInstant('14:00')));
  device.adapters.connectivity.setOnline(false);
  await waitUntilSynced(device.session);
  device.adapters.clock.setTime(toInstant('09:00'));

  await pressControl('Abertura');
  await answerReading('4');
  await finishOpenRun();
  device.adapters.clock.setTime(await server.getTime());
  device.adapters.connectivity.setOnline(true);

  expect(await getStoredRun()).toMatchObject({ finishedLate: true, flags: ['clock_rollback'] });
});

test("last night's half-done run is finished late at 00:30", async () => {
  const options = { startTime: '22:00', dueTime: '23:59', tasks: [CHECK_TASK, NUMBER_TASK] };
  const { getStoredRun } = await launchRunApp('staff', options, async (checklist) => {
    await server.setTime(toInstant('00:30', '2026-03-03'));
    await sendAnswer(checklist.staff, checklist, '23:00', true);
  });

  await pressControl('You can still finish it, as late.');
  await answerReading('4');
  await finishOpenRun();

  expect(await getStoredRun()).toMatchObject({ date: '2026-03-02', finishedLate: true });
});

test('leaving after the last answer offers to finish the run', async () => {
  const { getStoredRun } = await launchRunApp('staff');
  await pressControl('Abertura');
  await answerReading('4');
  await screen.findByLabelText('Finish');

  await pressControls('Back', 'Finish now');

  await screen.findByText(/^Finished at \d\d:\d\d$/);
  expect(await getStoredRun()).toMatchObject({ status: 'done' });
});

test("a colleague's answer to the task on screen is named, and the next task opens", async () => {
  const app = await launchRunApp('staff', { assigneeRole: 'staff', tasks: [CHECK_TASK, NUMBER_TASK] });
  await pressControl('Abertura');
  await screen.findByText('Conforms');

  await sendAnswer(app.manager, app, '07:00', false);
  app.device.adapters.appState.setForeground(true);

  await screen.findByText('Marcos Lima answered “Gás conferido”: Does not conform.');
  expect(await screen.findByLabelText('Decimal comma')).toBeOnTheScreen();
});

test('a reading that is being typed when a colleague finishes is kept as an extra answer', async () => {
  const { device, manager, runId, buildFirstAnswer } = await launchRunApp('staff', { assigneeRole: 'staff' });
  await pressControl('Abertura');
  await typeReading('4');
  await finishRun(manager, runId, toInstant('07:00'), { answers: [buildFirstAnswer({ value: 3 })] });
  device.adapters.appState.setForeground(true);
  await screen.findByText(/^Marcos Lima has finished this checklist/);

  await pressControl('Confirm');

  expect(await screen.findByText(/1 answer of yours was kept as an extra answer/)).toBeOnTheScreen();
});

test("a finish that arrives after a colleague's is reported once, and leaves nothing unsent", async () => {
  const { device, manager, runId, buildFirstAnswer, getStoredRun } = await launchRunApp('staff');
  device.adapters.connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerReading('4');
  await finishOpenRun();
  await finishRun(manager, runId, toInstant('07:00'), { answers: [buildFirstAnswer({ value: 3 })] });

  device.adapters.connectivity.setOnline(true);
  await screen.findByText(/They were kept as extra answers/);
  await pressControl('Got it');

  expect(await getStoredRun()).toMatchObject({ conflictingCount: 1 });
  expect(screen.queryByText(/They were kept as extra answers/)).not.toBeOnTheScreen();
});

test("answers that counted are not reported as extra when a colleague's finish arrives before the user's", async () => {
  const { device, manager, runId } = await launchRunApp('staff');
  device.adapters.connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerReading('4');
  await finishOpenRun();
  device.adapters.http.setInterceptor(async (url, init, sendRequest) => {
    if (url.endsWith('/finish')) await manager.post(`/runs/${runId}/close`, {});
    return sendRequest();
  });

  device.adapters.connectivity.setOnline(true);
  await waitUntilSynced(device.session);

  expect(selectRecords(device.session.reduxStore.getState(), 'extraAnswerNotice')).toEqual([]);
});

test('an unscheduled run that was started by mistake is cancelled from Tasks', async () => {
  let run;
  const { getStoredRun } = await launchRunApp(
    'staff',
    { active: false },
    async ({ manager, staff, company, store }) => {
      const template = await createTemplate(manager, company.id, { allowUnscheduled: true });
      run = await startUnscheduledRun(staff, template, store, '2026-03-02');
    },
  );

  await pressControls('Started by mistake? Cancel', 'Cancel checklist');

  await screen.findByText('Nothing for you today');
  expect(await getStoredRun(run.id)).toMatchObject({ status: 'cancelled' });
});

test('a manager closes a run that was answered but not finished', async () => {
  const { getStoredRun } = await launchRunApp('manager', {}, (checklist) =>
    sendAnswer(checklist.staff, checklist, '07:00', 4),
  );

  await pressControls('Abertura', 'Close as done', 'Confirm');

  await screen.findByText('Finished by Ana Souza');
  expect(await getStoredRun()).toMatchObject({ status: 'done' });
});

test('a manager who is offline excuses a run that only their device has derived', async () => {
  const { device, owner, store } = await launchRunApp('manager');
  device.adapters.connectivity.setOnline(false);
  await waitUntilSynced(device.session);
  await server.setTime(toInstant('07:00', '2026-03-03'));
  act(() => device.adapters.clock.advanceTime(24 * HOUR_MS));
  await pressControls('My tasks', 'Dashboard', 'Abertura', 'Excuse');
  await fillField('Reason', 'Falta de energia');
  await pressControl('Confirm');
  await screen.findByText('Reason: Falta de energia');

  device.adapters.connectivity.setOnline(true);

  await waitUntilSynced(device.session);
  expect((await owner.get(`/runs?store=${store.id}`)).items).toMatchObject([{ date: '2026-03-03', status: 'excused' }]);
});

test('a finish waits for the unsent extension that preceded it', async () => {
  const { device, getStoredRun } = await launchRunApp('manager', { assigneeRole: 'manager' }, async (checklist) => {
    await server.setTime(toInstant('11:00'));
    await sendAnswer(checklist.manager, checklist, '11:00', 4);
  });
  const run = await getStoredRun();
  device.adapters.http.setInterceptor((url, _init, sendRequest) =>
    url.endsWith('/extend') ? Promise.reject(new TypeError('Network request failed')) : sendRequest(),
  );
  await act(() => device.session.reduxStore.dispatch(extendRun(run, toInstant('12:00'))));
  await pressControls('My tasks', 'Abertura');
  await finishOpenRun();
  await waitForRetryDelay(device.session);

  device.adapters.http.setInterceptor(null);
  device.adapters.appState.setForeground(true);

  expect(await getStoredRun()).toMatchObject({ status: 'done', finishedLate: false });
});

test("the manager's Tasks lists the staff's run once the store has no staff", async () => {
  await launchRunApp('manager', { assigneeRole: 'staff' }, ({ owner, staff }) =>
    owner.delete(`/members/${staff.member.id}`, {}),
  );

  await pressControl('My tasks');

  await screen.findByText(/^Nobody in this store has the role Staff/);
  expect(screen.getByText('Abertura')).toBeOnTheScreen();
});

test("History says when a finish time is the device's", async () => {
  await launchRunApp('manager', {}, async ({ staff, runId, buildFirstAnswer }) => {
    await server.setTime(toInstant('14:00'));
    await finishRun(staff, runId, toInstant('09:00'), { answers: [buildFirstAnswer({ value: 4 })] });
  });

  await pressControl('History');

  await screen.findByPlaceholderText('Search checklists');
  expect(await screen.findByText("Time from the phone's clock; received 14:00")).toBeOnTheScreen();
});

test("History's pending filter lists a run that has not opened, as Today counts it", async () => {
  await launchRunApp('manager', { startTime: '15:00', dueTime: '17:00' });

  await pressControls('More', 'History', 'Status', 'Pending');

  expect(await screen.findByText('15:00 to 17:00')).toBeOnTheScreen();
});

test('the bar of a store at 0% is empty', async () => {
  await launchRunApp('manager');

  const { children: segments } = await screen.findByLabelText('Checklists done');

  expect(segments.map((segment) => segment.props.style.width)).toEqual(['0%']);
});

test('closing a past date and today offline shows in Today, and excuses the missed run', async () => {
  const { device, getStoredRun } = await launchRunApp('manager', {}, () =>
    server.setTime(toInstant('11:00', '2026-03-03')),
  );
  device.adapters.connectivity.setOnline(false);
  await pressControls('More', 'Stores', 'Centro');
  await pickDateTime('Add a date', '2026-03-02');
  await pressControls('Close the next day too', 'Save');
  await screen.findByText('Closed today');
  await pressControls('Back', 'Today');
  await screen.findByText('The store is closed today');

  device.adapters.connectivity.setOnline(true);

  expect(await getStoredRun()).toMatchObject({ status: 'excused' });
});
