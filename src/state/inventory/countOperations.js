// Each operation of a count is its own subject and names the earlier ones that it waits for, so quantities upload in
// batches, and a submission also waits for the quantities of the device's other accounts.
import { KITCHEN_ROLES } from '@prumo/domain/access';
import { deriveLineId, getCountKey } from '@prumo/domain/inventory';
import defineOperation from '../queue/defineOperation';
import { getEditBase } from '../queue/defineRecordOperations';
import { selectAppliedOperations } from '../queue/selectors';
import { enqueueOperations } from '../queue/thunks';
import { selectCount, selectCountLines, selectListOfCount, selectShoppingLines } from './selectors';

const listIds = (records) => records.map(({ id }) => id);

function defineCountOperation({ labelKey = 'uploads.inventoryCount', path, buildBody, ...fields }) {
  return defineOperation({
    describeOperation: (payload) => ({
      labelKey,
      name: payload.weekLabel,
      storeId: payload.storeId,
      groupId: getCountKey(payload),
    }),
    listDependencyIds: ({ dependencyIds }) => dependencyIds,
    isVisibleTo: (payload, member) => KITCHEN_ROLES.includes(member.role),
    isEvidence: true,
    buildRequests(operation, batch) {
      const { storeId, weekStart } = operation.payload;
      return [{ method: 'POST', path, body: { storeId, weekStart, ...buildBody(operation, batch) } }];
    },
    ...fields,
  });
}

function ensureCount(records, { storeId, weekStart }) {
  const id = getCountKey({ storeId, weekStart });
  records.insert('inventoryCount', { id, storeId, weekStart, status: 'draft', version: 1 });
  return records.get('inventoryCount', id);
}

export const buildAddLinesOperation = defineCountOperation({
  type: 'inventoryCount/addLines',
  path: '/inventory-counts/lines',
  getBatchKey: getCountKey,
  buildBody: (operation, batch) => ({ lines: batch.flatMap(({ payload }) => payload.lines) }),
  defersSync: true,
  isAppliedWhenResent: true,
  applyOperation(records, { payload, userId, userName }) {
    const count = ensureCount(records, payload);
    const fields = {
      countKey: count.id,
      countedBy: userId,
      countedByName: userName,
      isLate: count.status === 'submitted',
    };
    for (const line of payload.lines) records.insert('countLine', { ...line, ...fields });
  },
});

export const buildSubmitOperation = defineCountOperation({
  type: 'inventoryCount/submit',
  path: '/inventory-counts/submit',
  buildBody: ({ id, createdAt, payload }) => ({
    writeId: id,
    submittedAt: createdAt,
    baseVersion: payload.baseVersion,
  }),
  // The quantities were sent before, and the count shows those that came after the colleague's submission.
  isAlreadyApplied: (payload, error) => error.code === 'count_already_submitted',
  applyOperation(records, { payload, createdAt, userName }) {
    const count = ensureCount(records, payload);
    if (count.status === 'submitted') return;
    records.update('inventoryCount', count.id, {
      status: 'submitted',
      submittedAt: createdAt,
      submittedByName: userName,
    });
  },
});

export const buildReopenOperation = defineCountOperation({
  type: 'inventoryCount/reopen',
  labelKey: 'uploads.countReopening',
  path: '/inventory-counts/reopen',
  buildBody: ({ id, payload }) => ({ writeId: id, baseVersion: payload.baseVersion }),
  applyOperation(records, { payload }) {
    const { baseVersion, lateLineIds, openLineIds, emptiedListIds } = payload;
    const count = records.get('inventoryCount', getCountKey(payload));
    if (count?.version !== baseVersion) return;
    records.update('inventoryCount', count.id, { status: 'draft', version: baseVersion + 1 });
    for (const id of lateLineIds) records.update('countLine', id, { isLate: false });
    for (const id of openLineIds) records.delete('shoppingLine', id);
    for (const id of emptiedListIds) records.delete('shoppingList', id);
  },
});

const hasType = (operation, buildOperation) => operation.definition === buildOperation.definition;
const listSubjectIds = (operations) => operations.map(({ subjectId }) => subjectId);

function selectCountOperations(state, week) {
  const countKey = getCountKey(week);
  return selectAppliedOperations(state).filter(({ summary }) => summary.groupId === countKey);
}

/** Tells whether the store has a submission whose shopping list has not been downloaded yet. */
export function selectHasPendingSubmission(state, storeId) {
  return selectAppliedOperations(state).some(
    (operation) => hasType(operation, buildSubmitOperation) && operation.payload.storeId === storeId,
  );
}

/** Queues `quantities`, each `{productId, qty, unit, countedAt}`. `options` are those of `enqueueOperations`. */
export function addCountLines({ storeId, weekStart, weekLabel }, quantities, options) {
  return (dispatch, getState, { adapters }) => {
    const id = adapters.crypto.createUuid();
    const lines = quantities.map((quantity) => ({ ...quantity, id: deriveLineId(id, quantity.productId) }));
    const statusOperations = selectCountOperations(getState(), { storeId, weekStart }).filter(
      (operation) => !hasType(operation, buildAddLinesOperation),
    );
    const dependencyIds = [...listSubjectIds(statusOperations), ...lines.map(({ productId }) => productId)];
    const operation = buildAddLinesOperation({ id, storeId, weekStart, weekLabel, lines, dependencyIds });
    return dispatch(enqueueOperations([operation], options));
  };
}

export function submitCount({ storeId, weekStart, weekLabel }) {
  return (dispatch, getState, { adapters }) => {
    const dependencyIds = listSubjectIds(selectCountOperations(getState(), { storeId, weekStart }));
    const { baseVersion } = getEditBase(selectCount(getState(), getCountKey({ storeId, weekStart })));
    const payload = { id: adapters.crypto.createUuid(), storeId, weekStart, weekLabel, baseVersion, dependencyIds };
    return dispatch(enqueueOperations([buildSubmitOperation(payload)]));
  };
}

/** Queues reopening `count`. Its shopping list keeps only the lines that are ordered. */
export function reopenCount(count, weekLabel) {
  return (dispatch, getState, { adapters }) => {
    const list = selectListOfCount(getState(), count);
    const shoppingListIds = list ? [list.id] : [];
    const shoppingLines = list ? selectShoppingLines(getState(), list.id) : [];
    const operation = buildReopenOperation({
      id: adapters.crypto.createUuid(),
      storeId: count.storeId,
      weekStart: count.weekStart,
      weekLabel,
      baseVersion: count.version,
      lateLineIds: listIds(selectCountLines(getState(), count.id).filter((line) => line.isLate)),
      openLineIds: listIds(shoppingLines.filter((line) => !line.isOrdered)),
      emptiedListIds: shoppingLines.some((line) => line.isOrdered) ? [] : shoppingListIds,
      dependencyIds: [...listSubjectIds(selectCountOperations(getState(), count)), ...shoppingListIds],
    });
    return dispatch(enqueueOperations([operation]));
  };
}
