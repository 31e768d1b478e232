import { capExpiry, computeOutcomeCounts, countOpenCopies, EXPIRED_LISTING_MS } from '@prumo/domain/labels';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor, parseIdPage } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow, updateRow } from '../../database/rows.js';
import { insertOnce } from '../../database/writes.js';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import {
  countLabelsByProduct,
  findLabels,
  findUnknownProductIds,
  insertLabels,
  listOpenLabels,
  listRecentLabels,
  markLabelsPrinted,
} from './queries.js';

const USAGE_WINDOW_MS = 30 * DAY_MS;

function applyManufacturerExpiry(label, timezone) {
  const expiresAt = capExpiry(label.expiresAt, label.manufacturerExpiryDate, timezone);
  if (expiresAt <= label.preparedAt) {
    throw new BadRequestError('invalid_input', `manufacturerExpiryDate of label ${label.id} is before preparedAt`);
  }
  return { ...label, expiresAt };
}

async function requireKnownProducts(client, companyId, labels) {
  const requestedIds = labels.flatMap((label) => label.productId ?? []);
  const productIds = await findUnknownProductIds(client, companyId, requestedIds);
  if (productIds.length > 0) {
    throw new BadRequestError('label_product_unknown', `The company has no product ${productIds[0]}`, { productIds });
  }
}

/** Throws 409 unless the printed fields are the same in `label` and `storedLabel`. */
function requireSameContent({ printed, productId, ...content }, storedLabel) {
  const fieldName = Object.keys(content).find((name) => content[name] !== storedLabel[name]);
  if (fieldName) throw new ConflictError('duplicate', `Label ${content.id} is stored with another ${fieldName}`);
}

/** Stores `labels`. A replay changes nothing, except that `printed` can go from false to true. */
export function saveLabels({ pool, clock }, { companyId, userId }, storeId, labels) {
  return runTransaction(pool, async (client) => {
    const { timezone } = await findRow(client, 'stores', storeId);
    const cappedLabels = labels.map((label) => applyManufacturerExpiry(label, timezone));
    const labelIds = labels.map((label) => label.id);
    const printedIds = labels.filter((label) => label.printed).map((label) => label.id);

    await requireKnownProducts(client, companyId, labels);
    await insertLabels(client, cappedLabels, { companyId, storeId, byUserId: userId, createdAt: clock.now() });
    await markLabelsPrinted(client, storeId, printedIds);

    const storedLabels = await findLabels(client, storeId, labelIds);
    if (storedLabels.length < labels.length) throw new ForbiddenError('A label id belongs to another store');
    cappedLabels.forEach((label, index) => requireSameContent(label, storedLabels[index]));
    return storedLabels;
  });
}

export async function readLabel(client, { storeId, id }) {
  const [label] = await findLabels(client, storeId, [id]);
  if (!label) throw new NotFoundError(`labels has no row with id ${id}`);
  return label;
}

export async function markLabelPrinted({ pool }, label) {
  await markLabelsPrinted(pool, label.storeId, [label.id]);
  return readLabel(pool, label);
}

/** Marks up to `copyCount` open copies as used or discarded. Copies that another phone marked first stay as they are. */
export function saveLabelOutcome({ pool, clock }, member, labelId, fields) {
  return runTransaction(pool, async (client) => {
    const label = await lockRow(client, 'labels', labelId);
    const { row, isApplied } = await insertOnce(client, 'label_outcomes', {
      recordedAt: clock.now(),
      ...fields,
      copyCount: Math.min(fields.copyCount, countOpenCopies(label)),
      companyId: member.companyId,
      labelId,
      byUserId: member.userId,
    });
    if (row.labelId !== labelId || row.outcome !== fields.outcome) {
      throw new ConflictError('duplicate', `Outcome ${fields.id} is stored with another label or outcome`);
    }
    if (isApplied) await updateRow(client, 'labels', labelId, computeOutcomeCounts(label, row));
    return readLabel(client, label);
  });
}

export async function listLabels({ pool, clock }, { store: storeId, status, cursor, limit }) {
  const page = { cursorValues: parseCursor(cursor, [instantSchema, idSchema]), limit };
  if (status !== 'open') {
    return buildPage(await listRecentLabels(pool, storeId, page), limit, (label) => [label.preparedAt, label.id]);
  }
  const minExpiresAt = addMilliseconds(clock.now(), -EXPIRED_LISTING_MS);
  const labels = await listOpenLabels(pool, storeId, { ...page, minExpiresAt });
  return buildPage(labels, limit, (label) => [label.expiresAt, label.id]);
}

export async function listLabelUsage({ pool, clock }, query) {
  const page = parseIdPage(query);
  const minPreparedAt = addMilliseconds(clock.now(), -USAGE_WINDOW_MS);
  return buildPage(await countLabelsByProduct(pool, query.store, { minPreparedAt, ...page }), page.limit);
}
