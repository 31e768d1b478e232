import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CHECK_TASK, createTemplate, NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists.js';
import { createLabel, createPrinter } from '../../dev/demo/labels.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { createInvite } from '../support/members.js';
import {
  buildPreview,
  fillFields,
  getControl,
  pressControls,
  setOnline,
  signInOnPage,
  startPreviewBrowser,
  waitForText,
} from '../support/preview.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';
import {
  acceptInvite,
  confirmEmail,
  createCompanyWithStore,
  inviteStaff,
  scheduleOpeningChecklist,
  signUp,
} from './steps.js';

await buildPreview();
const server = await setUpTestServer();
const browser = await startPreviewBrowser(server);
after(() => browser.stop());

async function openDevice(testContext, pageOptions) {
  const page = await browser.openPage(pageOptions);
  testContext.after(() => page.close());
  return page;
}

async function openSignedInDevice(testContext, person) {
  const page = await openDevice(testContext, { hasDevPanel: true });
  await signInOnPage(page, person.user.email);
  await waitForText(page, 'More');
  return page;
}

function toggleDevPanel(page) {
  return page.getByText('dev', { exact: true }).click();
}

async function readEmailedCode(recipient) {
  await server.runJobs();
  const { text } = server.mailer.sentEmails.findLast((email) => email.to === recipient);
  return text.match(/^[A-Z0-9-]+$/m)[0];
}

test("a new company's first checklist, completed offline, reaches the owner with its photo", async (testContext) => {
  server.clock.setTime('2026-03-02T08:30:00-03:00');
  const ownerPage = await openDevice(testContext);
  await signUp(ownerPage, { name: 'Olívia Prado', email: 'olivia@example.com' });
  await confirmEmail(ownerPage, await readEmailedCode('olivia@example.com'));
  await createCompanyWithStore(ownerPage, 'Centro');
  await scheduleOpeningChecklist(ownerPage);
  await inviteStaff(ownerPage, 'ana@example.com');
  const inviteCode = await readEmailedCode('ana@example.com');

  const staffPage = await openDevice(testContext);
  await signUp(staffPage, { name: 'Ana Souza', email: 'ana@example.com' });
  await acceptInvite(staffPage, inviteCode);
  await waitForText(staffPage, 'Abertura');
  await setOnline(staffPage, false);
  await pressControls(staffPage, /^Abertura/, 'Take photo', 'Confirm', '4', 'Confirm', 'Finish', 'Finish now');
  await waitForText(staffPage, 'No connection · 1 unsent');
  await setOnline(staffPage, true);
  await pressControls(staffPage, 'Unsent items');
  await waitForText(staffPage, 'Everything has been sent');

  await pressControls(ownerPage, 'Today');
  await waitForText(ownerPage, '100%');
  await pressControls(ownerPage, /^Abertura/);
  await waitForText(ownerPage, '4 °C');
  const thumbnail = getControl(ownerPage, 'Open photo: Bancadas').locator('img[src]');
  assert.ok((await thumbnail.evaluate((image) => image.decode().then(() => image.naturalWidth))) > 0);
});

test('dragging a task by its handle saves the new order', async (testContext) => {
  const { manager, company } = await createTeam(server);
  await createTemplate(manager, company.id, { tasks: [PHOTO_TASK, NUMBER_TASK, CHECK_TASK] });
  const page = await openSignedInDevice(testContext, manager);
  await pressControls(page, 'More', 'Templates', /^Abertura/);
  const getHandle = (task) => page.getByLabel(`Drag to reorder ${task.title}`);

  await getHandle(PHOTO_TASK).dragTo(getHandle(CHECK_TASK), { steps: 20 });
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.request().method() === 'PUT' && /templates/.test(candidate.url())),
    pressControls(page, 'Save'),
  ]);

  assert.deepEqual(
    (await response.json()).tasks.map((task) => task.title),
    ['Geladeira 1', 'Gás conferido', 'Bancadas higienizadas'],
  );
});

test('a typed label reaches the fake printer with its expiry date', async (testContext) => {
  const { manager, staff, store } = await createTeam(server);
  await createPrinter(manager, store);
  const page = await openSignedInDevice(testContext, staff);

  await pressControls(page, 'Labels', 'Type in a product');
  await fillFields(page, { Product: 'Vinagrete', 'Shelf life': '3' });
  await pressControls(page, 'Add to the print job', 'Print 1 label');
  await waitForText(page, '1 label sent to Cozinha');

  assert.match(server.fakePrinter.listJobs().join(), /\^XA.*Vinagrete.*05\/03\/2026.*\^XZ/s);
});

test("the dev panel's offline switch disconnects the app", async (testContext) => {
  const { staff } = await createTeam(server);
  const page = await openSignedInDevice(testContext, staff);

  await toggleDevPanel(page);
  await pressControls(page, 'Offline');

  await waitForText(page, /^No connection/);
});

test('the preview stays offline across a reload', async (testContext) => {
  const { staff } = await createScheduledChecklist(server);
  const page = await openSignedInDevice(testContext, staff);
  await setOnline(page, false);

  await page.reload();

  await toggleDevPanel(page);
  assert.equal(await page.getByLabel('Offline').isChecked(), true);
});

test('the preview restarts with its saved data while the API is unreachable', async (testContext) => {
  const { staff } = await createScheduledChecklist(server);
  const page = await openSignedInDevice(testContext, staff);
  await waitForText(page, 'Abertura');
  await page.route(`${server.apiUrl}/**`, (route) => route.abort());

  await page.reload();

  await waitForText(page, 'Abertura');
});

test("the dev panel's clock makes a run late on the device and on the server", async (testContext) => {
  const { staff, runId } = await createScheduledChecklist(server, { startTime: '07:00', dueTime: '07:30' });
  const page = await openSignedInDevice(testContext, staff);
  await waitForText(page, '07:00 to 07:30');

  await toggleDevPanel(page);
  await pressControls(page, '+1 h');

  await waitForText(page, /^Due 07:30 · .* late$/);
  assert.equal((await staff.get(`/runs/${runId}`)).status, 'late');
});

test('the Unprinted chip is whole on a narrow screen', async (testContext) => {
  const { staff, store } = await createTeam(server);
  await createLabel(staff, store, { printed: false });
  const page = await openDevice(testContext, { viewport: { width: 320, height: 568 }, locale: 'pt-BR' });
  await signInOnPage(page, staff.user.email);

  await pressControls(page, 'Etiquetas');

  const { x, width } = await getControl(page, 'Não impressas 1').boundingBox();
  assert.ok(x + width <= 320, `The chip ends at x = ${x + width}`);
});

test('the dev panel shows sent mail', async (testContext) => {
  const { owner, store } = await createTeam(server);
  const { code } = await createInvite(owner, [store], { email: 'bia@example.com' });
  await server.runJobs();
  const page = await openDevice(testContext, { hasDevPanel: true });

  await toggleDevPanel(page);

  assert.match(await page.getByText('To: bia@example.com').textContent(), new RegExp(code));
});
