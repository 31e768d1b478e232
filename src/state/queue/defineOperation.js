const DEFAULTS = {
  /** Operations with the same subject are sent in order, also across the accounts that see them. */
  getSubjectId: (payload) => payload.id,
  /** The subjects whose earlier operations must be acknowledged first. */
  listDependencyIds: () => [],
  /** An urgent operation is sent first, with those that it depends on. */
  isUrgent: () => false,
  /** Operations of this type with the same key are sent together, as `batch`. */
  getBatchKey: () => null,
  /** The photos that the requests upload. Their files are kept until the acknowledgement. */
  listPhotoKeys: () => [],
  /** Whether screens go on showing the result after a rejection. Its dependents then wait for it. */
  isAppliedWhenFailed: () => false,
  /** `(payload, failedOperation)`: whether this makes an earlier, failed operation of its subject obsolete. */
  supersedesOperation: () => false,
  /** `(payload, error)`: whether the rejection means that the server already has the result. */
  isAlreadyApplied: () => false,
  /** `(payload, error)`: the local changes with which to tell the user about a rejection that counts as applied. */
  listNoticeChanges: () => [],
  /** `(payload, member)`: whether the server would show the result to `member`, whose account is on this device too. */
  isVisibleTo: () => false,
  /**
   * `(operation, {getRecord, findRecord, t, formatters})`: for a rejection that a colleague's change caused, returns
   * `{rows: [{label, ownText, storedText}], payload}`. That `payload` overwrites the colleague's change.
   */
  describeConflict: () => null,
  /** `applyOperation` predicts all that the author needs to see, so the acknowledgement starts no sync. */
  defersSync: false,
  /** Evidence is kept after its upload, and sent again after a database restore. A late replay must overwrite nothing. */
  isEvidence: false,
  /** Whether screens show the result during a resend. The server can already have it, and a later change too. */
  isAppliedWhenResent: false,
};

/**
 * Declares one type of write, and returns the function that builds `{type, payload}` for `enqueueOperations`.
 * The functions of DEFAULTS are optional, and take the payload unless their comment says otherwise. Required are:
 * - `type`: a unique name. Queued operations outlive an update, so changing it or the payload needs a migration.
 * - `applyOperation(records, operation)`: predicts the result. It must be idempotent, because after a lost response
 *   the stored records already hold the result.
 * - `buildRequests(operation, batch)`: the requests to send in order, each `{method, path, body, includesSentAt?}` or
 *   `{path, photoKey, storedPath?}`. A retry repeats all of them. Every `body` gets the operation's `createdAt` as
 *   `actedAt`, and `includesSentAt` adds the device's uncorrected time. A resend skips a photo found at `storedPath`.
 * - `describeOperation(payload)`: `{labelKey, name?, storeId?, groupId?, countKey?}` for the unsent-items screen.
 *   Users see a group, by default the subject, as one item. `countKey` translates how many of this type it has.
 */
export default function defineOperation(fields) {
  const definition = { ...DEFAULTS, ...fields };
  return Object.assign((payload) => ({ type: definition.type, payload }), { definition });
}

/** Adds to a stored operation its `definition`, and what that derives from its payload. */
export function attachDefinition(definitionsByType, operation) {
  const { type, payload } = operation;
  const definition = definitionsByType.get(type);
  if (!definition) throw new Error(`No feature declares the operation type ${type}`);

  const subjectId = definition.getSubjectId(payload);
  const batchKey = definition.getBatchKey(payload);
  return {
    peerOperationIds: [],
    ...operation,
    definition,
    subjectId,
    dependencyIds: definition.listDependencyIds(payload),
    isUrgent: definition.isUrgent(payload),
    batchKey: batchKey ? `${type}/${batchKey}` : operation.id,
    photoKeys: definition.listPhotoKeys(payload),
    summary: { groupId: subjectId, ...definition.describeOperation(payload) },
    failureCount: 0,
  };
}
