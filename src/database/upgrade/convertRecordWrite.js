/** Pairs each of `records` with `type`, as `convertLists` returns them. */
export const tagRecords = (type, records) => records.map((record) => [type, record]);

/**
 * Converts a queued POST to `collectionPath`, or a PUT or DELETE of one of its records, to the operation that
 * `defineRecordOperations` declares for `recordType`. Returns null for any other item.
 */
export function convertRecordWrite(item, { recordType, collectionPath, localFields = {} }) {
  const { request, recordId: id, storeId, summary, dependsOn: dependencyIds } = item;
  const isNew = request?.method === 'POST';
  if (request?.path !== (isNew ? collectionPath : `${collectionPath}/${id}`)) return null;

  const { writeId, baseVersion = 1, ...fields } = request.body;
  const payload = { id, storeId, name: summary.name, dependencyIds, baseVersion, baseWriteIds: [] };
  if (request.method === 'DELETE') return [{ type: `${recordType}/delete`, payload }];

  const changedNames = Object.keys(fields);
  return [{ type: `${recordType}/save`, payload: { ...payload, isNew, fields, localFields, changedNames } }];
}
