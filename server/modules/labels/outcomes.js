import { addOutcome, chooseOpenCopies, countOpenCopies, findCopyOutcome, undoOutcome } from '@prumo/domain/labels';
import { runTransaction } from '../../database/pool.js';
import { findRow, updateRow } from '../../database/rows.js';
import { insertOnce } from '../../database/writes.js';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { deleteWasteEntry } from '../waste/queries.js';
import { insertWasteEntry } from '../waste/service.js';
import { deleteEarlyUndo, findLabels, lockLabels } from './queries.js';

/** Locks the labels and returns them by id. Throws 403 for a label of another store, and 404 for an unknown one. */
export async function lockStoreLabels(client, storeId, labelIds) {
  await lockLabels(client, storeId, labelIds);
  const labelsById = new Map((await findLabels(client, labelIds)).map((label) => [label.id, label]));
  for (const id of labelIds) {
    if (!labelsById.has(id)) throw new NotFoundError(`labels has no row with id ${id}`);
    if (labelsById.get(id).storeId !== storeId) throw new ForbiddenError(`Label ${id} belongs to another store`);
  }
  return labelsById;
}

function updateCounts({ client, now }, label) {
  const { id, usedCount, discardedCount } = label;
  return updateRow(client, 'labels', id, { usedCount, discardedCount, closedAt: countOpenCopies(label) ? null : now });
}

/** Throws unless the copy can get `outcome`. It may already have it from another device. */
function requireMarkableCopy(label, { copyNumber, outcome }) {
  if (copyNumber > label.copyCount) {
    throw new BadRequestError('invalid_input', `copyNumber must be at most ${label.copyCount}, received ${copyNumber}`);
  }
  const storedOutcome = findCopyOutcome(label, copyNumber)?.outcome ?? outcome;
  if (storedOutcome !== outcome) {
    const details = { copyNumber, outcome: storedOutcome };
    throw new ConflictError('container_closed', `Copy ${copyNumber} of label ${label.id} is ${storedOutcome}`, details);
  }
}

/**
 * Stores an outcome on those of its copies that are still open, and returns the label with it.
 * `context` is `{client, member, now}`, and its transaction holds the lock of `label`.
 */
export async function insertOutcome(context, label, fields) {
  const { client, member, now } = context;
  const { id, outcome, recordedAt = now, reason, quantity, unit } = fields;
  // A relabelling is final, whether its undo arrives before or after it.
  if (outcome === 'relabelled') await deleteEarlyUndo(client, label.id, id);
  const { row, isApplied } = await insertOnce(client, 'label_outcomes', {
    id,
    outcome,
    recordedAt,
    receivedAt: now,
    copyNumbers: chooseOpenCopies(label, fields),
    companyId: label.companyId,
    labelId: label.id,
    byUserId: member.userId,
  });
  // A row without `outcome` is this outcome's undo, which arrived first.
  if (row.labelId !== label.id || (row.outcome ?? outcome) !== outcome) {
    throw new ConflictError('duplicate', `Outcome ${id} is stored with another label or outcome`);
  }
  if (!isApplied) return label;
  // A relabelled container already carries its new label, whatever another device recorded.
  if (fields.copyNumber && outcome !== 'relabelled') requireMarkableCopy(label, fields);
  if (row.copyCount === 0) return label;

  if (outcome === 'discarded') {
    const { storeId, productId, productName } = label;
    const entry = { id, storeId, productId, productName, reason, quantity, unit, recordedAt };
    await insertWasteEntry(context, { ...entry, labelId: label.id, containerCount: row.copyCount });
  }
  const markedLabel = addOutcome(label, fields);
  await updateCounts(context, markedLabel);
  return markedLabel;
}

/** Stores all or none of `outcomes`, and returns their labels. */
export function saveOutcomes({ pool, clock }, member, storeId, outcomes) {
  return runTransaction(pool, async (client) => {
    const context = { client, member, now: clock.now() };
    const labelIds = outcomes.map((outcome) => outcome.labelId);
    const labelsById = await lockStoreLabels(client, storeId, labelIds);
    for (const { labelId, ...fields } of outcomes) {
      labelsById.set(labelId, await insertOutcome(context, labelsById.get(labelId), fields));
    }
    return findLabels(client, labelIds);
  });
}

/** Stores the undo of an outcome that has not arrived, so that the outcome closes nothing when it does. */
async function insertEarlyUndo({ client, member, now }, label, outcomeId, undoFields) {
  const { row } = await insertOnce(client, 'label_outcomes', {
    ...undoFields,
    id: outcomeId,
    recordedAt: undoFields.undoneAt,
    receivedAt: now,
    copyNumbers: [],
    companyId: label.companyId,
    labelId: label.id,
    byUserId: member.userId,
  });
  return row;
}

/** Opens the copies of an outcome again, and returns the label. The outcome and its undo can arrive in either order. */
export function undoLabelOutcome({ pool, clock }, member, { storeId, id: labelId }, { outcomeId, undoneAt }) {
  return runTransaction(pool, async (client) => {
    const context = { client, member, now: clock.now() };
    const label = (await lockStoreLabels(client, storeId, [labelId])).get(labelId);
    const undoFields = { undoneAt: undoneAt ?? context.now, undoneByUserId: member.userId };
    const row =
      (await findRow(client, 'label_outcomes', outcomeId)) ??
      (await insertEarlyUndo(context, label, outcomeId, undoFields));
    if (row.labelId !== labelId) throw new ForbiddenError(`Outcome ${outcomeId} belongs to another label`);
    if (row.outcome === 'relabelled') {
      throw new ConflictError('relabel_final', `Outcome ${outcomeId} started another label and cannot be undone`);
    }
    if (row.undoneAt || row.copyCount === 0) return label;

    await updateRow(client, 'label_outcomes', outcomeId, undoFields);
    if (row.outcome === 'discarded') await deleteWasteEntry(client, outcomeId, context.now);
    await updateCounts(context, undoOutcome(label, outcomeId, undoFields.undoneAt));
    return (await findLabels(client, [labelId]))[0];
  });
}
