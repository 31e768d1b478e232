import { accountUnlocked } from '../../../src/state/device/slice';
import { selectOperations } from '../../../src/state/queue/selectors';
import { selectRecords } from '../../../src/state/records/selectors';
import { loadRemainingRecords } from '../../../src/state/records/thunks';
import { selectStores } from '../../../src/state/scope/selectors';
import { getSession } from './createWorld';
import { expectOperationsToBeIdempotent } from './invariants';

/**
 * Lets `account` run `command` in one of `world.stores`, adds the write to `world.writes` and returns its operations.
 * A command is `{type, roles, run(context)}`. `run` dispatches the thunk with which a screen queues an operation of
 * `type`, or nothing if it cannot. It returns
 *   {storedSql, values}   a query with exactly one row once the server has stored the write, or
 *   {previousMarker}      for a save that puts `marker` in a text field, the text that the form showed there, or
 *   nothing               where a later write can legitimately replace the result.
 */
export default async function runCommand(world, account, command) {
  const { random, writes } = world;
  const { device, person, openedRecords } = account;
  (await device.startRuntime()).deviceStore.dispatch(accountUnlocked(person.user.id));
  const { dispatch, getState, subscribe } = (await getSession(account)).reduxStore;
  await dispatch(loadRemainingRecords());
  const isEligible = ({ id, role }) => command.roles.includes(role) && world.stores.some((store) => store.id === id);
  const store = random.drawItem(selectStores(getState()).filter(isEligible));
  if (!store) return [];

  /** Returns one of `records`, at times as an earlier command saw it, like a form that was left open. */
  function openRecord(records) {
    const record = random.drawItem(records);
    if (record && (!openedRecords.has(record.id) || random.drawChance(70))) openedRecords.set(record.id, record);
    return record && openedRecords.get(record.id);
  }

  const initialState = getState();
  const knownIds = new Set(selectOperations(initialState).map(({ id }) => id));
  const operationsById = new Map();
  const unsubscribe = subscribe(() => {
    for (const operation of selectOperations(getState())) {
      if (!knownIds.has(operation.id) && operation.userId === person.user.id)
        operationsById.set(operation.id, operation);
    }
  });
  const marker = `Texto ${writes.length}`;
  const expectation = await command.run({
    ...random,
    dispatch,
    getState,
    store,
    marker,
    openRecord,
    adapters: device.adapters,
    createId: device.adapters.crypto.createUuid,
    listRecords: (type) => selectRecords(getState(), type).filter(({ storeId }) => !storeId || storeId === store.id),
  });
  unsubscribe();
  const operations = [...operationsById.values()];
  expectOperationsToBeIdempotent(initialState, operations);
  if (operations.length > 0) writes.push({ ...expectation, marker, operations });
  return operations;
}
