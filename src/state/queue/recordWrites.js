// Queued create, edit and delete of a versioned record at `<collectionPath>/:id`.
import { putRecord, removeRecord } from '../lists/sources';
import { enqueueWrites } from './thunks';

/**
 * Saves `fields` as a new record, or as an edit of `previousRecord`, in `source`, and returns the local record.
 * `previousRecord` is the record that the form was opened with: its version is what the server checks.
 * `localFields` are shown until the next refresh and are not sent. Other options become fields of the write.
 */
export function saveRecord({ collectionPath, source, previousRecord, fields, localFields, changes = [], ...write }) {
  return async (dispatch, getState, { adapters }) => {
    const { createUuid } = adapters.crypto;
    const id = previousRecord?.id ?? fields.id ?? createUuid();
    const baseVersion = previousRecord?.version ?? 0;
    const record = { ...previousRecord, ...fields, ...localFields, id, version: baseVersion + 1 };
    const request = previousRecord
      ? { method: 'PUT', path: `${collectionPath}/${id}`, body: { ...fields, writeId: createUuid(), baseVersion } }
      : { method: 'POST', path: collectionPath, body: { ...fields, id } };
    const storeId = source.storeId ?? null;
    await dispatch(
      enqueueWrites([{ recordId: id, storeId, request, changes: [...changes, putRecord(source, record)], ...write }]),
    );
    return record;
  };
}

export function deleteRecord({ collectionPath, source, record, changes = [], ...write }) {
  return enqueueWrites([
    {
      recordId: record.id,
      storeId: source.storeId ?? null,
      request: { method: 'DELETE', path: `${collectionPath}/${record.id}`, body: { baseVersion: record.version } },
      changes: [...changes, removeRecord(source, record.id)],
      ...write,
    },
  ]);
}
