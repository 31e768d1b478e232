function linkEdit({ payload, ...operation }, { id: previousId, payload: previous }) {
  const base = { baseVersion: previous.baseVersion, baseWriteIds: [...previous.baseWriteIds, previousId] };
  if (!payload.fields) return { ...operation, payload: { ...payload, ...base } };

  // A save supersedes a rejected one in its `baseWriteIds`, so it has to carry that one's fields.
  const fields = { ...previous.fields, ...payload.fields };
  const localFields = { ...previous.localFields, ...payload.localFields };
  const save = { isNew: previous.isNew, fields, localFields, changedNames: Object.keys(fields) };
  return { ...operation, payload: { ...payload, ...base, ...save } };
}

/**
 * Bases each save or delete in `operations` on the previous save of its record, as `defineRecordOperations` does.
 * user_version 1 predicted the version that each edit would produce, and a colleague's edit produces the same number.
 */
export default function linkRecordEdits(operations) {
  const lastSavesByRecordId = new Map();
  return operations.map((operation) => {
    const { id, baseWriteIds, fields } = operation.payload;
    if (!baseWriteIds) return operation;

    const previousSave = lastSavesByRecordId.get(id);
    const linkedOperation = previousSave ? linkEdit(operation, previousSave) : operation;
    if (fields) lastSavesByRecordId.set(id, linkedOperation);
    return linkedOperation;
  });
}
