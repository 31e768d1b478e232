import { HOUR_MS } from '@prumo/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { createScheduledChecklist } from '../support/checklists';
import { finishRunAt } from '../support/runHistory';
import { setUpServer } from './support/server';
import { fillField, launchSignedInApp, pickDateTime, pressControl } from './support/ui';

const server = setUpServer();

/** Shows Home on Wednesday, March 4. Monday's run was finished late, and Tuesday's was missed. */
async function launchWithHistory() {
  const checklist = await createScheduledChecklist(server, { weekdays: [1, 2] });
  await server.setTime('2026-03-04T09:00:00-03:00');
  await server.runJobs();
  await finishRunAt(checklist, '2026-03-02T10:20', { value: 4 });
  return launchSignedInApp(server, checklist.manager, checklist.store);
}

async function waitForHeadings(expectedHeadings) {
  const listHeadings = () => screen.queryAllByText(/^\w+, March \d$/).map((heading) => heading.props.children);
  await waitFor(() => expect(listHeadings()).toEqual(expectedHeadings));
}

async function openHistory() {
  const device = await launchWithHistory();
  await pressControl('History');
  await waitForHeadings(['Tuesday, March 3', 'Monday, March 2']);
  return device;
}

test("Today counts yesterday's missed run after 06:00, and opens History on it", async () => {
  await launchWithHistory();

  await pressControl('1 checklist missed yesterday');

  await waitForHeadings(['Tuesday, March 3']);
});

test('Today does not count a run that was missed before yesterday', async () => {
  const { manager, store } = await createScheduledChecklist(server, { weekdays: [1, 3] });
  await server.setTime('2026-03-04T09:00:00-03:00');
  await server.runJobs();

  await launchSignedInApp(server, manager, store);

  await screen.findAllByText('Abertura');
  expect(screen.queryByText(/missed yesterday/)).toBeNull();
});

test('History shows its saved runs with their age after midnight passes offline', async () => {
  const { adapters } = await openHistory();
  adapters.connectivity.setOnline(false);

  adapters.clock.advanceTime(16 * HOUR_MS);
  adapters.appState.setForeground(true);

  await screen.findAllByText(/saved on 2026-03-04 09:0/);
  await waitForHeadings(['Tuesday, March 3', 'Monday, March 2']);
});

test('History marks a late finish', async () => {
  await openHistory();

  expect(await screen.findByText('Finished late')).toBeOnTheScreen();
});

test('a run in History expands to its answers', async () => {
  await openHistory();

  await pressControl('10:20');

  expect(await screen.findByText('4 °C')).toBeOnTheScreen();
});

test('History filters by status', async () => {
  await openHistory();

  await pressControl('Status');
  await screen.findByText('Any status');
  await pressControl('Missed');

  await waitForHeadings(['Tuesday, March 3']);
});

test('History filters by a chosen date range', async () => {
  await openHistory();

  await pressControl('7 days');
  await pickDateTime('End date', '2026-03-02');
  await pressControl('Use these dates');

  await waitForHeadings(['Monday, March 2']);
});

test('History filters by person', async () => {
  await openHistory();

  await pressControl('Person');
  await pressControl('Marcos Lima');

  expect(await screen.findByText('No checklists found')).toBeOnTheScreen();
});

test('a search without results offers to clear the filters', async () => {
  await openHistory();

  await fillField('Search checklists', 'fechamento');
  await pressControl('Clear filters');

  await waitForHeadings(['Tuesday, March 3', 'Monday, March 2']);
});

test("an owner opens a deleted store's history", async () => {
  const checklist = await createScheduledChecklist(server);
  await finishRunAt(checklist, '2026-03-02T07:00', { value: 4 });
  await checklist.owner.delete(`/stores/${checklist.store.id}`, { name: 'Centro' });
  await launchSignedInApp(server, checklist.owner, checklist.otherStore);

  await pressControl('More');
  await screen.findByText('Operations');
  await pressControl('Stores');
  await pressControl('Centro');

  expect(await screen.findByText('07:00')).toBeOnTheScreen();
});

test("the comparison shows each person's late and missed runs", async () => {
  await launchWithHistory();

  await pressControl('More');
  await pressControl('Comparison');
  await pressControl('By person');

  expect(await screen.findByRole('button', { name: /Ana Souza/ })).toHaveTextContent(/0 on time · 1 late · 1 missed/);
});
