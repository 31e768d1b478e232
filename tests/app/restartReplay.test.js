// A restart makes a device send its latest evidence again, although the database has it.
import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { buildAnswer } from '../../dev/demo/checklists';
import { listOpenActions } from '../../dev/demo/correctiveActions';
import { createProduct } from '../../dev/demo/inventory';
import { createLabel, createLabelOutcome } from '../../dev/demo/labels';
import { closeRun, excuseRun, extendRun, reassignRun } from '../../src/state/checklists/runActions';
import { dismissExtraAnswerNotice, finishRun } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { assignAction, closeAction, commentOnAction } from '../../src/state/correctiveActions/thunks';
import { addCountLines, reopenCount, submitCount } from '../../src/state/inventory/countOperations';
import { markContainers, undoLabelOutcome } from '../../src/state/labels/labelThunks';
import { resolveAlert } from '../../src/state/monitoring/alertThunks';
import { selectUnsentOperations } from '../../src/state/queue/selectors';
import { selectRecords } from '../../src/state/records/selectors';
import { loadRemainingRecords } from '../../src/state/records/thunks';
import { deleteWasteEntry, recordWaste } from '../../src/state/waste/thunks';
import { createScheduledChecklist } from '../support/checklists';
import { TEST_START_TIME } from '../support/team';
import answerTasks from './support/answerTasks';
import { createDevice } from './support/device';
import { runDatabaseCommand, startAndSync } from './support/restores';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';

const server = setUpServer();

async function setUpManager() {
  const checklist = await createScheduledChecklist(server);
  const { owner, manager, staff, store, runId, template } = checklist;
  await server.runJobs();
  const device = await createDevice(server);
  const session = await device.signIn(manager);
  const { dispatch, getState } = session.reduxStore;
  await dispatch(loadRemainingRecords());
  const week = { storeId: store.id, weekStart: '2026-03-02' };

  async function sendReading(value) {
    const answer = buildAnswer(template.tasks[0], TEST_START_TIME, { value });
    await staff.post(`/runs/${runId}/answers`, { answers: [answer] });
    return answer;
  }

  return {
    ...checklist,
    device,
    session,
    week,
    sendReading,
    sync: () => waitUntilSynced(session),
    getRun: () => selectRun(getState(), runId),
    getRecord: (type) => selectRecords(getState(), type)[0],
    changeCount: (action) => owner.post(`/inventory-counts/${action}`, { ...week, baseVersion: 1 }),
    async upload(thunk) {
      const result = await dispatch(thunk);
      await waitUntilSynced(session);
      return result;
    },
    async openAction() {
      await sendReading(9);
      await waitUntilSynced(session);
      return (await listOpenActions(manager, store))[0];
    },
  };
}

/** Restarts the database, and returns the session, whose writes are delayed until `resumeWrites()`. */
async function restartDatabase({ device, manager }) {
  await runDatabaseCommand(server, 'simulateRestart', device);
  let resumeWrites;
  const resumption = new Promise((resolve) => (resumeWrites = resolve));
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    init.method === 'GET' ? sendRequest() : resumption.then(() => sendRequest()),
  );
  const session = await startAndSync(device, manager);
  await session.reduxStore.dispatch(loadRemainingRecords());
  return { session, resumeWrites };
}

function listShownRecords({ reduxStore }) {
  const state = reduxStore.getState();
  const types = [...Object.keys(state.records.server), 'wasteEntry', 'extraAnswerNotice'];
  return Object.fromEntries(
    types.flatMap((type) => selectRecords(state, type).map((record) => [`${type}/${record.id}`, record])),
  );
}

/** Reads the rows, other than those that reads change too, as one text per table. */
function readTables() {
  return server.queryDatabase(`
    SELECT tablename, query_to_xml(format('SELECT t::text FROM %I t ORDER BY 1', tablename), false, true, '')::text AS rows
    FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('sessions', 'devices') ORDER BY 1`);
}

const assignTo = (person) => ({ assigneeId: person.user.id, assigneeName: person.user.name, dueDate: '2026-03-04' });

// In each, the manager's device uploads writes, and then the record changes.
const HISTORIES = {
  async 'an excuse of a run that was then finished'({ staff, runId, upload, getRun, sendReading }) {
    await upload(excuseRun(getRun(), 'Sem energia'));
    await sendReading(3);
    await staff.post(`/runs/${runId}/finish`, { finishId: randomUUID(), finishedAt: TEST_START_TIME });
  },
  async 'an extension that was then extended'({ owner, runId, upload, getRun }) {
    await upload(extendRun(getRun(), '2026-03-02T14:00:00.000Z'));
    await owner.post(`/runs/${runId}/extend`, { dueAt: '2026-03-02T15:00:00.000Z' });
  },
  async 'a reassignment that was then changed'({ owner, manager, staff, runId, upload, getRun }) {
    await upload(reassignRun(getRun(), manager.user.id));
    await owner.post(`/runs/${runId}/reassign`, { assigneeId: staff.user.id });
  },
  async 'the closing of a run'({ upload, getRun, sendReading, sync }) {
    await sendReading(3);
    await sync();
    await upload(closeRun(getRun()));
  },
  async 'an answer to a run that was then excused'({ owner, runId, session, sync }) {
    await answerTasks(session, runId, 1);
    await sync();
    await owner.post(`/runs/${runId}/excuse`, { reason: 'Sem energia' });
  },
  async "a finish after a colleague's, whose notice was dismissed"(context) {
    const { device, staff, runId, session, upload, getRun, sendReading, sync } = context;
    device.adapters.connectivity.setOnline(false);
    await answerTasks(session, runId, 1);
    await session.reduxStore.dispatch(finishRun(getRun()));
    await sendReading(3);
    await staff.post(`/runs/${runId}/finish`, { finishId: randomUUID(), finishedAt: TEST_START_TIME });
    device.adapters.connectivity.setOnline(true);
    await sync();
    await upload(dismissExtraAnswerNotice(runId));
  },
  async "an action's assignment and comment, after which it was reassigned"({ owner, staff, upload, openAction }) {
    const action = await openAction();
    await upload(assignAction(action, assignTo(staff)));
    await upload(commentOnAction(action, { note: 'Técnico chamado' }));
    await owner.put(`/corrective-actions/${action.id}`, assignTo(owner));
  },
  async "an action's closing, after which an alert opened another"({ upload, openAction, sendReading }) {
    await upload(closeAction(await openAction(), { note: 'Termostato trocado' }));
    await sendReading(10);
  },
  async "a closing that became a comment, since a colleague's had moved its alert to a new action"(context) {
    const { owner, upload, openAction } = context;
    const { id, lastAlertId } = await openAction();
    const action = await openAction();
    await owner.post(`/corrective-actions/${id}/close`, { note: 'Porta fechada', lastAlertId });
    await upload(closeAction(action, { note: 'Termostato trocado' }));
  },
  async 'a resolution, after which an alert opened another action'({ upload, openAction, getRecord, sendReading }) {
    await openAction();
    await upload(resolveAlert(getRecord('alert'), 'Porta fechada'));
    await sendReading(10);
  },
  async 'waste that was then removed'({ owner, store, upload, getRecord }) {
    await upload(recordWaste(store.id, { productName: 'Alface', reason: 'spoiled' }));
    await owner.delete(`/waste/${getRecord('wasteEntry').id}`);
  },
  async 'waste and its removal'({ store, upload, getRecord }) {
    await upload(recordWaste(store.id, { productName: 'Alface', reason: 'spoiled' }));
    await upload(deleteWasteEntry(getRecord('wasteEntry')));
  },
  async 'a count that was then reopened'({ manager, company, week, upload, changeCount }) {
    const { id: productId } = await createProduct(manager, company);
    await upload(addCountLines(week, [{ productId, qty: 4, unit: 'kg', countedAt: TEST_START_TIME }]));
    await upload(submitCount(week));
    await changeCount('reopen');
  },
  async "a submission after a colleague's, of a count that was then reopened"({ week, upload, changeCount }) {
    await changeCount('submit');
    await upload(submitCount(week));
    await changeCount('reopen');
  },
  async 'the reopening of a count that was then submitted'({ owner, week, upload, getRecord, changeCount, sync }) {
    await changeCount('submit');
    await sync();
    await upload(reopenCount(getRecord('inventoryCount')));
    await owner.post('/inventory-counts/submit', { ...week, baseVersion: 2 });
  },
  async 'a discard that was then undone'({ owner, store, upload, sync }) {
    const label = await createLabel(owner, store);
    await sync();
    const [outcomeId] = await upload(markContainers([{ label, copyNumber: 1, reason: 'spoiled' }], 'discarded'));
    await owner.post(`/labels/${label.id}/outcomes/${outcomeId}/undo`, {});
  },
  async "a mark after a colleague's, which was then undone"({ owner, store, upload }) {
    const label = await createLabel(owner, store);
    const id = randomUUID();
    await createLabelOutcome(owner, label, { id, copyNumber: 1 });
    await upload(markContainers([{ label, copyNumber: 1 }], 'used'));
    await owner.post(`/labels/${label.id}/outcomes/${id}/undo`, {});
  },
  async 'an undo, after which the container was marked again'({ owner, store, upload, sync }) {
    const label = await createLabel(owner, store);
    await sync();
    const [outcomeId] = await upload(markContainers([{ label, copyNumber: 1 }], 'used'));
    await upload(undoLabelOutcome(label, outcomeId));
    await createLabelOutcome(owner, label, { copyNumber: 1 });
  },
};

test.each(Object.keys(HISTORIES))('the replay of %s changes nothing', async (name) => {
  const context = await setUpManager();
  await HISTORIES[name](context);
  await context.sync();
  const [expectedRecords, expectedTables] = [listShownRecords(context.session), await readTables()];

  const { session, resumeWrites } = await restartDatabase(context);
  const queuedCount = selectUnsentOperations(session.reduxStore.getState()).length;
  const recordsWhileQueued = listShownRecords(session);
  resumeWrites();
  await waitUntilSynced(session);

  expect(queuedCount).toBeGreaterThan(0);
  expect(recordsWhileQueued).toEqual(expectedRecords);
  expect(listShownRecords(session)).toEqual(expectedRecords);
  expect(await readTables()).toEqual(expectedTables);
});

test('the replay of an assignment does not discard a later one that was rejected', async () => {
  const context = await setUpManager();
  const { owner, manager, staff, upload, openAction, getRecord } = context;
  await upload(assignAction(await openAction(), assignTo(staff)));
  const action = getRecord('correctiveAction');
  await owner.put(`/corrective-actions/${action.id}`, assignTo(owner));
  await context.session.reduxStore.dispatch(assignAction(action, assignTo(manager)));
  await waitForRejections(context.session, ['stale_edit']);

  const { session, resumeWrites } = await restartDatabase(context);
  resumeWrites();

  const listErrorCodes = () => selectUnsentOperations(session.reduxStore.getState()).map(({ error }) => error?.code);
  await waitFor(() => expect(listErrorCodes()).toEqual(['stale_edit']));
});
