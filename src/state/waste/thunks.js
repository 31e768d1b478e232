import { KITCHEN_ROLES } from '@prumo/domain/access';
import { fetchRecords } from '../lists/thunks';
import { selectUnsentProductIds } from '../products/selectors';
import defineOperation from '../queue/defineOperation';
import { enqueueOperations } from '../queue/thunks';
import { getWasteEntriesSource } from './sources';

const sharedFields = {
  describeOperation: ({ storeId, productName }) => ({ labelKey: 'uploads.waste', name: productName, storeId }),
  isVisibleTo: (payload, member) => KITCHEN_ROLES.includes(member.role),
  isEvidence: true,
};

export const buildCreateWasteOperation = defineOperation({
  ...sharedFields,
  type: 'wasteEntry/create',
  listDependencyIds: ({ dependencyIds }) => dependencyIds,
  applyOperation(records, { payload: { dependencyIds, ...fields }, createdAt, userName }) {
    records.insert('wasteEntry', { ...fields, recordedAt: createdAt, byUserName: userName });
  },
  buildRequests: ({ payload: { dependencyIds, ...fields }, createdAt }) => [
    { method: 'POST', path: '/waste', body: { ...fields, recordedAt: createdAt, unlinksUnknownProducts: true } },
  ],
});

export const buildDeleteWasteOperation = defineOperation({
  ...sharedFields,
  type: 'wasteEntry/delete',
  isAlreadyApplied: (payload, error) => error.code === 'not_found',
  applyOperation: (records, { payload }) => records.delete('wasteEntry', payload.id),
  buildRequests: ({ payload }) => [{ method: 'DELETE', path: `/waste/${payload.id}` }],
});

/** Records discarded food that has no label. */
export function recordWaste(storeId, fields) {
  return (dispatch, getState, { adapters }) => {
    const dependencyIds = selectUnsentProductIds(getState(), [fields]);
    const payload = { ...fields, id: adapters.crypto.createUuid(), storeId, dependencyIds };
    return dispatch(enqueueOperations([buildCreateWasteOperation(payload)]));
  };
}

export function deleteWasteEntry({ id, storeId, productName }) {
  return enqueueOperations([buildDeleteWasteOperation({ id, storeId, productName })]);
}

export function fetchWasteEntries(filter) {
  return async (dispatch, getState, { api }) => (await fetchRecords(api, getWasteEntriesSource(filter))).records;
}
