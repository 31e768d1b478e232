import {
  deriveLineId,
  getCountKey,
  getLineChoices,
  getPriceId,
  getShoppingLineId,
  isSameChoice,
  mapByProductId,
} from '@prumo/domain/inventory';
import { convertRecordWrite, tagRecords } from './convertRecordWrite';

const CONFLICT_CODES = ['count_already_submitted', 'stale_edit'];
const COUNTS_KEY = /^\/inventory-counts\?/;
const SHOPPING_LISTS_KEY = /^\/shopping-lists\?/;

// A sign-out cleared the lists and kept the queue and the drafts, so a unit can be unknown.
function mapProductUnits({ listRecords }) {
  return new Map(listRecords(/^\/products\?/).map(({ id, unit }) => [id, unit]));
}

// A draft has no time, so it counts as older than any quantity that has one.
const getEarliestInstant = ({ weekStart }) => `${weekStart}T00:00:00.000Z`;

function convertCounts(counts, unitsByProductId) {
  // A week could have drafts beside its submitted count. Of records with the same id, the last one is kept.
  const sortedCounts = [...counts].sort(
    (left, right) => (left.status === 'submitted') - (right.status === 'submitted'),
  );
  const headers = sortedCounts.map(({ lines, ...count }) => ({ ...count, id: getCountKey(count) }));
  const countLines = counts.flatMap((count) =>
    count.lines.map((line) => ({
      ...line,
      id: deriveLineId(count.id, line.productId),
      countKey: getCountKey(count),
      unit: unitsByProductId.get(line.productId),
      countedBy: count.submittedBy,
      countedByName: count.submittedByName,
      countedAt: count.submittedAt ?? getEarliestInstant(count),
      isLate: false,
    })),
  );
  return [...tagRecords('inventoryCount', headers), ...tagRecords('countLine', countLines)];
}

function convertShoppingList({ lines, ...list }) {
  const lineFields = { listId: list.id, isOrdered: list.status === 'ordered', orderedAt: null };
  const shoppingLines = lines.map((line) => ({
    ...line,
    ...lineFields,
    id: getShoppingLineId(list.id, line.productId),
  }));
  return [['shoppingList', list], ...tagRecords('shoppingLine', shoppingLines)];
}

function convertSupplier({ prices, ...supplier }) {
  const supplierPrices = prices
    .map((price) => ({ ...price, supplierId: supplier.id, packSize: null }))
    .map((price) => ({ ...price, id: getPriceId(price) }));
  return [['supplier', supplier], ...tagRecords('supplierPrice', supplierPrices)];
}

function convertDraft({ listKey, record: { id: productId, text } }, unitsByProductId) {
  const [, storeId, weekStart] = listKey.split('/');
  const week = { storeId, weekStart };
  const unit = unitsByProductId.get(productId);
  return { id: `${getCountKey(week)}:${productId}`, week, productId, unit, text, countedAt: getEarliestInstant(week) };
}

function convertLists(lists) {
  const unitsByProductId = mapProductUnits(lists);
  const drafts = lists.listEntries(/^countDraft\//).map((entry) => convertDraft(entry, unitsByProductId));
  return {
    records: [
      ...convertCounts(lists.listRecords(COUNTS_KEY), unitsByProductId),
      ...lists.listRecords(SHOPPING_LISTS_KEY).flatMap(convertShoppingList),
      ...lists.listRecords(/^\/suppliers\?/).flatMap(convertSupplier),
    ],
    localRecords: tagRecords('countDraft', drafts),
  };
}

/** All operations of the count `recordId` get that subject, so they are sent in their old order. */
function convertSubmission({ id: itemId, recordId, request, createdAt, error, summary, dependsOn }, lists) {
  const { storeId, weekStart, writeId = recordId } = request.body;
  const unitsByProductId = mapProductUnits(lists);
  const lines = request.body.lines.map(({ productId, qty }) => ({
    id: deriveLineId(itemId, productId),
    productId,
    qty,
    unit: unitsByProductId.get(productId),
    countedAt: createdAt,
  }));
  const payload = { id: recordId, storeId, weekStart, weekLabel: summary.name, dependencyIds: dependsOn };
  const addLines = { id: `${itemId}/lines`, type: 'inventoryCount/addLines', payload: { ...payload, lines } };
  // The server merges quantities with a colleague's, so those that lost to one are sent again, without the submission.
  if (CONFLICT_CODES.includes(error?.code)) return [{ ...addLines, status: 'waiting', error: null }];
  return [addLines, { id: writeId, type: 'inventoryCount/submit', payload }];
}

function convertReopening({ recordId: id, storeId, request, summary, dependsOn: dependencyIds }, lists, storedLists) {
  const count = [...lists.listRecords(COUNTS_KEY), ...storedLists.listRecords(COUNTS_KEY)].find(
    (record) => record.id === id,
  );
  // Its week is unknown if the count was also unsent at a sign-out. That count stays submitted, with all its quantities.
  if (!count) return [];
  const week = { id, storeId, weekStart: count.weekStart, weekLabel: summary.name, dependencyIds };
  const effects = { lateLineIds: [], openLineIds: [], emptiedListIds: dependencyIds };
  return [{ type: 'inventoryCount/reopen', payload: { ...week, ...effects, baseVersion: request.body.baseVersion } }];
}

const findListLines = (lists, listId) => lists.listRecords(SHOPPING_LISTS_KEY).find(({ id }) => id === listId)?.lines;

/** The request holds the whole list. Only the lines that the user changed become edits. */
function convertListEdit({ id: itemId, recordId: id, storeId, request, summary }, lists, storedLists) {
  const list = { id, storeId, weekLabel: summary.name };
  // A queued reopening has removed its list from `lists`.
  const shownLines = mapByProductId(findListLines(lists, id) ?? request.body.lines);
  const storedLines = mapByProductId(findListLines(storedLists, id) ?? []);
  if (request.body.status === 'ordered') {
    const lines = request.body.lines
      .map((line) => ({
        productName: '',
        ...storedLines.get(line.productId),
        ...shownLines.get(line.productId),
        ...line,
      }))
      .map((line) => ({ ...line, supplierName: line.supplierName ?? '' }));
    return [{ type: 'shoppingList/order', payload: { ...list, lines, closesList: true } }];
  }

  return [...new Map([...storedLines, ...shownLines]).values()].flatMap(({ productId, productName, unit }) => {
    const base = getLineChoices(storedLines.get(productId));
    const choices = getLineChoices(shownLines.get(productId));
    const payload = { ...list, productName, line: { productId, unit, ...choices }, base };
    return isSameChoice(base, choices)
      ? []
      : { id: deriveLineId(itemId, productId), type: 'shoppingList/saveLine', payload };
  });
}

function convertItem(item, lists, storedLists) {
  const { path = '', body } = item.request ?? {};
  if (item.kind === 'inventoryCount') return convertSubmission(item, lists);
  if (path.startsWith('/inventory-counts/')) return convertReopening(item, lists, storedLists);
  if (path.startsWith('/shopping-lists/')) return convertListEdit(item, lists, storedLists);

  const [, supplierId] = path.match(/^\/suppliers\/(.+)\/prices$/) ?? [];
  if (supplierId) return [{ type: 'supplierPrice/save', payload: { supplierId, name: item.summary.name, edit: body } }];
  return convertRecordWrite(item, { recordType: 'supplier', collectionPath: '/suppliers' });
}

export default { convertLists, convertItem };
