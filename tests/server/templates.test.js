import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTasks, CHECK_TASK, createSchedule, createTemplate, finishRun } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const editTemplate = (person, template, fields) => person.put(`/templates/${template.id}`, { ...template, ...fields });

test("a template edit reaches today's unanswered run", async () => {
  const { manager, template, runId } = await createScheduledChecklist(server);

  await editTemplate(manager, template, { name: 'Abertura da cozinha' });

  assert.equal((await manager.get(`/runs/${runId}`)).name, 'Abertura da cozinha');
});

test('a run answered under an older version keeps its deleted task and limits', async () => {
  const { manager, staff, template, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await editTemplate(manager, template, { tasks: buildTasks([CHECK_TASK]) });

  await finishRun(staff, runId, server.clock.now(), { templateVersion: 1, answers: [buildFirstAnswer({ value: 4 })] });

  const { tasks } = await manager.get(`/runs/${runId}`);
  assert.deepEqual(
    tasks.map(({ title, min, max }) => ({ title, min, max })),
    [{ title: 'Geladeira 1', min: 0, max: 5 }],
  );
});

test('a replayed edit creates no second version', async () => {
  const { manager, template } = await createScheduledChecklist(server);
  const edit = { name: 'Fechamento', writeId: crypto.randomUUID(), baseVersion: 1 };

  const results = await Promise.all([editTemplate(manager, template, edit), editTemplate(manager, template, edit)]);

  assert.deepEqual(
    results.map((result) => result.version),
    [2, 2],
  );
});

/** Stores an edit as release 1.1.0 did, and returns a function that replays it and sends a second edit on top of it. */
async function storeEditWithoutVersion(person, template) {
  const edit = { writeId: crypto.randomUUID(), baseVersion: 1 };
  await editTemplate(person, template, edit);
  await server.pool.query('UPDATE applied_writes SET version = NULL WHERE write_id = $1', [edit.writeId]);
  return async function sendQueuedEdits() {
    await editTemplate(person, template, edit);
    return editTemplate(person, template, { name: 'Fechamento', baseVersion: 1, baseWriteIds: [edit.writeId] });
  };
}

test('an edit on top of one that release 1.1.0 stored without a response is accepted', async () => {
  const { manager, template } = await createScheduledChecklist(server);
  const sendQueuedEdits = await storeEditWithoutVersion(manager, template);

  assert.equal((await sendQueuedEdits()).name, 'Fechamento');
});

test("replaying an edit that release 1.1.0 stored does not hide a colleague's later edit", async () => {
  const { owner, manager, template } = await createScheduledChecklist(server);
  const sendQueuedEdits = await storeEditWithoutVersion(manager, template);
  await editTemplate(owner, template, { name: 'Limpeza' });

  await assert.rejects(sendQueuedEdits(), /409.*stale_edit/);
});

test('a stale edit returns 409', async () => {
  const { owner, manager, template } = await createScheduledChecklist(server);
  await editTemplate(owner, template, { name: 'Fechamento' });

  await assert.rejects(
    editTemplate(manager, template, { writeId: crypto.randomUUID(), baseVersion: 1 }),
    /409.*stale_edit/,
  );
});

test('a manager cannot edit a template that a store outside their scope uses', async () => {
  const { owner, manager, template, otherStore } = await createScheduledChecklist(server);
  await createSchedule(owner, template, otherStore);

  await assert.rejects(editTemplate(manager, template, { name: 'Fechamento' }), /returned 403/);
});

test('a template with an active schedule cannot be deleted', async () => {
  const { manager, template } = await createScheduledChecklist(server);

  await assert.rejects(manager.delete(`/templates/${template.id}`), /409.*template_in_use/);
});

test('a template whose schedules are inactive can be deleted', async () => {
  const { manager, company, template, schedule } = await createScheduledChecklist(server);
  await manager.put(`/schedules/${schedule.id}`, { ...schedule, active: false });

  await manager.delete(`/templates/${template.id}`);

  assert.deepEqual((await manager.get(`/templates?company=${company.id}`)).items, []);
});

test('a template with 201 tasks returns 400', async () => {
  const { manager, company } = await createScheduledChecklist(server);

  await assert.rejects(createTemplate(manager, company.id, { tasks: Array(201).fill(CHECK_TASK) }), /returned 400/);
});

test('POST /runs rejects a role that is not among the unscheduledRoles', async () => {
  const { manager, staff, company, store } = await createScheduledChecklist(server);
  const audit = await createTemplate(manager, company.id, { allowUnscheduled: true, unscheduledRoles: ['manager'] });
  const fields = { templateId: audit.id, templateVersion: 1, storeId: store.id, date: '2026-03-02' };

  await manager.post('/runs', { id: crypto.randomUUID(), ...fields });

  await assert.rejects(staff.post('/runs', { id: crypto.randomUUID(), ...fields }), /409.*unscheduled_not_allowed/);
});

test('staff do not receive a template that only other roles can start', async () => {
  const { manager, staff, company } = await createScheduledChecklist(server);

  const audit = await createTemplate(manager, company.id, { allowUnscheduled: true, unscheduledRoles: ['auditor'] });

  assert.equal((await downloadReplica(staff)).get('template', audit.id), undefined);
});
