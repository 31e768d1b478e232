// An entry `filter` is `{storeId, companyId, kind, isPaid, search?}`.
import { SYNCED_PAYMENT_DAY_COUNT } from '@prumo/domain/finance';
import { addDays } from '@prumo/domain/time';
import buildPath from '../../utils/buildPath';
import getScopeParameters from '../scope/getScopeParameters';

export const ENTRIES_PATH = '/finance/entries';

const PAGE_SIZE = 50;

function getFilterParameters({ kind, isPaid, search, ...scope }) {
  return { ...getScopeParameters(scope), kind, isPaid, search };
}

export function getEntriesSource(filter) {
  return { path: buildPath(ENTRIES_PATH, { ...getFilterParameters(filter), limit: PAGE_SIZE }), isPaged: true };
}

/** The entries that were paid too long before `utcDate` to be synced. The key has no date, so it outlives the day. */
export function getOlderPaymentsSource(filter, utcDate) {
  const parameters = { ...getFilterParameters(filter), limit: PAGE_SIZE };
  return {
    key: buildPath('olderPayments', parameters),
    path: buildPath(ENTRIES_PATH, { ...parameters, paidTo: addDays(utcDate, -SYNCED_PAYMENT_DAY_COUNT - 1) }),
    isPaged: true,
  };
}

export function getEntryTotalsSource(filter) {
  return { path: buildPath('/finance/entry-totals', getFilterParameters(filter)), isDocument: true };
}

/** The categories that the store has ever used, most used first, as `{id, kind, name}`. */
export function getCategoriesSource(storeId) {
  return { path: buildPath('/finance/categories', { store: storeId }) };
}

function getReportSource(pathname, { month, ...scope }) {
  return { path: buildPath(pathname, { ...getScopeParameters(scope), month }), isDocument: true };
}

// A report's `filter` is `{month, storeId, companyId}`.
export const getIncomeStatementSource = (filter) => getReportSource('/finance/income-statement', filter);
export const getCashFlowSource = (filter) => getReportSource('/finance/cash-flow', filter);
