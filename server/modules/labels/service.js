import { capExpiry, getInheritedFields, listRelabelHandlings } from '@prumo/domain/labels';
import { runTransaction } from '../../database/pool.js';
import { findRow } from '../../database/rows.js';
import { BadRequestError, ConflictError, ForbiddenError } from '../../http/errors.js';
import { resolveProductLinks } from '../products/links.js';
import { insertOutcome, lockStoreLabels } from './outcomes.js';
import { findLabels, insertLabels, raisePrintedCounts } from './queries.js';

function inheritFromSource(label, source) {
  if (!listRelabelHandlings(source, label.preparedAt).includes(label.handling)) {
    throw new ConflictError(
      'relabel_forbidden',
      `Label ${source.id} cannot be ${label.handling} at ${label.preparedAt}`,
    );
  }
  return { ...label, ...getInheritedFields(source, label.handling) };
}

/** Returns the values to store for `requestedLabel`. `source` is the label that it replaces, if any. */
function completeLabel(requestedLabel, source, timezone) {
  const { maxExpiresAt, ...label } = source ? inheritFromSource(requestedLabel, source) : requestedLabel;
  const expiresAt = capExpiry(label.expiresAt, { ...label, maxExpiresAt }, timezone);
  if (expiresAt <= label.preparedAt) {
    throw new BadRequestError('invalid_input', `manufacturerExpiryDate of label ${label.id} is before preparedAt`);
  }
  return { ...label, expiresAt, printedCount: label.printed ? label.copyCount : 0 };
}

/** Throws 409 unless the printed fields are the same in `label` and `storedLabel`. */
function requireSameContent({ printed, printedCount, productId, sourceCopyNumber, ...content }, storedLabel) {
  const fieldName = Object.keys(content).find((name) => content[name] !== storedLabel[name]);
  if (fieldName) throw new ConflictError('duplicate', `Label ${content.id} is stored with another ${fieldName}`);
}

/** Closes the container that each of `labels` replaces. The outcome has the id of the new label. */
async function closeSourceContainers(context, labels, sourcesById) {
  for (const { id, sourceLabelId, sourceCopyNumber, preparedAt } of labels) {
    const outcome = { id, outcome: 'relabelled', copyNumber: sourceCopyNumber, recordedAt: preparedAt };
    sourcesById.set(sourceLabelId, await insertOutcome(context, sourcesById.get(sourceLabelId), outcome));
  }
}

/** Stores `labels`. A replay changes nothing, except that `printed` can go from false to true. */
export function saveLabels({ pool, clock }, member, { storeId, labels: requestedLabels, unlinksUnknownProducts }) {
  return runTransaction(pool, async (client) => {
    const { companyId, userId } = member;
    const now = clock.now();
    const { timezone } = await findRow(client, 'stores', storeId);
    const sourceIds = requestedLabels.flatMap((label) => label.sourceLabelId ?? []);
    const sourcesById = sourceIds.length > 0 ? await lockStoreLabels(client, storeId, sourceIds) : new Map();
    const linkedLabels = await resolveProductLinks(client, companyId, requestedLabels, { unlinksUnknownProducts });
    const labels = linkedLabels.map((label) => completeLabel(label, sourcesById.get(label.sourceLabelId), timezone));

    const newIds = await insertLabels(client, labels, { companyId, storeId, byUserId: userId, createdAt: now });
    await raisePrintedCounts(client, storeId, labels);
    const newRelabels = labels.filter((label) => label.sourceLabelId && newIds.includes(label.id));
    await closeSourceContainers({ client, member, now }, newRelabels, sourcesById);

    const labelIds = labels.map((label) => label.id);
    const storedLabels = await findLabels(client, labelIds);
    if (storedLabels.some((label) => label.storeId !== storeId)) {
      throw new ForbiddenError('A label id belongs to another store');
    }
    labels.forEach((label, index) => requireSameContent(label, storedLabels[index]));
    return storedLabels;
  });
}

/** Records that the first `printedCount` copies of each of `labels` have been printed. */
export function markLabelsPrinted({ pool }, { storeId, labels }) {
  return runTransaction(pool, async (client) => {
    const labelIds = labels.map((label) => label.id);
    await lockStoreLabels(client, storeId, labelIds);
    await raisePrintedCounts(client, storeId, labels);
  });
}
