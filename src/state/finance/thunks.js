import { createEntrySchema, getMonthRange, listMonthlyEntries } from '@prumo/domain/finance';
import buildPath from '../../utils/buildPath';
import { fetchRecords } from '../lists/thunks';
import defineRecordOperations from '../queue/defineRecordOperations';
import { enqueueOperations } from '../queue/thunks';
import getScopeParameters from '../scope/getScopeParameters';
import { ENTRIES_PATH } from './sources';

export const entryOperations = defineRecordOperations({
  recordType: 'financeEntry',
  collectionPath: ENTRIES_PATH,
  labelKey: 'uploads.financeEntry',
  describeFields: (entry, { t, formatters }) => ({
    [t('finance.description')]: entry.description,
    [t('finance.amount')]: formatters.formatMoney(entry.amountCents),
    [t('finance.category')]: entry.category,
    [t('finance.dueDate')]: formatters.formatDate(entry.dueDate),
    [t(`finance.${entry.kind}.paidDate`)]: entry.paidAt && formatters.formatDate(entry.paidAt),
  }),
});

/** Creates one entry from `fields` for each of `monthCount` months. */
export function createEntries(storeId, { monthCount, ...fields }) {
  return (dispatch, getState, { adapters }) => {
    const operations = listMonthlyEntries({ ...fields, storeId }, monthCount).map((entry) =>
      entryOperations.buildSaveOperation(
        null,
        { ...entry, id: adapters.crypto.createUuid() },
        { name: entry.description },
      ),
    );
    return dispatch(enqueueOperations(operations));
  };
}

/** Applies `changedFields` to `entry`. Pass `dismissesNotice` when the screen has shown its `installmentNotice`. */
export function updateEntry(entry, changedFields, { dismissesNotice = false } = {}) {
  const fields = createEntrySchema.parse({ ...entry, ...changedFields });
  const name = fields.description;
  if (!dismissesNotice || !entry.installmentNotice) return entryOperations.saveRecord(entry, fields, { name });

  const options = { name, localFields: { installmentNotice: null } };
  return entryOperations.saveRecord(entry, { ...fields, dismissedNotice: entry.installmentNotice }, options);
}

export function deleteEntry(entry) {
  return entryOperations.deleteRecord(entry, { name: entry.description });
}

function fetchEntries(filter, dateParameters) {
  return async (dispatch, getState, { api }) => {
    const path = buildPath(ENTRIES_PATH, { ...getScopeParameters(filter), ...dateParameters });
    return (await fetchRecords(api, { path })).records;
  };
}

/** Downloads, without caching them, the entries that the income statement of `filter` sums. */
export function fetchDueEntries(filter) {
  const { firstDate, lastDate } = getMonthRange(filter.month);
  return fetchEntries(filter, { dueFrom: firstDate, dueTo: lastDate });
}

/** Downloads, without caching them, the entries that the cash flow of `filter` sums. */
export function fetchPaidEntries(filter) {
  const { firstDate, lastDate } = getMonthRange(filter.month);
  return fetchEntries(filter, { paidFrom: firstDate, paidTo: lastDate });
}
