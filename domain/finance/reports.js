import { addDays, addMonths } from '../time/index.js';

const DAYS_PER_WEEK = 7;

const sumField = (rows, fieldName) => rows.reduce((total, row) => total + row[fieldName], 0);

export function getMonthRange(month) {
  return { firstDate: `${month}-01`, lastDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/**
 * Builds an income statement from `categoryTotals`, each `{kind, category, totalCents, cancelledCents, excludedCents}`.
 * The last two sum the bills of cancelled invoices: the paid ones, which are in the total, and the unpaid ones.
 */
export function buildIncomeStatement(categoryTotals) {
  const listTotals = (kind) => categoryTotals.filter((categoryTotal) => categoryTotal.kind === kind);
  const revenueCents = sumField(listTotals('receivable'), 'totalCents');
  const expenseCents = sumField(listTotals('payable'), 'totalCents');
  return {
    revenueCents,
    expenseCents,
    netCents: revenueCents - expenseCents,
    cancelledCents: sumField(listTotals('payable'), 'cancelledCents'),
    excludedCents: sumField(listTotals('payable'), 'excludedCents'),
    categoryTotals,
  };
}

function sumCashFlow(dailyTotals) {
  const receivedCents = sumField(dailyTotals, 'receivedCents');
  const paidCents = sumField(dailyTotals, 'paidCents');
  return { receivedCents, paidCents, netCents: receivedCents - paidCents };
}

/** Builds a cash flow from `dailyTotals`, each `{date, receivedCents, paidCents}`, and adds each day's `netCents`. */
export function buildCashFlow(dailyTotals) {
  return {
    ...sumCashFlow(dailyTotals),
    dailyTotals: dailyTotals.map((dailyTotal) => ({ date: dailyTotal.date, ...sumCashFlow([dailyTotal]) })),
  };
}

/** Sums the `dailyTotals` of `month` over days 1–7, 8–14 and so on, including periods without payments. */
export function computeWeeklyTotals(month, dailyTotals) {
  const getDay = (date) => Number(date.slice(-2));
  const dayCount = getDay(getMonthRange(month).lastDate);
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_value, weekIndex) => {
    const firstDay = weekIndex * DAYS_PER_WEEK + 1;
    const lastDay = Math.min(firstDay + DAYS_PER_WEEK - 1, dayCount);
    const weekTotals = dailyTotals.filter(({ date }) => getDay(date) >= firstDay && getDay(date) <= lastDay);
    return { firstDay, lastDay, ...sumCashFlow(weekTotals) };
  });
}
