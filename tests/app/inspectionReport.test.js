import { addDays } from '@prumo/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAnswer,
  buildWindow,
  CHECK_TASK,
  createEquipment,
  createRoutine,
  createSchedule,
  createTemplate,
  finishRun,
  FRIDGE_TASK,
  NUMBER_TASK,
  startUnscheduledRun,
  uploadPhoto,
} from '../../dev/demo/checklists';
import { createScheduledChecklist, FREEZER_TASK } from '../support/checklists';
import { finishRunAt } from '../support/runHistory';
import { createTeam, renewTeamSessions, TEST_START_TIME } from '../support/team';
import countPdfPages from './support/countPdfPages';
import { setUpServer } from './support/server';
import { launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

async function openReportForm({ manager, store }) {
  const device = await launchSignedInApp(server, manager, store);
  await pressControl('More');
  await pressControl('Inspection report');
  return device;
}

async function shareReport(device) {
  await pressControl('Create and share');
  await waitFor(() => expect(device.adapters.sharing.sharedItems).toHaveLength(1));
  return device.adapters.sharing.sharedItems[0];
}

/** Monday's reading is out of range and resolved, and Tuesday's run is missed. Each text is `userText` if given. */
async function createFreezerHistory(userText) {
  const tasks = [{ ...NUMBER_TASK, title: userText ?? 'Freezer', min: -25, max: -18 }];
  const checklist = await createScheduledChecklist(server, { tasks, weekdays: [1, 2] });
  await server.setTime('2026-03-04T09:00:00-03:00');
  const run = await finishRunAt(checklist, '2026-03-02T08:30', { value: -12.5, note: userText ?? 'Porta aberta' });
  await checklist.manager.post(`/alerts/${run.answers[0].id}/resolve`, { note: userText ?? 'Borracha trocada' });
  await server.runJobs();
  return checklist;
}

const getPlainText = (html) => html.replace(/(<[^>]*>|\s)+/g, ' ');

test('the PDF lists an alert with its author, limits, corrective action and resolution', async () => {
  const { html } = await shareReport(await openReportForm(await createFreezerHistory()));

  expect(getPlainText(html)).toMatch(
    /2026-03-02 08:30 Ana Souza −12.5 °C −25 to −18 °C Porta aberta .* Marcos Lima Action closed Borracha trocada/,
  );
});

test('the PDF marks the alert of a corrected reading as replaced, outside the total', async () => {
  const checklist = await createScheduledChecklist(server, { tasks: [FREEZER_TASK] });
  const answers = [19, -19].map((value) => checklist.buildFirstAnswer({ value }));
  await checklist.staff.post(`/runs/${checklist.runId}/answers`, { answers });

  const { html } = await shareReport(await openReportForm(checklist));

  expect(getPlainText(html)).toContain('19 °C at most −18 °C Replaced answer No corrective action noted');
  expect(getPlainText(html)).toMatch(/ 0 alerts /i);
});

test("the PDF opens with each day's temperatures, their limits, authors and marks", async () => {
  const { html } = await shareReport(await openReportForm(await createFreezerHistory()));

  expect(getPlainText(html)).toContain(
    'local time. Temperatures · March 2026 · Centro Day Time Freezer Abertura −25 to −18 °C 01 02 08:30 −12.5▲ AS 03 — 04 AS: Ana Souza',
  );
});

test('the temperature sheet says that the store was closed on a day without readings', async () => {
  const checklist = await createFreezerHistory();
  await checklist.manager.put(`/stores/${checklist.store.id}`, { closedDates: ['2026-03-01'] });

  const { html } = await shareReport(await openReportForm(checklist));

  expect(getPlainText(html)).toContain('01 Closed 02 08:30');
});

test("the PDF's totals account for an excused run", async () => {
  const checklist = await createFreezerHistory();
  await checklist.manager.put(`/stores/${checklist.store.id}`, { closedDates: ['2026-03-03'] });

  const { html } = await shareReport(await openReportForm(checklist));

  expect(getPlainText(html)).toMatch(/2 Checklists 1 Done on time 0 Done late 0 Missed 1 Excused/);
});

test("the PDF's total of one alert is singular", async () => {
  const { html } = await shareReport(await openReportForm(await createFreezerHistory()));

  expect(getPlainText(html)).toContain('Still open 1 Alert ');
});

test("the PDF's totals account for a run on demand that was never finished", async () => {
  const team = await createTeam(server);
  const { manager, staff, company, store } = team;
  const template = await createTemplate(manager, company.id, { tasks: [NUMBER_TASK], allowUnscheduled: true });
  const run = await startUnscheduledRun(staff, template, store, '2026-03-02');
  await staff.post(`/runs/${run.id}/answers`, {
    answers: [buildAnswer(template.tasks[0], TEST_START_TIME, { value: 4 })],
  });
  await server.setTime('2026-03-04T09:00:00-03:00');

  const { html } = await shareReport(await openReportForm(team));

  expect(getPlainText(html)).toMatch(/1 Checklist 0 Done on time 0 Done late 0 Missed 1 Cancelled or not finished/);
});

test("the PDF lists an audit's score by section", async () => {
  const audit = await createScheduledChecklist(server, {
    tasks: [{ ...CHECK_TASK, section: 'Higiene' }],
    isScored: true,
  });
  await server.setTime('2026-03-02T09:00:00-03:00');
  await finishRunAt(audit, '2026-03-02T08:30', { value: true });

  const { html } = await shareReport(await openReportForm(audit));

  expect(getPlainText(html)).toContain('2026-03-02 Abertura Ana Souza 100% 1 of 1 conform Higiene 100%');
});

test("a report of one checklist says so, and omits the others' readings and actions", async () => {
  const team = await createFreezerHistory();
  const template = await createTemplate(team.manager, team.company.id, { name: 'Limpeza', tasks: [CHECK_TASK] });
  await createSchedule(team.manager, template, team.store);
  const device = await openReportForm(team);
  await pressControls('Checklists', 'Limpeza', 'Done');

  const { html } = await shareReport(device);

  expect(html).toContain('Only these checklists: Limpeza');
  expect(html).not.toContain('Freezer');
});

test('the PDF lists missed runs', async () => {
  const { html } = await shareReport(await openReportForm(await createFreezerHistory()));

  expect(getPlainText(html)).toMatch(/Missed checklists .* 2026-03-03 Abertura 07:10 to 10:00 Ana Souza 0 of 1/);
});

test("the PDF escapes users' text", async () => {
  const { html } = await shareReport(await openReportForm(await createFreezerHistory('<i>A & B</i>')));

  expect(html).toContain('&lt;i&gt;A &amp; B&lt;/i&gt;');
  expect(html).not.toContain('<i>');
});

test('the CSV has one line per task, with readings and limits as Brazilian numbers', async () => {
  const device = await openReportForm(await createFreezerHistory());
  await pressControl('Spreadsheet (CSV)');

  const { fileName, text } = await shareReport(device);

  expect(fileName).toBe('inspection-Centro-2026-02-03-2026-03-04.csv');
  expect(text.split('\r\n').slice(1)).toEqual([
    expect.stringContaining(';Done;Ana Souza;2026-03-02 08:30;Freezer;-12,5;°C;-25;-18;Ana Souza;2026-03-02 08:30;'),
    'Centro;2026-03-03;Abertura;07:10 to 10:00;Missed;Ana Souza;;Freezer;;°C;-25;-18;;;;;;Not answered;;',
  ]);
});

test('a period without runs shows a message instead of an empty report', async () => {
  await openReportForm(await createTeam(server));

  await pressControl('Create and share');

  expect(await screen.findByText(/This store has no checklists in this period/)).toBeOnTheScreen();
});

test('a report of 180 days holds every reading and thumbnail', async () => {
  const marchChecklist = await createScheduledChecklist(server);
  await server.setTime('2026-08-28T12:00:00-03:00');
  const checklist = await renewTeamSessions(marchChecklist);
  const picture = { create: { width: 8, height: 8, channels: 3, background: 'white' } };
  const bytes = await globalThis.nodeHost.sharp(picture).jpeg().toBuffer();
  for (let dayIndex = 0; dayIndex < 180; dayIndex += 1) {
    const photoKey = dayIndex % 4 === 0 ? await uploadPhoto(checklist.staff, checklist.store, bytes) : null;
    await finishRunAt(checklist, `${addDays('2026-03-02', dayIndex)}T09:00`, { value: 3.5, photoKey });
  }
  const device = await openReportForm(checklist);
  await pressControl('180 days');
  for (const label of ['Include every answer', 'Include photo thumbnails']) {
    fireEvent(await screen.findByLabelText(label), 'valueChange', true);
  }

  const { html } = await shareReport(device);

  expect(html.match(/3\.5\s°C/g)).toHaveLength(180);
  expect(html.match(/<img /g)).toHaveLength(45);
});

test('the PDF says which photo the server cannot show', async () => {
  const checklist = await createScheduledChecklist(server);
  await server.setTime('2026-03-02T12:00:00-03:00');
  const picture = { create: { width: 8, height: 8, channels: 3, background: 'white' } };
  const bytes = await globalThis.nodeHost.sharp(picture).jpeg().toBuffer();
  // Turns the first quantization table into a comment.
  bytes[bytes.indexOf(0xdb)] = 0xfe;
  const photoKey = await uploadPhoto(checklist.staff, checklist.store, bytes);
  await finishRunAt(checklist, '2026-03-02T09:00', { value: 3.5, photoKey });
  const device = await openReportForm(checklist);
  for (const label of ['Include every answer', 'Include photo thumbnails']) {
    fireEvent(await screen.findByLabelText(label), 'valueChange', true);
  }

  const { html } = await shareReport(device);

  expect(getPlainText(html)).toContain('Photo missing or unreadable on the server Geladeira 1 2026-03-02 09:00');
});

test('a month of 8 fridges read twice a day prints on two pages', async () => {
  const team = await createTeam(server);
  const { company, owner, staff, store } = team;
  for (const letter of 'ABCDEFGH') await createEquipment(owner, store, { name: `Geladeira de sobremesas ${letter}` });
  const template = await createTemplate(owner, company.id, { tasks: [FRIDGE_TASK] });
  await createRoutine(owner, template, {
    storeIds: [store.id],
    windows: [buildWindow('08:00', '09:00'), buildWindow('16:00', '17:00')],
  });
  await server.setTime('2026-03-31T20:00:00-03:00');
  await server.runJobs();
  const { items: runs } = await owner.get(`/runs?store=${store.id}&from=2026-03-02&include=answers`);
  for (const { id, tasks, startAt } of runs) {
    await finishRun(staff, id, startAt, { answers: tasks.map((task) => buildAnswer(task, startAt, { value: 3.5 })) });
  }

  const { html } = await shareReport(await openReportForm(team));

  expect(html.match(/>3\.5</g)).toHaveLength(480);
  expect(await countPdfPages(html)).toBe(2);
});

test('a report shows its progress, and shares nothing when a later page fails', async () => {
  const checklist = await createScheduledChecklist(server);
  await server.setTime('2026-05-30T12:00:00-03:00');
  await server.runJobs();
  const device = await openReportForm(checklist);
  let failRequest;
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.includes('cursor=') ? new Promise((resolve, reject) => (failRequest = reject)) : sendRequest(),
  );
  await pressControl('90 days');

  await pressControl('Create and share');
  await screen.findByText('Loading records… 33%');
  failRequest(new TypeError('Network request failed'));

  expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
  expect(device.adapters.sharing.sharedItems).toEqual([]);
});
