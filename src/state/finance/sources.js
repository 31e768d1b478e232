import { ENTRY_KINDS } from '@prumo/domain/finance';
import { addDays, getLocalDate } from '@prumo/domain/time';
import buildPath from '../../utils/buildPath';
import getScopeParameters from '../scope/getScopeParameters';

export const ENTRIES_PATH = '/finance/entries';

const UPCOMING_DAY_COUNT = 14;

// Unpaid entries use the largest page, so that more of them can be settled offline.
const PAID_PAGE_SIZE = 50;

// A source of entries has `matchesEntry(entry)`, which applies the filters of its path to a local write.

/** The store's paid or unpaid entries of one `kind`. */
export function getEntriesSource(storeId, { kind, isPaid }) {
  return {
    path: buildPath(ENTRIES_PATH, { store: storeId, kind, isPaid, limit: isPaid ? PAID_PAGE_SIZE : null }),
    storeId,
    isPaged: true,
    matchesEntry: (entry) => entry.kind === kind && Boolean(entry.paidAt) === isPaid,
  };
}

/** The store's unpaid payables due from its date at `now` through the next 14 days. The key has no date. */
export function getUpcomingPayablesSource(store, now) {
  const dueFrom = getLocalDate(now, store.timezone);
  const dueTo = addDays(dueFrom, UPCOMING_DAY_COUNT);
  return {
    key: `upcomingPayables:${store.id}`,
    path: buildPath(ENTRIES_PATH, { store: store.id, kind: 'payable', isPaid: false, dueFrom, dueTo }),
    storeId: store.id,
    matchesEntry: ({ kind, paidAt, dueDate }) =>
      kind === 'payable' && !paidAt && dueDate >= dueFrom && dueDate <= dueTo,
  };
}

/** Lists every source that can hold an entry of `store`. */
export function listEntrySources(store, now) {
  return [
    ...ENTRY_KINDS.flatMap((kind) => [false, true].map((isPaid) => getEntriesSource(store.id, { kind, isPaid }))),
    getUpcomingPayablesSource(store, now),
  ];
}

/** The categories that the store uses, most used first, as `{id, kind, name}`. `id` is `<kind>:<category key>`. */
export function getCategoriesSource(storeId) {
  return { path: buildPath('/finance/categories', { store: storeId }), storeId };
}

function getReportSource(pathname, filter) {
  const path = buildPath(pathname, { ...getScopeParameters(filter), month: filter.month });
  return { path, storeId: filter.storeId, isDocument: true };
}

// A report's `filter` is `{month, storeId, companyId}`.
export const getIncomeStatementSource = (filter) => getReportSource('/finance/income-statement', filter);
export const getCashFlowSource = (filter) => getReportSource('/finance/cash-flow', filter);
