// While a record has unsent saves, it carries `pendingEdit: {isNew, writeIds, changedNames}` and keeps the `version`
// that the first of them was based on. A later save inherits both, so the server accepts it after this user's own edits
// and rejects it after a colleague's, whichever of the earlier saves were sent, rejected or discarded.
import { pickFields } from '@prumo/domain/collections';
import isDeepEqual from 'fast-deep-equal';
import defineOperation from './defineOperation';
import { enqueueOperations } from './thunks';

const FIRST_VERSION = 1;
const NO_PENDING_EDIT = { isNew: false, writeIds: [], changedNames: [] };

/** Returns the base of an edit of `record`, in the fields that the API takes. */
export function getEditBase(record) {
  return { baseVersion: record?.version ?? FIRST_VERSION, baseWriteIds: record?.pendingEdit?.writeIds ?? [] };
}

function buildSavePayload(previousRecord, fields) {
  const pendingEdit = previousRecord?.pendingEdit ?? NO_PENDING_EDIT;
  const isChanged = (name) =>
    pendingEdit.changedNames.includes(name) || !isDeepEqual(fields[name], previousRecord?.[name]);
  return {
    ...getEditBase(previousRecord),
    isNew: !previousRecord || pendingEdit.isNew,
    fields,
    changedNames: Object.keys(fields).filter((name) => fields[name] !== undefined && isChanged(name)),
  };
}

/** Returns the colleague's version of the record once it has been downloaded, if `operation` failed because of it. */
export function findConflictingRecord(recordType, { payload, error }, getRecord) {
  const record = getRecord(recordType, payload.id);
  return error.code === 'stale_edit' && record?.version >= error.details.version ? record : null;
}

function defineSave({ recordType, collectionPath, getRecordPath, describeFields, applySideEffects }, sharedFields) {
  return defineOperation({
    ...sharedFields,
    type: `${recordType}/save`,

    applyOperation(records, { id: writeId, status, payload }) {
      const { id, isNew, fields, localFields, changedNames, baseVersion, baseWriteIds } = payload;
      const record = records.get(recordType, id);
      if (status === 'failed' && record) return;
      const pendingEdit = { isNew, changedNames, writeIds: [...baseWriteIds, writeId] };
      records.put(recordType, { ...record, ...fields, ...localFields, id, version: baseVersion, pendingEdit });
      applySideEffects?.(records, record, payload);
    },

    // An edit of an unsent record repeats its creation, in case the server rejected the first values.
    buildRequests({ id: writeId, payload }) {
      const { id, isNew, fields, baseVersion, baseWriteIds } = payload;
      const create = { method: 'POST', path: collectionPath, body: { ...fields, id } };
      const body = { ...fields, writeId, baseVersion, baseWriteIds };
      const edit = { method: 'PUT', path: getRecordPath(payload), body };
      if (!isNew) return [edit];
      return baseWriteIds.length > 0 ? [create, edit] : [create];
    },

    // A rejected new record stays on screen, so that the user can open and correct it.
    isAppliedWhenFailed: ({ isNew }) => isNew,
    supersedesOperation: ({ baseWriteIds, changedNames }, failedOperation) =>
      baseWriteIds.includes(failedOperation.id) ||
      Boolean(failedOperation.payload.changedNames?.every((name) => changedNames.includes(name))),

    describeConflict(operation, context) {
      const storedRecord = findConflictingRecord(recordType, operation, context.getRecord);
      if (!storedRecord) return null;

      const { payload } = operation;
      const ownRecord = { ...storedRecord, ...pickFields(payload.fields, payload.changedNames) };
      const storedTexts = describeFields(storedRecord, context);
      const rows = Object.entries(describeFields(ownRecord, context))
        .map(([label, ownText]) => ({ label, ownText, storedText: storedTexts[label] }))
        .filter(({ ownText, storedText }) => ownText !== storedText);
      const fields = pickFields({ ...payload.fields, ...ownRecord }, Object.keys(payload.fields));
      return { rows, payload: { ...payload, ...getEditBase(storedRecord), isNew: false, fields } };
    },
  });
}

function defineDelete({ recordType, getRecordPath }, sharedFields) {
  return defineOperation({
    ...sharedFields,
    type: `${recordType}/delete`,
    applyOperation: (records, { payload }) => records.delete(recordType, payload.id),
    buildRequests: ({ payload }) => [
      { method: 'DELETE', path: getRecordPath(payload), body: pickFields(payload, ['baseVersion', 'baseWriteIds']) },
    ],
    supersedesOperation: () => true,
    isAlreadyApplied: (payload, error) => error.code === 'not_found',
    describeConflict(operation, { getRecord }) {
      const storedRecord = findConflictingRecord(recordType, operation, getRecord);
      return storedRecord && { rows: [], payload: { ...operation.payload, ...getEditBase(storedRecord) } };
    },
  });
}

/**
 * Declares the save and the delete of a versioned record.
 * - `recordType`: its type in GET /sync.
 * - `collectionPath`: where POST creates it. PUT and DELETE use `<collectionPath>/<id>`, or `getRecordPath(payload)`.
 * - `labelKey`: names the type on the unsent-items screen.
 * - `describeFields(record, context)`: its values as `{[label]: text}`, with the context of `describeConflict`.
 * - `applySideEffects(records, previousRecord, payload)`, optional: predicts what else a save changes.
 *
 * Both thunks take `options`: `name` and `storeId`, which default to the record's, and `dependencyIds`.
 */
export default function defineRecordOperations({ labelKey, ...recordOptions }) {
  const options = { getRecordPath: ({ id }) => `${recordOptions.collectionPath}/${id}`, ...recordOptions };
  const sharedFields = {
    describeOperation: ({ name, storeId }) => ({ labelKey, name, storeId }),
    listDependencyIds: ({ dependencyIds = [] }) => dependencyIds,
  };
  const buildSave = defineSave(options, sharedFields);
  const buildDelete = defineDelete(options, sharedFields);

  /** Builds the operation of `saveRecord`, for `enqueueOperations`. `fields` or `previousRecord` has the `id`. */
  function buildSaveOperation(previousRecord, fields, saveOptions) {
    const { id, name, storeId } = { ...previousRecord, ...fields };
    return buildSave({ id, name, storeId, ...buildSavePayload(previousRecord, fields), ...saveOptions });
  }

  return {
    /** For the feature's `operations`. A type that cannot be deleted offline lists `saveOperation` alone. */
    operations: [buildSave, buildDelete],
    saveOperation: buildSave,
    buildSaveOperation,

    /**
     * Queues `fields`, the whole request body, as a new record or as an edit of `previousRecord`, and returns the id.
     * `previousRecord` is the record that the form was opened with. The option `localFields` is shown but not sent.
     */
    saveRecord(previousRecord, fields, saveOptions) {
      return async (dispatch, getState, { adapters }) => {
        const id = previousRecord?.id ?? fields.id ?? adapters.crypto.createUuid();
        await dispatch(enqueueOperations([buildSaveOperation(previousRecord, fields, { id, ...saveOptions })]));
        return id;
      };
    },

    deleteRecord(record, deleteOptions) {
      const { id, name, storeId } = record;
      return enqueueOperations([buildDelete({ id, name, storeId, ...getEditBase(record), ...deleteOptions })]);
    },
  };
}
