/**
 * Applies `operations` in order without modifying `storedByType`, and returns what they change: per type, a Map from id
 * to the new record, or to null for a deleted one. It continues `earlierChanges`, an earlier result, without modifying it.
 */
export default function applyOperations(storedByType, operations, earlierChanges = {}) {
  const changesByType = { ...earlierChanges };

  function getRecord(type, id) {
    const changes = changesByType[type];
    return changes?.has(id) ? changes.get(id) : (storedByType[type]?.get(id) ?? null);
  }

  function setRecord(type, id, record) {
    if (changesByType[type] === earlierChanges[type]) changesByType[type] = new Map(earlierChanges[type]);
    changesByType[type].set(id, record);
  }

  const records = {
    get: getRecord,
    put: (type, record) => setRecord(type, record.id, record),
    delete: (type, id) => setRecord(type, id, null),
    /** Adds `record` unless one with its id exists. */
    insert(type, record) {
      if (!getRecord(type, record.id)) setRecord(type, record.id, record);
    },
    /** Sets `fields` of the record `id` if it exists. */
    update(type, id, fields) {
      const record = getRecord(type, id);
      if (record) setRecord(type, id, { ...record, ...fields });
    },
  };
  for (const operation of operations) {
    const { definition, resentAt } = operation;
    if (!resentAt || definition.isAppliedWhenResent) definition.applyOperation(records, operation);
  }
  return changesByType;
}
