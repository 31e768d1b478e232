import { addMonths, getMonth } from '../time/index.js';
import { MAX_NAME_LENGTH } from '../validation/index.js';
import { getMonthRange } from './reports.js';

export const MAX_REPEAT_MONTH_COUNT = 60;

/** Returns the day of `date` in the month `monthCount` months later, or the last day of that month if it is shorter. */
export function getMonthlyDueDate(date, monthCount) {
  const month = addMonths(getMonth(date), monthCount);
  const sameDayDate = month + date.slice(month.length);
  const { lastDate } = getMonthRange(month);
  return sameDayDate < lastDate ? sameDayDate : lastDate;
}

function numberDescription(description, monthNumber, monthCount) {
  const numberedDescription = `${description} (${monthNumber}/${monthCount})`;
  return monthCount > 1 && numberedDescription.length <= MAX_NAME_LENGTH ? numberedDescription : description;
}

/** Lists the fields of one entry per month for `monthCount` months. Only the first keeps `paidAt`. */
export function listMonthlyEntries(fields, monthCount) {
  return Array.from({ length: monthCount }, (_value, index) => ({
    ...fields,
    description: numberDescription(fields.description, index + 1, monthCount),
    dueDate: getMonthlyDueDate(fields.dueDate, index),
    paidAt: index === 0 ? fields.paidAt : null,
  }));
}
