import { KITCHEN_ROLES } from '@prumo/domain/access';
import { addOutcome, undoOutcome } from '@prumo/domain/labels';
import defineOperation from '../queue/defineOperation';

/** The payload of each of these has the label's `labelId`, `storeId` and `productName`. */
function defineLabelOperation(fields) {
  return defineOperation({
    describeOperation: ({ labelId, storeId, productName }) => ({
      labelKey: 'uploads.label',
      name: productName,
      storeId,
      groupId: labelId,
    }),
    listDependencyIds: ({ labelId, dependencyIds = [] }) => [labelId, ...dependencyIds],
    getBatchKey: ({ storeId }) => storeId,
    isVisibleTo: (payload, member) => KITCHEN_ROLES.includes(member.role),
    isEvidence: true,
    ...fields,
  });
}

export const getUndoSubjectId = (outcomeId) => `${outcomeId}/undo`;

/** The payload's `fields` are the label as the API takes it. */
export const buildLabelOperation = defineLabelOperation({
  type: 'label/create',
  getSubjectId: ({ labelId }) => labelId,
  listDependencyIds: ({ dependencyIds }) => dependencyIds,
  // The label is on food whatever the server answers.
  isAppliedWhenFailed: () => true,
  isAppliedWhenResent: true,

  applyOperation(records, { payload: { storeId, fields }, userId, userName }) {
    const { id, copyCount, preparedAt, sourceLabelId, sourceCopyNumber } = fields;
    const counts = { printedCount: 0, usedCount: 0, discardedCount: 0 };
    records.insert('label', { ...fields, ...counts, storeId, byUserId: userId, preparerName: userName, outcomes: [] });
    if (fields.printed) records.update('label', id, { printedCount: copyCount });

    const source = records.get('label', sourceLabelId);
    const outcome = { id, outcome: 'relabelled', copyNumber: sourceCopyNumber, recordedAt: preparedAt };
    if (source) records.put('label', addOutcome(source, { ...outcome, byUserName: userName }));
  },

  buildRequests({ payload: { storeId } }, batch) {
    const labels = batch.map(({ payload }) => payload.fields);
    return [{ method: 'POST', path: '/labels/batch', body: { storeId, labels, unlinksUnknownProducts: true } }];
  },
});

export const buildPrintedOperation = defineLabelOperation({
  type: 'label/markPrinted',
  getSubjectId: ({ labelId }) => `${labelId}/printed`,
  isAppliedWhenResent: true,
  applyOperation(records, { payload: { labelId, printedCount } }) {
    if (records.get('label', labelId)?.printedCount < printedCount) records.update('label', labelId, { printedCount });
  },
  buildRequests({ payload: { storeId } }, batch) {
    const labels = batch.map(({ payload }) => ({ id: payload.labelId, printedCount: payload.printedCount }));
    return [{ method: 'POST', path: '/labels/printed', body: { storeId, labels } }];
  },
});

/** The payload's `fields` are the outcome as the API takes it. `fetchedLabel` is a label outside the working set. */
export const buildOutcomeOperation = defineLabelOperation({
  type: 'label/addOutcome',
  getSubjectId: ({ fields }) => fields.id,
  applyOperation(records, { payload: { labelId, fields, fetchedLabel }, createdAt, userName }) {
    const label = records.get('label', labelId) ?? fetchedLabel;
    if (label) records.put('label', addOutcome(label, { recordedAt: createdAt, ...fields, byUserName: userName }));
  },
  buildRequests({ payload: { storeId } }, batch) {
    const outcomes = batch.map(({ payload, createdAt }) => ({
      recordedAt: createdAt,
      ...payload.fields,
      labelId: payload.labelId,
    }));
    return [{ method: 'POST', path: '/labels/outcomes', body: { storeId, outcomes } }];
  },
});

export const buildUndoOperation = defineLabelOperation({
  type: 'label/undoOutcome',
  getSubjectId: ({ outcomeId }) => getUndoSubjectId(outcomeId),
  getBatchKey: () => null,
  applyOperation(records, { payload: { labelId, outcomeId }, createdAt }) {
    const label = records.get('label', labelId);
    if (label) records.put('label', undoOutcome(label, outcomeId, createdAt));
  },
  buildRequests: ({ payload: { labelId, outcomeId }, createdAt }) => [
    { method: 'POST', path: `/labels/${labelId}/outcomes/${outcomeId}/undo`, body: { undoneAt: createdAt } },
  ],
});
