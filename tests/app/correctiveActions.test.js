import { getActionStatus } from '@prumo/domain/correctiveActions';
import { waitFor } from '@testing-library/react-native';
import { saveEquipment } from '../../src/state/checklists/equipmentThunks';
import { assignAction, reportActionDone } from '../../src/state/correctiveActions/thunks';
import { resolveAlert } from '../../src/state/monitoring/alertThunks';
import { selectRecords } from '../../src/state/records/selectors';
import { createScheduledChecklist } from '../support/checklists';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';

const server = setUpServer();

async function setUpAlert() {
  const checklist = await createScheduledChecklist(server);
  const { staff, manager, runId, buildFirstAnswer } = checklist;
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });
  const device = await createDevice(server);
  const assignment = { assigneeId: staff.user.id, assigneeName: staff.user.name, dueDate: '2026-03-05' };
  return { ...checklist, device, assignment, session: await device.signIn(manager) };
}

const getFirstRecord = ({ reduxStore }, type) => selectRecords(reduxStore.getState(), type)[0];

function changeAction(session, createThunk, fields) {
  return session.reduxStore.dispatch(createThunk(getFirstRecord(session, 'correctiveAction'), fields));
}

/** Dispatches `thunk` at 08:40 without a connection, which returns at 11:50. */
async function dispatchOffline({ device, session }, thunk) {
  const { clock, connectivity } = device.adapters;
  connectivity.setOnline(false);
  clock.setTime('2026-03-02T08:40:30-03:00');
  await session.reduxStore.dispatch(thunk);

  await server.setTime('2026-03-02T11:50:00-03:00');
  clock.setTime('2026-03-02T11:50:00-03:00');
  connectivity.setOnline(true);
  await waitUntilSynced(session);
}

test('an alert resolved offline at 08:40 and sent at 11:50 shows 08:40 to the owner', async () => {
  const { owner, device, session } = await setUpAlert();

  await dispatchOffline({ device, session }, resolveAlert(getFirstRecord(session, 'alert'), 'Porta fechada'));

  expect((await owner.get('/alerts?status=resolved')).items[0].resolvedAt).toMatch(/^2026-03-02T11:40/);
});

test('equipment added offline at 08:40 and sent at 11:50 shows 08:40 in the audit log', async () => {
  const { owner, company, store, device, session } = await setUpAlert();
  const fields = { storeId: store.id, kind: 'fridge', name: 'Geladeira reserva', min: 0, max: 4, isInService: true };

  await dispatchOffline({ device, session }, saveEquipment(null, fields));

  expect((await owner.get(`/audit-events?company=${company.id}`)).items[0].actedAt).toMatch(/^2026-03-02T11:40/);
});

test("a manager's two offline assignments do not conflict with each other", async () => {
  const { manager, device, session, assignment } = await setUpAlert();
  device.adapters.connectivity.setOnline(false);
  await changeAction(session, assignAction, assignment);
  await changeAction(session, assignAction, { ...assignment, dueDate: '2026-03-09' });

  device.adapters.connectivity.setOnline(true);
  await waitUntilSynced(session);

  expect((await manager.get('/corrective-actions')).items[0].dueDate).toBe('2026-03-09');
});

test('on a shared device without a connection, the cook reports on an action that the manager has just assigned', async () => {
  const { manager, staff, device, session, assignment } = await setUpAlert();
  const staffSession = await device.signIn(staff);
  device.adapters.connectivity.setOnline(false);
  await changeAction(session, assignAction, assignment);
  await waitFor(() => expect(getFirstRecord(staffSession, 'correctiveAction')).toBeDefined());
  await changeAction(staffSession, reportActionDone, { note: 'Porta fechada', photoKey: null });

  device.adapters.connectivity.setOnline(true);
  await waitUntilSynced(staffSession);

  expect(getActionStatus((await manager.get('/corrective-actions')).items[0])).toBe('reported_done');
});
