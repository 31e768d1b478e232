import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAnswer,
  buildWindow,
  createEquipment,
  createRoutine,
  createTemplate,
  finishRun,
  FRIDGE_TASK,
} from '../../dev/demo/checklists';
import { setUpServer } from '../app/support/server';
import { waitUntilSynced } from '../app/support/sync';
import { fillField, launchSignedInApp, pickDateTime, pressControl, pressControls } from '../app/support/ui';
import { createTeam } from '../support/team';

const server = setUpServer();

async function failThreeRounds({ company, owner, staff, store }) {
  await createEquipment(owner, store, { name: 'Geladeira de carnes' });
  const template = await createTemplate(owner, company.id, { name: 'Temperaturas', tasks: [FRIDGE_TASK] });
  const windows = ['08', '12', '16'].map((hour) => buildWindow(`${hour}:00`, `${hour}:30`));
  await createRoutine(owner, template, { windows });
  await server.setTime('2026-03-02T16:10:00-03:00');
  const { items: runs } = await staff.get(`/runs?store=${store.id}&include=answers`);
  for (const [index, { id, tasks, startAt }] of runs.reverse().entries()) {
    await finishRun(staff, id, startAt, { answers: [buildAnswer(tasks[0], startAt, { value: 9 + index })] });
  }
}

/** Runs `performSteps` on a device of `person` without a connection, and then lets the device upload. */
async function workOffline(person, store, performSteps) {
  const device = await launchSignedInApp(server, person, store);
  device.adapters.connectivity.setOnline(false);
  await performSteps();
  device.adapters.connectivity.setOnline(true);
  await waitUntilSynced(device.session);
  return device;
}

async function assignAndComment() {
  expect(await screen.findAllByText('Geladeira de carnes')).toHaveLength(1);
  await pressControls('3 alerts. Latest: 11 °C', 'Assign', 'Assignee', 'Ana Souza');
  await pickDateTime('Due date', '2026-03-05');
  await pressControls('Save', 'Add comment');
  await fillField('Comment', 'O técnico vem na quinta');
  await pressControl('Save comment');
  await screen.findByText('O técnico vem na quinta');
}

async function reportDone() {
  await pressControls('Geladeira de carnes', 'Report as done');
  await fillField('What was done?', 'Termostato trocado');
  await pressControl('Send to the manager');
  await screen.findByText('Reported as done');
}

async function closeWithPhoto() {
  await pressControls('Awaiting a manager', 'Close action', 'Add photo', 'Take photo');
  await screen.findByText('Remove photo');
  await fillField('How was it resolved?', 'Voltou a 3 °C');
  await pressControl('Close and resolve');
  await screen.findByText('Action closed');
}

test('a fridge that fails three rounds is one item, which is assigned, closed with a photo and printed', async () => {
  const team = await createTeam(server);
  const { manager, staff, store } = team;
  await failThreeRounds(team);

  await (await workOffline(manager, store, assignAndComment)).kill();
  await (await workOffline(staff, store, reportDone)).kill();
  const { adapters } = await workOffline(manager, store, closeWithPhoto);
  await pressControls('Back', 'More', 'Inspection report');
  fireEvent(await screen.findByLabelText('Include photo thumbnails'), 'valueChange', true);
  await pressControl('Create and share');

  await waitFor(() => expect(adapters.sharing.sharedItems).toHaveLength(1));
  const [{ html }] = adapters.sharing.sharedItems;
  const text = html.replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toContain('02 08:00 12:00 16:00 9▲ AS 10▲ AS 11▲ AS');
  expect(text).toContain('Geladeira de carnes Closed · 3 alerts since 2026-03-02 08:00 · Assigned to Ana Souza');
  expect(text).toMatch(/O técnico vem na quinta.*Termostato trocado.*With a photo Voltou a 3 °C/);
  expect(html.match(/<img /g)).toHaveLength(1);
});
