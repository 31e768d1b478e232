import { randomUUID } from 'node:crypto';
import { groupBy } from '@prumo/domain/collections';
import { diffCountLines, mapByProductId, mergeCountLines } from '@prumo/domain/inventory';
import { runTransaction } from '../../database/pool.js';
import { insertRow, lockRow, updateRow } from '../../database/rows.js';
import { isWriteApplied, recordWrite, updateVersioned } from '../../database/writes.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { SerializedArray } from '../../http/nestedPages.js';
import { createAwaitingError } from '../sync/resends.js';
import { readLineProducts } from './catalog.js';
import {
  acceptLateLines,
  findCount,
  hasLineInOtherCount,
  insertCountLines,
  listCountLines,
  lockCountOfWeek,
  readCountLineBatches,
  readCountPage,
} from './countQueries.js';
import { clearShoppingList, fillShoppingList } from './listService.js';

const isSubmitted = (count) => count.status === 'submitted';

function createAlreadySubmittedError({ weekStart }) {
  return new ConflictError('count_already_submitted', `The store has a submitted count for weekStart ${weekStart}`);
}

function toPublicCount(count, storedLines) {
  return { ...count, ...mergeCountLines(storedLines) };
}

export async function readCount(client, countId) {
  return toPublicCount(await findCount(client, countId), await listCountLines(client, countId));
}

/** Returns `counts` with their serialized `lines` and `otherLines`. */
async function attachLines(client, counts) {
  const itemsById = new Map(
    counts.map((count) => [count.id, { ...count, lines: new SerializedArray(), otherLines: new SerializedArray() }]),
  );
  for await (const batch of readCountLineBatches(client, [...itemsById.keys()])) {
    for (const [countId, storedLines] of groupBy(batch, (line) => line.countId)) {
      const item = itemsById.get(countId);
      const { lines, otherLines } = mergeCountLines(storedLines);
      item.lines.append(lines);
      item.otherLines.append(otherLines);
    }
  }
  return [...itemsById.values()];
}

export function listCounts({ pool }, storeId, query) {
  return runTransaction(pool, async (client) => {
    const { items, nextCursor } = await readCountPage(client, storeId, query);
    return { items: await attachLines(client, items), nextCursor };
  });
}

/** Locks the store's count of `weekStart`, which is created as a draft with `id` if there is none. */
async function ensureCount(client, { companyId }, { id = randomUUID(), storeId, weekStart }) {
  await insertRow(client, 'inventory_counts', { id, companyId, storeId, weekStart });
  const count = await lockCountOfWeek(client, { storeId, weekStart });
  if (!count) throw new ForbiddenError(`id ${id} belongs to another store or week`);
  return count;
}

async function markSubmitted(client, member, count, storedLines, { now, submittedAt = now }) {
  const submission = { status: 'submitted', submittedBy: member.userId, submittedAt, submissionReceivedAt: now };
  await updateRow(client, 'inventory_counts', count.id, submission);
  await fillShoppingList(client, count, mergeCountLines(storedLines).lines);
}

/** Gives each of `lines` that has no unit the current one of its product. */
async function fillUnits(client, count, lines) {
  const productsById = await readLineProducts(client, count, lines);
  return lines.map((line) => ({ unit: productsById.get(line.productId).unit, ...line }));
}

/**
 * Merges `lines`, all the quantities of `member`, into the locked `count`, and submits a draft if `status` says so.
 * Returns the count with its lines.
 */
async function mergeWholeCount(client, member, count, { status, lines }, now) {
  const quantities = await fillUnits(client, count, lines);
  const previousLines = await listCountLines(client, count.id);
  const newLines = diffCountLines(previousLines, quantities, {
    countedBy: member.userId,
    isLate: isSubmitted(count),
    now,
  });
  await insertCountLines(client, count, newLines, { countedBy: member.userId, receivedAt: now });
  const storedLines = newLines.length > 0 ? await listCountLines(client, count.id) : previousLines;
  if (status === 'submitted' && !isSubmitted(count)) await markSubmitted(client, member, count, storedLines, { now });
  return toPublicCount(await findCount(client, count.id), storedLines);
}

async function isCreationReplay(client, count, { id, lines }) {
  // A count that was edited or reopened after its creation makes that creation a late replay.
  if (count.id === id && count.version > 1) return true;
  const wasSubmittedWithId = (count.id === id && isSubmitted(count)) || (await isWriteApplied(client, count, id));
  if (!wasSubmittedWithId) return false;
  if (count.version > 1) return true;

  const submittedLines = mapByProductId(mergeCountLines(await listCountLines(client, count.id)).lines);
  return lines.every(({ productId, qty }) => submittedLines.get(productId)?.qty === qty);
}

/** Merges `body` into the week's count. Throws 409 if that is submitted, after storing the lines as late. */
export async function createCount({ pool, clock }, member, body) {
  const { count, isLate } = await runTransaction(pool, async (client) => {
    const weekCount = await ensureCount(client, member, body);
    if (await isCreationReplay(client, weekCount, body)) return { count: await readCount(client, weekCount.id) };

    if (isSubmitted(body) && !isSubmitted(weekCount)) await recordWrite(client, weekCount, body.id);
    return {
      count: await mergeWholeCount(client, member, weekCount, body, clock.now()),
      isLate: isSubmitted(weekCount),
    };
  });
  if (isLate) throw createAlreadySubmittedError(count);
  return count;
}

/** Like `createCount`, as a versioned edit of the count `countId`. */
export async function updateCount({ pool, clock }, member, countId, { status, lines, ...edit }) {
  const { count, isLate } = await runTransaction(pool, async (client) => {
    const lockedCount = await lockRow(client, 'inventory_counts', countId);
    if (await isWriteApplied(client, lockedCount, edit.writeId)) return { count: await readCount(client, countId) };

    // count_already_submitted tells the user more than stale_edit, so a submitted count skips the version check.
    if (!isSubmitted(lockedCount)) await updateVersioned(client, 'inventory_counts', countId, edit);
    return {
      count: await mergeWholeCount(client, member, lockedCount, { status, lines }, clock.now()),
      isLate: isSubmitted(lockedCount),
    };
  });
  if (isLate) throw createAlreadySubmittedError(count);
  return count;
}

export function addCountLines({ pool, clock }, member, { lines, ...week }) {
  return runTransaction(pool, async (client) => {
    const count = await ensureCount(client, member, week);
    const quantities = await fillUnits(client, count, lines);
    const author = { countedBy: member.userId, receivedAt: clock.now() };
    const insertedCount = await insertCountLines(client, count, quantities, author);
    if (insertedCount < lines.length && (await hasLineInOtherCount(client, count.id, lines))) {
      throw new ForbiddenError('A line id belongs to another count');
    }
  });
}

/** Throws 409 when the count is submitted, or has been reopened since the user saw it at `baseVersion`. */
export async function submitCount({ pool, clock }, member, submission) {
  const { writeId, baseVersion, submittedAt, canAwaitResends, ...week } = submission;
  const isLate = await runTransaction(pool, async (client) => {
    const count = await ensureCount(client, member, week);
    const { isReplay } = await recordWrite(client, count, writeId);
    if (isReplay) return false;
    if (canAwaitResends && baseVersion > count.version) {
      throw createAwaitingError(`The reopening that made version ${baseVersion} of the count has not arrived`);
    }
    // This commits `writeId`, so that its replay after a reopening is no stale edit.
    if (isSubmitted(count)) return true;
    if (baseVersion < count.version) {
      const { version } = count;
      throw new ConflictError('stale_edit', `baseVersion is ${baseVersion}, but the count has version ${version}`, {
        version,
      });
    }
    const storedLines = await listCountLines(client, count.id);
    await markSubmitted(client, member, count, storedLines, { now: clock.now(), submittedAt });
    return false;
  });
  if (isLate) throw createAlreadySubmittedError(week);
}

/** Makes the week's count a draft that includes its late lines. Throws 409 when its shopping list is ordered. */
export function reopenCount({ pool }, { storeId, weekStart, canAwaitResends, ...edit }) {
  return runTransaction(pool, async (client) => {
    const count = await lockCountOfWeek(client, { storeId, weekStart });
    if (!count) throw new NotFoundError(`The store has no count for weekStart ${weekStart}`);
    const lastSubmittedVersion = isSubmitted(count) ? count.version : count.version - 1;
    if (canAwaitResends && edit.baseVersion > lastSubmittedVersion) {
      throw createAwaitingError(`The submission of version ${edit.baseVersion} of the count has not arrived`);
    }
    if (!isSubmitted(count)) {
      await recordWrite(client, count, edit.writeId);
      return;
    }

    const { isApplied } = await updateVersioned(client, 'inventory_counts', count.id, { ...edit, status: 'draft' });
    if (!isApplied) return;
    await clearShoppingList(client, count.id);
    await acceptLateLines(client, count.id);
  });
}
