import { isDeepStrictEqual } from 'node:util';
import { mapQuantitiesByProductId } from '@prumo/domain/inventory';
import { runTransaction } from '../../database/pool.js';
import { lockRow, UNIQUE_VIOLATION_SQLSTATE, updateRow } from '../../database/rows.js';
import { insertOnce, updateVersioned } from '../../database/writes.js';
import { ConflictError } from '../../http/errors.js';
import { requireCompanyProducts } from '../products/service.js';
import { createShoppingList } from './listService.js';
import { deleteListOfCount, findCount, replaceLines } from './queries.js';

function createAlreadySubmittedError({ weekStart }) {
  return new ConflictError('count_already_submitted', `The store has a submitted count for weekStart ${weekStart}`);
}

async function markSubmitted(client, count, submittedBy, submittedAt) {
  try {
    await updateRow(client, 'inventory_counts', count.id, { status: 'submitted', submittedBy, submittedAt });
  } catch (error) {
    // The unique index on (store_id, week_start) also decides between concurrent submissions.
    throw error.code === UNIQUE_VIOLATION_SQLSTATE ? createAlreadySubmittedError(count) : error;
  }
}

/** Stores `lines` in the locked draft `count`. With `status` submitted, also creates its shopping list. */
async function writeCount(client, member, count, { status, lines }, now) {
  const productIds = lines.map((line) => line.productId);
  await requireCompanyProducts(client, count.companyId, productIds);
  await replaceLines(client, 'inventory_counts', count.id, lines);
  if (status === 'submitted') {
    await markSubmitted(client, count, member.userId, now);
    await createShoppingList(client, count, lines);
  }
}

/** Creates a count. Posting the id of an unedited draft again replaces that draft, and can submit it. */
export function createCount({ pool, clock }, member, { status, lines, ...fields }) {
  return runTransaction(pool, async (client) => {
    await insertOnce(client, 'inventory_counts', { ...fields, companyId: member.companyId });
    await lockRow(client, 'inventory_counts', fields.id);
    const count = await findCount(client, fields.id);
    // The count was edited or reopened after its creation, so this request is a late replay.
    if (count.version > 1) return count;

    if (count.status === 'submitted') {
      const isReplay = isDeepStrictEqual(mapQuantitiesByProductId(lines), mapQuantitiesByProductId(count.lines));
      if (!isReplay) throw createAlreadySubmittedError(count);
      return count;
    }
    await writeCount(client, member, count, { status, lines }, clock.now());
    return findCount(client, count.id);
  });
}

export function updateCount({ pool, clock }, member, countId, { writeId, baseVersion, ...fields }) {
  return runTransaction(pool, async (client) => {
    const count = await lockRow(client, 'inventory_counts', countId);
    const isSubmitted = count.status === 'submitted';
    // count_already_submitted tells the user more than stale_edit, so a submitted count skips the version check.
    const edit = isSubmitted ? { writeId } : { writeId, baseVersion };
    const { isApplied } = await updateVersioned(client, 'inventory_counts', countId, edit);
    if (isApplied) {
      if (isSubmitted) throw createAlreadySubmittedError(count);
      await writeCount(client, member, count, fields, clock.now());
    }
    return findCount(client, countId);
  });
}

/** Makes a count a draft again and deletes its shopping list. Throws 409 when that list is ordered. */
export function reopenCount({ pool }, countId, edit) {
  return runTransaction(pool, async (client) => {
    const { isApplied } = await updateVersioned(client, 'inventory_counts', countId, { ...edit, status: 'draft' });
    const count = await findCount(client, countId);
    if (isApplied) {
      if (count.isOrdered) throw new ConflictError('list_already_ordered', `The list of count ${countId} is ordered`);
      await deleteListOfCount(client, countId);
    }
    return count;
  });
}
