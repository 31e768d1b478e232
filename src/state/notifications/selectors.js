import { selectDelayedRuns, selectRunPlan } from '../checklists/selectors';
import { selectAreRecordsLoaded, selectRecords, selectRecordsWhere } from '../records/selectors';
import { selectStores, selectUser } from '../scope/selectors';

const INPUT_RECORD_TYPES = [
  'run',
  'excludedRun',
  'schedule',
  'template',
  'correctiveAction',
  'financeEntry',
  'label',
  'notification',
  'readReminder',
  'notificationPreference',
];

/** Selects the values whose change can change `selectAccount`. The array is new on each call; compare it shallowly. */
export function selectAccountInputs(state) {
  const recordLists = INPUT_RECORD_TYPES.map((type) => selectRecords(state, type));
  return [selectAreRecordsLoaded(state), selectStores(state), ...recordLists, ...selectDelayedRuns(state)];
}

/** Selects the domain's `account`, or null until its records have been read. It is new on each call. */
export function selectAccount(state) {
  if (!selectAreRecordsLoaded(state)) return null;
  return {
    userId: selectUser(state)?.id,
    stores: selectStores(state),
    storeData: selectStores(state).map((store) => ({
      store,
      runs: selectRecordsWhere(state, 'run', 'storeId', store.id),
      delayedRuns: selectDelayedRuns(state).filter((run) => run.storeId === store.id),
      plan: selectRunPlan(state, store.id),
      actions: selectRecordsWhere(state, 'correctiveAction', 'storeId', store.id),
      entries: selectRecordsWhere(state, 'financeEntry', 'storeId', store.id),
      labels: selectRecordsWhere(state, 'label', 'storeId', store.id),
    })),
    serverNotifications: selectRecords(state, 'notification'),
    readReminders: selectRecords(state, 'readReminder'),
    preferences: selectRecords(state, 'notificationPreference'),
  };
}
