import { selectAreRecordsLoaded, selectRecord, selectRecordsWhere } from '../records/selectors';
import { saveLocalRecord } from '../records/thunks';

/** A step is done once the company, or for `storeId` the store, has `minCount` records of `recordType`. */
const SETUP_STEPS = [
  { name: 'stores', recordType: 'store', minCount: 2 },
  { name: 'members', recordType: 'member', minCount: 2 },
  { name: 'routines', recordType: 'schedule', minCount: 1 },
  { name: 'products', recordType: 'product', minCount: 1 },
  { name: 'printers', recordType: 'printer', minCount: 1, fieldName: 'storeId' },
];

const getDismissalId = (companyId, stepName) => `dismissedSetupStep:${companyId}:${stepName}`;

/** Lists the names of the set-up steps that remain for the owner of `store`. Other roles have none. */
export function selectRemainingSetupSteps(state, { id: storeId, companyId, role }) {
  if (role !== 'owner' || !selectAreRecordsLoaded(state)) return [];
  const scope = { companyId, storeId };
  const isDone = ({ recordType, minCount, fieldName = 'companyId' }) =>
    selectRecordsWhere(state, recordType, fieldName, scope[fieldName]).length >= minCount;
  const isDismissed = ({ name }) => selectRecord(state, 'setting', getDismissalId(companyId, name)) !== null;
  return SETUP_STEPS.filter((step) => !isDone(step) && !isDismissed(step)).map(({ name }) => name);
}

export function dismissSetupStep(companyId, stepName) {
  return saveLocalRecord('setting', { id: getDismissalId(companyId, stepName), value: true });
}
